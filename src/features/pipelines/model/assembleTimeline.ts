import { mapOptionalTime } from '../../../shared/api/optionalTime';
import { groupBy } from '../../../shared/utils/groupBy';
import type { DisplayStatus } from './status';
import type { Attempt, TimelineError, TimelineNode } from './timeline';

export interface TimelineRecord {
  id: string;
  parentId?: string | null;
  type: string;
  name: string;
  order?: number;
  state: 'pending' | 'inProgress' | 'completed';
  result?: string | null;
  startTime?: string | null;
  finishTime?: string | null;
  log?: { id: number } | null;
  attempt?: number;
  previousAttempts?: Attempt[];
  issues?: { type: string; message: string; data?: { logFileLineNumber?: string } | null }[];
}

const KIND_BY_TYPE: Partial<Record<string, TimelineNode['kind']>> = {
  Stage: 'stage',
  Phase: 'job',
  Job: 'job',
  Task: 'task',
  'Checkpoint.Approval': 'approval',
  'Checkpoint.Authorization': 'permission',
};

const STATUS_BY_RESULT: Partial<Record<string, DisplayStatus>> = {
  succeeded: 'succeeded',
  succeededWithIssues: 'partiallySucceeded',
  failed: 'failed',
  canceled: 'canceled',
  abandoned: 'canceled',
};

const INTERNAL_NAME_PATTERN = /^(__default$|Checkpoint\.)/;

function getRecordStatus(record: TimelineRecord, children: TimelineNode[]): DisplayStatus {
  if (record.state === 'completed') {
    return STATUS_BY_RESULT[record.result ?? ''] ?? 'skipped';
  }
  const isOpenCheck = record.type.startsWith('Checkpoint') && record.state === 'inProgress';
  if (isOpenCheck || children.some(child => child.status === 'waiting')) {
    return 'waiting';
  }
  return record.state === 'inProgress' ? 'running' : 'pending';
}

/** A job that lost its agent fails with a warning as its only explanation. */
function getRecordErrors({ issues, result }: TimelineRecord): TimelineError[] {
  const allIssues = issues ?? [];
  const errors = allIssues.filter(issue => issue.type === 'error');
  const causes = errors.length === 0 && result === 'failed' ? allIssues : errors;
  return causes.map(({ message, data }) => ({
    message,
    lineNumber: Number(data?.logFileLineNumber) || undefined,
  }));
}

function createNode(record: TimelineRecord, children: TimelineNode[]): TimelineNode {
  return {
    id: record.id,
    kind: KIND_BY_TYPE[record.type] ?? 'check',
    name: INTERNAL_NAME_PATTERN.test(record.name) ? undefined : record.name,
    status: getRecordStatus(record, children),
    startTime: mapOptionalTime(record.startTime),
    finishTime: mapOptionalTime(record.finishTime),
    logId: record.log?.id,
    attempt: record.attempt ?? 1,
    previousAttempts: record.previousAttempts || [],
    errors: getRecordErrors(record),
    children,
  };
}

/** True for a record that tells the user nothing beyond what its children do. */
function isStructural({ type }: TimelineRecord, node: TimelineNode): boolean {
  const isWrapper =
    type === 'Checkpoint' ||
    (type === 'Phase' && node.children.some(child => child.kind === 'job')) ||
    (type === 'Stage' && node.name === undefined);
  const isGrantedPermission = node.kind === 'permission' && node.status === 'succeeded';
  return (isWrapper || isGrantedPermission) && node.errors.length === 0;
}

/** Builds the tree of stages, jobs and tasks from the service's flat, unordered records. */
export function assembleTimeline(records: TimelineRecord[]): TimelineNode[] {
  const recordIds = new Set(records.map(record => record.id));
  // The phases of a classic pipeline name a parent that is not among the records.
  const recordsByParentId = groupBy(records, ({ parentId }) =>
    parentId && recordIds.has(parentId) ? parentId : null,
  );

  function assembleChildren(parentId: string | null): TimelineNode[] {
    const childRecords = recordsByParentId.get(parentId) ?? [];
    // Checkpoints have no `order`, and precede the jobs of their stage.
    childRecords.sort((left, right) => (left.order ?? 0) - (right.order ?? 0));

    return childRecords.flatMap(record => {
      const node = createNode(record, assembleChildren(record.id));
      return isStructural(record, node) ? node.children : [node];
    });
  }

  return assembleChildren(null);
}
