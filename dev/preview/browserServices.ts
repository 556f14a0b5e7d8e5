import type { AttachmentSource, Services } from '../../src/shared/services/types';
import { createFakeServices } from '../services/createFakeServices';
import {
  createFakeKeyValueStorage,
  createFakeSecureStorage,
  type StringMap,
} from '../services/storage';

function createLocalStorageMap(prefix: string): StringMap {
  return {
    get: key => localStorage.getItem(prefix + key) ?? undefined,
    set: (key, value) => localStorage.setItem(prefix + key, value),
    delete: key => localStorage.removeItem(prefix + key),
    keys: () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
}

function chooseFile(source: AttachmentSource): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = source === 'files' ? '' : 'image/*';
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

/**
 * The fake services, with the browser's own facilities where it has them. Of `options`, `link` is
 * the link that launched the app, `denyAccess` refuses the camera and the photos, and `noClientId`
 * stands for a build without an Entra registration.
 */
export function createBrowserServices(serverUrl: string, options: URLSearchParams): Services {
  const services = createFakeServices(serverUrl);
  services.device.permissionStatus = options.has('denyAccess') ? 'denied' : 'granted';
  window.addEventListener('online', () => services.networkMonitor.emitValue(true));
  window.addEventListener('offline', () => services.networkMonitor.emitValue(false));

  return {
    ...services,
    oauthClient: { ...services.oauthClient, isConfigured: !options.has('noClientId') },
    keyValueStorage: createFakeKeyValueStorage(createLocalStorageMap('storage:')),
    secureStorage: createFakeSecureStorage(createLocalStorageMap('keychain:')),
    attachmentPicker: {
      async pickFile(source) {
        services.device.pickedFile = (await chooseFile(source)) ?? null;
        return services.attachmentPicker.pickFile();
      },
    },
    fileViewer: { openFile: async ({ uri }) => window.open(uri) !== null },
    clipboard: {
      copyText(text) {
        void navigator.clipboard.writeText(text);
      },
    },
    shareSheet: {
      async shareText(text) {
        window.open(URL.createObjectURL(new Blob([text], { type: 'text/plain;charset=utf-8' })));
      },
    },
    urlHandler: {
      ...services.urlHandler,
      getLaunchUrl: async () => options.get('link'),
      async openUrl(url) {
        window.open(url, '_blank', 'noopener');
      },
    },
    systemLocale: navigator.language,
  };
}
