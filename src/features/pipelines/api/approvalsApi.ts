import {
  apiPath,
  createQueryFn,
  invalidateOnSuccess,
  readCurrentUser,
  syncListCache,
  toApiError,
  type ApiError,
  type HttpClient,
  type OperationContext,
} from '../../../shared/api';
import { getWaitingApprovals, type Approval } from '../model/approval';
import { decideApproval, type DecisionArgument } from './approvalDecisions';
import {
  mapReleaseApproval,
  mapRunApproval,
  type ReleaseApprovalResponse,
  type RunApprovalResponse,
} from './approvalResponses';
import { APPROVAL_LIST_TAG, getRunChangeTags, taggedApi } from './tags';

const MAX_RUN_APPROVAL_COUNT = 250;
const MAX_RELEASE_APPROVAL_COUNT = 100;

/** Returns every pending approval of the project's YAML pipelines. The route has no run filter. */
async function fetchRunApprovals(
  client: HttpClient,
  project: string,
  context: OperationContext,
): Promise<Approval[]> {
  const [user, approvals] = await Promise.all([
    readCurrentUser(context),
    client.getList<RunApprovalResponse>(apiPath`/${project}/_apis/pipelines/approvals`, {
      params: { state: 'pending', $expand: 'steps,permissions', top: MAX_RUN_APPROVAL_COUNT },
    }),
  ]);
  return approvals.map(approval => mapRunApproval(approval, project, user.id));
}

async function fetchReleaseApprovals(
  client: HttpClient,
  project: string,
  context: OperationContext,
): Promise<Approval[]> {
  const user = await readCurrentUser(context);
  const approvals = await client.getList<ReleaseApprovalResponse>(
    apiPath`/${project}/_apis/release/approvals`,
    {
      host: 'release',
      params: {
        statusFilter: 'pending',
        assignedToFilter: user.id,
        includeMyGroupApprovals: true,
        top: MAX_RELEASE_APPROVAL_COUNT,
      },
    },
  );
  return approvals.map(approval => mapReleaseApproval(approval, project));
}

/**
 * Returns the YAML and classic approvals in `project` that wait for the user. When one of the two
 * requests fails, the result has the other's approvals and `error`. When both fail, it rejects.
 */
export async function fetchWaitingApprovals(
  client: HttpClient,
  project: string,
  context: OperationContext,
): Promise<{ approvals: Approval[]; error?: ApiError }> {
  const results = await Promise.allSettled([
    fetchRunApprovals(client, project, context),
    fetchReleaseApprovals(client, project, context),
  ]);
  const [firstFailure, secondFailure] = results.filter(result => result.status === 'rejected');
  if (firstFailure && secondFailure) {
    throw firstFailure.reason;
  }
  const approvals = results.flatMap(result => (result.status === 'fulfilled' ? result.value : []));
  return {
    approvals: getWaitingApprovals(approvals),
    error: firstFailure && toApiError(firstFailure.reason),
  };
}

export const { useListRunApprovalsQuery, useListReleaseApprovalsQuery, useDecideApprovalMutation } =
  taggedApi.injectEndpoints({
    endpoints: build => ({
      listRunApprovals: build.query<Approval[], string>({
        queryFn: createQueryFn(fetchRunApprovals),
        providesTags: [APPROVAL_LIST_TAG],
        onQueryStarted: syncListCache,
      }),
      listReleaseApprovals: build.query<Approval[], string>({
        queryFn: createQueryFn(fetchReleaseApprovals),
        providesTags: [APPROVAL_LIST_TAG],
        onQueryStarted: syncListCache,
      }),
      decideApproval: build.mutation<null, DecisionArgument>({
        queryFn: createQueryFn(decideApproval),
        invalidatesTags: invalidateOnSuccess(({ approval }: DecisionArgument) =>
          getRunChangeTags(approval),
        ),
      }),
    }),
  });
