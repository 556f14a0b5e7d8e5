export interface SplitText {
  text: string;
  /** `text` split at each line feed. A line keeps its carriage return. */
  lines: string[];
}

export function splitText(text: string): SplitText {
  const lines = text.split('\n');
  if (lines.at(-1) === '') {
    lines.pop();
  }
  return { text, lines };
}

/**
 * Returns the indexes of the lines that contain `substring`, which must not be empty. It searches
 * the whole text natively, which without a JIT is several times faster than testing each line.
 */
export function findLineIndexes({ text, lines }: SplitText, substring: string): number[] {
  const lineIndexes: number[] = [];
  let lineIndex = -1;
  let nextLineOffset = 0;
  let matchOffset = text.indexOf(substring);

  while (matchOffset !== -1) {
    while (nextLineOffset <= matchOffset) {
      lineIndex += 1;
      nextLineOffset += (lines[lineIndex] ?? '').length + 1;
    }
    lineIndexes.push(lineIndex);
    matchOffset = text.indexOf(substring, nextLineOffset);
  }
  return lineIndexes;
}
