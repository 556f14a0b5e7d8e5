import publishIcon from '@iconify-icons/material-symbols/publish-rounded';
import reactivateIcon from '@iconify-icons/material-symbols/undo-rounded';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCurrentUser } from '../../../../shared/api';
import { spacing } from '../../../../shared/theme';
import { ActionBar, MutationButton } from '../../../../shared/ui';
import { usePullRequestUpdate } from '../../hooks/usePullRequestUpdate';
import type { Review } from '../../hooks/useReview';
import { findReviewer, VOTES, type PullRequest } from '../../model/pullRequest';
import { CompleteButton } from './CompleteButton';
import { VoteButton } from './VoteButton';

interface PullRequestActionBarProps {
  review: Review;
  pullRequest: PullRequest;
}

/** The main actions of a pull request that is not completed. */
export function PullRequestActionBar({ review, pullRequest }: PullRequestActionBarProps) {
  const { t } = useTranslation('pullRequests');
  const userId = useCurrentUser()?.id;
  const updatePullRequest = usePullRequestUpdate(review.reference);
  const vote = findReviewer(pullRequest, userId)?.vote ?? VOTES.none;
  const isVoteDue = pullRequest.createdBy.id !== userId && vote <= VOTES.none;

  if (pullRequest.status === 'abandoned') {
    return (
      <ActionBar>
        <MutationButton
          label={t('actions.reactivate')}
          icon={reactivateIcon}
          style={styles.button}
          onPress={() => updatePullRequest({ status: 'active' })}
        />
      </ActionBar>
    );
  }
  // The service refuses votes on a draft.
  if (pullRequest.isDraft) {
    return (
      <ActionBar>
        <MutationButton
          label={t('actions.publish')}
          icon={publishIcon}
          style={styles.button}
          onPress={() => updatePullRequest({ isDraft: false })}
        />
      </ActionBar>
    );
  }
  return (
    <ActionBar>
      <VoteButton
        pullRequestReference={review.reference}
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
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, paddingHorizontal: spacing.xxs },
});
