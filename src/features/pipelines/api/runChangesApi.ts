import { apiPath, createQueryFn, mapOptionalTime, type HttpClient } from '../../../shared/api';
import { fetchWorkItems, type WorkItem } from '../../workItems';
import type { RunReference } from '../model/run';
import { getSubjectLine } from './runResponse';
import { provideRunTag, taggedApi } from './tags';

const MAX_ITEM_COUNT = 50;

export interface RunCommit {
  id: string;
  subject?: string;
  authorName?: string;
  time?: string;
  /** The commit's page on its host, such as GitHub. */
  webUrl?: string;
}

interface ChangeResponse {
  id: string;
  message?: string;
  author?: { displayName?: string };
  timestamp?: string;
  displayUri?: string;
}

async function fetchRunCommits(
  client: HttpClient,
  { project, runId }: RunReference,
): Promise<RunCommit[]> {
  const changes = await client.getList<ChangeResponse>(
    apiPath`/${project}/_apis/build/builds/${runId}/changes`,
    { params: { includeSourceChange: true, $top: MAX_ITEM_COUNT } },
  );
  return changes.map(change => ({
    id: change.id,
    subject: getSubjectLine(change.message),
    authorName: change.author?.displayName,
    time: mapOptionalTime(change.timestamp),
    webUrl: change.displayUri,
  }));
}

async function fetchRunWorkItems(
  client: HttpClient,
  { project, runId }: RunReference,
): Promise<WorkItem[]> {
  const references = await client.getList<{ id: string }>(
    apiPath`/${project}/_apis/build/builds/${runId}/workitems`,
    { params: { $top: MAX_ITEM_COUNT } },
  );
  return fetchWorkItems(client, { ids: references.map(({ id }) => Number(id)) });
}

export const { useListRunCommitsQuery, useListRunWorkItemsQuery } = taggedApi
  .enhanceEndpoints({ addTagTypes: ['WorkItemList'] })
  .injectEndpoints({
    endpoints: build => ({
      listRunCommits: build.query<RunCommit[], RunReference>({
        queryFn: createQueryFn(fetchRunCommits),
        providesTags: provideRunTag,
      }),
      listRunWorkItems: build.query<WorkItem[], RunReference>({
        queryFn: createQueryFn(fetchRunWorkItems),
        providesTags: (_result, _error, { runId }) => [{ type: 'Run', id: runId }, 'WorkItemList'],
      }),
    }),
  });
