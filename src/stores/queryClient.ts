import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/query-persist-client-core';
import { QueryClient } from '@tanstack/react-query';
import type { KeyValueStorage } from '../services/storage';

const CACHE_MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;
/** Change this when a response schema changes, so that cached responses are dropped. */
const CACHE_VERSION = '1';

async function readAllEntries(
  storage: KeyValueStorage,
): Promise<[string, string][]> {
  const valuesByKey = await storage.getMany(await storage.getAllKeys());
  return Object.entries(valuesByKey).map(([key, value]) => [key, value ?? '']);
}

/** Server responses are stored in `storage`, so that screens can show them offline. */
export function createQueryClient(storage: KeyValueStorage): QueryClient {
  const persister = createQueryPersister({
    storage: {
      getItem: key => storage.getItem(key),
      setItem: (key, value) => storage.setItem(key, value),
      removeItem: key => storage.removeItem(key),
      entries: () => readAllEntries(storage),
    },
    maxAge: CACHE_MAX_AGE_MS,
    buster: CACHE_VERSION,
    refetchOnRestore: 'always',
  });
  void persister.persisterGc();

  return new QueryClient({
    defaultOptions: {
      queries: {
        persister: persister.persisterFn,
        networkMode: 'offlineFirst',
        retry: false,
      },
      // A mutation fails visibly offline; writes that must wait go through the outbox.
      mutations: { networkMode: 'always' },
    },
  });
}
