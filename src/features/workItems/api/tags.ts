import { baseApi } from '../../../shared/api';

/** Provided by every list of work items, and invalidated by every save. */
export const WORK_ITEM_LIST_TAG = 'WorkItemList' as const;

export const taggedApi = baseApi.enhanceEndpoints({
  addTagTypes: [WORK_ITEM_LIST_TAG, 'WorkItem', 'WorkItemComments'],
});

export function getTag(
  type: 'WorkItem' | 'WorkItemComments',
  { workItemId }: { workItemId: number },
) {
  return { type, id: workItemId };
}
