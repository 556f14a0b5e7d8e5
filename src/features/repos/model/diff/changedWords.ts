import { diffWordsWithSpace } from 'diff';
import { MAX_LINE_LENGTH, type TextRange } from '../../../../shared/code/spans';
import { getLinePosition, type LineRow } from './diffRow';
import type { FileDiff } from './fileDiff';

/** How far, in lines, a line's other version may be from the same offset in the block. */
const SEARCH_RADIUS = 4;
const MAX_WORD_EDIT_COUNT = 40;
/** Below this share of unchanged text, two lines are unrelated and emphasis would be noise. */
const MIN_UNCHANGED_RATIO = 0.4;

/** Returns the combined length of the common prefix and the common suffix. */
function measureSimilarity(left: string, right: string): number {
  const maxLength = Math.min(left.length, right.length, MAX_LINE_LENGTH);
  let length = 0;
  while (length < maxLength && left[length] === right[length]) {
    length += 1;
  }
  for (let index = -1; length < maxLength && left.at(index) === right.at(index); index -= 1) {
    length += 1;
  }
  return length;
}

/** Among equally similar lines, prefers the one nearest to `expectedIndex`. */
function findCounterpart(text: string, candidates: string[], expectedIndex: number) {
  const [best] = candidates
    .map((candidate, index) => ({
      candidate,
      similarity: measureSimilarity(text.trim(), candidate.trim()),
      distance: Math.abs(index - expectedIndex),
    }))
    .sort((left, right) => right.similarity - left.similarity || left.distance - right.distance);
  return best?.candidate;
}

/** Returns the ranges of `text` that `otherText` lacks. */
function compareWords(text: string, otherText: string): TextRange[] {
  const parts = diffWordsWithSpace(otherText, text, { maxEditLength: MAX_WORD_EDIT_COUNT }) ?? [];
  const ranges: TextRange[] = [];
  let unchangedText = '';
  let offset = 0;

  for (const { value, added } of parts.filter(part => !part.removed)) {
    const end = offset + value.length;
    const lastRange = ranges.at(-1);
    if (!added) {
      unchangedText += value;
    } else if (lastRange && text.slice(lastRange.end, offset).trim() === '') {
      lastRange.end = end;
    } else {
      ranges.push({ start: offset, end });
    }
    offset = end;
  }
  const meanLength = (text.trim().length + otherText.trim().length) / 2;
  return unchangedText.trim().length >= meanLength * MIN_UNCHANGED_RATIO ? ranges : [];
}

/** Returns the words of an added or a deleted line that differ from the line's other version. */
export function findChangedWords(diff: FileDiff, row: LineRow): TextRange[] {
  const { block } = row;
  if (!block) {
    return [];
  }
  const oldSide = { lines: diff.oldVersion.lines, start: block.oldStart, end: block.oldEnd };
  const newSide = { lines: diff.newVersion.lines, start: block.newStart, end: block.newEnd };
  const [ownSide, otherSide] = row.kind === 'deleted' ? [oldSide, newSide] : [newSide, oldSide];
  const lineIndex = getLinePosition(row).line - 1;
  const text = ownSide.lines[lineIndex] ?? '';

  const expectedIndex = otherSide.start + lineIndex - ownSide.start;
  const start = Math.max(expectedIndex - SEARCH_RADIUS, otherSide.start);
  const end = Math.min(expectedIndex + SEARCH_RADIUS + 1, otherSide.end);
  const otherText = findCounterpart(text, otherSide.lines.slice(start, end), expectedIndex - start);
  if (!otherText || Math.max(text.length, otherText.length) > MAX_LINE_LENGTH) {
    return [];
  }
  return compareWords(text, otherText);
}
