import { clickButton, clickControl, openProjectTab } from './fixtures';

/** Opens storefront-web, then each of `pathSegments`. */
export async function openRepository(page, ...pathSegments) {
  await openProjectTab(page, 'Repos');
  for (const name of ['storefront-web', ...pathSegments]) {
    await clickButton(page, name);
  }
}

export async function openCommit(page, subject, branch) {
  await openRepository(page);
  if (branch) {
    await clickButton(page, 'Branch: main');
    await clickControl(page, 'radio', branch);
  }
  await clickControl(page, 'tab', 'Commits');
  await clickButton(page, subject);
}
