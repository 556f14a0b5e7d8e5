/* A line is `<timestamp> ##[<marker>]<content>`. Both prefixes are optional. */
const TIMESTAMP_SOURCE = String.raw`\uFEFF?(?:(\d{4}-\d\d-\d\dT[\d:.]+Z) ?)?`;
const COLOR_CODES_SOURCE = String.raw`(?:\u001b\[[\d;]*m){0,4}`;
const MARKER_SOURCE = String.raw`##\[(error|warning|section|command|debug|group|endgroup)\]|\[(command)\]`;
const PREFIX_PATTERN = new RegExp(
  `^${TIMESTAMP_SOURCE}(?:${COLOR_CODES_SOURCE}(?:${MARKER_SOURCE}))?`,
);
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
    content: line.slice(prefix.length).trimEnd().normalize(),
  };
}

/** Faster than `parseLogLine`, which also normalizes the content. */
export function parseLogMarker(line: string): LogMarker | undefined {
  const match = PREFIX_PATTERN.exec(line);
  return (match?.[2] ?? match?.[3]) as LogMarker | undefined;
}

export function stripAnsi(text: string): string {
  return text.replace(ANSI_SEQUENCE_PATTERN, '');
}

/** Removes the timestamp from every line of `text`. */
export function stripTimestamps(text: string): string {
  return text.replace(ALL_TIMESTAMPS_PATTERN, '');
}

/** Removes the timestamp and the marker. */
export function stripPrefix(line: string): string {
  return line.replace(PREFIX_PATTERN, '');
}
