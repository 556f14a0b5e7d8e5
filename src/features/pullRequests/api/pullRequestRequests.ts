import {
  apiPath,
  applyChangeOnce,
  readCurrentUser,
  toApiError,
  type HttpClient,
  type OperationContext,
} from '../../../shared/api';
import { getBranchRefName } from '../../repos';
import type { CompletionOptions } from '../model/completion';
import type { Iteration } from '../model/iteration';
import type { PullRequest, PullRequestReference, Reviewer, Vote } from '../model/pullRequest';
import { fetchActivePullRequests, fetchPullRequestById } from './listRequests';
import { getPullRequestPath } from './pullRequestPath';
import {
  mapPullRequest,
  mapReviewer,
  type PullRequestResponse,
  type ReviewerResponse,
} from './pullRequestResponse';

/** One result holds both, so that the files on screen belong to the commit that would be merged. */
export interface PullRequestDetail {
  pullRequest: PullRequest;
  iterations: Iteration[];
}

interface IterationResponse {
  id: number;
  createdDate: string;
  sourceRefCommit: { commitId: string };
}

export type PullRequestUpdate =
  | { status: 'active' | 'abandoned' }
  | { isDraft: false }
  | { autoCompleteSetBy: { id: string }; completionOptions?: CompletionOptions }
  | {
      status: 'completed';
      lastMergeSourceCommit: { commitId: string };
      completionOptions: CompletionOptions;
    };

export const CANCEL_AUTO_COMPLETE: PullRequestUpdate = {
  autoCompleteSetBy: { id: '00000000-0000-0000-0000-000000000000' },
};

export interface ReviewerUpdate {
  reference: PullRequestReference;
  /** Defaults to the signed-in user. */
  reviewerId?: string;
  /** Defaults to the reviewer's current vote. */
  vote?: Vote;
}

export interface NewPullRequest {
  project: string;
  repository: string;
  sourceBranch: string;
  targetBranch: string;
  title: string;
  description: string;
  isDraft: boolean;
  reviewerIds: string[];
}

export async function fetchPullRequestDetail(
  client: HttpClient,
  reference: PullRequestReference,
): Promise<PullRequestDetail> {
  const [pullRequest, iterations] = await Promise.all([
    client.get<PullRequestResponse>(getPullRequestPath(reference)),
    client.getList<IterationResponse>(getPullRequestPath(reference, apiPath`/iterations`)),
  ]);
  return {
    pullRequest: mapPullRequest(pullRequest),
    iterations: iterations.map(({ id, createdDate, sourceRefCommit }) => ({
      id,
      createdDate,
      sourceCommitId: sourceRefCommit.commitId,
    })),
  };
}

function hasRequestedState(pullRequest: PullRequest, update: PullRequestUpdate): boolean {
  return 'status' in update
    ? pullRequest.status === update.status
    : 'isDraft' in update && !pullRequest.isDraft;
}

export function updatePullRequest(
  client: HttpClient,
  { reference, update }: { reference: PullRequestReference; update: PullRequestUpdate },
): Promise<PullRequest> {
  const path = getPullRequestPath(reference);
  return applyChangeOnce({
    applyChange: () => client.patch<PullRequestResponse>(path, update).then(mapPullRequest),
    async fetchAppliedResult() {
      const pullRequest = mapPullRequest(await client.get<PullRequestResponse>(path));
      return hasRequestedState(pullRequest, update) ? pullRequest : undefined;
    },
  });
}

/**
 * Adds a reviewer or changes a vote. The service overwrites `isRequired` with the value sent, and
 * the loaded value may be stale, so this reads the current one first.
 */
export async function saveReviewer(
  client: HttpClient,
  { reference, reviewerId, vote }: ReviewerUpdate,
  context: OperationContext,
): Promise<Reviewer> {
  const id = reviewerId ?? (await readCurrentUser(context)).id;
  const reviewers = await client.getList<ReviewerResponse>(
    getPullRequestPath(reference, apiPath`/reviewers`),
  );
  const current = reviewers.find(reviewer => reviewer.id === id);
  const response = await client.put<ReviewerResponse>(
    getPullRequestPath(reference, apiPath`/reviewers/${id}`),
    { vote: vote ?? current?.vote ?? 0, isRequired: current?.isRequired ?? false },
  );
  return mapReviewer(response);
}

async function postPullRequest(
  client: HttpClient,
  { project, repository, sourceBranch, targetBranch, reviewerIds, ...fields }: NewPullRequest,
): Promise<PullRequest> {
  const response = await client.post<PullRequestResponse>(
    apiPath`/${project}/_apis/git/repositories/${repository}/pullrequests`,
    {
      title: fields.title,
      description: fields.description,
      isDraft: fields.isDraft,
      sourceRefName: getBranchRefName(sourceBranch),
      targetRefName: getBranchRefName(targetBranch),
      reviewers: reviewerIds.map(id => ({ id })),
    },
  );
  return mapPullRequest(response);
}

/** True when the service refused a second active pull request between the same branches. */
export function isDuplicatePullRequestError(error: unknown): boolean {
  return toApiError(error).typeKey === 'GitPullRequestExistsException';
}

/** Returns the user's active pull request that has the branches and the text of `request`. */
async function findEqualPullRequest(
  client: HttpClient,
  request: NewPullRequest,
  context: OperationContext,
): Promise<PullRequest | undefined> {
  const { project, repository, sourceBranch, targetBranch, title, description } = request;
  const ownPullRequests = await fetchActivePullRequests(
    client,
    { project, involvement: 'mine' },
    context,
  );
  const listed = ownPullRequests.find(
    ({ repositoryId, repositoryName, sourceRefName, targetRefName }) =>
      [repositoryId, repositoryName].includes(repository) &&
      sourceRefName === getBranchRefName(sourceBranch) &&
      targetRefName === getBranchRefName(targetBranch),
  );
  // Lists truncate the description.
  const existing = listed && (await fetchPullRequestById(client, listed.id));
  const isEqual = existing?.title === title && (existing.description ?? '') === description;
  return isEqual ? existing : undefined;
}

/** A retry after a lost response returns the pull request that the earlier attempt created. */
export function createPullRequest(
  client: HttpClient,
  request: NewPullRequest,
  context: OperationContext,
): Promise<PullRequest> {
  return applyChangeOnce({
    applyChange: () => postPullRequest(client, request),
    fetchAppliedResult: () => findEqualPullRequest(client, request, context),
  });
}
