import { screen, within } from '@testing-library/react-native';
import { dismissScreen, pressButton, pressControl } from '../support/app';
import { completePullRequest, openPullRequest, PULL_REQUEST_IDS } from '../support/pullRequests';
import { launchOnRepos, openRepository } from '../support/repos';
import { addComment } from '../support/workItemDetail';
import { GIFT_CARD_STORY, openWorkTab } from '../support/workItems';

// Boards and sprints send the listed `rev` with an edit, so a stale list would cause a conflict.
test('a comment reloads the lists that contain its work item', async () => {
  await openWorkTab();
  await pressButton(GIFT_CARD_STORY);
  const heading = await screen.findByText('Discussion');

  await addComment('Starting on this.');
  dismissScreen(heading);

  const list = within(await screen.findByTestId('work-list'));
  expect(await list.findByText('just now')).toBeOnTheScreen();
});

test("retrying a pull request's run updates its build check", async () => {
  await openPullRequest(PULL_REQUEST_IDS.failedBuild);
  await pressButton('storefront-api CI: Failed');

  await pressButton('Retry failed jobs');
  await pressButton('Retry jobs');
  dismissScreen(await screen.findByText('Cancel run'));

  expect(await screen.findByLabelText('storefront-api CI: Running')).toBeOnTheScreen();
});

test('a merge shows the work items that it completed', async () => {
  await openPullRequest(PULL_REQUEST_IDS.ready);

  await pressButton('Complete');
  await pressControl('switch', 'Complete linked work items');
  await pressButton('Complete merge');

  expect(await screen.findByHintText(/^User Story 103, Closed/)).toBeOnTheScreen();
});

test("a merge shows in the target branch's commits", async () => {
  await launchOnRepos();
  await openRepository();
  await pressControl('tab', 'Commits');
  dismissScreen(await screen.findByTestId('commit-list'));
  await pressControl('tab', 'Pull Requests');
  await pressButton('Add facets to search results');

  await completePullRequest();
  dismissScreen(await screen.findByText('Completed'));
  await pressControl('tab', 'Repos');
  await openRepository();
  await pressControl('tab', 'Commits');

  expect(await screen.findByText(/^Merged PR 43/)).toBeOnTheScreen();
});

test('returning to a tab reloads a list that is over 30 seconds old', async () => {
  jest.useFakeTimers({ advanceTimers: true });
  const { saveRemoteRevision } = await openWorkTab();
  await screen.findByText(GIFT_CARD_STORY);
  await pressControl('tab', 'Repos');
  saveRemoteRevision(GIFT_CARD_STORY, 'lena', { 'System.Title': 'Pay with two gift cards' });
  jest.setSystemTime(Date.now() + 31_000);

  await pressControl('tab', 'Work');

  expect(await screen.findByText('Pay with two gift cards')).toBeOnTheScreen();
});
