import { FIELD } from '../../model/fieldNames';
import type { FieldDefinition } from '../../model/process';
import type { FieldValue, FieldValues } from '../../model/workItem';

export interface FilledField extends FieldDefinition {
  value: FieldValue;
}

const VISIBLE_SYSTEM_FIELDS: string[] = [
  FIELD.type,
  FIELD.title,
  FIELD.state,
  FIELD.assignedTo,
  FIELD.areaPath,
  FIELD.iterationPath,
  FIELD.tags,
  FIELD.description,
];

/** Fields that the service maintains itself: ids, board columns, ranks, audit data and test XML. */
const INTERNAL_FIELD_PATTERNS = [
  /^(?:System\.|WEF_)/,
  /^Microsoft\.VSTS\.Common\.(?:StackRank|BacklogPriority|StateChangeDate|ResolvedReason)$/,
  /^Microsoft\.VSTS\.Common\.(?:Activated|Resolved|Closed)(?:By|Date)$/,
  /^Microsoft\.VSTS\.TCM\.(?:Steps|Parameters|LocalDataSource)$/,
];

export function isVisibleField(referenceName: string): boolean {
  return (
    VISIBLE_SYSTEM_FIELDS.includes(referenceName) ||
    !INTERNAL_FIELD_PATTERNS.some(pattern => pattern.test(referenceName))
  );
}

/** Returns the visible fields that have a value, in the order of `definitions`. */
export function getFilledFields(
  values: FieldValues,
  definitions: FieldDefinition[],
): FilledField[] {
  return definitions.flatMap(definition => {
    const value = values[definition.referenceName] ?? '';
    return value !== '' && isVisibleField(definition.referenceName) ? { ...definition, value } : [];
  });
}
