import {
  apiPath,
  applyChangeOnce,
  readCurrentUser,
  type HttpClient,
  type OperationContext,
} from '../../../shared/api';
import type { Approval, Decision } from '../model/approval';
import type { ReleaseApprovalResponse, RunApprovalResponse } from './approvalResponses';

export interface DecisionArgument {
  approval: Approval;
  decision: Decision;
  comment: string;
}

async function sendDecision(
  client: HttpClient,
  { approval, decision, comment }: DecisionArgument,
): Promise<null> {
  const { kind, project, id } = approval;
  if (kind === 'run') {
    const body = [{ approvalId: id, status: decision, comment }];
    await client.patch(apiPath`/${project}/_apis/pipelines/approvals`, body);
  } else {
    const body = { status: decision, comments: comment };
    await client.patch(apiPath`/${project}/_apis/release/approvals/${id}`, body, {
      host: 'release',
    });
  }
  return null;
}

/** True when the service has recorded `decision` by the user `userId`. */
async function hasDecided(
  client: HttpClient,
  { approval, decision }: DecisionArgument,
  userId: string,
): Promise<boolean> {
  const { kind, project, id } = approval;
  if (kind === 'run') {
    const { steps } = await client.get<RunApprovalResponse>(
      apiPath`/${project}/_apis/pipelines/approvals/${id}`,
      { params: { $expand: 'steps' } },
    );
    return steps.some(step => step.status === decision && step.actualApprover?.id === userId);
  }
  const approvals = await client.getList<ReleaseApprovalResponse>(
    apiPath`/${project}/_apis/release/approvals`,
    {
      host: 'release',
      params: {
        statusFilter: decision,
        assignedToFilter: userId,
        includeMyGroupApprovals: true,
        queryOrder: 'descending',
      },
    },
  );
  return approvals.some(
    response => String(response.id) === id && response.approvedBy?.id === userId,
  );
}

export function decideApproval(
  client: HttpClient,
  argument: DecisionArgument,
  context: OperationContext,
): Promise<null> {
  return applyChangeOnce({
    applyChange: () => sendDecision(client, argument),
    async fetchAppliedResult() {
      const user = await readCurrentUser(context);
      return (await hasDecided(client, argument, user.id)) ? null : undefined;
    },
  });
}
