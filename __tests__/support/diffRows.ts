import { getLinePosition } from '../../src/features/repos/model/diff/diffRow';

export function getRowText(diff, row) {
  const { side, line } = getLinePosition(row);
  return (side === 'left' ? diff.oldVersion : diff.newVersion).lines[line - 1];
}
