import { act, screen, waitFor } from '@testing-library/react-native';
import { listRuns } from '../../dev/server/pipelines/store';
import { openProjectTab, prepareApp, pressButton } from './app';

export const POLL_INTERVAL_MS = 5000;

const RUN_PREDICATES = {
  running: run => run.status === 'inProgress' && !run.approval,
  failed: run => run.sourceBranch === 'refs/pull/42/merge',
  waiting: run => run.approval?.status === 'pending',
  retried: run => run.previousAttempts.length > 0,
  invalid: run => run.validationError,
  parameterized: run => run.templateParameters,
};

/** Prepares the app and finds a demo run, which a test can change before opening it. */
export async function prepareRun(kind: keyof typeof RUN_PREDICATES) {
  const app = await prepareApp();
  const run = listRuns(app.server.getProject('Storefront')).find(RUN_PREDICATES[kind]);

  async function openFromLink() {
    app.launch();
    const link = `https://dev.azure.com/northwind/${run.definition.project.id}/_build/results?buildId=${run.id}`;
    await app.user.paste(await screen.findByLabelText('Search projects'), link);
  }

  async function openFromList() {
    app.launch();
    await openProjectTab('Pipelines');
    await app.user.press(await screen.findByLabelText(run.definition.name));
    await pressButton(`#${run.buildNumber}`);
  }

  return { ...app, run, openFromLink, openFromList };
}

export async function openRun(kind: keyof typeof RUN_PREDICATES) {
  const app = await prepareRun(kind);
  await app.openFromLink();
  return app;
}

export function waitForRunStatus(label: string) {
  return waitFor(() => expect(screen.queryByTestId('run-status')).toHaveTextContent(label));
}

/** Requires `jest.useFakeTimers({ advanceTimers: true })`. */
export function advancePollInterval() {
  act(() => jest.advanceTimersByTime(POLL_INTERVAL_MS));
}
