import { toTeamIdentityRef, type Project } from '../core/organizations';
import { getPerson, toIdentityRef, type Person } from '../core/people';
import { findByIdOrName } from '../core/routing';
import { ServiceError } from '../core/serviceError';
import type { Approver, ApproverFixture } from './types';

export function getApprover(project: Project, { team, person = '' }: ApproverFixture): Approver {
  return findByIdOrName(project.teams, team) ?? getPerson(person);
}

export function canDecide(approver: Approver, user: Person): boolean {
  return 'members' in approver ? approver.members.includes(user) : approver === user;
}

export function toApproverRef(approver: Approver, project: Project) {
  return 'members' in approver
    ? toTeamIdentityRef(approver, project)
    : toIdentityRef(approver, project.organization.name);
}

/** Throws unless `user` may change the status of `approval` to `decision`. */
export function validateDecision(
  approval: { approver: Approver; status: string },
  user: Person,
  decision: string,
): void {
  if (!canDecide(approval.approver, user)) {
    throw new ServiceError(
      403,
      'UnauthorizedRequestException',
      `${user.displayName} is not an approver of this stage.`,
    );
  }
  if (approval.status !== 'pending' || !['approved', 'rejected'].includes(decision)) {
    throw new ServiceError(
      400,
      'InvalidRequestException',
      `An approval that is ${approval.status} cannot be ${decision}.`,
    );
  }
}
