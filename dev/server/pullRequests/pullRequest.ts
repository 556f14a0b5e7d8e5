import type { Team } from '../core/organizations';
import type { Person } from '../core/people';
import type { Commit, Repository } from '../repos/git';

export interface Reviewer {
  identity: Person | Team;
  vote: number;
  isRequired: boolean;
}

export interface Iteration {
  id: number;
  date: string;
  source: Commit;
  target: Commit;
  mergeBase: Commit;
}

export interface Comment {
  id: number;
  author: Person;
  /** Undefined once the comment is deleted. */
  content?: string;
  date: string;
  editedDate?: string;
}

export interface FilePosition {
  line: number;
  offset: number;
}

export interface LineSpan {
  side: 'left' | 'right';
  /** The version of the file that `start` and `end` refer to. */
  commit: Commit;
  start: FilePosition;
  end: FilePosition;
}

export interface Thread {
  id: number;
  date: string;
  status?: string;
  filePath?: string;
  span?: LineSpan;
  comments: Comment[];
  /** Set on a system thread. */
  event?: { actor: Person; properties: Record<string, string | number> };
}

export interface CompletionOptions {
  mergeStrategy?: string;
  deleteSourceBranch?: boolean;
  transitionWorkItems?: boolean;
}

export interface PullRequest {
  id: number;
  repository: Repository;
  sourceBranch: string;
  targetBranch: string;
  title: string;
  description?: string;
  author: Person;
  date: string;
  status: 'active' | 'completed' | 'abandoned';
  isDraft: boolean;
  reviewers: Reviewer[];
  workItemIds: number[];
  iterations: Iteration[];
  threads: Thread[];
  closedDate?: string;
  mergeCommit?: Commit;
  autoCompleteSetBy?: Person;
  completionOptions?: CompletionOptions;
  /** A merge that has been accepted but has not run. Without `completedBy` it is a trial merge. */
  queuedMerge?: { dueAt: number; completedBy?: Person };
}

export function getCurrentTime(): string {
  return new Date().toISOString();
}

export function isTeam(identity: Person | Team): identity is Team {
  return 'members' in identity;
}
