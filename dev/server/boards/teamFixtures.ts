import type { Team } from '../core/organizations';
import teamsFixture from '../fixtures/boards/teams.json';

export interface ColumnFixture {
  name: string;
  state: string;
  itemLimit?: number;
  isSplit?: boolean;
}

/** Days of the current sprint. Its first day has the index 0. */
export interface DaysOffFixture {
  firstDayIndex: number;
  lastDayIndex: number;
}

/** What a team has customized. `columns`, `lanes` and `cards` belong to its requirements board. */
interface TeamFixture {
  bugsBehavior?: string;
  hiddenBacklogs?: string[];
  columns?: ColumnFixture[];
  lanes?: string[];
  cards?: { id: number; column: string; isDone?: boolean; lane?: string }[];
  capacities?: { alias: string; hoursPerDay: number; daysOff?: DaysOffFixture[] }[];
  daysOff?: DaysOffFixture[];
}

const TEAM_FIXTURES: Record<string, TeamFixture> = teamsFixture;

export function getTeamFixture(team: Team): TeamFixture {
  return { bugsBehavior: 'asRequirements', ...TEAM_FIXTURES[team.name] };
}
