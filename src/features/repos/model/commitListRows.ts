import { isSameDay } from 'date-fns/isSameDay';
import type { Commit } from './commit';

interface CommitListRow {
  /** A `day` row heads the commits of the day on which `commit` was committed. */
  kind: 'day' | 'commit';
  commit: Commit;
}

/** Starts a group whenever the local day changes, and keeps the history's order. */
export function groupCommitsByDay(commits: Commit[]): CommitListRow[] {
  return commits.flatMap((commit, index): CommitListRow[] => {
    const previousCommit = commits[index - 1];
    const row: CommitListRow = { kind: 'commit', commit };
    const continuesDay =
      previousCommit && isSameDay(previousCommit.committedDate, commit.committedDate);
    return continuesDay ? [row] : [{ kind: 'day', commit }, row];
  });
}
