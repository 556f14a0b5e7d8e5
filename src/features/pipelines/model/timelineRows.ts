import type { DisplayStatus } from './status';
import { getDurationMs, type Attempt, type TimelineNode } from './timeline';

type RowContent =
  | { type: 'node'; node: TimelineNode; isExpanded: boolean; durationRatio: number }
  | { type: 'jobLog'; nodeId: string }
  | { type: 'attempt'; attempt: Attempt };

export type TimelineRow = RowContent & { key: string; depth: number };

/** The nodes that the user has expanded (true) or collapsed (false), by id. */
export type ExpansionOverrides = Partial<Record<string, boolean>>;

const ATTENTION_STATUSES: DisplayStatus[] = ['failed', 'waiting', 'running', 'partiallySucceeded'];

/** Among siblings, only the first with the most urgent status starts expanded. */
function findDefaultExpandedNode(nodes: TimelineNode[]): TimelineNode | undefined {
  const status = ATTENTION_STATUSES.find(candidate =>
    nodes.some(node => node.status === candidate),
  );
  return nodes.length === 1 ? nodes[0] : nodes.find(node => node.status === status);
}

function getLinkRows(node: TimelineNode, depth: number): TimelineRow[] {
  // A stage repeats the attempts of its retried jobs.
  const hasRetriedChild = node.children.some(child => child.previousAttempts.length > 0);
  const attemptRows = (hasRetriedChild ? [] : node.previousAttempts).map(
    (attempt): TimelineRow => ({
      type: 'attempt',
      key: `${node.id}/${attempt.attempt}`,
      depth,
      attempt,
    }),
  );
  return node.kind === 'job' && node.status !== 'skipped'
    ? [{ type: 'jobLog', key: `${node.id}/log`, depth, nodeId: node.id }, ...attemptRows]
    : attemptRows;
}

export function isExpandable(node: TimelineNode): boolean {
  return node.children.length > 0 || (node.kind !== 'task' && node.previousAttempts.length > 0);
}

/** Flattens the expanded part of the tree for a virtualized list. */
export function getTimelineRows(
  nodes: TimelineNode[],
  overrides: ExpansionOverrides,
  depth = 0,
): TimelineRow[] {
  const defaultExpandedNode = findDefaultExpandedNode(nodes.filter(isExpandable));
  const maxDurationMs = Math.max(1, ...nodes.map(getDurationMs));

  return nodes.flatMap(node => {
    const isExpanded = isExpandable(node) && (overrides[node.id] ?? node === defaultExpandedNode);
    const durationRatio = getDurationMs(node) / maxDurationMs;
    const row: TimelineRow = { type: 'node', key: node.id, depth, node, isExpanded, durationRatio };

    return isExpanded
      ? [
          row,
          ...getTimelineRows(node.children, overrides, depth + 1),
          ...getLinkRows(node, depth + 1),
        ]
      : [row];
  });
}
