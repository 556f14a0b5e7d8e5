import discussionIcon from '@iconify-icons/material-symbols/forum-outline-rounded';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentUser } from '../../../../shared/api';
import { spacing } from '../../../../shared/theme';
import {
  Chip,
  ChipRow,
  COMMENT_LIST_DRAW_DISTANCE_DP,
  EmptyState,
  NO_SCROLL_ANCHORING,
  QueryView,
  ScrollContent,
  useRefreshControl,
} from '../../../../shared/ui';
import type { Review } from '../../hooks/useReview';
import { useThreadControls, type ThreadControls } from '../../hooks/useThreadControls';
import {
  filterThreads,
  getCommentThreads,
  THREAD_FILTERS,
  type Thread,
  type ThreadFilter,
} from '../../model/thread';
import { ReplySheet } from './ReplySheet';
import { SystemEventRow } from './SystemEventRow';
import { ThreadCard } from './ThreadCard';
import { ThreadLocation } from './ThreadLocation';

interface DiscussionRowProps {
  review: Review;
  thread: Thread;
  controls: ThreadControls;
}

function DiscussionRow({ review, thread, controls }: DiscussionRowProps) {
  if (thread.kind === 'system') {
    return <SystemEventRow thread={thread} />;
  }
  const location = thread.filePath !== undefined && (
    <ThreadLocation
      review={review}
      threadId={thread.id}
      filePath={thread.filePath}
      hasExcerpt={!controls.isCollapsed(thread)}
    />
  );
  return <ThreadCard thread={thread} controls={controls} header={location} />;
}

interface DiscussionTabProps {
  review: Review;
  filter: ThreadFilter;
  onFilterChange: (filter: ThreadFilter) => void;
}

/** Lists threads and system events, newest first. */
export function DiscussionTab({ review, filter, onFilterChange }: DiscussionTabProps) {
  const { t } = useTranslation('pullRequests');
  const controls = useThreadControls(review.reference);
  const refreshControl = useRefreshControl(review.refetchAll);
  const allThreads = review.threadsQuery.currentData;
  const emptyText =
    filter === 'unresolved'
      ? { message: t('threads.allResolved') }
      : { message: t('threads.empty'), description: t('threads.emptyDescription') };

  // A thread that the user has just posted appears at the top.
  const listRef = useRef<FlashListRef<Thread>>(null);
  const userId = useCurrentUser()?.id;
  const latestOwnThreadId = getCommentThreads(allThreads).findLast(
    ({ comments }) => comments[0]?.author.id === userId,
  )?.id;
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: true });
  }, [latestOwnThreadId]);

  const filterChips = (
    <ChipRow>
      {THREAD_FILTERS.map(value => (
        <Chip
          key={value}
          label={t(`threads.${value}`)}
          isActive={value === filter}
          onPress={() => onFilterChange(value)}
        />
      ))}
    </ChipRow>
  );

  return (
    <>
      <QueryView
        query={review.threadsQuery}
        data={allThreads && filterThreads(allThreads, filter).toReversed()}
      >
        {threads =>
          threads.length === 0 ? (
            <ScrollContent contentContainerStyle={styles.content} onRefresh={review.refetchAll}>
              {filterChips}
              <EmptyState icon={discussionIcon} {...emptyText} />
            </ScrollContent>
          ) : (
            <FlashList
              ref={listRef}
              data={threads}
              drawDistance={COMMENT_LIST_DRAW_DISTANCE_DP}
              keyExtractor={thread => String(thread.id)}
              getItemType={thread => thread.kind}
              ListHeaderComponent={filterChips}
              refreshControl={refreshControl}
              maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode="on-drag"
              contentContainerStyle={styles.content}
              renderItem={({ item }) => (
                <View style={styles.row}>
                  <DiscussionRow review={review} thread={item} controls={controls} />
                </View>
              )}
            />
          )
        }
      </QueryView>
      <ReplySheet controls={controls} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 0, paddingVertical: spacing.xs },
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
