import { act, screen, waitFor, within } from '@testing-library/react-native';
import { Dimensions, RefreshControl } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getWorkItemStore } from '../../dev/server/workItems/store';
import { getBoardLayout } from '../../src/features/boards/model/boardLayout';
import { launchApp, pressButton, pressControl } from './app';

/** The first card in the New column of the Storefront Team's board. */
export const NEW_CARD = { id: 111, title: 'Email a gift card on a chosen date' };

export async function openBoard({ project, dataset } = {}) {
  const app = await launchApp({ tab: 'boards', project, dataset });
  await screen.findAllByTestId('board-card');
  return app;
}

export async function openSprintList(project) {
  const app = await launchApp({ tab: 'boards', project });
  await pressControl('tab', 'Sprints');
  await screen.findByText('Sprint 24');
  return app;
}

export async function selectOption(buttonName, optionName) {
  await pressButton(buttonName);
  await pressControl('radio', optionName);
}

export function getColumn(name) {
  return within(screen.getByTestId(`board-column-${name}`));
}

/** Drags a card `columnCount` columns to the right. */
export function dragCard(cardId, columnCount, endState = State.END) {
  const { columnInterval } = getBoardLayout(Dimensions.get('window').width, 1);
  const translationX = columnCount * columnInterval;

  return act(async () => {
    fireGestureHandler(getByGestureTestId(`card-drag-${cardId}`), [
      { state: State.BEGAN, x: 100 },
      { state: State.ACTIVE, x: 100, translationX: 0 },
      { state: State.ACTIVE, translationX },
      { state: endState, translationX },
    ]);
  });
}

/** Resolves when the refresh has finished. */
export async function pullToRefresh(columnName) {
  const getControlProps = () => getColumn(columnName).UNSAFE_getByType(RefreshControl).props;
  act(() => getControlProps().onRefresh());
  await waitFor(() => expect(getControlProps().refreshing).toBe(false));
}

export function getServerWorkItem(server, workItemId) {
  return getWorkItemStore(server.getOrganizations()[0]).get(workItemId);
}
