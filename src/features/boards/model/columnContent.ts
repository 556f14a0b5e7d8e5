import { groupBy } from '../../../shared/utils/groupBy';
import type { WorkItem } from '../../workItems';
import { findColumn, findLane, type Board, type BoardColumn, type Lane } from './board';

/** The `assigneeId` that selects the cards with no assignee. */
export const UNASSIGNED_ID = 'unassigned';

export interface CardFilter {
  assigneeId: string | null;
  /** Labels the filter while no loaded card has that assignee. */
  assigneeName?: string;
  type: string | null;
}

export const NO_FILTER: CardFilter = { assigneeId: null, type: null };

export type ColumnRow =
  | { kind: 'lane'; key: string; lane: Lane; cardCount: number }
  | { kind: 'card'; key: string; card: WorkItem };

export interface ColumnContent {
  column: BoardColumn;
  rows: ColumnRow[];
  /** The cards that match the filter. */
  visibleCount: number;
  /** The cards that count toward the limit: those of both halves, whatever the filter. */
  totalCount: number;
  isTruncated: boolean;
}

function matchesFilter(card: WorkItem, { assigneeId, type }: CardFilter): boolean {
  return (
    (type === null || type === card.type) &&
    (assigneeId === null || assigneeId === (card.assignedTo?.id ?? UNASSIGNED_ID))
  );
}

function buildCardRows(cards: WorkItem[]): ColumnRow[] {
  return cards.map(card => ({ kind: 'card', key: String(card.id), card }));
}

/** Lane headings appear once a card is outside the default lane. Empty lanes are left out. */
function buildLaneRows(cards: WorkItem[], board: Board): ColumnRow[] {
  const cardsByLane = groupBy(cards, card => findLane(card, board));
  const usedLanes = board.lanes.filter(lane => cardsByLane.has(lane));
  if (usedLanes.every(lane => lane.isDefault)) {
    return buildCardRows(cards);
  }
  return usedLanes.flatMap(lane => {
    const cardRows = buildCardRows(cardsByLane.get(lane) ?? []);
    const key = `lane/${lane.name ?? ''}`;
    return [{ kind: 'lane', key, lane, cardCount: cardRows.length }, ...cardRows];
  });
}

export function buildColumnContents(board: Board, filter: CardFilter): ColumnContent[] {
  const cardsByColumn = groupBy(board.workItems, card => findColumn(card, board));
  const getCards = (column: BoardColumn) => cardsByColumn.get(column) ?? [];

  return board.columns.map(column => {
    const cards = getCards(column).filter(card => matchesFilter(card, filter));
    return {
      column,
      rows: column.hasLanes ? buildLaneRows(cards, board) : buildCardRows(cards),
      visibleCount: cards.length,
      totalCount: board.columns.filter(({ name }) => name === column.name).flatMap(getCards).length,
      isTruncated: Object.values(column.stateMappings).some(state =>
        board.truncatedStates.includes(state),
      ),
    };
  });
}
