import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { prepareApp, pressButton } from '../support/app';
import {
  fillField,
  GIFT_CARD_STORY,
  openWorkTab,
  ROUNDING_BUG,
  selectOption,
} from '../support/workItems';

const SEARCH_LABEL = 'Search by title or ID';
const WIQL_REQUEST = { method: 'POST', pathPattern: 'Storefront/_apis/wit/wiql' };
const BATCH_REQUEST = { pathPattern: 'Storefront/_apis/wit/workitemsbatch' };

/** Waits until the rows are exactly those of `expectedIds`, which is in ascending order. */
function waitForListedIds(expectedIds) {
  return waitFor(() => {
    const labels = screen.queryAllByText(/^#\d+$/).map(({ props }) => props.children);
    expect(labels.sort()).toEqual(expectedIds.map(id => `#${id}`));
  });
}

test('shows the rows before the work item types have loaded', async () => {
  const { server, launch } = await prepareApp({ tab: 'work' });
  server.holdRequests({ pathPattern: 'workitemtypes' });

  launch();

  expect(await screen.findByText(GIFT_CARD_STORY)).toBeOnTheScreen();
});

test('combines the assignee, type and state filters', async () => {
  await openWorkTab();

  await pressButton('Assigned to me');
  await selectOption('Type', 'Task');
  await selectOption('State', 'Not done');

  await waitForListedIds([115, 116]);
});

test('restores the filters and their rows offline after a restart', async () => {
  const { goOffline, relaunch } = await openWorkTab();
  await selectOption('State', 'Resolved');
  await waitForListedIds([108, 132]);

  goOffline();
  relaunch();

  expect(await screen.findByRole('button', { name: 'State: Resolved' })).toBeOnTheScreen();
  await waitForListedIds([108, 132]);
});

test('finds titles that have every searched word, in any order and case', async () => {
  await openWorkTab();

  await fillField(SEARCH_LABEL, ' DISCOUNT  cart ');

  await waitForListedIds([102]);
});

test('finds an item by id although a filter excludes it', async () => {
  await openWorkTab();
  await pressButton('Assigned to me');

  await fillField(SEARCH_LABEL, '102');

  await waitForListedIds([102]);
});

test('sends one query for all the keystrokes before a pause', async () => {
  const { server } = await openWorkTab();
  await screen.findByText(GIFT_CARD_STORY);
  const previousCount = server.getRequests(WIQL_REQUEST).length;

  for (const text of ['disc', 'discount', 'discount c', 'discount cart']) {
    fireEvent.changeText(screen.getByLabelText(SEARCH_LABEL), text);
  }

  await waitForListedIds([102]);
  expect(server.getRequests(WIQL_REQUEST)).toHaveLength(previousCount + 1);
});

test('keeps the results of a search when an earlier one is answered later', async () => {
  const { server } = await openWorkTab();
  await screen.findByText(GIFT_CARD_STORY);
  const releaseEarlierSearch = server.holdRequests({ ...BATCH_REQUEST, count: 1 });
  await fillField(SEARCH_LABEL, 'gift card');
  await waitFor(() => expect(server.getRequests(BATCH_REQUEST)).toHaveLength(2));
  await fillField(SEARCH_LABEL, 'discount cart');
  await waitForListedIds([102]);

  releaseEarlierSearch();
  // The description is requested after the release, and so arrives after the earlier search.
  await pressButton(ROUNDING_BUG);
  await screen.findByText('Linen napkins');

  const options = { includeHiddenElements: true };
  const list = within(screen.getByTestId('work-list', options));
  expect(list.getByText(/^#\d+$/, options)).toHaveTextContent('#102');
});

test('clears a search that matches nothing', async () => {
  await openWorkTab();
  await fillField(SEARCH_LABEL, "x' OR [System.Id] > '0");
  await screen.findByText('Nothing matches these filters.');

  await pressButton('Clear filters');

  expect(await screen.findByText(ROUNDING_BUG)).toBeOnTheScreen();
});

test('loads the next 50 items at the end of the list, with no second query', async () => {
  const { server, launch } = await prepareApp({ tab: 'work' });
  const workItems = Array.from({ length: 120 }, (_, index) => ({ id: 101 + index }));
  server.addOverride({ ...WIQL_REQUEST, body: { workItems } });
  launch();
  await screen.findByText(GIFT_CARD_STORY);
  server.holdRequests(BATCH_REQUEST);

  fireEvent(screen.getByTestId('work-list'), 'endReached');

  await waitFor(() =>
    expect(server.getRequests(BATCH_REQUEST).map(({ body }) => body.ids.length)).toEqual([50, 50]),
  );
  expect(server.getRequests(WIQL_REQUEST)).toHaveLength(1);
});

test('lists the recent items when the service refuses the number of matches', async () => {
  const { server, launch } = await prepareApp({ tab: 'work' });
  const body = { message: 'VS402337: The number of work items returned exceeds the size limit.' };
  server.addOverride({ ...WIQL_REQUEST, status: 400, body, count: 1 });

  launch();

  expect(await screen.findByText(GIFT_CARD_STORY)).toBeOnTheScreen();
  expect(screen.getByText(/^More items match/)).toBeOnTheScreen();
});

test('runs a saved query from a deeply nested folder', async () => {
  await openWorkTab();

  await selectOption('Query', 'Untouched for two weeks');

  await waitForListedIds([133]);
});

test('filters the items of a saved tree query', async () => {
  await openWorkTab();
  await selectOption('Query', 'Stories and their tasks');

  await pressButton('Assigned to me');

  await waitForListedIds([101, 113, 115, 116]);
});
