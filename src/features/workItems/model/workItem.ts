import type { Identity } from '../../../shared/api';

export const MAX_TITLE_LENGTH = 255;

export type FieldValue = string | number | boolean | Identity;

/** Values by field reference name. An empty field is absent. */
export type FieldValues = Partial<Record<string, FieldValue>>;

/** New values by field reference name. Null clears the field. */
export type FieldChanges = Record<string, FieldValue | null>;

/** A work item as lists hold it. */
export interface WorkItem {
  id: number;
  rev: number;
  /** The project's name. */
  project: string;
  type: string;
  title: string;
  state: string;
  assignedTo?: Identity;
  areaPath: string;
  iterationPath: string;
  priority?: number;
  remainingWork?: number;
  parentId?: number;
  tags: string[];
  changedDate: string;
  /** The loaded fields that have no property above. */
  fields: FieldValues;
}

export interface WorkItemRelation {
  rel: string;
  url: string;
  attributes?: { name?: string; comment?: string; resourceSize?: number };
}

/** A work item with all of its fields and relations. */
export interface WorkItemDetail extends WorkItem {
  relations: WorkItemRelation[];
  /** The reference names of the multiline fields that hold Markdown. The others hold HTML. */
  markdownFields: string[];
}
