import { listRuns } from '../dev/server/pipelines/store';
import { openSprintList } from './support/boards';
import {
  clickButton,
  clickControl,
  expect,
  goBack,
  goOffline,
  goOnline,
  openProjectTab,
  signIn,
  test,
} from './support/fixtures';
import { getLogLine } from './support/pipelines';

const PHOTO_PATH = 'dev/server/fixtures/workItems/attachments/cart-total.png';

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

function getTextbox(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

async function openInboxEntry(page, title) {
  await signIn(page);
  await clickControl(page, 'tab', 'Inbox');
  await clickButton(page, title);
}

test('opens a failed run from a link, shows the cause and retries it', async ({ page, server }) => {
  const errorText = 'RoundsHalfCentUp: expected 10.01';
  const run = listRuns(server.getProject('Storefront')).find(
    ({ sourceBranch }) => sourceBranch === 'refs/pull/42/merge',
  );
  await signIn(page);

  await page
    .getByRole('searchbox')
    .fill(`https://dev.azure.com/northwind/Storefront/_build/results?buildId=${run.id}`);
  await page.getByRole('button', { name: errorText }).click();
  await expect(getLogLine(page, errorText)).toBeInViewport();

  await goBack(page);
  await clickButton(page, 'Retry failed jobs');
  await clickButton(page, 'Retry jobs');

  await expect(page.getByTestId('run-status')).toHaveText('Running');
});

test('approves a deployment from the Inbox', async ({ page }) => {
  await openInboxEntry(page, 'Deploy storefront');

  await clickButton(page, 'Approve');

  await expect(page.getByText('You approved Deploy storefront')).toBeVisible();
  await expect(getButton(page, 'Deploy storefront')).toBeHidden();
});

test('reviews a pull request with a line comment and completes it', async ({ page }) => {
  const title = 'Refund part of a payment';
  await openInboxEntry(page, title);

  await clickControl(page, 'tab', 'Files');
  await clickButton(page, 'refunds.go');
  await page.getByRole('button', { name: 'Added line 12:' }).click();
  await getTextbox(page, 'Comment').fill('Should this refuse zero?');
  await clickButton(page, 'Send');
  await expect(getTextbox(page, 'Comment')).toBeHidden();
  await expect(page.getByText('Should this refuse zero?')).toBeInViewport();

  await goBack(page);
  await clickButton(page, 'Vote');
  await clickControl(page, 'radio', 'Approve');
  await expect(getButton(page, 'Vote')).toContainText('Approved');
  await clickButton(page, 'Complete');
  await clickButton(page, 'Complete merge');
  await expect(page.getByText('Completed', { exact: true })).toBeVisible();

  await goBack(page);
  await expect(page.getByRole('heading', { name: 'To review' })).toBeVisible();
  await expect(getButton(page, title)).toBeHidden();
});

test("updates a person's remaining work during a stand-up", async ({ page }) => {
  await openSprintList(page);
  await clickButton(page, 'Stand-up');

  await clickButton(page, 'Remaining work of #117: 1.5 h');
  await getTextbox(page, 'Hours').fill('0.5');
  await clickButton(page, 'Save');

  await expect(page.getByText('3 open items · 0.5 h left')).toBeVisible();
});

test('files a bug with a photo', async ({ page }) => {
  const title = 'Cart total overlaps the button';
  await openProjectTab(page, 'Work');

  await clickButton(page, 'New work item');
  await clickButton(page, 'Type');
  await clickControl(page, 'radio', 'Bug');
  await expect(getButton(page, 'Close')).toBeHidden();
  await getTextbox(page, 'Title').fill(title);
  await clickButton(page, 'Save');

  await clickButton(page, 'Add attachment');
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Camera');
  await (await fileChooser).setFiles(PHOTO_PATH);
  await expect(getButton(page, 'cart-total.png')).toBeVisible();

  await goBack(page);
  await expect(getButton(page, title)).toBeInViewport();
});

test('shows the Inbox of the account that was switched to', async ({ page }) => {
  await signIn(page);
  await clickButton(page, 'Switch organization');
  await clickButton(page, 'Add account');
  await signIn(page, { organization: 'fabrikam', token: 'dev-token-fabrikam' });
  await expect(getButton(page, 'Fleet Tracker')).toBeVisible();

  await clickButton(page, 'Switch organization');
  await clickControl(page, 'radio', 'northwind, Maya Okafor');
  await expect(getButton(page, 'Storefront')).toBeVisible();
  await clickControl(page, 'tab', 'Inbox');

  await expect(getButton(page, 'Deploy storefront')).toBeVisible();
});

test('sends a comment written offline after reconnecting', async ({ page, server }) => {
  const title = 'Pay with a gift card at checkout';
  await openProjectTab(page, 'Work');
  await expect(getButton(page, title)).toBeVisible();

  await goOffline(page, server);
  await clickButton(page, title);
  await getTextbox(page, 'Comment').fill('Checked on staging.');
  await expect(getButton(page, 'Send')).toBeDisabled();

  await goOnline(page, server);
  await clickButton(page, 'Send');

  await expect(getTextbox(page, 'Comment')).toHaveValue('');
  await expect(page.getByText('Checked on staging.')).toBeVisible();
});
