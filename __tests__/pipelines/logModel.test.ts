import fc from 'fast-check';
import { exportLog, MAX_EXPORT_LENGTH } from '../../src/features/pipelines/model/log/exportLog';
import {
  getLineIndex,
  getRowIndex,
  layoutLog,
} from '../../src/features/pipelines/model/log/logLayout';
import { parseLogLine } from '../../src/features/pipelines/model/log/logLine';
import { getLogRange } from '../../src/features/pipelines/model/log/logRange';
import { getLogSpans } from '../../src/features/pipelines/model/log/logSpans';
import { findNearestError, parseLog } from '../../src/features/pipelines/model/log/parseLog';
import { findMatchRanges, searchLog } from '../../src/features/pipelines/model/log/searchLog';
import { findLineIndexes, splitText } from '../../src/features/pipelines/model/log/splitText';
import { codeColors, spanHighlights } from '../../src/shared/code/palette';

const TIMESTAMP = '2026-01-02T03:04:05.1234567Z';
const RED = '\u001b[31m';
const RESET = '\u001b[0m';

function createLog(lines: string[], lineEnding = '\n') {
  return parseLog(lines.map(line => `${TIMESTAMP} ${line}${lineEnding}`).join(''));
}

function getVisibleLineIndexes(log, expandedHeaders: Set<number>) {
  const layout = layoutLog(log, expandedHeaders);
  return Array.from({ length: layout.rowCount }, (_, rowIndex) => getLineIndex(layout, rowIndex));
}

test('counts only lines that start with the error marker as errors', () => {
  const log = createLog(['0 errors', 'echo "##[error]quoted"', '##[error]Build failed']);

  expect(log.errorIndexes).toEqual([2]);
});

test.each([
  ['a timestamp', `${TIMESTAMP} ##[error]Failed`],
  ['no timestamp', '##[error]Failed'],
  ['a byte order mark', `\uFEFF${TIMESTAMP} ##[error]Failed`],
  ['a color code before its marker', `${TIMESTAMP} ${RED}##[error]Failed`],
  ['a carriage return', `${TIMESTAMP} ##[error]Failed\r`],
])('parses a line with %s', (_description, line) => {
  expect(parseLogLine(line)).toMatchObject({ marker: 'error', content: 'Failed' });
});

test.each(['[command]ls', '##[command]ls'])('parses "%s" as a command', line => {
  expect(parseLogLine(line)).toMatchObject({ marker: 'command', content: 'ls' });
});

test.each(['\n', '\r\n'])(
  'hides the body of a collapsed group with %j line endings',
  lineEnding => {
    const log = createLog(['before', '##[group]A', 'inside', '##[endgroup]', 'after'], lineEnding);

    expect(getVisibleLineIndexes(log, new Set())).toEqual([0, 1, 4]);
  },
);

test('shows an expanded group without its end marker', () => {
  const log = createLog(['##[group]A', 'inside', '##[endgroup]', 'after']);

  expect(getVisibleLineIndexes(log, new Set([0]))).toEqual([0, 1, 3]);
});

test('ends an unclosed group at the next group or section', () => {
  const log = createLog(['##[group]A', 'a', '##[group]B', 'b', '##[section]Finishing']);

  expect(getVisibleLineIndexes(log, new Set())).toEqual([0, 2, 4]);
});

test('finds the row of a line below collapsed groups', () => {
  const log = createLog([
    '##[group]A',
    'a',
    '##[endgroup]',
    '##[group]B',
    'b',
    '##[endgroup]',
    'after',
  ]);

  expect(getRowIndex(layoutLog(log, new Set()), 6)).toBe(2);
});

test('resolves an inexact line number to the closest error', () => {
  const log = createLog(['##[error]A', '', '', '', '##[error]B', '']);

  expect([0, 1, 3, 5].map(lineIndex => findNearestError(log, lineIndex))).toEqual([0, 0, 4, 4]);
});

test('finds the same lines as testing each line does', () => {
  const text = fc.string({ unit: fc.constantFrom('a', 'b', '\n', '\r\n', '漢') });

  fc.assert(
    fc.property(text, value => {
      const expected = value
        .split('\n')
        .flatMap((line, index) => (line.includes('ab') ? index : []));
      expect(findLineIndexes(splitText(value), 'ab')).toEqual(expected);
    }),
    { seed: 3, numRuns: 500 },
  );
});

test('searches across a color change', () => {
  expect(searchLog(createLog(['other', `${RED}Failed${RESET} test`]), 'failed TEST')).toEqual([1]);
});

test.each(['2026', '31m', 'warning', '.*'])(
  'finds no match for the undisplayed text "%s"',
  term => {
    expect(searchLog(createLog([`##[warning]${RED}Slow`]), term)).toEqual([]);
  },
);

test.each([
  ['a decomposed accent', 'Cafe\u0301.swift', 'café'],
  ['a no-break space', '10,00\u00a0€', '10,00 €'],
  ['straight quotes', "module 'cart'", 'module ‘cart’'],
])('finds a line with %s as the user types it', (_description, line, term) => {
  expect(searchLog(createLog([line]), term)).toEqual([0]);
});

test('keeps match offsets after a letter whose lower case is longer', () => {
  expect(findMatchRanges('İzmir error', 'error')).toEqual([{ start: 6, end: 11 }]);
});

test('colors the text between ANSI sequences', () => {
  expect(getLogSpans({ content: `${RED}Failed${RESET} test` }, '', false)).toEqual([
    { text: 'Failed', color: codeColors.red },
    { text: ' test' },
  ]);
});

test('keeps bold text bold after a later sequence turns bold off', () => {
  expect(getLogSpans({ content: '\u001b[1mPlan\u001b[22m: 1' }, '', false)).toEqual([
    { text: 'Plan', isBold: true },
    { text: ': 1' },
  ]);
});

test('moves a match at the end of a 1 MB line into the displayed part', () => {
  const spans = getLogSpans({ content: `${`${RED}x`.repeat(170_000)}timeout` }, 'timeout', false);

  expect(spans).toEqual([
    { text: `…${'x'.repeat(40)}` },
    { text: 'timeout', ...spanHighlights.match },
  ]);
});

test.each([
  [500, undefined, { startLine: 1, endLine: 500 }],
  [250_000, undefined, { startLine: 150_001, endLine: 250_000 }],
  [250_000, 50_001, { startLine: 50_001, endLine: 150_000 }],
  [250_000, -49_999, { startLine: 1, endLine: 100_000 }],
])('selects a range of %d lines from preferred start %s', (lineCount, startLine, expected) => {
  expect(getLogRange(lineCount, startLine)).toEqual(expected);
});

test('exports a log without timestamps or color codes', () => {
  const { text } = createLog([`${RED}Failed${RESET}`, '##[error]Exit 1'], '\r\n');

  expect(exportLog(text, false)).toBe('Failed\n##[error]Exit 1');
});

test('exports the last whole lines of a log over the limit', () => {
  const { text } = createLog(['x'.repeat(MAX_EXPORT_LENGTH), 'last']);

  expect(exportLog(text, true)).toBe(`${TIMESTAMP} last`);
});
