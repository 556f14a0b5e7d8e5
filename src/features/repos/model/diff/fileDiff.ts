import { LINE_BREAK_PATTERN, splitLines } from '../fileContent';
import { findChangeBlocks, type ChangeBlock } from './changeBlocks';

/** The comparison blocks the JavaScript thread for at most this long. */
const COMPARISON_TIMEOUT_MS = 1000;

export interface FileVersion {
  lines: string[];
  lacksFinalNewline: boolean;
  /** `LF`, `CRLF` or `CR`, by the first line break. */
  lineEnding?: string;
}

export interface FileDiff {
  oldVersion: FileVersion;
  newVersion: FileVersion;
  blocks: ChangeBlock[];
  addedCount: number;
  deletedCount: number;
  /** When true, `blocks` replaces the whole file. */
  hasTimedOut: boolean;
}

function parseVersion(text: string): FileVersion {
  return {
    lines: splitLines(text),
    lacksFinalNewline: text !== '' && !LINE_BREAK_PATTERN.test(text.slice(-1)),
    lineEnding: LINE_BREAK_PATTERN.exec(text)?.[0].replace('\r', 'CR').replace('\n', 'LF'),
  };
}

function getComparisonKeys({ lines, lacksFinalNewline }: FileVersion, ignoresWhitespace: boolean) {
  if (ignoresWhitespace) {
    return lines.map(line => line.replace(/\s+/g, ''));
  }
  // No line contains a line break, so this key equals only another unterminated last line.
  return lacksFinalNewline ? lines.with(-1, `\n${lines.at(-1)}`) : lines;
}

/** Compares two texts by line. A line whose only change is its line ending counts as unchanged. */
export function computeFileDiff(
  oldText: string,
  newText: string,
  { ignoresWhitespace = false, timeoutMs = COMPARISON_TIMEOUT_MS } = {},
): FileDiff {
  const oldVersion = parseVersion(oldText);
  const newVersion = parseVersion(newText);
  const foundBlocks = findChangeBlocks(
    getComparisonKeys(oldVersion, ignoresWhitespace),
    getComparisonKeys(newVersion, ignoresWhitespace),
    timeoutMs,
  );
  const blocks = foundBlocks ?? [
    { oldStart: 0, oldEnd: oldVersion.lines.length, newStart: 0, newEnd: newVersion.lines.length },
  ];

  return {
    oldVersion,
    newVersion,
    blocks,
    addedCount: blocks.reduce((sum, block) => sum + block.newEnd - block.newStart, 0),
    deletedCount: blocks.reduce((sum, block) => sum + block.oldEnd - block.oldStart, 0),
    hasTimedOut: !foundBlocks,
  };
}
