import { useState, type RefObject } from 'react';
import type { CodeViewerHandle } from '../../../shared/code';
import { getRowIndex, layoutLog } from '../model/log/logLayout';
import { findEnclosingGroup, type ParsedLog } from '../model/log/parseLog';

function expandEnclosingGroup(
  log: ParsedLog,
  expandedHeaders: ReadonlySet<number>,
  lineIndex = -1,
) {
  const group = findEnclosingGroup(log, lineIndex);
  return group ? new Set(expandedHeaders).add(group.headerIndex) : expandedHeaders;
}

/** The log viewer's current line and open groups. */
export function useLogCursor(
  log: ParsedLog,
  viewerRef: RefObject<CodeViewerHandle | null>,
  initialIndex?: number,
) {
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [expandedHeaders, setExpandedHeaders] = useState(() =>
    expandEnclosingGroup(log, new Set(), initialIndex),
  );

  /** Makes the line current, opens its group and scrolls to it. */
  function revealLine(lineIndex: number | undefined) {
    if (lineIndex === undefined) {
      return;
    }
    const nextHeaders = expandEnclosingGroup(log, expandedHeaders, lineIndex);
    setCurrentIndex(lineIndex);
    setExpandedHeaders(nextHeaders);
    viewerRef.current?.scrollToRow(getRowIndex(layoutLog(log, nextHeaders), lineIndex));
  }

  function toggleGroup(headerIndex: number) {
    setExpandedHeaders(headers => {
      const nextHeaders = new Set(headers);
      if (!nextHeaders.delete(headerIndex)) {
        nextHeaders.add(headerIndex);
      }
      return nextHeaders;
    });
  }

  return {
    currentIndex,
    setCurrentIndex,
    expandedHeaders,
    revealLine,
    toggleGroup,
  };
}
