import { act, screen, waitFor, within } from '@testing-library/react-native';
import { advanceRun } from '../../dev/server/pipelines/execution';
import { pressButton, pressControl } from '../support/app';
import { advancePollInterval, openRun, POLL_INTERVAL_MS, prepareRun } from '../support/pipelines';

const SETTLING_INTERVAL_COUNT = 6;
const WORK_ITEM_LINK = 'pipit://dev.azure.com/northwind/Storefront/_workitems/edit/116';
const LOG_TEXT_REQUEST = { pathPattern: 'logs/\\d+' };

async function findLog() {
  return within(await screen.findByTestId('log'));
}

/** Opens the log of the failed run's task, whose output is replaced with `logLines`. */
async function openTaskLog(logLines: string[]) {
  const app = await prepareRun('failed');
  app.run.tasks.find(task => task.result === 'failed').logLines = logLines;
  await app.openFromLink();
  await app.user.press(await screen.findByLabelText('Run unit tests'));
  return { ...app, log: await findLog() };
}

async function openLogOfActiveRun(taskName: string) {
  jest.useFakeTimers({ advanceTimers: true });
  const app = await openRun('running');
  await pressButton(taskName);
  return app;
}

test('opens the log at the error that was pressed in the failure summary', async () => {
  await openRun('failed');

  await pressButton(/SumsLinesBeforeRounding: expected/);

  expect(await (await findLog()).findByText(/SumsLinesBeforeRounding: expected/)).toBeOnTheScreen();
  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
});

test('"Jump to error" steps on to the next error and opens its group', async () => {
  const { log } = await openTaskLog([
    '##[error]First',
    '##[group]Details',
    '##[error]Second',
    '##[endgroup]',
  ]);
  await pressButton('Jump to error');
  expect(log.queryByText('Second')).not.toBeOnTheScreen();

  await pressButton('Jump to error');

  expect(log.getByText('Second')).toBeOnTheScreen();
});

test.each([
  ['Copy log', 'copiedTexts'],
  ['Share log', 'sharedTexts'],
])('"%s" passes on the text without its color codes', async (label, outputName) => {
  const { device } = await openTaskLog(['\u001b[31mFailed\u001b[0m twice']);

  await pressButton('More actions');
  await pressButton(label);

  await waitFor(() =>
    expect(device[outputName]).toEqual([expect.stringContaining('Failed twice')]),
  );
});

test('expands a group when its header is pressed', async () => {
  const { log } = await openTaskLog(['##[group]Details', 'Inside', '##[endgroup]']);

  await pressButton('Details');

  expect(log.getByText('Inside')).toBeOnTheScreen();
});

test('counts search matches and wraps from the first to the last', async () => {
  const { user } = await openTaskLog(['cart 1', 'other', 'Cart 2', 'CART 3']);
  await user.paste(screen.getByLabelText('Search log'), ' cart ');
  await screen.findByText('1 of 3');

  await pressButton('Previous match');

  expect(screen.getByText('3 of 3')).toBeOnTheScreen();
});

test('shows timestamps on request', async () => {
  const { log } = await openTaskLog(['Compiled']);

  await pressButton('More actions');
  await pressControl('switch', 'Show timestamps');

  expect(log.getByText(/^\d\d:\d\d:\d\d Compiled$/)).toBeOnTheScreen();
});

test('loads the end of a log over the size limit, and earlier lines on request', async () => {
  await openTaskLog(Array.from({ length: 100_008 }, () => 'x'));
  expect(screen.getByText('Lines 11–100,010 of 100,010')).toBeOnTheScreen();

  await pressButton('Earlier');

  expect(await screen.findByText('Starting: Run unit tests')).toBeOnTheScreen();
});

test('says that a running task has no log, and shows the log when it arrives', async () => {
  const { run } = await openLogOfActiveRun('Run unit tests');
  await screen.findByText('Still running');

  advanceRun(run, 'Build bundle');
  advancePollInterval();

  expect(await screen.findByText('Starting: Run unit tests')).toBeOnTheScreen();
});

test('appends the lines of a log that has grown, and keeps its groups open', async () => {
  const { run } = await openLogOfActiveRun('Checkout');
  await pressButton('Fetch');

  run.tasks.forEach(task => (task.logLines = [...task.logLines, 'Appended line']));
  advancePollInterval();

  expect(await screen.findByText('Appended line')).toBeOnTheScreen();
  expect(screen.getByText(/Found 412 objects/)).toBeOnTheScreen();
});

test('does not download an unchanged log again', async () => {
  const { server } = await openLogOfActiveRun('Checkout');
  await findLog();

  advancePollInterval();

  await waitFor(() =>
    expect(server.getRequests({ pathPattern: 'logs\\?' }).length).toBeGreaterThan(1),
  );
  expect(server.getRequests(LOG_TEXT_REQUEST)).toHaveLength(1);
});

/** Returns how many requests for the run the next poll interval causes. */
async function countPollRequests({ server, run }) {
  async function countRequests() {
    // A round trip of our own lets the requests that the app has already sent arrive.
    await fetch(`${server.url}/_control/overrides`, { method: 'DELETE' });
    return server.getRequests({ pathPattern: `builds/${run.id}` }).length;
  }

  const initialCount = await countRequests();
  await act(() => jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS));
  return (await countRequests()) - initialCount;
}

/** Lets the last responses, and the refetches that they cause, finish. */
async function waitUntilIdle(app) {
  for (let intervalCount = 0; intervalCount < SETTLING_INTERVAL_COUNT; intervalCount += 1) {
    await countPollRequests(app);
  }
}

test.each([
  ['in the background', ({ services }) => act(() => services.appLifecycle.emitValue(false))],
  [
    'under another screen',
    ({ services }) => act(() => services.urlHandler.emitValue(WORK_ITEM_LINK)),
  ],
  ['once the run has completed', ({ run }) => advanceRun(run)],
])('stops polling %s', async (_condition, applyCondition) => {
  const app = await openLogOfActiveRun('Checkout');
  await findLog();
  expect(await countPollRequests(app)).toBeGreaterThan(0);

  applyCondition(app);
  await waitUntilIdle(app);

  expect(await countPollRequests(app)).toBe(0);
});
