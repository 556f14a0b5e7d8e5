import { createQueryFn, syncListCache } from '../../../shared/api';
import { WORK_ITEM_LIST_TAG, workItemsApi } from '../../workItems';
import { truncateBoard, type Board } from '../model/board';
import { fetchBoard, type BoardRequest } from './boardRequests';

/** A card takes up to 1 KB, and the list cache refuses an entry above 500 KB. */
const MAX_CACHED_CARD_COUNT = 400;

export const { useGetBoardQuery } = workItemsApi.injectEndpoints({
  endpoints: build => ({
    getBoard: build.query<Board, BoardRequest>({
      queryFn: createQueryFn(fetchBoard),
      onQueryStarted: (request, lifecycle) => {
        const queryFulfilled = lifecycle.queryFulfilled.then(({ data }) => ({
          data: truncateBoard(data, MAX_CACHED_CARD_COUNT),
        }));
        return syncListCache(request, { ...lifecycle, queryFulfilled });
      },
      providesTags: [WORK_ITEM_LIST_TAG],
    }),
  }),
});
