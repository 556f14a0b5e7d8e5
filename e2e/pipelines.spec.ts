import { listRuns } from '../dev/server/pipelines/store';
import { clickButton, expect, test } from './support/fixtures';
import { getLogLine, openRun } from './support/pipelines';

const MAX_MOUNTED_ROW_COUNT = 150;

function setTaskOutput(server, taskName, logLines) {
  listRuns(server.getProject('Storefront'))
    .flatMap(run => run.tasks)
    .filter(task => task.name === taskName)
    .forEach(task => (task.logLines = logLines));
}

function createLines(lineCount) {
  return Array.from({ length: lineCount }, (_, index) => `Output ${index + 1}.`);
}

test('"Jump to error" brings the first error line into the viewport', async ({ page, server }) => {
  setTaskOutput(server, 'Checkout', createLines(500));
  await openRun(page, 'storefront-api CI', '!42');
  await clickButton(page, 'Full job log');

  await clickButton(page, 'Jump to error');

  await expect(getLogLine(page, 'RoundsHalfCentUp: expected')).toBeInViewport({ ratio: 1 });
});

test("keeps the reader's position when the log grows", async ({ page, server }) => {
  setTaskOutput(server, 'Checkout', createLines(500));
  await openRun(page, 'storefront-web CI', 'fix/mini-cart-focus');
  await clickButton(page, 'Checkout');
  await getLogLine(page, 'Output 1.').hover();
  await page.mouse.wheel(0, 4000);
  await expect(getLogLine(page, 'Output 215.')).toBeInViewport();

  setTaskOutput(server, 'Checkout', [...createLines(900), '##[error]Appended']);

  await expect(page.getByText('1 error')).toBeVisible();
  await expect(getLogLine(page, 'Output 215.')).toBeInViewport();
});

test('finds text at the end of a 1 MB line', async ({ page, server }) => {
  setTaskOutput(server, 'Checkout', [`${'x'.repeat(1_000_000)} checksum`]);
  await openRun(page, 'storefront-api CI', '!42');
  await clickButton(page, 'Checkout');

  await page.getByLabel('Search log').fill('checksum');

  await expect(getLogLine(page, 'checksum')).toBeInViewport();
});

test.describe('large dataset', () => {
  test.use({ dataset: 'large' });

  // The fake generates each area's data on first use, which would count against the first action.
  test.beforeEach(({ server }) => {
    server.addOverride({ pathPattern: '_apis/(wit|git)/', status: 403 });
    listRuns(server.getProject('Storefront'));
  });

  test('opens a 100,000-line log at its error with few rows mounted', async ({ page }) => {
    await openRun(page, 'Full catalog export');

    await clickButton(page, 'No space left on device');

    await expect(getLogLine(page, 'No space left on device')).toBeInViewport();
    expect(await page.getByTestId('code-line').count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
  });

  test('scrolls a timeline of 2,750 records with few rows mounted', async ({ page }) => {
    await openRun(page, 'Tenant matrix');
    await clickButton(page, 'Tenant 1');

    await expect(async () => {
      await page.mouse.wheel(0, 10_000);
      await expect(page.getByText('Tenant 125')).toBeInViewport({ timeout: 1000 });
    }).toPass();

    expect(await page.getByTestId('timeline-row').count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT / 2);
  });
});
