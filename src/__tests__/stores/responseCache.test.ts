import { MemoryStorage } from '../../../test/memoryStorage';
import { ApiError } from '../../api/apiError';
import {
  createResponseCache,
  type ResponseCache,
} from '../../stores/responseCache';

const KENJI = { id: 'kenji-id' };
const MAYA = { id: 'maya-id' };

let storage: MemoryStorage;
let cache: ResponseCache;

async function fetchResponse(name: string, queryFn: () => Promise<unknown>) {
  await cache.queryClient.prefetchQuery({ queryKey: [name], queryFn });
  await jest.advanceTimersByTimeAsync(10);
}

/** Returns the data that a screen would have after a request that fails with `status`. */
async function failRequest(name: string, status: number | null) {
  const error = new ApiError(status, {
    key: 'errors.internal',
    message: `Status ${status}`,
  });
  await fetchResponse(name, () => Promise.reject(error));
  return cache.queryClient.getQueryData([name]);
}

function readOffline(name: string) {
  return failRequest(name, null);
}

beforeEach(async () => {
  jest.useFakeTimers();
  storage = new MemoryStorage();
  cache = createResponseCache(storage);
  await fetchResponse('first', async () => KENJI);
  await fetchResponse('second', async () => MAYA);
});

test('a response is available offline after a restart', async () => {
  cache = createResponseCache(storage);

  expect(await readOffline('first')).toEqual(KENJI);
});

test('a response that the server has since refused is not available offline', async () => {
  await failRequest('first', 403);

  expect(await readOffline('first')).toBeUndefined();
});

test('a response outlives a server error', async () => {
  expect(await failRequest('first', 500)).toEqual(KENJI);
});

test('evictResponses removes only the responses that contain the id', async () => {
  await cache.evictResponses(KENJI.id);

  expect(await readOffline('first')).toBeUndefined();
  expect(await readOffline('second')).toEqual(MAYA);
});
