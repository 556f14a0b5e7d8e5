import {
  getBoardLayout,
  getEdgeScrollVelocity,
  getTargetIndex,
  isNearViewport,
} from '../../src/features/boards/model/boardLayout';

const LAYOUT = getBoardLayout(390, 20);

test.each([
  { originX: 100, translationX: 0, scrollOffset: 0, expectedIndex: 0 },
  { originX: 100, translationX: 250, scrollOffset: 0, expectedIndex: 1 },
  { originX: 100, translationX: 0, scrollOffset: 990, expectedIndex: 3 },
  { originX: 100, translationX: -200, scrollOffset: 0, expectedIndex: 0 },
  { originX: 100, translationX: 300, scrollOffset: LAYOUT.maxScrollOffset, expectedIndex: 19 },
])(
  'a drag of $translationX at the offset $scrollOffset targets column $expectedIndex',
  ({ scrollOffset, expectedIndex, ...pointer }) => {
    expect(getTargetIndex(pointer, scrollOffset, LAYOUT)).toBe(expectedIndex);
  },
);

test.each([
  ['forward at the right edge', { originX: 200, translationX: 180 }, 1],
  ['backward at the left edge', { originX: 200, translationX: -190 }, -1],
  ['nowhere between the edges', { originX: 100, translationX: 120 }, 0],
  ['nowhere when it is lifted at an edge', { originX: 380, translationX: 2 }, 0],
  ['nowhere while it leaves an edge', { originX: 380, translationX: -20 }, 0],
])('a held card scrolls the board %s', (_description, pointer, expectedDirection) => {
  expect(Math.sign(getEdgeScrollVelocity(pointer, LAYOUT))).toBe(expectedDirection);
});

test('only the columns around the viewport mount their cards', () => {
  const columnIndexes = Array.from({ length: LAYOUT.columnCount }, (_, index) => index);

  expect(columnIndexes.filter(index => isNearViewport(index, 10, LAYOUT))).toEqual([
    8, 9, 10, 11, 12, 13,
  ]);
});
