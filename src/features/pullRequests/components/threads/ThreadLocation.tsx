import chevronIcon from '@iconify-icons/material-symbols/chevron-right-rounded';
import fileIcon from '@iconify-icons/material-symbols/description-outline-rounded';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStackNavigation } from '../../../../shared/navigation/routes';
import { MIN_TOUCH_TARGET_DP, spacing } from '../../../../shared/theme';
import { Icon, ListRow, Text } from '../../../../shared/ui';
import { DiffExcerpt, getFileName } from '../../../repos';
import type { Review } from '../../hooks/useReview';
import { getCommentThreads } from '../../model/thread';

interface ThreadLocationProps {
  review: Review;
  threadId: number;
  filePath: string;
  hasExcerpt: boolean;
}

/** Names a thread's file, and opens its diff if the pull request still changes that file. */
export function ThreadLocation({ review, threadId, filePath, hasExcerpt }: ThreadLocationProps) {
  const { t } = useTranslation('pullRequests');
  const navigation = useStackNavigation();
  const { reference: pullRequestReference, comparison, changesQuery, trackedThreadsQuery } = review;
  const trackedThread = getCommentThreads(trackedThreadsQuery.currentData).find(
    ({ id }) => id === threadId,
  );
  const position = trackedThread?.position;
  const changes = changesQuery.currentData ?? [];
  const fileIndex = changes.findIndex(({ path }) => path === trackedThread?.filePath);
  const change = changes[fileIndex];
  const diffParams = change &&
    comparison && { pullRequestReference, comparison, fileIndex, position };

  return (
    <>
      <ListRow
        title={getFileName(change?.path ?? filePath)}
        titleVariant="label"
        leading={<Icon source={fileIcon} size={18} />}
        trailing={
          <>
            {position && (
              <Text variant="caption" color="mutedText">
                {t(`threads.line.${position.side}`, { line: position.line })}
              </Text>
            )}
            {diffParams && <Icon source={chevronIcon} />}
          </>
        }
        style={styles.row}
        onPress={diffParams && (() => navigation.navigate('PullRequestDiff', diffParams))}
      />
      {hasExcerpt && change && position && (
        <DiffExcerpt
          project={pullRequestReference.project}
          repository={pullRequestReference.repository}
          change={change}
          position={position}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_TARGET_DP,
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
});
