import { buildDiffRows } from '../../src/features/repos/model/diff/buildDiffRows';
import { findChangedWords } from '../../src/features/repos/model/diff/changedWords';
import { computeFileDiff } from '../../src/features/repos/model/diff/fileDiff';
import { getRowText } from '../support/diffRows';

function getChangedWords(oldText, newText) {
  const diff = computeFileDiff(oldText, newText);
  return buildDiffRows(diff).rows.map(row =>
    findChangedWords(diff, row).map(({ start, end }) => getRowText(diff, row).slice(start, end)),
  );
}

test('emphasizes only the words that changed', () => {
  const words = getChangedWords('const total = price + tax;\n', 'const due = price + tax;\n');

  expect(words).toEqual([['total'], ['due']]);
});

test('pairs a changed line with its other version across an inserted line', () => {
  const words = getChangedWords(
    'retry(request, 3);\n',
    '// Survives a failover.\nretry(request, 5);\n',
  );

  expect(words).toEqual([['3'], [], ['5']]);
});
