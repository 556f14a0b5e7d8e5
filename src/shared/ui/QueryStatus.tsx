import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { hasQueryFailed, toApiError, useFetchedAt, type QueryState } from '../api';
import { useIsOffline } from '../device';
import { useFormatters } from '../hooks';
import { defineStyles, spacing } from '../theme';
import { ErrorNotice } from './Notice';
import { Text } from './Text';

/** Sits above loaded content and says when it may be stale: offline, or after a failed refresh. */
export function QueryStatus({ query }: { query: QueryState }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDateTime } = useFormatters();
  const isOffline = useIsOffline();
  const fetchedAt = useFetchedAt(query);

  const hasRefreshFailed = hasQueryFailed(query) && !query.isFetchNextPageError;
  const isExplainedByBanner = isOffline && toApiError(query.error).kind === 'network';

  return (
    <>
      {hasRefreshFailed && !isExplainedByBanner && (
        <ErrorNotice error={query.error} isFullWidth onRetry={query.refetch} />
      )}
      {(isOffline || hasRefreshFailed) && fetchedAt !== undefined && (
        <Text variant="caption" color="mutedText" style={styles.timestamp}>
          {t('asOf', { time: formatDateTime(fetchedAt) })}
        </Text>
      )}
    </>
  );
}

const useStyles = defineStyles(colors => ({
  timestamp: {
    paddingVertical: spacing.xs,
    textAlign: 'center',
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
}));
