import { useState } from 'react';
import { useGetLogLineCountsQuery, useGetLogTextQuery } from '../api/logsApi';
import { getLogRange, MAX_LOADED_LINE_COUNT } from '../model/log/logRange';
import type { RunReference } from '../model/run';
import { useRunPolling } from './useRunPolling';

export interface LogSource extends RunReference {
  logId: number;
  /** The first range that loads contains this line. Without it, the end of the log loads. */
  errorLineNumber?: number;
  isRunActive: boolean;
}

/** Loads one range of a log. It polls the line count, and downloads the text when that changes. */
export function useLogText({ project, runId, logId, errorLineNumber, isRunActive }: LogSource) {
  const [preferredStartLine, setStartLine] = useState(
    errorLineNumber && errorLineNumber - MAX_LOADED_LINE_COUNT / 2,
  );
  const countsQuery = useGetLogLineCountsQuery({ project, runId });
  useRunPolling(countsQuery, isRunActive);

  const lineCount = countsQuery.currentData?.[logId];
  const startLine = lineCount
    ? getLogRange(lineCount, preferredStartLine).startLine
    : preferredStartLine;
  const textQuery = useGetLogTextQuery(
    { project, runId, logId, lineCount, startLine },
    { skip: countsQuery.isLoading },
  );

  // While a log that has grown downloads, its shorter version keeps the reader's position.
  const { currentData, data: lastData } = textQuery;
  const logText = currentData ?? (lastData?.range.startLine === startLine ? lastData : undefined);

  // Pins the range, which would otherwise follow the end of a growing log.
  if (preferredStartLine === undefined && logText) {
    setStartLine(logText.range.startLine);
  }

  return { logText, textQuery, setStartLine };
}
