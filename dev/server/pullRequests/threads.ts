import type { Person } from '../core/people';
import { ServiceError } from '../core/serviceError';
import type { Comment, PullRequest, Thread } from './pullRequest';

interface SystemEvent {
  actor: Person;
  date: string;
  content: string;
  /** The value `'1'` refers to `actor`. */
  properties: Record<string, string | number>;
}

export function requireContent(content: string | undefined): string {
  if (!content?.trim()) {
    throw new ServiceError(400, 'InvalidArgumentValueException', 'A comment must have content.');
  }
  return content;
}

export function addThread({ threads }: PullRequest, fields: Omit<Thread, 'id' | 'comments'>) {
  const thread: Thread = { ...fields, id: threads.length + 1, comments: [] };
  threads.push(thread);
  return thread;
}

export function addComment({ comments }: Thread, fields: Omit<Comment, 'id'>): Comment {
  const comment = { ...fields, id: comments.length + 1 };
  comments.push(comment);
  return comment;
}

export function addSystemThread(pullRequest: PullRequest, event: SystemEvent): void {
  const { actor, date, content, properties } = event;
  const thread = addThread(pullRequest, { date, event: { actor, properties } });
  addComment(thread, { author: actor, content, date });
}

export function isThreadDeleted({ comments }: Thread): boolean {
  return comments.every(({ content }) => content === undefined);
}
