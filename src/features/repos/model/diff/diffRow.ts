import type { ChangeBlock } from './changeBlocks';

/** A one-based line of the old (`left`) or the new (`right`) version. */
export interface DiffPosition {
  side: 'left' | 'right';
  line: number;
}

/** Zero-based line indexes in the new version. `end` is exclusive. */
export interface LineRange {
  start: number;
  end: number;
}

export interface LineRow {
  kind: 'context' | 'added' | 'deleted';
  /** One-based. An added line has none. */
  oldLine?: number;
  /** One-based. A deleted line has none. */
  newLine?: number;
  /** The change that an added or a deleted line belongs to. */
  block?: ChangeBlock;
}

/** Collapsed unchanged lines. */
export interface GapRow extends LineRange {
  kind: 'gap';
}

export type DiffRow =
  LineRow | GapRow | { kind: 'missingNewline' } | { kind: 'annotation'; position: DiffPosition };

export function isLineRow(row: DiffRow): row is LineRow {
  return row.kind === 'context' || row.kind === 'added' || row.kind === 'deleted';
}

/** An unchanged line is on both sides, and is addressed by its right one. */
export function getLinePosition({ oldLine = 0, newLine }: LineRow): DiffPosition {
  return newLine === undefined ? { side: 'left', line: oldLine } : { side: 'right', line: newLine };
}

/** Returns the index of the first row at `position`, or -1. */
export function findRowIndex(rows: DiffRow[], { side, line }: DiffPosition): number {
  return rows.findIndex(row =>
    isLineRow(row)
      ? line === (side === 'left' ? row.oldLine : row.newLine)
      : row.kind === 'annotation' && row.position.side === side && row.position.line === line,
  );
}

export function getPositionKey({ side, line }: DiffPosition): string {
  return `${side}:${line}`;
}
