import { skipToken } from '@reduxjs/toolkit/query/react';
import { useState } from 'react';
import { useCurrentUser } from '../../../shared/api';
import { usePolling } from '../../../shared/hooks';
import { useListPullRequestWorkItemsQuery } from '../api/contentApi';
import { useGetPullRequestPoliciesQuery } from '../api/policiesApi';
import { useGetPullRequestQuery } from '../api/pullRequestsApi';
import { useListPullRequestThreadsQuery } from '../api/threadsApi';
import type { DetailParams } from '../model/detailParams';
import { findIteration, findLastVotedIteration, MERGE_BASE } from '../model/iteration';
import { isBuildInProgress } from '../model/policy';
import { useComparison } from './useComparison';
import { useMergeProgress } from './useMergeProgress';

const BUILD_POLL_INTERVAL_MS = 10_000;

/** Loads, in parallel, what the tabs and the actions of the detail screen share. */
export function useReview({ project, repository, pullRequestId, placeholder }: DetailParams) {
  const reference = { project, repository, pullRequestId };
  const user = useCurrentUser();
  const detailQuery = useGetPullRequestQuery(reference);
  const detail = detailQuery.currentData;
  const pullRequest = detail?.pullRequest ?? placeholder;
  const threadsQuery = useListPullRequestThreadsQuery({ reference });
  const workItemsQuery = useListPullRequestWorkItemsQuery(reference);
  const policiesQuery = useGetPullRequestPoliciesQuery(
    pullRequest ? { projectId: pullRequest.projectId, pullRequestId } : skipToken,
  );
  const evaluations = policiesQuery.currentData?.evaluations ?? [];
  const isActive = pullRequest?.status === 'active';
  usePolling(
    policiesQuery,
    BUILD_POLL_INTERVAL_MS,
    isActive && evaluations.some(isBuildInProgress),
  );
  const mergeProgress = useMergeProgress(pullRequestId, pullRequest, detailQuery);

  // The files shown and the commit sent at completion stay at the first version that loaded. A
  // refetch only reports a newer one, until the user calls `acceptLatestCommit`.
  const latestCommitId = detail?.pullRequest.lastMergeSourceCommit;
  const [reviewedCommitId, setReviewedCommitId] = useState(latestCommitId);
  if (reviewedCommitId === undefined && latestCommitId !== undefined) {
    setReviewedCommitId(latestCommitId);
  }

  const iterations = detail?.iterations ?? [];
  const iteration = findIteration(iterations, reviewedCommitId);
  const votedIteration = findLastVotedIteration(
    iterations,
    threadsQuery.currentData ?? [],
    user?.id,
  );
  const hasPushSinceVote = iteration && votedIteration && votedIteration.id < iteration.id;
  const comparison = iteration && { iterationId: iteration.id, baseIterationId: MERGE_BASE };
  const { changesQuery, trackedThreadsQuery } = useComparison(reference, comparison);

  function refetchAll() {
    const queries = [detailQuery, threadsQuery, trackedThreadsQuery, workItemsQuery, policiesQuery];
    return Promise.all(
      queries.filter(query => !query.isUninitialized).map(query => query.refetch()),
    );
  }

  return {
    reference,
    pullRequest,
    detailQuery,
    threadsQuery,
    policiesQuery,
    workItemsQuery,
    changesQuery,
    trackedThreadsQuery,
    refetchAll,
    ...mergeProgress,
    /** All changes up to the reviewed commit. */
    comparison,
    /** The changes after the user's last vote. Absent unless a push has followed it. */
    comparisonSinceVote: hasPushSinceVote
      ? { iterationId: iteration.id, baseIterationId: votedIteration.id }
      : undefined,
    reviewedCommitId,
    hasSourceMoved: latestCommitId !== undefined && latestCommitId !== reviewedCommitId,
    acceptLatestCommit: () => setReviewedCommitId(latestCommitId),
  };
}

export type Review = ReturnType<typeof useReview>;
