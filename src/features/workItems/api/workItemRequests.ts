import { apiPath, type ApiPath, type HttpClient, type ListResponse } from '../../../shared/api';
import { splitIntoChunks } from '../../../shared/utils/splitIntoChunks';
import type { WorkItem, WorkItemDetail } from '../model/workItem';
import {
  CORE_FIELDS,
  mapWorkItem,
  mapWorkItemDetail,
  type WorkItemResponse,
} from './workItemMappers';

const MAX_BATCH_SIZE = 200;

export interface WorkItemReference {
  /** The project's name or GUID. */
  project: string;
  workItemId: number;
}

interface WiqlRequest {
  /** Gives `@project` its value, but does not filter. Omit it to query the organization. */
  project?: string;
  wiql: string;
  /** The most ids to return. The service refuses more than 20,000. */
  top: number;
}

interface BatchRequest {
  /** Omit it for ids from several projects. */
  project?: string;
  ids: number[];
  /** Reference names to load into `WorkItem.fields`. An unknown name fails the request. */
  extraFields?: string[];
  /** Reads the items as they were at this ISO time. */
  asOf?: string;
}

export function getWorkItemPath({ project, workItemId }: WorkItemReference): ApiPath {
  return apiPath`/${project}/_apis/wit/workitems/${workItemId}`;
}

export async function fetchWorkItem(
  client: HttpClient,
  reference: WorkItemReference,
): Promise<WorkItemDetail> {
  const options = { params: { $expand: 'all' } };
  return mapWorkItemDetail(await client.get<WorkItemResponse>(getWorkItemPath(reference), options));
}

export async function fetchWorkItemIds(
  client: HttpClient,
  { project, wiql, top }: WiqlRequest,
): Promise<number[]> {
  const { workItems } = await client.post<{ workItems: { id: number }[] }>(
    project ? apiPath`/${project}/_apis/wit/wiql` : apiPath`/_apis/wit/wiql`,
    { query: wiql },
    { params: { $top: top } },
  );
  return workItems.map(({ id }) => id);
}

async function fetchBatch(
  client: HttpClient,
  { project, ids, extraFields = [], asOf }: BatchRequest,
): Promise<WorkItem[]> {
  const { value } = await client.post<ListResponse<WorkItemResponse | null>>(
    project ? apiPath`/${project}/_apis/wit/workitemsbatch` : apiPath`/_apis/wit/workitemsbatch`,
    { ids, fields: [...new Set([...CORE_FIELDS, ...extraFields])], asOf, errorPolicy: 'omit' },
  );
  return value.filter(response => response !== null).map(mapWorkItem);
}

/** Returns the items in the order of `ids`, without those that are deleted or unreadable. */
export async function fetchWorkItems(
  client: HttpClient,
  request: BatchRequest,
): Promise<WorkItem[]> {
  const ids = [...new Set(request.ids)];
  const chunks = splitIntoChunks(ids, MAX_BATCH_SIZE);
  const batches = await Promise.all(
    chunks.map(chunk => fetchBatch(client, { ...request, ids: chunk })),
  );
  const workItemsById = new Map(batches.flat().map(workItem => [workItem.id, workItem]));
  return ids.flatMap(id => workItemsById.get(id) ?? []);
}
