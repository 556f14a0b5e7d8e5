import {
  createPagingOptions,
  createQueryFn,
  invalidateOnSuccess,
  syncListCache,
  type OperationContext,
  type Page,
} from '../../../shared/api';
import type { PullRequest, PullRequestKey, Reviewer } from '../model/pullRequest';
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
  key: PullRequestKey,
  applyChange: (detail: PullRequestDetail) => void,
): void {
  dispatch(pullRequestsApi.util.updateQueryData('getPullRequest', key, applyChange));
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

    getPullRequest: build.query<PullRequestDetail, PullRequestKey>({
      queryFn: createQueryFn(fetchPullRequestDetail),
      providesTags: (_result, _error, key) => [getTag('PullRequest', key)],
    }),

    createPullRequest: build.mutation<PullRequest, NewPullRequest>({
      queryFn: createQueryFn(createPullRequest),
      invalidatesTags: invalidateOnSuccess(() => [PULL_REQUEST_LIST_TAG]),
    }),

    updatePullRequest: build.mutation<
      PullRequest,
      { key: PullRequestKey; update: PullRequestUpdate }
    >({
      queryFn: createQueryFn(async (client, request, context) => {
        const pullRequest = await updatePullRequest(client, request);
        updateCachedDetail(context, request.key, detail => {
          detail.pullRequest = pullRequest;
        });
        return pullRequest;
      }),
      invalidatesTags: invalidateOnSuccess(({ key }) => getAllTags(key)),
    }),

    savePullRequestReviewer: build.mutation<Reviewer, ReviewerUpdate>({
      queryFn: createQueryFn(async (client, request, context) => {
        const reviewer = await saveReviewer(client, request, context);
        updateCachedDetail(context, request.key, ({ pullRequest }) => {
          pullRequest.reviewers = pullRequest.reviewers
            .filter(({ identity }) => identity.id !== reviewer.identity.id)
            .concat(reviewer);
        });
        return reviewer;
      }),
      invalidatesTags: invalidateOnSuccess(({ key }) => getAllTags(key)),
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
