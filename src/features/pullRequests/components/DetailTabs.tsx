import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { defineStyles, spacing } from '../../../shared/theme';
import { Notice, QueryStatus, Tabs } from '../../../shared/ui';
import type { Review } from '../hooks/useReview';
import type { PullRequest } from '../model/pullRequest';
import { getCommentThreads, type ThreadFilter } from '../model/thread';
import { CommitsTab } from './CommitsTab';
import { DiscussionTab } from './threads/DiscussionTab';
import { FilesTab } from './files/FilesTab';
import { OverviewTab } from './overview/OverviewTab';
import { PullRequestSummary } from './PullRequestSummary';

// Past these limits the summary would crowd out the tabs, so it scrolls with Overview instead.
const MIN_PINNED_WINDOW_HEIGHT_DP = 720;
const MAX_PINNED_TITLE_LENGTH = 100;
/** In a narrower window, the counts would push the last tab out of view. */
const MIN_COUNTS_WINDOW_WIDTH_DP = 375;

export type DetailTab = 'overview' | 'files' | 'discussion' | 'commits';

interface DetailTabsProps {
  review: Review;
  pullRequest: PullRequest;
  tab: DetailTab;
  onTabChange: (tab: DetailTab) => void;
}

export function DetailTabs({ review, pullRequest, tab, onTabChange }: DetailTabsProps) {
  const { t } = useTranslation('pullRequests');
  const styles = useStyles();
  const { width, height, fontScale } = useWindowDimensions();
  const [threadFilter, setThreadFilter] = useState<ThreadFilter>('everything');
  const [isSinceVote, setIsSinceVote] = useState(false);
  const hasCounts = width >= MIN_COUNTS_WINDOW_WIDTH_DP;
  const fileCount = hasCounts ? review.changesQuery.currentData?.length : 0;
  const threadCount = hasCounts ? getCommentThreads(review.threadsQuery.currentData).length : 0;
  const isSummaryPinned =
    height / fontScale >= MIN_PINNED_WINDOW_HEIGHT_DP &&
    pullRequest.title.length <= MAX_PINNED_TITLE_LENGTH;

  function handleShowUnresolved() {
    setThreadFilter('unresolved');
    onTabChange('discussion');
  }

  function handleShowNewChanges() {
    review.acceptLatestCommit();
    setIsSinceVote(true);
    onTabChange('files');
  }

  return (
    <>
      {review.hasSourceMoved && (
        <Notice
          tone="warning"
          message={t('detail.sourceMoved')}
          description={t('detail.sourceMovedDescription')}
          action={{ label: t('detail.review'), onPress: handleShowNewChanges }}
          isFullWidth
        />
      )}
      {isSummaryPinned && <PullRequestSummary pullRequest={pullRequest} style={styles.summary} />}
      <Tabs
        tabs={[
          { value: 'overview', label: t('detail.overview') },
          { value: 'files', label: t('detail.files'), count: fileCount },
          { value: 'discussion', label: t('detail.discussion'), count: threadCount },
          { value: 'commits', label: t('detail.commits') },
        ]}
        value={tab}
        onChange={onTabChange}
      />
      {tab === 'overview' && (
        <>
          <QueryStatus query={{ ...review.detailQuery, refetch: review.refetchAll }} />
          <OverviewTab
            review={review}
            pullRequest={pullRequest}
            header={!isSummaryPinned && <PullRequestSummary pullRequest={pullRequest} />}
            onShowUnresolved={handleShowUnresolved}
            onShowNewChanges={handleShowNewChanges}
          />
        </>
      )}
      {tab === 'files' && (
        <FilesTab
          review={review}
          isSinceVote={isSinceVote}
          onToggleSinceVote={() => setIsSinceVote(!isSinceVote)}
        />
      )}
      {tab === 'discussion' && (
        <DiscussionTab review={review} filter={threadFilter} onFilterChange={setThreadFilter} />
      )}
      {tab === 'commits' && (
        <CommitsTab pullRequestReference={review.reference} pullRequest={pullRequest} />
      )}
    </>
  );
}

const useStyles = defineStyles(colors => ({
  summary: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    backgroundColor: colors.surface,
  },
}));
