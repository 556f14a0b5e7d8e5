import fc from 'fast-check';
import { parseLink } from '../../src/shared/navigation/parseLink';

const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 300 };
const WORK_ITEM = {
  kind: 'workItem',
  organization: 'northwind',
  project: 'Mobile Apps',
  workItemId: 7,
};

test.each([
  'https://dev.azure.com/northwind/Mobile%20Apps/_workitems/edit/7',
  'https://dev.azure.com/northwind/Mobile Apps/_workitems/edit/7/',
  '  HTTPS://DEV.AZURE.COM/Northwind/Mobile%20Apps/_workItems/edit/7\r\n',
  '<https://dev.azure.com/northwind/Mobile%20Apps/_workitems/edit/7#1234>',
  'dev.azure.com/northwind/Mobile%20Apps/_workitems?id=7',
  'pipit://dev.azure.com/northwind/Mobile%20Apps/_workitems/edit/7',
  'https://northwind.visualstudio.com/DefaultCollection/Mobile%20Apps/_workitems/edit/7',
  'https://dev.azure.com/northwind/Mobile%20Apps/_boards/board/t/Team/Stories?workitem=7',
])('reads the work item in %j', link => {
  expect(parseLink(link)).toEqual(WORK_ITEM);
});

test.each(['#123', ' # 123 ', 'AB#123', '＃１２３'])('reads %j as a work item reference', link => {
  expect(parseLink(link)).toEqual({ kind: 'workItem', workItemId: 123 });
});

test('reads !45 as a pull request reference', () => {
  expect(parseLink('!45')).toEqual({ kind: 'pullRequest', pullRequestId: 45 });
});

test("takes the project from the repository's name when the address omits it", () => {
  expect(parseLink('https://dev.azure.com/northwind/_git/Docs/pullrequest/3')).toMatchObject({
    project: 'Docs',
    repository: 'Docs',
  });
});

test.each([
  'Storefront',
  '123',
  '#0',
  '#99999999999',
  'https://dev.azure.com/northwind/Storefront',
  'https://dev.azure.com/northwind/Storefront/_build?definitionId=4',
  'https://dev.azure.com.example.com/northwind/Storefront/_workitems/edit/7',
  'https://example.com/x/@dev.azure.com/northwind/Storefront/_workitems/edit/7',
  'https://dev.azure.com/northwind/../fabrikam/_workitems/edit/7',
])('finds no record in %j', link => {
  expect(parseLink(link)).toBeNull();
});

test('recovers every record from its address on either host form', () => {
  const name = fc.stringMatching(/^[A-Za-z0-9é项][A-Za-z0-9 %()é目._-]{0,12}$/);
  const id = fc.integer({ min: 1, max: 2 ** 31 - 1 });
  const record = fc.oneof(
    fc.record({ kind: fc.constant('workItem'), project: name, workItemId: id }),
    fc.record({ kind: fc.constant('run'), project: name, runId: id }),
    fc.record({
      kind: fc.constant('pullRequest'),
      project: name,
      repository: name,
      pullRequestId: id,
    }),
    fc.record({
      kind: fc.constant('commit'),
      project: name,
      repository: name,
      commitId: fc.stringMatching(/^[0-9a-f]{40}$/),
    }),
  );
  const origin = fc.constantFrom(
    'https://dev.azure.com/contoso',
    'https://contoso.visualstudio.com',
  );

  fc.assert(
    fc.property(origin, record, (baseUrl, expected) => {
      const repositoryPath = `_git/${encodeURIComponent(expected.repository)}`;
      const pagePath = {
        workItem: `_workitems/edit/${expected.workItemId}`,
        run: `_build/results?view=logs&buildId=${expected.runId}`,
        pullRequest: `${repositoryPath}/pullrequest/${expected.pullRequestId}?_a=files`,
        commit: `${repositoryPath}/commit/${expected.commitId}`,
      }[expected.kind];

      expect(parseLink(`${baseUrl}/${encodeURIComponent(expected.project)}/${pagePath}`)).toEqual({
        ...expected,
        organization: 'contoso',
      });
    }),
    PROPERTY_OPTIONS,
  );
});

test('never throws on arbitrary text', () => {
  const prefix = fc.constantFrom(
    '',
    'https://dev.azure.com/contoso/',
    'pipit://dev.azure.com/a/b/_git/',
  );

  fc.assert(
    fc.property(prefix, fc.string({ unit: 'binary' }), (start, rest) => {
      expect(() => parseLink(start + rest)).not.toThrow();
    }),
    PROPERTY_OPTIONS,
  );
});
