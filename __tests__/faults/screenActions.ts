import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { prepareApp } from '../support/app';
import { storePatAccount, storeSlice } from '../support/storedAccounts';

const PROJECT_URL = 'https://dev.azure.com/northwind/Storefront';

export const TASK_PATH = '/_workitems/edit/116';
export const PULL_REQUEST_PATH = '/_git/storefront-web/pullrequest/41';
export const FAILED_RUN_PATH = '/_build/results?buildId=2154';

/** Prepares an app that launches on a `tab` of Storefront, on the link at `webPath`, or on Projects. */
export async function prepareLocation({ tab, webPath }) {
  jest.useFakeTimers({ advanceTimers: true });
  const app = await prepareApp({ isSignedIn: false });
  const account = storePatAccount(app.services);
  if (tab) {
    const preferences = { 'northwind/lastLocation': { project: 'Storefront', tab } };
    storeSlice(app.device, 'preferences', { [account.id]: preferences });
  }
  if (webPath) {
    app.services.urlHandler.getLaunchUrl = async () => PROJECT_URL + webPath;
  }
  return app;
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
