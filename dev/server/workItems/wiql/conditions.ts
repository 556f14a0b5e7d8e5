import { getTreePaths } from '../classification';
import type { FieldDefinition } from '../fields';
import { getWorkItemType } from '../processes';
import { toText, type WorkItem } from '../workItem';
import { createWiqlError, type TokenReader } from './tokens';
import { readField, readValue, toComparable, type QueryScope } from './values';

export type Predicate = (item: WorkItem) => boolean;

type Comparable = string | number;

const MAX_INTEGER = 2 ** 31 - 1;

/** An operator that is a prefix of another comes after it. */
const OPERATORS: Record<string, (actual: Comparable, expected: Comparable) => boolean> = {
  '=': (actual, expected) => actual === expected,
  '<>': (actual, expected) => actual !== expected,
  '<': (actual, expected) => actual !== '' && actual < expected,
  '<=': (actual, expected) => actual !== '' && actual <= expected,
  '>': (actual, expected) => actual !== '' && actual > expected,
  '>=': (actual, expected) => actual !== '' && actual >= expected,
  UNDER: (actual, expected) => `${actual}\\`.startsWith(`${expected}\\`),
  'CONTAINS WORDS': (actual, expected) => `${actual}`.includes(`${expected}`),
  CONTAINS: (actual, expected) => `${actual}`.includes(`${expected}`),
};

/** Dates compare by day, because the fake does not implement `timePrecision`. */
function getActualValue(item: WorkItem, field: FieldDefinition): Comparable {
  const value = item.fields[field.referenceName];
  return toComparable(field, field.type === 'dateTime' ? toText(value).slice(0, 10) : value);
}

function readOperand(reader: TokenReader, scope: QueryScope, field: FieldDefinition): Comparable {
  const text = readValue(reader, scope);
  const operand = toComparable(field, text);
  const cause = `The error is caused by «'${text}'».`;

  if (field.type === 'treePath') {
    const { projects } = scope.organization;
    const paths = projects.flatMap(project => getTreePaths(project, field.referenceName));
    if (!paths.some(path => path.toLowerCase() === operand)) {
      throw createWiqlError(`TF51011: The specified path does not exist. ${cause}`);
    }
  }
  if (field.type === 'dateTime' && text.length > 10) {
    throw createWiqlError(`You cannot supply a time when using date precision. ${cause}`);
  }
  if (field.type === 'integer' && !(Number(operand) <= MAX_INTEGER)) {
    throw createWiqlError(`The constant cannot be converted to the type of the field. ${cause}`);
  }
  return operand;
}

function readComparison(reader: TokenReader, scope: QueryScope, field: FieldDefinition): Predicate {
  if (reader.acceptKeywords('IN GROUP')) {
    const category = readValue(reader, scope);
    return ({ project, fields }) =>
      getWorkItemType(project, toText(fields[field.referenceName])).category === category;
  }
  if (reader.acceptKeywords('IN ( @RECENTMENTIONS )')) {
    return item => item.mentionedPeople.has(scope.user);
  }
  if (reader.acceptKeywords('IN (')) {
    const operands = reader.readList(',', () => readOperand(reader, scope, field));
    reader.expectKeywords(')');
    return item => operands.includes(getActualValue(item, field));
  }
  if (field.referenceName === 'System.Tags' && reader.acceptKeywords('CONTAINS')) {
    const tag = `${readOperand(reader, scope, field)}`;
    return item => `${getActualValue(item, field)}`.split('; ').includes(tag);
  }
  for (const [operator, compareValues] of Object.entries(OPERATORS)) {
    if (reader.acceptKeywords(operator)) {
      const operand = readOperand(reader, scope, field);
      return item => compareValues(getActualValue(item, field), operand);
    }
  }
  throw reader.createSyntaxError('comparison operator');
}

function negatePredicate(predicate: Predicate): Predicate {
  return item => !predicate(item);
}

function readTerm(reader: TokenReader, scope: QueryScope): Predicate {
  if (reader.acceptKeywords('NOT')) {
    return negatePredicate(readTerm(reader, scope));
  }
  if (reader.acceptKeywords('(')) {
    const predicate = readCondition(reader, scope);
    reader.expectKeywords(')');
    return predicate;
  }
  const field = readField(reader);
  const isNegated = reader.acceptKeywords('NOT');
  const predicate = readComparison(reader, scope, field);
  return isNegated ? negatePredicate(predicate) : predicate;
}

/** Compiles a WHERE condition. AND binds more tightly than OR. */
export function readCondition(reader: TokenReader, scope: QueryScope): Predicate {
  const alternatives = reader.readList('OR', () =>
    reader.readList('AND', () => readTerm(reader, scope)),
  );
  return item => alternatives.some(terms => terms.every(predicate => predicate(item)));
}
