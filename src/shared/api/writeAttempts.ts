import { toApiError, type ApiErrorKind } from './apiError';
import type { OperationContext } from './baseApi';
import { readCurrentUser } from './currentUserApi';
import type { HttpClient } from './httpTypes';
import type { Identity } from './identity';

/** A write that adds a record. The service has no idempotency keys, so a repeat would add another. */
export interface RetriableWrite {
  /** When earlier requests for this write were sent, in epoch milliseconds of the device. */
  attemptTimes?: number[];
}

interface CreateOperations<Result> {
  createRecord: () => Promise<Result>;
  /** Returns the recent records whose content equals that of the write. */
  fetchEqualRecords: () => Promise<{ record: Result; author: Identity; createdDate: string }[]>;
}

interface ChangeOperations<Result> {
  applyChange: () => Promise<Result>;
  /** Reads the record. Returns undefined unless it is already in the requested state. */
  fetchAppliedResult: () => Promise<Result | undefined>;
}

const REFUSAL_KINDS: ApiErrorKind[] = ['badRequest', 'conflict', 'notFound'];
/** The Date header has whole seconds, and the service's hosts have separate clocks. */
const MAX_CLOCK_SKEW_MS = 5000;
const MAX_CREATE_DURATION_MS = 120_000;

export function isResultOfAttempt(
  client: HttpClient,
  createdDate: string,
  attemptTimes: number[],
): boolean {
  return attemptTimes
    .map(attemptTime => Date.parse(createdDate) - client.toServiceTime(attemptTime))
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
      author.id === user.id && isResultOfAttempt(context.scope.client, createdDate, attemptTimes),
  );
  return created ? created.record : createRecord();
}

/**
 * Sends a write that the service refuses to repeat. A refusal counts as success when the change is
 * in effect, as after an attempt whose response was lost.
 */
export async function applyChangeOnce<Result>({
  applyChange,
  fetchAppliedResult,
}: ChangeOperations<Result>): Promise<Result> {
  try {
    return await applyChange();
  } catch (error) {
    const isRefused = REFUSAL_KINDS.includes(toApiError(error).kind);
    // If the check itself fails, the refusal stands.
    const result = isRefused ? await fetchAppliedResult().catch(() => undefined) : undefined;
    if (result === undefined) {
      throw error;
    }
    return result;
  }
}

/** Deletes a record. A refusal counts as success when `fetchRecord` no longer finds it. */
export function deleteRecordOnce(
  deleteRecord: () => Promise<unknown>,
  fetchRecord: () => Promise<unknown>,
): Promise<null> {
  return applyChangeOnce({
    applyChange: () => deleteRecord().then(() => null),
    fetchAppliedResult: () =>
      fetchRecord().then(
        record => (record ? undefined : null),
        error => (toApiError(error).kind === 'notFound' ? null : undefined),
      ),
  });
}
