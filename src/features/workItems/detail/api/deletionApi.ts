import {
  apiPath,
  createQueryFn,
  invalidateOnSuccess,
  type HttpClient,
} from '../../../../shared/api';
import { WORK_ITEM_LIST_TAG } from '../../api/tags';
import { getWorkItemPath, type WorkItemRef } from '../../api/workItemRequests';
import { workItemsApi } from '../../api/workItemsApi';

/** Moves the item to the project's recycle bin. */
async function deleteWorkItem(client: HttpClient, ref: WorkItemRef): Promise<null> {
  await client.delete(getWorkItemPath(ref));
  return null;
}

/** The service refuses a test case on the work item route, and keeps none in the recycle bin. */
async function deleteTestCase(client: HttpClient, ref: WorkItemRef): Promise<null> {
  await client.delete(apiPath`/${ref.project}/_apis/test/testcases/${ref.workItemId}`);
  return null;
}

async function restoreWorkItem(client: HttpClient, ref: WorkItemRef): Promise<null> {
  const path = apiPath`/${ref.project}/_apis/wit/recyclebin/${ref.workItemId}`;
  await client.patch(path, { isDeleted: false });
  return null;
}

export const { useDeleteWorkItemMutation, useDeleteTestCaseMutation, useRestoreWorkItemMutation } =
  workItemsApi.injectEndpoints({
    endpoints: build => ({
      deleteWorkItem: build.mutation<null, WorkItemRef>({
        queryFn: createQueryFn(deleteWorkItem),
        invalidatesTags: invalidateOnSuccess(() => [WORK_ITEM_LIST_TAG]),
      }),
      deleteTestCase: build.mutation<null, WorkItemRef>({
        queryFn: createQueryFn(deleteTestCase),
        invalidatesTags: invalidateOnSuccess(() => [WORK_ITEM_LIST_TAG]),
      }),
      restoreWorkItem: build.mutation<null, WorkItemRef>({
        queryFn: createQueryFn(restoreWorkItem),
        invalidatesTags: invalidateOnSuccess(() => [WORK_ITEM_LIST_TAG, 'WorkItem' as const]),
      }),
    }),
  });
