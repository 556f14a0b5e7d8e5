import { ServiceError } from '../core/serviceError';
import { getFieldDefinition } from './fields';
import { mergeTags, parseFieldValue } from './fieldValues';
import { resolveRelation, type RelationRequest } from './relations';
import { toText, type FieldValue, type WorkItem } from './workItem';

export interface PatchOperation {
  op: string;
  path: string;
  value?: unknown;
}

function createPatchError(message: string): ServiceError {
  return new ServiceError(400, 'VssPropertyValidationException', message);
}

function testRevision({ rev }: WorkItem, { value }: PatchOperation): void {
  if (value !== rev) {
    const message = `VS403351: Test Operation for path /rev failed, value ${rev} was not equal to test value ${JSON.stringify(value)}.`;
    throw new ServiceError(412, 'TestPatchOperationFailedException', message);
  }
}

function patchField({ fields }: WorkItem, { op, value }: PatchOperation, name: string): void {
  const field = getFieldDefinition(name);
  if (field.readOnly) {
    const message = `TF401326: Invalid field status 'ReadOnly' for field '${name}'.`;
    throw new ServiceError(400, 'WorkItemFieldInvalidException', message);
  }
  const fieldValue = parseFieldValue(field, toText(value as FieldValue | undefined));
  if (name === 'System.Tags') {
    // `add` merges with the current tags. Only `replace` can remove one.
    fields[name] = op === 'add' ? mergeTags(fields[name], fieldValue) : mergeTags(fieldValue);
  } else {
    fields[name] = fieldValue;
  }
}

function patchRelations(draft: WorkItem, { op, value }: PatchOperation, index: string): void {
  if (op === 'add' && index === '-') {
    draft.relations.push(resolveRelation(draft, value as RelationRequest));
  } else if (op === 'remove' && draft.relations[Number(index)]) {
    draft.relations.splice(Number(index), 1);
  } else {
    throw createPatchError(`Index out of range for path /relations/${index}.`);
  }
}

/** Applies one JSON Patch operation to `draft`, an unsaved copy of a work item. */
export function applyOperation(draft: WorkItem, operation: PatchOperation): void {
  const { op, path, value = null } = operation;
  if ((op === 'remove') !== (value === null)) {
    throw createPatchError(
      op === 'remove' ? 'Remove requires Value to be null.' : 'Value cannot be null.',
    );
  }
  const [, collection, key = ''] = path.split('/');
  if (op === 'test' && collection === 'rev') {
    testRevision(draft, operation);
  } else if (collection === 'fields') {
    patchField(draft, operation, key);
  } else if (collection === 'relations') {
    patchRelations(draft, operation, key);
  } else if (collection === 'multilineFieldsFormat' && value === 'Markdown') {
    draft.markdownFields = [...new Set([...draft.markdownFields, key])];
  } else {
    throw createPatchError(`Unable to evaluate path ${path}.`);
  }
}
