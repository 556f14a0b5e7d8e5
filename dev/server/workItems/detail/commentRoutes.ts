import {
  createRouter,
  PROJECT_API,
  requirePreviewVersion,
  type RouteContext,
} from '../../core/routing';
import { ServiceError } from '../../core/serviceError';
import { getWorkItem } from '../store';
import { saveRevision } from '../workItem';
import {
  addComment,
  findMentionedPeople,
  listComments,
  toCommentResponse,
  type Comment,
} from './comments';

const COMMENTS_ROUTE = `${PROJECT_API}/wit/workItems/:workItemId/comments`;
const MAX_PAGE_SIZE = 200;

async function readContent(context: RouteContext) {
  const { text } = await context.req.json<{ text?: string }>();
  if (!text?.trim()) {
    throw new ServiceError(400, 'ArgumentException', 'The comment text must not be empty.');
  }
  return { text, format: context.req.query('format') ?? 'html' };
}

function getComment(context: RouteContext): Comment {
  const id = Number(context.req.param('commentId'));
  const comment = listComments(getWorkItem(context)).find(candidate => candidate.id === id);
  if (!comment) {
    throw new ServiceError(404, 'CommentNotFoundException', `Comment ${id} does not exist.`);
  }
  return comment;
}

function getOwnComment(context: RouteContext): Comment {
  const comment = getComment(context);
  if (comment.author !== context.var.user) {
    const message = 'Only the author of a comment can change it.';
    throw new ServiceError(403, 'CommentUpdateException', message);
  }
  return comment;
}

/** A change to the discussion increments the work item's `rev`, which no response here reports. */
function reviseWorkItem(context: RouteContext, comment: Comment): void {
  const item = getWorkItem(context);
  const fields = { 'System.CommentCount': listComments(item).length };
  saveRevision(item, { fields }, context.var.user);
  findMentionedPeople(comment).forEach(person => item.mentionedPeople.add(person));
}

export const commentRoutes = createRouter();

commentRoutes.get(COMMENTS_ROUTE, context => {
  requirePreviewVersion(context);
  const item = getWorkItem(context);
  const { $top = MAX_PAGE_SIZE, $expand, continuationToken = '', order } = context.req.query();
  const comments = order === 'asc' ? listComments(item) : listComments(item).reverse();
  const startIndex = Number(atob(continuationToken));
  const endIndex = startIndex + Math.min(Number($top), MAX_PAGE_SIZE);
  const page = comments.slice(startIndex, endIndex);

  return context.json({
    totalCount: comments.length,
    count: page.length,
    comments: page.map(comment =>
      toCommentResponse(comment, item.project, $expand === 'renderedText'),
    ),
    continuationToken: endIndex < comments.length ? btoa(String(endIndex)) : undefined,
  });
});

commentRoutes.get(`${COMMENTS_ROUTE}/:commentId`, context => {
  requirePreviewVersion(context);
  return context.json(toCommentResponse(getComment(context), getWorkItem(context).project));
});

commentRoutes.post(COMMENTS_ROUTE, async context => {
  requirePreviewVersion(context);
  const item = getWorkItem(context);
  const comment = addComment(item, { ...(await readContent(context)), author: context.var.user });
  reviseWorkItem(context, comment);
  return context.json(toCommentResponse(comment, item.project));
});

commentRoutes.patch(`${COMMENTS_ROUTE}/:commentId`, async context => {
  requirePreviewVersion(context);
  const comment = getOwnComment(context);
  Object.assign(comment, await readContent(context), {
    version: comment.version + 1,
    modifiedDate: new Date().toISOString(),
  });
  reviseWorkItem(context, comment);
  return context.json(toCommentResponse(comment, getWorkItem(context).project));
});

commentRoutes.delete(`${COMMENTS_ROUTE}/:commentId`, context => {
  requirePreviewVersion(context);
  const comment = getOwnComment(context);
  comment.isDeleted = true;
  reviseWorkItem(context, comment);
  return context.body(null, 204);
});
