import { useEffect, useRef } from 'react';
import type { QueryState } from '../../../shared/api';
import { usePolling } from '../../../shared/hooks';

export const POLL_INTERVAL_MS = 5000;

/**
 * Polls `query` while its run is active, and refetches it once when the run completes: the last
 * poll can have been answered just before the completion.
 */
export function useRunPolling(query: QueryState, isRunActive: boolean): void {
  const { isFetching, refetch } = query;
  const needsFinalRefetchRef = useRef(false);
  usePolling(query, POLL_INTERVAL_MS, isRunActive);

  useEffect(() => {
    if (isRunActive) {
      needsFinalRefetchRef.current = true;
    } else if (needsFinalRefetchRef.current && !isFetching) {
      needsFinalRefetchRef.current = false;
      refetch();
    }
  }, [isRunActive, isFetching, refetch]);
}
