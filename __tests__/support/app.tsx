import { act, fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/services/createFakeServices';
import { App } from '../../src/app/App';
import { startTestServer } from './servers';
import { storePatAccount } from './storedAccounts';

const SHEET_CLOSE_DURATION_MS = 250;

// A closing sheet's timer outlives its component, and fails if the environment has been torn down.
afterAll(() => new Promise(resolve => setTimeout(resolve, SHEET_CLOSE_DURATION_MS)));

/** Prepares a fake server and a device, so that a test can arrange both before `launch`. */
export async function prepareApp({
  dataset = 'demo',
  isSignedIn = true,
  isInboxCountShown = false,
} = {}) {
  const server = await startTestServer(dataset);
  const services = createFakeServices(server.url);
  // The inbox count's background requests would consume overrides meant for the screen under test.
  const settings = { version: 1, state: { isInboxCountShown } };
  services.device.storedItems.set('device/settings', JSON.stringify(settings));
  if (isSignedIn) {
    storePatAccount(services);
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

/** Resumes on `tab`, a route name of Project Home, without rendering the Work tab on the way. */
export async function launchOnTab(tab, { project = 'Storefront', ...options } = {}) {
  const app = await prepareApp({ ...options, isSignedIn: false });
  const account = storePatAccount(app.services);
  const state = { [account.id]: { [`${account.activeOrg}/lastLocation`]: { project, tab } } };
  app.device.storedItems.set('device/preferences', JSON.stringify({ version: 1, state }));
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
