import { mapIdentity, type IdentityResponse } from '../../../shared/api';
import type { DiffPosition } from '../../repos';
import type { PullRequestStatus } from '../model/pullRequest';
import type { SystemEvent, Thread, ThreadComment, ThreadStatus } from '../model/thread';

export interface CommentResponse {
  id: number;
  author: IdentityResponse;
  content?: string;
  commentType?: string;
  publishedDate: string;
  lastContentUpdatedDate?: string;
  isDeleted?: boolean;
}

interface ThreadContextResponse {
  filePath: string;
  leftFileEnd?: { line: number } | null;
  rightFileEnd?: { line: number } | null;
}

export interface ThreadResponse {
  id: number;
  status?: ThreadStatus | 'unknown';
  isDeleted?: boolean;
  publishedDate: string;
  threadContext?: ThreadContextResponse | null;
  comments: CommentResponse[];
  properties?: Record<string, { $value: string | number }> | null;
  /** The people that `properties` refer to by key. */
  identities?: Record<string, IdentityResponse> | null;
}

function mapSystemEvent({ properties, identities, comments }: ThreadResponse): SystemEvent {
  const getProperty = (name: string) => String(properties?.[`CodeReview${name}`]?.$value ?? '');

  /** Older threads hold the actor's id and name in place of a key into `identities`. */
  function getActor(prefix: string) {
    const actor = identities?.[getProperty(`${prefix}Identity`)] ?? {
      id: getProperty(`${prefix}TfId`),
      displayName: getProperty(`${prefix}DisplayName`),
    };
    return actor.displayName ? mapIdentity(actor) : undefined;
  }

  const voter = getActor('VotedBy');
  if (voter) {
    return { type: 'vote', actor: voter, vote: Number(getProperty('VoteResult')) };
  }
  const pusher = getActor('RefUpdatedBy');
  if (pusher) {
    return { type: 'push', actor: pusher, commitCount: Number(getProperty('RefNewCommitsCount')) };
  }
  const updater = getActor('StatusUpdatedBy');
  const status = getProperty('Status').toLowerCase();
  if (updater && status) {
    return { type: 'status', actor: updater, status: status as PullRequestStatus };
  }
  return { type: 'other', text: (comments[0]?.content ?? '').replaceAll('refs/heads/', '') };
}

/** A thread on several lines shows below the last of them. */
function mapPosition(context: ThreadResponse['threadContext']): DiffPosition | undefined {
  if (context?.rightFileEnd) {
    return { side: 'right', line: context.rightFileEnd.line };
  }
  return context?.leftFileEnd ? { side: 'left', line: context.leftFileEnd.line } : undefined;
}

export function mapComment(response: CommentResponse): ThreadComment {
  const { id, content = '', publishedDate, lastContentUpdatedDate = publishedDate } = response;
  return {
    id,
    author: mapIdentity(response.author),
    content,
    publishedDate,
    isEdited: Date.parse(lastContentUpdatedDate) > Date.parse(publishedDate),
    isDeleted: response.isDeleted ?? false,
  };
}

export function mapThread(response: ThreadResponse): Thread {
  const { id, status, publishedDate, threadContext, comments } = response;
  const isResolvable = status !== undefined && status !== 'unknown';
  // Tools also post `system` comments, in threads that must be resolved like any other.
  if (!isResolvable && comments.every(({ commentType }) => commentType === 'system')) {
    return { kind: 'system', id, publishedDate, event: mapSystemEvent(response) };
  }
  return {
    kind: 'comments',
    id,
    status: isResolvable ? status : undefined,
    // The service stores the path as a client sent it, with or without the leading slash.
    filePath: threadContext?.filePath.replace(/^\/?/, '/'),
    position: mapPosition(threadContext),
    comments: comments.map(mapComment),
  };
}

export function mapThreads(responses: ThreadResponse[]): Thread[] {
  return responses
    .filter(({ isDeleted, comments }) => !isDeleted && comments.some(comment => !comment.isDeleted))
    .map(mapThread)
    .sort((left, right) => left.id - right.id);
}
