import { mapBoardDefinition } from '../../src/features/boards/api/boardMappers';
import { applyMove, findColumn, findLane } from '../../src/features/boards/model/board';
import {
  buildColumnContents,
  NO_FILTER,
  UNASSIGNED_ID,
} from '../../src/features/boards/model/columnContent';
import { createWorkItem } from '../support/planningFixtures';

function createColumn(name, state, overrides) {
  const stateMappings = { 'User Story': state, Bug: state };
  return { id: name, name, columnType: 'inProgress', itemLimit: 0, stateMappings, ...overrides };
}

const DEFINITION = mapBoardDefinition({
  columns: [
    createColumn('New', 'New', { columnType: 'incoming' }),
    createColumn('Build', 'Active'),
    createColumn('Review', 'Active', { isSplit: true, itemLimit: 2 }),
    createColumn('Closed', 'Closed', { columnType: 'outgoing' }),
  ],
  rows: [
    { id: 'expedite', name: 'Expedite' },
    { id: '00000000-0000-0000-0000-000000000000', name: null },
  ],
  fields: {
    columnField: { referenceName: 'column' },
    doneField: { referenceName: 'isDone' },
    rowField: { referenceName: 'lane' },
  },
});

function createCard(fields, overrides) {
  return createWorkItem({ type: 'User Story', state: 'Active', fields, ...overrides });
}

function getContent(columnKey, workItems, filter) {
  const board = { ...DEFINITION, workItems, truncatedStates: ['Closed'] };
  const contents = buildColumnContents(board, { ...NO_FILTER, ...filter });
  return contents.find(({ column }) => column.key === columnKey);
}

test.each([
  ['no column field', {}, 'Build'],
  ["only another board's column field", { otherColumn: 'Review' }, 'Build'],
  ['a deleted column', { column: 'Design' }, 'Build'],
  ['a column of another state', { column: 'New' }, 'Build'],
  ['the Done flag in a column that is not split', { column: 'Build', isDone: true }, 'Build'],
  ['a split column', { column: 'Review' }, 'Review/doing'],
  ['the Done flag in a split column', { column: 'Review', isDone: true }, 'Review/done'],
])('finds the column of an active card with %s', (_description, fields, expectedKey) => {
  expect(findColumn(createCard(fields), DEFINITION).key).toBe(expectedKey);
});

test('a card whose state no column maps is not on the board', () => {
  expect(findColumn(createCard({}, { state: 'Removed' }), DEFINITION)).toBeUndefined();
});

test.each(DEFINITION.columns)('a move to $key puts the card there', column => {
  const card = createCard({ column: 'Review', isDone: true });

  expect(findColumn(applyMove(card, { column }, DEFINITION.fields), DEFINITION)).toBe(column);
});

test('a move to another column keeps the lane', () => {
  const move = { column: DEFINITION.columns[2] };
  const movedCard = applyMove(createCard({ lane: 'Expedite' }), move, DEFINITION.fields);

  expect(findLane(movedCard, DEFINITION).name).toBe('Expedite');
});

test('a limit of 0 means no limit', () => {
  expect(getContent('Build', []).column.itemLimit).toBeUndefined();
});

test('both halves count toward the limit, whatever the filter', () => {
  const cards = [createCard({ column: 'Review' }), createCard({ column: 'Review', isDone: true })];

  expect(getContent('Review/doing', cards, { type: 'Bug' })).toMatchObject({
    visibleCount: 0,
    totalCount: 2,
  });
});

test('groups cards by lane, with a deleted lane read as the default one', () => {
  const cards = [
    createCard({ lane: 'Parked' }, { id: 1 }),
    createCard({ lane: 'Expedite' }, { id: 2 }),
  ];

  expect(getContent('Build', cards).rows.map(row => row.key)).toEqual([
    'lane/Expedite',
    '2',
    'lane/',
    '1',
  ]);
});

test('the first column has no lanes', () => {
  const cards = [createCard({ lane: 'Expedite' }, { state: 'New' })];

  expect(getContent('New', cards).rows.map(row => row.kind)).toEqual(['card']);
});

test('filters for unassigned cards', () => {
  const cards = [createCard({}, { id: 1, assignedTo: { id: 'maya' } }), createCard({}, { id: 2 })];

  expect(
    getContent('Build', cards, { assigneeId: UNASSIGNED_ID }).rows.map(row => row.key),
  ).toEqual(['2']);
});

test('marks only the columns whose state was truncated', () => {
  expect(getContent('Closed', []).isTruncated).toBe(true);
  expect(getContent('Build', []).isTruncated).toBe(false);
});
