import NativeClipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import { viewDocument } from '@react-native-documents/viewer';
import { Appearance, AppState, Linking, Platform, Share } from 'react-native';
import { request } from 'react-native-permissions';
import { appLifecycle } from '../../src/native/appLifecycle';
import { clipboard } from '../../src/native/clipboard';
import { fileViewer } from '../../src/native/fileViewer';
import { createNetworkMonitor } from '../../src/native/networkMonitor';
import { permissions } from '../../src/native/permissions';
import { shareSheet } from '../../src/native/shareSheet';
import { systemAppearance } from '../../src/native/systemAppearance';
import { urlHandler } from '../../src/native/urlHandler';
import { createNativeError } from '../support/nativeErrors';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-documents/viewer', () => ({
  errorCodes: { UNABLE_TO_OPEN_FILE_TYPE: 'UNABLE_TO_OPEN_FILE_TYPE' },
  isErrorWithCode: error => 'code' in error,
  viewDocument: jest.fn(),
}));

const LINK = 'pipit://dev.azure.com/northwind/Storefront/_workitems/edit/101';
const FILE = { uri: 'file:///cache/Build.LOG', name: 'Build.LOG' };

/** Calls the listener that was last added to the mocked `emitter`. */
function emitEvent(emitter, event) {
  emitter.addEventListener.mock.lastCall.at(-1)(event);
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('reports the app state %s as isForeground=%s', (appState, isForeground) => {
  const listener = jest.fn();
  appLifecycle.subscribe(listener);

  emitEvent(AppState, appState);

  expect(listener).toHaveBeenCalledWith(isForeground);
});

test.each([
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: false, isInternetReachable: false }, false],
])('reports the network state %j as isConnected=%s', (networkState, isConnected) => {
  const listener = jest.fn();
  createNetworkMonitor().subscribe(listener);

  emitEvent(NetInfo, networkState);

  expect(listener).toHaveBeenCalledWith(isConnected);
});

test('disables the reachability probe', () => {
  createNetworkMonitor();

  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test('reads the network state again on returning to the foreground', () => {
  createNetworkMonitor().subscribe(jest.fn());

  emitEvent(AppState, 'background');
  emitEvent(AppState, 'active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test.each(['granted', 'denied', 'blocked', 'unavailable'])(
  'reports the camera permission as %s',
  async status => {
    request.mockResolvedValue(status);

    expect(await permissions.requestAccess('camera')).toBe(status);
    expect(request).toHaveBeenCalledWith(`${Platform.OS}.permission.CAMERA`);
  },
);

test('requests no permission for the photo picker', async () => {
  expect(await permissions.requestAccess('library')).toBe('granted');
  expect(request).not.toHaveBeenCalled();
});

test('opens a file with its name and MIME type', async () => {
  viewDocument.mockResolvedValue(null);

  expect(await fileViewer.openFile(FILE)).toBe(true);
  expect(viewDocument).toHaveBeenCalledWith({
    uri: FILE.uri,
    headerTitle: FILE.name,
    mimeType: 'text/plain',
  });
});

test('resolves false when no app opens the type of the file', async () => {
  viewDocument.mockRejectedValue(createNativeError('UNABLE_TO_OPEN_FILE_TYPE'));

  expect(await fileViewer.openFile(FILE)).toBe(false);
});

test('rejects for any other failure of the file viewer', async () => {
  viewDocument.mockRejectedValue(createNativeError('NULL_PRESENTER'));

  await expect(fileViewer.openFile(FILE)).rejects.toThrow('NULL_PRESENTER');
});

test('returns the link of a cold start', async () => {
  Linking.getInitialURL.mockResolvedValue(LINK);

  expect(await urlHandler.getLaunchUrl()).toBe(LINK);
});

test('delivers a link that arrives while the app runs', () => {
  const listener = jest.fn();
  urlHandler.subscribe(listener);

  emitEvent(Linking, { url: LINK });

  expect(listener).toHaveBeenCalledWith(LINK);
});

test.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
])('sets the theme %s as the native color scheme %s', (theme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  systemAppearance.setColorScheme(theme);

  expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
});

test('shares a link as the message, because Android ignores the url field', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });

  await shareSheet.shareText(LINK);

  expect(share).toHaveBeenCalledWith({ message: LINK });
});

test('copies text to the clipboard', () => {
  clipboard.copyText(LINK);

  expect(NativeClipboard.setString).toHaveBeenCalledWith(LINK);
});
