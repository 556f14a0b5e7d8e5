/* A line is `<timestamp> ##[<marker>]<content>`. Both prefixes are optional. */
const TIMESTAMP_SOURCE = String.raw`\uFEFF?(?:(\d{4}-\d\d-\d\dT[\d:.]+Z) ?)?`;
const MARKER_SOURCE = String.raw`##\[(error|warning|section|command|debug|group|endgroup)\]|\[(command)\]`;
const PREFIX_PATTERN = new RegExp(`^${TIMESTAMP_SOURCE}(?:${MARKER_SOURCE})?`);
const ALL_PREFIXES_PATTERN = new RegExp(PREFIX_PATTERN, 'gm');
const ALL_TIMESTAMPS_PATTERN = new RegExp(`^${TIMESTAMP_SOURCE}`, 'gm');

const ESCAPE_CHARACTER = '\u001b';
const ANSI_SEQUENCE_PATTERN = new RegExp(`${ESCAPE_CHARACTER}\\[[0-?]*[ -/]*[@-~]`, 'g');

export type LogMarker =
  'error' | 'warning' | 'section' | 'command' | 'debug' | 'group' | 'endgroup';

export interface LogLine {
  timestamp?: string;
  marker?: LogMarker;
  /** Can contain ANSI escape sequences. */
  content: string;
}

export function parseLogLine(line: string): LogLine {
  const [prefix = '', timestamp, marker, commandMarker] = PREFIX_PATTERN.exec(line) ?? [];
  return {
    timestamp,
    marker: (marker ?? commandMarker) as LogMarker | undefined,
    content: line.slice(prefix.length).trimEnd(),
  };
}

export function stripAnsi(text: string): string {
  return text.replace(ANSI_SEQUENCE_PATTERN, '');
}

/** Removes the timestamp from every line of `text`. */
export function stripTimestamps(text: string): string {
  return text.replace(ALL_TIMESTAMPS_PATTERN, '');
}

/** Removes the timestamp and the marker from every line of `text`. */
export function stripPrefixes(text: string): string {
  return text.replace(ALL_PREFIXES_PATTERN, '');
}
