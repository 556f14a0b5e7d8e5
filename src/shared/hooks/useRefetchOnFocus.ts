import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { STALE_AFTER_SECONDS, type QueryState } from '../api';
import { useIsOffline } from '../device';

/**
 * Refetches a stale `query` when its screen regains focus. A tab stays mounted for as long as its
 * project is open, so `refetchOnMountOrArgChange` does not cover it.
 */
export function useRefetchOnFocus(query: QueryState, isEnabled = true): void {
  const navigation = useNavigation();
  const isOffline = useIsOffline();

  const handleFocus = useEffectEvent(() => {
    const { fulfilledTimeStamp = Date.now(), isFetching, refetch } = query;
    const isStale = Date.now() - fulfilledTimeStamp > STALE_AFTER_SECONDS * 1000;
    if (isEnabled && isStale && !isFetching && !isOffline) {
      refetch();
    }
  });

  useEffect(() => navigation.addListener('focus', () => handleFocus()), [navigation]);
}
