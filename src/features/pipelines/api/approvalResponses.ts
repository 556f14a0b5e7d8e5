import { mapIdentity, type IdentityResponse } from '../../../shared/api';
import type { Approval } from '../model/approval';

interface ApprovalStepResponse {
  status: string;
  assignedApprover: IdentityResponse & { isContainer?: boolean };
  actualApprover?: IdentityResponse;
  /** The signed-in user's permissions, as comma-separated flags. */
  permissions?: string;
}

export interface RunApprovalResponse {
  id: string;
  instructions?: string;
  createdOn: string;
  steps: ApprovalStepResponse[];
  /** Holds the run's requester when the check forbids approving one's own run. */
  blockedApprovers?: IdentityResponse[];
  permissions?: string;
  /** `owner` is the run. */
  pipeline?: { name: string; owner: { id: number; name: string } };
}

export interface ReleaseApprovalResponse {
  id: number;
  createdOn: string;
  approver: IdentityResponse;
  /** The person who approved or rejected. */
  approvedBy?: IdentityResponse;
  release: { name: string };
  releaseDefinition: { name: string };
  releaseEnvironment: { name: string };
}

/**
 * A group can be a team, a security group or an Entra group. The `update` permission shows that the
 * user may decide for it, with no membership lookup and no further token scope.
 */
function isWaitingForUser(response: RunApprovalResponse, userId: string): boolean {
  const { steps, blockedApprovers = [] } = response;
  const isBlocked = blockedApprovers.some(approver => approver.id === userId);
  const hasApproved = steps.some(
    step => step.status === 'approved' && step.actualApprover?.id === userId,
  );
  const isAssigned = steps
    .filter(step => step.status === 'pending')
    .some(({ assignedApprover, permissions = response.permissions }) =>
      assignedApprover.isContainer
        ? permissions?.includes('update')
        : assignedApprover.id === userId,
    );
  return isAssigned && !isBlocked && !hasApproved;
}

export function mapRunApproval(
  response: RunApprovalResponse,
  project: string,
  userId: string,
): Approval {
  const { id, instructions, createdOn, steps, pipeline } = response;
  return {
    kind: 'run',
    id,
    project,
    pipelineName: pipeline?.name ?? project,
    versionName: pipeline ? `#${pipeline.owner.name}` : '',
    runId: pipeline?.owner.id,
    instructions: instructions?.trim() || undefined,
    approvers: steps
      .filter(step => step.status === 'pending')
      .map(step => mapIdentity(step.assignedApprover)),
    isWaitingForUser: isWaitingForUser(response, userId),
    createdOn,
  };
}

export function mapReleaseApproval(response: ReleaseApprovalResponse, project: string): Approval {
  return {
    kind: 'release',
    id: String(response.id),
    project,
    pipelineName: response.releaseDefinition.name,
    versionName: response.release.name,
    stageName: response.releaseEnvironment.name,
    approvers: [mapIdentity(response.approver)],
    // The request selects the approvals of the user and the user's groups.
    isWaitingForUser: true,
    createdOn: response.createdOn,
  };
}
