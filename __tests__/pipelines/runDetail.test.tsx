import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { advanceRun } from '../../dev/server/pipelines/execution';
import { pressButton } from '../support/app';
import { advancePollInterval, openRun, prepareRun, waitForRunStatus } from '../support/pipelines';

const FIRST_ERROR = /RoundsHalfCentUp: expected 10.01/;

test("shows the list's row as the header before any response", async () => {
  const { server, run, openFromList } = await prepareRun('failed');
  server.holdRequests({ pathPattern: `builds/${run.id}` });

  await openFromList();

  expect(screen.getByRole('heading', { name: run.triggerInfo['pr.title'] })).toBeOnTheScreen();
});

test("titles a manual run with its commit's subject", async () => {
  const { run } = await openRun('parameterized');

  const [subject] = run.definition.repository.commits.get(run.sourceVersion).message.split('\n');
  expect(await screen.findByRole('heading', { name: subject })).toBeOnTheScreen();
});

test("opens a run's commit with its message before any response", async () => {
  const { server, user } = await openRun('failed');
  server.holdRequests({ pathPattern: '/commits/' });
  await screen.findByText('Commits');
  const [commitRow] = screen.getAllByHintText(/ · .* ago$/);
  const subject = commitRow.props.accessibilityLabel;

  await user.press(commitRow);

  await screen.findByText('Changed files');
  expect(screen.getByText(subject)).toBeOnTheScreen();
});

test('summarizes a failure with its errors, failed tests and commits', async () => {
  await openRun('failed');

  expect(await screen.findByText(FIRST_ERROR)).toBeOnTheScreen();
  expect(await screen.findByText(/Expected: 59.97/)).toBeOnTheScreen();
  expect(await screen.findByText('Commits')).toBeOnTheScreen();
});

test('shows the errors and stages when tests and commits fail to load', async () => {
  const { server, openFromLink } = await prepareRun('failed');
  server.addOverride({ pathPattern: 'test/runs|/changes', status: 500 });

  await openFromLink();

  expect(await screen.findByText(/^Couldn't load test results/)).toBeOnTheScreen();
  expect(await screen.findByText(/^Couldn't load commits/)).toBeOnTheScreen();
  expect(await screen.findByText(FIRST_ERROR)).toBeOnTheScreen();
  expect(screen.getByText('Stages')).toBeOnTheScreen();
});

test("lists the run's work items", async () => {
  await openRun('failed');

  expect(await screen.findByText('#102')).toBeOnTheScreen();
});

test("copies the run's web link", async () => {
  const { device, run } = await openRun('failed');
  await waitForRunStatus('Failed');

  await pressButton('More actions');
  await pressButton('Copy link');

  await waitFor(() =>
    expect(device.copiedTexts).toEqual([
      `https://dev.azure.com/northwind/Storefront/_build/results?buildId=${run.id}`,
    ]),
  );
});

test('shows the validation error of a run that never started', async () => {
  await openRun('invalid');

  expect(await screen.findByText(/Unexpected value 'enviroment'/)).toBeOnTheScreen();
  expect(screen.queryByText('Retry failed jobs')).not.toBeOnTheScreen();
});

test('opens the failure of an earlier attempt', async () => {
  await openRun('retried');

  await pressButton('Verify');
  await pressButton('Lint and types');
  await pressButton('Attempt 1');

  expect(await screen.findByText('Git fetch failed with exit code: 128')).toBeOnTheScreen();
});

test("reruns the branch's latest commit with the run's parameters", async () => {
  const { run, waitForRequest } = await openRun('parameterized');

  await pressButton('Rerun');
  await pressButton('Start new run');

  expect((await waitForRequest({ method: 'POST', pathPattern: 'build/builds' })).body).toEqual({
    definition: { id: run.definition.id },
    sourceBranch: 'refs/heads/feature/gift-cards',
    parameters: '{"system.debug":"false"}',
    templateParameters: { environment: 'staging' },
  });
});

test('retries the failed jobs once after a double tap', async () => {
  const { server } = await openRun('failed');
  await pressButton('Retry failed jobs');
  const confirmButton = await screen.findByRole('button', { name: 'Retry jobs' });

  fireEvent.press(confirmButton);
  fireEvent.press(confirmButton);

  await waitForRunStatus('Running');
  expect(server.getRequests({ method: 'PATCH' })).toHaveLength(1);
});

test('approves a waiting stage from its run', async () => {
  const { run } = await openRun('waiting');
  await screen.findByText('Production needs approval');

  await pressButton('Approve or reject');
  await pressButton('Approve');

  await waitFor(() =>
    expect(screen.queryByText('Production needs approval')).not.toBeOnTheScreen(),
  );
  expect(run.approval.status).toBe('approved');
});

test('reloads a timeline that was answered just before the run completed', async () => {
  jest.useFakeTimers({ advanceTimers: true });
  const { server, run } = await openRun('running');
  await screen.findByText('Stages');
  server.addOverride({ pathPattern: 'timeline', body: { records: [] }, count: 1 });

  advanceRun(run);
  advancePollInterval();

  expect(
    await screen.findByRole('button', { name: 'Package', value: { text: 'Succeeded' } }),
  ).toBeOnTheScreen();
});
