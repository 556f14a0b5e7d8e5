import { baseApi } from '../../../shared/api';
import { RUN_LIST_TAG } from '../../pipelines';
import { BRANCH_LIST_TAG } from '../../repos';
import type { PullRequestReference } from '../model/pullRequest';

/** Provided by every list of pull requests, and invalidated by every write that changes a row. */
export const PULL_REQUEST_LIST_TAG = 'PullRequestList' as const;

const DETAIL_TAG_TYPES = ['PullRequest', 'PullRequestThreads', 'PullRequestPolicies'] as const;

export const taggedApi = baseApi.enhanceEndpoints({
  addTagTypes: [PULL_REQUEST_LIST_TAG, RUN_LIST_TAG, BRANCH_LIST_TAG, ...DETAIL_TAG_TYPES],
});

export function getTag(
  type: (typeof DETAIL_TAG_TYPES)[number],
  { pullRequestId }: Pick<PullRequestReference, 'pullRequestId'>,
) {
  return { type, id: pullRequestId };
}

/** A vote or a status change also adds a system thread and reevaluates the policies. */
export function getAllTags(reference: PullRequestReference) {
  return [PULL_REQUEST_LIST_TAG, ...DETAIL_TAG_TYPES.map(type => getTag(type, reference))];
}
