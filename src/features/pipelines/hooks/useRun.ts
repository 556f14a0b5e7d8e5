import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { useApiDispatch } from '../../../shared/api';
import { usePolling } from '../../../shared/hooks';
import { selectListedRun, useGetRunQuery, type RunsApiState } from '../api/runsApi';
import { APPROVAL_LIST_TAG, RUN_LIST_TAG, taggedApi } from '../api/tags';
import { useGetRunTimelineQuery } from '../api/timelineApi';
import { isRunActive, type Run } from '../model/run';
import type { TimelineReference } from '../model/timeline';
import { POLL_INTERVAL_MS, useRunPolling } from './useRunPolling';

/** Loads a run and its timeline in parallel, and polls both until the run completes. */
export function useRun(reference: TimelineReference, placeholder?: Run) {
  const { project, runId } = reference;
  const dispatch = useApiDispatch();
  const runQuery = useGetRunQuery({ project, runId }, { refetchOnMountOrArgChange: true });
  const timelineQuery = useGetRunTimelineQuery(reference);
  const listedRun = useSelector((state: RunsApiState) => selectListedRun(state, runId));
  const run = runQuery.currentData ?? listedRun ?? placeholder;
  const isActive = isRunActive(run);
  const differsFromList = listedRun !== undefined && listedRun.status !== run?.status;

  usePolling(runQuery, POLL_INTERVAL_MS, isActive);
  useRunPolling(timelineQuery, isActive);

  useEffect(() => {
    if (differsFromList) {
      dispatch(taggedApi.util.invalidateTags([RUN_LIST_TAG, APPROVAL_LIST_TAG]));
    }
  }, [differsFromList, dispatch]);

  return { run, isActive, runQuery, timelineQuery };
}
