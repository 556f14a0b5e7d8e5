import type { PullRequest } from './pullRequest';

export const MERGE_STRATEGIES = ['noFastForward', 'squash', 'rebase', 'rebaseMerge'] as const;
export type MergeStrategy = (typeof MERGE_STRATEGIES)[number];

export interface CompletionOptions {
  mergeStrategy: MergeStrategy;
  deleteSourceBranch: boolean;
  transitionWorkItems: boolean;
}

/** Policies are left to the service, which refuses the completion and gives its reason. */
export function canComplete({ status, mergeStatus, isDraft }: PullRequest): boolean {
  return status === 'active' && mergeStatus === 'succeeded' && !isDraft;
}

/** Interprets a pull request after the service has accepted a request to complete it. */
export function getMergeOutcome(pullRequest: PullRequest): 'pending' | 'merged' | 'failed' {
  const { status, mergeStatus, mergeFailureMessage } = pullRequest;
  if (status !== 'active') {
    return status === 'completed' ? 'merged' : 'failed';
  }
  if (mergeStatus === 'queued') {
    return 'pending';
  }
  // The merge can succeed a moment before `status` changes.
  return mergeStatus === 'succeeded' && !mergeFailureMessage ? 'pending' : 'failed';
}
