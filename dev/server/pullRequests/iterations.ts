import { diffLines } from 'diff';
import { ServiceError } from '../core/serviceError';
import type { Commit } from '../repos/git';
import { findMergeBase, listCommits } from '../repos/history';
import type { Iteration, LineSpan, PullRequest } from './pullRequest';
import { addSystemThread } from './threads';

/** Returns the iteration with `iterationId`, which defaults to the latest. */
export function getIteration({ iterations }: PullRequest, iterationId = iterations.length) {
  const iteration = iterations[iterationId - 1];
  if (!iteration) {
    const message = `The pull request has no iteration ${iterationId}.`;
    throw new ServiceError(404, 'GitPullRequestIterationNotFoundException', message);
  }
  return iteration;
}

export function addIteration(
  pullRequest: PullRequest,
  { source, target, date }: Pick<Iteration, 'source' | 'target' | 'date'>,
): void {
  const { iterations, sourceBranch } = pullRequest;
  const previous = iterations.at(-1);
  const mergeBase = findMergeBase(source, target);
  iterations.push({ id: iterations.length + 1, source, target, mergeBase, date });

  if (previous) {
    addSystemThread(pullRequest, {
      actor: source.author,
      date,
      content: `The reference refs/heads/${sourceBranch} was updated.`,
      properties: {
        CodeReviewThreadType: 'RefUpdate',
        CodeReviewRefUpdatedByIdentity: '1',
        CodeReviewRefNewCommitsCount: listCommits(source, previous.source).length,
      },
    });
  }
}

/** Returns the commit on each side of a diff. A `baseIterationId` of 0 is the merge base. */
export function getComparedCommits(
  pullRequest: PullRequest,
  iterationId: number,
  baseIterationId: number,
): Record<LineSpan['side'], Commit> {
  const { source, mergeBase } = getIteration(pullRequest, iterationId);
  const left =
    baseIterationId === 0 ? mergeBase : getIteration(pullRequest, baseIterationId).source;
  return { left, right: source };
}

/** Moves `span` by the lines that were added and removed above it between its commit and `commit`. */
export function trackSpan(span: LineSpan, filePath: string, commit: Commit): LineSpan {
  const readText = ({ tree }: Commit) => tree.get(filePath)?.content.toString() ?? '';
  let oldLine = 1;
  let shift = 0;
  for (const { added, removed, count } of diffLines(readText(span.commit), readText(commit))) {
    if (added) {
      shift += count;
    } else if (oldLine + count > span.start.line) {
      break;
    } else {
      oldLine += count;
      shift -= removed ? count : 0;
    }
  }
  return {
    ...span,
    commit,
    start: { ...span.start, line: span.start.line + shift },
    end: { ...span.end, line: span.end.line + shift },
  };
}
