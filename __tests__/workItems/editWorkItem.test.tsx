import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/app';
import {
  fillField,
  GIFT_CARD_STORY,
  openItemEditor,
  openWorkTab,
  saveAndWaitForDetail,
  selectOption,
  UPDATE_REQUEST,
} from '../support/workItems';

const TASK = 'Split the total between gift card and bank card';
const MARKDOWN_STORY = 'Filter search results by brand, size and price';
const NEW_TITLE = 'Charge the gift card first';
const CONFLICT_MESSAGE = 'Changed by someone else — reload';

test('sends only the changed field, with the revision that editing started from', async () => {
  const { server, getStoredFields } = await openItemEditor(GIFT_CARD_STORY);
  const baseRev = getStoredFields(GIFT_CARD_STORY)['System.Rev'];

  await fillField('Title', NEW_TITLE);
  await saveAndWaitForDetail();

  expect(server.getRequests(UPDATE_REQUEST)[0].body).toEqual([
    { op: 'test', path: '/rev', value: baseRev },
    { op: 'add', path: '/fields/System.Title', value: NEW_TITLE },
  ]);
});

test('offers no type for an existing item that has not loaded', async () => {
  const { goOffline } = await openWorkTab();
  await screen.findByText(GIFT_CARD_STORY);
  goOffline();

  await pressButton(GIFT_CARD_STORY);
  await pressButton('Edit');

  await screen.findByText('Not available offline');
  expect(screen.queryByLabelText('Type')).toBeNull();
});

test('removes a tag, the assignee and an estimate', async () => {
  const { getStoredFields } = await openItemEditor(GIFT_CARD_STORY);

  await fillField('Tags', 'Checkout');
  await fillField('Story Points', '');
  await selectOption('Assignee', 'Unassigned');
  await saveAndWaitForDetail();

  expect(getStoredFields(GIFT_CARD_STORY)).toMatchObject({
    'System.Tags': 'Checkout',
    'System.AssignedTo': undefined,
    'Microsoft.VSTS.Scheduling.StoryPoints': undefined,
  });
});

test('changes one word of a Markdown description and nothing else', async () => {
  const { getStoredFields } = await openItemEditor(MARKDOWN_STORY);
  const storedText = getStoredFields(MARKDOWN_STORY)['System.Description'];
  const shownText = screen.getByLabelText('Description').props.value;

  await fillField('Description', shownText.replace('shoppers', 'visitors'));
  await saveAndWaitForDetail();

  expect(getStoredFields(MARKDOWN_STORY)['System.Description']).toBe(
    storedText.replace('shoppers', 'visitors'),
  );
});

test("keeps the user's edit over someone else's revision after Reload", async () => {
  const { saveRemoteRevision, getStoredFields } = await openItemEditor(TASK);
  await fillField('Title', NEW_TITLE);
  saveRemoteRevision(TASK, 'daniel', { 'System.Tags': 'Urgent' });
  await pressButton('Save');
  await screen.findByText(CONFLICT_MESSAGE);

  await pressButton('Reload');
  await screen.findByDisplayValue('Urgent');
  await saveAndWaitForDetail();

  expect(getStoredFields(NEW_TITLE)['System.Tags']).toBe('Urgent');
});

test("reports no conflict with the user's own comment", async () => {
  const { saveRemoteRevision, findStoredItems } = await openItemEditor(TASK);
  await fillField('Title', NEW_TITLE);
  saveRemoteRevision(TASK, 'maya', { 'System.CommentCount': 1 });

  await saveAndWaitForDetail();

  expect(findStoredItems(NEW_TITLE).length).toBe(1);
});

test("reports a conflict with the user's own change to the same field", async () => {
  const { saveRemoteRevision } = await openItemEditor(TASK);
  await fillField('Title', NEW_TITLE);
  saveRemoteRevision(TASK, 'maya', { 'System.Title': 'Renamed in the browser' });

  await pressButton('Save');

  expect(await screen.findByText(CONFLICT_MESSAGE)).toBeOnTheScreen();
});

test('checks a draft that survived a restart against its original revision', async () => {
  const { saveRemoteRevision, relaunch } = await openItemEditor(TASK);
  await fillField('Title', NEW_TITLE);
  saveRemoteRevision(TASK, 'daniel', { 'System.Tags': 'Urgent' });

  relaunch();
  await pressButton('Edit');
  await pressButton('Save');

  expect(await screen.findByText(CONFLICT_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue(NEW_TITLE);
});
