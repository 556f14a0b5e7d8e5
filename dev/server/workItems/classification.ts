import { millisecondsInDay } from 'date-fns/constants';
import { createGuid } from '../core/guid';
import { defineStore, type Project, type Team } from '../core/organizations';

export interface Iteration {
  id: string;
  name: string;
  /** The value of `System.IterationPath`. */
  path: string;
  /** Calendar days, written as UTC midnight. */
  startDate: string | null;
  finishDate: string | null;
  timeFrame: 'past' | 'current' | 'future';
}

const SPRINT_LENGTH_DAYS = 14;
const CURRENT_SPRINT_NUMBER = 24;
const CURRENT_SPRINT_ELAPSED_DAYS = 7;
/** Distances from the current sprint. The last sprint has no dates. */
const SPRINT_OFFSETS = [-3, -2, -1, 0, 1, 2, 3];

/** This team has no area, like a team that has never configured its boards. */
const UNCONFIGURED_TEAM_NAME = 'Design Guild';

function getCalendarDay({ organization }: Project, daysFromToday: number): string {
  const date = new Date(organization.loadedAt + daysFromToday * millisecondsInDay);
  return `${date.toISOString().slice(0, 10)}T00:00:00Z`;
}

function getTimeFrame(sprintOffset: number): Iteration['timeFrame'] {
  if (sprintOffset === 0) {
    return 'current';
  }
  return sprintOffset < 0 ? 'past' : 'future';
}

function getSprintName(sprintOffset: number): string {
  return `Sprint ${CURRENT_SPRINT_NUMBER + sprintOffset}`;
}

/** `sprintOffset` is 0 for the current sprint. Without it, the result is the project's root. */
export function getIterationPath({ name }: Project, sprintOffset?: number): string {
  return sprintOffset === undefined ? name : `${name}\\${getSprintName(sprintOffset)}`;
}

function createIteration(project: Project, sprintOffset: number): Iteration {
  const startDay = sprintOffset * SPRINT_LENGTH_DAYS - CURRENT_SPRINT_ELAPSED_DAYS;
  const hasDates = sprintOffset !== SPRINT_OFFSETS.at(-1);
  return {
    id: createGuid(`iteration/${project.id}/${sprintOffset}`),
    name: getSprintName(sprintOffset),
    path: getIterationPath(project, sprintOffset),
    startDate: hasDates ? getCalendarDay(project, startDay) : null,
    finishDate: hasDates ? getCalendarDay(project, startDay + SPRINT_LENGTH_DAYS - 1) : null,
    timeFrame: getTimeFrame(sprintOffset),
  };
}

export const getIterations = defineStore((project: Project) =>
  SPRINT_OFFSETS.map(sprintOffset => createIteration(project, sprintOffset)),
);

/** The default team owns the project's root area. */
export function getTeamAreaPath(team: Team, project: Project): string | undefined {
  if (team.name === UNCONFIGURED_TEAM_NAME) {
    return undefined;
  }
  return team === project.teams[0] ? project.name : `${project.name}\\${team.name}`;
}

/** Returns the valid values of `System.AreaPath`, the root first. */
export function getAreaPaths(project: Project): string[] {
  return project.teams.flatMap(team => getTeamAreaPath(team, project) ?? []);
}

/** Returns the valid values of the tree path field `referenceName`. */
export function getTreePaths(project: Project, referenceName: string): string[] {
  return referenceName === 'System.AreaPath'
    ? getAreaPaths(project)
    : [project.name, ...getIterations(project).map(({ path }) => path)];
}
