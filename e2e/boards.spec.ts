import { getCard, getCenter, liftCard } from './support/boards';
import { expect, openProjectTab, test } from './support/fixtures';

const CARD_TITLE = 'Email a gift card on a chosen date';

function getColumn(page, name) {
  return page.getByTestId(`board-column-${name}`);
}

/** Sends the touch events without waiting in between, so that no delay reads as a long press. */
async function swipeFromCard(page, { xDistance = 0, yDistance = 0 }) {
  const { x, y } = await getCenter(getCard(page, 'New', CARD_TITLE));
  const session = await page.context().newCDPSession(page);
  const events = [
    { type: 'touchStart', touchPoints: [{ x, y }] },
    ...[0.25, 0.5, 0.75, 1].map(progress => ({
      type: 'touchMove',
      touchPoints: [{ x: x + progress * xDistance, y: y + progress * yDistance }],
    })),
    { type: 'touchEnd', touchPoints: [] },
  ];
  await Promise.all(events.map(event => session.send('Input.dispatchTouchEvent', event)));
}

test.use({ hasTouch: true });

test.beforeEach(({ page }) => openProjectTab(page, 'Boards'));

test('a card dragged from New to Active stays there after a reload', async ({ page }) => {
  const { y } = await liftCard(page, 'New', CARD_TITLE);
  const saveResponse = page.waitForResponse(response => response.request().method() === 'PATCH');

  await page.mouse.move(345, y, { steps: 5 });
  await page.mouse.up();
  await saveResponse;
  await expect(getCard(page, 'Active', CARD_TITLE)).toBeVisible();
  await page.reload();
  await getColumn(page, 'Active').waitFor();

  await expect(getCard(page, 'Active', CARD_TITLE)).toBeVisible();
});

test('a card held at the edge scrolls the board as far as the last column', async ({ page }) => {
  const { y } = await liftCard(page, 'New', CARD_TITLE);

  await page.mouse.move(385, y, { steps: 5 });
  await expect(getColumn(page, 'Closed')).toBeInViewport({ ratio: 0.95 });
  await page.mouse.up();

  await expect(getCard(page, 'Closed', CARD_TITLE)).toBeInViewport();
});

test('a sideways swipe that starts on a card scrolls the board', async ({ page }) => {
  await swipeFromCard(page, { xDistance: -160 });

  // The browser does not snap, so the distance of the fling varies.
  await expect(getColumn(page, 'New')).not.toBeInViewport({ ratio: 0.8 });
});

test('an upward swipe that starts on a card scrolls its column', async ({ page }) => {
  await swipeFromCard(page, { yDistance: -220 });

  await expect(getCard(page, 'New', CARD_TITLE)).not.toBeInViewport();
});
