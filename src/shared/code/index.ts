export type { CodeViewerHandle } from './ChunkedList';
export { CodeLine } from './CodeLine';
export { CodeSkeleton } from './CodeSkeleton';
export { CodeSurface } from './CodeSurface';
export { CodeViewer } from './CodeViewer';
export { codeColors, lineTints, spanHighlights, type LineTint } from './palette';
export { applySpanStyle, MAX_LINE_LENGTH, type CodeSpan, type TextRange } from './spans';
export { ViewportRow } from './ViewportRow';
