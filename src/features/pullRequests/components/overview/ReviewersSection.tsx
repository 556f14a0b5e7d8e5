import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCurrentUser, type Identity } from '../../../../shared/api';
import { useAsyncAction } from '../../../../shared/hooks';
import { Badge, ListRow, RowGroup, Section, showErrorToast } from '../../../../shared/ui';
import { useSavePullRequestReviewerMutation } from '../../api/pullRequestsApi';
import {
  getVoteName,
  sortReviewers,
  type PullRequest,
  type PullRequestReference,
  type Reviewer,
} from '../../model/pullRequest';
import { AddReviewerRow } from '../AddReviewerRow';
import { ReviewerAvatar } from '../ReviewerAvatar';

interface ReviewersSectionProps {
  pullRequestReference: PullRequestReference;
  pullRequest: PullRequest;
}

function ReviewerRow({ reviewer }: { reviewer: Reviewer }) {
  const { t } = useTranslation('pullRequests');
  const { identity, vote, isRequired } = reviewer;
  const isCurrentUser = useCurrentUser()?.id === identity.id;
  const name = identity.displayName;
  const voteLabel = t(`vote.results.${getVoteName(vote)}`);
  const requiredLabel = isRequired ? t('reviewers.required') : undefined;

  return (
    <View accessible aria-label={[name, voteLabel, requiredLabel].filter(Boolean).join(', ')}>
      <ListRow
        title={isCurrentUser ? t('reviewers.you', { name }) : name}
        caption={voteLabel}
        leading={<ReviewerAvatar reviewer={reviewer} size={34} />}
        trailing={requiredLabel !== undefined && <Badge label={requiredLabel} />}
      />
    </View>
  );
}

export function ReviewersSection({ pullRequestReference, pullRequest }: ReviewersSectionProps) {
  const { t } = useTranslation('pullRequests');
  const [saveReviewer] = useSavePullRequestReviewerMutation();
  const { runAction: addReviewer, isPending } = useAsyncAction(
    ({ id }: Identity) =>
      saveReviewer({ reference: pullRequestReference, reviewerId: id }).unwrap(),
    showErrorToast,
  );
  const { reviewers, status, projectName } = pullRequest;

  if (reviewers.length === 0 && status !== 'active') {
    return null;
  }
  return (
    <Section title={t('reviewers.title')}>
      <RowGroup>
        {sortReviewers(reviewers).map(reviewer => (
          <ReviewerRow key={reviewer.identity.id} reviewer={reviewer} />
        ))}
        {status === 'active' && (
          <AddReviewerRow project={projectName} isPending={isPending} onSelect={addReviewer} />
        )}
      </RowGroup>
    </Section>
  );
}
