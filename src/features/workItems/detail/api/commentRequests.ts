import { decodeXML } from 'entities';
import {
  apiPath,
  createRecordOnce,
  deleteRecordOnce,
  mapIdentity,
  type HttpClient,
  type Identity,
  type IdentityResponse,
  type OperationContext,
  type Page,
  type PageRequest,
  type RetriableWrite,
} from '../../../../shared/api';
import type { WorkItemReference } from '../../api/workItemRequests';

export interface WorkItemComment {
  id: number;
  author: Identity;
  createdDate: string;
  isEdited: boolean;
  /** Empty for a Markdown comment that the service has not rendered yet. */
  html: string;
  /** Absent for a comment that was written as HTML. */
  markdown?: string;
}

export interface CommentReference extends WorkItemReference {
  commentId: number;
}

export interface CommentText {
  markdown: string;
}

export type NewComment = WorkItemReference & CommentText & RetriableWrite;

interface CommentResponse {
  id: number;
  version: number;
  text: string;
  renderedText?: string;
  format?: string;
  createdBy: IdentityResponse;
  createdDate: string;
}

interface CommentListResponse {
  comments: CommentResponse[];
  continuationToken?: string | null;
}

const PAGE_SIZE = 20;
const VERSION_PARAMS = { 'api-version': '7.1-preview.4' };
const WRITE_OPTIONS = { params: { ...VERSION_PARAMS, format: 'markdown' } };

function mapComment(response: CommentResponse): WorkItemComment {
  const { id, version, text, renderedText = '', createdBy, createdDate } = response;
  const isMarkdown = response.format?.toLowerCase() === 'markdown';
  return {
    id,
    author: mapIdentity(createdBy),
    createdDate,
    isEdited: version > 1,
    // The rendered text of an HTML comment has corrupt image URLs.
    html: isMarkdown ? renderedText : text,
    markdown: isMarkdown ? decodeXML(text) : undefined,
  };
}

function getCommentsPath({ project, workItemId }: WorkItemReference) {
  return apiPath`/${project}/_apis/wit/workItems/${workItemId}/comments`;
}

function getCommentPath({ project, workItemId, commentId }: CommentReference) {
  return apiPath`/${project}/_apis/wit/workItems/${workItemId}/comments/${commentId}`;
}

/** Returns one page of comments, newest first. */
export async function fetchComments(
  client: HttpClient,
  { queryArg, pageParam }: PageRequest<WorkItemReference, string | null>,
): Promise<Page<WorkItemComment, string>> {
  const response = await client.get<CommentListResponse>(getCommentsPath(queryArg), {
    params: {
      ...VERSION_PARAMS,
      $top: PAGE_SIZE,
      $expand: 'renderedText',
      order: 'desc',
      continuationToken: pageParam,
    },
  });
  return {
    items: response.comments.map(mapComment),
    nextPageParam: response.continuationToken || undefined,
  };
}

async function postComment(client: HttpClient, comment: NewComment) {
  const body = { text: comment.markdown };
  return mapComment(await client.post(getCommentsPath(comment), body, WRITE_OPTIONS));
}

export function createComment(client: HttpClient, comment: NewComment, context: OperationContext) {
  return createRecordOnce(context, comment, {
    createRecord: () => postComment(client, comment),
    async fetchEqualRecords() {
      const { items } = await fetchComments(client, { queryArg: comment, pageParam: null });
      return items
        .filter(({ markdown }) => markdown === comment.markdown)
        .map(record => ({ record, author: record.author, createdDate: record.createdDate }));
    },
  });
}

export async function patchComment(client: HttpClient, comment: CommentReference & CommentText) {
  const body = { text: comment.markdown };
  return mapComment(await client.patch(getCommentPath(comment), body, WRITE_OPTIONS));
}

export function deleteComment(client: HttpClient, comment: CommentReference): Promise<null> {
  const path = getCommentPath(comment);
  const options = { params: VERSION_PARAMS };
  return deleteRecordOnce(
    () => client.delete(path, options),
    () => client.get(path, options),
  );
}
