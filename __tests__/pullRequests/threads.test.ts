import { mapThreads } from '../../src/features/pullRequests/api/threadResponse';
import { findLastVotedIteration } from '../../src/features/pullRequests/model/iteration';

const ADA = { id: 'ada', displayName: 'Ada' };
const ITERATIONS = [1, 2, 3].map(id => ({ id, createdDate: `2026-03-0${id}T09:00:00Z` }));

function createComment(overrides) {
  return { id: 1, author: ADA, content: 'Why?', commentType: 'text', ...overrides };
}

function createSystemThread(properties, overrides) {
  return {
    id: 1,
    comments: [createComment({ commentType: 'system', content: 'refs/heads/topic was deleted' })],
    properties: Object.fromEntries(
      Object.entries(properties).map(([name, $value]) => [`CodeReview${name}`, { $value }]),
    ),
    ...overrides,
  };
}

function createVoteThread({ day, vote = 10, voter = ADA }) {
  return createSystemThread(
    { VotedByIdentity: '1', VoteResult: String(vote) },
    { identities: { 1: voter }, publishedDate: `2026-03-0${day}T12:00:00.123Z` },
  );
}

test.each([
  ['no vote', [], undefined],
  ['one vote', [{ day: 1 }], 1],
  ['two votes', [{ day: 1 }, { day: 2, vote: -5 }], 2],
  ['a vote and a later reset', [{ day: 1 }, { day: 2, vote: 0 }], 1],
  ["another person's vote", [{ day: 2, voter: { id: 'bo', displayName: 'Bo' } }], undefined],
])('finds the last voted iteration after %s', (_name, votes, expectedId) => {
  const threads = mapThreads(votes.map(createVoteThread));

  expect(findLastVotedIteration(ITERATIONS, threads, ADA.id)?.id).toBe(expectedId);
});

test('reads a voter from the older properties', () => {
  const properties = { VotedByTfId: 'ada', VotedByDisplayName: 'Ada', VoteResult: '-10' };

  const [thread] = mapThreads([createSystemThread(properties, { identities: null })]);

  expect(thread.event).toMatchObject({ type: 'vote', actor: ADA, vote: -10 });
});

test("shows an unknown event in the service's words, without the ref prefix", () => {
  const [thread] = mapThreads([createSystemThread({ ThreadType: 'Unknown' })]);

  expect(thread.event).toEqual({ type: 'other', text: 'topic was deleted' });
});

test("keeps a tool's system comment resolvable", () => {
  const comments = [createComment({ commentType: 'system' })];

  expect(mapThreads([{ id: 1, status: 'active', comments }])).toMatchObject([
    { kind: 'comments', status: 'active' },
  ]);
});

test('drops a thread whose comments are all deleted', () => {
  const comments = [createComment({ isDeleted: true, content: undefined })];

  expect(mapThreads([{ id: 1, status: 'active', comments }])).toEqual([]);
});

test.each([
  [null, { filePath: undefined, position: undefined }],
  [{ filePath: 'src/a.ts' }, { filePath: '/src/a.ts', position: undefined }],
  [
    { filePath: '/a.ts', leftFileStart: { line: 3 }, leftFileEnd: { line: 5 } },
    { filePath: '/a.ts', position: { side: 'left', line: 5 } },
  ],
])('maps the thread context %j', (threadContext, expected) => {
  const [thread] = mapThreads([{ id: 1, threadContext, comments: [createComment()] }]);

  expect(thread).toMatchObject(expected);
});
