import { apiPath, createQueryFn, type HttpClient } from '../../../shared/api';
import { getLogRange, MAX_LOADED_LINE_COUNT, type LogRange } from '../model/log/logRange';
import type { RunReference } from '../model/run';
import { provideRunTag, taggedApi } from './tags';

/** A log can take tens of megabytes, so it leaves memory sooner than other data. */
const KEEP_UNUSED_LOG_SECONDS = 20;

/** By log id. */
type LineCounts = Partial<Record<number, number>>;

interface LogTextArgument extends RunReference {
  logId: number;
  /** Part of the cache key, so that a log is downloaded again only when it has grown. */
  lineCount?: number;
  startLine?: number;
}

export interface LogText {
  text: string;
  range: LogRange;
  /** Of the whole log. */
  lineCount: number;
}

async function fetchLineCounts(
  client: HttpClient,
  { project, runId }: RunReference,
): Promise<LineCounts> {
  const logs = await client.get<{ value: { id: number; lineCount?: number }[] } | undefined>(
    apiPath`/${project}/_apis/build/builds/${runId}/logs`,
  );
  return Object.fromEntries(logs?.value.map(({ id, lineCount = 0 }) => [id, lineCount]) ?? []);
}

async function fetchLogText(client: HttpClient, argument: LogTextArgument): Promise<LogText> {
  const { project, runId, logId, startLine } = argument;
  // A log that has just been published is not among the caller's line counts yet.
  const lineCount = argument.lineCount ?? (await fetchLineCounts(client, argument))[logId] ?? 0;
  const range = getLogRange(lineCount, startLine);
  const { body } = await client.request<string>({
    method: 'GET',
    path: apiPath`/${project}/_apis/build/builds/${runId}/logs/${logId}`,
    params: lineCount > MAX_LOADED_LINE_COUNT ? { ...range } : {},
    responseType: 'text',
  });
  return { text: body, range, lineCount };
}

export const { useGetLogLineCountsQuery, useGetLogTextQuery } = taggedApi.injectEndpoints({
  endpoints: build => ({
    getLogLineCounts: build.query<LineCounts, RunReference>({
      queryFn: createQueryFn(fetchLineCounts),
      providesTags: provideRunTag,
    }),
    getLogText: build.query<LogText, LogTextArgument>({
      queryFn: createQueryFn(fetchLogText),
      keepUnusedDataFor: KEEP_UNUSED_LOG_SECONDS,
    }),
  }),
});
