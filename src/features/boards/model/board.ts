import type { WorkItem } from '../../workItems';

/** A split column appears twice, as its Doing half and its Done half. */
export interface BoardColumn {
  /** Distinguishes the halves of a split column, which share `name`. */
  key: string;
  name: string;
  half?: 'doing' | 'done';
  /** The work in progress limit, which covers both halves. */
  itemLimit?: number;
  /** The state that a card has in this column, by work item type. */
  stateMappings: Record<string, string>;
  /** Swimlanes do not cross the first and the last column. */
  hasLanes: boolean;
}

export interface Lane {
  /** Null for a default lane that the team has not named. */
  name: string | null;
  isDefault: boolean;
}

/** The reference names of the work item fields that hold a card's position on this board. */
export interface BoardFields {
  column: string;
  isDone: string;
  lane: string;
}

export interface Board {
  columns: BoardColumn[];
  lanes: Lane[];
  fields: BoardFields;
  /** In backlog order. */
  workItems: WorkItem[];
  /** The states that have more cards than were loaded. */
  truncatedStates: string[];
}

export interface CardMove {
  column: BoardColumn;
  /** Absent when the card stays in its lane. */
  lane?: Lane;
}

/**
 * Returns the column named by the board's own field, or the first one that maps the card's state
 * when that field is missing or out of step. A state that no column maps is not on the board.
 */
export function findColumn(card: WorkItem, board: Board): BoardColumn | undefined {
  const half = card.fields[board.fields.isDone] === true ? 'done' : 'doing';
  const candidates = board.columns.filter(column => column.stateMappings[card.type] === card.state);
  const namedColumn = candidates.find(
    column => column.name === card.fields[board.fields.column] && (column.half ?? half) === half,
  );
  return namedColumn ?? candidates[0];
}

export function findLane(card: WorkItem, board: Board): Lane | undefined {
  return (
    board.lanes.find(lane => lane.name === card.fields[board.fields.lane]) ??
    board.lanes.find(lane => lane.isDefault)
  );
}

/** Returns the state and the board field values that `move` gives `card`. */
export function getMoveChanges(card: WorkItem, { column, lane }: CardMove, fields: BoardFields) {
  return {
    state: column.stateMappings[card.type] ?? card.state,
    fields: {
      [fields.column]: column.name,
      [fields.isDone]: column.half === 'done',
      ...(lane && { [fields.lane]: lane.name ?? '' }),
    },
  };
}

export function applyMove(card: WorkItem, move: CardMove, boardFields: BoardFields): WorkItem {
  const { state, fields } = getMoveChanges(card, move, boardFields);
  return { ...card, state, fields: { ...card.fields, ...fields } };
}
