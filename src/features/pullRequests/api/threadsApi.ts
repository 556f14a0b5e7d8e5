import { createQueryFn, invalidateOnSuccess, type OperationContext } from '../../../shared/api';
import type { PullRequestReference } from '../model/pullRequest';
import { getCommentThreads, type CommentThread, type Thread } from '../model/thread';
import { getTag, taggedApi } from './tags';
import {
  createThread,
  deleteComment,
  fetchThreads,
  saveComment,
  setThreadStatus,
  type CommentReference,
  type CommentUpdate,
  type NewThread,
  type ThreadQuery,
  type ThreadStatusUpdate,
} from './threadRequests';

/** Shows the result of a write in the discussion and in each diff, ahead of their refetches. */
function updateCachedThreads(
  { dispatch, getState }: OperationContext,
  { pullRequestId }: PullRequestReference,
  applyChange: (threads: Thread[]) => void,
): void {
  threadsApi.util
    .selectCachedArgsForQuery(getState(), 'listPullRequestThreads')
    .filter(query => query.reference.pullRequestId === pullRequestId)
    .forEach(query => {
      dispatch(threadsApi.util.updateQueryData('listPullRequestThreads', query, applyChange));
    });
}

function updateCachedThread(
  context: OperationContext,
  { reference, threadId }: { reference: PullRequestReference; threadId: number },
  applyChange: (thread: CommentThread) => void,
): void {
  updateCachedThreads(context, reference, threads =>
    getCommentThreads(threads)
      .filter(({ id }) => id === threadId)
      .forEach(applyChange),
  );
}

// A reply can reopen its thread, and a policy can require every thread to be resolved.
const invalidatesTags = invalidateOnSuccess(
  ({ reference }: { reference: PullRequestReference }) => [
    getTag('PullRequestThreads', reference),
    getTag('PullRequestPolicies', reference),
  ],
);

const threadsApi = taggedApi.injectEndpoints({
  endpoints: build => ({
    listPullRequestThreads: build.query<Thread[], ThreadQuery>({
      queryFn: createQueryFn(fetchThreads),
      providesTags: (_result, _error, { reference }) => [getTag('PullRequestThreads', reference)],
    }),

    createPullRequestThread: build.mutation<null, NewThread>({
      queryFn: createQueryFn(async (client, request, context) => {
        const thread = await createThread(client, request, context);
        updateCachedThreads(context, request.reference, threads => {
          if (threads.every(({ id }) => id !== thread.id)) {
            threads.push(thread);
          }
        });
        return null;
      }),
      invalidatesTags,
    }),

    setPullRequestThreadStatus: build.mutation<null, ThreadStatusUpdate>({
      queryFn: createQueryFn(async (client, request, context) => {
        await setThreadStatus(client, request);
        updateCachedThread(context, request, thread => {
          thread.status = request.status;
        });
        return null;
      }),
      invalidatesTags,
    }),

    savePullRequestComment: build.mutation<null, CommentUpdate>({
      queryFn: createQueryFn(async (client, request, context) => {
        const comment = await saveComment(client, request, context);
        updateCachedThread(context, request, thread => {
          thread.comments = thread.comments
            .filter(({ id }) => id !== comment.id)
            .concat(comment)
            .sort((left, right) => left.id - right.id);
        });
        return null;
      }),
      invalidatesTags,
    }),

    deletePullRequestComment: build.mutation<null, CommentReference>({
      queryFn: createQueryFn(async (client, request, context) => {
        await deleteComment(client, request);
        updateCachedThread(context, request, thread => {
          thread.comments = thread.comments.map(comment =>
            comment.id === request.commentId
              ? { ...comment, content: '', isDeleted: true }
              : comment,
          );
        });
        return null;
      }),
      invalidatesTags,
    }),
  }),
});

export const {
  useCreatePullRequestThreadMutation,
  useDeletePullRequestCommentMutation,
  useListPullRequestThreadsQuery,
  useSavePullRequestCommentMutation,
  useSetPullRequestThreadStatusMutation,
} = threadsApi;
