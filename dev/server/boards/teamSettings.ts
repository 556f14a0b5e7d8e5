import { millisecondsInDay } from 'date-fns/constants';
import { createGuid } from '../core/guid';
import type { Project, Team } from '../core/organizations';
import { toIdentityRef } from '../core/people';
import { getIterations, getTeamAreaPath, type Iteration } from '../workItems/classification';
import { getTeamFixture, type DaysOffFixture } from './teamFixtures';

/** A team with no area has never been set up, so it has no sprints either. */
export function listTeamIterations(team: Team, project: Project): Iteration[] {
  return getTeamAreaPath(team, project) ? getIterations(project) : [];
}

/** The iteration paths of this response omit the project. */
export function toTeamSettings(team: Team, project: Project) {
  const current = listTeamIterations(team, project).find(
    ({ timeFrame }) => timeFrame === 'current',
  );
  return {
    backlogIteration: getTeamAreaPath(team, project)
      ? { id: createGuid(`iteration/${project.id}`), name: project.name, path: '' }
      : { id: '00000000-0000-0000-0000-000000000000' },
    defaultIteration: current
      ? { id: current.id, name: current.name, path: `\\${current.name}` }
      : null,
    defaultIterationMacro: '@currentIteration',
    bugsBehavior: getTeamFixture(team).bugsBehavior,
    workingDays: ['monday', 'tuesday', 'wednesday', 'thursday', 'friday'],
  };
}

export function toTeamFieldValues(team: Team, project: Project) {
  const areaPath = getTeamAreaPath(team, project);
  return {
    field: { referenceName: 'System.AreaPath' },
    defaultValue: areaPath ?? null,
    values: areaPath ? [{ value: areaPath, includeChildren: true }] : [],
  };
}

export function toIterationResponse({ id, name, path, ...attributes }: Iteration) {
  return { id, name, path, attributes };
}

export function toDateRanges({ startDate, timeFrame }: Iteration, daysOff: DaysOffFixture[] = []) {
  if (timeFrame !== 'current' || !startDate) {
    return [];
  }
  const getDate = (dayIndex: number) =>
    new Date(Date.parse(startDate) + dayIndex * millisecondsInDay);
  return daysOff.map(range => ({
    start: getDate(range.firstDayIndex),
    end: getDate(range.lastDayIndex),
  }));
}

/** A member whose capacity was never entered is listed with 0 hours. */
export function toCapacities(team: Team, project: Project, iteration: Iteration) {
  const teamMembers = team.members.map(person => {
    const capacity = getTeamFixture(team).capacities?.find(({ alias }) => alias === person.alias);
    return {
      teamMember: toIdentityRef(person, project.organization.name),
      activities: [{ name: null, capacityPerDay: capacity?.hoursPerDay ?? 0 }],
      daysOff: toDateRanges(iteration, capacity?.daysOff),
    };
  });
  return { teamMembers };
}
