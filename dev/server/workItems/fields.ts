import { ServiceError } from '../core/serviceError';
import fieldsFixture from '../fixtures/workItems/fields.json';

export interface FieldDefinition {
  referenceName: string;
  name: string;
  type: string;
  isIdentity?: boolean;
  readOnly?: boolean;
  alwaysRequired?: boolean;
  /** A conditional rule, which the API does not reveal until a save violates it. */
  requiredInStates?: string[];
  allowedValues?: string[];
  defaultValue?: string;
  helpText?: string;
}

export const FIELD_DEFINITIONS: FieldDefinition[] = fieldsFixture;

/** Each board adds fields of its own for the column, the Done flag and the lane. */
function isBoardField(referenceName: string): boolean {
  return referenceName.startsWith('WEF_');
}

export function getFieldDefinition(referenceName: string): FieldDefinition {
  if (isBoardField(referenceName)) {
    const type = referenceName.endsWith('.Done') ? 'boolean' : 'string';
    return { referenceName, name: referenceName, type };
  }
  const field = FIELD_DEFINITIONS.find(candidate => candidate.referenceName === referenceName);
  if (!field) {
    const message = `TF51535: Cannot find field ${referenceName}.`;
    throw new ServiceError(400, 'WorkItemTrackingFieldDefinitionNotFoundException', message);
  }
  return field;
}
