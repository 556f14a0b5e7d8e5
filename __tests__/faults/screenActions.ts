import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { prepareApp } from '../support/app';

export const TASK_PATH = '/_workitems/edit/116';
export const PULL_REQUEST_PATH = '/_git/storefront-web/pullrequest/41';
export const FAILED_RUN_PATH = '/_build/results?buildId=2154';

/** Prepares an app that launches on a `tab` of Storefront, on the link at `webPath`, or on Projects. */
export function prepareLocation({ tab, webPath }) {
  jest.useFakeTimers({ advanceTimers: true });
  return prepareApp({ tab, webPath });
}

/** Presses the topmost element with each text in turn. Role queries are slow on large screens. */
export async function pressTexts(...texts) {
  for (const text of texts) {
    fireEvent.press((await screen.findAllByText(text)).at(-1));
  }
}

export async function pressLabel(label) {
  fireEvent.press(await screen.findByLabelText(label));
}

export function waitForTextRemoval(text) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}
