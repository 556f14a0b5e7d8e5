import { useRef, useState } from 'react';
import { toApiError, useApiDispatch } from '../../../shared/api';
import { createTaskQueue, type EnqueueTask } from '../../../shared/utils/createTaskQueue';
import {
  useUpdateWorkItemMutation,
  WORK_ITEM_LIST_TAG,
  workItemsApi,
  type FieldChanges,
  type WorkItem,
} from '../../workItems';

export type SaveFields = (workItem: WorkItem, fields: FieldChanges) => Promise<void>;

/**
 * Edits the items of a list. Saves of one item run in order, each with the revision that the
 * previous one returned. `workItems` shows each saved item until `listedItems` has caught up.
 */
export function useWorkItemSaves(listedItems: WorkItem[]) {
  const dispatch = useApiDispatch();
  const [updateWorkItem] = useUpdateWorkItemMutation();
  const [savedItems, setSavedItems] = useState<Record<number, WorkItem>>({});
  const savedRevsRef = useRef(new Map<number, number>());
  const queuesRef = useRef(new Map<number, EnqueueTask>());

  async function sendUpdate({ id, project, rev: listedRev }: WorkItem, fields: FieldChanges) {
    const rev = Math.max(listedRev, savedRevsRef.current.get(id) ?? 0);
    const savedItem = await updateWorkItem({ project, workItemId: id, rev, fields }).unwrap();
    savedRevsRef.current.set(id, savedItem.rev);
    setSavedItems(current => ({ ...current, [id]: savedItem }));
  }

  function reloadAfterConflict(error: unknown): never {
    if (toApiError(error).kind === 'conflict') {
      dispatch(workItemsApi.util.invalidateTags([WORK_ITEM_LIST_TAG]));
    }
    throw error;
  }

  const saveFields: SaveFields = (workItem, fields) => {
    const enqueueTask = queuesRef.current.get(workItem.id) ?? createTaskQueue();
    queuesRef.current.set(workItem.id, enqueueTask);
    return enqueueTask(() => sendUpdate(workItem, fields)).catch(reloadAfterConflict);
  };

  const workItems = listedItems.map(listedItem => {
    const savedItem = savedItems[listedItem.id];
    return savedItem && savedItem.rev > listedItem.rev ? savedItem : listedItem;
  });
  return { workItems, saveFields };
}
