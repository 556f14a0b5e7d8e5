import { screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../support/app';
import {
  addComment,
  BUG,
  deleteListedWorkItem,
  openWorkItem,
  pickAttachment,
  openWorkItemById,
  STORY,
  TASK,
} from '../support/workItemDetail';
import { openWorkTab } from '../support/workItems';

async function relaunchOfflineOnCachedList() {
  const app = await openWorkTab();
  await screen.findByText(STORY.title);
  await waitFor(() => expect([...app.device.storedItems.values()].join()).toContain(STORY.title));
  app.goOffline();
  app.relaunch();
}

test('a comment and a photo show on Detail after a reload', async () => {
  const app = await openWorkItem(TASK);
  await addComment('Covered by the new suite');
  await pickAttachment(app, 'Photo library');
  await screen.findByRole('button', { name: 'photo.jpg' });

  app.relaunch();
  await openWorkItemById(TASK);

  expect(await screen.findByText('Covered by the new suite')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'photo.jpg' })).toBeOnTheScreen();
});

test('a deleted item is removed from the list', async () => {
  await openWorkTab();

  await deleteListedWorkItem(STORY);

  expect(screen.getByText(BUG.title)).toBeOnTheScreen();
  expect(screen.queryByText(STORY.title)).not.toBeOnTheScreen();
});

test('offline, the cached list shows with a banner and its time', async () => {
  await relaunchOfflineOnCachedList();

  expect(await screen.findByText(STORY.title)).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent("You're offline");
  expect(screen.getByText(/^as of /)).toBeOnTheScreen();
});

test('offline, Delete is disabled', async () => {
  await relaunchOfflineOnCachedList();

  await pressButton(STORY.title);
  await pressButton('More actions');

  expect(await screen.findByRole('button', { name: 'Delete' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Delete' })).toHaveTextContent(/You're offline/);
});

test('offline, Save is disabled', async () => {
  const { user, goOffline } = await openWorkItem(TASK);
  await pressButton('Edit');
  await user.paste(await screen.findByLabelText('Title'), 'Test partial payments');

  goOffline();

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});
