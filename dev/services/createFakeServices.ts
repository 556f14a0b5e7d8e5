import type { PermissionStatus, Services } from '../../src/shared/services/types';
import { version } from '../../package.json';
import { createEventSource, createStateSource } from './eventSource';
import { createFakeFileSystem } from './fileSystem';
import { createFakeOAuthClient } from './oauthClient';
import { getFakeServiceUrls } from './serviceUrls';
import { createFakeKeyValueStorage, createFakeSecureStorage } from './storage';

/** In-memory services. Tests set the device's answers and read its outputs through `device`. */
export function createFakeServices(serverUrl: string) {
  const fileSystem = createFakeFileSystem();
  const device = {
    storedItems: new Map<string, string>(),
    secrets: new Map<string, string>(),
    permissionStatus: 'granted' as PermissionStatus,
    /** The picker's result. Null means that the user cancels. */
    pickedFile: null as File | null,
    copiedTexts: [] as string[],
    sharedTexts: [] as string[],
    openedUrls: [] as string[],
    openedFileNames: [] as string[],
  };

  const services = {
    serviceUrls: getFakeServiceUrls(serverUrl),
    secureStorage: createFakeSecureStorage(device.secrets),
    keyValueStorage: createFakeKeyValueStorage(device.storedItems),
    oauthClient: createFakeOAuthClient(serverUrl),
    networkMonitor: createStateSource(true),
    appLifecycle: createEventSource<boolean>(),
    fileSystem,
    attachmentPicker: {
      async pickFile() {
        const file = device.pickedFile;
        return file && { name: file.name, uri: fileSystem.addFile(`picked/${file.name}`, file) };
      },
    },
    permissions: {
      requestAccess: async () => device.permissionStatus,
      async openSystemSettings() {
        device.openedUrls.push('app-settings:');
      },
    },
    fileViewer: {
      async openFile({ name }) {
        device.openedFileNames.push(name);
        return true;
      },
    },
    clipboard: { copyText: text => device.copiedTexts.push(text) },
    shareSheet: {
      async shareText(text) {
        device.sharedTexts.push(text);
      },
    },
    urlHandler: {
      ...createEventSource<string>(),
      getLaunchUrl: async () => null,
      async openUrl(url) {
        device.openedUrls.push(url);
      },
    },
    systemAppearance: { setColorScheme: () => {} },
    appVersion: version,
    systemLocale: 'en-US',
  } satisfies Services;

  return { ...services, device };
}
