import type { DiffPosition, LineRange } from './diffRow';
import type { FileDiff } from './fileDiff';

const CONTEXT_LINE_COUNT = 3;
const EXPANSION_LINE_COUNT = 20;

/** Returns the index in the new version of an unchanged line, or of the change that holds it. */
function getNewIndex({ blocks }: FileDiff, { side, line }: DiffPosition): number {
  const index = line - 1;
  const block = side === 'left' && blocks.findLast(({ oldStart }) => oldStart <= index);
  return block ? Math.max(block.newEnd + index - block.oldEnd, block.newStart) : index;
}

/** Returns the lines around each change and around each of `annotatedLines`. */
export function getContextRanges(diff: FileDiff, annotatedLines: readonly DiffPosition[]) {
  const annotatedIndexes = annotatedLines.map(position => getNewIndex(diff, position));
  return [
    ...diff.blocks.map(block => ({ start: block.newStart, end: block.newEnd })),
    ...annotatedIndexes.map(index => ({ start: index, end: index + 1 })),
  ].map(({ start, end }) => ({
    start: Math.max(start - CONTEXT_LINE_COUNT, 0),
    end: end + CONTEXT_LINE_COUNT,
  }));
}

/** Returns 1 for each line within any of `ranges`, and 0 for the others. */
export function createLineMask(lineCount: number, ranges: readonly LineRange[]): Uint8Array {
  const mask = new Uint8Array(lineCount);
  ranges.forEach(({ start, end }) => mask.fill(1, start, end));
  return mask;
}

/** Returns what one press on a gap reveals: all of a short one, else the ends beside a change. */
export function getExpansionRanges({ start, end }: LineRange, lineCount: number): LineRange[] {
  const isWholeFile = end - start === lineCount;
  if (isWholeFile || end - start <= 2 * EXPANSION_LINE_COUNT) {
    return [{ start, end }];
  }
  return [
    ...(start > 0 ? [{ start, end: start + EXPANSION_LINE_COUNT }] : []),
    ...(end < lineCount ? [{ start: end - EXPANSION_LINE_COUNT, end }] : []),
  ];
}
