import logsFixture from '../fixtures/pipelines/logs.json';
import type { Definition, Failure, Run, Task } from './types';

const LOGS: Record<string, string[]> = logsFixture;
const INITIALIZE_TASK = { name: 'Initialize job', seconds: 3, log: 'initialize' };
const FINALIZE_TASK = { name: 'Finalize Job', seconds: 1, log: 'finalize' };

/** `runId` varies the durations, so that runs of one pipeline differ. */
export function createTasks({ stages }: Definition, runId: number): Task[] {
  const millisecondsPerSecond = 900 + ((runId * 37) % 200);
  return stages.flatMap(stage =>
    stage.jobs.flatMap(job =>
      [INITIALIZE_TASK, ...job.tasks, FINALIZE_TASK].map(({ name, seconds, log }) => ({
        stageName: stage.name,
        jobName: job.name,
        name,
        durationMs: seconds * millisecondsPerSecond,
        logLines: LOGS[log] ?? [],
      })),
    ),
  );
}

export function isApprovalStage({ definition }: Run, stageName: string | undefined): boolean {
  return definition.stages.some(stage => stage.needsApproval && stage.name === stageName);
}

function getRunningTask(run: Run): Task | undefined {
  return run.tasks.find(task => task.startedAt && !task.result);
}

/** A fixture's task ends after its duration. A task that ends on request ends no later than now. */
function getFinishTime({ startedAt = 0, durationMs }: Task): number {
  return Math.min(startedAt + durationMs, Date.now());
}

/** Completes `run`. The running task gets `result`, and the tasks after it are skipped. */
export function stopRun(run: Run, result: 'failed' | 'canceled', time?: number): void {
  const runningTask = getRunningTask(run);
  const finishedAt = time ?? (runningTask ? getFinishTime(runningTask) : Date.now());
  if (runningTask) {
    Object.assign(runningTask, { result, finishedAt });
  }
  run.tasks.forEach(task => (task.result ??= 'skipped'));
  if (run.approval?.status === 'pending') {
    run.approval.status = 'canceled';
  }
  Object.assign(run, { status: 'completed', result, finishedAt });
}

/** Starts the next task, unless its stage awaits approval. Completes a run that has none left. */
export function startNextTask(run: Run, time = Date.now()): void {
  const task = run.tasks.find(({ result }) => !result);
  run.status = 'inProgress';
  run.startedAt ??= time;

  if (!task) {
    Object.assign(run, { status: 'completed', result: 'succeeded', finishedAt: time });
  } else if (isApprovalStage(run, task.stageName) && run.approval?.status !== 'approved') {
    run.approval = { status: 'pending', createdAt: time };
  } else {
    task.startedAt ??= time;
  }
}

/** Lets tasks succeed until `taskName` is running, an approval is pending or the run completes. */
export function advanceRun(run: Run, taskName?: string): void {
  if (run.status === 'notStarted') {
    startNextTask(run, run.queuedAt);
  }
  for (let task = getRunningTask(run); task && task.name !== taskName; task = getRunningTask(run)) {
    task.result = 'succeeded';
    task.finishedAt = getFinishTime(task);
    startNextTask(run, task.finishedAt);
  }
}

export function failRun(run: Run, failure: Failure): void {
  advanceRun(run, failure.task);
  const task = getRunningTask(run);
  if (!task) {
    throw new Error(`Run ${run.id} has no unfinished task named "${failure.task}".`);
  }
  task.logLines = failure.log;
  run.tests = failure.tests;
  stopRun(run, 'failed');
}

/** Starts the failed job again, followed by the jobs that its failure skipped. */
export function retryRun(run: Run, time = Date.now()): void {
  const failedJobName = run.tasks.find(task => task.result === 'failed')?.jobName;
  run.previousAttempts.push(run.tasks.filter(task => task.jobName === failedJobName));
  run.tasks = createTasks(run.definition, run.id).map((newTask, index) => {
    const task = run.tasks[index];
    return task?.result === 'succeeded' && task.jobName !== failedJobName ? task : newTask;
  });
  Object.assign(run, { result: undefined, finishedAt: undefined, tests: undefined });
  startNextTask(run, time);
}

/** Leaves a transient status. It is called after a read, so a client sees each status once. */
export function settleRun(run: Run): void {
  if (run.status === 'notStarted') {
    startNextTask(run);
  } else if (run.status === 'cancelling') {
    stopRun(run, 'canceled', Date.now());
  }
}
