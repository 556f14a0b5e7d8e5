import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../shared/services';

export function createKeyValueStorage(storageName: string): KeyValueStorage {
  const storage = createAsyncStorage(storageName);

  return {
    getItem: key => storage.getItem(key),
    setItem: (key, value) => storage.setItem(key, value),
    removeItems: keys => storage.removeMany(keys),
    getAllKeys: () => storage.getAllKeys(),
  };
}
