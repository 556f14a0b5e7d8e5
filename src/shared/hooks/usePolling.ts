import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import type { QueryState } from '../api';
import { selectIsForeground, useDeviceSelector, useIsOffline } from '../device';

/**
 * Refetches `query` `intervalMs` after each response while `isEnabled`, the screen is focused, and
 * the app is online and in the foreground.
 */
export function usePolling(query: QueryState, intervalMs: number, isEnabled: boolean): void {
  const { refetch, isFetching, fulfilledTimeStamp, error } = query;
  const isFocused = useIsFocused();
  const isForeground = useDeviceSelector(selectIsForeground);
  const isOffline = useIsOffline();
  const shouldPoll = isEnabled && isFocused && isForeground && !isOffline && !isFetching;

  useEffect(() => {
    if (!shouldPoll) {
      return;
    }
    const timer = setTimeout(refetch, intervalMs);
    return () => clearTimeout(timer);
    // The last two dependencies restart the timer when no render saw `isFetching` turn true.
  }, [shouldPoll, refetch, intervalMs, fulfilledTimeStamp, error]);
}
