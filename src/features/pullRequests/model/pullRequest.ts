import type { Identity } from '../../../shared/api';

export type PullRequestStatus = 'active' | 'completed' | 'abandoned';

export type MergeStatus =
  'notSet' | 'queued' | 'conflicts' | 'succeeded' | 'rejectedByPolicy' | 'failure';

export const VOTES = {
  approved: 10,
  approvedWithSuggestions: 5,
  waitingForAuthor: -5,
  rejected: -10,
  none: 0,
} as const;

export type VoteName = keyof typeof VOTES;
export type Vote = (typeof VOTES)[VoteName];

export const VOTE_NAMES = Object.keys(VOTES) as VoteName[];

export interface Reviewer {
  identity: Identity;
  vote: Vote;
  isRequired: boolean;
  /** A team or group. It cannot vote, and shows the votes of its members. */
  isGroup: boolean;
}

export interface PullRequest {
  id: number;
  projectId: string;
  projectName: string;
  repositoryId: string;
  repositoryName: string;
  title: string;
  /** Markdown. Lists truncate it to 400 characters. */
  description?: string;
  sourceRefName: string;
  targetRefName: string;
  status: PullRequestStatus;
  isDraft: boolean;
  mergeStatus: MergeStatus;
  mergeFailureMessage?: string;
  lastMergeSourceCommit?: string;
  lastMergeCommit?: string;
  createdBy: Identity;
  createdDate: string;
  closedDate?: string;
  autoCompleteSetBy?: Identity;
  reviewers: Reviewer[];
}

/** Addresses one pull request. `project` and `repository` hold a name or a GUID. */
export interface PullRequestReference {
  project: string;
  repository: string;
  pullRequestId: number;
}

export function getVoteName(vote: number): VoteName {
  return VOTE_NAMES.find(name => VOTES[name] === vote) ?? 'none';
}

export function findReviewer({ reviewers }: PullRequest, identityId: string | undefined) {
  return reviewers.find(({ identity }) => identity.id === identityId);
}

/** Objections come first, then approvals, then reviewers with no vote, required before optional. */
export function sortReviewers(reviewers: Reviewer[]): Reviewer[] {
  const voteOrder: Vote[] = [-10, -5, 10, 5, 0];
  return [...reviewers].sort(
    (left, right) =>
      voteOrder.indexOf(left.vote) - voteOrder.indexOf(right.vote) ||
      Number(right.isRequired) - Number(left.isRequired),
  );
}

/** Returns when `pullRequest` was closed, or created if it is active. */
export function getStatusTime({ status, closedDate, createdDate }: PullRequest): string {
  return status === 'active' ? createdDate : (closedDate ?? createdDate);
}

/** Joins the results of several searches, newest first and without duplicates. */
export function mergePullRequestLists(lists: PullRequest[][]): PullRequest[] {
  const pullRequestsById = new Map(lists.flat().map(pullRequest => [pullRequest.id, pullRequest]));
  return [...pullRequestsById.values()].sort(
    (left, right) => Date.parse(getStatusTime(right)) - Date.parse(getStatusTime(left)),
  );
}
