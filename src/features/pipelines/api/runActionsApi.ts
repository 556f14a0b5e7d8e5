import {
  apiPath,
  createQueryFn,
  invalidateOnSuccess,
  RequestError,
  toApiError,
  type HttpClient,
} from '../../../shared/api';
import type { PipelineReference } from '../model/pipeline';
import type { Run, RunReference } from '../model/run';
import { mapRun, type RunResponse, type ValidationResult } from './runResponse';
import { getRunPath } from './runsApi';
import { getRunChangeTags, RUN_LIST_TAG, taggedApi } from './tags';

type QueueArgument = PipelineReference &
  Pick<RunResponse, 'sourceBranch' | 'parameters' | 'templateParameters'>;

/** The service's message says only that validation failed. The causes are in a custom property. */
function addValidationCauses(error: unknown): RequestError {
  const apiError = toApiError(error);
  const results = (apiError.customProperties?.ValidationResults ?? []) as ValidationResult[];
  const causes = results.flatMap(result => result.message ?? []).join('\n');
  return new RequestError({ ...apiError, message: causes || apiError.message });
}

async function queueRun(
  client: HttpClient,
  { project, pipelineId, ...settings }: QueueArgument,
): Promise<Run> {
  try {
    const body = { definition: { id: pipelineId }, ...settings };
    return mapRun(await client.post<RunResponse>(apiPath`/${project}/_apis/build/builds`, body));
  } catch (error) {
    throw addValidationCauses(error);
  }
}

/**
 * Queues the branch's latest commit with the run's parameters. They are read here because they can
 * hold credentials, which must not reach the list cache as part of `Run`.
 */
async function queueRerun(client: HttpClient, reference: RunReference): Promise<Run> {
  const { definition, sourceBranch, parameters, templateParameters } =
    await client.get<RunResponse>(getRunPath(reference));
  return queueRun(client, {
    project: reference.project,
    pipelineId: definition.id,
    sourceBranch,
    parameters,
    templateParameters,
  });
}

async function cancelRun(client: HttpClient, reference: RunReference): Promise<null> {
  await client.patch(getRunPath(reference), { status: 'cancelling' });
  return null;
}

async function retryFailedJobs(client: HttpClient, reference: RunReference): Promise<null> {
  await client.patch(getRunPath(reference), {}, { params: { retry: true } });
  return null;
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
    queueRerun: build.mutation<Run, RunReference>({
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
