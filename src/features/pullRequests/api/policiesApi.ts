import { apiPath, createQueryFn, invalidateOnSuccess, type HttpClient } from '../../../shared/api';
import { RUN_LIST_TAG } from '../../pipelines';
import { isBuildInProgress, type Policies } from '../model/policy';
import { mapPolicies, type PolicyEvaluationResponse } from './policyResponse';
import { getTag, taggedApi } from './tags';

const PREVIEW_PARAMS = { 'api-version': '7.1-preview.1' };

interface PolicyTarget {
  /** The artifact id accepts only the GUID, not the project's name. */
  projectId: string;
  pullRequestId: number;
}

type RequeueRequest = PolicyTarget & { evaluationId: string };

async function fetchPolicies(client: HttpClient, { projectId, pullRequestId }: PolicyTarget) {
  const artifactId = `vstfs:///CodeReview/CodeReviewId/${projectId}/${pullRequestId}`;
  const evaluations = await client.getList<PolicyEvaluationResponse>(
    apiPath`/${projectId}/_apis/policy/evaluations`,
    { params: { ...PREVIEW_PARAMS, artifactId } },
  );
  return mapPolicies(evaluations);
}

/** Does nothing when the build is already queued, as by an attempt whose response was lost. */
async function requeueEvaluation(client: HttpClient, request: RequeueRequest) {
  const { projectId, evaluationId } = request;
  const { evaluations } = await fetchPolicies(client, request);
  if (evaluations.filter(isBuildInProgress).some(({ id }) => id === evaluationId)) {
    return null;
  }
  await client.patch(apiPath`/${projectId}/_apis/policy/evaluations/${evaluationId}`, undefined, {
    params: PREVIEW_PARAMS,
  });
  return null;
}

/** A build policy shows the status of a run, and requeuing it starts one. */
function getPolicyTags(target: PolicyTarget) {
  return [getTag('PullRequestPolicies', target), { type: RUN_LIST_TAG } as const];
}

export const { useGetPullRequestPoliciesQuery, useRequeuePolicyEvaluationMutation } =
  taggedApi.injectEndpoints({
    endpoints: build => ({
      getPullRequestPolicies: build.query<Policies, PolicyTarget>({
        queryFn: createQueryFn(fetchPolicies),
        providesTags: (_result, _error, target) => getPolicyTags(target),
      }),
      requeuePolicyEvaluation: build.mutation<null, RequeueRequest>({
        queryFn: createQueryFn(requeueEvaluation),
        invalidatesTags: invalidateOnSuccess(getPolicyTags),
      }),
    }),
  });
