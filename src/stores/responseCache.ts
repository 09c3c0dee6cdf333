import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/query-persist-client-core';
import { QueryCache, QueryClient } from '@tanstack/react-query';
import { isPermanentError } from '../api/apiError';
import type { KeyValueStorage } from '../services/storage';

const CACHE_MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;
/** Change this when a response schema changes, so that cached responses are dropped. */
const CACHE_VERSION = '1';

export interface ResponseCache {
  queryClient: QueryClient;
  /** Removes the responses that contain `id`, and refetches those on screen. */
  evictResponses(id: string): Promise<void>;
  clearResponses(): Promise<void>;
}

async function readAllEntries(
  storage: KeyValueStorage,
): Promise<[string, string][]> {
  const valuesByKey = await storage.getMany(await storage.getAllKeys());
  return Object.entries(valuesByKey).map(([key, value]) => [key, value ?? '']);
}

/** Server responses are stored in `storage`, so that screens can show them offline. */
export function createResponseCache(storage: KeyValueStorage): ResponseCache {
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
  persister.persisterGc().catch(console.warn);

  const queryClient = new QueryClient({
    queryCache: new QueryCache({
      // What the server has refused must not reappear offline.
      onError(error, query) {
        if (isPermanentError(error) && query.state.data !== undefined) {
          query.setState({ data: undefined });
          persister
            .removeQueries({ queryKey: query.queryKey, exact: true })
            .catch(console.warn);
        }
      },
    }),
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

  return {
    queryClient,
    async evictResponses(id) {
      const entries = await readAllEntries(storage);
      await storage.removeMany(
        entries.filter(([, json]) => json.includes(id)).map(([key]) => key),
      );
      await queryClient.resetQueries({
        type: 'inactive',
        predicate: ({ state }) =>
          JSON.stringify(state.data ?? null).includes(id),
      });
      void queryClient.invalidateQueries();
    },
    async clearResponses() {
      queryClient.clear();
      await persister.removeQueries();
    },
  };
}
