import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { CodeViewerHandle } from '../../../../shared/code';
import { useDebouncedValue } from '../../../../shared/hooks';
import { useLogCursor } from '../../hooks/useLogCursor';
import { findNearestError, parseLog } from '../../model/log/parseLog';
import { searchLog } from '../../model/log/searchLog';
import { LogBar } from './LogBar';
import { LogLines } from './LogLines';
import { LogOptionsSheet } from './LogOptionsSheet';

interface LogViewerProps {
  text: string;
  /** The number of the first line of `text` within the whole log. */
  startLine: number;
  /** Opens the log at the error that is closest to this line. */
  errorLineNumber?: number;
  isMenuOpen: boolean;
  onMenuClose: () => void;
}

export function LogViewer({
  text,
  startLine,
  errorLineNumber,
  isMenuOpen,
  onMenuClose,
}: LogViewerProps) {
  const viewerRef = useRef<CodeViewerHandle>(null);
  const log = parseLog(text);
  const initialIndex = errorLineNumber && findNearestError(log, errorLineNumber - startLine);
  const cursor = useLogCursor(log, viewerRef, initialIndex);
  const { currentIndex, revealLine } = cursor;

  const [searchText, setSearchText] = useState('');
  const searchTerm = useDebouncedValue(searchText.trim());
  const matchIndexes = searchLog(log, searchTerm);
  const revealFirstMatch = useEffectEvent(() => revealLine(matchIndexes[0]));
  useEffect(() => revealFirstMatch(), [searchTerm]);

  return (
    <>
      <LogLines
        ref={viewerRef}
        log={log}
        startLine={startLine}
        cursor={cursor}
        searchTerm={searchTerm}
      />
      <LogBar
        searchText={searchText}
        matchIndexes={searchTerm === '' ? undefined : matchIndexes}
        errorIndexes={log.errorIndexes}
        currentIndex={currentIndex}
        onSearch={setSearchText}
        onReveal={revealLine}
      />
      {isMenuOpen && (
        <LogOptionsSheet
          text={text}
          currentLine={log.lines[currentIndex ?? -1]}
          onClose={onMenuClose}
        />
      )}
    </>
  );
}
