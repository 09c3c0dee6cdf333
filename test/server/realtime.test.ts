import { sql } from 'kysely';
import { z } from 'zod';
import type { AccountClient } from '../../dev/server/apiClient';
import { SERVER_MODULES } from '../../server/modules';
import { bindSocketEvent } from '../../server/realtime/bindSocketEvent';
import { disconnectRevokedSockets } from '../../server/realtime/revokedSockets';
import { getUserRoom } from '../../server/realtime/rooms';
import { deleteUser } from '../../server/users/deleteUser';
import { revokeToken } from '../../src/contract/auth';
import { defineSocketEvent } from '../../src/contract/socketEvent';
import {
  setUpTestServer,
  startTestServer,
  waitForSocketEvent,
  type TestServer,
} from './harness';

const echoEvent = defineSocketEvent({
  name: 'echo',
  payload: z.object({ text: z.string() }),
  response: z.object({ text: z.string(), userId: z.string() }),
});
const echoModule = {
  socketEvents: [
    bindSocketEvent(echoEvent, async ({ payload, caller }) => ({
      ...payload,
      ...caller,
    })),
  ],
};
const log = { level: 'silent' } as const;
const server = setUpTestServer({
  modules: [...SERVER_MODULES, echoModule],
  rateLimits: { accountEventsPerMinute: 2 },
  log,
});
let archer: AccountClient;

beforeEach(async () => {
  archer = await server.signUp();
});

function deleteTokenRows() {
  return server.db
    .deleteFrom('authTokens')
    .where('userId', '=', archer.userId)
    .execute();
}

describe('the handshake', () => {
  test.each([undefined, 'unknown'])('refuses the token %s', async token => {
    await expect(server.connectSocket(token)).rejects.toMatchObject({
      data: { key: 'errors.unauthorized' },
    });
  });

  test('accepts the Authorization header', async () => {
    const socket = await server.connectSocket(undefined, {
      authorization: `Bearer ${archer.token}`,
    });

    expect(socket.connected).toBe(true);
  });
});

describe('an event', () => {
  test('is acknowledged with only the fields of its response schema', async () => {
    const socket = await server.connectSocket(archer.token);

    expect(await socket.emitWithAck('echo', { text: 'X' })).toEqual({
      data: { text: 'X', userId: archer.userId },
    });
  });

  test('with an invalid payload names the field', async () => {
    const socket = await server.connectSocket(archer.token);

    expect(await socket.emitWithAck('echo', { text: 10 })).toMatchObject({
      error: { field: 'payload.text' },
    });
  });

  test('past the rate limit is refused', async () => {
    const socket = await server.connectSocket(archer.token);
    socket.emit('echo').emit('unknown');

    expect(await socket.emitWithAck('echo', { text: 'X' })).toMatchObject({
      error: { key: 'errors.rateLimited' },
    });
  });

  test("counts against the limit of the account's other sockets", async () => {
    const firstSocket = await server.connectSocket(archer.token);
    const secondSocket = await server.connectSocket(archer.token);
    await firstSocket.emit('echo').emitWithAck('echo');

    expect(await secondSocket.emitWithAck('echo', { text: 'X' })).toMatchObject(
      {
        error: { key: 'errors.rateLimited' },
      },
    );
  });

  test('checks the token again', async () => {
    const socket = await server.connectSocket(archer.token);
    await deleteTokenRows();

    expect(await socket.emitWithAck('echo', { text: 'X' })).toMatchObject({
      error: { key: 'errors.unauthorized' },
    });
  });
});

describe('a second process', () => {
  let secondServer: TestServer;

  beforeAll(async () => {
    secondServer = await startTestServer({
      databaseUrl: server.databaseUrl,
      log,
    });
  });
  afterAll(() => secondServer.close());

  test.each([10, 10_000])(
    'relays a broadcast of %d characters',
    async length => {
      const received = waitForSocketEvent(
        await secondServer.connectSocket(archer.token),
        'news',
      );

      server.context.io
        .to(getUserRoom(archer.userId))
        .emit('news', 'x'.repeat(length));

      expect(await received).toHaveLength(length);
    },
  );

  test.each([
    ['sign-out', () => archer.call(revokeToken)],
    ['account deletion', () => deleteUser(server.context, archer.userId)],
    [
      'a revocation whose broadcast it missed',
      () =>
        deleteTokenRows().then(() =>
          disconnectRevokedSockets(secondServer.context),
        ),
    ],
  ])('disconnects a socket after %s', async (_name, revoke) => {
    const reason = waitForSocketEvent(
      await secondServer.connectSocket(archer.token),
      'disconnect',
    );

    await revoke();

    expect(await reason).toBe('io server disconnect');
  });

  test('relays a broadcast from a process that closes right after it', async () => {
    const received = waitForSocketEvent(
      await secondServer.connectSocket(archer.token),
      'news',
    );
    const commandServer = await startTestServer({
      databaseUrl: server.databaseUrl,
    });

    commandServer.context.io.emit('other');
    commandServer.context.io.emit('news', 'X');
    await commandServer.close();

    expect(await received).toBe('X');
  });

  test.each([1, 2])(
    'relays broadcasts after listener connection loss %d',
    async () => {
      const received = waitForSocketEvent(
        await secondServer.connectSocket(archer.token),
        'news',
      );
      const { rows } = await sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and query like 'LISTEN%'
    `.execute(server.db);

      const timer = setInterval(() => server.context.io.emit('news', 'X'), 200);
      const payload = await received.finally(() => clearInterval(timer));

      expect(rows).not.toHaveLength(0);
      expect(payload).toBe('X');
    },
  );
});
