import type { Person } from '../core/people';
import { deleteBranch, getBranchHead } from '../repos/git';
import { findConflicts, mergeBranch } from '../repos/merge';
import { applyPatch } from '../workItems/patch';
import { getWorkItemType } from '../workItems/processes';
import { listWorkItems } from '../workItems/store';
import { toText } from '../workItems/workItem';
import { addIteration, getIteration } from './iterations';
import { findUnmetPolicy } from './policies';
import { getCurrentTime, type PullRequest } from './pullRequest';
import { addSystemThread } from './threads';

const MERGE_DELAY_MS = 700;
const STATUS_NAMES = { active: 'Active', completed: 'Completed', abandoned: 'Abandoned' };

export function getMergeStatus(pullRequest: PullRequest) {
  const { status, queuedMerge, repository, targetBranch } = pullRequest;
  if (status !== 'active') {
    return status === 'completed' ? 'succeeded' : undefined;
  }
  if (queuedMerge) {
    return 'queued';
  }
  const target = getBranchHead(repository, targetBranch);
  const conflicts = findConflicts(getIteration(pullRequest).source, target);
  return conflicts.length > 0 ? 'conflicts' : 'succeeded';
}

export function queueMerge(pullRequest: PullRequest, completedBy?: Person): void {
  pullRequest.queuedMerge = { dueAt: Date.now() + MERGE_DELAY_MS, completedBy };
}

export function setStatus(
  pullRequest: PullRequest,
  status: PullRequest['status'],
  actor: Person,
  date = getCurrentTime(),
): void {
  pullRequest.status = status;
  pullRequest.closedDate = status === 'active' ? undefined : date;
  pullRequest.autoCompleteSetBy = undefined;
  pullRequest.queuedMerge = undefined;
  addSystemThread(pullRequest, {
    actor,
    date,
    content: `${actor.displayName} updated the pull request status to ${STATUS_NAMES[status]}`,
    properties: {
      CodeReviewThreadType: 'StatusUpdate',
      CodeReviewStatusUpdatedByIdentity: '1',
      CodeReviewStatus: STATUS_NAMES[status],
    },
  });
}

function completeLinkedWorkItems({ repository, workItemIds }: PullRequest, actor: Person): void {
  const linkedItems = listWorkItems(repository.project).filter(({ id }) =>
    workItemIds.includes(id),
  );
  for (const item of linkedItems) {
    const { states } = getWorkItemType(item.project, toText(item.fields['System.WorkItemType']));
    const value = states.find(({ category }) => category === 'Completed')?.name;
    applyPatch(item, [{ op: 'add', path: '/fields/System.State', value }], actor);
  }
}

function mergePullRequest(pullRequest: PullRequest, actor: Person): void {
  const { id, title, repository, sourceBranch, targetBranch, completionOptions } = pullRequest;
  pullRequest.mergeCommit = mergeBranch(repository, {
    source: getIteration(pullRequest).source,
    targetBranch,
    author: actor,
    message: `Merged PR ${id}: ${title}`,
    isSquash: completionOptions?.mergeStrategy === 'squash',
  });
  if (completionOptions?.deleteSourceBranch) {
    deleteBranch(repository, sourceBranch);
  }
  if (completionOptions?.transitionWorkItems) {
    completeLinkedWorkItems(pullRequest, actor);
  }
  setStatus(pullRequest, 'completed', actor);
}

/** Does the service's background work: it records a push, and runs a merge that has become due. */
export function runBackgroundJobs(pullRequest: PullRequest): void {
  const { status, repository, sourceBranch, targetBranch, queuedMerge } = pullRequest;
  if (status !== 'active' || (queuedMerge && queuedMerge.dueAt > Date.now())) {
    return;
  }
  pullRequest.queuedMerge = undefined;

  const source = repository.branches.get(sourceBranch);
  if (source && source !== getIteration(pullRequest).source && !queuedMerge?.completedBy) {
    const target = getBranchHead(repository, targetBranch);
    addIteration(pullRequest, { source, target, date: source.date });
  }

  const actor = queuedMerge?.completedBy ?? pullRequest.autoCompleteSetBy;
  if (
    actor &&
    getMergeStatus(pullRequest) === 'succeeded' &&
    !findUnmetPolicy(pullRequest, pullRequest.completionOptions?.mergeStrategy)
  ) {
    mergePullRequest(pullRequest, actor);
  }
}
