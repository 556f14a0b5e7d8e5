import { createQueryFn, syncListCache } from '../../../shared/api';
import { WORK_ITEM_LIST_TAG, workItemsApi } from '../../workItems';
import type { Board } from '../model/board';
import { fetchBoard, type BoardRequest } from './boardRequests';

export const { useGetBoardQuery } = workItemsApi.injectEndpoints({
  endpoints: build => ({
    getBoard: build.query<Board, BoardRequest>({
      queryFn: createQueryFn(fetchBoard),
      onQueryStarted: syncListCache,
      providesTags: [WORK_ITEM_LIST_TAG],
    }),
  }),
});
