import type { Identity } from '../../../../shared/api';
import { FIELD } from '../../model/fieldNames';
import type { FieldChanges } from '../../model/workItem';
import { serializeRichText } from '../richText/richTextInput';
import type { FieldError } from './fieldErrors';
import { formatFieldText, parseFieldText, type ParseResult } from './fieldText';
import {
  getRichTextFormat,
  isRichTextInput,
  type EditorField,
  type EditorForm,
  type FieldInput,
} from './form';

/** Returns the content of a field that the user has not changed. */
export function getInitialInput(form: EditorForm, field: EditorField): string | Identity {
  const defaultValue = form.workItem ? undefined : field.defaultValue;
  const value = form.initialValues[field.referenceName] ?? defaultValue;
  return typeof value === 'object' ? value : formatFieldText(field, value);
}

export function isSameInput(left: string | Identity, right: string | Identity): boolean {
  return typeof left === 'object' && typeof right === 'object'
    ? left.uniqueName.toLowerCase() === right.uniqueName.toLowerCase()
    : left === right;
}

function parseInput(form: EditorForm, field: EditorField, input: FieldInput): ParseResult {
  if (isRichTextInput(input)) {
    return { value: serializeRichText(input, getRichTextFormat(form, field)) || null };
  }
  return typeof input === 'string' ? parseFieldText(field, input) : { value: input };
}

/** Validates the form, and returns the values of the changed fields. */
export function collectChanges(form: EditorForm) {
  const changes: FieldChanges = {};
  const errors: FieldError[] = [];

  for (const field of form.fields) {
    const { referenceName, isRequired } = field;
    const input = form.inputs[referenceName];
    const result: ParseResult =
      input === undefined
        ? { value: getInitialInput(form, field) || null }
        : parseInput(form, field, input);

    if ('error' in result) {
      errors.push({ referenceName, code: result.error });
    } else if (result.value === null && isRequired) {
      const code = referenceName === FIELD.title ? 'titleRequired' : 'required';
      errors.push({ referenceName, code });
    } else if (input !== undefined) {
      changes[referenceName] = result.value;
    }
  }
  return { changes, errors };
}
