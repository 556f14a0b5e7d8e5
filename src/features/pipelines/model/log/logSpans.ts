import Anser from 'anser';
import { codeColors, spanHighlights } from '../../../../shared/code/palette';
import {
  applySpanStyle,
  MAX_LINE_LENGTH,
  type CodeSpan,
  type SpanStyle,
} from '../../../../shared/code/spans';
import { stripAnsi, type LogLine, type LogMarker } from './logLine';
import { findMatchRanges } from './searchLog';

/** A longer line loses its colors, because parsing them takes time for every escape sequence. */
const MAX_COLORED_LINE_LENGTH = 10_000;
const MATCH_CONTEXT_LENGTH = 40;

const MARKER_STYLES: Partial<Record<LogMarker, SpanStyle>> = {
  error: { color: codeColors.red },
  warning: { color: codeColors.yellow },
  section: { color: codeColors.green },
  command: { color: codeColors.blue },
  debug: { color: codeColors.purple },
  group: { isBold: true },
};

/** Other colors, such as white or an RGB value, keep the default, whose contrast is known. */
const ANSI_COLORS: Partial<Record<string, string>> = {
  'ansi-black': codeColors.muted,
  'ansi-red': codeColors.red,
  'ansi-green': codeColors.green,
  'ansi-yellow': codeColors.yellow,
  'ansi-blue': codeColors.blue,
  'ansi-magenta': codeColors.purple,
  'ansi-cyan': codeColors.cyan,
};

function parseAnsi(content: string, baseStyle: SpanStyle = {}): CodeSpan[] {
  return Anser.ansiToJson(content, { use_classes: true, remove_empty: true }).map(
    ({ content: text, fg, bg, decorations }) => {
      // A label on a colored background, such as Jest's FAIL, takes that color.
      const ansiColor = ANSI_COLORS[(bg || fg || '').replace('bright-', '')];
      const color = ansiColor ?? (decorations.includes('dim') ? codeColors.muted : baseStyle.color);
      return { text, color, isBold: decorations.includes('bold') || baseStyle.isBold };
    },
  );
}

/** Returns the styled text of a line, with the occurrences of `searchTerm` highlighted. */
export function getLogSpans(
  { content, marker }: LogLine,
  searchTerm: string,
  isCurrent: boolean,
): CodeSpan[] {
  const plainText = stripAnsi(content);
  const [firstMatch] = findMatchRanges(plainText, searchTerm);
  let source = content.length > MAX_COLORED_LINE_LENGTH ? plainText : content;
  if (firstMatch && firstMatch.end > MAX_LINE_LENGTH) {
    // The viewer truncates long lines, which would hide this match.
    source = `…${plainText.slice(Math.max(0, firstMatch.start - MATCH_CONTEXT_LENGTH))}`;
  }

  return applySpanStyle(
    parseAnsi(source.replaceAll('\r', ' '), marker && MARKER_STYLES[marker]),
    findMatchRanges(stripAnsi(source), searchTerm),
    isCurrent ? spanHighlights.currentMatch : spanHighlights.match,
  );
}
