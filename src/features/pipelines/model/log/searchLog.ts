import type { TextRange } from '../../../../shared/code/spans';
import { stripAnsi, stripPrefix } from './logLine';
import { findLineIndexes, splitText, type SplitText } from './splitText';

const MAX_MATCHES_PER_LINE = 100;

/** The first search of a log builds its index, so opening a log does not pay for it. */
const searchIndexByLog = new WeakMap<SplitText, SplitText>();

/** Characters that a keyboard types differently, such as the curly quotes that iOS inserts. */
const EQUIVALENT_CHARACTERS = Object.entries({
  '\u00a0': ' ',
  '\u202f': ' ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  // Its lower case has two code units, which would shift the offsets of later matches.
  İ: 'i',
});

/** Keeps the offsets of `text` if it is already in normalization form C. */
function foldText(text: string): string {
  return EQUIVALENT_CHARACTERS.reduce(
    (foldedText, [character, equivalent]) => foldedText.replaceAll(character, equivalent),
    text.normalize(),
  ).toLowerCase();
}

function createSearchIndex({ lines }: SplitText): SplitText {
  return splitText(foldText(stripAnsi(lines.map(stripPrefix).join('\n'))));
}

/**
 * Returns the indexes of the lines whose displayed content contains `searchTerm`, ignoring case.
 * Timestamps, markers and color codes do not match.
 */
export function searchLog(log: SplitText, searchTerm: string): number[] {
  if (searchTerm === '') {
    return [];
  }
  const searchIndex = searchIndexByLog.get(log) ?? createSearchIndex(log);
  searchIndexByLog.set(log, searchIndex);
  return findLineIndexes(searchIndex, foldText(searchTerm));
}

/** Returns the first occurrences of `searchTerm` in `text`, ignoring case. */
export function findMatchRanges(text: string, searchTerm: string): TextRange[] {
  const foldedText = foldText(text);
  const foldedTerm = foldText(searchTerm);
  const ranges: TextRange[] = [];
  let start = searchTerm === '' ? -1 : foldedText.indexOf(foldedTerm);

  while (start !== -1 && ranges.length < MAX_MATCHES_PER_LINE) {
    const end = start + foldedTerm.length;
    ranges.push({ start, end });
    start = foldedText.indexOf(foldedTerm, end);
  }
  return ranges;
}

/** Returns the first of the ascending `lineIndexes` after `currentIndex`, wrapping around. */
export function findNextIndex(lineIndexes: number[], currentIndex: number): number | undefined {
  return lineIndexes.find(lineIndex => lineIndex > currentIndex) ?? lineIndexes[0];
}

/** Returns the last of the ascending `lineIndexes` before `currentIndex`, wrapping around. */
export function findPreviousIndex(lineIndexes: number[], currentIndex: number): number | undefined {
  return lineIndexes.findLast(lineIndex => lineIndex < currentIndex) ?? lineIndexes.at(-1);
}
