import { getWorkItemStore } from '../../dev/server/workItems/store';
import { getCard, liftCard } from '../support/boards';
import { captureContent, captureState } from '../support/capture';
import { clickButton, clickControl, goOffline, openProjectTab, test } from '../support/fixtures';

const CARD_TITLE = 'Email a gift card on a chosen date';

function scrollToColumn(page, name) {
  return page
    .getByTestId(`board-column-${name}`)
    .evaluate(column => column.parentElement.parentElement.scroll(column.offsetLeft - 12, 0));
}

test('board', async ({ page, server }) => {
  await openProjectTab(page, 'Boards');
  await getCard(page, 'New', CARD_TITLE).waitFor();
  await captureContent(page, 'boards/board-content');
  await scrollToColumn(page, 'Active');
  await captureState(page, 'boards/board-lanes');
  await scrollToColumn(page, 'Review · Doing');
  await goOffline(page, server);
  await captureState(page, 'boards/board-offline');
});

test('board drag', async ({ page }) => {
  await openProjectTab(page, 'Boards');
  const { x, y } = await liftCard(page, 'New', CARD_TITLE);
  await page.getByTestId('board-columns').evaluate(columns => (columns.scrollLeft = 190));
  await page.mouse.move(x + 30, y + 150, { steps: 5 });
  await captureState(page, 'boards/board-drag');
});

test('board sheets', async ({ page }) => {
  await openProjectTab(page, 'Boards');
  await clickButton(page, 'Actions for #102');
  await captureState(page, 'boards/card-menu');
  await clickButton(page, 'Move to column');
  await page.getByRole('radio', { name: 'Closed' }).waitFor();
  await captureState(page, 'boards/column-sheet');
  await clickButton(page, 'Close');
  await clickButton(page, 'Actions for #102');
  await clickButton(page, 'Move to sprint');
  await page.getByRole('radio', { name: 'Backlog' }).waitFor();
  await captureState(page, 'boards/sprint-sheet');
  await clickButton(page, 'Close');
  await clickButton(page, 'Assignee');
  await captureState(page, 'boards/assignee-filter');
});

test('board loading and error', async ({ page, server }) => {
  const releaseRequests = server.holdRequests({ pathPattern: '/work/boards/', status: 500 });
  await openProjectTab(page, 'Boards');
  await captureState(page, 'boards/board-loading');
  releaseRequests();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureState(page, 'boards/board-error');
  await clickButton(page, 'Team: Storefront Team');
  await clickControl(page, 'radio', 'Design Guild');
  await page.getByText('This team has no board or sprints yet.').waitFor();
  await captureState(page, 'boards/board-no-areas');
});

test('board with long text, over its limit', async ({ page, server }) => {
  const workItems = getWorkItemStore(server.getOrganizations()[0]);
  Object.assign(workItems.get(202).fields, {
    'System.Title': 'Make refund requests idempotent across every acquirer '.repeat(4),
    'System.Tags':
      'A tag that is wider than the card that carries it around; Audit; Ledger; PCI; Refunds',
  });
  workItems.get(203).fields['System.Title'] =
    '支持按订单行部分退款，并将折扣按比例分摊到各个退款行';
  workItems.get(204).fields['System.Title'] = 'تقرير التسوية يحسب الين بأجزاء من المئة';

  await openProjectTab(page, 'Boards', 'Payments Platform');
  await scrollToColumn(page, 'Committed');
  await captureState(page, 'boards/board-long-text');
});

test('empty board', async ({ page }) => {
  await openProjectTab(page, 'Boards', 'Loyalty Pilot');
  await page.getByText('No cards').first().waitFor();
  await captureState(page, 'boards/board-empty');
});
