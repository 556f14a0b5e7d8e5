import { screen, waitFor } from '@testing-library/react-native';
import { generateProjects } from '../../dev/server/core/organizations';
import { prepareApp, pressButton, pressControl } from '../support/app';

const TEAM_REVIEW_TITLE = 'Refund part of a payment';
const NO_ITEMS = { count: 0, value: [] };

async function openInbox(overrides = [], options = undefined) {
  const app = await prepareApp(options);
  overrides.forEach(app.server.addOverride);
  app.launch();
  await pressControl('tab', 'Inbox');
  return app;
}

/** Resolves when all six sections have loaded, which is when the list cache holds them. */
function waitForSections({ storedItems }) {
  return waitFor(() =>
    expect([...storedItems.keys()].filter(key => key.includes('getInboxSection'))).toHaveLength(6),
  );
}

test('lists a review that is assigned only to my team in another project', async () => {
  await openInbox();

  expect(await screen.findByLabelText(TEAM_REVIEW_TITLE)).toHaveTextContent(
    /Review for Payments Platform Team/,
  );
});

test('lists the approvals of all projects newest first', async () => {
  await openInbox();

  const titles = await screen.findAllByText(/^(Deploy \w+|Catalog feed)$/);

  expect(titles.map(({ props }) => props.children)).toEqual([
    'Deploy storefront',
    'Deploy payments',
    'Catalog feed',
  ]);
});

test('lists my failed run only when no later run has fixed it', async () => {
  await openInbox([{ pathPattern: '/approvals|/pullrequests', body: NO_ITEMS }]);

  expect(await screen.findByLabelText('Checkout end-to-end')).toHaveTextContent(/Not fixed yet/);
  expect(screen.queryByText(/feature\/search-facets/)).toBeNull();
});

test("shows a failed run's header before any response", async () => {
  const { server } = await openInbox([{ pathPattern: '/approvals|/pullrequests', body: NO_ITEMS }]);
  server.holdRequests({ pathPattern: '/builds/\\d' });

  await pressButton('Checkout end-to-end');

  expect(await screen.findByTestId('run-status')).toHaveTextContent('Failed');
});

test('lists the work items that mention me', async () => {
  await openInbox([{ pathPattern: '/approvals|/pullrequests|/builds', body: NO_ITEMS }]);

  expect(await screen.findByHintText(/^You were mentioned, Storefront · #103/)).toBeOnTheScreen();
});

test('keeps the other sections when one fails', async () => {
  await openInbox([{ pathPattern: '/approvals', status: 500 }]);

  expect(await screen.findByText('Azure DevOps had a problem')).toBeOnTheScreen();
  expect(await screen.findByText(TEAM_REVIEW_TITLE)).toBeOnTheScreen();
});

test('says so when nothing is waiting', async () => {
  await openInbox([], { dataset: 'empty' });

  expect(await screen.findByText('Nothing is waiting for you.')).toBeOnTheScreen();
});

test('shows the cached inbox offline', async () => {
  const { device, goOffline, relaunch } = await openInbox();
  await waitForSections(device);
  goOffline();

  relaunch();
  await pressControl('tab', 'Inbox');

  expect(await screen.findByText(TEAM_REVIEW_TITLE)).toBeOnTheScreen();
});

test('shows the same count on Projects and on Project Home', async () => {
  const { device, launch } = await prepareApp({ isInboxCountShown: true });
  launch();
  await waitForSections(device);
  const count = (await screen.findByRole('tab', { name: 'Inbox' })).props.accessibilityValue.text;

  await pressButton('Storefront');

  expect(Number(count)).toBeGreaterThan(0);
  expect(screen.getByLabelText('Inbox')).toHaveTextContent(count);
});

test('sends no more requests for 200 projects than for 20', async () => {
  async function countRequests(projectCount) {
    const { server, device, launch } = await prepareApp({ isInboxCountShown: true });
    generateProjects(server.getOrganizations()[0], projectCount);
    launch();
    await waitForSections(device);
    screen.unmount();
    return server.requests.length;
  }

  expect(await countRequests(200)).toBe(await countRequests(20));
});
