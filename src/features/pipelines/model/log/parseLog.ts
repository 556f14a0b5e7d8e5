import { parseLogMarker } from './logLine';
import { findLineIndexes, splitText, type SplitText } from './splitText';

export interface LogGroup {
  headerIndex: number;
  /** The index after the group's last line. */
  endIndex: number;
  /** True when the line at `endIndex` is the group's `##[endgroup]`, which is never displayed. */
  hasEndMarker: boolean;
  hasError: boolean;
}

export interface ParsedLog extends SplitText {
  errorIndexes: number[];
  /** By `headerIndex`, ascending. */
  groups: Map<number, LogGroup>;
}

/** Finds the errors and groups. All other lines stay unparsed until they are displayed. */
export function parseLog(text: string): ParsedLog {
  const log: ParsedLog = { ...splitText(text), errorIndexes: [], groups: new Map() };
  let openGroup: LogGroup | undefined;

  for (const lineIndex of findLineIndexes(log, '##[')) {
    const marker = parseLogMarker(log.lines[lineIndex] ?? '');
    // Groups do not nest, and a task that fails can leave its group open.
    if (openGroup && (marker === 'endgroup' || marker === 'group' || marker === 'section')) {
      openGroup.endIndex = lineIndex;
      openGroup.hasEndMarker = marker === 'endgroup';
      openGroup = undefined;
    }
    if (marker === 'group') {
      openGroup = {
        headerIndex: lineIndex,
        endIndex: log.lines.length,
        hasEndMarker: false,
        hasError: false,
      };
      log.groups.set(lineIndex, openGroup);
    }
    if (marker === 'error') {
      log.errorIndexes.push(lineIndex);
      if (openGroup) {
        openGroup.hasError = true;
      }
    }
  }
  return log;
}

/** Returns the group whose body contains the line at `lineIndex`. */
export function findEnclosingGroup(log: ParsedLog, lineIndex: number): LogGroup | undefined {
  return [...log.groups.values()].find(
    ({ headerIndex, endIndex }) => headerIndex < lineIndex && lineIndex < endIndex,
  );
}

/**
 * Returns the error line closest to `lineIndex`, if the log has one. The line numbers of a
 * timeline's errors can be slightly off, for example after a message that spans lines.
 */
export function findNearestError(log: ParsedLog, lineIndex: number): number | undefined {
  const before = log.errorIndexes.findLast(errorIndex => errorIndex <= lineIndex);
  const after = log.errorIndexes.find(errorIndex => errorIndex > lineIndex);
  if (before === undefined || after === undefined) {
    return before ?? after;
  }
  return lineIndex - before < after - lineIndex ? before : after;
}
