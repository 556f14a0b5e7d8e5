import { parseRunParameters } from '../../src/features/pipelines/model/runParameters';

test.each([
  ['no text', ' \n', {}],
  ['spaces, blank lines and CRLF', ' a = 1 \r\n\r\nb=two words\r\n', { a: '1', b: 'two words' }],
  ['YAML notation', 'region: west', { region: 'west' }],
  ['separators within a value', 'url=https://a.example/?b=c', { url: 'https://a.example/?b=c' }],
  ['an empty value', 'suffix=', { suffix: '' }],
])('parses %s', (_name, text, expectedValues) => {
  expect(parseRunParameters(text)).toEqual({ values: expectedValues });
});

test.each([
  ['no separator', 'a=1\nstaging', 'staging'],
  ['no name', '=1', '=1'],
  ['a repeated name', 'a=1\na=2', 'a=2'],
])('names the line that has %s', (_name, text, expectedLine) => {
  expect(parseRunParameters(text).invalidLine).toBe(expectedLine);
});
