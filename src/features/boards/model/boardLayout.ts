import { spacing } from '../../../shared/theme';

export const BOARD_PADDING_DP = spacing.md;
export const COLUMN_GAP_DP = spacing.ms;
/** The distance from the outer edge of a column to its cards. */
export const CARD_INSET_DP = spacing.sm;

const COLUMN_WIDTH_RATIO = 0.82;
const MAX_COLUMN_WIDTH_DP = 340;
const OVERSCAN_COLUMN_COUNT = 2;
const EDGE_ZONE_DP = 56;
const MIN_EDGE_TRANSLATION_DP = 8;
const MAX_SCROLL_DP_PER_MS = 0.7;

export interface BoardLayout {
  viewportWidth: number;
  columnCount: number;
  columnWidth: number;
  /** The distance between the left edges of adjacent columns. */
  columnInterval: number;
  maxScrollOffset: number;
}

export interface DragPointer {
  /** Where the drag began, from the left edge of the board's viewport. */
  originX: number;
  translationX: number;
  translationY: number;
}

export function getBoardLayout(viewportWidth: number, columnCount: number): BoardLayout {
  const columnWidth = Math.min(Math.round(viewportWidth * COLUMN_WIDTH_RATIO), MAX_COLUMN_WIDTH_DP);
  const columnInterval = columnWidth + COLUMN_GAP_DP;
  const contentWidth = columnCount * columnInterval - COLUMN_GAP_DP + 2 * BOARD_PADDING_DP;
  const maxScrollOffset = Math.max(0, contentWidth - viewportWidth);
  return { viewportWidth, columnCount, columnWidth, columnInterval, maxScrollOffset };
}

export function isNearViewport(
  columnIndex: number,
  firstVisibleIndex: number,
  layout: BoardLayout,
): boolean {
  const visibleCount = Math.ceil(layout.viewportWidth / layout.columnInterval);
  const offset = columnIndex - firstVisibleIndex;
  return offset >= -OVERSCAN_COLUMN_COUNT && offset < visibleCount + OVERSCAN_COLUMN_COUNT;
}

/** Returns the left edge of the cards in a column, in the scrolled content. */
export function getCardLeft(columnIndex: number, layout: BoardLayout): number {
  'worklet';
  return BOARD_PADDING_DP + columnIndex * layout.columnInterval + CARD_INSET_DP;
}

/** Returns the index of the column nearest to `pointer`, or null while no card is dragged. */
export function getTargetIndex(
  pointer: DragPointer | null,
  scrollOffset: number,
  layout: BoardLayout,
): number | null {
  'worklet';
  if (!pointer) {
    return null;
  }
  const contentX = scrollOffset + pointer.originX + pointer.translationX;
  const index = Math.floor(
    (contentX - BOARD_PADDING_DP + COLUMN_GAP_DP / 2) / layout.columnInterval,
  );
  return Math.min(Math.max(index, 0), layout.columnCount - 1);
}

/**
 * Returns the scroll velocity in dp per millisecond. It grows toward each edge, and is negative at
 * the left one. A card that is lifted near an edge has to move toward that edge first.
 */
export function getEdgeScrollVelocity(pointer: DragPointer | null, layout: BoardLayout): number {
  'worklet';
  if (!pointer || Math.abs(pointer.translationX) < MIN_EDGE_TRANSLATION_DP) {
    return 0;
  }
  const direction = Math.sign(pointer.translationX);
  const x = pointer.originX + pointer.translationX;
  const edgeDistance = Math.max(0, direction < 0 ? x : layout.viewportWidth - x);
  const depth = 1 - edgeDistance / EDGE_ZONE_DP;
  return depth > 0 ? direction * depth * MAX_SCROLL_DP_PER_MS : 0;
}
