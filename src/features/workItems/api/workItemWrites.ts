import { apiPath, getWebUrl, type HttpClient } from '../../../shared/api';
import { FIELD } from '../model/fieldNames';
import type { FieldChanges, WorkItemDetail } from '../model/workItem';
import { mapWorkItemDetail, type WorkItemResponse } from './workItemMappers';
import { getWorkItemPath, type WorkItemReference } from './workItemRequests';

export interface PatchOperation {
  op: 'add' | 'replace' | 'remove' | 'test';
  path: string;
  value?: unknown;
}

export interface WorkItemUpdate extends WorkItemReference {
  /** The revision that the user saw. When set, any later revision makes the update a conflict. */
  rev?: number;
  fields?: FieldChanges;
}

interface WorkItemPatch extends WorkItemUpdate {
  /** Further operations, such as those on relations. */
  operations?: PatchOperation[];
}

export const WRITE_OPTIONS = {
  headers: { 'Content-Type': 'application/json-patch+json' },
  params: { $expand: 'all' },
};

/** On tags, `add` merges with the item's current tags, and `replace` overwrites them. */
export function toFieldOperations(
  fields: FieldChanges,
  tagsOp: 'add' | 'replace',
): PatchOperation[] {
  return Object.entries(fields).map(([name, value]) => {
    const path = `/fields/${name}`;
    if (value === null) {
      return { op: 'remove', path };
    }
    const op = name === FIELD.tags ? tagsOp : 'add';
    return { op, path, value: typeof value === 'object' ? value.uniqueName : value };
  });
}

/** Returns the operation that adds a `rel` link to the work item `targetId`. */
export function createLinkOperation(
  organization: string,
  rel: string,
  targetId: number,
): PatchOperation {
  const url = getWebUrl(organization, apiPath`/_apis/wit/workItems/${targetId}`);
  return { op: 'add', path: '/relations/-', value: { rel, url } };
}

export async function patchWorkItem(
  client: HttpClient,
  { rev, fields = {}, operations = [], ...reference }: WorkItemPatch,
): Promise<WorkItemDetail> {
  const revisionTests = rev === undefined ? [] : [{ op: 'test', path: '/rev', value: rev }];
  const response = await client.patch<WorkItemResponse>(
    getWorkItemPath(reference),
    [...revisionTests, ...toFieldOperations(fields, 'replace'), ...operations],
    WRITE_OPTIONS,
  );
  return mapWorkItemDetail(response);
}
