import { VOTES, type PullRequest } from '../../pullRequests';
import type { PullRequestEntry } from './inboxEntry';

/** Returns an entry while the user, or else one of their teams, has yet to vote. */
export function getReviewEntry(
  pullRequest: PullRequest,
  userId: string,
  teamIds: string[],
): PullRequestEntry | null {
  if (pullRequest.isDraft || pullRequest.createdBy.id === userId) {
    return null;
  }
  const entry = { kind: 'pullRequest', record: pullRequest } as const;

  const ownReview = pullRequest.reviewers.find(({ identity }) => identity.id === userId);
  if (ownReview) {
    const reason = ownReview.isRequired ? 'requiredReview' : 'review';
    return ownReview.vote === VOTES.none ? { ...entry, reason } : null;
  }

  const teamReview = pullRequest.reviewers.find(
    ({ identity, vote }) => teamIds.includes(identity.id) && vote === VOTES.none,
  );
  return teamReview
    ? { ...entry, reason: 'teamReview', teamName: teamReview.identity.displayName }
    : null;
}

function getAuthorReason({
  reviewers,
  mergeStatus,
  isDraft,
}: PullRequest): PullRequestEntry['reason'] | null {
  const votes = reviewers.map(({ vote }) => vote);
  if (votes.includes(VOTES.rejected)) {
    return 'rejected';
  }
  if (mergeStatus === 'conflicts') {
    return 'conflicts';
  }
  if (votes.includes(VOTES.waitingForAuthor)) {
    return 'waitingForAuthor';
  }
  const hasApproval = votes.some(vote => vote > VOTES.none);
  const lacksRequiredVote = reviewers.some(
    ({ isRequired, vote }) => isRequired && vote === VOTES.none,
  );
  return hasApproval && !lacksRequiredVote && !isDraft ? 'approved' : null;
}

/** Returns an entry when the next step on the user's own pull request is theirs. */
export function getAuthorEntry(pullRequest: PullRequest): PullRequestEntry | null {
  const reason = getAuthorReason(pullRequest);
  return reason && { kind: 'pullRequest', record: pullRequest, reason };
}
