import { createGuid } from '../core/guid';
import { isApprovalStage } from './execution';
import { getTaskLogId, hasLog, hasStarted, listJobAttempts, type Job } from './jobs';
import { getTaskOutput } from './logs';
import { toIsoTime } from './responses';
import type { Run, Task } from './types';

/** A parent takes the first of these results that one of its tasks has. */
const RESULT_PRECEDENCE = ['failed', 'canceled', 'succeededWithIssues', 'succeeded', 'skipped'];

const CHECKPOINT_RESULTS: Partial<Record<string, string>> = {
  approved: 'succeeded',
  rejected: 'failed',
  canceled: 'canceled',
};

function createRecordId(run: Run, ...names: (string | number | undefined)[]): string {
  return createGuid(['record', run.id, ...names].join('/'));
}

/** An approval has the id of its timeline record. */
export function getApprovalId(run: Run): string {
  return createRecordId(run, 'approval');
}

function summarizeTasks(tasks: Task[]) {
  const isFinished = tasks.every(task => task.result);
  const unfinishedState = hasStarted(tasks) ? 'inProgress' : 'pending';
  const result = RESULT_PRECEDENCE.find(candidate => tasks.some(task => task.result === candidate));
  const finishedAt = tasks.findLast(task => task.finishedAt)?.finishedAt;
  return {
    state: isFinished ? 'completed' : unfinishedState,
    result: isFinished ? result : null,
    startTime: toIsoTime(tasks[0]?.startedAt) ?? null,
    finishTime: (isFinished && toIsoTime(finishedAt)) || null,
  };
}

function listIssues(task: Task) {
  return getTaskOutput(task).flatMap((line, index) => {
    const [, type, message] = /^##\[(error|warning)\](.*)/.exec(line) ?? [];
    return type ? [{ type, message, data: { logFileLineNumber: String(index + 1) } }] : [];
  });
}

function createJobRecords(run: Run, job: Job): object[] {
  const { name, stageName, order, attempt, tasks } = job;
  const phaseId = createRecordId(run, 'phase', name, attempt);
  const jobId = createRecordId(run, 'job', name, attempt);
  const previousAttempts = Array.from({ length: attempt - 1 }, (_, index) => ({
    attempt: index + 1,
    timelineId: createRecordId(run, 'timeline', name, index + 1),
    recordId: createRecordId(run, 'job', name, index + 1),
  }));
  const summary = { ...summarizeTasks(tasks), name, attempt, previousAttempts };
  // In a classic pipeline, this parent is not among the records.
  const phase = {
    ...summary,
    type: 'Phase',
    id: phaseId,
    parentId: createRecordId(run, 'stage', stageName),
    order,
  };
  if (!hasStarted(tasks)) {
    return [phase];
  }

  return [
    phase,
    {
      ...summary,
      type: 'Job',
      id: jobId,
      parentId: phaseId,
      order: 1,
      log: hasLog(tasks) ? { id: job.logId } : null,
    },
    ...tasks.map((task, index) => ({
      ...summarizeTasks([task]),
      type: 'Task',
      id: createRecordId(run, jobId, index),
      parentId: jobId,
      name: task.name,
      order: index + 1,
      attempt,
      ...(hasLog([task])
        ? { log: { id: getTaskLogId(job, index) }, issues: listIssues(task) }
        : { log: null }),
    })),
  ];
}

function createStageRecords(run: Run, name: string, order: number): object[] {
  const id = createRecordId(run, 'stage', name);
  const tasks = run.tasks.filter(task => task.stageName === name);
  const stage = { ...summarizeTasks(tasks), type: 'Stage', id, parentId: null, name, order };
  if (!run.approval || !isApprovalStage(run, name)) {
    return [stage];
  }

  const result = CHECKPOINT_RESULTS[run.approval.status] ?? null;
  const progress = { state: result ? 'completed' : 'inProgress', result };
  const checkpointId = createRecordId(run, 'checkpoint');
  return [
    stage,
    { ...progress, type: 'Checkpoint', name: 'Checkpoint', id: checkpointId, parentId: id },
    {
      ...progress,
      type: 'Checkpoint.Approval',
      name: 'Checkpoint.Approval',
      id: getApprovalId(run),
      parentId: checkpointId,
    },
  ];
}

/** Returns the records of the latest attempts, with children before their parents. */
export function listTimelineRecords(run: Run): object[] {
  const latestJobs = listJobAttempts(run).filter(
    (job, index, jobs) => jobs[index + 1]?.name !== job.name,
  );
  return [
    ...run.definition.stages.flatMap(({ name }, index) =>
      name ? createStageRecords(run, name, index + 1) : [],
    ),
    ...latestJobs.flatMap(job => createJobRecords(run, job)),
  ].reverse();
}

export function listAttemptRecords(run: Run, timelineId: string): object[] {
  return listJobAttempts(run)
    .filter(({ name, attempt }) => createRecordId(run, 'timeline', name, attempt) === timelineId)
    .flatMap(job => createJobRecords(run, job));
}
