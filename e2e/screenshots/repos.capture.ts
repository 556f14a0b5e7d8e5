import { commitFiles } from '../../__tests__/support/gitFixtures';
import { captureContent, captureState } from '../support/capture';
import { clickButton, clickControl, goOffline, openProjectTab, test } from '../support/fixtures';
import { openCommit, openRepository } from '../support/repos';

const GIFT_CARD_COMMIT = 'Add the gift card field to the payment step';

/** Captures the loading and error states of the screen that `openScreen` opens, then retries. */
async function captureRequestStates(page, server, name, pathPattern, openScreen) {
  const releaseRequests = server.holdRequests({ pathPattern, status: 500 });
  await openScreen();
  await captureState(page, `repos/${name}-loading`);
  releaseRequests();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureState(page, `repos/${name}-error`);
  await clickButton(page, 'Retry');
}

test('repository list', async ({ page, server }) => {
  await captureRequestStates(page, server, 'list', '/git/repositories', () =>
    openProjectTab(page, 'Repos'),
  );
  await page.getByText('legacy-checkout').waitFor();
  await captureContent(page, 'repos/list-content');
  await goOffline(page, server);
  await captureState(page, 'repos/list-offline');
  await clickButton(page, 'storefront-design-tokens');
  await captureState(page, 'repos/files-empty');
});

test('empty repository list', async ({ page }) => {
  await openProjectTab(page, 'Repos', 'Loyalty Pilot');
  await page.getByText('This project has no repositories.').waitFor();
  await captureState(page, 'repos/list-empty');
});

test('repository files', async ({ page, server }) => {
  await captureRequestStates(page, server, 'files', '/items', () => openRepository(page));
  await page.getByText('Getting started').waitFor();
  await captureContent(page, 'repos/files-content');
  await clickButton(page, 'Branch: main');
  await page.getByText('Default branch').waitFor();
  await captureState(page, 'repos/branch-sheet');
  await clickControl(page, 'radio', 'feature/wishlist-sharing');
  await clickButton(page, 'src');
  await clickButton(page, 'checkout');
  await captureContent(page, 'repos/directory-content');
  await goOffline(page, server);
  await captureState(page, 'repos/directory-offline');
});

test('source file', async ({ page, server }) => {
  await openRepository(page, 'src', 'checkout');
  await captureRequestStates(page, server, 'file', '/blobs', () =>
    clickButton(page, 'PaymentStep.tsx'),
  );
  await page.getByText('finally', { exact: true }).waitFor();
  await captureContent(page, 'repos/file-content');
  await clickButton(page, 'More actions');
  await captureState(page, 'repos/file-menu');
});

for (const [name, directory, fileName] of [
  ['markdown', 'docs', 'releasing.md'],
  ['image', 'public', 'logo.png'],
  ['binary', 'public', 'sitemap.xml.gz'],
]) {
  test(`${name} file`, async ({ page }) => {
    await openRepository(page, directory, fileName);
    await captureState(page, `repos/file-${name}`);
  });
}

test('commit list', async ({ page, server }) => {
  await openRepository(page);
  await captureRequestStates(page, server, 'commits', '/commits', () =>
    clickControl(page, 'tab', 'Commits'),
  );
  await captureContent(page, 'repos/commits-content');
  await clickButton(page, "Merge branch 'fix/price-locale'");
  await captureState(page, 'repos/commit-merge');
});

test('commit', async ({ page, server }) => {
  await captureRequestStates(page, server, 'commit', '/commits/', () =>
    openCommit(page, GIFT_CARD_COMMIT, 'feature/gift-cards'),
  );
  await captureContent(page, 'repos/commit-content');
  await clickButton(page, 'gift-card.png');
  await captureState(page, 'repos/diff-image');
  await clickButton(page, 'Next file');
  await captureState(page, 'repos/diff-added');
});

test('diff', async ({ page, server }) => {
  await openCommit(page, GIFT_CARD_COMMIT, 'feature/gift-cards');
  await captureRequestStates(page, server, 'diff', '/blobs', () =>
    clickButton(page, 'PaymentStep.tsx'),
  );
  await captureContent(page, 'repos/diff-content');
  await clickButton(page, 'File 3 of 5');
  await captureState(page, 'repos/diff-file-sheet');
  await clickControl(page, 'radio', 'PromoField.tsx → PromoCodeField.tsx');
  await clickButton(page, 'Diff options');
  await clickControl(page, 'switch', 'Wrap lines');
  await captureState(page, 'repos/diff-options');
});

test('truncated diff with long and right-to-left text', async ({ page, server }) => {
  const subject =
    'Import the translations of every checkout message for the winter sale: 结账页面 and صفحة الدفع';
  const fileName = 'checkout-messages-for-the-winter-sale.generated.json';
  const content =
    '"pay": "立即支付，享受冬季特惠和免费配送服务",\n"cart": "أضف إلى السلة",\n'.repeat(3000);
  commitFiles(server, subject, { [`/src/locales/generated/checkout/${fileName}`]: content });
  await openCommit(page, subject);
  await captureState(page, 'repos/commit-long-text');
  await clickButton(page, fileName);
  await captureState(page, 'repos/diff-truncated');
});
