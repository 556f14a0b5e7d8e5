import {
  apiPath,
  isResultOfAttempt,
  type HttpClient,
  type OperationContext,
  type RetriableWrite,
} from '../../../shared/api';
import { FIELD } from '../model/fieldNames';
import { LINK_RELATIONS } from '../model/linkTypes';
import { quoteWiqlString } from '../model/wiql';
import type { FieldChanges, WorkItem, WorkItemDetail } from '../model/workItem';
import { mapWorkItemDetail, type WorkItemResponse } from './workItemMappers';
import { fetchWorkItemIds, fetchWorkItems } from './workItemRequests';
import {
  createLinkOperation,
  patchWorkItem,
  toFieldOperations,
  WRITE_OPTIONS,
} from './workItemWrites';

export interface NewWorkItem extends RetriableWrite {
  project: string;
  type: string;
  fields: FieldChanges;
  parentId?: number;
}

/** Returns the item that an earlier attempt created although its response never arrived. */
async function findCreatedItem(
  client: HttpClient,
  { project, type, fields, parentId, attemptTimes }: NewWorkItem,
): Promise<WorkItem | undefined> {
  if (!attemptTimes) {
    return undefined;
  }
  const wiql = `SELECT [System.Id] FROM WorkItems
    WHERE [${FIELD.project}] = @project AND [System.CreatedBy] = @Me
      AND [${FIELD.type}] = ${quoteWiqlString(type)}
      AND [${FIELD.title}] = ${quoteWiqlString(fields[FIELD.title] as string)}
    ORDER BY [System.Id] DESC`;
  const ids = await fetchWorkItemIds(client, { project, wiql, top: 1 });
  const items = await fetchWorkItems(client, { project, ids, extraFields: [FIELD.createdDate] });
  return items.find(
    item =>
      item.parentId === parentId &&
      isResultOfAttempt(client, item.fields[FIELD.createdDate] as string, attemptTimes),
  );
}

/** Creates the item in its type's initial state. A retry never creates a second copy. */
export async function createWorkItem(
  client: HttpClient,
  newItem: NewWorkItem,
  { scope }: OperationContext,
): Promise<WorkItemDetail> {
  const { project, type, fields, parentId } = newItem;
  const createdItem = await findCreatedItem(client, newItem);
  if (createdItem) {
    return patchWorkItem(client, { project, workItemId: createdItem.id, fields });
  }
  const fieldOperations = toFieldOperations(fields, 'add').filter(({ op }) => op === 'add');
  const links = parentId
    ? [createLinkOperation(scope.organization, LINK_RELATIONS.parent, parentId)]
    : [];
  const response = await client.post<WorkItemResponse>(
    apiPath`/${project}/_apis/wit/workitems/$${type}`,
    [...fieldOperations, ...links],
    WRITE_OPTIONS,
  );
  return mapWorkItemDetail(response);
}
