import { toApiError } from '../../../../shared/api';

export type FieldErrorCode =
  | 'required'
  | 'titleRequired'
  | 'tooLong'
  | 'notAllowed'
  | 'notNumber'
  | 'notInteger'
  | 'negative'
  | 'notDate';

export interface FieldError {
  referenceName: string;
  code?: FieldErrorCode;
  /** The service's wording, for a rule that has no `code`. */
  message?: string;
}

interface RuleErrorResponse {
  fieldReferenceName: string;
  fieldStatusFlags?: string;
  errorMessage?: string;
}

const CODES_BY_FLAG: [RegExp, FieldErrorCode][] = [
  [/\binvalidEmpty\b/i, 'required'],
  [/\binvalidListValue\b/i, 'notAllowed'],
];

/** Returns the rule violations for which the service refused a save. */
export function getRuleErrors(error: unknown): FieldError[] {
  const responses = toApiError(error).customProperties?.RuleValidationErrors ?? [];
  return (responses as RuleErrorResponse[]).map(response => ({
    referenceName: response.fieldReferenceName,
    code: CODES_BY_FLAG.find(([pattern]) => pattern.test(response.fieldStatusFlags ?? ''))?.[1],
    message: response.errorMessage,
  }));
}
