import { createPagingOptions, createQueryFn, syncListCache } from '../../../../shared/api';
import { WORK_ITEM_LIST_TAG } from '../../api/tags';
import { workItemsApi } from '../../api/workItemsApi';
import type { SavedQuery } from '../model/filters';
import { fetchSavedQueries } from './savedQueries';
import { fetchWorkListPage, type WorkListArgument, type WorkListPage } from './workListRequests';

export const { useListWorkItemsInfiniteQuery, useListSavedQueriesQuery } =
  workItemsApi.injectEndpoints({
    endpoints: build => ({
      listWorkItems: build.infiniteQuery<WorkListPage, WorkListArgument, number[] | null>({
        infiniteQueryOptions: createPagingOptions<number[] | null>(null),
        queryFn: createQueryFn(fetchWorkListPage),
        onQueryStarted: (argument, lifecycle) =>
          argument.searchText ? undefined : syncListCache(argument, lifecycle),
        providesTags: [WORK_ITEM_LIST_TAG],
      }),
      listSavedQueries: build.query<SavedQuery[], string>({
        queryFn: createQueryFn(fetchSavedQueries),
        onQueryStarted: syncListCache,
      }),
    }),
  });
