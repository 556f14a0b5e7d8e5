import { screen, waitFor } from '@testing-library/react-native';
import { getPerson } from '../../dev/server/core/people';
import { TEST_LOGINS } from '../../dev/server/testLogins';
import { saveRevision } from '../../dev/server/workItems/workItem';
import { prepareApp, pressButton, pressControl } from '../support/app';
import { storePatAccount } from '../support/storedAccounts';
import {
  addComment,
  BUG,
  deleteListedWorkItem,
  getServerWorkItem,
  ITEM_READ,
  openWorkItem,
  STORY,
  TASK,
} from '../support/workItemDetail';
import { openWorkTab } from '../support/workItems';

async function changeState(state) {
  await pressButton(/^State: /);
  await pressControl('radio', state);
}

function waitForServerField(server, workItem, referenceName, expectedValue) {
  return waitFor(() =>
    expect(getServerWorkItem(server, workItem).fields[referenceName]).toBe(expectedValue),
  );
}

test("shows the header and requests the comments before the item's response", async () => {
  const { server, waitForRequest } = await openWorkTab();
  server.holdRequests(ITEM_READ);

  await pressButton(STORY.title);

  expect(screen.getByRole('heading', { name: STORY.title })).toBeOnTheScreen();
  await waitForRequest({ pathPattern: '101/comments' });
});

test("shows a bug's repro steps and the other fields of its process", async () => {
  await openWorkItem(BUG);

  for (const text of ['Bug 102', 'Linen napkins', '2 - High', 'System Info', 'Customer report']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
  expect(screen.queryByText('Stack Rank')).not.toBeOnTheScreen();
});

test('shows links with the titles of their targets', async () => {
  await openWorkItem(STORY);

  expect(await screen.findByRole('button', { name: BUG.title })).toHaveTextContent(/Related/);
  expect(await screen.findByText('Pull request · !41')).toBeOnTheScreen();
});

test('requests no image of a foreign host with the token', async () => {
  const app = await prepareApp();
  const foreignUrl = 'https://dev.azure.com.images.example/northwind/chart.png';
  const fields = { 'System.Description': `<img src="${foreignUrl}" alt="Chart">` };
  saveRevision(getServerWorkItem(app.server, TASK), { fields }, getPerson('lena'));
  const downloadFile = jest.spyOn(app.services.fileSystem, 'downloadFile');

  await openWorkItem(TASK, app);

  const image = await screen.findByRole('button', { name: 'Chart' });
  expect(image.findByType('Image').props.source).toEqual({ uri: foreignUrl });
  expect(downloadFile).not.toHaveBeenCalledWith(
    expect.objectContaining({ url: expect.stringContaining('chart.png') }),
  );
});

test("changes the state after the user's own comment, with no conflict", async () => {
  const { server } = await openWorkItem(TASK);
  const releaseReload = server.holdRequests({ ...ITEM_READ, count: 1 });
  await addComment('Done');

  await changeState('Closed');
  releaseReload();

  await waitForServerField(server, TASK, 'System.State', 'Closed');
});

test("reverts a state change that conflicts with someone else's save", async () => {
  const { server } = await openWorkItem(STORY);
  saveRevision(
    getServerWorkItem(server, STORY),
    { fields: { 'System.State': 'Resolved' } },
    getPerson('lena'),
  );

  await changeState('Closed');

  expect(await screen.findByText('Changed by someone else — reload')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'State: Active' })).toBeOnTheScreen();
});

test('assigns a person from outside the project, found by search', async () => {
  const { server, user } = await openWorkItem(TASK);
  await pressButton('Assignee: Maya Okafor');

  await user.paste(await screen.findByRole('searchbox'), ' KENJI ');
  await pressControl('radio', 'Kenji Mori');

  await waitForServerField(server, TASK, 'System.AssignedTo', getPerson('kenji'));
});

test('offers team members to a token that may not search people', async () => {
  const app = await prepareApp({ isSignedIn: false });
  storePatAccount(
    app.services,
    TEST_LOGINS.find(({ token }) => token === 'dev-token-work-only'),
  );
  await openWorkItem(TASK, app);
  await pressButton('Assignee: Maya Okafor');

  await app.user.paste(await screen.findByRole('searchbox'), 'sofia');
  await app.waitForRequest({ pathPattern: 'subjectquery' });

  expect(await screen.findByRole('radio', { name: 'Sofia Lindqvist' })).toBeOnTheScreen();
});

test('clears the assignee', async () => {
  const { server } = await openWorkItem(TASK);

  await pressButton('Assignee: Maya Okafor');
  await pressControl('radio', 'Unassigned');

  await waitForServerField(server, TASK, 'System.AssignedTo', undefined);
});

test.each([
  ['its id', '#138'],
  ['a pasted link', 'https://dev.azure.com/northwind/Storefront/_workitems/edit/138'],
])('links an item found by %s', async (_description, searchText) => {
  const { user } = await openWorkItem(TASK);
  const title = 'Share a wish list by link';
  await pressButton('Add link');
  await pressButton('Link a related item');

  await user.paste(await screen.findByRole('searchbox'), searchText);
  await pressControl('radio', title);

  expect(await screen.findByRole('button', { name: title })).toHaveTextContent(/Related/);
});

test('lists a state change in the history', async () => {
  await openWorkItem(STORY);

  await pressButton('More actions');
  await pressButton('History');

  expect(await screen.findByLabelText('Changed State from New to Active')).toBeOnTheScreen();
});

test('restores a deleted item with Undo', async () => {
  await openWorkTab();
  await deleteListedWorkItem(STORY);

  await pressButton('Undo');

  expect(await screen.findByText(STORY.title)).toBeOnTheScreen();
});

test('offers Undo for a deletion whose sheet was dismissed before the response', async () => {
  const { server } = await openWorkItem(TASK);
  const releaseDeletion = server.holdRequests({ method: 'DELETE' });
  await pressButton('More actions');
  await pressButton('Delete');
  await screen.findByText(/recycle bin/);
  await pressButton('Delete');
  await pressButton('Close');
  await waitFor(() => expect(screen.queryAllByText(/recycle bin/).length).toBe(0));

  releaseDeletion();

  expect(await screen.findByText('Undo')).toBeOnTheScreen();
});

test('deletes a test case permanently, after a warning', async () => {
  const app = await prepareApp();
  const fields = { 'System.WorkItemType': 'Test Case', 'System.State': 'Design' };
  saveRevision(getServerWorkItem(app.server, TASK), { fields }, getPerson('lena'));
  await openWorkItem(TASK, app);
  await pressButton('More actions');
  await pressButton('Delete');
  await screen.findByText(/will be deleted permanently/);

  await pressButton('Delete');

  await screen.findByText('Test Case 116 deleted');
  expect(getServerWorkItem(app.server, TASK).isDeleted).toBe(true);
  expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
});
