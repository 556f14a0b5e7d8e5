import { getOffsetPage, toList } from '../../core/paging';
import { createRouter, getOrganization, PROJECT_API } from '../../core/routing';
import { ServiceError } from '../../core/serviceError';
import { getWorkItemType } from '../processes';
import { toWorkItemResponse } from '../responses';
import { createNotFoundError, getWorkItem, getWorkItemStore } from '../store';
import { saveRevision, toText, type WorkItem } from '../workItem';
import { attachmentRoutes } from './attachmentRoutes';
import { commentRoutes } from './commentRoutes';
import { listUpdates } from './updates';

function isTestCase({ project, fields }: WorkItem): boolean {
  const { category } = getWorkItemType(project, toText(fields['System.WorkItemType']));
  return category === 'Microsoft.TestCaseCategory';
}

export const detailRoutes = createRouter().route('/', attachmentRoutes).route('/', commentRoutes);

detailRoutes.get(`${PROJECT_API}/wit/workItems/:workItemId/updates`, context =>
  context.json(toList(getOffsetPage(context, listUpdates(getWorkItem(context))))),
);

detailRoutes.delete(`${PROJECT_API}/wit/workitems/:workItemId`, context => {
  const item = getWorkItem(context);
  if (isTestCase(item)) {
    const message = 'You cannot delete or restore test work items using this API.';
    throw new ServiceError(400, 'InvalidDeleteWorkItemCallException', message);
  }
  item.isDeleted = true;
  saveRevision(item, {}, context.var.user);
  return context.json({ id: item.id, code: 200, resource: toWorkItemResponse(item) });
});

detailRoutes.delete(`${PROJECT_API}/test/testcases/:workItemId`, context => {
  const item = getWorkItem(context);
  if (!isTestCase(item)) {
    throw createNotFoundError(item.id);
  }
  item.isDeleted = true;
  return context.body(null, 204);
});

detailRoutes.patch(`${PROJECT_API}/wit/recyclebin/:workItemId`, async context => {
  const id = Number(context.req.param('workItemId'));
  const item = getWorkItemStore(getOrganization(context)).get(id);
  if (!item?.isDeleted || isTestCase(item)) {
    throw createNotFoundError(id);
  }
  const { isDeleted } = await context.req.json<{ isDeleted?: boolean }>();
  if (isDeleted !== false) {
    throw new ServiceError(400, 'VssPropertyValidationException', 'isDeleted must be false.');
  }
  item.isDeleted = false;
  saveRevision(item, {}, context.var.user);
  return context.json({ id, code: 200, resource: toWorkItemResponse(item) });
});
