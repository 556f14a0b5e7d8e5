import { FIELD } from '../../model/fieldNames';
import { quoteWiqlString } from '../../model/wiql';
import type { WorkFilters } from './filters';
import type { WorkSearch } from './search';

/** Returns the WIQL condition for the filters and the search. An id ignores the filters. */
export function buildListCondition(filters: WorkFilters, search: WorkSearch): string {
  const { isAssignedToMe, type, state, excludedStates = [] } = filters;
  const { workItemId, words } = search;
  const condition = [
    isAssignedToMe && `[${FIELD.assignedTo}] = @Me`,
    type ? `[${FIELD.type}] = ${quoteWiqlString(type)}` : `[${FIELD.type}] <> ''`,
    state && `[${FIELD.state}] = ${quoteWiqlString(state)}`,
    ...excludedStates.map(name => `[${FIELD.state}] <> ${quoteWiqlString(name)}`),
    ...words.map(word => `[${FIELD.title}] CONTAINS ${quoteWiqlString(word)}`),
  ]
    .filter(Boolean)
    .join(' AND ');

  if (workItemId === undefined) {
    return condition;
  }
  const idCondition = `[System.Id] = ${workItemId}`;
  return words.length === 0 ? idCondition : `(${idCondition} OR (${condition}))`;
}
