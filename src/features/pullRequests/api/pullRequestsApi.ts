import {
  createPagingOptions,
  createQueryFn,
  invalidateOnSuccess,
  syncListCache,
  type OperationContext,
  type Page,
} from '../../../shared/api';
import type { PullRequest, PullRequestReference, Reviewer } from '../model/pullRequest';
import { fetchPullRequestPage, type ListPageParam, type PullRequestFilter } from './listRequests';
import {
  createPullRequest,
  fetchPullRequestDetail,
  saveReviewer,
  updatePullRequest,
  type NewPullRequest,
  type PullRequestDetail,
  type PullRequestUpdate,
  type ReviewerUpdate,
} from './pullRequestRequests';
import { getAllTags, getTag, PULL_REQUEST_LIST_TAG, taggedApi } from './tags';

/** Shows the result of a write without waiting for the refetch that follows it. */
function updateCachedDetail(
  { dispatch }: OperationContext,
  reference: PullRequestReference,
  applyChange: (detail: PullRequestDetail) => void,
): void {
  dispatch(pullRequestsApi.util.updateQueryData('getPullRequest', reference, applyChange));
}

const pullRequestsApi = taggedApi.injectEndpoints({
  endpoints: build => ({
    listPullRequests: build.infiniteQuery<
      Page<PullRequest, ListPageParam>,
      PullRequestFilter,
      ListPageParam
    >({
      infiniteQueryOptions: createPagingOptions<ListPageParam>({ skip: 0 }),
      queryFn: createQueryFn(fetchPullRequestPage),
      onQueryStarted: syncListCache,
      providesTags: [PULL_REQUEST_LIST_TAG],
    }),

    getPullRequest: build.query<PullRequestDetail, PullRequestReference>({
      queryFn: createQueryFn(fetchPullRequestDetail),
      providesTags: (_result, _error, reference) => [getTag('PullRequest', reference)],
    }),

    createPullRequest: build.mutation<PullRequest, NewPullRequest>({
      queryFn: createQueryFn(createPullRequest),
      invalidatesTags: invalidateOnSuccess(() => [PULL_REQUEST_LIST_TAG]),
    }),

    updatePullRequest: build.mutation<
      PullRequest,
      { reference: PullRequestReference; update: PullRequestUpdate }
    >({
      queryFn: createQueryFn(async (client, request, context) => {
        const pullRequest = await updatePullRequest(client, request);
        updateCachedDetail(context, request.reference, detail => {
          detail.pullRequest = pullRequest;
        });
        return pullRequest;
      }),
      invalidatesTags: invalidateOnSuccess(({ reference }) => getAllTags(reference)),
    }),

    savePullRequestReviewer: build.mutation<Reviewer, ReviewerUpdate>({
      queryFn: createQueryFn(async (client, request, context) => {
        const reviewer = await saveReviewer(client, request, context);
        updateCachedDetail(context, request.reference, ({ pullRequest }) => {
          pullRequest.reviewers = pullRequest.reviewers
            .filter(({ identity }) => identity.id !== reviewer.identity.id)
            .concat(reviewer);
        });
        return reviewer;
      }),
      invalidatesTags: invalidateOnSuccess(({ reference }) => getAllTags(reference)),
    }),
  }),
});

export const {
  useCreatePullRequestMutation,
  useGetPullRequestQuery,
  useListPullRequestsInfiniteQuery,
  useSavePullRequestReviewerMutation,
  useUpdatePullRequestMutation,
} = pullRequestsApi;
