import type { ParsedLog } from './parseLog';

/** The start of a sequence of consecutive lines that are all displayed. */
interface Segment {
  rowIndex: number;
  lineIndex: number;
}

/** Maps displayed rows to lines. Its size follows the number of groups, not of lines. */
interface LogLayout {
  rowCount: number;
  segments: Segment[];
}

const FIRST_SEGMENT: Segment = { rowIndex: 0, lineIndex: 0 };

/** `expandedHeaders` holds the `headerIndex` of each open group. */
export function layoutLog(log: ParsedLog, expandedHeaders: ReadonlySet<number>): LogLayout {
  const segments: Segment[] = [];
  let hiddenCount = 0;

  for (const { headerIndex, endIndex, hasEndMarker } of log.groups.values()) {
    const firstHiddenIndex = expandedHeaders.has(headerIndex) ? endIndex : headerIndex + 1;
    const lineIndex = hasEndMarker ? endIndex + 1 : endIndex;
    hiddenCount += lineIndex - firstHiddenIndex;
    segments.push({ rowIndex: lineIndex - hiddenCount, lineIndex });
  }
  return { rowCount: log.lines.length - hiddenCount, segments };
}

/** Returns the last segment whose `key` is at most `index`, by binary search. */
function findSegment(segments: Segment[], key: keyof Segment, index: number): Segment {
  let low = 0;
  let high = segments.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((segments[middle] ?? FIRST_SEGMENT)[key] <= index) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return segments[low - 1] ?? FIRST_SEGMENT;
}

export function getLineIndex({ segments }: LogLayout, rowIndex: number): number {
  const segment = findSegment(segments, 'rowIndex', rowIndex);
  return segment.lineIndex + rowIndex - segment.rowIndex;
}

/** The line at `lineIndex` must be displayed. */
export function getRowIndex({ segments }: LogLayout, lineIndex: number): number {
  const segment = findSegment(segments, 'lineIndex', lineIndex);
  return segment.rowIndex + lineIndex - segment.lineIndex;
}
