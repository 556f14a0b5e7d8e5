import type { DiagnosticsEntry } from '../diagnosticsSlice';

function formatEntry(entry: DiagnosticsEntry): string {
  const { finishedAt, method, host, routeTemplate, outcome, durationMs } = entry;
  const time = new Date(finishedAt).toISOString();
  return `${time} ${method} ${host}${routeTemplate} ${outcome} ${durationMs}ms`;
}

/** Returns the log as plain text, with one line for each request. */
export function formatDiagnosticsReport(appVersion: string, entries: DiagnosticsEntry[]): string {
  return [`Pipit ${appVersion}`, ...entries.map(formatEntry)].join('\n');
}
