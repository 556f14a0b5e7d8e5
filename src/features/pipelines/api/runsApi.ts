import {
  apiPath,
  createPagingOptions,
  createQueryFn,
  fetchPage,
  syncListCache,
  type HttpClient,
  type Page,
  type QueryParams,
} from '../../../shared/api';
import type { PipelineReference } from '../model/pipeline';
import type { Run, RunReference, RunResult } from '../model/run';
import { mapRun, type RunResponse } from './runResponse';
import { provideRunTag, RUN_LIST_TAG, taggedApi } from './tags';

const PAGE_SIZE = 30;

export interface RunFilters {
  result?: RunResult | 'running';
  sourceBranch?: string;
}

type RunListArgument = PipelineReference & RunFilters;

/** Returns the runs that the service's filters in `params` select, newest first. */
export async function fetchRunPage(
  client: HttpClient,
  project: string,
  params: QueryParams,
  continuationToken: string | null = null,
): Promise<Page<Run, string>> {
  const page = await fetchPage<RunResponse>(
    client,
    apiPath`/${project}/_apis/build/builds`,
    // The default order, by finish time, can push unfinished runs off the first page.
    { params: { ...params, queryOrder: 'queueTimeDescending' } },
    continuationToken,
  );
  return { ...page, items: page.items.map(mapRun) };
}

function getListParams({ pipelineId, result, sourceBranch }: RunListArgument): QueryParams {
  return {
    definitions: pipelineId,
    branchName: sourceBranch,
    ...(result === 'running' ? { statusFilter: 'inProgress' } : { resultFilter: result }),
    $top: PAGE_SIZE,
  };
}

export function getRunPath({ project, runId }: RunReference) {
  return apiPath`/${project}/_apis/build/builds/${runId}`;
}

export async function fetchRun(client: HttpClient, reference: RunReference): Promise<Run> {
  return mapRun(await client.get<RunResponse>(getRunPath(reference)));
}

const runsApi = taggedApi.injectEndpoints({
  endpoints: build => ({
    listRuns: build.infiniteQuery<Page<Run, string>, RunListArgument, string | null>({
      infiniteQueryOptions: createPagingOptions<string | null>(null),
      queryFn: createQueryFn((client, { queryArg, pageParam }) =>
        fetchRunPage(client, queryArg.project, getListParams(queryArg), pageParam),
      ),
      providesTags: [RUN_LIST_TAG],
      onQueryStarted: syncListCache,
    }),
    getRun: build.query<Run, RunReference>({
      queryFn: createQueryFn(fetchRun),
      providesTags: provideRunTag,
    }),
  }),
});

export const { useListRunsInfiniteQuery, useGetRunQuery } = runsApi;

export type RunsApiState = Parameters<typeof runsApi.util.selectCachedArgsForQuery>[0];

/** Returns the most recently fetched row for `runId` among the loaded run lists. */
export function selectListedRun(state: RunsApiState, runId: number): Run | undefined {
  return runsApi.util
    .selectCachedArgsForQuery(state, 'listRuns')
    .map(argument => runsApi.endpoints.listRuns.select(argument)(state))
    .sort((left, right) => (right.fulfilledTimeStamp ?? 0) - (left.fulfilledTimeStamp ?? 0))
    .flatMap(({ data }) => data?.pages ?? [])
    .flatMap(page => page.items)
    .find(run => run.id === runId);
}
