import { getVersion } from 'react-native-device-info';
import type { Services } from '../shared/services';
import { appLifecycle } from './appLifecycle';
import { attachmentPicker } from './attachmentPicker';
import { clipboard } from './clipboard';
import { fileSystem } from './fileSystem';
import { fileViewer } from './fileViewer';
import { createKeyValueStorage } from './keyValueStorage';
import { createNetworkMonitor } from './networkMonitor';
import { createOAuthClient } from './oauthClient';
import { permissions } from './permissions';
import { createSecureStorage } from './secureStorage';
import { serviceUrls } from './serviceUrls';
import { shareSheet } from './shareSheet';
import { systemAppearance } from './systemAppearance';
import { urlHandler } from './urlHandler';

interface NativeServicesOptions {
  /** Names the database and the keychain items. Two names share no account and no token. */
  storageName: string;
  /** Without it, the app offers only token sign-in. */
  entraClientId?: string;
}

export function createNativeServices(options: NativeServicesOptions): Services {
  const { storageName, entraClientId = '' } = options;
  const keyValueStorage = createKeyValueStorage(storageName);

  return {
    serviceUrls,
    keyValueStorage,
    secureStorage: createSecureStorage(storageName, keyValueStorage),
    oauthClient: createOAuthClient(entraClientId),
    networkMonitor: createNetworkMonitor(),
    appLifecycle,
    attachmentPicker,
    permissions,
    fileSystem,
    fileViewer,
    clipboard,
    shareSheet,
    urlHandler,
    systemAppearance,
    appVersion: getVersion(),
    systemLocale: new Intl.DateTimeFormat().resolvedOptions().locale,
  };
}
