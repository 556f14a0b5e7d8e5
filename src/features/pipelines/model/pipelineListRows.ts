import { matchesSearch } from '../../../shared/utils/matchesSearch';
import { getWaitingApprovals, type Approval } from './approval';
import type { Pipeline } from './pipeline';

type SectionName = 'approvals' | 'pipelines';

/** Rows are the cached objects themselves, so a search re-renders no row that it keeps. */
export type PipelineListRow = SectionName | Approval | Pipeline;

export function getRowType(row: PipelineListRow): string {
  if (typeof row === 'string') {
    return 'section';
  }
  return 'approvers' in row ? 'approval' : 'pipeline';
}

export function getRowKey(row: PipelineListRow): string {
  return typeof row === 'string' ? row : `${getRowType(row)}/${row.id}`;
}

export function getPipelineListRows(
  pipelines: Pipeline[],
  approvals: Approval[],
  searchText: string,
): PipelineListRow[] {
  const pipelineRows = pipelines.filter(({ path, name }) =>
    matchesSearch(`${path}/${name}`, searchText),
  );
  const approvalRows = getWaitingApprovals(approvals).filter(({ pipelineName }) =>
    matchesSearch(pipelineName, searchText),
  );
  if (approvalRows.length === 0) {
    return pipelineRows;
  }
  return pipelineRows.length === 0
    ? ['approvals', ...approvalRows]
    : ['approvals', ...approvalRows, 'pipelines', ...pipelineRows];
}
