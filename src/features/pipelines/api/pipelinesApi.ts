import {
  apiPath,
  createQueryFn,
  fetchAllPages,
  syncListCache,
  type HttpClient,
} from '../../../shared/api';
import { compareText } from '../../../shared/utils/compareText';
import { groupBy } from '../../../shared/utils/groupBy';
import type { Pipeline, PipelineReference } from '../model/pipeline';
import { getRunStatus, type SourceRepository } from '../model/run';
import type { DisplayStatus } from '../model/status';
import { mapRepository, mapRun, type RepositoryResponse, type RunResponse } from './runResponse';
import { fetchRunPage } from './runsApi';
import { RUN_LIST_TAG, taggedApi } from './tags';

const PAGE_SIZE = 500;
export const HISTORY_LENGTH = 8;
/** Bounds the history response, in which each run takes about 5 KB. */
const MAX_HISTORY_RUN_COUNT = 400;

interface DefinitionResponse {
  id: number;
  name: string;
  path?: string;
  queueStatus?: Pipeline['queueStatus'];
  latestBuild?: RunResponse;
}

interface PipelineSource {
  repository: SourceRepository;
  defaultBranch?: string;
}

/** The statuses of each pipeline's latest runs, oldest first, by pipeline id. */
type RunHistories = Partial<Record<number, DisplayStatus[]>>;

function mapPipeline(response: DefinitionResponse): Pipeline {
  const { id, name, path = '', queueStatus = 'enabled', latestBuild } = response;
  const run = latestBuild && mapRun(latestBuild);
  return {
    id,
    name,
    path: path.split('\\').filter(Boolean).join('/'),
    queueStatus,
    latestRun: run && {
      status: getRunStatus(run),
      sourceBranch: run.sourceBranch,
      queueTime: run.queueTime,
    },
  };
}

function getLatestRunTime({ latestRun }: Pipeline): number {
  return latestRun ? Date.parse(latestRun.queueTime) : 0;
}

function compareByLatestRun(left: Pipeline, right: Pipeline): number {
  return getLatestRunTime(right) - getLatestRunTime(left) || compareText(left.name, right.name);
}

async function fetchPipelines(client: HttpClient, project: string): Promise<Pipeline[]> {
  const definitions = await fetchAllPages<DefinitionResponse>(
    client,
    apiPath`/${project}/_apis/build/definitions`,
    {
      // Without this `queryOrder`, the service refuses the second page.
      params: { includeLatestBuilds: true, queryOrder: 'definitionNameAscending', $top: PAGE_SIZE },
    },
  );
  return definitions.map(mapPipeline).sort(compareByLatestRun);
}

async function fetchRunHistories(client: HttpClient, project: string): Promise<RunHistories> {
  const params = { maxBuildsPerDefinition: HISTORY_LENGTH, $top: MAX_HISTORY_RUN_COUNT };
  const { items } = await fetchRunPage(client, project, params);
  const runsByPipelineId = groupBy(items.toReversed(), run => run.pipelineId);
  return Object.fromEntries(
    [...runsByPipelineId].map(([pipelineId, runs]) => [pipelineId, runs.map(getRunStatus)]),
  );
}

async function fetchPipelineSource(
  client: HttpClient,
  { project, pipelineId }: PipelineReference,
): Promise<PipelineSource> {
  const { repository } = await client.get<{ repository: RepositoryResponse }>(
    apiPath`/${project}/_apis/build/definitions/${pipelineId}`,
  );
  return { repository: mapRepository(repository), defaultBranch: repository.defaultBranch };
}

export const { useListPipelinesQuery, useListRunHistoriesQuery, useGetPipelineSourceQuery } =
  taggedApi.injectEndpoints({
    endpoints: build => ({
      listPipelines: build.query<Pipeline[], string>({
        queryFn: createQueryFn(fetchPipelines),
        providesTags: [RUN_LIST_TAG],
        onQueryStarted: syncListCache,
      }),
      listRunHistories: build.query<RunHistories, string>({
        queryFn: createQueryFn(fetchRunHistories),
        providesTags: [RUN_LIST_TAG],
        onQueryStarted: syncListCache,
      }),
      getPipelineSource: build.query<PipelineSource, PipelineReference>({
        queryFn: createQueryFn(fetchPipelineSource),
        onQueryStarted: syncListCache,
      }),
    }),
  });
