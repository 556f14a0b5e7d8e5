import { invalidateOnSuccess, type HttpClient } from '../../../../shared/api';
import { WORK_ITEM_LIST_TAG } from '../../api/tags';
import { fetchWorkItem, type WorkItemReference } from '../../api/workItemRequests';
import { createSaveFn, workItemsApi } from '../../api/workItemsApi';
import { patchWorkItem } from '../../api/workItemWrites';
import type { WorkItemDetail, WorkItemRelation } from '../../model/workItem';

interface RelationRemoval extends WorkItemReference {
  relation: WorkItemRelation;
}

/** The service removes a relation by its index, so this reads the current list first. */
async function removeRelation(
  client: HttpClient,
  { relation, ...reference }: RelationRemoval,
): Promise<WorkItemDetail> {
  const workItem = await fetchWorkItem(client, reference);
  const index = workItem.relations.findIndex(
    ({ rel, url }) => rel === relation.rel && url === relation.url,
  );
  if (index === -1) {
    return workItem;
  }
  return patchWorkItem(client, {
    ...reference,
    rev: workItem.rev,
    operations: [{ op: 'remove', path: `/relations/${index}` }],
  });
}

export const { useRemoveWorkItemRelationMutation } = workItemsApi.injectEndpoints({
  endpoints: build => ({
    removeWorkItemRelation: build.mutation<WorkItemDetail, RelationRemoval>({
      queryFn: createSaveFn(removeRelation),
      // A link also changes the item at the other end.
      invalidatesTags: invalidateOnSuccess(() => [WORK_ITEM_LIST_TAG, 'WorkItem' as const]),
    }),
  }),
});
