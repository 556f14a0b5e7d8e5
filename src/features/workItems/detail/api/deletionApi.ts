import {
  apiPath,
  applyChangeOnce,
  createQueryFn,
  deleteRecordOnce,
  invalidateOnSuccess,
  type HttpClient,
} from '../../../../shared/api';
import { WORK_ITEM_LIST_TAG } from '../../api/tags';
import { fetchWorkItem, getWorkItemPath, type WorkItemReference } from '../../api/workItemRequests';
import { workItemsApi } from '../../api/workItemsApi';

/** Moves the item to the project's recycle bin. */
function deleteWorkItem(client: HttpClient, reference: WorkItemReference): Promise<null> {
  return deleteRecordOnce(
    () => client.delete(getWorkItemPath(reference)),
    () => fetchWorkItem(client, reference),
  );
}

/** The service refuses a test case on the work item route, and keeps none in the recycle bin. */
function deleteTestCase(client: HttpClient, reference: WorkItemReference): Promise<null> {
  const path = apiPath`/${reference.project}/_apis/test/testcases/${reference.workItemId}`;
  return deleteRecordOnce(
    () => client.delete(path),
    () => fetchWorkItem(client, reference),
  );
}

function restoreWorkItem(client: HttpClient, reference: WorkItemReference): Promise<null> {
  const path = apiPath`/${reference.project}/_apis/wit/recyclebin/${reference.workItemId}`;
  return applyChangeOnce({
    applyChange: () => client.patch(path, { isDeleted: false }).then(() => null),
    fetchAppliedResult: () => fetchWorkItem(client, reference).then(() => null),
  });
}

export const { useDeleteWorkItemMutation, useDeleteTestCaseMutation, useRestoreWorkItemMutation } =
  workItemsApi.injectEndpoints({
    endpoints: build => ({
      deleteWorkItem: build.mutation<null, WorkItemReference>({
        queryFn: createQueryFn(deleteWorkItem),
        invalidatesTags: invalidateOnSuccess(() => [WORK_ITEM_LIST_TAG]),
      }),
      deleteTestCase: build.mutation<null, WorkItemReference>({
        queryFn: createQueryFn(deleteTestCase),
        invalidatesTags: invalidateOnSuccess(() => [WORK_ITEM_LIST_TAG]),
      }),
      restoreWorkItem: build.mutation<null, WorkItemReference>({
        queryFn: createQueryFn(restoreWorkItem),
        invalidatesTags: invalidateOnSuccess(() => [WORK_ITEM_LIST_TAG, 'WorkItem' as const]),
      }),
    }),
  });
