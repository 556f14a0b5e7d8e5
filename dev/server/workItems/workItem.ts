import type { Project } from '../core/organizations';
import type { Person } from '../core/people';

export type FieldValue = string | number | boolean | Person;

/** Values by field reference name. An empty field is absent or undefined. */
export type Fields = Record<string, FieldValue | undefined>;

export interface Relation {
  rel: string;
  url: string;
  attributes: Record<string, unknown>;
}

interface Content {
  rev: number;
  fields: Fields;
  relations: Relation[];
}

/** The immutable state of a work item after one save. */
export interface Revision extends Content {
  revisedBy: Person;
  /** ISO time of the save. */
  time: string;
}

/** `rev`, `fields` and `relations` mirror the last element of `revisions`. */
export interface WorkItem extends Content {
  id: number;
  project: Project;
  isDeleted: boolean;
  /** Oldest first. A save that only links work items repeats the previous `rev`. */
  revisions: Revision[];
  /** The multiline fields that hold Markdown. The others hold HTML. */
  markdownFields: string[];
  /** The people for whom `@RecentMentions` matches the item. */
  mentionedPeople: Set<Person>;
}

/** Returns an unsaved item, which has no revision yet. */
export function createWorkItem(id: number, project: Project): WorkItem {
  return {
    id,
    project,
    rev: 0,
    fields: {},
    relations: [],
    isDeleted: false,
    revisions: [],
    markdownFields: [],
    mentionedPeople: new Set(),
  };
}

export function appendRevision(item: WorkItem, revision: Revision): void {
  item.revisions.push(revision);
  item.rev = revision.rev;
  item.fields = revision.fields;
  item.relations = revision.relations;
}

/** Saves the next `rev` with no validation. `fields` is merged; `relations` replaces the list. */
export function saveRevision(
  item: WorkItem,
  changes: { fields?: Fields; relations?: Relation[] },
  person: Person,
  time = new Date().toISOString(),
): void {
  const rev = item.rev + 1;
  const fields = {
    'System.Id': item.id,
    'System.TeamProject': item.project.name,
    'System.CreatedBy': person,
    'System.CreatedDate': time,
    ...item.fields,
    ...changes.fields,
    'System.Rev': rev,
    'System.ChangedBy': person,
    'System.ChangedDate': time,
  };
  const relations = changes.relations ?? item.relations;
  appendRevision(item, { rev, fields, relations, revisedBy: person, time });
}

/** Returns `item` as it was at the ISO time `asOf`, or undefined if it did not exist yet. */
export function getSnapshot(item: WorkItem, asOf: string | undefined): WorkItem | undefined {
  if (asOf === undefined) {
    return item;
  }
  const revision = item.revisions.findLast(({ time }) => Date.parse(time) <= Date.parse(asOf));
  return revision && { ...item, ...revision };
}

/** Returns a field value as text. An identity reads as its unique name. */
export function toText(value: FieldValue | undefined): string {
  return typeof value === 'object' ? value.uniqueName : String(value ?? '');
}
