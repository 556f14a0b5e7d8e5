import {
  createQueryFn,
  invalidateOnSuccess,
  type HttpClient,
  type OperationContext,
} from '../../../shared/api';
import type { WorkItemDetail } from '../model/workItem';
import { createWorkItem, type NewWorkItem } from './createWorkItem';
import { getTag, taggedApi, WORK_ITEM_LIST_TAG } from './tags';
import { updateWorkItem } from './updateWorkItem';
import { fetchWorkItem, type WorkItemReference } from './workItemRequests';
import type { WorkItemUpdate } from './workItemWrites';

export const workItemsApi = taggedApi.injectEndpoints({
  endpoints: build => ({
    getWorkItem: build.query<WorkItemDetail, WorkItemReference>({
      queryFn: createQueryFn(fetchWorkItem),
      // One entry per item, whether a caller has its project's name or GUID.
      serializeQueryArgs: ({ queryArgs }) => queryArgs.workItemId,
      providesTags: (_result, _error, { workItemId }) => [getTag('WorkItem', { workItemId })],
    }),
  }),
});

/** Returns a `queryFn` that also shows the saved item at once, with what the rules changed. */
export function createSaveFn<Argument>(
  saveWorkItem: (
    client: HttpClient,
    argument: Argument,
    context: OperationContext,
  ) => Promise<WorkItemDetail>,
) {
  return createQueryFn(async (client, argument: Argument, context) => {
    const value = await saveWorkItem(client, argument, context);
    const arg = { project: value.project, workItemId: value.id };
    context.dispatch(
      workItemsApi.util.upsertQueryEntries([{ endpointName: 'getWorkItem', arg, value }], {
        ignoreEarlierFetches: true,
      }),
    );
    return value;
  });
}

export const { useGetWorkItemQuery, useCreateWorkItemMutation, useUpdateWorkItemMutation } =
  workItemsApi.injectEndpoints({
    endpoints: build => ({
      createWorkItem: build.mutation<WorkItemDetail, NewWorkItem>({
        queryFn: createSaveFn(createWorkItem),
        invalidatesTags: invalidateOnSuccess(({ parentId }) =>
          parentId
            ? [WORK_ITEM_LIST_TAG, getTag('WorkItem', { workItemId: parentId })]
            : [WORK_ITEM_LIST_TAG],
        ),
      }),
      updateWorkItem: build.mutation<WorkItemDetail, WorkItemUpdate>({
        queryFn: createSaveFn(updateWorkItem),
        invalidatesTags: invalidateOnSuccess(({ workItemId }) => [
          WORK_ITEM_LIST_TAG,
          getTag('WorkItem', { workItemId }),
        ]),
      }),
    }),
  });
