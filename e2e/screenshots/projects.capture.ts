import { captureContent, captureState } from '../support/capture';
import { goOffline, signIn, test } from '../support/fixtures';

test('project list', async ({ page, server }) => {
  await signIn(page);
  await page.getByText('Storefront').waitFor();
  await captureContent(page, 'projects/list-content');
  await goOffline(page, server);
  await captureState(page, 'projects/list-offline');
});
