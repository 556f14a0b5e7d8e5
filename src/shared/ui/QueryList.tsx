import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { QueryState } from '../api';
import { spacing } from '../theme';
import { useBottomInset } from './bottomInset';
import { Divider } from './Divider';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { NO_SCROLL_ANCHORING } from './flashListOptions';
import { FLOATING_BUTTON_CLEARANCE_DP } from './FloatingButton';
import { ErrorNotice } from './Notice';
import { QueryView } from './QueryView';
import { ListSkeleton } from './Skeleton';
import { useNextPage } from './useNextPage';
import { useRefreshControl } from './useRefreshControl';

interface QueryListProps<Item> extends Pick<
  FlashListProps<Item>,
  'renderItem' | 'getItemType' | 'testID'
> {
  query: QueryState;
  /** The rows derived from `query.currentData`. Undefined until it has loaded. */
  items: readonly Item[] | undefined;
  getKey: (item: Item) => string | number;
  empty: EmptyStateProps;
  /** Scrolls with the rows, and also shows above the empty state. */
  header?: ReactElement;
  footer?: ReactElement;
  skeleton?: ReactNode;
  hasFloatingButton?: boolean;
  /** Defaults to refetching `query`. */
  onRefresh?: () => unknown;
}

/** Owns the skeleton, empty, error, "as of", pull-to-refresh and paging states of a list. */
export function QueryList<Item>({
  query,
  items,
  getKey,
  empty,
  header,
  footer,
  skeleton,
  hasFloatingButton,
  onRefresh,
  ...listProps
}: QueryListProps<Item>) {
  const refreshControl = useRefreshControl(onRefresh ?? query.refetch);
  const paddingBottom = useBottomInset() + (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE_DP : 0);
  const hasPageFailed = query.isFetchNextPageError && !query.isFetching;
  const handleEndReached = useNextPage(query, items?.length);

  const listFooter = (
    <>
      <Divider />
      {query.hasNextPage && !hasPageFailed && <ListSkeleton rowCount={2} />}
      {hasPageFailed && (
        <ErrorNotice error={query.error} style={styles.notice} onRetry={query.fetchNextPage} />
      )}
      {footer}
    </>
  );

  return (
    <QueryView query={query} data={items} skeleton={skeleton ?? <ListSkeleton />}>
      {rows =>
        rows.length === 0 && !query.hasNextPage ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={styles.emptyContent}
          >
            {header}
            <EmptyState {...empty} />
            {footer}
          </ScrollView>
        ) : (
          <FlashList
            data={rows}
            keyExtractor={item => String(getKey(item))}
            ItemSeparatorComponent={Divider}
            ListHeaderComponent={header}
            ListFooterComponent={listFooter}
            refreshControl={refreshControl}
            maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={{ paddingBottom }}
            onEndReachedThreshold={1}
            onEndReached={handleEndReached}
            {...listProps}
          />
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1 },
  notice: { margin: spacing.lg },
});
