import { defineStore, type Organization, type Project } from '../core/organizations';
import { getOrganization, type RouteContext } from '../core/routing';
import { ServiceError } from '../core/serviceError';
import { createDemoItems } from './demoItems';
import type { WorkItem } from './workItem';

const FIRST_WORK_ITEM_ID = 101;

/** Every work item of an organization by id, including deleted ones. */
export const getWorkItemStore = defineStore(createDemoItems);

export function getNextWorkItemId(organization: Organization): number {
  const ids = [...getWorkItemStore(organization).keys()];
  return ids.reduce((nextId, id) => Math.max(nextId, id + 1), FIRST_WORK_ITEM_ID);
}

export function listOrganizationWorkItems(organization: Organization): WorkItem[] {
  return [...getWorkItemStore(organization).values()].filter(item => !item.isDeleted);
}

export function listWorkItems(project: Project): WorkItem[] {
  return listOrganizationWorkItems(project.organization).filter(item => item.project === project);
}

export function findWorkItem(organization: Organization, id: number): WorkItem | undefined {
  const item = getWorkItemStore(organization).get(id);
  return item?.isDeleted ? undefined : item;
}

export function createNotFoundError(id: number): ServiceError {
  const message = `TF401232: Work item ${id} does not exist, or you do not have permissions to read it.`;
  return new ServiceError(404, 'WorkItemUnauthorizedAccessException', message);
}

/** Returns the item that the route parameter `workItemId` names. */
export function getWorkItem(context: RouteContext): WorkItem {
  const id = Number(context.req.param('workItemId'));
  const item = findWorkItem(getOrganization(context), id);
  if (!item) {
    throw createNotFoundError(id);
  }
  return item;
}
