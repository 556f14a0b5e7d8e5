import { diffArrays } from 'diff';

/** Old lines that were replaced by new ones, as zero-based ranges with exclusive ends. */
export interface ChangeBlock {
  oldStart: number;
  oldEnd: number;
  newStart: number;
  newEnd: number;
}

function findSharedLines(lines: string[], otherLines: string[]) {
  const otherLineSet = new Set(otherLines);
  const indexes: number[] = [];
  const values: string[] = [];
  lines.forEach((line, index) => {
    if (otherLineSet.has(line)) {
      indexes.push(index);
      values.push(line);
    }
  });
  return { indexes, values };
}

/** Returns the changes in ascending order, or undefined when `timeoutMs` has elapsed. */
export function findChangeBlocks(oldLines: string[], newLines: string[], timeoutMs: number) {
  // The comparison is quadratic in the number of differences. A line that occurs on one side only
  // can match nothing, and leaving such lines out removes most of the differences.
  const oldShared = findSharedLines(oldLines, newLines);
  const newShared = findSharedLines(newLines, oldLines);
  const parts = diffArrays(oldShared.values, newShared.values, { timeout: timeoutMs });
  if (!parts) {
    return undefined;
  }

  const blocks: ChangeBlock[] = [];
  let oldStart = 0;
  let newStart = 0;

  /** Records the lines between the previous pair of matching lines and this one. */
  function addMatch(oldIndex = oldLines.length, newIndex = newLines.length) {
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
      addMatch(oldShared.indexes[oldPosition + offset], newShared.indexes[newPosition + offset]);
    }
    oldPosition += added ? 0 : count;
    newPosition += removed ? 0 : count;
  }
  addMatch(oldLines.length, newLines.length);
  return blocks;
}
