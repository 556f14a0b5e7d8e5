import { createGuid } from '../core/guid';
import { defineStore, type Project, type Team } from '../core/organizations';
import { getTeamAreaPath } from '../workItems/classification';
import type { WorkItemType } from '../workItems/processes';
import {
  BUG_CATEGORY,
  listBacklogLevels,
  listBacklogStates,
  listCategoryTypes,
  REQUIREMENT_CATEGORY,
  type BacklogLevel,
} from './backlogs';
import { getTeamFixture, type ColumnFixture } from './teamFixtures';

const DEFAULT_LANE = { id: '00000000-0000-0000-0000-000000000000', name: null };

interface Column {
  id: string;
  name: string;
  columnType: string;
  itemLimit: number;
  isSplit?: boolean;
  stateMappings: Record<string, string | undefined>;
}

export interface Board {
  id: string;
  name: string;
  team: Team;
  columns: Column[];
  rows: { id: string; name: string | null }[];
  /** The reference names of the board's own work item fields. */
  columnField: string;
  doneField: string;
  rowField: string;
}

function getColumnType(index: number, columnCount: number): string {
  if (index === 0) {
    return 'incoming';
  }
  return index === columnCount - 1 ? 'outgoing' : 'inProgress';
}

/** A type that lacks the custom state `stateName` stays in its first state in progress. */
function getMappedState({ states }: WorkItemType, stateName: string): string | undefined {
  const state =
    states.find(({ name }) => name === stateName) ??
    states.find(({ category }) => category === 'InProgress');
  return state?.name;
}

function createColumns(boardId: string, fixtures: ColumnFixture[], types: WorkItemType[]) {
  return fixtures.map(({ state, itemLimit = 0, ...column }, index): Column => ({
    ...column,
    id: createGuid(`column/${boardId}/${column.name}`),
    columnType: getColumnType(index, fixtures.length),
    itemLimit,
    stateMappings: Object.fromEntries(types.map(type => [type.name, getMappedState(type, state)])),
  }));
}

function createBoard(project: Project, team: Team, level: BacklogLevel): Board {
  const id = createGuid(`board/${team.id}/${level.id}`);
  const fieldId = createGuid(`boardFields/${id}`).replaceAll('-', '').toUpperCase();
  const {
    columns,
    lanes = [],
    bugsBehavior,
  } = level.id === REQUIREMENT_CATEGORY ? getTeamFixture(team) : {};
  const defaultColumns = listBacklogStates(level.type).map(({ name }) => ({ name, state: name }));
  const bugTypes =
    bugsBehavior === 'asRequirements' ? listCategoryTypes(project, BUG_CATEGORY) : [];

  return {
    id,
    name: level.name,
    team,
    columns: createColumns(id, columns ?? defaultColumns, [level.type, ...bugTypes]),
    rows: [...lanes.map(name => ({ id: createGuid(`lane/${id}/${name}`), name })), DEFAULT_LANE],
    columnField: `WEF_${fieldId}_Kanban.Column`,
    doneField: `WEF_${fieldId}_Kanban.Column.Done`,
    rowField: `WEF_${fieldId}_Kanban.Lane`,
  };
}

/** The boards of every team that has an area. The task level has no board. */
export const getBoards = defineStore((project: Project) => {
  const levels = listBacklogLevels(project).slice(1);
  return project.teams
    .filter(team => getTeamAreaPath(team, project))
    .flatMap(team => levels.map(level => createBoard(project, team, level)));
});

export function toBoardResponse({ id, name, columns, rows, ...board }: Board) {
  const fields = {
    columnField: { referenceName: board.columnField },
    doneField: { referenceName: board.doneField },
    rowField: { referenceName: board.rowField },
  };
  return { id, name, columns, rows, fields, isValid: true };
}
