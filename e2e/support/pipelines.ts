import { clickButton, openProjectTab } from './fixtures';

export async function openPipeline(page, pipelineName) {
  await openProjectTab(page, 'Pipelines');
  await clickButton(page, pipelineName);
}

/** Opens the pipeline's newest run whose row contains `rowText`. */
export async function openRun(page, pipelineName, rowText = '') {
  await openPipeline(page, pipelineName);
  await page
    .getByTestId('run-list')
    .getByRole('button')
    .filter({ hasText: rowText })
    .first()
    .click();
}

export function getLogLine(page, text) {
  return page.getByTestId('code-line').filter({ hasText: text });
}
