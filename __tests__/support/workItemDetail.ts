import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { getWorkItemStore } from '../../dev/server/workItems/store';
import { prepareApp, pressButton } from './app';
import { GIFT_CARD_STORY, ROUNDING_BUG } from './workItems';

export const STORY = { id: 101, title: GIFT_CARD_STORY };
export const BUG = { id: 102, title: ROUNDING_BUG };
/** Has no comments and no attachments. */
export const TASK = { id: 116, title: 'Write end-to-end tests for partial payments' };

export const ITEM_READ = { method: 'GET', pathPattern: 'workitems/\\d+\\?' };

/** Launches `preparedApp` or a new app on the detail of `workItem`. */
export async function openWorkItem(workItem, preparedApp?) {
  const app = preparedApp ?? (await prepareApp());
  app.setLaunchPath(`/_workitems/edit/${workItem.id}`);
  app.launch();
  await screen.findByText('Discussion');
  return app;
}

export function getServerWorkItem(server, { id }) {
  return getWorkItemStore(server.getOrganizations()[0]).get(id);
}

export async function submitComment(text) {
  await userEvent.paste(screen.getByLabelText('Comment'), text);
  await pressButton('Send');
}

export async function addComment(text) {
  await submitComment(text);
  const input = screen.getByLabelText('Comment');
  await waitFor(() => expect(input).toHaveDisplayValue(''));
}

export async function pickAttachment(
  { device },
  source = 'Files',
  file = new File(['photo bytes'], 'photo.jpg'),
) {
  device.pickedFile = file;
  await pressButton('Add attachment');
  await pressButton(source);
}

/** Opens the item from the Work tab, deletes it, and waits until the list has reloaded. */
export async function deleteListedWorkItem({ title }) {
  await pressButton(title);
  await pressButton('More actions');
  await pressButton('Delete');
  await screen.findByText(/recycle bin/);
  await pressButton('Delete');
  await screen.findByText(/ deleted$/);
  await waitFor(() => expect(screen.queryAllByText(title).length).toBe(0));
}
