import { getOffsetPage, toList } from '../../core/paging';
import { createRouter, getOrganization, PROJECT_API } from '../../core/routing';
import { ServiceError } from '../../core/serviceError';
import { toWorkItemResponse } from '../responses';
import { createNotFoundError, getWorkItem, getWorkItemStore } from '../store';
import { saveRevision } from '../workItem';
import { attachmentRoutes } from './attachmentRoutes';
import { commentRoutes } from './commentRoutes';
import { listUpdates } from './updates';

export const detailRoutes = createRouter().route('/', attachmentRoutes).route('/', commentRoutes);

detailRoutes.get(`${PROJECT_API}/wit/workItems/:workItemId/updates`, context =>
  context.json(toList(getOffsetPage(context, listUpdates(getWorkItem(context))))),
);

detailRoutes.delete(`${PROJECT_API}/wit/workitems/:workItemId`, context => {
  const item = getWorkItem(context);
  item.isDeleted = true;
  saveRevision(item, {}, context.var.user);
  return context.json({ id: item.id, code: 200, resource: toWorkItemResponse(item) });
});

detailRoutes.patch(`${PROJECT_API}/wit/recyclebin/:workItemId`, async context => {
  const id = Number(context.req.param('workItemId'));
  const item = getWorkItemStore(getOrganization(context)).get(id);
  if (!item?.isDeleted) {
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
