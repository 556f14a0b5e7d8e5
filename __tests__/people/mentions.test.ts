import {
  decodeMentions,
  encodeMentions,
  findMentionQuery,
  insertMention,
} from '../../src/features/people/model/mentions';

const FIRST_ID = '11111111-1111-1111-1111-111111111111';
const SECOND_ID = '22222222-2222-2222-2222-222222222222';
const WEI = { label: 'Wei', identityId: FIRST_ID };

test.each([
  ['@', ''],
  ['Ask @da', 'da'],
  ['Ask @Daniel Re', 'Daniel Re'],
  ['请@wei', 'wei'],
  ['maya@north', undefined],
  ['@one two three', undefined],
  ['@Wei thanks', undefined],
])('at the end of %j, the search text is %j', (text, expectedSearchText) => {
  const query = findMentionQuery({ text, mentions: [WEI] }, text.length);

  expect(query?.searchText).toBe(expectedSearchText);
});

test('inserts a name at the cursor', () => {
  const draft = { text: 'Ask @w today', mentions: [] };

  const result = insertMention(draft, findMentionQuery(draft, 6), {
    id: FIRST_ID,
    displayName: 'Wei',
  });

  expect(result).toEqual({ text: 'Ask @Wei today', mentions: [WEI] });
});

test.each([
  ['@Wei, hello', `@<${FIRST_ID}>, hello`],
  ['@Wei请看', `@<${FIRST_ID}>请看`],
  ['@Weiss', '@Weiss'],
  ['`@Wei`', '`@Wei`'],
])('encodes %j as %j', (text, expectedMarkdown) => {
  expect(encodeMentions({ text, mentions: [WEI] })).toBe(expectedMarkdown);
});

test('prefers the longer of two names that start alike', () => {
  const mentions = [WEI, { label: 'Wei (Ops)', identityId: SECOND_ID }];

  expect(encodeMentions({ text: '@Wei (Ops)', mentions })).toBe(`@<${SECOND_ID}>`);
});

test('keeps two people with the same name apart through an edit', () => {
  const markdown = `@<${FIRST_ID}> and @<${SECOND_ID}>`;

  const draft = decodeMentions(markdown, () => 'Wei');

  expect(draft.text).toBe('@Wei and @Wei (2)');
  expect(encodeMentions(draft)).toBe(markdown);
});
