import { stripAnsi, stripTimestamps } from './logLine';

/** Android passes clipboard and share text through a 1 MB buffer, and crashes when it overflows. */
export const MAX_EXPORT_LENGTH = 100_000;

/** Returns the log as plain text. Of a longer log, it returns the last whole lines that fit. */
export function exportLog(logText: string, hasTimestamps: boolean): string {
  const tail =
    logText.length > MAX_EXPORT_LENGTH
      ? logText.slice(-MAX_EXPORT_LENGTH).replace(/^[^\n]*\n(?!$)/, '')
      : logText;
  return stripAnsi(hasTimestamps ? tail : stripTimestamps(tail))
    .replaceAll('\r\n', '\n')
    .trimEnd();
}
