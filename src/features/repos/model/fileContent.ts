import { decodeText } from '../../../shared/utils/decodeText';
import { splitAtLineFeeds } from '../../../shared/utils/splitAtLineFeeds';

export const MAX_FILE_BYTES = 2 * 1024 * 1024;

/** Git calls a file binary when this many leading bytes contain a NUL. */
const BINARY_CHECK_BYTES = 8000;

export const LINE_BREAK_PATTERN = /\r\n?|\n/;

export type FileContent =
  | { kind: 'text'; byteCount: number; text: string }
  | { kind: 'binary' | 'oversized'; byteCount: number };

export function parseFileContent(bytes: Uint8Array): FileContent {
  const byteCount = bytes.length;
  // Checks characters and not bytes, because UTF-16 text is full of NUL bytes.
  const isBinary = decodeText(bytes.subarray(0, BINARY_CHECK_BYTES)).includes('\0');
  return isBinary
    ? { kind: 'binary', byteCount }
    : { kind: 'text', byteCount, text: decodeText(bytes) };
}

/** Splits `text` at each LF, CRLF or CR. */
export function splitLines(text: string): string[] {
  return splitAtLineFeeds(text.replace(/\r\n?/g, '\n'));
}
