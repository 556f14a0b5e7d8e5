import {
  apiPath,
  createQueryFn,
  invalidateOnSuccess,
  type HttpClient,
} from '../../../../shared/api';
import { WORK_ITEM_LIST_TAG } from '../../api/tags';
import { getWorkItemPath, type WorkItemReference } from '../../api/workItemRequests';
import { workItemsApi } from '../../api/workItemsApi';

/** Moves the item to the project's recycle bin. */
async function deleteWorkItem(client: HttpClient, reference: WorkItemReference): Promise<null> {
  await client.delete(getWorkItemPath(reference));
  return null;
}

/** The service refuses a test case on the work item route, and keeps none in the recycle bin. */
async function deleteTestCase(client: HttpClient, reference: WorkItemReference): Promise<null> {
  await client.delete(apiPath`/${reference.project}/_apis/test/testcases/${reference.workItemId}`);
  return null;
}

async function restoreWorkItem(client: HttpClient, reference: WorkItemReference): Promise<null> {
  const path = apiPath`/${reference.project}/_apis/wit/recyclebin/${reference.workItemId}`;
  await client.patch(path, { isDeleted: false });
  return null;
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
