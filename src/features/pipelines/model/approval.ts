import type { Identity } from '../../../shared/api';

export type Decision = 'approved' | 'rejected';

export interface Approval {
  /** `run` is a check of a YAML pipeline. `release` belongs to a classic release. */
  kind: 'run' | 'release';
  id: string;
  project: string;
  pipelineName: string;
  /** The run's number or the release's name. */
  versionName: string;
  /** The service names the stage only for a release. A run's stage is in its timeline. */
  stageName?: string;
  runId?: number;
  instructions?: string;
  /** The people and groups that have not decided yet. */
  approvers: Identity[];
  isWaitingForUser: boolean;
  createdOn: string;
}

/** Returns the approvals that wait for the user, newest first. */
export function getWaitingApprovals(approvals: Approval[]): Approval[] {
  return approvals
    .filter(approval => approval.isWaitingForUser)
    .sort((left, right) => Date.parse(right.createdOn) - Date.parse(left.createdOn));
}
