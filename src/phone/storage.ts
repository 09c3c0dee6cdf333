import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { KeyValueStorage } from '../services/storage';

const ANDROID_12_API_LEVEL = 31;

/** AsyncStorage binds each key of a call to a variable of one SQLite statement. */
const MAX_KEYS_PER_CALL =
  Platform.OS === 'android' && Platform.Version < ANDROID_12_API_LEVEL
    ? 999
    : 32_766;

function splitIntoChunks<Item>(items: Item[]): Item[][] {
  const chunks: Item[][] = [];
  for (let offset = 0; offset < items.length; offset += MAX_KEYS_PER_CALL) {
    chunks.push(items.slice(offset, offset + MAX_KEYS_PER_CALL));
  }
  return chunks;
}

/** A call with more than MAX_KEYS_PER_CALL keys runs as several transactions, in order. */
export function openStorage(databaseName: string): KeyValueStorage {
  const storage = createAsyncStorage(databaseName);
  return {
    getItem: key => storage.getItem(key),
    setItem: (key, value) => storage.setItem(key, value),
    removeItem: key => storage.removeItem(key),
    getAllKeys: () => storage.getAllKeys(),
    clear: () => storage.clear(),

    async getMany(keys) {
      const valuesByKey: Record<string, string | null> = {};
      for (const chunk of splitIntoChunks(keys)) {
        Object.assign(valuesByKey, await storage.getMany(chunk));
      }
      return valuesByKey;
    },

    async setMany(entries) {
      for (const chunk of splitIntoChunks(Object.entries(entries))) {
        await storage.setMany(Object.fromEntries(chunk));
      }
    },

    async removeMany(keys) {
      for (const chunk of splitIntoChunks(keys)) {
        await storage.removeMany(chunk);
      }
    },
  };
}
