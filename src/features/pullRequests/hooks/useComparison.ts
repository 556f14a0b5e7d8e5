import { skipToken } from '@reduxjs/toolkit/query/react';
import { useListPullRequestChangesQuery } from '../api/contentApi';
import { useListPullRequestThreadsQuery } from '../api/threadsApi';
import type { Comparison } from '../model/iteration';
import type { PullRequestReference } from '../model/pullRequest';

/** Loads the files that differ in `comparison`, and the threads at their lines in those files. */
export function useComparison(reference: PullRequestReference, comparison: Comparison | undefined) {
  const argument = comparison ? { reference, comparison } : skipToken;
  // An iteration never changes.
  const changesQuery = useListPullRequestChangesQuery(argument, {
    refetchOnMountOrArgChange: false,
  });
  const trackedThreadsQuery = useListPullRequestThreadsQuery(argument);
  return { changesQuery, trackedThreadsQuery };
}
