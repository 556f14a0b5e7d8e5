import filesIcon from '@iconify-icons/material-symbols/difference-outline-rounded';
import updateIcon from '@iconify-icons/material-symbols/history-rounded';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStackNavigation } from '../../../../shared/navigation/routes';
import { spacing } from '../../../../shared/theme';
import { Chip, QueryList, Text, Toolbar } from '../../../../shared/ui';
import { groupBy } from '../../../../shared/utils/groupBy';
import { useComparison } from '../../hooks/useComparison';
import type { Review } from '../../hooks/useReview';
import { useViewedFiles } from '../../hooks/useViewedFiles';
import { getCommentThreads } from '../../model/thread';
import { ChangedFileRow } from './ChangedFileRow';

interface FilesTabProps {
  review: Review;
  isSinceVote: boolean;
  onToggleSinceVote: () => void;
}

export function FilesTab({ review, isSinceVote, onToggleSinceVote }: FilesTabProps) {
  const { t } = useTranslation('pullRequests');
  const navigation = useStackNavigation();
  const { reference, comparisonSinceVote } = review;
  const comparison = (isSinceVote && comparisonSinceVote) || review.comparison;
  const { changesQuery, trackedThreadsQuery } = useComparison(reference, comparison);
  const { isViewed } = useViewedFiles(reference.pullRequestId);
  const changes = changesQuery.currentData;
  const threads = getCommentThreads(trackedThreadsQuery.currentData);
  const threadsByPath = groupBy(threads, thread => thread.filePath);

  function openFile(fileIndex: number) {
    if (comparison) {
      navigation.navigate('PullRequestDiff', {
        pullRequestReference: reference,
        comparison,
        fileIndex,
      });
    }
  }

  return (
    <>
      {(changes ?? comparisonSinceVote) && (
        <Toolbar>
          <View style={styles.controls}>
            <Text variant="label" color="mutedText">
              {changes &&
                t('files.progress', {
                  viewedCount: changes.filter(isViewed).length,
                  fileCount: changes.length,
                })}
            </Text>
            {comparisonSinceVote && (
              <Chip
                label={t('files.sinceLastReview')}
                icon={updateIcon}
                isActive={isSinceVote}
                onPress={onToggleSinceVote}
              />
            )}
          </View>
        </Toolbar>
      )}
      <QueryList
        // The comparison is unknown until the pull request has loaded.
        query={comparison ? changesQuery : review.detailQuery}
        items={changes}
        getKey={change => change.path}
        empty={{
          icon: filesIcon,
          message: comparison === review.comparison ? t('files.empty') : t('files.noNewChanges'),
        }}
        renderItem={({ item, index }) => (
          <ChangedFileRow
            pullRequestId={reference.pullRequestId}
            change={item}
            threads={threadsByPath.get(item.path)}
            onPress={() => openFile(index)}
          />
        )}
        onRefresh={review.refetchAll}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    minHeight: spacing.xl,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
  },
});
