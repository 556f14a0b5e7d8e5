import { diffArrays } from 'diff';
import fc from 'fast-check';
import { buildDiffRows } from '../../src/features/repos/model/diff/buildDiffRows';
import { getExpansionRanges } from '../../src/features/repos/model/diff/context';
import { getDiffNote } from '../../src/features/repos/model/diff/diffNote';
import { getLinePosition, isLineRow } from '../../src/features/repos/model/diff/diffRow';
import { computeFileDiff } from '../../src/features/repos/model/diff/fileDiff';
import { getRowText } from '../support/diffRows';

const PROPERTY_OPTIONS = { seed: 20_260_401, numRuns: 500 };
const NO_TIMEOUT = { timeoutMs: Infinity };
const EDIT = { oldObjectId: 'old', newObjectId: 'new' };

/** Two versions that share most lines, with the repeated lines that make alignment ambiguous. */
const versionsArbitrary = fc
  .array(
    fc.record({
      text: fc.oneof(fc.constantFrom('', '}', '  return;', '说明 🎁'), fc.string()),
      sides: fc.oneof(
        { weight: 8, arbitrary: fc.constant('both') },
        { weight: 1, arbitrary: fc.constantFrom('old', 'new') },
      ),
    }),
    { maxLength: 80, size: 'max' },
  )
  .map(lines => ({
    oldLines: lines.filter(line => line.sides !== 'new').map(line => line.text),
    newLines: lines.filter(line => line.sides !== 'old').map(line => line.text),
  }));

function joinLines(lines, lineEnding = '\n') {
  return lines.map(line => line + lineEnding).join('');
}

function createText(lineCount, prefix = 'line') {
  return joinLines(Array.from({ length: lineCount }, (_, index) => `${prefix} ${index + 1}`));
}

/** Reads each row as the screen does: an unchanged line comes from the new version. */
function rebuildLines(diff, rows, omittedKind) {
  return rows
    .filter(row => row.kind !== omittedKind)
    .flatMap(row => {
      if (row.kind === 'gap') {
        return diff.newVersion.lines.slice(row.start, row.end);
      }
      return isLineRow(row) ? getRowText(diff, row) : [];
    });
}

function getRowKinds(oldText, newText) {
  return buildDiffRows(computeFileDiff(oldText, newText)).rows.map(row => row.kind);
}

test('the rows of any diff rebuild both versions', () => {
  const formatArbitrary = fc.record({
    lineEnding: fc.constantFrom('\n', '\r\n'),
    unterminatedLines: fc.subarray(['last line']),
  });

  fc.assert(
    fc.property(
      versionsArbitrary,
      formatArbitrary,
      formatArbitrary,
      ({ oldLines, newLines }, oldFormat, newFormat) => {
        const diff = computeFileDiff(
          joinLines(oldLines, oldFormat.lineEnding) + oldFormat.unterminatedLines.join(''),
          joinLines(newLines, newFormat.lineEnding) + newFormat.unterminatedLines.join(''),
        );
        const { rows } = buildDiffRows(diff);

        expect(rebuildLines(diff, rows, 'added')).toEqual([
          ...oldLines,
          ...oldFormat.unterminatedLines,
        ]);
        expect(rebuildLines(diff, rows, 'deleted')).toEqual([
          ...newLines,
          ...newFormat.unterminatedLines,
        ]);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('any small diff changes as few lines as an unfiltered comparison', () => {
  fc.assert(
    fc.property(versionsArbitrary, ({ oldLines, newLines }) => {
      const expectedLines = diffArrays(oldLines, newLines).flatMap(part =>
        part.added ? part.value : [],
      );

      expect(computeFileDiff(joinLines(oldLines), joinLines(newLines)).addedCount).toBe(
        expectedLines.length,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('the rows of a diff with hundreds of differences rebuild both versions', () => {
  const sectionsArbitrary = fc.array(versionsArbitrary, { minLength: 60, maxLength: 60 });

  fc.assert(
    fc.property(sectionsArbitrary, sections => {
      const oldLines = sections.flatMap(section => section.oldLines);
      const newLines = [...sections.slice(1), sections[0]].flatMap(section => section.newLines);
      const diff = computeFileDiff(joinLines(oldLines), joinLines(newLines), NO_TIMEOUT);
      const { rows } = buildDiffRows(diff);

      expect(rebuildLines(diff, rows, 'added')).toEqual(oldLines);
      expect(rebuildLines(diff, rows, 'deleted')).toEqual(newLines);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 5 },
  );
});

test('the same insertion into 2,000 functions changes no other line', () => {
  const createFunctions = body => createText(2000).replaceAll('\n', ` {\n${body}}\n`);

  const diff = computeFileDiff(
    createFunctions('run();\n'),
    createFunctions('run();\nrun();\n'),
    NO_TIMEOUT,
  );

  expect(diff).toMatchObject({ addedCount: 2000, deletedCount: 0 });
});

test('any annotated line is visible directly above its annotation', () => {
  fc.assert(
    fc.property(
      versionsArbitrary,
      fc.constantFrom('left', 'right'),
      fc.nat(),
      ({ oldLines, newLines }, side, offset) => {
        const lineCount = (side === 'left' ? oldLines : newLines).length;
        fc.pre(lineCount > 0);
        const line = (offset % lineCount) + 1;
        const diff = computeFileDiff(joinLines(oldLines), joinLines(newLines));

        const { rows } = buildDiffRows(diff, { annotatedLines: [{ side, line }] });

        const lineRow = rows[rows.findIndex(row => row.kind === 'annotation') - 1];
        expect(side === 'left' ? lineRow.oldLine : lineRow.newLine).toBe(line);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('an annotation past the end of the file goes last', () => {
  const position = { side: 'right', line: 99 };

  const { rows } = buildDiffRows(computeFileDiff('a\n', 'b\n'), { annotatedLines: [position] });

  expect(rows.at(-1)).toEqual({ kind: 'annotation', position });
});

test('a deleted line is addressed on the left side', () => {
  const { rows } = buildDiffRows(computeFileDiff('a\nb\nc\n', 'a\nc\n'));

  expect(rows.map(getLinePosition)).toEqual([
    { side: 'right', line: 1 },
    { side: 'left', line: 2 },
    { side: 'right', line: 2 },
  ]);
});

test('removing the final newline changes the last line and is marked', () => {
  expect(getRowKinds('a\nb\n', 'a\nb')).toEqual(['context', 'deleted', 'added', 'missingNewline']);
});

test('an unchanged last line with no final newline stays unchanged', () => {
  expect(getRowKinds('a\nb', 'c\nb')).toEqual(['deleted', 'added', 'context']);
});

test.each([
  { lineCount: 5000, isTruncated: false },
  { lineCount: 5001, isTruncated: true },
])('a diff of $lineCount lines shows 5,000 rows', ({ lineCount, isTruncated }) => {
  const result = buildDiffRows(computeFileDiff('', createText(lineCount)));

  expect(result.rows).toHaveLength(5000);
  expect(result.isTruncated).toBe(isTruncated);
});

test('a small change at the end of a long file is not truncated', () => {
  const kinds = getRowKinds(createText(20_000), createText(20_001));

  expect(kinds).toEqual(['gap', 'context', 'context', 'context', 'added']);
});

test('expanded context does not push a change past the line limit', () => {
  const diff = computeFileDiff(createText(6000), createText(6001));

  const { rows } = buildDiffRows(diff, { expandedRanges: [{ start: 0, end: 6000 }] });

  expect(rows.at(-1)).toMatchObject({ kind: 'added', newLine: 6001 });
});

test('a long gap at the start of a file expands upward from the change', () => {
  expect(getExpansionRanges({ start: 0, end: 100 }, 500)).toEqual([{ start: 80, end: 100 }]);
});

test('a comparison that times out replaces the whole file', () => {
  const diff = computeFileDiff('a\nb\nc\n', 'c\nb\na\n', { timeoutMs: -1 });

  expect(diff).toMatchObject({ deletedCount: 3, addedCount: 3 });
  expect(getDiffNote(EDIT, diff)).toBe('timedOut');
});

test.each([
  { note: 'lineEndingsChanged', change: EDIT, oldText: 'a\r\n', newText: 'a\n' },
  { note: 'onlyEncoding', change: EDIT, oldText: 'a\n', newText: 'a\n' },
  { note: 'emptyFile', change: { newObjectId: 'new' }, oldText: '', newText: '' },
  { note: 'sameContent', change: { ...EDIT, newObjectId: 'old' }, oldText: 'a', newText: 'a' },
])('a change with no changed lines is explained as $note', ({ note, change, oldText, newText }) => {
  const diff = computeFileDiff(oldText, newText);

  expect(diff.blocks).toEqual([]);
  expect(getDiffNote(change, diff)).toBe(note);
});
