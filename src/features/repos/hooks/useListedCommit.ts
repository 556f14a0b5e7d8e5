import { useSelector } from 'react-redux';
import { commitsApi } from '../api/commitsApi';
import type { Commit } from '../model/commit';

type CommitsState = Parameters<typeof commitsApi.util.selectCachedArgsForQuery>[0];

/** Returns the commit from any loaded commit list. Its message can be truncated. */
export function useListedCommit(commitId: string): Commit | undefined {
  return useSelector((state: CommitsState) =>
    commitsApi.util
      .selectCachedArgsForQuery(state, 'listBranchCommits')
      .flatMap(
        locator => commitsApi.endpoints.listBranchCommits.select(locator)(state).data?.pages ?? [],
      )
      .flatMap(page => page.items)
      .find(commit => commit.commitId === commitId),
  );
}
