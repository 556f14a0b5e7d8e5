import type { OperationContext } from './baseApi';
import { readCurrentUser } from './currentUserApi';
import type { Identity } from './identity';

/** A write that adds a record. The service has no idempotency keys, so a repeat would add another. */
export interface RetriableWrite {
  /** When earlier requests for this write were sent, in epoch milliseconds. */
  attemptTimes?: number[];
}

interface CreateOperations<Result> {
  createRecord: () => Promise<Result>;
  /** Returns the recent records whose content equals that of the write. */
  fetchEqualRecords: () => Promise<{ record: Result; author: Identity; createdDate: string }[]>;
}

const MAX_CLOCK_SKEW_MS = 5000;
const MAX_CREATE_DURATION_MS = 120_000;

export function isResultOfAttempt(createdDate: string, attemptTimes: number[]): boolean {
  return attemptTimes
    .map(attemptTime => Date.parse(createdDate) - attemptTime)
    .some(delayMs => delayMs > -MAX_CLOCK_SKEW_MS && delayMs < MAX_CREATE_DURATION_MS);
}

/** Creates the record, unless an earlier attempt has created it and lost only its response. */
export async function createRecordOnce<Result>(
  context: OperationContext,
  { attemptTimes = [] }: RetriableWrite,
  { createRecord, fetchEqualRecords }: CreateOperations<Result>,
): Promise<Result> {
  if (attemptTimes.length === 0) {
    return createRecord();
  }
  const [user, candidates] = await Promise.all([readCurrentUser(context), fetchEqualRecords()]);
  const created = candidates.find(
    ({ author, createdDate }) =>
      author.id === user.id && isResultOfAttempt(createdDate, attemptTimes),
  );
  return created ? created.record : createRecord();
}
