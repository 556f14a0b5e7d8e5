import type { ApiError } from '../../../shared/api';
import type { Approval, Run } from '../../pipelines';
import type { PullRequest } from '../../pullRequests';
import type { WorkItem } from '../../workItems';

export type SectionName =
  'approvals' | 'reviews' | 'ownPullRequests' | 'failedRuns' | 'mentions' | 'assigned';

export interface PullRequestEntry {
  kind: 'pullRequest';
  record: PullRequest;
  reason:
    | 'review'
    | 'requiredReview'
    | 'teamReview'
    | 'rejected'
    | 'waitingForAuthor'
    | 'conflicts'
    | 'approved';
  teamName?: string;
}

export type InboxEntry =
  | PullRequestEntry
  | { kind: 'approval'; record: Approval; reason: 'approval' }
  | { kind: 'run'; record: Run; reason: 'failed' }
  | { kind: 'workItem'; record: WorkItem; reason: 'mentioned' | 'assigned' };

export interface SectionContent {
  entries: InboxEntry[];
  /** Set when some of the section's requests failed, so that `entries` may be incomplete. */
  error?: ApiError;
}

/** Returns the ISO 8601 time that the entry's row shows. */
export function getEntryTime({ kind, record }: InboxEntry): string {
  switch (kind) {
    case 'approval':
      return record.createdOn;
    case 'pullRequest':
      return record.createdDate;
    case 'run':
      return record.finishTime ?? record.queueTime;
    case 'workItem':
      return record.changedDate;
  }
}
