import { screen } from '@testing-library/react-native';
import { codeColors } from '../../src/shared/code/palette';
import { pressButton, pressControl } from '../support/app';
import { commitFiles } from '../support/gitFixtures';
import { launchOnRepos, openPath, openRepository, selectBranch } from '../support/repos';

test('labels a disabled repository and does not open it', async () => {
  await launchOnRepos();

  expect(await screen.findByText('Disabled')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'legacy-checkout' })).not.toBeOnTheScreen();
});

test('explains an empty repository without requesting its files', async () => {
  const { server } = await launchOnRepos();

  await openRepository('storefront-design-tokens');

  expect(await screen.findByText('This repository is empty.')).toBeOnTheScreen();
  expect(server.getRequests({ pathPattern: '/items' })).toEqual([]);
});

test('lists the default branch first', async () => {
  await launchOnRepos();
  await openRepository();

  await pressButton('Branch: main');

  const [firstOption] = await screen.findAllByRole('radio');
  expect(firstOption).toHaveAccessibleName('main');
});

test('finds a branch on the second response page', async () => {
  const { server, user } = await launchOnRepos();
  for (let index = 1000; index <= 2000; index += 1) {
    commitFiles(server, 'Start a task', {}, `users/wei/task-${index}`);
  }
  await openRepository();
  await pressButton('Branch: main');

  await user.paste(await screen.findByRole('searchbox', { name: 'Search' }), ' TASK-2000');

  expect(await screen.findByRole('radio', { name: 'users/wei/task-2000' })).toBeOnTheScreen();
});

test('browses a branch and a path whose names need URL encoding', async () => {
  const { server } = await launchOnRepos();
  commitFiles(server, 'Add notes', { '/C# & C++/100% 说明.txt': 'Hello\n' }, 'fix/#12+a&b');
  await openRepository();

  await selectBranch('fix/#12+a&b');
  await pressButton('C# & C++');
  await pressButton('100% 说明.txt');

  expect(await screen.findByText('Hello')).toBeOnTheScreen();
});

test('returns to an ancestor directory through the breadcrumb', async () => {
  await launchOnRepos();
  await openPath('src/cart');

  await pressButton('storefront-web');

  expect(await screen.findByRole('button', { name: 'package.json' })).toBeOnTheScreen();
});

test('opens a relative link of the README in the same branch', async () => {
  await launchOnRepos();
  await openRepository();

  await pressControl('link', 'release checklist');

  expect(await screen.findByText('We release at the end of every sprint.')).toBeOnTheScreen();
});

test('shows the source of a Markdown file', async () => {
  await launchOnRepos();
  await openPath('README.md');

  await pressControl('tab', 'Source');

  expect(await screen.findByText('# Storefront web')).toBeOnTheScreen();
});

test('colors the keywords of a source file', async () => {
  await launchOnRepos();

  await openPath('Dockerfile');

  expect(await screen.findByText('WORKDIR')).toHaveStyle({ color: codeColors.red });
});

test('marks where a very long line is cut', async () => {
  const { server } = await launchOnRepos();
  commitFiles(server, 'Add a bundle', { '/app.min.js': 'x'.repeat(3500) });

  await openPath('app.min.js');

  expect(await screen.findByText('… 2,500 more characters')).toBeOnTheScreen();
});

test('copies the contents of a file with its tabs and line endings', async () => {
  const { server, device } = await launchOnRepos();
  commitFiles(server, 'Add notes', { '/a.txt': 'one\r\n\ttwo\r\n' });
  await openPath('a.txt');
  await screen.findByText('two');

  await pressButton('More actions');
  await pressButton('Copy contents');

  await screen.findByText('Copied');
  expect(device.copiedTexts.at(-1)).toBe('one\r\n\ttwo\r\n');
});

test('shows an image', async () => {
  await launchOnRepos();

  await openPath('public/logo.png');

  expect(await screen.findByRole('img', { name: 'logo.png' })).toBeOnTheScreen();
});

test('explains that a binary file has no text', async () => {
  await launchOnRepos();

  await openPath('public/sitemap.xml.gz');

  expect(await screen.findByText("Binary files can't be shown")).toBeOnTheScreen();
});

test('refuses an oversized file without waiting for its content', async () => {
  const { server } = await launchOnRepos();
  commitFiles(server, 'Add an export', { '/a.csv': 'x'.repeat(3 * 1024 * 1024) });
  server.holdRequests({ pathPattern: 'format=octetstream' });

  await openPath('a.csv');

  expect(await screen.findByText("Files over 2 MB can't be shown")).toBeOnTheScreen();
});

test('loads a file on Retry after its download failed', async () => {
  const { server } = await launchOnRepos();
  const removeOverride = server.addOverride({ pathPattern: 'format=octetstream', status: 500 });
  await openPath('Dockerfile');
  await screen.findByText('Azure DevOps had a problem');

  removeOverride();
  await pressButton('Retry');

  expect(await screen.findByText('WORKDIR /app')).toBeOnTheScreen();
});
