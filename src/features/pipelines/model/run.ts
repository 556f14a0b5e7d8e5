import type { Identity } from '../../../shared/api';
import type { DisplayStatus } from './status';

export type RunResult = 'succeeded' | 'partiallySucceeded' | 'failed' | 'canceled';
export type RunTrigger = 'manual' | 'push' | 'pullRequest' | 'schedule' | 'pipeline' | 'other';

/** `rerun` queues a new run. `retry` repeats the failed jobs within the same run. */
export type RunAction = 'cancel' | 'rerun' | 'retry';

export interface SourceRepository {
  id: string;
  /** False for GitHub, Bitbucket and TFVC, whose commits and pull requests the app cannot open. */
  isAzureGit: boolean;
}

export interface RunReference {
  project: string;
  runId: number;
}

export interface Run {
  id: number;
  buildNumber: string;
  project: string;
  pipelineId: number;
  pipelineName: string;
  status: 'notStarted' | 'inProgress' | 'cancelling' | 'completed';
  result: RunResult | null;
  trigger: RunTrigger;
  /** The commit's subject or the pull request's title. Manual and scheduled runs have none. */
  message?: string;
  repository?: SourceRepository;
  /** A full ref, such as `refs/heads/main` or `refs/pull/41/merge`. */
  sourceBranch: string;
  sourceVersion?: string;
  requestedFor: Identity;
  queueTime: string;
  startTime?: string;
  finishTime?: string;
  /** Why the run could not start. */
  validationErrors: string[];
}

export function getRunReference(run: Run): RunReference {
  return { project: run.project, runId: run.id };
}

export interface RunDetailParams extends RunReference {
  /** Shown until the run has loaded, if no loaded run list has it. */
  placeholder?: Run;
}

export function getRunDetailParams(run: Run): RunDetailParams {
  return { ...getRunReference(run), placeholder: run };
}

export function getRunStatus({ status, result }: Run): DisplayStatus {
  switch (status) {
    case 'notStarted':
      return 'queued';
    case 'inProgress':
      return 'running';
    case 'cancelling':
      return 'cancelling';
    case 'completed':
      return result ?? 'skipped';
  }
}

export function isRunActive(run: Run | undefined): boolean {
  return run !== undefined && run.status !== 'completed';
}

export function getAvailableActions({ status, result, validationErrors }: Run): RunAction[] {
  if (status !== 'completed') {
    return status === 'cancelling' ? [] : ['cancel'];
  }
  // A run that failed validation has no jobs to retry.
  return result === 'failed' && validationErrors.length === 0 ? ['rerun', 'retry'] : ['rerun'];
}
