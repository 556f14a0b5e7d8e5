import {
  apiPath,
  createRecordOnce,
  deleteRecordOnce,
  type HttpClient,
  type OperationContext,
  type RetriableWrite,
} from '../../../shared/api';
import type { DiffPosition } from '../../repos';
import { MERGE_BASE, type Comparison } from '../model/iteration';
import type { PullRequestReference } from '../model/pullRequest';
import {
  getCommentThreads,
  type Thread,
  type ThreadComment,
  type ThreadStatus,
} from '../model/thread';
import { getPullRequestPath } from './pullRequestPath';
import {
  mapComment,
  mapThread,
  mapThreads,
  type CommentResponse,
  type ThreadResponse,
} from './threadResponse';

/** Comment ids restart in each thread. */
const ROOT_COMMENT_ID = 1;

export interface ThreadQuery {
  reference: PullRequestReference;
  /** Moves each position to where its line is in this diff. Otherwise it is the original one. */
  comparison?: Comparison;
}

/** The line of a diff that a new thread refers to. */
export interface ThreadAnchor {
  comparison: Comparison;
  filePath: string;
  changeTrackingId: number;
  position: DiffPosition;
  lineText: string;
}

export interface NewThread extends RetriableWrite {
  reference: PullRequestReference;
  content: string;
  anchor?: ThreadAnchor;
}

interface ThreadReference {
  reference: PullRequestReference;
  threadId: number;
}

export type ThreadStatusUpdate = ThreadReference & { status: ThreadStatus };
export type CommentReference = ThreadReference & { commentId: number };
/** Edits the comment with `commentId`, or adds a reply when it is absent. */
export type CommentUpdate = ThreadReference &
  RetriableWrite & { commentId?: number; content: string };

export async function fetchThreads(
  client: HttpClient,
  { reference, comparison }: ThreadQuery,
): Promise<Thread[]> {
  const threads = await client.getList<ThreadResponse>(
    getPullRequestPath(reference, apiPath`/threads`),
    {
      params: { $iteration: comparison?.iterationId, $baseIteration: comparison?.baseIterationId },
    },
  );
  return mapThreads(threads);
}

function toThreadContexts(anchor: ThreadAnchor) {
  const { comparison, filePath, changeTrackingId, position, lineText } = anchor;
  const { iterationId, baseIterationId } = comparison;
  return {
    threadContext: {
      filePath,
      [`${position.side}FileStart`]: { line: position.line, offset: 1 },
      [`${position.side}FileEnd`]: { line: position.line, offset: lineText.length + 1 },
    },
    pullRequestThreadContext: {
      changeTrackingId,
      iterationContext: {
        // Here two equal iterations denote the merge base.
        firstComparingIteration: baseIterationId === MERGE_BASE ? iterationId : baseIterationId,
        secondComparingIteration: iterationId,
      },
    },
  };
}

async function postThread(
  client: HttpClient,
  { reference, content, anchor }: NewThread,
): Promise<Thread> {
  const thread = await client.post<ThreadResponse>(
    getPullRequestPath(reference, apiPath`/threads`),
    {
      status: 'active',
      comments: [{ parentCommentId: 0, content, commentType: 'text' }],
      ...(anchor && toThreadContexts(anchor)),
    },
  );
  return mapThread(thread);
}

export function createThread(
  client: HttpClient,
  newThread: NewThread,
  context: OperationContext,
): Promise<Thread> {
  const { reference, content, anchor } = newThread;
  return createRecordOnce(context, newThread, {
    createRecord: () => postThread(client, newThread),
    async fetchEqualRecords() {
      return getCommentThreads(await fetchThreads(client, { reference }))
        .filter(
          ({ filePath, position }) =>
            filePath === anchor?.filePath && position?.line === anchor?.position.line,
        )
        .flatMap(record => {
          const [comment] = record.comments;
          return comment?.content === content
            ? { record, author: comment.author, createdDate: comment.publishedDate }
            : [];
        });
    },
  });
}

export async function setThreadStatus(
  client: HttpClient,
  { reference, threadId, status }: ThreadStatusUpdate,
): Promise<void> {
  await client.patch(getPullRequestPath(reference, apiPath`/threads/${threadId}`), { status });
}

function getCommentPath({ reference, threadId, commentId }: CommentReference) {
  return getPullRequestPath(reference, apiPath`/threads/${threadId}/comments/${commentId}`);
}

async function fetchThreadComments(
  client: HttpClient,
  { reference, threadId }: ThreadReference,
): Promise<ThreadComment[]> {
  const threads = getCommentThreads(await fetchThreads(client, { reference }));
  return threads.find(({ id }) => id === threadId)?.comments ?? [];
}

function createReply(client: HttpClient, reply: CommentUpdate, context: OperationContext) {
  const { reference, threadId, content } = reply;
  return createRecordOnce(context, reply, {
    async createRecord() {
      const path = getPullRequestPath(reference, apiPath`/threads/${threadId}/comments`);
      const body = { parentCommentId: ROOT_COMMENT_ID, content, commentType: 'text' };
      return mapComment(await client.post<CommentResponse>(path, body));
    },
    async fetchEqualRecords() {
      return (await fetchThreadComments(client, reply))
        .filter(comment => comment.content === content)
        .map(record => ({ record, author: record.author, createdDate: record.publishedDate }));
    },
  });
}

export async function saveComment(
  client: HttpClient,
  update: CommentUpdate,
  context: OperationContext,
): Promise<ThreadComment> {
  const { reference, threadId, commentId, content } = update;
  if (commentId === undefined) {
    return createReply(client, update, context);
  }
  const path = getCommentPath({ reference, threadId, commentId });
  return mapComment(await client.patch<CommentResponse>(path, { content }));
}

export async function deleteComment(
  client: HttpClient,
  commentReference: CommentReference,
): Promise<void> {
  const { reference, threadId, commentId } = commentReference;
  await deleteRecordOnce(
    () => client.delete(getCommentPath(commentReference)),
    async () =>
      (await fetchThreadComments(client, { reference, threadId })).find(
        ({ id, isDeleted }) => id === commentId && !isDeleted,
      ),
  );
}
