import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/app';
import {
  CREATE_REQUEST,
  fillField,
  GIFT_CARD_STORY,
  openNewItemEditor,
  openWorkTab,
  saveAndWaitForDetail,
  selectOption,
  UPDATE_REQUEST,
} from '../support/workItems';

const TITLE = 'Fix login';
const REQUIRED_MESSAGE = 'This field is required.';

async function startItem(project?) {
  const app = await openNewItemEditor(project);
  await fillField('Title', TITLE);
  return app;
}

test('saves every field of the form', async () => {
  const { getStoredFields } = await startItem();

  await fillField('Description', 'Only in **Safari**');
  await selectOption('Assignee', 'Daniel Reyes');
  await selectOption('Priority', '1');
  await selectOption('Iteration', 'Sprint 25');
  await selectOption('Area', 'Checkout');
  await fillField('Remaining Work', '1,5');
  await fillField('Tags', 'Safari, Login,');
  await saveAndWaitForDetail();

  expect(getStoredFields(TITLE)).toMatchObject({
    'System.Description': '<p>Only in <strong>Safari</strong></p>',
    'System.AssignedTo': { alias: 'daniel' },
    'Microsoft.VSTS.Common.Priority': 1,
    'System.IterationPath': 'Storefront\\Sprint 25',
    'System.AreaPath': 'Storefront\\Checkout',
    'Microsoft.VSTS.Scheduling.RemainingWork': 1.5,
    'System.Tags': 'Login; Safari',
  });
});

test('assigns the item to the user when the list shows only their items', async () => {
  const { getStoredFields } = await openWorkTab({ dataset: 'empty' });
  await pressButton('Assigned to me');

  await pressButton('New work item');
  await fillField('Title', TITLE);
  await saveAndWaitForDetail();

  expect(getStoredFields(TITLE)['System.AssignedTo'].alias).toBe('maya');
});

test('moves the description to Repro Steps when the type becomes Bug', async () => {
  await startItem();
  await fillField('Description', 'Open the cart');

  await selectOption('Type', 'Bug');

  expect(await screen.findByLabelText('Repro Steps')).toHaveDisplayValue('Open the cart');
});

test('offers custom types, and neither hidden nor disabled ones', async () => {
  await openNewItemEditor('Mobile Apps');

  await pressButton('Type');

  expect(await screen.findByRole('radio', { name: 'Experiment' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: /Test Plan|Issue/ })).not.toBeOnTheScreen();
});

test('saves a Bug once its required custom picklist has a value', async () => {
  const { getStoredFields } = await startItem('Mobile Apps');
  await selectOption('Type', 'Bug');
  await pressButton('Save');
  await screen.findByText(REQUIRED_MESSAGE);

  await selectOption('Platform', 'iOS');
  await saveAndWaitForDetail();

  expect(getStoredFields(TITLE)['Custom.Platform']).toBe('iOS');
});

test('adds a hidden field when a rule requires it', async () => {
  const { getStoredFields } = await startItem('Mobile Apps');
  await selectOption('Type', 'Bug');
  await selectOption('Platform', 'iOS');
  await selectOption('State', 'Resolved');
  await pressButton('Save');
  await screen.findByText(REQUIRED_MESSAGE);

  await fillField('Fixed in Version', '5.4.1');
  await saveAndWaitForDetail();

  expect(getStoredFields(TITLE)).toMatchObject({
    'System.State': 'Resolved',
    'Custom.FixedInVersion': '5.4.1',
  });
});

test('resumes at the state change when only that second write failed', async () => {
  const { server, getStoredFields } = await startItem();
  await selectOption('State', 'Active');
  server.addOverride({ ...UPDATE_REQUEST, status: 500, count: 1 });
  await pressButton('Save');
  await screen.findByText('Created as #101. Save again to set its state.');

  await saveAndWaitForDetail();

  expect(server.getRequests(CREATE_REQUEST)).toHaveLength(1);
  expect(getStoredFields(TITLE)['System.State']).toBe('Active');
});

test('creates no second item when the first response was lost', async () => {
  const { server, relaunch, findStoredItems } = await startItem();
  server.addOverride({ ...CREATE_REQUEST, dropConnection: 'afterRoute', count: 1 });
  await pressButton('Save');
  await screen.findByText('Check your connection and try again.');

  relaunch();
  await pressButton('New work item');
  await saveAndWaitForDetail();

  expect(findStoredItems(TITLE).length).toBe(1);
});

test('restores a draft that the user chose to keep', async () => {
  await startItem();
  await pressButton('Cancel');
  await pressButton('Keep as a draft');

  await pressButton('New work item');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue(TITLE);
});

test('forgets a draft that the user discarded', async () => {
  await startItem();
  await pressButton('Cancel');
  await pressButton('Discard changes');

  await pressButton('New work item');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
});

test('creates a child as a task in the iteration of its parent', async () => {
  const { getStoredFields } = await openWorkTab();
  await pressButton(GIFT_CARD_STORY);
  await pressButton('Add link');
  await pressButton('New child item');

  await fillField('Title', TITLE);
  await saveAndWaitForDetail();

  expect(getStoredFields(TITLE)).toMatchObject({
    'System.Parent': 101,
    'System.WorkItemType': 'Task',
    'System.IterationPath': 'Storefront\\Sprint 24',
  });
});
