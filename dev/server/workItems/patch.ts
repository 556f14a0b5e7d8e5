import { isDeepStrictEqual } from 'node:util';
import { applyBoardRules } from '../boards/boardRules';
import type { Person } from '../core/people';
import type { RouteContext } from '../core/routing';
import { ServiceError } from '../core/serviceError';
import { escapeMarkdown } from './fieldValues';
import { getLinkedIds, isWorkItemLink, PARENT_LINK, saveLinks } from './links';
import { applyOperation, type PatchOperation } from './operations';
import { syncReciprocalLinks } from './relations';
import { applyStateRules, validateFields } from './rules';
import { saveRevision, type Fields, type WorkItem } from './workItem';

export async function readPatchDocument(context: RouteContext): Promise<PatchOperation[]> {
  const contentType = context.req.header('Content-Type');
  if (!contentType?.startsWith('application/json-patch+json')) {
    const message = `The request indicated a Content-Type of "${contentType}" which is not supported. Valid content types for this method are: application/json-patch+json.`;
    throw new ServiceError(400, 'VssRequestContentTypeNotSupportedException', message);
  }
  const operations = await context.req.json<PatchOperation[]>();
  if (!Array.isArray(operations) || operations.length === 0) {
    const message = 'You must pass a valid patch document in the body of the request.';
    throw new ServiceError(400, 'VssPropertyValidationException', message);
  }
  return operations;
}

function escapeChangedMarkdown(item: WorkItem, draft: WorkItem): void {
  for (const name of draft.markdownFields) {
    const value = draft.fields[name];
    if (typeof value === 'string' && value !== item.fields[name]) {
      draft.fields[name] = escapeMarkdown(value);
    }
  }
}

/** Returns the parts of `item` whose change increments `rev`. */
function getRevisedContent({ fields, relations }: WorkItem) {
  return {
    fields: Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined)),
    resources: relations.filter(relation => !isWorkItemLink(relation)),
  };
}

function saveDraft(item: WorkItem, draft: WorkItem, person: Person): void {
  const { relations } = draft;
  item.markdownFields = draft.markdownFields;

  if (!isDeepStrictEqual(getRevisedContent(item), getRevisedContent(draft))) {
    const time = new Date().toISOString();
    const [parentId] = getLinkedIds(relations, PARENT_LINK);
    const fields = applyStateRules(item.project, item.fields, draft.fields, time);
    saveRevision(
      item,
      { fields: { ...fields, 'System.Parent': parentId }, relations },
      person,
      time,
    );
    syncReciprocalLinks(item, person);
  } else if (!isDeepStrictEqual(item.relations, relations)) {
    saveLinks(item, relations, person);
    syncReciprocalLinks(item, person);
  }
}

/** Applies `operations` to `item`, completely or not at all. A new item needs `defaultFields`. */
export function applyPatch(
  item: WorkItem,
  operations: PatchOperation[],
  person: Person,
  defaultFields?: Fields,
): void {
  const fields = { ...defaultFields, ...item.fields };
  const draft = { ...item, fields, relations: [...item.relations] };
  operations.forEach(operation => applyOperation(draft, operation));
  escapeChangedMarkdown(item, draft);
  applyBoardRules(item.project, item.fields, fields);
  validateFields(item.project, fields, item.rev === 0);
  saveDraft(item, draft, person);
}
