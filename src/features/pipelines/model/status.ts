/** The state of a run, stage, job or task as the user sees it: its result once it has one. */
export type DisplayStatus =
  | 'queued'
  | 'pending'
  | 'waiting'
  | 'running'
  | 'cancelling'
  | 'succeeded'
  | 'partiallySucceeded'
  | 'failed'
  | 'canceled'
  | 'skipped';

const UNFINISHED_STATUSES: DisplayStatus[] = [
  'queued',
  'pending',
  'waiting',
  'running',
  'cancelling',
];

export function isUnfinished(status: DisplayStatus): boolean {
  return UNFINISHED_STATUSES.includes(status);
}
