import {
  createPagingOptions,
  createQueryFn,
  invalidateOnSuccess,
  type HttpClient,
  type OperationContext,
  type Page,
} from '../../../../shared/api';
import { getTag, taggedApi, WORK_ITEM_LIST_TAG } from '../../api/tags';
import type { WorkItemReference } from '../../api/workItemRequests';
import {
  createComment,
  deleteComment,
  fetchComments,
  patchComment,
  type CommentReference,
  type CommentText,
  type NewComment,
  type WorkItemComment,
} from './commentRequests';

const commentsApi = taggedApi.injectEndpoints({
  endpoints: build => ({
    listWorkItemComments: build.infiniteQuery<
      Page<WorkItemComment, string>,
      WorkItemReference,
      string | null
    >({
      infiniteQueryOptions: createPagingOptions<string | null>(null),
      queryFn: createQueryFn(fetchComments),
      // One entry per item, whether a caller has its project's name or GUID.
      serializeQueryArgs: ({ queryArgs }) => queryArgs.workItemId,
      providesTags: (_result, _error, { workItemId }) => [
        getTag('WorkItemComments', { workItemId }),
      ],
    }),
  }),
});

/** Defines a mutation whose result shows at once: `applyResult` writes it into the loaded pages. */
function defineCommentWrite<Result, Argument extends WorkItemReference>(
  sendWrite: (client: HttpClient, argument: Argument, context: OperationContext) => Promise<Result>,
  applyResult: (pages: Page<WorkItemComment, string>[], result: Result, argument: Argument) => void,
) {
  return {
    queryFn: createQueryFn(async (client, argument: Argument, context) => {
      const result = await sendWrite(client, argument, context);
      context.dispatch(
        commentsApi.util.updateQueryData('listWorkItemComments', argument, ({ pages }) => {
          applyResult(pages, result, argument);
        }),
      );
      return result;
    }),
    // A comment increments the item's `rev`, which the response omits.
    invalidatesTags: invalidateOnSuccess(({ workItemId }: Argument) => [
      WORK_ITEM_LIST_TAG,
      getTag('WorkItem', { workItemId }),
      getTag('WorkItemComments', { workItemId }),
    ]),
  };
}

export const {
  useListWorkItemCommentsInfiniteQuery,
  useAddWorkItemCommentMutation,
  useEditWorkItemCommentMutation,
  useDeleteWorkItemCommentMutation,
} = commentsApi.injectEndpoints({
  endpoints: build => ({
    addWorkItemComment: build.mutation<WorkItemComment, NewComment>(
      defineCommentWrite(createComment, ([firstPage], comment) => {
        if (firstPage?.items.every(({ id }) => id !== comment.id)) {
          firstPage.items.unshift(comment);
        }
      }),
    ),
    editWorkItemComment: build.mutation<WorkItemComment, CommentReference & CommentText>(
      defineCommentWrite(patchComment, (pages, comment) => {
        for (const page of pages) {
          page.items = page.items.map(item => (item.id === comment.id ? comment : item));
        }
      }),
    ),
    deleteWorkItemComment: build.mutation<null, CommentReference>(
      defineCommentWrite(deleteComment, (pages, _result, { commentId }) => {
        for (const page of pages) {
          page.items = page.items.filter(item => item.id !== commentId);
        }
      }),
    ),
  }),
});
