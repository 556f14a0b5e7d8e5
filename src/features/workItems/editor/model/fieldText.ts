import { isExists } from 'date-fns/isExists';
import { lightFormat } from 'date-fns/lightFormat';
import { ESTIMATE_FIELDS, FIELD } from '../../model/fieldNames';
import { parseDecimal } from '../../model/parseDecimal';
import { parseTags } from '../../model/tags';
import { MAX_TITLE_LENGTH, type FieldValue } from '../../model/workItem';
import type { FieldErrorCode } from './fieldErrors';
import type { EditorField } from './form';

/** A null `value` is an empty field. */
export type ParseResult = { value: FieldValue | null } | { error: FieldErrorCode };

const DATE_PATTERN = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/;

/** Returns the text that a control shows for a saved or default `value`. */
export function formatFieldText(field: EditorField, value: string | number | boolean = ''): string {
  const text = String(value);
  if (field.dataType === 'boolean') {
    return String(/^(true|1)$/i.test(text));
  }
  if (field.dataType === 'dateTime') {
    const time = Date.parse(text);
    return Number.isNaN(time) ? '' : lightFormat(time, 'yyyy-MM-dd');
  }
  return text;
}

function parseNumber({ referenceName, dataType }: EditorField, text: string): ParseResult {
  const value = parseDecimal(text);
  if (dataType === 'integer' && !Number.isInteger(value)) {
    return { error: 'notInteger' };
  }
  if (value === undefined) {
    return { error: 'notNumber' };
  }
  return value < 0 && ESTIMATE_FIELDS.includes(referenceName) ? { error: 'negative' } : { value };
}

/** Returns the start of the day in the device's time zone. */
function parseDate(text: string): ParseResult {
  const [, year = NaN, month = NaN, day = NaN] = DATE_PATTERN.exec(text)?.map(Number) ?? [];
  return isExists(year, month - 1, day)
    ? { value: new Date(year, month - 1, day).toISOString() }
    : { error: 'notDate' };
}

/** Every single-line field has the same length limit as the title. */
function parseLine({ allowedValues }: EditorField, text: string): ParseResult {
  const value = text.replace(/\s*[\r\n\t]\s*/g, ' ');
  if (value.length > MAX_TITLE_LENGTH) {
    return { error: 'tooLong' };
  }
  const isAllowed = allowedValues.length === 0 || allowedValues.includes(value);
  return isAllowed ? { value } : { error: 'notAllowed' };
}

/** Converts typed or selected text to a value of the field's data type. */
export function parseFieldText(field: EditorField, inputText: string): ParseResult {
  const text = inputText.trim();
  if (text === '') {
    return { value: null };
  }
  if (field.referenceName === FIELD.tags) {
    return { value: parseTags(text.replace(/[，；、\n]/g, ',')).join('; ') || null };
  }
  switch (field.dataType) {
    case 'integer':
    case 'double':
      return parseNumber(field, text);
    case 'boolean':
      return { value: text === 'true' };
    case 'dateTime':
      return parseDate(text.normalize('NFKC'));
    case 'string':
      return parseLine(field, text);
    default:
      return { value: text };
  }
}
