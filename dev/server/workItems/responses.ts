import type { Project } from '../core/organizations';
import { toIdentityRef } from '../core/people';
import type { FieldValue, WorkItem } from './workItem';

export function getWorkItemUrl({ id, project }: WorkItem): string {
  return `https://dev.azure.com/${project.organization.name}/${project.id}/_apis/wit/workItems/${id}`;
}

export function toWorkItemRef(item: WorkItem) {
  return { id: item.id, url: getWorkItemUrl(item) };
}

export function toFieldResponse(value: FieldValue | undefined, { organization }: Project) {
  return typeof value === 'object' ? toIdentityRef(value, organization.name) : value;
}

interface Projection {
  /** Reference names. Defaults to every field. */
  fields?: string[];
  expand?: string;
}

export function toWorkItemResponse(item: WorkItem, { fields, expand = '' }: Projection = {}) {
  const fieldNames = fields ?? Object.keys(item.fields);
  const hasRelations = /^(all|relations)$/i.test(expand) && item.relations.length > 0;
  // The service reports no formats when the request selects fields.
  const markdownFields = fields ? [] : item.markdownFields;

  return {
    ...toWorkItemRef(item),
    rev: item.rev,
    fields: Object.fromEntries(
      fieldNames.map(name => [name, toFieldResponse(item.fields[name], item.project)]),
    ),
    multilineFieldsFormat: Object.fromEntries(markdownFields.map(name => [name, 'markdown'])),
    relations: hasRelations ? item.relations : undefined,
  };
}
