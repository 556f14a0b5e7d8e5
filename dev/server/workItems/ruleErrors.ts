import { ServiceError } from '../core/serviceError';
import { getFieldDefinition } from './fields';

export interface RuleViolation {
  /** The field's reference name. */
  field: string;
  /** Comma-separated field status flags, such as `required, invalidEmpty`. */
  flags: string;
}

export function createRuleError(violations: RuleViolation[]): ServiceError {
  const errors = violations.map(({ field, flags }) => {
    const errorCode = flags.replace(/\b\w/g, letter => letter.toUpperCase());
    return {
      fieldReferenceName: field,
      fieldStatusFlags: flags,
      errorMessage: `TF401320: Rule Error for field ${getFieldDefinition(field).name}. Error code: ${errorCode}.`,
    };
  });
  return new ServiceError(400, 'RuleValidationException', errors[0]?.errorMessage ?? '', {
    RuleValidationErrors: errors,
  });
}
