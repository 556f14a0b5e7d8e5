import { screen, within } from '@testing-library/react-native';
import { pressButton } from '../support/app';
import {
  CREATE_REQUEST,
  fillField,
  openWorkTab,
  saveAndWaitForDetail,
  selectOption,
} from '../support/workItems';

test('a created Task appears in the empty list with its new id', async () => {
  await openWorkTab({ dataset: 'empty' });
  await screen.findByText('Nothing matches these filters.');

  await pressButton('New work item');
  await selectOption('Type', 'Task');
  await fillField('Title', 'Fix login');
  await saveAndWaitForDetail();

  // The new item's detail screen covers the list.
  const row = await screen.findByLabelText('Fix login', { includeHiddenElements: true });
  expect(within(row).getByText('#101', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('an empty title shows an inline error and sends no request', async () => {
  const { server } = await openWorkTab({ dataset: 'empty' });
  await pressButton('New work item');

  await pressButton('Save');

  expect(await screen.findByText('Enter a title.')).toBeOnTheScreen();
  expect(server.getRequests(CREATE_REQUEST)).toEqual([]);
});
