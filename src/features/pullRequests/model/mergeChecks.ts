import type { PolicyEvaluation, PolicyKind, PolicyStatus } from './policy';
import { VOTES, type MergeStatus, type PullRequest, type Reviewer } from './pullRequest';

type CheckSubject =
  | { kind: 'draft' }
  | { kind: 'merge'; mergeStatus: MergeStatus; failureMessage?: string }
  | { kind: 'objections'; reviewers: Reviewer[] }
  | { kind: 'requiredReviewers'; reviewers: Reviewer[] }
  | { kind: 'threads'; unresolvedCount: number }
  | { kind: 'policy'; evaluation: PolicyEvaluation };

/** One line of the merge panel. */
export type MergeCheck = CheckSubject & { status: PolicyStatus; isBlocking: boolean };

const STATUS_BY_MERGE_STATUS: Record<MergeStatus, PolicyStatus> = {
  notSet: 'waiting',
  queued: 'running',
  succeeded: 'passed',
  conflicts: 'failed',
  rejectedByPolicy: 'failed',
  failure: 'failed',
};

export function blocksCompletion({ status, isBlocking }: MergeCheck): boolean {
  return isBlocking && status !== 'passed';
}

function getSortRank(check: MergeCheck): number {
  if (blocksCompletion(check)) {
    return check.status === 'failed' ? 0 : 1;
  }
  return check.status === 'passed' ? 3 : 2;
}

/** Returns everything that bears on completing `pullRequest`, with the blocking checks first. */
export function getMergeChecks(
  { isDraft, mergeStatus, mergeFailureMessage, reviewers }: PullRequest,
  evaluations: PolicyEvaluation[],
  unresolvedCount: number,
): MergeCheck[] {
  const isEnforced = (kind: PolicyKind) =>
    evaluations.some(
      policy => policy.kind === kind && policy.isBlocking && policy.status !== 'passed',
    );
  const objectors = reviewers.filter(({ vote }) => vote < VOTES.none);
  const awaitedReviewers = reviewers.filter(
    ({ vote, isRequired }) => isRequired && vote === VOTES.none,
  );
  const checks: MergeCheck[] = [];

  if (isDraft) {
    checks.push({ kind: 'draft', status: 'waiting', isBlocking: true });
  }
  if (objectors.length > 0) {
    checks.push({
      kind: 'objections',
      reviewers: objectors,
      status: 'failed',
      isBlocking: objectors.some(({ isRequired }) => isRequired) || isEnforced('minimumReviewers'),
    });
  }
  if (awaitedReviewers.length > 0) {
    checks.push({
      kind: 'requiredReviewers',
      reviewers: awaitedReviewers,
      status: 'waiting',
      isBlocking: true,
    });
  }
  if (unresolvedCount > 0) {
    const isBlocking = isEnforced('comments');
    checks.push({ kind: 'threads', unresolvedCount, status: 'waiting', isBlocking });
  }
  for (const evaluation of evaluations) {
    const { kind, status, isBlocking } = evaluation;
    const isListedAbove =
      (kind === 'comments' && unresolvedCount > 0) ||
      (kind === 'requiredReviewers' && awaitedReviewers.length > 0);
    if (!isListedAbove) {
      checks.push({ kind: 'policy', evaluation, status, isBlocking });
    }
  }
  checks.push({
    kind: 'merge',
    mergeStatus,
    failureMessage: mergeFailureMessage,
    status: STATUS_BY_MERGE_STATUS[mergeStatus],
    isBlocking: true,
  });
  return checks.sort((left, right) => getSortRank(left) - getSortRank(right));
}
