import { screen, waitFor } from '@testing-library/react-native';
import { pressButton, pressControl } from '../support/app';
import {
  openPullRequest,
  openPullRequestList,
  pressMenuAction,
  PULL_REQUEST_IDS,
} from '../support/pullRequests';

const GIFT_CARDS_TITLE = 'Accept gift cards at checkout';

async function fillCreateForm(sourceBranch) {
  await pressButton('New pull request');
  await pressButton('Repository');
  await pressControl('radio', 'storefront-web');
  await pressButton('Source branch');
  await pressControl('radio', sourceBranch);
}

test("remembers Mine, which lists only the user's own pull requests", async () => {
  const { relaunch } = await openPullRequestList();
  await pressControl('tab', 'Mine');

  relaunch();

  await screen.findByText('Add facets to search results');
  expect(screen.queryByText(GIFT_CARDS_TITLE)).not.toBeOnTheScreen();
});

test("lists a review that is assigned only to the user's team", async () => {
  await openPullRequestList({ project: 'Payments Platform' });

  await pressControl('tab', 'Assigned to me');

  expect(await screen.findByText('Refund part of a payment')).toBeOnTheScreen();
});

test('shows the header, and requests the whole overview, before any response', async () => {
  const { server, waitForRequest } = await openPullRequestList();
  await screen.findByText(GIFT_CARDS_TITLE);
  server.holdRequests();

  await pressButton(GIFT_CARDS_TITLE);

  expect(screen.getByLabelText('From feature/gift-cards into main')).toBeOnTheScreen();
  for (const pathPattern of [
    '/41\\?',
    '/iterations',
    '/threads',
    '/41/workitems',
    '/evaluations',
  ]) {
    await waitForRequest({ pathPattern });
  }
});

test('shows the name of a person whom the description mentions', async () => {
  await openPullRequest(PULL_REQUEST_IDS.inReview);

  expect(await screen.findByText('@Lena Fischer')).toBeOnTheScreen();
});

test('lists the linked work items', async () => {
  await openPullRequest(PULL_REQUEST_IDS.inReview);

  expect(await screen.findByHintText(/User Story.*101/)).toBeOnTheScreen();
});

test('copies the web link', async () => {
  const { device } = await openPullRequest(PULL_REQUEST_IDS.ready);

  await pressMenuAction('Copy link');

  await waitFor(() =>
    expect(device.copiedTexts).toContain(
      'https://dev.azure.com/northwind/Storefront/_git/storefront-web/pullrequest/43',
    ),
  );
});

test('disables Vote and Complete offline', async () => {
  const { goOffline } = await openPullRequest(PULL_REQUEST_IDS.ready);

  goOffline();

  expect(screen.getByRole('button', { name: 'Vote' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Complete' })).toBeDisabled();
});

test('creates a pull request into the default branch', async () => {
  await openPullRequestList();
  await fillCreateForm('feature/wishlist-sharing');

  await pressButton('Create');

  await screen.findByRole('heading', { name: 'Wishlist sharing' });
  expect(screen.getByLabelText('From feature/wishlist-sharing into main')).toBeOnTheScreen();
});

test('says when the branches already have a pull request', async () => {
  await openPullRequestList();
  await fillCreateForm('feature/gift-cards');

  await pressButton('Create');

  expect(await screen.findByText(/already have an active pull request/)).toBeOnTheScreen();
});

test('keeps an unsent pull request across a relaunch', async () => {
  const { user, relaunch } = await openPullRequestList();
  await pressButton('New pull request');
  await user.paste(screen.getByLabelText('Title'), 'Share wishlists');
  await user.paste(screen.getByLabelText('Description'), 'Adds a link');

  relaunch();
  await pressButton('New pull request');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Share wishlists');
  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Adds a link');
});
