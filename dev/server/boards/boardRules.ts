import type { Project } from '../core/organizations';
import { getTeamAreaPath } from '../workItems/classification';
import { createRuleError } from '../workItems/ruleErrors';
import { toText, type Fields } from '../workItems/workItem';
import { getBoards, type Board } from './boards';
import { getTeamFixture } from './teamFixtures';

/** An item is on one board of each team whose area contains it. */
function listItemBoards(project: Project, fields: Fields): Board[] {
  const type = toText(fields['System.WorkItemType']);
  const areaPrefix = `${toText(fields['System.AreaPath'])}\\`;
  return getBoards(project).filter(
    ({ team, columns }) =>
      columns.some(column => type in column.stateMappings) &&
      areaPrefix.startsWith(`${getTeamAreaPath(team, project)}\\`),
  );
}

function getColumnState({ columns, columnField }: Board, fields: Fields): string | undefined {
  const column = columns.find(({ name }) => name === fields[columnField]);
  return column?.stateMappings[toText(fields['System.WorkItemType'])];
}

function applyColumnChange(board: Board, previousFields: Fields, fields: Fields): void {
  const state = getColumnState(board, fields);
  const isStateChanged = fields['System.State'] !== previousFields['System.State'];
  if (state === undefined || (isStateChanged && fields['System.State'] !== state)) {
    throw createRuleError([{ field: 'System.State', flags: 'limitedToValues, invalidListValue' }]);
  }
  fields['System.State'] = state;
}

function moveToStateColumn(board: Board, fields: Fields): void {
  const type = toText(fields['System.WorkItemType']);
  const column = board.columns.find(
    ({ stateMappings }) => stateMappings[type] === fields['System.State'],
  );
  fields[board.columnField] = column?.name;
  fields[board.doneField] = false;
}

/** Mutates `fields` so that the state and the column on every board agree. */
export function applyBoardRules(project: Project, previousFields: Fields, fields: Fields): void {
  const boards = listItemBoards(project, fields);
  boards
    .filter(({ columnField }) => fields[columnField] !== previousFields[columnField])
    .forEach(board => applyColumnChange(board, previousFields, fields));
  boards
    .filter(board => getColumnState(board, fields) !== fields['System.State'])
    .forEach(board => moveToStateColumn(board, fields));
}

/** Returns the board fields of a fixture item. Most have none, like items older than the board. */
export function getFixtureBoardFields(project: Project, id: number): Fields {
  for (const { team, columnField, doneField, rowField } of getBoards(project)) {
    // A team's requirements board precedes its other boards.
    const card = getTeamFixture(team).cards?.find(candidate => candidate.id === id);
    if (card) {
      return {
        [columnField]: card.column,
        [doneField]: card.isDone ?? false,
        [rowField]: card.lane,
      };
    }
  }
  return {};
}
