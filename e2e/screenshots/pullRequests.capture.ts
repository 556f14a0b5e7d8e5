import { getPullRequests } from '../../dev/server/pullRequests/store';
import { addCommit } from '../../dev/server/repos/git';
import { captureContent, captureState } from '../support/capture';
import { clickButton, clickControl, goOffline, openProjectTab, test } from '../support/fixtures';

const LIST_REQUEST = { pathPattern: 'Storefront/_apis/git/pullrequests' };
const DETAIL_REQUEST = { pathPattern: 'pullrequests/\\d|evaluations' };

function getStoredPullRequest(server, pullRequestId) {
  return getPullRequests(server.getOrganizations()[0]).find(({ id }) => id === pullRequestId);
}

async function openPullRequest(page, server, pullRequestId) {
  const { title, status } = getStoredPullRequest(server, pullRequestId);
  await openProjectTab(page, 'Pull Requests');
  if (status !== 'active') {
    await clickButton(page, 'Status: Active');
    await page.getByRole('radio', { name: status }).click();
  }
  await clickButton(page, title);
}

test('pull request list', async ({ page, server }) => {
  const releaseRequests = server.holdRequests(LIST_REQUEST);
  await openProjectTab(page, 'Pull Requests');
  await captureState(page, 'pullRequests/list-loading');
  releaseRequests();
  await page.getByText('Accept gift cards at checkout').waitFor();
  await captureContent(page, 'pullRequests/list-content');
  await clickButton(page, 'Status: Active');
  await captureState(page, 'pullRequests/status-sheet');
  await clickButton(page, 'Close');

  server.addOverride({ ...LIST_REQUEST, body: { count: 0, value: [] } });
  await clickControl(page, 'tab', 'Assigned to me');
  await captureState(page, 'pullRequests/list-empty');
  server.addOverride({ ...LIST_REQUEST, status: 500 });
  await clickControl(page, 'tab', 'Mine');
  await captureState(page, 'pullRequests/list-error');
  await clickControl(page, 'tab', 'All');
  await goOffline(page, server);
  await captureState(page, 'pullRequests/list-offline');
});

test('pull request tabs', async ({ page, server }) => {
  await openPullRequest(page, server, 41);
  await page.getByText('No merge conflicts').waitFor();
  await captureContent(page, 'pullRequests/overview-content');
  await page.getByRole('heading', { name: 'Work items' }).scrollIntoViewIfNeeded();
  await captureState(page, 'pullRequests/overview-reviewers');
  for (const tab of ['Files', 'Discussion', 'Commits']) {
    await clickControl(page, 'tab', tab);
    await captureContent(page, `pullRequests/${tab.toLowerCase()}-content`);
  }
});

test('pull request diff', async ({ page, server }) => {
  await openPullRequest(page, server, 41);
  await clickButton(page, 'Review');
  await page.getByRole('checkbox').first().click();
  await captureState(page, 'pullRequests/files-since-review');
  await clickButton(page, 'giftCards.ts');
  await page.getByText('Good catch').waitFor();
  await captureContent(page, 'pullRequests/diff-content');
  await clickButton(page, 'Reply');
  await captureState(page, 'pullRequests/reply-sheet');
  await clickButton(page, 'Close');
  await page.getByRole('button', { name: 'return input.replace' }).click();
  await captureState(page, 'pullRequests/line-comment-sheet');
});

test('pull request actions', async ({ page, server }) => {
  await openPullRequest(page, server, 43);
  await page.getByText('Ready to complete').waitFor();
  await captureState(page, 'pullRequests/overview-ready');
  for (const [button, name] of [
    ['Vote', 'vote'],
    ['Complete', 'complete'],
    ['More actions', 'menu'],
  ]) {
    await clickButton(page, button);
    await captureState(page, `pullRequests/${name}-sheet`);
    await clickButton(page, 'Close');
  }
  for (const [action, name] of [
    ['Set auto-complete', 'auto-complete'],
    ['Abandon', 'abandon'],
  ]) {
    await clickButton(page, 'More actions');
    await clickButton(page, action);
    await page.getByRole('button', { name: 'Cancel' }).waitFor();
    await captureState(page, `pullRequests/${name}-sheet`);
    await clickButton(page, 'Cancel');
  }
});

test('source branch moved', async ({ page, server }) => {
  await openPullRequest(page, server, 43);
  await page.getByText('Ready to complete').waitFor();
  const { repository, sourceBranch: branch, author } = getStoredPullRequest(server, 43);
  addCommit(repository, { branch, author, message: 'Sort the facets' });
  await clickButton(page, 'Complete');
  await clickButton(page, 'Complete merge');
  await page.getByText('New commits were pushed').waitFor();
  await captureState(page, 'pullRequests/overview-source-moved');
});

test('pull request states', async ({ page, server }) => {
  const releaseRequests = server.holdRequests({ ...DETAIL_REQUEST, status: 500 });
  await openPullRequest(page, server, 41);
  await captureState(page, 'pullRequests/overview-loading');
  releaseRequests();
  await captureState(page, 'pullRequests/overview-error');
  await goOffline(page, server);
  await page.getByRole('button', { name: 'Retry' }).first().click();
  await captureState(page, 'pullRequests/overview-offline');
  await clickControl(page, 'tab', 'Files');
  await captureState(page, 'pullRequests/files-offline');
});

for (const [pullRequestId, name] of [
  [42, 'failed-build'],
  [37, 'conflicts'],
  [39, 'draft'],
  [44, 'auto-complete'],
  [35, 'completed'],
  [34, 'abandoned'],
]) {
  test(`overview: ${name}`, async ({ page, server }) => {
    await openPullRequest(page, server, pullRequestId);
    await captureState(page, `pullRequests/overview-${name}`);
  });
}

test('long and mixed-script text', async ({ page, server }) => {
  Object.assign(getStoredPullRequest(server, 39), {
    title: '下单时发布事件 إشعار المستودع عند تقديم الطلب and retry it through an outbox '
      .repeat(3)
      .trim(),
    sourceBranch: 'users/tomas.novak/feature/publish-order-events-through-a-transactional-outbox',
  });
  await openPullRequest(page, server, 39);
  await captureContent(page, 'pullRequests/overview-long-text');
  await clickControl(page, 'tab', 'Discussion');
  await captureState(page, 'pullRequests/discussion-empty');
});

test('twelve reviewers', async ({ page, server }) => {
  const { title } = getStoredPullRequest(server, 37);
  await openProjectTab(page, 'Pull Requests');
  await page.getByText('+9').scrollIntoViewIfNeeded();
  await captureState(page, 'pullRequests/list-many-reviewers');
  await clickButton(page, title);
  await page
    .getByRole('heading', { name: 'Reviewers' })
    .evaluate(heading => heading.scrollIntoView());
  await captureState(page, 'pullRequests/overview-many-reviewers');
});

test('new pull request', async ({ page, server }) => {
  await openProjectTab(page, 'Pull Requests');
  await clickButton(page, 'New pull request');
  await clickButton(page, 'Create');
  await captureState(page, 'pullRequests/create-error');
  await clickButton(page, 'Repository');
  await clickControl(page, 'radio', 'storefront-web');
  await clickButton(page, 'Source branch');
  await clickControl(page, 'radio', 'feature/wishlist-sharing');
  await clickButton(page, 'Add reviewer');
  await clickControl(page, 'radio', 'Lena Fischer');
  await captureContent(page, 'pullRequests/create-content');
  await goOffline(page, server);
  await captureState(page, 'pullRequests/create-offline');
});
