import { captureContent, captureState } from '../support/capture';
import { clickButton, clickControl, goOffline, signIn, test } from '../support/fixtures';

const INBOX_REQUESTS = { pathPattern: '/approvals|/pullrequests|/builds|/wiql' };

test('project list', async ({ page, server }) => {
  await signIn(page);
  await clickButton(page, 'Storefront');
  await page.getByLabel(/back$/i).click();
  await captureContent(page, 'projects/list-content');
  await page.getByRole('searchbox').pressSequentially('#102');
  await captureState(page, 'projects/list-link');
  await page.getByRole('searchbox').fill('billing');
  await captureState(page, 'projects/list-empty');
  await clickButton(page, 'Show all projects');
  await goOffline(page, server);
  await captureState(page, 'projects/list-offline');
});

test('project list loading and error', async ({ page, server }) => {
  const releaseRequests = server.holdRequests({ pathPattern: '/projects.*top=1000', status: 500 });
  await signIn(page);
  await captureState(page, 'projects/list-loading');
  releaseRequests();
  await captureState(page, 'projects/list-error');
});

test('inbox', async ({ page, server }) => {
  const releaseRequests = server.holdRequests(INBOX_REQUESTS);
  await signIn(page);
  await clickControl(page, 'tab', 'Inbox');
  await captureState(page, 'inbox/list-loading');
  releaseRequests();
  await page.getByText('Refund part of a payment').waitFor();
  await captureContent(page, 'inbox/list-content');
  await goOffline(page, server);
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 760);
  await captureState(page, 'inbox/list-offline');
});

test('inbox error and empty', async ({ page, server }) => {
  server.addOverride({ ...INBOX_REQUESTS, status: 500 });
  await signIn(page);
  await clickControl(page, 'tab', 'Inbox');
  await page.getByText('To review').waitFor({ state: 'hidden' });
  await captureState(page, 'inbox/list-error');
  server.resetDataset('empty');
  await clickButton(page, 'Retry');
  await page.getByText('Nothing is waiting for you.').waitFor();
  await captureState(page, 'inbox/list-empty');
});
