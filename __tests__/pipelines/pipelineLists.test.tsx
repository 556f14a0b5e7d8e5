import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchApp, prepareApp, pressButton, pressControl } from '../support/app';
import { waitForRunStatus } from '../support/pipelines';

async function openPipelines() {
  const app = await launchApp({ tab: 'pipelines' });
  await screen.findByRole('searchbox', { name: 'Search pipelines' });
  return app;
}

async function openRunList() {
  const app = await openPipelines();
  await pressButton('storefront-web CI');
  await screen.findByTestId('run-list');
  return app;
}

test('loads the recent results of all pipelines with one request', async () => {
  const { server } = await openPipelines();

  await screen.findAllByHintText(/Recent runs that failed: 1 of 8/);

  expect(server.getRequests({ method: 'GET', pathPattern: 'maxBuildsPerDefinition' })).toHaveLength(
    1,
  );
  expect(server.getRequests({ pathPattern: 'definitions=' })).toHaveLength(0);
});

test.each([
  [' LOAD  test', 'Never run'],
  ['legacy', 'Disabled'],
])('finds the pipeline "%s" and marks it "%s"', async (searchText, label) => {
  const { user } = await openPipelines();

  await user.paste(screen.getByRole('searchbox', { name: 'Search pipelines' }), searchText);

  expect(await screen.findByText(label)).toBeOnTheScreen();
  expect(screen.queryByText('storefront-web CI')).not.toBeOnTheScreen();
});

test('lists pipelines and YAML approvals when the token lacks the release scope', async () => {
  const { server, launch } = await prepareApp({ tab: 'pipelines' });
  server.addOverride({ pathPattern: 'release/approvals', status: 401 });

  launch();

  expect(await screen.findByText(/needs a token with the Release/)).toBeOnTheScreen();
  expect(await screen.findByLabelText('Approval for Deploy storefront')).toBeOnTheScreen();
  expect(screen.getByText('storefront-web CI')).toBeOnTheScreen();
});

test("rejects a release that waits for the user's group, with a comment", async () => {
  const { user, waitForRequest } = await openPipelines();
  await pressButton('Approval for Catalog feed');

  await pressControl('tab', 'Reject');
  await user.paste(screen.getByLabelText('Comment'), ' Prices are stale\n');
  await pressButton('Reject');

  const request = await waitForRequest({ method: 'PATCH', pathPattern: 'release/approvals' });
  expect(request.body).toEqual({ status: 'rejected', comments: 'Prices are stale' });
  await waitFor(() => expect(screen.queryByText('Catalog feed')).not.toBeOnTheScreen());
});

test('keeps an unsent approval comment across a restart', async () => {
  const { user, relaunch } = await openPipelines();
  await pressButton('Approval for Deploy storefront');
  await user.paste(await screen.findByLabelText('Comment'), 'Test order placed');

  relaunch();
  await pressButton('Approval for Deploy storefront');

  expect(await screen.findByLabelText('Comment')).toHaveDisplayValue('Test order placed');
});

test('requests the next page of runs at the end of the list', async () => {
  const { waitForRequest } = await openRunList();

  fireEvent(screen.getByTestId('run-list'), 'endReached');

  const request = await waitForRequest({ pathPattern: 'build/builds.*continuationToken' });
  expect(request.url).toContain('queryOrder=queueTimeDescending');
});

test('remembers the result filter across a restart', async () => {
  const { relaunch } = await openRunList();
  await pressButton('Result');
  await pressControl('radio', 'Canceled');

  relaunch();
  await pressButton('storefront-web CI');

  expect(await screen.findByRole('button', { name: /^#/ })).toHaveAccessibilityValue({
    text: 'Canceled',
  });
});

test("filters runs by a pull request's branch", async () => {
  await openRunList();

  await pressButton('Branch');
  await pressControl('radio', '!41');

  await waitFor(() => expect(screen.queryAllByLabelText(/^#/)).toHaveLength(1));
  expect(screen.getByLabelText(/^#/)).toHaveTextContent(/!41/);
});

test('runs a pipeline on a chosen branch and opens the run', async () => {
  await openRunList();
  await pressButton('Run pipeline');

  fireEvent.press(await screen.findByRole('button', { name: 'Branch', value: { text: 'main' } }));
  await pressControl('radio', 'feature/wishlist-sharing');
  await pressButton('Start run');

  await waitForRunStatus('Queued');
  expect(screen.getByText('feature/wishlist-sharing')).toBeOnTheScreen();
});

test('names the missing parameter when a run cannot be queued', async () => {
  await openPipelines();
  await pressButton('Checkout end-to-end');

  await pressButton('Run pipeline');
  await pressButton('Start run');

  expect(await screen.findByText(/'environment' parameter must be provided/)).toBeOnTheScreen();
});

test('runs a pipeline with the typed parameters', async () => {
  const { user, waitForRequest } = await openPipelines();
  await pressButton('Checkout end-to-end');
  await pressButton('Run pipeline');

  await user.paste(await screen.findByLabelText('Parameters'), 'environment=staging');
  await pressButton('Start run');

  const { body } = await waitForRequest({ method: 'POST', pathPattern: '/builds' });
  expect(body.templateParameters).toEqual({ environment: 'staging' });
});
