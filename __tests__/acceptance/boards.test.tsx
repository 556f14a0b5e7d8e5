import { waitFor } from '@testing-library/react-native';
import {
  dragCard,
  getColumn,
  getServerWorkItem,
  NEW_CARD,
  openBoard,
  pullToRefresh,
} from '../support/boards';

test('a card dragged from New to Active stays in Active after a refresh', async () => {
  const { server } = await openBoard();
  expect(getColumn('New').getByText(NEW_CARD.title)).toBeOnTheScreen();

  await dragCard(NEW_CARD.id, 1);
  await waitFor(() =>
    expect(getServerWorkItem(server, NEW_CARD.id).fields['System.State']).toBe('Active'),
  );
  await pullToRefresh('New');

  expect(getColumn('Active').getByText(NEW_CARD.title)).toBeOnTheScreen();
  expect(getColumn('New').queryByText(NEW_CARD.title)).not.toBeOnTheScreen();
});
