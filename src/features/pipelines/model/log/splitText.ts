import { splitAtLineFeeds } from '../../../../shared/utils/splitAtLineFeeds';

export interface SplitText {
  text: string;
  /** `text` split at each line feed. A line keeps its carriage return. */
  lines: string[];
}

export function splitText(text: string): SplitText {
  return { text, lines: splitAtLineFeeds(text) };
}

/**
 * Returns the indexes of the lines that contain `substring`, which must be non-empty and have no
 * line feed. It uses only native searches, which without a JIT are faster than a loop over lines.
 */
export function findLineIndexes({ text, lines }: SplitText, substring: string): number[] {
  const lineIndexes: number[] = [];
  let lineIndex = -1;
  let matchOffset = text.indexOf(substring);

  while (matchOffset !== -1) {
    const lineFeedOffset = text.indexOf('\n', matchOffset);
    const lineEnd = lineFeedOffset === -1 ? text.length : lineFeedOffset;
    const line = text.slice(text.lastIndexOf('\n', matchOffset) + 1, lineEnd);
    // No line since the previous match can equal this one, or it would have matched first.
    lineIndex = lines.indexOf(line, lineIndex + 1);
    lineIndexes.push(lineIndex);
    matchOffset = text.indexOf(substring, lineEnd);
  }
  return lineIndexes;
}
