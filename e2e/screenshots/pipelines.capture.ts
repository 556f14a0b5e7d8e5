import { listRuns } from '../../dev/server/pipelines/store';
import { captureContent, captureState } from '../support/capture';
import { clickButton, clickControl, goOffline, openProjectTab, test } from '../support/fixtures';
import { getLogLine, openPipeline, openRun } from '../support/pipelines';

function waitForText(page, text) {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

/** Captures the loading and error states of the screen that `openScreen` opens, then retries. */
async function captureFailedLoad({ page, server }, name, pathPattern, openScreen) {
  const releaseRequests = server.holdRequests({ pathPattern, status: 500 });
  await openScreen();
  await captureState(page, `pipelines/${name}-loading`);
  releaseRequests();
  await waitForText(page, 'Azure DevOps had a problem');
  await captureState(page, `pipelines/${name}-error`);
  await clickButton(page, 'Retry');
}

test('pipeline list', async ({ page, server }) => {
  await captureFailedLoad({ page, server }, 'list', 'definitions', () =>
    openProjectTab(page, 'Pipelines'),
  );
  await waitForText(page, 'All pipelines');
  await captureContent(page, 'pipelines/list-content');
  await clickButton(page, 'Approval for Deploy storefront');
  await waitForText(page, 'Production');
  await captureContent(page, 'pipelines/approval-content');
  await goOffline(page, server);
  await captureState(page, 'pipelines/approval-offline');
  await clickButton(page, 'Close');
  await captureState(page, 'pipelines/list-offline');
});

test('pipeline list without the release scope', async ({ page, server }) => {
  server.addOverride({ pathPattern: 'release/approvals', status: 401 });
  await openProjectTab(page, 'Pipelines');
  await page.getByLabel('Search pipelines').fill('l');
  await waitForText(page, /^Couldn't load release approvals/);
  await captureState(page, 'pipelines/list-partial');
});

test('empty pipeline list', async ({ page }) => {
  await openProjectTab(page, 'Pipelines', 'Loyalty Pilot');
  await waitForText(page, 'no pipelines');
  await captureState(page, 'pipelines/list-empty');
});

test('run list', async ({ page, server }) => {
  await captureFailedLoad({ page, server }, 'runs', 'definitions=', () =>
    openPipeline(page, 'storefront-web CI'),
  );
  await waitForText(page, '!41');
  await captureContent(page, 'pipelines/runs-content');
  await clickButton(page, 'Branch');
  await captureState(page, 'pipelines/runs-branches');
  await clickButton(page, 'Close');
  await clickButton(page, 'Run pipeline');
  await captureState(page, 'pipelines/runs-queue');
  await page.getByRole('textbox', { name: 'Parameters' }).fill('region=west\nstaging');
  await captureState(page, 'pipelines/runs-queue-error');
  await clickButton(page, 'Close');
  await clickButton(page, 'Result');
  await clickControl(page, 'radio', 'Partly succeeded');
  await waitForText(page, 'No runs match');
  await captureState(page, 'pipelines/runs-empty');
  await clickButton(page, 'Clear filters');
  await goOffline(page, server);
  await captureState(page, 'pipelines/runs-offline');
});

test('failed run', async ({ page, server }) => {
  await captureFailedLoad({ page, server }, 'run', 'timeline', () =>
    openRun(page, 'storefront-api CI', '!42'),
  );
  await waitForText(page, 'What failed');
  await captureContent(page, 'pipelines/run-failed');
  await page.getByText('Work items', { exact: true }).scrollIntoViewIfNeeded();
  await captureState(page, 'pipelines/run-failed-stages');
  await clickButton(page, 'Rerun');
  await captureState(page, 'pipelines/run-rerun');
  await clickButton(page, 'Close');
  await goOffline(page, server);
  await captureState(page, 'pipelines/run-offline');
});

for (const [name, pipelineName, rowText, loadedText] of [
  ['running', 'storefront-web CI', 'fix/mini-cart-focus', 'Stages'],
  ['retried', 'storefront-web CI', 'chore/node-22', 'Stages'],
  ['waiting', 'Deploy storefront', '', 'needs approval'],
  ['invalid', 'Infrastructure plan', 'Failed', 'never started'],
  ['classic', 'Nightly catalog feed', '', 'Agent job 1'],
]) {
  test(`${name} run`, async ({ page }) => {
    await openRun(page, pipelineName, rowText);
    await waitForText(page, loadedText);
    await captureContent(page, `pipelines/run-${name}`);
  });
}

test('long names', async ({ page, server }) => {
  const run = listRuns(server.getProject('Storefront')).find(
    ({ templateParameters }) => templateParameters,
  );
  run.definition.name = '结账端到端测试 for every tenant, region and supported browser';
  run.buildNumber = '4.13.0-preview.20260102.17+gift-cards-with-partial-redemption';
  run.sourceBranch = 'refs/heads/users/maya/gift-cards-with-partial-redemption-and-refunds';
  run.triggerInfo = { 'ci.message': 'إصلاح تقريب إجمالي سلة التسوق عند الدفع ببطاقة الهدايا' };
  await openProjectTab(page, 'Pipelines');
  await waitForText(page, 'All pipelines');
  await captureContent(page, 'pipelines/list-long');
  await clickButton(page, run.definition.name);
  await waitForText(page, run.buildNumber);
  await captureContent(page, 'pipelines/runs-long');
  await clickButton(page, `#${run.buildNumber}`);
  await waitForText(page, 'What failed');
  await captureContent(page, 'pipelines/run-long');
});

test('job log', async ({ page, server }) => {
  await openRun(page, 'storefront-api CI', '!42');
  await captureFailedLoad({ page, server }, 'log', 'logs/', () =>
    clickButton(page, 'Full job log'),
  );
  await getLogLine(page, 'Agent name').waitFor();
  await captureContent(page, 'pipelines/log-content');
  await clickButton(page, 'Jump to error');
  await captureState(page, 'pipelines/log-jump');
  await page.getByLabel('Search log').fill('reject');
  await page.getByLabel('Next match').waitFor();
  await captureContent(page, 'pipelines/log-search');
  await clickButton(page, 'More actions');
  await clickControl(page, 'switch', 'Wrap lines');
  await clickControl(page, 'switch', 'Show timestamps');
  await captureState(page, 'pipelines/log-options');
  await clickButton(page, 'Close');
  await goOffline(page, server);
  await captureState(page, 'pipelines/log-offline');
});

test('log of a running task', async ({ page }) => {
  await openRun(page, 'storefront-web CI', 'fix/mini-cart-focus');
  await clickButton(page, 'Run unit tests');
  await captureState(page, 'pipelines/log-pending');
});

test.describe('large dataset', () => {
  test.use({ dataset: 'large' });

  test('log over the size limit', async ({ page }) => {
    await openRun(page, 'Full catalog export');
    await clickButton(page, 'Full job log');
    await clickButton(page, 'Jump to error');
    await getLogLine(page, 'No space left').waitFor();
    await captureState(page, 'pipelines/log-range');
  });
});
