import type { ChangeBlock } from './changeBlocks';
import { createLineMask, getContextRanges } from './context';
import { isLineRow, type DiffPosition, type DiffRow, type GapRow, type LineRange } from './diffRow';
import type { FileDiff, FileVersion } from './fileDiff';

const MAX_DIFF_LINE_COUNT = 5000;

interface DiffRowOptions {
  /** Unchanged lines that the user revealed. They do not count toward `MAX_DIFF_LINE_COUNT`. */
  expandedRanges?: readonly LineRange[];
  /** Lines that stay visible and get an annotation row. */
  annotatedLines?: readonly DiffPosition[];
}

/** An annotation whose line is not among `rows` goes last, so that it is never lost. */
function insertAnnotations(rows: DiffRow[], annotatedLines: readonly DiffPosition[]): DiffRow[] {
  const pendingLines = { left: new Set<number>(), right: new Set<number>() };
  annotatedLines.forEach(({ side, line }) => pendingLines[side].add(line));
  const annotatedRows: DiffRow[] = [];

  function addAnnotation(side: DiffPosition['side'], line: number | undefined) {
    if (line !== undefined && pendingLines[side].delete(line)) {
      annotatedRows.push({ kind: 'annotation', position: { side, line } });
    }
  }

  for (const row of rows) {
    annotatedRows.push(row);
    if (isLineRow(row)) {
      addAnnotation('left', row.oldLine);
      addAnnotation('right', row.newLine);
    }
  }
  annotatedLines.forEach(({ side, line }) => addAnnotation(side, line));
  return annotatedRows;
}

/** Lays out `diff` as a unified diff. Rows hold line numbers only; their text stays in `diff`. */
export function buildDiffRows(diff: FileDiff, options: DiffRowOptions = {}) {
  const { expandedRanges = [], annotatedLines = [] } = options;
  const newLineCount = diff.newVersion.lines.length;
  const contextMask = createLineMask(newLineCount, getContextRanges(diff, annotatedLines));
  const expandedMask = createLineMask(newLineCount, expandedRanges);
  const rows: DiffRow[] = [];
  let remainingCount = MAX_DIFF_LINE_COUNT;
  let oldIndex = 0;
  let newIndex = 0;

  function addUnchangedLines(newEnd: number) {
    let gap: GapRow | undefined;
    for (; newIndex < newEnd; oldIndex += 1, newIndex += 1) {
      if (contextMask[newIndex] && remainingCount === 0) {
        return;
      }
      if (contextMask[newIndex] || expandedMask[newIndex]) {
        rows.push({ kind: 'context', oldLine: oldIndex + 1, newLine: newIndex + 1 });
        remainingCount -= contextMask[newIndex] ?? 0;
        gap = undefined;
      } else if (gap) {
        gap.end += 1;
      } else {
        gap = { kind: 'gap', start: newIndex, end: newIndex + 1 };
        rows.push(gap);
      }
    }
  }

  function markMissingNewline({ lines, lacksFinalNewline }: FileVersion, lineNumber: number) {
    if (lacksFinalNewline && lineNumber === lines.length) {
      rows.push({ kind: 'missingNewline' });
    }
  }

  function addChangedLines(block: ChangeBlock) {
    for (; oldIndex < block.oldEnd && remainingCount > 0; oldIndex += 1, remainingCount -= 1) {
      rows.push({ kind: 'deleted', oldLine: oldIndex + 1, block });
      markMissingNewline(diff.oldVersion, oldIndex + 1);
    }
    for (; newIndex < block.newEnd && remainingCount > 0; newIndex += 1, remainingCount -= 1) {
      rows.push({ kind: 'added', newLine: newIndex + 1, block });
      markMissingNewline(diff.newVersion, newIndex + 1);
    }
  }

  for (const block of diff.blocks) {
    addUnchangedLines(block.newStart);
    addChangedLines(block);
  }
  addUnchangedLines(newLineCount);

  return {
    rows: annotatedLines.length > 0 ? insertAnnotations(rows, annotatedLines) : rows,
    isTruncated: oldIndex < diff.oldVersion.lines.length || newIndex < newLineCount,
  };
}
