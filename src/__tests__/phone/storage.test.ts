import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { MemoryStorage } from '../../../test/memoryStorage';
import { openStorage } from '../../phone/storage';

jest.mock('react-native', () => ({ Platform: { OS: 'android', Version: 30 } }));
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));

const KEYS = Array.from({ length: 2500 }, (_, index) => `key:${index}`);
const ENTRIES = Object.fromEntries(KEYS.map(key => [key, `value of ${key}`]));

function assertVariableCount(keys: string[]) {
  if (keys.length > 999) {
    throw new Error('too many SQL variables');
  }
}

/** Has the variable limit of the SQLite in Android 11. */
class LimitedStorage extends MemoryStorage {
  override getMany(keys: string[]) {
    assertVariableCount(keys);
    return super.getMany(keys);
  }

  override setMany(entries: Record<string, string>) {
    assertVariableCount(Object.keys(entries));
    return super.setMany(entries);
  }

  override removeMany(keys: string[]) {
    assertVariableCount(keys);
    return super.removeMany(keys);
  }
}

beforeEach(() =>
  jest.mocked(createAsyncStorage).mockReturnValue(new LimitedStorage()),
);

test('stores and reads more keys than one statement can bind', async () => {
  const storage = openStorage('account');
  await storage.setMany(ENTRIES);

  expect(await storage.getMany(KEYS)).toEqual(ENTRIES);
});

test('removes more keys than one statement can bind', async () => {
  const storage = openStorage('account');
  await storage.setMany(ENTRIES);
  await storage.removeMany(KEYS.slice(1));

  expect(await storage.getAllKeys()).toEqual(['key:0']);
});
