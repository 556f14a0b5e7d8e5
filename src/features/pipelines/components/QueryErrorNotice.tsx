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
export function QueryErrorNotice({ query, ...noticeProps }: QueryErrorNoticeProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (!query.error || isOffline) {
    return null;
  }
  const errorText = getErrorText(query.error, t);

  // A token without an optional scope is a lasting choice, which Retry cannot change.
  if (toApiError(query.error).missingScope) {
    return <Notice tone="neutral" {...noticeProps} description={errorText.reason} />;
  }
  return (
    <Notice
      tone="error"
      {...noticeProps}
      description={errorText.message}
      action={{ label: t('retry'), onPress: query.refetch }}
    />
  );
}
