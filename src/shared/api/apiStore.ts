import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { useDispatch } from 'react-redux';
import { baseApi, type ApiDispatch } from './baseApi';
import { restoredEntriesSlice } from './listCacheSync';
import type { Scope } from './scope';

/** Creates the store that holds the service data of one scope. */
export function createApiStore(scope: Scope) {
  return configureStore({
    reducer: combineSlices(baseApi, restoredEntriesSlice),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: scope },
        // These development checks walk the whole state, which can hold 100,000 log lines.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware),
    // The default batches by animation frame, and frames stop in the background.
    enhancers: getDefaultEnhancers => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
}

export type ApiStore = ReturnType<typeof createApiStore>;

/** Releases the data and the timers of `store` once its pending saves have finished. */
export async function disposeApiStore({ dispatch }: ApiStore): Promise<void> {
  await Promise.allSettled(dispatch(baseApi.util.getRunningMutationsThunk()));
  dispatch(baseApi.util.resetApiState());
}

export const useApiDispatch = useDispatch.withTypes<ApiDispatch>();
