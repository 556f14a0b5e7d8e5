import type { RunReference } from './run';
import type { DisplayStatus } from './status';

export interface TimelineReference extends RunReference {
  /** Selects an earlier attempt. Defaults to the latest one. */
  timelineId?: string;
}

export interface TimelineError {
  message: string;
  /** 1-based, within the log of the node that has the error. */
  lineNumber?: number;
}

export interface Attempt {
  attempt: number;
  timelineId: string;
}

export interface TimelineNode {
  id: string;
  kind: 'stage' | 'job' | 'task' | 'approval' | 'permission' | 'check';
  /** Absent where the service has only an internal name, such as `__default`. */
  name?: string;
  status: DisplayStatus;
  startTime?: string;
  finishTime?: string;
  logId?: number;
  attempt: number;
  previousAttempts: Attempt[];
  errors: TimelineError[];
  children: TimelineNode[];
}

export interface NodeLocation {
  node: TimelineNode;
  /** From the root to the node's parent. */
  ancestors: TimelineNode[];
}

/** Returns the nodes that satisfy `predicate`, in display order. */
function findNodes(roots: TimelineNode[], predicate: (node: TimelineNode) => boolean) {
  const locations: NodeLocation[] = [];

  function visitNodes(nodes: TimelineNode[], ancestors: TimelineNode[]) {
    for (const node of nodes) {
      if (predicate(node)) {
        locations.push({ node, ancestors });
      }
      visitNodes(node.children, [...ancestors, node]);
    }
  }

  visitNodes(roots, []);
  return locations;
}

export function findNodeById(roots: TimelineNode[], nodeId: string): NodeLocation | undefined {
  return findNodes(roots, node => node.id === nodeId)[0];
}

export function findWaitingApprovals(roots: TimelineNode[]): NodeLocation[] {
  return findNodes(roots, node => node.kind === 'approval' && node.status === 'waiting');
}

/** An approval has the id of its node. */
export function findApprovalStageName(
  roots: TimelineNode[],
  approvalId: string,
): string | undefined {
  return findNodeById(roots, approvalId)?.ancestors[0]?.name;
}

/** A job that lost its agent or timed out has its own error, whatever its tasks report. */
function isFailureCause({ status, errors, children }: TimelineNode): boolean {
  if (errors.length > 0) {
    return status !== 'succeeded';
  }
  const isExplainedByChild = children.some(
    child => child.status === 'failed' || isFailureCause(child),
  );
  return status === 'failed' && !isExplainedByChild;
}

/** Returns the nodes at which a failure started, without the ancestors that it propagated to. */
export function findFailures(roots: TimelineNode[]): NodeLocation[] {
  return findNodes(roots, isFailureCause);
}

/** Returns 0 for a node that has not finished. */
export function getDurationMs({ startTime, finishTime }: TimelineNode): number {
  return startTime && finishTime ? Date.parse(finishTime) - Date.parse(startTime) : 0;
}
