import type { FieldDefinition } from '../fields';
import { listOrganizationWorkItems } from '../store';
import { getSnapshot, type WorkItem } from '../workItem';
import { readCondition } from './conditions';
import { createTokenReader, createWiqlError, type TokenReader } from './tokens';
import { readField, readValue, toComparable, type QueryScope } from './values';

interface SortKey {
  field: FieldDefinition;
  direction: 1 | -1;
}

const MAX_WIQL_LENGTH = 32_000;

function readSortKey(reader: TokenReader): SortKey {
  const field = readField(reader);
  const isDescending = !reader.acceptKeywords('ASC') && reader.acceptKeywords('DESC');
  return { field, direction: isDescending ? -1 : 1 };
}

function compareItems(sortKeys: SortKey[], left: WorkItem, right: WorkItem): number {
  for (const { field, direction } of sortKeys) {
    const leftValue = toComparable(field, left.fields[field.referenceName]);
    const rightValue = toComparable(field, right.fields[field.referenceName]);
    if (leftValue !== rightValue) {
      return leftValue < rightValue ? -direction : direction;
    }
  }
  return left.id - right.id;
}

/** Runs a flat query over the whole organization: the project in the URL does not filter. */
export function runWiql(wiql: string, scope: QueryScope): WorkItem[] {
  if (wiql.length > MAX_WIQL_LENGTH) {
    throw createWiqlError(`VS403309: Query WIQL text length exceeded ${MAX_WIQL_LENGTH}.`);
  }
  const reader = createTokenReader(wiql);
  reader.expectKeywords('SELECT');
  reader.readList(',', () => readField(reader));
  reader.expectKeywords('FROM WORKITEMS');
  const predicate = reader.acceptKeywords('WHERE') ? readCondition(reader, scope) : () => true;
  const sortKeys = reader.acceptKeywords('ORDER BY')
    ? reader.readList(',', () => readSortKey(reader))
    : [];
  const asOf = reader.acceptKeywords('ASOF') ? readValue(reader, scope) : undefined;
  reader.expectEnd();

  return listOrganizationWorkItems(scope.organization)
    .flatMap(item => getSnapshot(item, asOf) ?? [])
    .filter(predicate)
    .sort((left, right) => compareItems(sortKeys, left, right));
}
