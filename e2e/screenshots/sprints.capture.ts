import { openSprint, openSprintList } from '../support/boards';
import { captureContent, captureState } from '../support/capture';
import { clickButton, clickControl, goOffline, test } from '../support/fixtures';

function waitForBurndown(page) {
  return page.getByRole('img', { name: /^Burndown chart/ }).waitFor();
}

test('current sprint', async ({ page, server }) => {
  await openSprintList(page);
  await page.getByText('Items done').waitFor();
  await captureContent(page, 'sprints/list-content');
  await clickButton(page, 'Sprint 24');
  await waitForBurndown(page);
  await captureContent(page, 'sprints/overview-content');
  await page.mouse.wheel(0, 900);
  await captureState(page, 'sprints/overview-items');
  await goOffline(page, server);
  await captureState(page, 'sprints/overview-offline');
});

test('stand-up', async ({ page }) => {
  await openSprint(page, 'Sprint 24');
  await clickControl(page, 'tab', 'Stand-up');
  await page.getByText('Over capacity').waitFor();
  await captureContent(page, 'sprints/stand-up-content');
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 1400);
  await captureState(page, 'sprints/stand-up-blocked');
  await page.getByRole('button', { name: /^Remaining work of #124/ }).click();
  await captureState(page, 'sprints/remaining-work-sheet');
});

test('past sprint', async ({ page }) => {
  await openSprint(page, 'Sprint 23');
  await waitForBurndown(page);
  await captureState(page, 'sprints/overview-past');
});

test('sprint with no remaining work', async ({ page }) => {
  await openSprint(page, 'Sprint 24', 'Developer Docs');
  await waitForBurndown(page);
  await captureState(page, 'sprints/overview-item-count');
});

test('sprint loading, error and empty', async ({ page, server }) => {
  await openSprintList(page);
  await page.getByText('Items done').waitFor();
  const releaseRequests = server.holdRequests({ pathPattern: '/wiql', status: 500 });
  await clickButton(page, 'Sprint 27');
  await captureState(page, 'sprints/overview-loading');
  releaseRequests();
  await captureState(page, 'sprints/overview-error');
  await clickButton(page, 'Retry');
  await page.getByText('Nothing is planned for this sprint.').waitFor();
  await captureState(page, 'sprints/overview-empty');
});
