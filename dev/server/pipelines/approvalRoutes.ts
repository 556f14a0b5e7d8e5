import { defineStore, getFixtureTime, type Project } from '../core/organizations';
import { toList } from '../core/paging';
import { PEOPLE, type Person } from '../core/people';
import { createRouter, getProject, PROJECT_API, type RouteContext } from '../core/routing';
import { ServiceError } from '../core/serviceError';
import releaseApprovalsFixture from '../fixtures/pipelines/releaseApprovals.json';
import { canDecide, getApprover, toApproverRef, validateDecision } from './approvers';
import { startNextTask, stopRun } from './execution';
import { toIsoTime } from './responses';
import { listRuns } from './store';
import { getApprovalId } from './timeline';

const RELEASE_APPROVALS_API = '/vsrm.dev.azure.com/:organization/:project/_apis/release/approvals';

type RunApproval = ReturnType<typeof listRunApprovals>[number];
type ReleaseApproval = ReturnType<typeof getReleaseApprovals>[number];

function listRunApprovals(project: Project) {
  return listRuns(project).flatMap(run =>
    run.approval && run.definition.approval
      ? [{ id: getApprovalId(run), run, ...run.approval, ...run.definition.approval }]
      : [],
  );
}

const getReleaseApprovals = defineStore((project: Project) =>
  releaseApprovalsFixture.flatMap((fixture, index) =>
    fixture.project === project.name && project.organization.dataset !== 'empty'
      ? [
          {
            ...fixture,
            id: index + 1,
            status: 'pending',
            approver: getApprover(project, fixture),
            decidedBy: undefined as Person | undefined,
          },
        ]
      : [],
  ),
);

function findApproval<Approval extends { id: string | number }>(
  approvals: Approval[],
  approvalId: string,
): Approval {
  const approval = approvals.find(({ id }) => String(id) === approvalId);
  if (!approval) {
    throw new ServiceError(
      404,
      'ApprovalNotFoundException',
      `Approval ${approvalId} does not exist.`,
    );
  }
  return approval;
}

function toRunApprovalResponse(approval: RunApproval, context: RouteContext) {
  const { id, run, status, approver, decidedBy, instructions } = approval;
  const { definition } = run;
  const expansions = context.req.query('$expand')?.split(',') ?? [];
  const userPermissions = canDecide(approver, context.var.user) ? 'view, update' : 'view';
  const permissions = expansions.includes('permissions') ? userPermissions : undefined;
  const step = {
    status,
    assignedApprover: toApproverRef(approver, definition.project),
    actualApprover: decidedBy && toApproverRef(decidedBy, definition.project),
    permissions,
  };
  return {
    id,
    status,
    instructions,
    permissions,
    createdOn: toIsoTime(approval.createdAt),
    steps: expansions.includes('steps') ? [step] : [],
    blockedApprovers: [],
    pipeline: {
      id: String(definition.id),
      name: definition.name,
      owner: { id: run.id, name: run.buildNumber },
    },
  };
}

function toReleaseApprovalResponse(approval: ReleaseApproval, project: Project) {
  const { id, status } = approval;
  return {
    id,
    status,
    approvalType: 'preDeploy',
    approver: toApproverRef(approval.approver, project),
    approvedBy: approval.decidedBy && toApproverRef(approval.decidedBy, project),
    createdOn: getFixtureTime(project.organization, approval.hoursAgo),
    release: { id, name: approval.release },
    releaseDefinition: { id, name: approval.definition },
    releaseEnvironment: { id, name: approval.environment },
  };
}

export const approvalRoutes = createRouter();

approvalRoutes.get(`${PROJECT_API}/pipelines/approvals`, context => {
  const state = context.req.query('state');
  const approvals = listRunApprovals(getProject(context)).filter(
    ({ status }) => !state || status === state,
  );
  return context.json(toList(approvals.map(approval => toRunApprovalResponse(approval, context))));
});

approvalRoutes.get(`${PROJECT_API}/pipelines/approvals/:approvalId`, context => {
  const approvals = listRunApprovals(getProject(context));
  return context.json(
    toRunApprovalResponse(findApproval(approvals, context.req.param('approvalId')), context),
  );
});

approvalRoutes.patch(`${PROJECT_API}/pipelines/approvals`, async context => {
  const updates = await context.req.json<{ approvalId: string; status: string }[]>();
  if (!Array.isArray(updates)) {
    throw new ServiceError(400, 'ArgumentNullException', 'updateParameters must be an array.');
  }
  const responses = updates.map(({ approvalId, status }) => {
    const approval = findApproval(listRunApprovals(getProject(context)), approvalId);
    validateDecision(approval, context.var.user, status);
    approval.run.approval = { status, createdAt: approval.createdAt, decidedBy: context.var.user };
    if (status === 'approved') {
      startNextTask(approval.run);
    } else {
      stopRun(approval.run, 'failed');
    }
    return toRunApprovalResponse({ ...approval, status }, context);
  });
  return context.json(toList(responses));
});

approvalRoutes.get(RELEASE_APPROVALS_API, context => {
  const project = getProject(context);
  const {
    statusFilter = 'pending',
    assignedToFilter,
    includeMyGroupApprovals,
  } = context.req.query();
  const assignee = PEOPLE.find(({ id }) => id === assignedToFilter);
  const approvals = getReleaseApprovals(project)
    .filter(({ status }) => status === statusFilter)
    .filter(
      ({ approver }) =>
        !assignee ||
        approver === assignee ||
        (includeMyGroupApprovals === 'true' && canDecide(approver, assignee)),
    );
  return context.json(
    toList(approvals.map(approval => toReleaseApprovalResponse(approval, project))),
  );
});

approvalRoutes.patch(`${RELEASE_APPROVALS_API}/:approvalId`, async context => {
  const project = getProject(context);
  const { status } = await context.req.json<{ status: string }>();
  const approval = findApproval(getReleaseApprovals(project), context.req.param('approvalId'));
  validateDecision(approval, context.var.user, status);
  approval.status = status;
  approval.decidedBy = context.var.user;
  return context.json(toReleaseApprovalResponse(approval, project));
});
