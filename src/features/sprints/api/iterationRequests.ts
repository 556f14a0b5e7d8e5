import {
  apiPath,
  mapIdentity,
  mapOptionalTime,
  type HttpClient,
  type IdentityResponse,
} from '../../../shared/api';
import { parseCalendarDay, type DayRange } from '../model/calendar';
import { sortIterations, type Iteration, type TimeFrame } from '../model/sprint';
import type { MemberCapacity, SprintCapacity } from '../model/standUp';
import type { TeamReference } from '../model/team';

export interface IterationReference extends TeamReference {
  iterationId: string;
}

interface IterationResponse {
  id: string;
  name: string;
  path: string;
  attributes: { startDate?: string | null; finishDate?: string | null; timeFrame: TimeFrame };
}

interface DateRangeResponse {
  start: string;
  end: string;
}

interface MemberCapacityResponse {
  teamMember: IdentityResponse;
  activities?: { capacityPerDay?: number }[];
  daysOff?: DateRangeResponse[];
}

function mapDayRange({ start, end }: DateRangeResponse): DayRange {
  return { start: parseCalendarDay(start), end: parseCalendarDay(end) };
}

function mapIteration({ id, name, path, attributes }: IterationResponse): Iteration {
  const start = mapOptionalTime(attributes.startDate);
  const end = mapOptionalTime(attributes.finishDate);
  const dates = start && end ? mapDayRange({ start, end }) : undefined;
  return { id, name, path, dates, timeFrame: attributes.timeFrame };
}

function mapMemberCapacity(response: MemberCapacityResponse): MemberCapacity {
  const { teamMember, activities = [], daysOff = [] } = response;
  return {
    person: mapIdentity(teamMember),
    hoursPerDay: activities.reduce((sum, { capacityPerDay = 0 }) => sum + capacityPerDay, 0),
    daysOff: daysOff.map(mapDayRange),
  };
}

export async function fetchIterations(
  client: HttpClient,
  { project, teamId }: TeamReference,
): Promise<Iteration[]> {
  const iterations = await client.getList<IterationResponse>(
    apiPath`/${project}/${teamId}/_apis/work/teamsettings/iterations`,
  );
  return sortIterations(iterations.map(mapIteration));
}

export async function fetchSprintCapacity(
  client: HttpClient,
  { project, teamId, iterationId }: IterationReference,
): Promise<SprintCapacity> {
  const [{ teamMembers = [] }, { daysOff = [] }] = await Promise.all([
    client.get<{ teamMembers?: MemberCapacityResponse[] }>(
      apiPath`/${project}/${teamId}/_apis/work/teamsettings/iterations/${iterationId}/capacities`,
    ),
    client.get<{ daysOff?: DateRangeResponse[] }>(
      apiPath`/${project}/${teamId}/_apis/work/teamsettings/iterations/${iterationId}/teamdaysoff`,
    ),
  ]);
  return { members: teamMembers.map(mapMemberCapacity), teamDaysOff: daysOff.map(mapDayRange) };
}
