import type { Board, BoardColumn } from '../model/board';

const DEFAULT_LANE_ID = '00000000-0000-0000-0000-000000000000';
const COLUMN_HALVES = ['doing', 'done'] as const;

interface ColumnResponse {
  id: string;
  name: string;
  columnType: 'incoming' | 'inProgress' | 'outgoing';
  /** 0 means no limit. */
  itemLimit?: number;
  isSplit?: boolean;
  stateMappings: Record<string, string>;
}

export interface BoardResponse {
  columns: ColumnResponse[];
  rows?: { id: string; name?: string | null }[];
  fields: Record<'columnField' | 'doneField' | 'rowField', { referenceName: string }>;
}

function mapColumn(response: ColumnResponse): BoardColumn[] {
  const { id, name, columnType, itemLimit, isSplit, stateMappings } = response;
  const column = {
    key: id,
    name,
    itemLimit: itemLimit || undefined,
    stateMappings,
    hasLanes: columnType === 'inProgress',
  };
  return isSplit
    ? COLUMN_HALVES.map(half => ({ ...column, key: `${id}/${half}`, half }))
    : [column];
}

export function mapBoardDefinition({
  columns,
  rows = [],
  fields,
}: BoardResponse): Pick<Board, 'columns' | 'lanes' | 'fields'> {
  return {
    columns: columns.flatMap(mapColumn),
    lanes: rows.map(({ id, name }) => ({ name: name || null, isDefault: id === DEFAULT_LANE_ID })),
    fields: {
      column: fields.columnField.referenceName,
      isDone: fields.doneField.referenceName,
      lane: fields.rowField.referenceName,
    },
  };
}
