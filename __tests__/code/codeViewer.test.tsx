import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { initializeI18n } from '../../src/i18n';
import { CodeLine, CodeViewer } from '../../src/shared/code';
import { applySpanStyle, layoutLine } from '../../src/shared/code/spans';

const LINES = Array.from({ length: 100_000 }, (_, index) => `row ${index}`);

function renderViewer(props) {
  initializeI18n();
  render(
    <CodeViewer
      rows={LINES}
      renderRow={(text, index) => <CodeLine lineNumbers={[index + 1]} spans={[{ text }]} />}
      maxLineNumber={LINES.length}
      isWrapped
      {...props}
    />,
  );
}

test('mounts under 150 of 100,000 rows', async () => {
  renderViewer();

  expect((await screen.findAllByTestId('code-line')).length).toBeLessThan(150);
});

test('opens at the initial row', async () => {
  renderViewer({ initialRowIndex: 70_003 });

  expect(await screen.findByText('row 70003')).toBeOnTheScreen();
});

test('scrolls to the last row', async () => {
  const ref = createRef();
  renderViewer({ ref });

  act(() => ref.current.scrollToRow(99_999));

  expect(await screen.findByText('row 99999')).toBeOnTheScreen();
});

test('a style applies across span boundaries and keeps their colors', () => {
  const spans = [{ text: 'ab', color: 'red' }, { text: 'cd' }];

  expect(applySpanStyle(spans, [{ start: 1, end: 3 }], { isBold: true })).toEqual([
    { text: 'a', color: 'red' },
    { text: 'b', color: 'red', isBold: true },
    { text: 'c', isBold: true },
    { text: 'd' },
  ]);
});

test('truncation does not split a surrogate pair', () => {
  const { visibleSpans } = layoutLine([{ text: `${'x'.repeat(999)}🎁` }]);

  expect(visibleSpans).toEqual([{ text: 'x'.repeat(999) }]);
});

test('tabs and CJK characters widen a line', () => {
  expect(layoutLine([{ text: '\t说明' }]).columnCount).toBe(8);
});

test('a bidirectional override is shown as its code point', () => {
  expect(layoutLine([{ text: 'a\u202eb' }]).visibleSpans).toEqual([{ text: 'a<U+202E>b' }]);
});
