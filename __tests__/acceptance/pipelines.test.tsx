import { screen, waitFor, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { listRuns } from '../../dev/server/pipelines/store';
import { pressButton } from '../support/app';
import { prepareRun, waitForRunStatus } from '../support/pipelines';

test('a run shows cancelling, then canceled, and Rerun creates a later run', async () => {
  const { run, openFromList } = await prepareRun('running');
  await openFromList();
  await screen.findByText('Stages');

  await pressButton('Cancel run');
  await pressButton('Cancel this run');
  await waitForRunStatus('Cancelling');
  await waitForRunStatus('Canceled');
  await pressButton('Rerun');
  await pressButton('Start new run');

  await waitForRunStatus('Queued');
  const [newRun] = listRuns(run.definition.project);
  expect(screen.getByText(`#${newRun.buildNumber}`)).toBeOnTheScreen();
  expect(newRun.id).toBeGreaterThan(run.id);
  expect(newRun.sourceBranch).toBe(run.sourceBranch);
});

test('"Jump to error" scrolls a job log to its first error line', async () => {
  const { openFromList } = await prepareRun('failed');
  await openFromList();
  await pressButton('Full job log');
  const log = within(await screen.findByTestId('log'));
  expect(log.queryByText(/RoundsHalfCentUp: expected/)).not.toBeOnTheScreen();
  ScrollView.prototype.scrollTo.mockClear();

  await pressButton('Jump to error');

  expect(await log.findByText(/RoundsHalfCentUp: expected/)).toBeOnTheScreen();
  expect(screen.getByText('1 of 3')).toBeOnTheScreen();
  await waitFor(() => expect(ScrollView.prototype.scrollTo).toHaveBeenCalled());
});
