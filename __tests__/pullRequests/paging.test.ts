import { fetchPullRequestPage } from '../../src/features/pullRequests/api/listRequests';

const FILTER = { project: 'Shop', involvement: 'all', status: 'active' };

/** Serves `totalCount` pull requests. Like the service, it hides rows after it has cut the page. */
function createClient(totalCount, isVisible = () => true) {
  const responses = Array.from({ length: totalCount }, (_, index) => ({
    pullRequestId: totalCount - index,
    creationDate: new Date((totalCount - index) * 1000).toISOString(),
    repository: { project: {} },
    createdBy: {},
  }));
  return {
    getList: async (_path, { params: { $skip, $top } }) =>
      responses.slice($skip, $skip + $top).filter(isVisible),
  };
}

async function fetchAllPages(client) {
  const pages = [];
  for (let pageParam = { skip: 0 }; pageParam; pageParam = pages.at(-1).nextPageParam) {
    pages.push(await fetchPullRequestPage(client, { queryArg: FILTER, pageParam }));
  }
  return pages;
}

test('finds the end of a short list with its first page', async () => {
  expect(await fetchAllPages(createClient(8))).toHaveLength(1);
});

test('reads a long list in pages of 50', async () => {
  const pages = await fetchAllPages(createClient(120));

  expect(pages.map(({ items }) => items.length)).toEqual([50, 50, 20]);
});

test('continues past short pages', async () => {
  const client = createClient(120, ({ pullRequestId }) => pullRequestId % 20 === 0);

  const pages = await fetchAllPages(client);

  expect(pages.flatMap(({ items }) => items.map(({ id }) => id))).toEqual([
    120, 100, 80, 60, 40, 20,
  ]);
});
