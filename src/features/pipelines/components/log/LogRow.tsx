import currentIcon from '@iconify-icons/material-symbols/play-arrow-rounded';
import collapsedIcon from '@iconify-icons/material-symbols/chevron-right-rounded';
import expandedIcon from '@iconify-icons/material-symbols/keyboard-arrow-down-rounded';
import { format } from 'date-fns/format';
import { CodeLine, codeColors, type LineTint } from '../../../../shared/code';
import { parseLogLine, type LogMarker } from '../../model/log/logLine';
import { getLogSpans } from '../../model/log/logSpans';
import type { LogGroup } from '../../model/log/parseLog';

const TIME_PATTERN = 'HH:mm:ss';

interface LogRowProps {
  line: string;
  lineNumber: number;
  /** Set when the line is the header of a group. */
  group?: LogGroup;
  isExpanded: boolean;
  isCurrent: boolean;
  hasTimestamp: boolean;
  searchTerm: string;
  onPress: () => void;
}

/** Returns the local time, or blanks of the same width for a line without a valid timestamp. */
function formatTimestamp(timestamp = ''): string {
  const time = Date.parse(timestamp);
  return Number.isNaN(time) ? ' '.repeat(TIME_PATTERN.length) : format(time, TIME_PATTERN);
}

function getTint(
  marker: LogMarker | undefined,
  { group, isCurrent }: LogRowProps,
): LineTint | undefined {
  if (group) {
    return group.hasError ? 'error' : 'header';
  }
  if (marker === 'error' || marker === 'warning') {
    return marker;
  }
  return isCurrent ? 'selected' : undefined;
}

function getMarkerIcon({ group, isExpanded, isCurrent }: LogRowProps) {
  if (group) {
    return isExpanded ? expandedIcon : collapsedIcon;
  }
  return isCurrent ? currentIcon : undefined;
}

export function LogRow(props: LogRowProps) {
  const { line, lineNumber, group, isExpanded, isCurrent, hasTimestamp, searchTerm, onPress } =
    props;
  const logLine = parseLogLine(line);
  const spans = getLogSpans(logLine, searchTerm, isCurrent);
  const timeSpans = hasTimestamp
    ? [{ text: `${formatTimestamp(logLine.timestamp)} `, color: codeColors.muted }]
    : [];

  return (
    <CodeLine
      lineNumbers={[lineNumber]}
      spans={[...timeSpans, ...spans]}
      tint={getTint(logLine.marker, props)}
      marker=" "
      markerIcon={getMarkerIcon(props)}
      isExpanded={group && isExpanded}
      onPress={onPress}
    />
  );
}
