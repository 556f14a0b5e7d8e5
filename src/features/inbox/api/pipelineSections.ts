import { subDays } from 'date-fns/subDays';
import {
  readCurrentUser,
  RequestError,
  toApiError,
  type HttpClient,
  type OperationContext,
} from '../../../shared/api';
import { fetchRunPage, fetchWaitingApprovals, type Run } from '../../pipelines';
import { getEntryTime, type InboxEntry, type SectionContent } from '../model/inboxEntry';

const FAILURE_WINDOW_DAYS = 7;
const MAX_FAILED_RUNS_PER_PROJECT = 20;

function compareNewestFirst(left: InboxEntry, right: InboxEntry): number {
  return Date.parse(getEntryTime(right)) - Date.parse(getEntryTime(left));
}

/** Joins the projects' entries. It rejects only when every project fails, which keeps the cached ones. */
async function fetchAcrossProjects(
  projects: string[],
  fetchContent: (project: string) => Promise<SectionContent>,
): Promise<SectionContent> {
  const results = await Promise.allSettled(projects.map(fetchContent));
  const contents = results.flatMap(result => (result.status === 'fulfilled' ? result.value : []));
  // A recent project may have been renamed or deleted since.
  const error = results
    .flatMap(result =>
      result.status === 'rejected' ? toApiError(result.reason) : (result.value.error ?? []),
    )
    .find(({ kind }) => kind !== 'notFound');

  if (error && contents.length === 0) {
    throw new RequestError(error);
  }
  return { entries: contents.flatMap(({ entries }) => entries).sort(compareNewestFirst), error };
}

export function fetchApprovalSection(
  client: HttpClient,
  context: OperationContext,
  projects: string[],
): Promise<SectionContent> {
  return fetchAcrossProjects(projects, async project => {
    const { approvals, error } = await fetchWaitingApprovals(client, project, context);
    return {
      entries: approvals.map(record => ({ kind: 'approval', record, reason: 'approval' })),
      error,
    };
  });
}

function isSameSeries(left: Run, right: Run): boolean {
  return left.pipelineId === right.pipelineId && left.sourceBranch === right.sourceBranch;
}

/** True when anyone's later run of the same pipeline and branch has passed. */
async function hasLaterSuccess(client: HttpClient, run: Run): Promise<boolean> {
  const { items } = await fetchRunPage(client, run.project, {
    definitions: run.pipelineId,
    branchName: run.sourceBranch,
    resultFilter: 'succeeded,partiallySucceeded',
    $top: 1,
  });
  return items.some(({ id }) => id > run.id);
}

export async function fetchFailedRunSection(
  client: HttpClient,
  context: OperationContext,
  projects: string[],
): Promise<SectionContent> {
  const user = await readCurrentUser(context);

  return fetchAcrossProjects(projects, async project => {
    const { items: failedRuns } = await fetchRunPage(client, project, {
      requestedFor: user.id,
      resultFilter: 'failed',
      minTime: subDays(Date.now(), FAILURE_WINDOW_DAYS).toISOString(),
      $top: MAX_FAILED_RUNS_PER_PROJECT,
    });
    const latestFailures = failedRuns.filter(
      run => run === failedRuns.find(other => isSameSeries(run, other)),
    );
    const fixedFlags = await Promise.all(latestFailures.map(run => hasLaterSuccess(client, run)));
    const unfixedRuns = latestFailures.filter((_run, index) => !fixedFlags[index]);
    return { entries: unfixedRuns.map(record => ({ kind: 'run', record, reason: 'failed' })) };
  });
}
