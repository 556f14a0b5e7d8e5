import { toApiError, type HttpClient } from '../../../shared/api';
import { fetchWorkItemIds, fetchWorkItems, quoteWiqlString, type WorkItem } from '../../workItems';
import { getDayTotals, type DayTotals } from '../model/burndown';
import { getDayStart, shiftDay, type CalendarDay } from '../model/calendar';
import { SPRINT_CATEGORIES, type Sprint } from '../model/sprint';
import type { StandUpHistory } from '../model/standUp';
import { listStates } from '../model/team';
import { buildTeamWiql } from './teamWiql';

/** The service's own limit for a sprint's taskboard. */
const MAX_SPRINT_ITEM_COUNT = 1000;

export interface SprintItems {
  /** In backlog order. */
  workItems: WorkItem[];
  isTruncated: boolean;
}

export interface BurndownRequest extends Sprint {
  days: CalendarDay[];
}

export interface StandUpRequest extends Sprint {
  lastWorkingDay: CalendarDay;
}

/** Filters by path, because the iteration's own route also returns parents from other sprints. */
function buildSprintWiql({ team, iteration }: Sprint, conditions: string[] = []): string {
  return buildTeamWiql(team, {
    types: team.sprintTypes,
    states: listStates(team, team.sprintTypes, SPRINT_CATEGORIES),
    conditions: [`[System.IterationPath] = ${quoteWiqlString(iteration.path)}`, ...conditions],
  });
}

/** Returns the sprint's items as they were at the ISO time `asOf`, by default as they are now. */
export async function fetchSprintItems(
  client: HttpClient,
  { asOf, ...sprint }: Sprint & { asOf?: string },
): Promise<SprintItems> {
  const { project } = sprint.team;
  const wiql = buildSprintWiql(sprint) + (asOf ? ` ASOF ${quoteWiqlString(asOf)}` : '');
  const ids = await fetchWorkItemIds(client, { project, wiql, top: MAX_SPRINT_ITEM_COUNT + 1 });
  const workItems = await fetchWorkItems(client, {
    project,
    ids: ids.slice(0, MAX_SPRINT_ITEM_COUNT),
    asOf,
  });
  return { workItems, isTruncated: ids.length > MAX_SPRINT_ITEM_COUNT };
}

/** Uses historical queries. Analytics needs one request, but also a scope that tokens often lack. */
export function fetchBurndownHistory(
  client: HttpClient,
  { days, ...sprint }: BurndownRequest,
): Promise<DayTotals[]> {
  return Promise.all(
    days.map(async day => {
      const asOf = getDayStart(shiftDay(day, 1)).toISOString();
      const { workItems } = await fetchSprintItems(client, { ...sprint, asOf });
      return getDayTotals(day, workItems, sprint.team);
    }),
  );
}

async function fetchBlockedIds(client: HttpClient, sprint: Sprint): Promise<number[]> {
  const { project } = sprint.team;
  const wiql = buildSprintWiql(sprint, ["[Microsoft.VSTS.CMMI.Blocked] = 'Yes'"]);
  try {
    return await fetchWorkItemIds(client, { project, wiql, top: MAX_SPRINT_ITEM_COUNT });
  } catch (error) {
    // The field belongs to Scrum and CMMI. An organization that uses neither refuses the query.
    if (toApiError(error).kind === 'badRequest') {
      return [];
    }
    throw error;
  }
}

export async function fetchStandUpHistory(
  client: HttpClient,
  { lastWorkingDay, ...sprint }: StandUpRequest,
): Promise<StandUpHistory> {
  const [{ workItems }, blockedIds] = await Promise.all([
    fetchSprintItems(client, { ...sprint, asOf: getDayStart(lastWorkingDay).toISOString() }),
    fetchBlockedIds(client, sprint),
  ]);
  const previousProgress = Object.fromEntries(
    workItems.map(({ id, state, remainingWork }) => [id, { state, remainingWork }]),
  );
  return { previousProgress, blockedIds };
}
