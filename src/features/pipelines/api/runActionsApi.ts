import {
  apiPath,
  applyChangeOnce,
  createQueryFn,
  createRecordOnce,
  invalidateOnSuccess,
  RequestError,
  toApiError,
  type HttpClient,
  type OperationContext,
  type RetriableWrite,
} from '../../../shared/api';
import type { PipelineReference } from '../model/pipeline';
import { isRunActive, type Run, type RunReference } from '../model/run';
import { mapRun, type RunResponse, type ValidationResult } from './runResponse';
import { fetchRun, fetchRunPage, getRunPath } from './runsApi';
import { getRunChangeTags, RUN_LIST_TAG, taggedApi } from './tags';

type QueueArgument = PipelineReference &
  RetriableWrite &
  Pick<RunResponse, 'sourceBranch' | 'parameters' | 'templateParameters'>;
type RerunArgument = RunReference & RetriableWrite;

const RECENT_RUN_COUNT = 20;

/** The service's message says only that validation failed. The causes are in a custom property. */
function addValidationCauses(error: unknown): RequestError {
  const apiError = toApiError(error);
  const results = (apiError.customProperties?.ValidationResults ?? []) as ValidationResult[];
  const causes = results.flatMap(result => result.message ?? []).join('\n');
  return new RequestError({ ...apiError, message: causes || apiError.message });
}

async function postRun(
  client: HttpClient,
  { project, pipelineId, sourceBranch, parameters, templateParameters }: QueueArgument,
): Promise<Run> {
  try {
    const body = { definition: { id: pipelineId }, sourceBranch, parameters, templateParameters };
    return mapRun(await client.post<RunResponse>(apiPath`/${project}/_apis/build/builds`, body));
  } catch (error) {
    throw addValidationCauses(error);
  }
}

function queueRun(
  client: HttpClient,
  argument: QueueArgument,
  context: OperationContext,
): Promise<Run> {
  const { project, pipelineId, sourceBranch } = argument;
  return createRecordOnce(context, argument, {
    createRecord: () => postRun(client, argument),
    async fetchEqualRecords() {
      const params = { definitions: pipelineId, branchName: sourceBranch, $top: RECENT_RUN_COUNT };
      const { items } = await fetchRunPage(client, project, params);
      return items
        .filter(({ trigger }) => trigger === 'manual')
        .map(record => ({ record, author: record.requestedFor, createdDate: record.queueTime }));
    },
  });
}

/**
 * Queues the branch's latest commit with the run's parameters. They are read here because they can
 * hold credentials, which must not reach the list cache as part of `Run`.
 */
async function queueRerun(
  client: HttpClient,
  { attemptTimes, ...reference }: RerunArgument,
  context: OperationContext,
): Promise<Run> {
  const { definition, sourceBranch, parameters, templateParameters } =
    await client.get<RunResponse>(getRunPath(reference));
  return queueRun(
    client,
    {
      project: reference.project,
      pipelineId: definition.id,
      sourceBranch,
      parameters,
      templateParameters,
      attemptTimes,
    },
    context,
  );
}

async function cancelRun(client: HttpClient, reference: RunReference): Promise<null> {
  await client.patch(getRunPath(reference), { status: 'cancelling' });
  return null;
}

function retryFailedJobs(client: HttpClient, reference: RunReference): Promise<null> {
  const options = { params: { retry: true } };
  return applyChangeOnce({
    applyChange: () => client.patch(getRunPath(reference), {}, options).then(() => null),
    fetchAppliedResult: async () =>
      isRunActive(await fetchRun(client, reference)) ? null : undefined,
  });
}

export const {
  useQueueRunMutation,
  useQueueRerunMutation,
  useCancelRunMutation,
  useRetryFailedJobsMutation,
} = taggedApi.injectEndpoints({
  endpoints: build => ({
    queueRun: build.mutation<Run, QueueArgument>({
      queryFn: createQueryFn(queueRun),
      invalidatesTags: invalidateOnSuccess(() => [{ type: RUN_LIST_TAG } as const]),
    }),
    queueRerun: build.mutation<Run, RerunArgument>({
      queryFn: createQueryFn(queueRerun),
      invalidatesTags: invalidateOnSuccess(() => [{ type: RUN_LIST_TAG } as const]),
    }),
    cancelRun: build.mutation<null, RunReference>({
      queryFn: createQueryFn(cancelRun),
      invalidatesTags: invalidateOnSuccess(getRunChangeTags),
    }),
    retryFailedJobs: build.mutation<null, RunReference>({
      queryFn: createQueryFn(retryFailedJobs),
      invalidatesTags: invalidateOnSuccess(getRunChangeTags),
    }),
  }),
});
