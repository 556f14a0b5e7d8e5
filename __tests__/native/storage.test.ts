import { clearAllMockStorages } from '@react-native-async-storage/async-storage/jest';
import { getAllGenericPasswordServices } from 'react-native-keychain';
import { createKeyValueStorage } from '../../src/native/keyValueStorage';
import { createSecureStorage } from '../../src/native/secureStorage';

const mockKeychain = new Map();

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getAllGenericPasswordServices: jest.fn(async () => [...mockKeychain.keys()]),
  getGenericPassword: async ({ service }) => mockKeychain.get(service) ?? false,
  resetGenericPassword: async ({ service }) => mockKeychain.delete(service),
  async setGenericPassword(username, password, options) {
    if (!username) {
      throw new Error('you passed empty or null username/password');
    }
    mockKeychain.set(options.service, { username, password, ...options });
  },
}));

function openSecureStorage(storageName = 'pipit') {
  return createSecureStorage(storageName, createKeyValueStorage(storageName));
}

beforeEach(() => {
  mockKeychain.clear();
  clearAllMockStorages();
});

test('removes only the named items', async () => {
  const storage = createKeyValueStorage('pipit');
  await Promise.all(['first', 'second', 'third'].map(key => storage.setItem(key, 'value')));

  await storage.removeItems(['first', 'third']);

  expect(await storage.getAllKeys()).toEqual(['second']);
});

test('keeps the secrets of two accounts across a restart', async () => {
  const storage = openSecureStorage();
  await Promise.all([storage.setSecret('maya', 'token-1'), storage.setSecret('priya', 'token-2')]);

  const reopenedStorage = openSecureStorage();

  expect(await reopenedStorage.getSecret('maya')).toBe('token-1');
  expect(await reopenedStorage.getSecret('priya')).toBe('token-2');
});

test('returns null for a deleted secret', async () => {
  const storage = openSecureStorage();
  await storage.setSecret('maya', 'token');

  await storage.deleteSecret('maya');

  expect(await storage.getSecret('maya')).toBeNull();
});

test('keeps a secret from moving to another device', async () => {
  await openSecureStorage().setSecret('maya', 'token');

  expect(mockKeychain.get('pipit/maya').accessible).toMatch(/ThisDeviceOnly$/);
});

test('deletes the keychain items of an earlier install', async () => {
  await openSecureStorage().setSecret('maya', 'old-token');
  clearAllMockStorages();

  await openSecureStorage().setSecret('priya', 'new-token');

  expect([...mockKeychain.keys()]).toEqual(['pipit/priya']);
});

test('repeats a cleanup that failed', async () => {
  mockKeychain.set('pipit/maya', { password: 'old-token' });
  getAllGenericPasswordServices.mockRejectedValueOnce(new Error('Interaction is not allowed'));
  const storage = openSecureStorage();

  await expect(storage.getSecret('maya')).rejects.toThrow('Interaction is not allowed');

  expect(await storage.getSecret('maya')).toBeNull();
});

test('neither reads nor deletes the secrets of another storage name', async () => {
  await openSecureStorage('pipit').setSecret('maya', 'real-token');

  expect(await openSecureStorage('pipit-dev').getSecret('maya')).toBeNull();
  expect(await openSecureStorage('pipit').getSecret('maya')).toBe('real-token');
});
