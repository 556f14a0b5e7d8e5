import fc from 'fast-check';
import { createHighlighter } from '../../src/features/repos/model/syntax/highlighter';
import { codeColors } from '../../src/shared/code/palette';

function highlightLine(path, lines, lineIndex = 0) {
  const highlighter = createHighlighter(path, lines);
  highlighter.highlightSegmentAt(lineIndex);
  return highlighter.getSpans(lineIndex);
}

test.each([
  ['Cart.CS', 'sealed class Cart {}', 'sealed'],
  ['cart.ts', 'interface Cart {}', 'interface'],
  ['cart.js', 'const cart = {};', 'const'],
  ['cart.py', 'def pay(): pass', 'def'],
  ['Cart.java', 'final class Cart {}', 'final'],
  ['Cart.kt', 'fun pay() {}', 'fun'],
  ['Cart.swift', 'guard paid else {}', 'guard'],
  ['cart.go', 'defer pay()', 'defer'],
  ['cart.rs', 'impl Cart {}', 'impl'],
  ['cart.c', 'typedef int cents;', 'typedef'],
  ['cart.cpp', 'constexpr int n = 1;', 'constexpr'],
  ['cart.sql', 'SELECT id FROM carts', 'SELECT'],
  ['azure-pipelines.yml', 'trigger: none', 'trigger'],
  ['package.json', '{"private": true}', '"private"'],
  ['Api.csproj', '<!-- note -->', '<!-- note -->'],
  ['cart.css', 'a { margin: 0 }', 'margin'],
  ['deploy.sh', 'while true; do :; done', 'while'],
  ['Deploy.ps1', 'echo $Server', '$Server'],
  ['main.bicep', 'param name string', 'param'],
  ['dns.tf', 'ttl = 300', '300'],
  ['Dockerfile.production', 'WORKDIR /app', 'WORKDIR'],
])('highlights %s', (fileName, line, token) => {
  expect(highlightLine(`/src/${fileName}`, [line])).toContainEqual({
    text: token,
    color: expect.any(String),
  });
});

test('leaves a file of an unknown type plain', () => {
  expect(highlightLine('/notes.xyz', ['const a = 1;'])).toEqual([{ text: 'const a = 1;' }]);
});

test('leaves a minified line plain', () => {
  const line = 'var a=1;'.repeat(200);

  expect(highlightLine('/app.js', [line])).toEqual([{ text: line }]);
});

test('keeps a comment in one segment when it spans a multiple of the segment length', () => {
  const lines = [
    ...Array(90).fill('run();'),
    '',
    '/*',
    ...Array(30).fill(' * return value'),
    ' */',
  ];

  expect(highlightLine('/app.ts', lines, 110)).toEqual([
    { text: ' * return value', color: codeColors.muted },
  ]);
});

test('tokenizes only the lines near the requested one', () => {
  const highlighter = createHighlighter('/app.ts', Array(5000).fill('run();'));

  highlighter.highlightSegmentAt(4000);

  expect(highlighter.lines.filter((_, index) => highlighter.getSpans(index))).toHaveLength(100);
});

test('highlighting preserves the text of any line', () => {
  const fragmentArbitrary = fc.constantFrom(
    '/*',
    '*/',
    '`',
    '"""',
    '<a>',
    '&amp;',
    '${',
    '}',
    '#',
    ' ',
    'if',
    '🎁',
  );
  const linesArbitrary = fc.array(fc.string({ unit: fragmentArbitrary }), {
    maxLength: 320,
    size: 'max',
  });
  const pathArbitrary = fc.constantFrom('/a.tsx', '/a.py', '/a.xml', '/a.md', '/a.cs', '/a.sh');

  fc.assert(
    fc.property(pathArbitrary, linesArbitrary, (path, lines) => {
      const highlighter = createHighlighter(path, lines);
      lines.forEach((_, index) => highlighter.highlightSegmentAt(index));

      const texts = lines.map((_, index) =>
        highlighter
          .getSpans(index)
          .map(span => span.text)
          .join(''),
      );
      expect(texts).toEqual(lines);
    }),
    { seed: 20_260_401, numRuns: 60 },
  );
});
