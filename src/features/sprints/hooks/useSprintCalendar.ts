import { useGetSprintCapacityQuery } from '../api/sprintsApi';
import type { Sprint } from '../model/sprint';
import { getTeamCalendar } from '../model/standUp';
import { useToday } from './useToday';

/** Returns today and the team's working days. The days off are added once they have loaded. */
export function useSprintCalendar({ team, iteration }: Sprint) {
  const { project, teamId } = team;
  const today = useToday();
  const capacityQuery = useGetSprintCapacityQuery({ project, teamId, iterationId: iteration.id });
  return { today, calendar: getTeamCalendar(team, capacityQuery.currentData), capacityQuery };
}
