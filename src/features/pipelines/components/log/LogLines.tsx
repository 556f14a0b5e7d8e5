import type { Ref } from 'react';
import { CodeViewer, type CodeViewerHandle } from '../../../../shared/code';
import type { useLogCursor } from '../../hooks/useLogCursor';
import { useLogOptions } from '../../hooks/useLogOptions';
import { getLineIndex, getRowIndex, layoutLog } from '../../model/log/logLayout';
import type { ParsedLog } from '../../model/log/parseLog';
import { LogRow } from './LogRow';

interface LogLinesProps {
  ref: Ref<CodeViewerHandle>;
  log: ParsedLog;
  startLine: number;
  cursor: ReturnType<typeof useLogCursor>;
  searchTerm: string;
}

export function LogLines({ ref, log, startLine, cursor, searchTerm }: LogLinesProps) {
  const { currentIndex, setCurrentIndex, expandedHeaders, toggleGroup } = cursor;
  const { isWrapped, hasTimestamps } = useLogOptions();
  const layout = layoutLog(log, expandedHeaders);

  function renderLine(lineIndex: number) {
    const group = log.groups.get(lineIndex);
    return (
      <LogRow
        line={log.lines[lineIndex] ?? ''}
        lineNumber={startLine + lineIndex}
        group={group}
        isExpanded={expandedHeaders.has(lineIndex)}
        isCurrent={lineIndex === currentIndex}
        hasTimestamp={hasTimestamps}
        searchTerm={searchTerm}
        onPress={() => (group ? toggleGroup(lineIndex) : setCurrentIndex(lineIndex))}
      />
    );
  }

  return (
    <CodeViewer
      ref={ref}
      testID="log"
      // Rows are resolved by index, so that opening a log does no work per line.
      rows={new Array<null>(layout.rowCount).fill(null)}
      renderRow={(_row, rowIndex) => renderLine(getLineIndex(layout, rowIndex))}
      maxLineNumber={startLine + log.lines.length - 1}
      initialRowIndex={getRowIndex(layout, currentIndex ?? 0)}
      isWrapped={isWrapped}
    />
  );
}
