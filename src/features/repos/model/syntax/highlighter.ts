import type { CodeSpan } from '../../../../shared/code/spans';
import { highlightLines } from './highlightLines';
import { findSyntax } from './languages';
import { findSegment } from './segments';

/** Tokenizes a file one segment at a time, on request, and keeps the results. */
export interface Highlighter {
  lines: readonly string[];
  /** Returns undefined until the line's segment has been highlighted. */
  getSpans: (lineIndex: number) => CodeSpan[] | undefined;
  highlightSegmentAt: (lineIndex: number) => void;
  /** Calls `listener` after each segment, and returns a function that unsubscribes. */
  subscribe: (listener: () => void) => () => void;
}

export function createHighlighter(path: string, lines: readonly string[]): Highlighter {
  const spansByLineIndex = new Map<number, CodeSpan[]>();
  const listeners = new Set<() => void>();

  function highlightSegmentAt(lineIndex: number) {
    if (spansByLineIndex.has(lineIndex)) {
      return;
    }
    const { start, end } = findSegment(lines, lineIndex);
    const segmentLines = lines.slice(start, end);
    const syntax = findSyntax(path);
    const spansByLine = syntax
      ? highlightLines(segmentLines, syntax)
      : segmentLines.map(text => [{ text }]);
    spansByLine.forEach((spans, offset) => spansByLineIndex.set(start + offset, spans));
    listeners.forEach(listener => listener());
  }

  return {
    lines,
    highlightSegmentAt,
    getSpans: lineIndex => spansByLineIndex.get(lineIndex),
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
