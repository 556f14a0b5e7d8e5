export interface SpanStyle {
  color?: string;
  backgroundColor?: string;
  isBold?: boolean;
}

export interface CodeSpan extends SpanStyle {
  text: string;
}

/** UTF-16 offsets into a line. `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

/** Native text layout becomes slow, and on iOS blank, when one `Text` is very large. */
export const MAX_LINE_LENGTH = 1000;

const TAB_REPLACEMENT = '    ';
/** These are invisible, and the bidirectional ones can reorder the code that a reviewer sees. */
const CONTROL_CHARACTER_PATTERN = /[\p{Cc}\u2028-\u202e\u2066-\u2069]/gu;
const WIDE_CHARACTER_PATTERN = /[\u0530-\uffff]/g;
const TRAILING_HIGH_SURROGATE_PATTERN = /[\ud800-\udbff]$/;

/** Returns the parts of `spans` that lie between the offsets `start` and `end`. */
function sliceSpans(spans: readonly CodeSpan[], start: number, end: number): CodeSpan[] {
  const slices: CodeSpan[] = [];
  let offset = 0;
  for (const span of spans) {
    if (offset >= end) {
      break;
    }
    const text = span.text.slice(Math.max(start - offset, 0), end - offset);
    if (text) {
      slices.push({ ...span, text });
    }
    offset += span.text.length;
  }
  return slices;
}

/** Adds `style` to the text within `ranges`, which must be ascending and must not overlap. */
export function applySpanStyle(
  spans: readonly CodeSpan[],
  ranges: readonly TextRange[],
  style: SpanStyle,
): CodeSpan[] {
  const styledSpans: CodeSpan[] = [];
  let offset = 0;
  for (const { start, end } of ranges) {
    styledSpans.push(
      ...sliceSpans(spans, offset, start),
      ...sliceSpans(spans, start, end).map(span => ({ ...span, ...style })),
    );
    offset = end;
  }
  return [...styledSpans, ...sliceSpans(spans, offset, Infinity)];
}

function joinSpans(spans: readonly CodeSpan[]): string {
  return spans.map(span => span.text).join('');
}

function formatControlCharacter(character: string): string {
  const hexCode = character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0');
  return character === '\t' ? TAB_REPLACEMENT : `<U+${hexCode}>`;
}

/** Truncates a line, expands its tabs and control characters, and estimates its width. */
export function layoutLine(spans: readonly CodeSpan[]) {
  const fullText = joinSpans(spans);
  const keptText = fullText.slice(0, MAX_LINE_LENGTH).replace(TRAILING_HIGH_SURROGATE_PATTERN, '');
  const visibleSpans = sliceSpans(spans, 0, keptText.length).map(span => ({
    ...span,
    text: span.text.replace(CONTROL_CHARACTER_PATTERN, formatControlCharacter),
  }));

  return {
    visibleSpans,
    omittedCount: fullText.length - keptText.length,
    // An upper bound: a glyph from a fallback font, such as CJK, takes at most two columns.
    columnCount: joinSpans(visibleSpans).replace(WIDE_CHARACTER_PATTERN, '  ').length,
  };
}
