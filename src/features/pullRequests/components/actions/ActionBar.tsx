import publishIcon from '@iconify-icons/material-symbols/publish-rounded';
import reactivateIcon from '@iconify-icons/material-symbols/undo-rounded';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentUser } from '../../../../shared/api';
import { spacing } from '../../../../shared/theme';
import { MutationButton } from '../../../../shared/ui';
import { usePullRequestUpdate } from '../../hooks/usePullRequestUpdate';
import type { Review } from '../../hooks/useReview';
import { findReviewer, VOTES, type PullRequest } from '../../model/pullRequest';
import { CompleteButton } from './CompleteButton';
import { VoteButton } from './VoteButton';

interface ActionBarProps {
  review: Review;
  pullRequest: PullRequest;
}

/** The main actions of a pull request that is not completed. */
export function ActionBar({ review, pullRequest }: ActionBarProps) {
  const { t } = useTranslation('pullRequests');
  const userId = useCurrentUser()?.id;
  const updatePullRequest = usePullRequestUpdate(review.key);
  const vote = findReviewer(pullRequest, userId)?.vote ?? VOTES.none;
  const isVoteDue = pullRequest.createdBy.id !== userId && vote <= VOTES.none;

  if (pullRequest.status === 'abandoned') {
    return (
      <MutationButton
        label={t('actions.reactivate')}
        icon={reactivateIcon}
        style={styles.bar}
        onPress={() => updatePullRequest({ status: 'active' })}
      />
    );
  }
  // The service refuses votes on a draft.
  if (pullRequest.isDraft) {
    return (
      <MutationButton
        label={t('actions.publish')}
        icon={publishIcon}
        style={styles.bar}
        onPress={() => updatePullRequest({ isDraft: false })}
      />
    );
  }
  return (
    <View style={styles.bar}>
      <VoteButton
        pullRequestKey={review.key}
        pullRequest={pullRequest}
        variant={isVoteDue ? 'primary' : 'secondary'}
        style={styles.button}
      />
      <CompleteButton
        review={review}
        pullRequest={pullRequest}
        variant={isVoteDue ? 'secondary' : 'primary'}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginVertical: spacing.sm,
  },
  button: { flex: 1, paddingHorizontal: spacing.xxs },
});
