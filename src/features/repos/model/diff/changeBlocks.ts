import { diffArrays } from 'diff';

/** The comparison is quadratic in the number of differences, so a minimal one stops here. */
const MAX_MINIMAL_EDIT_COUNT = 64;

/** Old lines that were replaced by new ones, as zero-based ranges with exclusive ends. */
export interface ChangeBlock {
  oldStart: number;
  oldEnd: number;
  newStart: number;
  newEnd: number;
}

type LinePredicate = (line: string) => boolean;

function countLines(lines: string[]): Map<string, number> {
  const counts = new Map<string, number>();
  lines.forEach(line => counts.set(line, (counts.get(line) ?? 0) + 1));
  return counts;
}

function selectLines(lines: string[], start: number, end: number, predicate: LinePredicate) {
  const indexes: number[] = [];
  const values: string[] = [];
  lines.slice(start, end).forEach((line, offset) => {
    if (predicate(line)) {
      indexes.push(start + offset);
      values.push(line);
    }
  });
  return { indexes, values };
}

/** Returns what remains of `block` around the matches in `parts`, a comparison of the indexed lines. */
function removeMatches(
  block: ChangeBlock,
  parts: { added: boolean; removed: boolean; count: number }[],
  oldIndexes: number[],
  newIndexes: number[],
): ChangeBlock[] {
  const blocks: ChangeBlock[] = [];
  let { oldStart, newStart } = block;

  /** Records the lines between the previous pair of matching lines and this one. */
  function addMatch(oldIndex = block.oldEnd, newIndex = block.newEnd) {
    if (oldIndex > oldStart || newIndex > newStart) {
      blocks.push({ oldStart, oldEnd: oldIndex, newStart, newEnd: newIndex });
    }
    oldStart = oldIndex + 1;
    newStart = newIndex + 1;
  }

  let oldPosition = 0;
  let newPosition = 0;
  for (const { added, removed, count } of parts) {
    const matchCount = added || removed ? 0 : count;
    for (let offset = 0; offset < matchCount; offset += 1) {
      addMatch(oldIndexes[oldPosition + offset], newIndexes[newPosition + offset]);
    }
    oldPosition += added ? 0 : count;
    newPosition += removed ? 0 : count;
  }
  addMatch(block.oldEnd, block.newEnd);
  return blocks;
}

/**
 * Returns the changes in ascending order, or undefined when `timeoutMs` has elapsed. Versions with
 * many differences are first aligned at their unique lines, as in Git's `--patience` algorithm.
 */
export function findChangeBlocks(oldLines: string[], newLines: string[], timeoutMs: number) {
  const deadline = Date.now() + timeoutMs;
  const oldCounts = countLines(oldLines);
  const newCounts = countLines(newLines);
  // A line on one side only can match nothing, and leaving it out removes a difference.
  const isShared = (line: string) => oldCounts.has(line) && newCounts.has(line);
  const isUnique = (line: string) => oldCounts.get(line) === 1 && newCounts.get(line) === 1;

  /** Matches the lines of `block` that satisfy `predicate`. Returns undefined past a limit. */
  function splitBlock(block: ChangeBlock, predicate: LinePredicate, maxEditLength = Infinity) {
    const oldSide = selectLines(oldLines, block.oldStart, block.oldEnd, predicate);
    const newSide = selectLines(newLines, block.newStart, block.newEnd, predicate);
    const limits = { maxEditLength, timeout: deadline - Date.now() };
    const parts = diffArrays(oldSide.values, newSide.values, limits);
    return parts && removeMatches(block, parts, oldSide.indexes, newSide.indexes);
  }

  const wholeFile = { oldStart: 0, oldEnd: oldLines.length, newStart: 0, newEnd: newLines.length };
  const minimalBlocks = splitBlock(wholeFile, isShared, MAX_MINIMAL_EDIT_COUNT);
  if (minimalBlocks) {
    return minimalBlocks;
  }
  const blockGroups = splitBlock(wholeFile, isUnique)?.map(block => splitBlock(block, isShared));
  return blockGroups?.every(blocks => blocks !== undefined) ? blockGroups.flat() : undefined;
}
