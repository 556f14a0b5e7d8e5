import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { toApiError, type QueryState } from '../../../shared/api';
import { useIsOffline } from '../../../shared/device';
import { Notice } from '../../../shared/ui';
import { getErrorText } from '../../../shared/ui/errorText';

interface QueryErrorNoticeProps {
  query: QueryState;
  /** Names what is missing from the screen. */
  message: string;
  style?: StyleProp<ViewStyle>;
}

/** Reports that a secondary query failed. Offline, the screen's banner already explains it. */
export function QueryErrorNotice({ query, message, style }: QueryErrorNoticeProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (!query.error || isOffline) {
    return null;
  }
  const errorText = getErrorText(query.error, t);

  // A token without an optional scope is a lasting choice, which Retry cannot change.
  if (toApiError(query.error).missingScope) {
    return <Notice tone="neutral" message={message} description={errorText.reason} style={style} />;
  }
  return (
    <Notice
      tone="error"
      message={message}
      description={errorText.message}
      action={{ label: t('retry'), onPress: query.refetch }}
      style={style}
    />
  );
}
