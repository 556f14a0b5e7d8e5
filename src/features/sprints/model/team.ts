import type { StateCategory, WorkItem } from '../../workItems';

export interface Team {
  id: string;
  name: string;
  isDefault: boolean;
}

export interface TeamReference {
  project: string;
  teamId: string;
}

/** Stories, Features, Epics and the like. Each level has one board of the same name. */
export interface BacklogLevel {
  name: string;
  types: string[];
  defaultType: string;
}

/** The settings that decide which work items belong to a team, and how they are ordered. */
export interface TeamSettings extends TeamReference {
  /** Empty until the team has been set up. */
  areas: { path: string; includesChildren: boolean }[];
  defaultAreaPath: string;
  backlogIterationPath: string;
  defaultIterationPath: string;
  /** 0 is Sunday. */
  workingWeekdays: number[];
  /** The levels that the team shows, lowest first. */
  backlogLevels: BacklogLevel[];
  /** The types that are planned in sprints: requirements and tasks. */
  sprintTypes: string[];
  /** The types that are estimated in hours of remaining work. */
  taskTypes: string[];
  /** The category by type, then by state. Removed states have no entry. */
  stateCategories: Record<string, Record<string, StateCategory>>;
  orderField: string;
  effortField?: string;
}

/** Returns the remembered team, or the project's default team if that one no longer exists. */
export function selectTeam(teams: Team[], preferredId: string | undefined): Team | undefined {
  return (
    teams.find(team => team.id === preferredId) ?? teams.find(team => team.isDefault) ?? teams[0]
  );
}

export function getStateCategory(
  { type, state }: Pick<WorkItem, 'type' | 'state'>,
  team: TeamSettings,
): StateCategory {
  return team.stateCategories[type]?.[state] ?? 'Removed';
}

/** Returns the names of the states that are in one of `categories` for one of `types`. */
export function listStates(
  team: TeamSettings,
  types: string[],
  categories: readonly StateCategory[],
): string[] {
  const states = types
    .flatMap(type => Object.entries(team.stateCategories[type] ?? {}))
    .filter(([, category]) => categories.includes(category))
    .map(([state]) => state);
  return [...new Set(states)];
}
