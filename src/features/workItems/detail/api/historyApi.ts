import {
  apiPath,
  createQueryFn,
  fetchAllOffsetPages,
  type HttpClient,
} from '../../../../shared/api';
import { getTag } from '../../api/tags';
import type { WorkItemReference } from '../../api/workItemRequests';
import { workItemsApi } from '../../api/workItemsApi';
import type { HistoryEntry } from '../model/history';
import { mapHistory, type UpdateResponse } from './historyMappers';

const PAGE_SIZE = 200;

/** The route lists the oldest update first, so showing the newest takes every page. */
async function fetchHistory(
  client: HttpClient,
  { project, workItemId }: WorkItemReference,
): Promise<HistoryEntry[]> {
  const path = apiPath`/${project}/_apis/wit/workItems/${workItemId}/updates`;
  const updates = await fetchAllOffsetPages<UpdateResponse>(client, path, PAGE_SIZE);
  return mapHistory(updates, project);
}

export const { useListWorkItemHistoryQuery } = workItemsApi.injectEndpoints({
  endpoints: build => ({
    listWorkItemHistory: build.query<HistoryEntry[], WorkItemReference>({
      queryFn: createQueryFn(fetchHistory),
      providesTags: (_result, _error, { workItemId }) => [getTag('WorkItem', { workItemId })],
    }),
  }),
});
