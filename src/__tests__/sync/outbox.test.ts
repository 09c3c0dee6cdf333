import { createResponseError } from '../../../test/errorResponse';
import { createInMemoryServer } from '../../../test/inMemoryServer';
import { MemoryStorage } from '../../../test/memoryStorage';
import { createApiClient } from '../../api/apiClient';
import { getCurrentUser, updateProfile } from '../../contract/users';
import { LocalDatabase } from '../../sync/localDatabase';
import { Outbox } from '../../sync/outbox';

async function setUpOutbox(...displayNames: string[]) {
  const server = createInMemoryServer();
  const clientOptions = {
    baseUrl: '',
    token: server.signIn('archer').token,
    adapter: server.adapter,
  };
  const storage = new MemoryStorage();
  const database = await LocalDatabase.open(storage);
  const outbox = await Outbox.open(database);
  for (const displayName of displayNames) {
    outbox.enqueueWrite(
      updateProfile,
      { body: { displayName } },
      'sync.writes.profile',
    );
  }
  await database.flush();
  return {
    outbox,
    storage,
    clientOptions,
    api: createApiClient(clientOptions),
  };
}

test('writes survive a restart and are sent in order', async () => {
  const { storage, api } = await setUpOutbox('First', 'Second');
  const reopenedOutbox = await Outbox.open(await LocalDatabase.open(storage));

  await reopenedOutbox.sendPendingWrites(api);

  expect((await api.call(getCurrentUser, {})).displayName).toBe('Second');
});

test('a rejected write is kept with its cause and does not block the next one', async () => {
  const { outbox, api } = await setUpOutbox('', 'Valid');

  await outbox.sendPendingWrites(api);

  expect(outbox.store.getState().writes).toMatchObject([
    { rejection: { field: 'body.displayName' } },
  ]);
  expect((await api.call(getCurrentUser, {})).displayName).toBe('Valid');
});

test('a write repeated after a lost response does not undo a later change', async () => {
  const { outbox, api, clientOptions } = await setUpOutbox('Earlier');
  const lossyApi = createApiClient({
    ...clientOptions,
    async adapter(request) {
      await clientOptions.adapter(request);
      throw new Error('Network Error');
    },
  });
  await expect(outbox.sendPendingWrites(lossyApi)).rejects.toThrow(
    'Network Error',
  );
  await api.call(updateProfile, { body: { displayName: 'Later' } });

  await outbox.sendPendingWrites(api);

  expect((await api.call(getCurrentUser, {})).displayName).toBe('Later');
});

describe('a write that always fails', () => {
  async function sendRepeatedly(status: number, attemptCount: number) {
    const { outbox, clientOptions } = await setUpOutbox('Failing', 'Valid');
    const api = createApiClient({
      ...clientOptions,
      adapter: request =>
        request.data.includes('Failing')
          ? Promise.reject(createResponseError(request, status))
          : clientOptions.adapter(request),
    });
    for (let attempt = 0; attempt < attemptCount; attempt++) {
      await Promise.allSettled([outbox.sendPendingWrites(api)]);
    }
    return outbox.store.getState().writes;
  }

  test('with 500 keeps its position at first', async () => {
    expect(await sendRepeatedly(500, 3)).toMatchObject([
      { rejection: null },
      { rejection: null },
    ]);
  });

  test('with 500 is eventually listed as rejected, and the next one is sent', async () => {
    expect(await sendRepeatedly(500, 20)).toMatchObject([
      {
        input: { body: { displayName: 'Failing' } },
        rejection: { key: 'errors.internal' },
      },
    ]);
  });

  test('with 503 is never rejected', async () => {
    expect(await sendRepeatedly(503, 20)).toMatchObject([
      { rejection: null },
      { rejection: null },
    ]);
  });
});
