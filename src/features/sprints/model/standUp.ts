import type { Identity } from '../../../shared/api';
import { compareText } from '../../../shared/utils/compareText';
import { groupBy } from '../../../shared/utils/groupBy';
import type { WorkItem } from '../../workItems';
import {
  countWorkingDaysLeft,
  getLocalDay,
  includesDay,
  subtractWorkingDays,
  type CalendarDay,
  type DayRange,
  type WorkCalendar,
} from './calendar';
import { countOpenItems, roundHours, sumRemainingWork, type Sprint } from './sprint';
import { getStateCategory, type TeamSettings } from './team';

/** An item in progress is stale once this many whole working days have passed with no change. */
const STALE_AFTER_WORKING_DAYS = 3;

export interface MemberCapacity {
  person: Identity;
  hoursPerDay: number;
  daysOff: DayRange[];
}

export interface SprintCapacity {
  members: MemberCapacity[];
  teamDaysOff: DayRange[];
}

export type WorkItemProgress = Pick<WorkItem, 'state' | 'remainingWork'>;

export interface StandUpHistory {
  /** By work item id, at the start of the last working day. Items added since then are absent. */
  previousProgress: Record<number, WorkItemProgress>;
  /** The items whose Blocked field is set. */
  blockedIds: number[];
}

export interface StandUpItem {
  workItem: WorkItem;
  isInProgress: boolean;
  isChanged: boolean;
  isAdded: boolean;
  isBlocked: boolean;
  isStale: boolean;
  previousProgress?: WorkItemProgress;
}

export interface StandUpReport {
  /** Absent for the unassigned items. */
  person?: Identity;
  /** Only the items to talk about, blocked ones first. */
  items: StandUpItem[];
  openCount: number;
  remainingHours: number;
  /** The hours that the person has left in the sprint. Absent if the team has not set them. */
  capacityHours?: number;
  isOffToday: boolean;
}

interface StandUpInput {
  sprint: Sprint;
  workItems: WorkItem[];
  today: CalendarDay;
  /** These two load after `workItems`. */
  capacity?: SprintCapacity;
  history?: StandUpHistory;
}

export function getTeamCalendar(team: TeamSettings, capacity?: SprintCapacity): WorkCalendar {
  return { workingWeekdays: team.workingWeekdays, daysOff: capacity?.teamDaysOff ?? [] };
}

/** True for a tag or a state name that marks an item as blocked. */
export function isBlockedLabel(label: string): boolean {
  return /^blocked\b/i.test(label);
}

function isMarkedBlocked({ id, state, tags }: WorkItem, blockedIds: number[] = []): boolean {
  return blockedIds.includes(id) || [state, ...tags].some(isBlockedLabel);
}

function classifyItems(input: StandUpInput): StandUpItem[] {
  const { sprint, workItems, today, capacity, history } = input;
  const calendar = getTeamCalendar(sprint.team, capacity);
  const lastWorkingDay = subtractWorkingDays(today, 1, calendar);
  const staleBeforeDay = subtractWorkingDays(today, STALE_AFTER_WORKING_DAYS, calendar);
  // A story rarely changes while its tasks progress, so a change also counts for the parent.
  const recentlyChangedIds = new Set(
    workItems
      .filter(({ changedDate }) => getLocalDay(changedDate) >= staleBeforeDay)
      .flatMap(({ id, parentId }) => [id, parentId]),
  );

  return workItems.map(workItem => {
    const category = getStateCategory(workItem, sprint.team);
    const isInProgress = category === 'InProgress' || category === 'Resolved';
    const previousProgress = history?.previousProgress[workItem.id];
    return {
      workItem,
      isInProgress,
      isChanged: getLocalDay(workItem.changedDate) >= lastWorkingDay,
      isAdded: history !== undefined && previousProgress === undefined,
      isBlocked: category !== 'Completed' && isMarkedBlocked(workItem, history?.blockedIds),
      isStale: isInProgress && !recentlyChangedIds.has(workItem.id),
      previousProgress,
    };
  });
}

function getCapacityHours(member: MemberCapacity, { sprint, today, capacity }: StandUpInput) {
  const { dates } = sprint.iteration;
  if (!dates || dates.end < today || member.hoursPerDay === 0) {
    return undefined;
  }
  const teamCalendar = getTeamCalendar(sprint.team, capacity);
  const calendar = { ...teamCalendar, daysOff: [...teamCalendar.daysOff, ...member.daysOff] };
  return roundHours(member.hoursPerDay * countWorkingDaysLeft(dates, today, calendar));
}

/** Returns everyone who has work or capacity in the sprint, by name. */
function listPeople({ workItems, capacity }: StandUpInput): Identity[] {
  const members = capacity?.members.filter(member => member.hoursPerDay > 0) ?? [];
  return listDistinctPeople([
    ...members.map(member => member.person),
    ...workItems.map(workItem => workItem.assignedTo),
  ]);
}

/** Returns each of `people` once, by name. */
export function listDistinctPeople(people: (Identity | undefined)[]): Identity[] {
  const peopleById = new Map(people.flatMap(person => (person ? [[person.id, person]] : [])));
  return [...peopleById.values()].sort((left, right) =>
    compareText(left.displayName, right.displayName),
  );
}

/** Returns one report per person, then one for the unassigned items if there are any. */
export function buildStandUp(input: StandUpInput): StandUpReport[] {
  const itemsByPersonId = groupBy(classifyItems(input), item => item.workItem.assignedTo?.id);
  const people = listPeople(input);

  return (itemsByPersonId.has(undefined) ? [...people, undefined] : people).map(person => {
    const items = itemsByPersonId.get(person?.id) ?? [];
    const workItems = items.map(item => item.workItem);
    const member = input.capacity?.members.find(candidate => candidate.person.id === person?.id);
    return {
      person,
      items: items
        .filter(item => item.isBlocked || item.isInProgress || item.isChanged)
        .sort(
          (left, right) =>
            Number(right.isBlocked) - Number(left.isBlocked) ||
            Number(right.isInProgress) - Number(left.isInProgress),
        ),
      openCount: countOpenItems(workItems, input.sprint.team),
      remainingHours: sumRemainingWork(workItems),
      capacityHours: member && getCapacityHours(member, input),
      isOffToday: member?.daysOff.some(range => includesDay(range, input.today)) ?? false,
    };
  });
}
