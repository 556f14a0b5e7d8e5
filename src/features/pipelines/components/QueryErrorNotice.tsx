import { useTranslation } from 'react-i18next';
import { toApiError, type QueryState } from '../../../shared/api';
import { useIsOffline } from '../../../shared/device';
import { getErrorText, Notice } from '../../../shared/ui';

interface QueryErrorNoticeProps {
  query: QueryState;
  /** Names what is missing from the screen. */
  message: string;
  isFullWidth?: boolean;
}

/** Reports that a secondary query failed. Offline, the screen's banner already explains it. */
export function QueryErrorNotice({ query, message, isFullWidth }: QueryErrorNoticeProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (!query.error || isOffline) {
    return null;
  }
  const errorText = getErrorText(query.error, t);
  // A token without an optional scope is a lasting choice, which Retry cannot change.
  if (toApiError(query.error).missingScope) {
    return (
      <Notice
        tone="neutral"
        message={message}
        description={errorText.reason}
        isFullWidth={isFullWidth}
      />
    );
  }
  return (
    <Notice
      tone="error"
      message={errorText.message}
      description={[message, errorText.reason].filter(Boolean).join('\n')}
      action={{ label: t('retry'), onPress: query.refetch }}
      isFullWidth={isFullWidth}
    />
  );
}
