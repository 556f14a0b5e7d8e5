import type { Project } from '../core/organizations';
import { ServiceError } from '../core/serviceError';
import { getTreePaths } from './classification';
import type { FieldDefinition } from './fields';
import { parseFieldValue } from './fieldValues';
import { getStateCategory, getWorkItemType, type WorkItemType } from './processes';
import { createRuleError } from './ruleErrors';
import { toText, type Fields } from './workItem';

const MAX_STRING_LENGTH = 255;

/** Returns the fields that a new item of `type` has before its patch document applies. */
export function getDefaultFields(project: Project, type: WorkItemType): Fields {
  const defaultEntries = type.fields.flatMap(field =>
    field.defaultValue
      ? [[field.referenceName, parseFieldValue(field, field.defaultValue)] as const]
      : [],
  );
  return {
    ...Object.fromEntries(defaultEntries),
    'System.WorkItemType': type.name,
    'System.State': type.states[0]?.name,
    'System.AreaPath': project.name,
    'System.IterationPath': project.name,
    'System.CommentCount': 0,
  };
}

/** Returns `fields` with the side effects of a state change at the ISO time `time`. */
export function applyStateRules(
  project: Project,
  previousFields: Fields,
  fields: Fields,
  time: string,
): Fields {
  const state = toText(fields['System.State']);
  if (state === previousFields['System.State']) {
    return fields;
  }
  const isCompleted = getStateCategory(project, fields) === 'Completed';
  return {
    ...fields,
    'System.Reason': previousFields['System.State'] ? `Moved to state ${state}` : 'New',
    'Microsoft.VSTS.Common.StateChangeDate': time,
    'Microsoft.VSTS.Common.ClosedDate': isCompleted ? time : undefined,
    ...(isCompleted && { 'Microsoft.VSTS.Scheduling.RemainingWork': undefined }),
  };
}

function getViolationFlags(field: FieldDefinition, fields: Fields): string | undefined {
  const text = toText(fields[field.referenceName]).trim();
  if (text === '') {
    const isRequired =
      field.alwaysRequired ?? field.requiredInStates?.includes(toText(fields['System.State']));
    return isRequired && !field.readOnly ? 'required, invalidEmpty' : undefined;
  }
  if (field.allowedValues && !field.allowedValues.includes(text)) {
    return 'hasValues, limitedToValues, invalidListValue';
  }
  return field.type === 'string' && text.length > MAX_STRING_LENGTH ? 'invalidTooLong' : undefined;
}

function validateTreePaths(project: Project, fields: Fields): void {
  for (const referenceName of ['System.AreaPath', 'System.IterationPath']) {
    if (!getTreePaths(project, referenceName).includes(toText(fields[referenceName]))) {
      const message = `TF401347: Invalid tree name given for field '${referenceName}'.`;
      throw new ServiceError(400, 'WorkItemFieldInvalidTreeNameException', message);
    }
  }
}

/** Throws if `fields` violates a rule of its type. A new item must be in the initial state. */
export function validateFields(project: Project, fields: Fields, isNew: boolean): void {
  validateTreePaths(project, fields);
  const type = getWorkItemType(project, toText(fields['System.WorkItemType']));
  const allowedStates = (isNew ? type.states.slice(0, 1) : type.states).map(({ name }) => name);

  const violations = type.fields.flatMap(field => {
    const isState = field.referenceName === 'System.State';
    const allowedValues = isState ? allowedStates : field.allowedValues;
    const flags = getViolationFlags({ ...field, allowedValues }, fields);
    return flags ? [{ field: field.referenceName, flags }] : [];
  });
  if (violations.length > 0) {
    throw createRuleError(violations);
  }
}
