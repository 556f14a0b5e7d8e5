/** A longer log is loaded one range of this many lines at a time. */
export const MAX_LOADED_LINE_COUNT = 100_000;

/** 1-based and inclusive, as the service's `startLine` and `endLine` are. */
export interface LogRange {
  startLine: number;
  endLine: number;
}

/**
 * Returns the longest range that starts as close to `preferredStartLine` as the log allows. The
 * default is the end of the log, where a failure usually is.
 */
export function getLogRange(lineCount: number, preferredStartLine = Infinity): LogRange {
  const lastStartLine = lineCount - MAX_LOADED_LINE_COUNT + 1;
  const startLine = Math.max(1, Math.min(preferredStartLine, lastStartLine));
  return { startLine, endLine: Math.min(lineCount, startLine + MAX_LOADED_LINE_COUNT - 1) };
}
