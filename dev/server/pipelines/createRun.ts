import { createTasks } from './execution';
import type { Definition, Run } from './types';

const FIRST_RUN_ID = 2001;

export type RunOptions = Pick<Run, 'sourceBranch' | 'sourceVersion' | 'requestedFor'> &
  Partial<Pick<Run, 'reason' | 'queuedAt' | 'triggerInfo' | 'parameters' | 'templateParameters'>>;

/** Appends a run that has not started to `runs`, which holds all the runs of an organization. */
export function createRun(runs: Run[], definition: Definition, options: RunOptions): Run {
  const { queuedAt = Date.now(), reason = 'manual' } = options;
  const id = FIRST_RUN_ID + runs.length;
  const date = new Date(queuedAt).toISOString().slice(0, 10).replaceAll('-', '');
  const sameDayRuns = runs.filter(
    run => run.definition === definition && run.buildNumber.startsWith(date),
  );
  const run: Run = {
    ...options,
    id,
    definition,
    buildNumber: `${date}.${sameDayRuns.length + 1}`,
    status: 'notStarted',
    reason,
    queuedAt,
    tasks: createTasks(definition, id),
    previousAttempts: [],
  };
  runs.push(run);
  return run;
}

export function getPullRequestTrigger({ id, title }: { id: number; title: string }) {
  return {
    reason: 'pullRequest',
    sourceBranch: `refs/pull/${id}/merge`,
    triggerInfo: { 'pr.number': String(id), 'pr.title': title },
  };
}
