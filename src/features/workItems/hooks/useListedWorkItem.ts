import { useStore } from 'react-redux';
import { WORK_ITEM_LIST_TAG } from '../api/tags';
import { workItemsApi } from '../api/workItemsApi';
import type { WorkItem } from '../model/workItem';

interface WorkItemsApiState {
  api: ReturnType<typeof workItemsApi.reducer>;
}

function isWorkItem(value: object): value is WorkItem {
  return 'rev' in value && 'iterationPath' in value;
}

/** Searches at any depth, because each feature nests its work items in its own way. */
function findWorkItem(value: unknown, workItemId: number): WorkItem | undefined {
  if (typeof value !== 'object' || value === null) {
    return undefined;
  }
  if (isWorkItem(value)) {
    return value.id === workItemId ? value : undefined;
  }
  for (const child of Object.values(value)) {
    const workItem = findWorkItem(child, workItemId);
    if (workItem) {
      return workItem;
    }
  }
  return undefined;
}

function selectListedWorkItem(
  { api }: WorkItemsApiState,
  workItemId: number,
): WorkItem | undefined {
  return workItemsApi.util
    .selectInvalidatedBy({ api }, [WORK_ITEM_LIST_TAG])
    .flatMap(
      ({ queryCacheKey }) => findWorkItem(api.queries[queryCacheKey]?.data, workItemId) ?? [],
    )
    .sort((left, right) => right.rev - left.rev)[0];
}

/** Returns the newest copy of an item in the loaded lists, to show while its own query loads. */
export function useListedWorkItem(workItemId: number): WorkItem | undefined {
  const store = useStore<WorkItemsApiState>();
  return selectListedWorkItem(store.getState(), workItemId);
}
