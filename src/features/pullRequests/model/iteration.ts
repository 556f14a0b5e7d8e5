import { VOTES } from './pullRequest';
import type { Thread } from './thread';

/** The state of a pull request after one push. */
export interface Iteration {
  id: number;
  sourceCommitId: string;
  createdDate: string;
}

/** The two versions that a list of changed files compares. */
export interface Comparison {
  iterationId: number;
  /** An earlier iteration, or `MERGE_BASE`. */
  baseIterationId: number;
}

/** The service's iteration id for the merge base of the source and target branches. */
export const MERGE_BASE = 0;

/** A retarget adds an iteration with the same source commit, so the last match applies. */
export function findIteration(iterations: Iteration[], sourceCommitId: string | undefined) {
  return (
    iterations.findLast(iteration => iteration.sourceCommitId === sourceCommitId) ??
    iterations.at(-1)
  );
}

/** Returns the iteration that was the latest when `userId` last cast a vote. */
export function findLastVotedIteration(
  iterations: Iteration[],
  threads: Thread[],
  userId: string | undefined,
): Iteration | undefined {
  const voteTimes = threads
    .filter(thread => thread.kind === 'system')
    .filter(
      ({ event }) =>
        event.type === 'vote' && event.actor.id === userId && event.vote !== VOTES.none,
    )
    .map(({ publishedDate }) => Date.parse(publishedDate));
  const lastVoteTime = Math.max(...voteTimes);
  return iterations.findLast(({ createdDate }) => Date.parse(createdDate) <= lastVoteTime);
}
