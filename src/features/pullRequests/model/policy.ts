import type { MergeStrategy } from './completion';

export type PolicyKind =
  'build' | 'minimumReviewers' | 'requiredReviewers' | 'comments' | 'workItems' | 'other';

export type PolicyStatus = 'passed' | 'failed' | 'running' | 'waiting' | 'expired';

/** The result of one branch policy for one pull request. */
export interface PolicyEvaluation {
  id: string;
  kind: PolicyKind;
  name: string;
  status: PolicyStatus;
  isBlocking: boolean;
  /** The latest run of a `build` policy. */
  runId?: number;
  minimumApproverCount?: number;
}

export interface Policies {
  evaluations: PolicyEvaluation[];
  allowedStrategies: MergeStrategy[];
}

/** A waiting build with no run is one whose policy has a manual trigger. */
export function canQueueBuild({ kind, status, runId }: PolicyEvaluation): boolean {
  const isManual = status === 'waiting' && runId === undefined;
  return kind === 'build' && (status === 'failed' || status === 'expired' || isManual);
}

export function isBuildInProgress({ status, runId }: PolicyEvaluation): boolean {
  return runId !== undefined && (status === 'running' || status === 'waiting');
}
