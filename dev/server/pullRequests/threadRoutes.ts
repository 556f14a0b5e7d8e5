import { toList } from '../core/paging';
import { createRouter, type RouteContext } from '../core/routing';
import { ServiceError } from '../core/serviceError';
import { getComparedCommits, trackSpan } from './iterations';
import { getCurrentTime, type FilePosition, type LineSpan, type PullRequest } from './pullRequest';
import { toCommentResponse, toThreadResponse } from './responses';
import { getPullRequest, PULL_REQUEST_API } from './store';
import { addComment, addThread, requireContent } from './threads';

const THREAD_API = `${PULL_REQUEST_API}/threads/:threadId`;

type PositionName = `${LineSpan['side']}File${'Start' | 'End'}`;

interface ThreadBody {
  status?: string;
  comments: { content?: string }[];
  threadContext?: { filePath: string } & Partial<Record<PositionName, FilePosition>>;
  pullRequestThreadContext?: {
    changeTrackingId?: number;
    iterationContext: { firstComparingIteration: number; secondComparingIteration: number };
  };
}

function parseSpan(pullRequest: PullRequest, body: ThreadBody): LineSpan | undefined {
  const { threadContext, pullRequestThreadContext: reviewContext } = body;
  const side = threadContext?.rightFileStart ? 'right' : 'left';
  const start = threadContext?.[`${side}FileStart`];
  const end = threadContext?.[`${side}FileEnd`];
  if (!start) {
    return undefined;
  }
  if (!end || start.line < 1 || start.offset < 1 || !reviewContext?.changeTrackingId) {
    const message = 'A line thread needs a 1-based start, an end and a changeTrackingId.';
    throw new ServiceError(400, 'InvalidArgumentValueException', message);
  }
  const { firstComparingIteration: firstId, secondComparingIteration: secondId } =
    reviewContext.iterationContext;
  const commits = getComparedCommits(pullRequest, secondId, firstId === secondId ? 0 : firstId);
  return { side, commit: commits[side], start, end };
}

function getThread(context: RouteContext) {
  const pullRequest = getPullRequest(context);
  const threadId = Number(context.req.param('threadId'));
  const thread = pullRequest.threads.find(({ id }) => id === threadId);
  if (!thread) {
    const message = `The comment thread ${threadId} could not be found.`;
    throw new ServiceError(404, 'CommentThreadNotFoundException', message);
  }
  return { pullRequest, thread };
}

function getOwnComment(context: RouteContext) {
  const commentId = Number(context.req.param('commentId'));
  const comment = getThread(context).thread.comments.find(({ id }) => id === commentId);
  if (comment?.content === undefined) {
    const message = `The comment ${commentId} could not be found.`;
    throw new ServiceError(404, 'CommentNotFoundException', message);
  }
  if (comment.author !== context.var.user) {
    const message = 'Only the author of a comment can change it.';
    throw new ServiceError(403, 'CommentCannotBeUpdatedException', message);
  }
  return comment;
}

async function readContent(context: RouteContext): Promise<string> {
  return requireContent((await context.req.json<{ content?: string }>()).content);
}

export const threadRoutes = createRouter();

threadRoutes.get(`${PULL_REQUEST_API}/threads`, context => {
  const pullRequest = getPullRequest(context);
  const { $iteration, $baseIteration } = context.req.query();
  const commits =
    $iteration && $baseIteration
      ? getComparedCommits(pullRequest, Number($iteration), Number($baseIteration))
      : undefined;
  const threads = pullRequest.threads.map(thread => {
    const { span, filePath } = thread;
    return commits && span && filePath
      ? { ...thread, span: trackSpan(span, filePath, commits[span.side]) }
      : thread;
  });
  return context.json(toList(threads.map(thread => toThreadResponse(thread, pullRequest))));
});

threadRoutes.post(`${PULL_REQUEST_API}/threads`, async context => {
  const pullRequest = getPullRequest(context);
  const body = await context.req.json<ThreadBody>();
  const content = requireContent(body.comments[0]?.content);
  const thread = addThread(pullRequest, {
    date: getCurrentTime(),
    status: body.status,
    filePath: body.threadContext?.filePath,
    span: parseSpan(pullRequest, body),
  });
  addComment(thread, { author: context.var.user, content, date: thread.date });
  return context.json(toThreadResponse(thread, pullRequest));
});

threadRoutes.patch(THREAD_API, async context => {
  const { pullRequest, thread } = getThread(context);
  thread.status = (await context.req.json<{ status: string }>()).status;
  return context.json(toThreadResponse(thread, pullRequest));
});

threadRoutes.post(`${THREAD_API}/comments`, async context => {
  const { pullRequest, thread } = getThread(context);
  const content = await readContent(context);
  const comment = addComment(thread, { author: context.var.user, content, date: getCurrentTime() });
  // A reply reopens a resolved thread.
  thread.status &&= 'active';
  return context.json(toCommentResponse(comment, thread, pullRequest));
});

threadRoutes.patch(`${THREAD_API}/comments/:commentId`, async context => {
  const { pullRequest, thread } = getThread(context);
  const comment = getOwnComment(context);
  comment.content = await readContent(context);
  comment.editedDate = getCurrentTime();
  return context.json(toCommentResponse(comment, thread, pullRequest));
});

threadRoutes.delete(`${THREAD_API}/comments/:commentId`, context => {
  getOwnComment(context).content = undefined;
  return context.body(null, 200);
});
