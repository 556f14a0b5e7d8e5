import type { Identity } from '../../../shared/api';
import type { RepositoryReference } from './repository';

const SHORT_COMMIT_ID_LENGTH = 8;

/**
 * Matches `#123`, `!45`, and the `PR 45` of the service's own merge messages. A number before `…`
 * is excluded, because a truncated message can end within it.
 */
const REFERENCE_PATTERN = /((?:(?<![\w&/])[#!]|(?<=\bMerged )PR )[1-9]\d{0,8})(?![\w…])/;

export interface Commit {
  commitId: string;
  comment: string;
  /** Git knows an author by email only, so that is also the `id`. */
  author: Identity;
  date: string;
  /** When the commit joined the history. It is later than `date` after a rebase. */
  committedDate: string;
  /** Absent in lists. */
  parentIds?: string[];
}

export interface CommitReference extends RepositoryReference {
  commitId: string;
}

export interface CommitDetailParams extends CommitReference {
  /** The row that was pressed, shown until the commit has loaded. Its message can be truncated. */
  placeholder?: Commit;
}

interface MessagePart {
  text: string;
  /** `#123` or `!45`, when `text` refers to a work item or a pull request. */
  link?: string;
}

export function getShortCommitId(commitId: string): string {
  return commitId.slice(0, SHORT_COMMIT_ID_LENGTH);
}

export function splitCommitMessage(comment: string): { subject: string; body: string } {
  const [subject = '', ...bodyLines] = comment.trim().split(/\r?\n/);
  return { subject, body: bodyLines.join('\n').trim() };
}

export function splitReferences(message: string): MessagePart[] {
  // `split` returns the captured references at the odd indexes.
  return message
    .split(REFERENCE_PATTERN)
    .map((text, index) => (index % 2 === 1 ? { text, link: text.replace('PR ', '!') } : { text }));
}
