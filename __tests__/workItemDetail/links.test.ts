import { getLinks } from '../../src/features/workItems/detail/model/links';
import { LINK_RELATIONS } from '../../src/features/workItems/model/linkTypes';

const GIT_IDS = { project: 'p-1', repository: 'r-2' };

function createItemRelation(rel, id) {
  return { rel, url: `https://dev.azure.com/fabrikam/p-1/_apis/wit/workItems/${id}` };
}

test.each([
  ['Git/PullRequestId/p-1%2Fr-2%2F41', { kind: 'pullRequest', ...GIT_IDS, pullRequestId: 41 }],
  ['Git/Commit/p-1%2fr-2%2fabc123', { kind: 'commit', ...GIT_IDS, commitId: 'abc123' }],
  ['Git/Ref/p-1%2Fr-2%2FGBfix%2Fcart', { kind: 'branch', ...GIT_IDS, branch: 'fix/cart' }],
  ['Git/Ref/p-1/r-2/GBsale/50%', { kind: 'branch', ...GIT_IDS, branch: 'sale/50%' }],
  ['Build/Build/7', { kind: 'run', project: 'Storefront', runId: 7 }],
  ['Wiki/WikiPage/p-1%2Fr-2%2FHome', undefined],
])('parses the artifact %s', (path, expectedLink) => {
  const [link] = getLinks([{ rel: 'ArtifactLink', url: `vstfs:///${path}` }], 'Storefront');

  expect(link).toEqual(expectedLink);
});

test("opens a remote link by its address, because its id is another organization's", () => {
  const [link] = getLinks([createItemRelation('System.LinkTypes.Remote.Related', 5)], 'Storefront');

  expect(link).toEqual({
    kind: 'hyperlink',
    url: 'https://dev.azure.com/fabrikam/p-1/_workitems/edit/5',
  });
});

test('lists the parent, then children, then other items', () => {
  const relations = [
    createItemRelation('System.LinkTypes.Duplicate-Forward', 3),
    createItemRelation(LINK_RELATIONS.child, 2),
    createItemRelation(LINK_RELATIONS.parent, 1),
  ];

  expect(getLinks(relations, 'Storefront').map(link => link.workItemId)).toEqual([1, 2, 3]);
});
