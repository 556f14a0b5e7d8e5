import { useEffect, useSyncExternalStore } from 'react';
import type { Highlighter } from '../model/syntax/highlighter';

/** Returns a line as plain text at first, and with its syntax colors after a later task. */
export function useLineSpans(highlighter: Highlighter, lineIndex: number) {
  const spans = useSyncExternalStore(highlighter.subscribe, () => highlighter.getSpans(lineIndex));
  const isHighlighted = spans !== undefined;

  useEffect(() => {
    if (isHighlighted) {
      return;
    }
    const timer = setTimeout(() => highlighter.highlightSegmentAt(lineIndex), 0);
    return () => clearTimeout(timer);
  }, [highlighter, lineIndex, isHighlighted]);

  return { spans: spans ?? [{ text: highlighter.lines[lineIndex] ?? '' }], isHighlighted };
}
