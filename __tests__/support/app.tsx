import { act, fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/services/createFakeServices';
import { App } from '../../src/app/App';
import { startTestServer } from './servers';
import { storePatAccount, storeSlice } from './storedAccounts';

const SHEET_CLOSE_DURATION_MS = 250;

// A closing sheet's timer outlives its component, and fails if the environment has been torn down.
afterAll(() => new Promise(resolve => setTimeout(resolve, SHEET_CLOSE_DURATION_MS)));

/**
 * Prepares a fake server and a device, so that a test can arrange both before `launch`. The app
 * starts on Projects, on a `tab` (a route name of Project Home), or on the link at `webPath`.
 */
export async function prepareApp({
  dataset = 'demo',
  isSignedIn = true,
  isInboxCountShown = false,
  project = 'Storefront',
  tab,
  webPath,
} = {}) {
  const server = await startTestServer(dataset);
  const services = createFakeServices(server.url);
  // The inbox count's background requests would consume overrides meant for the screen under test.
  storeSlice(services.device, 'settings', { isInboxCountShown });
  const account = isSignedIn ? storePatAccount(services) : undefined;
  if (tab) {
    const preferences = { [`${account.activeOrg}/lastLocation`]: { project, tab } };
    storeSlice(services.device, 'preferences', { [account.id]: preferences });
  }

  function setLaunchPath(path) {
    services.urlHandler.getLaunchUrl = async () =>
      `https://dev.azure.com/northwind/${project}${path}`;
  }

  if (webPath) {
    setLaunchPath(webPath);
  }

  function launch() {
    render(<App services={services} />);
  }

  return {
    server,
    services,
    device: services.device,
    user: userEvent.setup(),
    launch,
    setLaunchPath,

    /** Starts the app again on the same storage, as after the process was killed. */
    relaunch() {
      screen.unmount();
      launch();
    },

    goOffline() {
      server.addOverride({ dropConnection: 'beforeRoute' });
      act(() => services.networkMonitor.emitValue(false));
    },

    goOnline() {
      server.clearOverrides();
      act(() => services.networkMonitor.emitValue(true));
    },

    /** Resolves with the first request that matches `{method, pathPattern}`. */
    waitForRequest: matcher =>
      waitFor(() => {
        const [request] = server.getRequests(matcher);
        expect(request).toBeDefined();
        return request;
      }),
  };
}

export async function launchApp(options) {
  const app = await prepareApp(options);
  app.launch();
  return app;
}

/** Waits until the control is on screen and enabled, then presses it. */
export async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** Pops `dismissCount` screens, from the one that contains `element`, as native back does. */
export function dismissScreen(element, dismissCount = 1) {
  fireEvent(element, 'dismissed', { nativeEvent: { dismissCount } });
}

/** Navigates from Projects to a tab of Project Home. */
export async function openProjectTab(tabName, projectName = 'Storefront') {
  await pressButton(projectName);
  await pressControl('tab', tabName);
}
