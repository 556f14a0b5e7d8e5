import type { StateCategory, WorkItemState, WorkItemType } from '../../model/process';

export interface SavedQuery {
  id: string;
  name: string;
  /** The names of the folders above the query, joined for display. */
  folder: string;
  /** The team that gives `@CurrentIteration` its value. */
  teamId: string;
}

export interface WorkFilters {
  isAssignedToMe?: boolean;
  type?: string;
  state?: string;
  /** Set by the "Not done" choice. Storing the names lets the list load before the process. */
  excludedStates?: string[];
  savedQuery?: SavedQuery;
}

const OPEN_CATEGORIES: StateCategory[] = ['Proposed', 'InProgress', 'Resolved'];
const CATEGORY_ORDER: StateCategory[] = [...OPEN_CATEGORIES, 'Completed', 'Removed'];

export function hasActiveFilter(filters: WorkFilters): boolean {
  return Object.values(filters).some(Boolean);
}

/** Returns the distinct states of `types` in workflow order. A name has its earliest category. */
export function getDistinctStates(types: WorkItemType[]): WorkItemState[] {
  const states = CATEGORY_ORDER.flatMap(category =>
    types.flatMap(type => type.states.filter(state => state.category === category)),
  );
  return states.filter(state => state === states.find(({ name }) => name === state.name));
}

/** Returns the names of the states that mean finished or removed in every type that has them. */
export function getDoneStateNames(types: WorkItemType[]): string[] {
  return getDistinctStates(types)
    .filter(({ category }) => !OPEN_CATEGORIES.includes(category))
    .map(({ name }) => name);
}
