import { getPageItems } from '../../../shared/api';
import { useListCommitChangesInfiniteQuery } from '../api/commitsApi';
import type { CommitReference } from '../model/commit';

export function useCommitChanges({ project, repository, commitId }: CommitReference) {
  const changesQuery = useListCommitChangesInfiniteQuery(
    { project, repository, commitId },
    // A commit never changes.
    { refetchOnMountOrArgChange: false },
  );
  return { changesQuery, changes: getPageItems(changesQuery.currentData, change => change.path) };
}
