import { baseApi } from '../../../shared/api';

/** Provided by every list of runs. Starting, canceling or retrying a run invalidates it. */
export const RUN_LIST_TAG = 'RunList';

/** Provided by every list of approvals. A decision invalidates it. */
export const APPROVAL_LIST_TAG = 'ApprovalList';

export const taggedApi = baseApi.enhanceEndpoints({
  addTagTypes: ['Run', RUN_LIST_TAG, APPROVAL_LIST_TAG],
});

/** The `providesTags` callback of a query whose result changes as the run advances. */
export function provideRunTag(_result: unknown, _error: unknown, { runId }: { runId: number }) {
  return [{ type: 'Run' as const, id: runId }];
}

/** Returns the tags of everything that an action on the run with `runId` can change. */
export function getRunChangeTags({ runId }: { runId?: number }) {
  return [
    { type: 'Run', id: runId } as const,
    { type: RUN_LIST_TAG } as const,
    { type: APPROVAL_LIST_TAG } as const,
  ];
}
