import { createSlice, type PayloadAction, type UnknownAction } from '@reduxjs/toolkit';
import { defaultSerializeQueryArgs, type InfiniteData } from '@reduxjs/toolkit/query/react';
import { useSelector } from 'react-redux';
import { baseApi } from './baseApi';
import type { QueryState } from './queryState';
import type { Scope } from './scope';

interface QueryLifecycle {
  extra: unknown;
  dispatch: (action: UnknownAction) => unknown;
  getCacheEntry: () => { endpointName?: string; data?: unknown };
  queryFulfilled: Promise<{ data: unknown }>;
}

/** The original fetch time of each query result that was restored from the list cache. */
export const restoredEntriesSlice = createSlice({
  name: 'restoredEntries',
  initialState: (): Record<string, number> => ({}),
  reducers: {
    recordRestoredEntry(state, action: PayloadAction<{ key: string; fetchedAt: number }>) {
      state[action.payload.key] = action.payload.fetchedAt;
    },
  },
  selectors: { selectFetchedAt: (state, key: string) => state[key] },
});

export function getCacheKey(endpointName = '', queryArgs: unknown): string {
  return defaultSerializeQueryArgs({ endpointName, queryArgs, endpointDefinition: {} as never });
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown, unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function keepFirstPage(data: unknown): unknown {
  return isInfiniteData(data)
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;
}

/**
 * An `onQueryStarted` callback that shows the stored result until the response arrives, and stores
 * each successful response. Use it for lists, not for searches, logs, diffs or files.
 */
export async function syncListCache(argument: unknown, lifecycle: QueryLifecycle): Promise<void> {
  const { dispatch, getCacheEntry, queryFulfilled } = lifecycle;
  const { listCache } = lifecycle.extra as Scope;
  const { endpointName } = getCacheEntry();
  const key = getCacheKey(endpointName, argument);
  const hasData = () => getCacheEntry().data !== undefined;

  async function restoreEntry() {
    const entry = hasData() ? null : await listCache.readEntry(key);
    if (entry && !hasData()) {
      // `baseApi` has no static knowledge of the endpoints that features inject.
      const entries = [{ endpointName, arg: argument, value: entry.body }] as never;
      dispatch(
        restoredEntriesSlice.actions.recordRestoredEntry({ key, fetchedAt: entry.fetchedAt }),
      );
      dispatch(baseApi.util.upsertQueryEntries(entries, { keepRequestState: true }));
    }
  }

  async function storeResponse() {
    const { data } = await queryFulfilled;
    await listCache.writeEntry({ key, body: keepFirstPage(data), fetchedAt: Date.now() });
  }

  // A rejected `queryFulfilled` reaches the screen through the query's own `error`.
  await Promise.allSettled([restoreEntry(), storeResponse()]);
}

/** Returns when the data of `query` came from the service, in epoch milliseconds. */
export function useFetchedAt(query: QueryState): number | undefined {
  const key = getCacheKey(query.endpointName, query.originalArgs);
  const restoredFetchedAt = useSelector((state: { restoredEntries: Record<string, number> }) =>
    restoredEntriesSlice.selectors.selectFetchedAt(state, key),
  );
  return query.fulfilledTimeStamp ?? restoredFetchedAt;
}
