import { mapFileChanges } from '../../src/features/repos/api/commitMappers';
import { splitCommitMessage, splitReferences } from '../../src/features/repos/model/commit';
import { groupCommitsByDay } from '../../src/features/repos/model/commitListRows';
import { formatChange } from '../../src/features/repos/model/fileChange';
import { parseFileContent, splitLines } from '../../src/features/repos/model/fileContent';
import { resolveRelativePath } from '../../src/features/repos/model/paths';

test.each([
  ['UTF-8', Buffer.from('café\n说明\n')],
  ['UTF-8 with a byte order mark', Buffer.from('\uFEFFcafé\n说明\n')],
  ['UTF-16 with a byte order mark', Buffer.from('\uFEFFcafé\r\n说明\r\n', 'utf16le')],
  ['mixed line endings', Buffer.from('café\r说明\r\n')],
  ['no final newline', Buffer.from('café\n说明')],
])('reads the same lines from %s', (_format, bytes) => {
  expect(splitLines(parseFileContent(new Uint8Array(bytes)).text)).toEqual(['café', '说明']);
});

test('a NUL character makes a file binary', () => {
  expect(parseFileContent(new Uint8Array([80, 75, 0, 4]))).toEqual({
    kind: 'binary',
    byteCount: 4,
  });
});

test('maps a deletion that has its path only in originalPath', () => {
  const response = {
    changeType: 'delete',
    originalPath: '/old.ts',
    item: { path: null, originalObjectId: 'AB12' },
  };

  expect(mapFileChanges([response])).toEqual([
    { path: '/old.ts', changeType: 'delete', oldObjectId: 'ab12', isSubmodule: false },
  ]);
});

test('keeps a new file that reuses the old path of a rename', () => {
  const response = { changeType: 'add, sourceRename', item: { path: '/a.ts', objectId: 'ab12' } };

  expect(mapFileChanges([response])).toMatchObject([{ path: '/a.ts', changeType: 'add' }]);
});

test('formats a move to another directory with both paths', () => {
  const change = { path: '/deploy/Dockerfile', originalPath: '/Dockerfile' };

  expect(formatChange(change)).toEqual({
    title: 'Dockerfile',
    location: 'Dockerfile → deploy/Dockerfile',
  });
});

test.each([
  ['Fixes #102 and (!45).', ['#102', '!45']],
  ['Merged PR 45: Add facets', ['!45']],
  ['修复#102', ['#102']],
  ['Use #123abc, &#160; C#12 and x!=1', []],
  ['Truncated within #12…', []],
  ['See https://example.com/#12', []],
])('finds the references in "%s"', (message, expectedLinks) => {
  expect(splitReferences(message).flatMap(part => part.link ?? [])).toEqual(expectedLinks);
});

test('splits a CRLF commit message into its subject and body', () => {
  expect(splitCommitMessage('Fix\r\n\r\nOne\r\nTwo\r\n')).toEqual({
    subject: 'Fix',
    body: 'One\nTwo',
  });
});

test('groups commits by their local day', () => {
  const commits = ['2026-03-02T00:10', '2026-03-01T23:50', '2026-03-01T00:10'].map(localTime => ({
    committedDate: new Date(localTime).toISOString(),
  }));

  expect(groupCommitsByDay(commits).map(row => row.kind)).toEqual([
    'day',
    'commit',
    'day',
    'commit',
    'commit',
  ]);
});

test.each([
  ['setup.md#install', '/docs/setup.md'],
  ['./My%20Notes/', '/docs/My Notes'],
  ['../../../logo.png?raw=true', '/logo.png'],
  ['/src/index.ts', '/src/index.ts'],
  ['100%.md', '/docs/100%.md'],
  ['#install', '/docs/guide.md'],
])('resolves the link %s to %s', (href, expectedPath) => {
  expect(resolveRelativePath('/docs/guide.md', href)).toBe(expectedPath);
});
