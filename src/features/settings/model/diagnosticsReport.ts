import type { DiagnosticsEntry } from '../diagnosticsSlice';

function formatEntry(entry: DiagnosticsEntry): string {
  const { finishedAt, method, routeTemplate, outcome, durationMs } = entry;
  return `${new Date(finishedAt).toISOString()} ${method} ${routeTemplate} ${outcome} ${durationMs}ms`;
}

/** Returns the log as plain text, with one line for each request. */
export function formatDiagnosticsReport(appVersion: string, entries: DiagnosticsEntry[]): string {
  return [`Pipit ${appVersion}`, ...entries.map(formatEntry)].join('\n');
}
