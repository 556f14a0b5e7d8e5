import { launchApp, pressButton, pressControl } from './app';

export function launchOnRepos() {
  return launchApp({ tab: 'repos' });
}

export function openRepository(name = 'storefront-web') {
  return pressButton(name);
}

/** Opens a file or a directory of storefront-web, such as `src/cart`. */
export async function openPath(path) {
  await openRepository();
  for (const segment of path.split('/')) {
    await pressButton(segment);
  }
}

export async function selectBranch(branch) {
  await pressButton('Branch: main');
  await pressControl('radio', branch);
}

export async function openCommit(subject, branch) {
  await openRepository();
  if (branch) {
    await selectBranch(branch);
  }
  await pressControl('tab', 'Commits');
  await pressButton(subject);
}
