import { decodeXML } from 'entities';
import { mapIdentity, type IdentityResponse } from '../../../shared/api';
import { FIELD } from '../model/fieldNames';
import { parseTags } from '../model/tags';
import type { FieldValues, WorkItem, WorkItemDetail, WorkItemRelation } from '../model/workItem';

type FieldsResponse = Record<string, string | number | boolean | IdentityResponse | undefined>;

interface CoreFieldsResponse extends FieldsResponse {
  [FIELD.project]: string;
  [FIELD.type]: string;
  [FIELD.title]: string;
  [FIELD.state]: string;
  [FIELD.assignedTo]?: IdentityResponse;
  [FIELD.areaPath]: string;
  [FIELD.iterationPath]: string;
  [FIELD.priority]?: number;
  [FIELD.remainingWork]?: number;
  [FIELD.parent]?: number;
  [FIELD.tags]?: string;
  [FIELD.changedBy]?: IdentityResponse;
  [FIELD.changedDate]: string;
}

export interface WorkItemResponse {
  id: number;
  rev: number;
  fields: CoreFieldsResponse;
  relations?: WorkItemRelation[];
  multilineFieldsFormat?: Record<string, string>;
}

/** The fields that `mapWorkItem` turns into properties. */
export const CORE_FIELDS = [
  FIELD.project,
  FIELD.type,
  FIELD.title,
  FIELD.state,
  FIELD.assignedTo,
  FIELD.areaPath,
  FIELD.iterationPath,
  FIELD.priority,
  FIELD.remainingWork,
  FIELD.parent,
  FIELD.tags,
  FIELD.changedDate,
];

function mapFieldValues(fields: FieldsResponse): FieldValues {
  return Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [
      name,
      typeof value === 'object' ? mapIdentity(value) : value,
    ]),
  );
}

export function mapWorkItem({ id, rev, fields }: WorkItemResponse): WorkItem {
  const {
    [FIELD.project]: project,
    [FIELD.type]: type,
    [FIELD.title]: title,
    [FIELD.state]: state,
    [FIELD.assignedTo]: assignedTo,
    [FIELD.areaPath]: areaPath,
    [FIELD.iterationPath]: iterationPath,
    [FIELD.priority]: priority,
    [FIELD.remainingWork]: remainingWork,
    [FIELD.parent]: parentId,
    [FIELD.tags]: tags = '',
    [FIELD.changedDate]: changedDate,
    ...otherFields
  } = fields;

  return {
    id,
    rev,
    project,
    type,
    title,
    state,
    assignedTo: assignedTo && mapIdentity(assignedTo),
    areaPath,
    iterationPath,
    priority,
    remainingWork,
    parentId,
    tags: parseTags(tags),
    changedDate,
    fields: mapFieldValues(otherFields),
  };
}

export function mapWorkItemDetail(response: WorkItemResponse): WorkItemDetail {
  const workItem = mapWorkItem(response);
  const markdownFields = Object.entries(response.multilineFieldsFormat ?? {})
    .filter(([, format]) => format.toLowerCase() === 'markdown')
    .map(([name]) => name);

  // The service returns Markdown with `&`, `<` and `>` as entities.
  for (const name of markdownFields) {
    const value = workItem.fields[name];
    workItem.fields[name] = typeof value === 'string' ? decodeXML(value) : value;
  }
  return { ...workItem, relations: response.relations ?? [], markdownFields };
}
