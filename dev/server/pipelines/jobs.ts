import type { Run, Task } from './types';

const LOG_IDS_PER_JOB = 50;
const LOG_IDS_PER_ATTEMPT = 10_000;

/** One attempt of one job. */
export interface Job {
  name: string;
  stageName?: string;
  order: number;
  attempt: number;
  tasks: Task[];
  /** The logs of its tasks have the following ids. */
  logId: number;
}

/** Returns every attempt of every job. The attempts of a job are adjacent, oldest first. */
export function listJobAttempts(run: Run): Job[] {
  return run.definition.stages
    .flatMap(stage => stage.jobs.map(({ name }) => ({ name, stageName: stage.name })))
    .flatMap((job, jobIndex) =>
      [...run.previousAttempts, run.tasks]
        .map(tasks => tasks.filter(task => task.jobName === job.name))
        .filter(tasks => tasks.length > 0)
        .map((tasks, attemptIndex) => ({
          ...job,
          order: jobIndex + 1,
          attempt: attemptIndex + 1,
          tasks,
          logId: attemptIndex * LOG_IDS_PER_ATTEMPT + jobIndex * LOG_IDS_PER_JOB + 1,
        })),
    );
}

export function getTaskLogId(job: Job, taskIndex: number): number {
  return job.logId + taskIndex + 1;
}

export function hasStarted(tasks: Task[]): boolean {
  return tasks.some(task => task.startedAt);
}

/** The service publishes the log of a task or a job only when it has finished. */
export function hasLog(tasks: Task[]): boolean {
  return hasStarted(tasks) && tasks.every(task => task.result);
}
