import { readQuery, type HttpClient, type OperationContext } from '../../../shared/api';
import {
  fetchWorkItemIds,
  fetchWorkItems,
  findState,
  processApi,
  type WorkItem,
  type WorkItemType,
} from '../../workItems';
import type { SectionContent } from '../model/inboxEntry';

const MAX_WORK_ITEM_COUNT = 200;
/** A project's types are about 500 KB, too much to download at every launch. */
const TYPES_MAX_AGE_MS = 24 * 60 * 60 * 1000;

function isOpen(workItem: WorkItem, types: WorkItemType[] = []): boolean {
  const type = types.find(({ name }) => name === workItem.type);
  const category = findState(type, workItem.state)?.category;
  return category !== 'Completed' && category !== 'Removed';
}

/**
 * WIQL cannot test a state's category. The closed date excludes most finished items on the
 * service, and each project's process then decides the rest.
 */
async function fetchOpenWorkItems(
  client: HttpClient,
  context: OperationContext,
  condition: string,
): Promise<WorkItem[]> {
  const wiql = [
    `SELECT [System.Id] FROM WorkItems WHERE ${condition}`,
    "AND [Microsoft.VSTS.Common.ClosedDate] = '' ORDER BY [System.ChangedDate] DESC",
  ].join(' ');
  const ids = await fetchWorkItemIds(client, { wiql, top: MAX_WORK_ITEM_COUNT });
  const workItems = await fetchWorkItems(client, { ids });

  const projects = [...new Set(workItems.map(({ project }) => project))];
  const projectTypes = await Promise.all(
    projects.map(project =>
      readQuery(context, processApi.endpoints.listWorkItemTypes, project, TYPES_MAX_AGE_MS),
    ),
  );
  return workItems.filter(workItem =>
    isOpen(workItem, projectTypes[projects.indexOf(workItem.project)]),
  );
}

/** The service's `@RecentMentions` covers the last 30 days. */
export async function fetchMentionSection(
  client: HttpClient,
  context: OperationContext,
): Promise<SectionContent> {
  const workItems = await fetchOpenWorkItems(client, context, '[System.Id] IN (@RecentMentions)');
  return { entries: workItems.map(record => ({ kind: 'workItem', record, reason: 'mentioned' })) };
}

export async function fetchAssignedSection(
  client: HttpClient,
  context: OperationContext,
): Promise<SectionContent> {
  const workItems = await fetchOpenWorkItems(client, context, '[System.AssignedTo] = @Me');
  return { entries: workItems.map(record => ({ kind: 'workItem', record, reason: 'assigned' })) };
}
