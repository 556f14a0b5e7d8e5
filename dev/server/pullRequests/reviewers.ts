import type { Organization, Team } from '../core/organizations';
import { PEOPLE, type Person } from '../core/people';
import { ServiceError } from '../core/serviceError';
import { getCurrentTime, isTeam, type PullRequest, type Reviewer } from './pullRequest';
import { addSystemThread } from './threads';

export function getIdentity({ projects }: Organization, identityId = ''): Person | Team {
  const teams = projects.flatMap(project => project.teams);
  const identity = [...PEOPLE, ...teams].find(({ id }) => id === identityId);
  if (!identity) {
    const message = `The identity "${identityId}" could not be found.`;
    throw new ServiceError(400, 'InvalidArgumentValueException', message);
  }
  return identity;
}

export function ensureReviewer({ reviewers }: PullRequest, identity: Person | Team): Reviewer {
  const existingReviewer = reviewers.find(reviewer => reviewer.identity === identity);
  if (existingReviewer) {
    return existingReviewer;
  }
  const reviewer = { identity, vote: 0, isRequired: false };
  reviewers.push(reviewer);
  return reviewer;
}

/** A member's vote also becomes the vote of each of their teams among the reviewers. */
export function castVote(
  pullRequest: PullRequest,
  voter: Person,
  vote: number,
  date = getCurrentTime(),
): void {
  ensureReviewer(pullRequest, voter).vote = vote;
  pullRequest.reviewers
    .filter(({ identity }) => isTeam(identity) && identity.members.includes(voter))
    .forEach(team => (team.vote = vote));

  addSystemThread(pullRequest, {
    actor: voter,
    date,
    content: `${voter.displayName} voted ${vote}`,
    properties: {
      CodeReviewThreadType: 'VoteUpdate',
      CodeReviewVotedByIdentity: '1',
      CodeReviewVoteResult: String(vote),
    },
  });
}
