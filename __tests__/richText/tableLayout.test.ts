import { computeTableLayout } from '../../src/shared/richText/tableLayout';

function createCell(content, spans = {}) {
  return { content, textLength: content.length, columnSpan: 1, rowSpan: 1, ...spans };
}

function getContents(rows) {
  return computeTableLayout(rows).map(slots => slots.map(slot => slot.content));
}

test('gives each cell of a column the width of its longest text', () => {
  const rows = computeTableLayout([[createCell('a')], [createCell('ten chars.')]]);

  expect(rows.map(([slot]) => slot.widthDp)).toEqual([98, 98]);
});

test('makes a spanning cell as wide as its columns', () => {
  const [[spanningSlot], [leftSlot, rightSlot]] = computeTableLayout([
    [createCell('a', { columnSpan: 2 })],
    [createCell('b'), createCell('a longer text')],
  ]);

  expect(spanningSlot.widthDp).toBe(leftSlot.widthDp + rightSlot.widthDp);
});

test('keeps a cell in its column beside a cell that spans rows', () => {
  const rows = [[createCell('a', { rowSpan: 2 }), createCell('b')], [createCell('c')]];

  expect(getContents(rows)).toEqual([
    ['a', 'b'],
    [undefined, 'c'],
  ]);
});

test('pads a short row', () => {
  const rows = [[createCell('a'), createCell('b')], [createCell('c')]];

  expect(getContents(rows)).toEqual([
    ['a', 'b'],
    ['c', undefined],
  ]);
});
