import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeyValueStorage, SecureStorage } from '../shared/services';
import { createTaskQueue } from '../shared/utils/createTaskQueue';

const INSTALL_MARKER_KEY = 'installMarker';

/** Android rejects an entry with an empty user name. */
const ENTRY_USER_NAME = 'pipit';

/** Keeps each secret under its own keychain service, because a write replaces the whole service. */
export function createSecureStorage(
  storageName: string,
  keyValueStorage: KeyValueStorage,
): SecureStorage {
  const servicePrefix = `${storageName}/`;
  const enqueueTask = createTaskQueue();

  /** Uninstalling removes the marker, whereas iOS keeps the keychain items. */
  async function deleteSecretsOfEarlierInstall() {
    if ((await keyValueStorage.getItem(INSTALL_MARKER_KEY)) !== null) {
      return;
    }
    const services = await getAllGenericPasswordServices();
    await Promise.all(
      services
        .filter(service => service.startsWith(servicePrefix))
        .map(service => resetGenericPassword({ service })),
    );
    await keyValueStorage.setItem(INSTALL_MARKER_KEY, 'true');
  }

  /** The queue keeps the cleanup from deleting a secret that a concurrent call has stored. */
  function accessEntry<Result>(key: string, operation: (service: string) => Promise<Result>) {
    return enqueueTask(async () => {
      await deleteSecretsOfEarlierInstall();
      return operation(servicePrefix + key);
    });
  }

  return {
    async getSecret(key) {
      const entry = await accessEntry(key, service => getGenericPassword({ service }));
      return entry ? entry.password : null;
    },

    async setSecret(key, secret) {
      await accessEntry(key, service =>
        setGenericPassword(ENTRY_USER_NAME, secret, {
          service,
          accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
          storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
        }),
      );
    },

    async deleteSecret(key) {
      await accessEntry(key, service => resetGenericPassword({ service }));
    },
  };
}
