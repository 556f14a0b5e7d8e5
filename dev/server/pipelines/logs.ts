import { getTaskLogId, hasLog, listJobAttempts } from './jobs';
import type { Run, Task } from './types';

interface Log {
  id: number;
  tasks: Task[];
}

export function getTaskOutput({ name, logLines, result }: Task): string[] {
  const body =
    result === 'canceled'
      ? [...logLines.slice(0, 1), '##[error]The operation was canceled.']
      : logLines;
  return [`##[section]Starting: ${name}`, ...body, `##[section]Finishing: ${name}`];
}

export function listLogs(run: Run): Log[] {
  return listJobAttempts(run)
    .flatMap(job => [
      { id: job.logId, tasks: job.tasks },
      ...job.tasks.map((task, index) => ({ id: getTaskLogId(job, index), tasks: [task] })),
    ])
    .filter(({ tasks }) => hasLog(tasks))
    .map(({ id, tasks }) => ({ id, tasks: tasks.filter(task => task.startedAt) }));
}

export function countLogLines({ tasks }: Log): number {
  return tasks.reduce((sum, task) => sum + getTaskOutput(task).length, 0);
}

/** Spreads the timestamps of each task's lines over its duration. */
export function readLogLines({ tasks }: Log): string[] {
  return tasks.flatMap(task => {
    const { startedAt = 0, finishedAt = 0 } = task;
    return getTaskOutput(task).map((line, index, lines) => {
      const time = new Date(startedAt + ((finishedAt - startedAt) * index) / lines.length);
      return `${time.toISOString().replace('Z', '0000Z')} ${line}`;
    });
  });
}
