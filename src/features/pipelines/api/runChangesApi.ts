import {
  apiPath,
  createQueryFn,
  mapIdentity,
  type HttpClient,
  type IdentityResponse,
} from '../../../shared/api';
import type { Commit } from '../../repos';
import { fetchWorkItems, WORK_ITEM_LIST_TAG, type WorkItem } from '../../workItems';
import type { RunReference } from '../model/run';
import { provideRunTag, taggedApi } from './tags';

const MAX_ITEM_COUNT = 50;

export interface RunCommit extends Commit {
  /** The commit's page on its host, such as GitHub. */
  webUrl?: string;
}

interface ChangeResponse {
  id: string;
  message?: string;
  /** An author on GitHub has no id. */
  author?: Partial<IdentityResponse>;
  timestamp: string;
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
  return changes.map(({ id, message = '', author, timestamp, displayUri }) => ({
    commitId: id,
    comment: message,
    author: mapIdentity({ ...author, id: author?.id ?? id }),
    date: timestamp,
    committedDate: timestamp,
    webUrl: displayUri,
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
  .enhanceEndpoints({ addTagTypes: [WORK_ITEM_LIST_TAG] })
  .injectEndpoints({
    endpoints: build => ({
      listRunCommits: build.query<RunCommit[], RunReference>({
        queryFn: createQueryFn(fetchRunCommits),
        providesTags: provideRunTag,
      }),
      listRunWorkItems: build.query<WorkItem[], RunReference>({
        queryFn: createQueryFn(fetchRunWorkItems),
        providesTags: (_result, _error, { runId }) => [
          { type: 'Run', id: runId },
          WORK_ITEM_LIST_TAG,
        ],
      }),
    }),
  });
