import { groupBy } from '../../../shared/utils/groupBy';
import type { StateCategory, WorkItem } from '../../workItems';
import type { DayRange } from './calendar';
import { getStateCategory, listStates, type TeamSettings } from './team';

/** The categories of the items that count toward a sprint, in workflow order. */
export const SPRINT_CATEGORIES: StateCategory[] = [
  'Proposed',
  'InProgress',
  'Resolved',
  'Completed',
];

export type TimeFrame = 'past' | 'current' | 'future';

export interface Iteration {
  id: string;
  name: string;
  path: string;
  dates?: DayRange;
  timeFrame: TimeFrame;
}

/** One team's part of an iteration. */
export interface Sprint {
  team: TeamSettings;
  iteration: Iteration;
}

export interface StateGroup {
  state: string;
  workItems: WorkItem[];
}

/** Returns the current iteration, then the future ones, then the past ones from the latest. */
export function sortIterations(chronologicalIterations: Iteration[]): Iteration[] {
  const groups = groupBy(chronologicalIterations, iteration => iteration.timeFrame);
  return [
    ...(groups.get('current') ?? []),
    ...(groups.get('future') ?? []),
    ...(groups.get('past') ?? []).toReversed(),
  ];
}

/** Removes the error of binary fractions, as in 0.1 + 0.2. */
export function roundHours(hours: number): number {
  return Number(hours.toFixed(2));
}

export function sumRemainingWork(workItems: WorkItem[]): number {
  return roundHours(workItems.reduce((sum, workItem) => sum + (workItem.remainingWork ?? 0), 0));
}

/** Groups `workItems` by state name, in workflow order. Each group keeps the backlog order. */
export function groupByState(workItems: WorkItem[], team: TeamSettings): StateGroup[] {
  const itemsByState = groupBy(workItems, workItem => workItem.state);
  const states = SPRINT_CATEGORIES.flatMap(category =>
    listStates(team, team.sprintTypes, [category]),
  );
  return [...new Set(states)]
    .map(state => ({ state, workItems: itemsByState.get(state) ?? [] }))
    .filter(group => group.workItems.length > 0);
}

export function countOpenItems(workItems: WorkItem[], team: TeamSettings): number {
  return workItems.filter(workItem => getStateCategory(workItem, team) !== 'Completed').length;
}

/** True for an open task, and for any other item that has a value. */
export function tracksRemainingWork(workItem: WorkItem, team: TeamSettings): boolean {
  const isOpenTask =
    team.taskTypes.includes(workItem.type) && getStateCategory(workItem, team) !== 'Completed';
  return isOpenTask || workItem.remainingWork !== undefined;
}
