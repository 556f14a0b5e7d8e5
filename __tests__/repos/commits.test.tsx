import { fireEvent, screen } from '@testing-library/react-native';
import { hashObject } from '../../dev/server/repos/git';
import { prepareApp, pressButton, pressControl } from '../support/app';
import { commitFiles, mergeIntoMain } from '../support/gitFixtures';
import { launchOnRepos, openCommit, openRepository } from '../support/repos';

function createLines(prefix, lineCount) {
  return Array.from({ length: lineCount }, (_, index) => `${prefix} ${index + 1}\n`).join('');
}

/** Opens the diff of a commit that changes one file from `oldContent` to `newContent`. */
async function openDiff(oldContent, newContent) {
  const { server, setLaunchPath, launch } = await prepareApp();
  commitFiles(server, 'Add notes', { '/notes.txt': oldContent });
  const { id } = commitFiles(server, 'Edit notes', { '/notes.txt': newContent });
  setLaunchPath(`/_git/storefront-web/commit/${id}`);
  launch();
  await pressButton('notes.txt');
}

test('requests the next page of commits at the end of the list', async () => {
  const { server, waitForRequest } = await launchOnRepos();
  for (let index = 0; index < 60; index += 1) {
    commitFiles(server, `Update translation ${index}`);
  }
  await openRepository();
  await pressControl('tab', 'Commits');

  fireEvent(await screen.findByTestId('commit-list'), 'endReached');

  const { url } = await waitForRequest({ pathPattern: '/commits.*skip=[1-9]' });
  expect(new URL(url).searchParams.get('searchCriteria.$skip')).toBe('50');
});

test('shows the message of a listed commit before any response', async () => {
  const { server } = await launchOnRepos();
  commitFiles(server, 'Add notes\n\nThey explain the release.');
  server.holdRequests({ pathPattern: '/commits/' });

  await openCommit('Add notes');

  expect(await screen.findByText('They explain the release.')).toBeOnTheScreen();
});

test('lists every change type, with a rename once and no directories', async () => {
  await launchOnRepos();

  await openCommit('Add the gift card field to the payment step', 'feature/gift-cards');

  await screen.findByText('5 changed files');
  for (const [name, changeType] of [
    ['GiftCardField.tsx', /Added/],
    ['PaymentStep.tsx', /Edited/],
    ['PromoField.tsx → PromoCodeField.tsx', /Renamed/],
    ['VoucherNote.tsx', /Deleted/],
  ]) {
    expect(screen.getByRole('button', { name })).toHaveTextContent(changeType);
  }
});

test('copies the web address of a commit', async () => {
  const { server, device } = await launchOnRepos();
  const commit = commitFiles(server, 'Add notes');
  await openCommit('Add notes');

  await pressButton('More actions');
  await pressButton('Copy link');

  await screen.findByText('Link copied');
  expect(device.copiedTexts.at(-1)).toBe(
    `https://dev.azure.com/northwind/Storefront/_git/storefront-web/commit/${commit.id}`,
  );
});

test('opens the work item that a commit message refers to', async () => {
  const { server } = await launchOnRepos();
  commitFiles(server, 'Start on #101');
  await openCommit('Start on #101');
  await screen.findByText('This commit changes no files.');

  await pressControl('link', '#101');

  expect(await screen.findByRole('heading', { name: /gift card/i })).toBeOnTheScreen();
});

test('shows the files of a root commit as added', async () => {
  await launchOnRepos();
  await openRepository('infrastructure');
  await pressControl('tab', 'Commits');
  await pressButton('Describe the shop in Bicep');

  await pressButton('README.md');

  expect(await screen.findByLabelText('Added line 1: # Infrastructure')).toBeOnTheScreen();
});

test('compares a merge commit with its first parent', async () => {
  const { server } = await launchOnRepos();
  mergeIntoMain(server, 'fix/mini-cart-focus', 'Merge the focus fix');
  await openCommit('Merge the focus fix');
  await screen.findByText('1 changed file');

  await pressButton('MiniCart.tsx');

  expect(await screen.findByLabelText('Deleted line 22: </aside>')).toBeOnTheScreen();
});

test('compares a renamed file with its content at the old path', async () => {
  await launchOnRepos();
  await openCommit('Add the gift card field to the payment step', 'feature/gift-cards');

  await pressButton('PromoField.tsx → PromoCodeField.tsx');

  expect(await screen.findByLabelText('1 line added')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 line deleted')).toBeOnTheScreen();
});

test('shows the lines of a deleted file', async () => {
  await openDiff('one\ntwo\n', null);

  expect(await screen.findByLabelText('Deleted line 2: two')).toBeOnTheScreen();
});

test('shows the next file from its prefetch', async () => {
  const { server, waitForRequest } = await launchOnRepos();
  commitFiles(server, 'Add notes', { '/a.txt': 'first\n', '/b.txt': 'second\n' });
  const secondDownload = { pathPattern: `${hashObject('second\n')}.*octetstream` };
  await openCommit('Add notes');
  await pressButton('a.txt');
  await waitForRequest(secondDownload);

  await pressButton('Next file');

  expect(await screen.findByLabelText('Added line 1: second')).toBeOnTheScreen();
  expect(server.getRequests(secondDownload)).toHaveLength(1);
});

test('expands collapsed context', async () => {
  await openDiff(createLines('note', 10), createLines('note', 11));

  await pressButton('7 unchanged lines');

  expect(await screen.findByLabelText('Line 1: note 1')).toBeOnTheScreen();
});

test('hides whitespace changes on request', async () => {
  await openDiff('one\n', '\tone \n');
  await screen.findByLabelText('Added line 1: one');

  await pressButton('Diff options');
  await pressControl('switch', 'Hide whitespace changes');

  expect(await screen.findByText('Only whitespace changed')).toBeOnTheScreen();
});

test('reports a binary change', async () => {
  await openDiff(Buffer.from([1, 0, 2]), Buffer.from([1, 0, 3]));

  expect(await screen.findByText('Binary file changed')).toBeOnTheScreen();
});

test('keeps under 150 rows mounted for a diff that is cut at 5,000 lines', async () => {
  await openDiff(createLines('old', 3000), createLines('new', 3000));

  await screen.findByText('Too large — showing first 5,000 lines');

  expect((await screen.findAllByTestId('code-line')).length).toBeLessThan(150);
});
