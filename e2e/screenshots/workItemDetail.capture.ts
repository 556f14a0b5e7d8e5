import { getPerson } from '../../dev/server/core/people';
import { getWorkItemStore } from '../../dev/server/workItems/store';
import { saveRevision } from '../../dev/server/workItems/workItem';
import { captureContent, captureState } from '../support/capture';
import { clickButton, goOffline, openProjectTab, signIn, test } from '../support/fixtures';

const STORY_ID = 101;
const BUG_ID = 102;
const MARKDOWN_STORY_ID = 103;
const TASK_ID = 116;
const ITEM_READ = { method: 'GET', pathPattern: 'workitems/\\d+\\?' };

function getServerWorkItem(server, id) {
  return getWorkItemStore(server.getOrganizations()[0]).get(id);
}

async function openWorkItem(page, id) {
  await signIn(page);
  await page.getByRole('searchbox').fill(`#${id}`);
  await page.getByRole('heading', { name: 'Discussion' }).waitFor();
  await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
}

function scrollToSection(page, name) {
  return page.getByRole('heading', { name, exact: true }).evaluate(heading => {
    heading.style.scrollMarginTop = '16px';
    heading.scrollIntoView();
  });
}

async function captureSheet(page, title, name) {
  await page.getByRole('heading', { name: title, exact: true }).waitFor();
  await captureState(page, `workItemDetail/${name}`);
}

async function closeSheet(page) {
  await clickButton(page, 'Close');
  await page.getByRole('button', { name: 'Close', exact: true }).waitFor({ state: 'hidden' });
}

test('story', async ({ page, server }) => {
  await openWorkItem(page, STORY_ID);
  await captureContent(page, 'workItemDetail/story-content');
  await scrollToSection(page, 'Attachments');
  await captureState(page, 'workItemDetail/story-links');
  await scrollToSection(page, 'Discussion');
  await captureState(page, 'workItemDetail/story-discussion');
  await page.getByLabel('Comment', { exact: true }).pressSequentially('Thanks @');
  await page.getByRole('button', { name: 'Mention Daniel Reyes' }).waitFor();
  await captureState(page, 'workItemDetail/composer-mention');
  await clickButton(page, 'Mention Daniel Reyes');
  server.addOverride({ method: 'POST', pathPattern: '/comments', status: 500 });
  await clickButton(page, 'Send');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureState(page, 'workItemDetail/composer-error');
});

test('bug', async ({ page, server }) => {
  await openWorkItem(page, BUG_ID);
  await captureState(page, 'workItemDetail/bug-content');
  await scrollToSection(page, 'Discussion');
  await captureState(page, 'workItemDetail/bug-discussion');
  await goOffline(page, server);
  await scrollToSection(page, 'Links');
  await captureState(page, 'workItemDetail/bug-offline');
});

test('Markdown description and long text', async ({ page, server }) => {
  const fields = {
    'System.Title':
      'Filter search results by brand, size and price 按品牌、尺码和价格筛选搜索结果 تصفية نتائج البحث حسب العلامة التجارية',
  };
  saveRevision(getServerWorkItem(server, MARKDOWN_STORY_ID), { fields }, getPerson('wei'));
  await openWorkItem(page, MARKDOWN_STORY_ID);
  await captureContent(page, 'workItemDetail/longTitle-content');
  await scrollToSection(page, 'Description');
  await captureState(page, 'workItemDetail/markdown-content');
});

test('loading, error and offline', async ({ page, server }) => {
  await openProjectTab(page, 'Work');
  const releaseRequests = server.holdRequests({ ...ITEM_READ, status: 500 });
  await clickButton(page, 'Pay with a gift card at checkout');
  await captureState(page, 'workItemDetail/item-loading');
  releaseRequests();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureState(page, 'workItemDetail/item-error');
  await goOffline(page, server);
  await clickButton(page, 'Retry');
  await captureState(page, 'workItemDetail/item-offline');
});

test('attachments', async ({ page, server }) => {
  await openWorkItem(page, TASK_ID);
  await captureState(page, 'workItemDetail/item-empty');
  await clickButton(page, 'Add attachment');
  await captureSheet(page, 'Add attachment', 'attachmentSource-content');
  const releaseUpload = server.holdRequests({ pathPattern: '/attachments', status: 500 });
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Files');
  await (await fileChooser).setFiles('dev/server/fixtures/workItems/attachments/cart-total.png');
  await captureState(page, 'workItemDetail/upload-loading');
  releaseUpload();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureState(page, 'workItemDetail/upload-error');
});

test('denied camera access', async ({ page }) => {
  await page.goto(`${page.url()}&denyAccess`);
  await openWorkItem(page, TASK_ID);
  await clickButton(page, 'Add attachment');
  await clickButton(page, 'Camera');
  await captureSheet(page, "Pipit can't use the camera", 'accessDenied-content');
});

test('removal', async ({ page }) => {
  await openWorkItem(page, BUG_ID);
  await clickButton(page, 'Remove a link');
  await captureSheet(page, 'Remove a link', 'removal-content');
  await clickButton(page, 'Related #101');
  await captureSheet(page, 'Remove “Related #101”?', 'removalConfirmation-content');
});

test('toast after a deletion', async ({ page }) => {
  await openWorkItem(page, TASK_ID);
  await clickButton(page, 'More actions');
  await clickButton(page, 'Delete');
  await page.getByText(/recycle bin/).waitFor();
  await clickButton(page, 'Delete');
  await page.getByText('Task 116 deleted').waitFor();
  await captureState(page, 'workItemDetail/deletion-toast');
});

test('pickers', async ({ page }) => {
  await openWorkItem(page, TASK_ID);
  await clickButton(page, 'Assignee: Maya Okafor');
  await captureSheet(page, 'Assignee', 'assignee-content');
  await closeSheet(page);
  await clickButton(page, 'Add link');
  await captureSheet(page, 'Add link', 'linkType-content');
  await clickButton(page, 'Link a related item');
  await captureSheet(page, 'Link a related item', 'linkTarget-content');
});

test('menus and history', async ({ page, server }) => {
  await openWorkItem(page, STORY_ID);
  await clickButton(page, 'Comment actions');
  await clickButton(page, 'Edit comment');
  await captureSheet(page, 'Edit comment', 'commentEdit-content');
  await closeSheet(page);
  await clickButton(page, 'More actions');
  await captureSheet(page, 'User Story 101', 'menu-content');
  await clickButton(page, 'Delete');
  await captureSheet(page, 'Delete User Story 101?', 'delete-content');
  await closeSheet(page);
  await clickButton(page, 'More actions');
  const releaseRequests = server.holdRequests({ pathPattern: '/updates', status: 500 });
  await clickButton(page, 'History');
  await captureState(page, 'workItemDetail/history-loading');
  releaseRequests();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureState(page, 'workItemDetail/history-error');
  await clickButton(page, 'Retry');
  await page.getByText('Created this item').waitFor();
  await captureContent(page, 'workItemDetail/history-content');
});
