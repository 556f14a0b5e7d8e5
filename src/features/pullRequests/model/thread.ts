import type { Identity } from '../../../shared/api';
import type { DiffPosition } from '../../repos';
import type { PullRequestStatus } from './pullRequest';

export type ThreadStatus = 'active' | 'pending' | 'fixed' | 'wontFix' | 'closed' | 'byDesign';

export interface ThreadComment {
  /** Unique within its thread only. */
  id: number;
  author: Identity;
  /** Markdown. Empty once the comment is deleted. */
  content: string;
  publishedDate: string;
  isEdited: boolean;
  isDeleted: boolean;
}

export interface CommentThread {
  kind: 'comments';
  id: number;
  /** Absent on a thread that cannot be resolved, such as some that tools post. */
  status?: ThreadStatus;
  filePath?: string;
  /** Absent on a thread about a whole file or the whole pull request. */
  position?: DiffPosition;
  comments: ThreadComment[];
}

export type SystemEvent =
  | { type: 'vote'; actor: Identity; vote: number }
  | { type: 'push'; actor: Identity; commitCount: number }
  | { type: 'status'; actor: Identity; status: PullRequestStatus }
  | { type: 'other'; text: string };

/** The service records votes, pushes and status changes as threads. */
export interface SystemThread {
  kind: 'system';
  id: number;
  publishedDate: string;
  event: SystemEvent;
}

export type Thread = CommentThread | SystemThread;

export function getCommentThreads(threads: Thread[] = []): CommentThread[] {
  return threads.filter(thread => thread.kind === 'comments');
}

export function isUnresolved({ status }: CommentThread): boolean {
  return status === 'active' || status === 'pending';
}

export function isResolved(thread: CommentThread): boolean {
  return thread.status !== undefined && !isUnresolved(thread);
}

export const THREAD_FILTERS = ['everything', 'comments', 'unresolved'] as const;
export type ThreadFilter = (typeof THREAD_FILTERS)[number];

export function filterThreads(threads: Thread[], filter: ThreadFilter): Thread[] {
  if (filter === 'everything') {
    return threads;
  }
  return getCommentThreads(threads).filter(thread => filter === 'comments' || isUnresolved(thread));
}
