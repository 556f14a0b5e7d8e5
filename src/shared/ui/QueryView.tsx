import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasQueryFailed, type QueryState } from '../api';
import { ErrorState } from './EmptyState';
import { QueryStatus } from './QueryStatus';
import { ScrollContent } from './ScrollContent';
import { DetailSkeleton } from './Skeleton';

interface QueryViewProps<Data> {
  query: QueryState;
  /** `query.currentData`, or a placeholder for it such as the list's row. Undefined until loaded. */
  data: Data | undefined;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Owns the loading, error and stale states of a query. An error never replaces loaded data. */
export function QueryView<Data>({ query, data, skeleton, children }: QueryViewProps<Data>) {
  if (data !== undefined) {
    return (
      <View style={styles.container}>
        <QueryStatus query={query} />
        {children(data)}
      </View>
    );
  }
  if (hasQueryFailed(query)) {
    return (
      <ScrollContent>
        <ErrorState error={query.error} onRetry={query.refetch} />
      </ScrollContent>
    );
  }
  return <View style={styles.container}>{skeleton ?? <DetailSkeleton />}</View>;
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});
