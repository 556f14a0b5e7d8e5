import { useEffect, useRef } from 'react';
import { baseApi, useApiDispatch, useGetCurrentUserQuery } from '../../../shared/api';
import {
  selectIsConnected,
  selectIsForeground,
  useDeviceSelector,
  useIsOffline,
} from '../../../shared/device';

const PROBE_INTERVAL_MS = 5000;

/**
 * Keeps the current user loaded, probes an unreachable service until it answers, and refetches
 * the queries in use on reconnecting and on returning to the foreground.
 */
export function ConnectivitySync() {
  const dispatch = useApiDispatch();
  const isOffline = useIsOffline();
  const isConnected = useDeviceSelector(selectIsConnected);
  const isForeground = useDeviceSelector(selectIsForeground);
  const isActive = isForeground && !isOffline;
  const wasActiveRef = useRef(isActive);

  const shouldProbe = isOffline && isConnected && isForeground;
  useGetCurrentUserQuery(undefined, { pollingInterval: shouldProbe ? PROBE_INTERVAL_MS : 0 });

  useEffect(() => {
    if (isActive && !wasActiveRef.current) {
      dispatch(baseApi.internalActions.onOnline());
    }
    wasActiveRef.current = isActive;
  }, [dispatch, isActive]);

  return null;
}
