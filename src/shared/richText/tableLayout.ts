const CHARACTER_WIDTH_DP = 7;
const CELL_PADDING_DP = 28;
const MIN_COLUMN_WIDTH_DP = 56;
const MAX_COLUMN_WIDTH_DP = 180;
const MAX_COLUMN_SPAN = 50;

export interface TableCell<Content> {
  content: Content;
  textLength: number;
  columnSpan: number;
  rowSpan: number;
}

/** A slot with no `content` is covered by a cell of an earlier row, or pads a short row. */
interface TableSlot<Content> {
  content?: Content;
  widthDp: number;
}

/** Returns the cell that covers each column of each row. */
function buildGrid<Content>(rows: TableCell<Content>[][]): (TableCell<Content> | undefined)[][] {
  const grid = rows.map((): (TableCell<Content> | undefined)[] => []);
  rows.forEach((cells, rowIndex) => {
    let columnIndex = 0;
    for (const cell of cells) {
      while (grid[rowIndex]?.[columnIndex]) {
        columnIndex += 1;
      }
      const columnSpan = Math.min(Math.max(cell.columnSpan, 1), MAX_COLUMN_SPAN);
      for (const coveredRow of grid.slice(rowIndex, rowIndex + Math.max(cell.rowSpan, 1))) {
        for (let offset = 0; offset < columnSpan; offset += 1) {
          coveredRow[columnIndex + offset] = cell;
        }
      }
    }
  });
  return grid;
}

function estimateColumnWidth(cell: TableCell<unknown> | undefined): number {
  const textWidth = cell ? (cell.textLength / cell.columnSpan) * CHARACTER_WIDTH_DP : 0;
  return Math.min(Math.max(textWidth + CELL_PADDING_DP, MIN_COLUMN_WIDTH_DP), MAX_COLUMN_WIDTH_DP);
}

/** Sizes each column by its longest text, since flexbox cannot align the cells of separate rows. */
export function computeTableLayout<Content>(rows: TableCell<Content>[][]): TableSlot<Content>[][] {
  const grid = buildGrid(rows);
  const columnCount = Math.max(0, ...grid.map(row => row.length));
  const columnWidths = Array.from({ length: columnCount }, (_, columnIndex) =>
    Math.max(...grid.map(row => estimateColumnWidth(row[columnIndex]))),
  );

  return grid.map((row, rowIndex) => {
    const slots: TableSlot<Content>[] = [];
    columnWidths.forEach((widthDp, columnIndex) => {
      const cell = row[columnIndex];
      const previousSlot = slots.at(-1);
      if (previousSlot && cell && cell === row[columnIndex - 1]) {
        previousSlot.widthDp += widthDp;
      } else {
        const startsInEarlierRow = cell === grid[rowIndex - 1]?.[columnIndex];
        slots.push({ content: startsInEarlierRow ? undefined : cell?.content, widthDp });
      }
    });
    return slots;
  });
}
