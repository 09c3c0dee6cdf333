import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { io, type Socket } from 'socket.io-client';
import { createApiClient, signInAccount } from '../../dev/server/apiClient';
import { createTemporaryDatabase } from '../../dev/server/database';
import {
  startDevServer,
  type DevServerOptions,
} from '../../dev/server/startDevServer';
import { listJobs } from '../../server/jobs/worker';
import { runOperatorCommand } from '../../server/operator/operatorCommand';
import type { Profile } from '../../src/contract/users';

export const START_TIME = '2027-01-15T12:00:00.000Z';
export const HOUR_MS = 3_600_000;

/** Starts at `START_TIME` and moves only when a test moves it. */
function createClock() {
  let timeMs = Date.parse(START_TIME);
  return {
    now: () => new Date(timeMs),
    setTime(time: string) {
      timeMs = Date.parse(time);
    },
    advanceTime(durationMs: number) {
      timeMs += durationMs;
    },
  };
}

/** Starts a server on a temporary database. Given another's `databaseUrl`, it is a second process. */
export async function startTestServer(options: Partial<DevServerOptions> = {}) {
  const database = options.databaseUrl ? null : await createTemporaryDatabase();
  const databaseUrl = options.databaseUrl ?? database!.url;
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'linecutter-'));
  const clock = createClock();
  const sockets: Socket[] = [];

  async function deleteStorage() {
    await database?.drop();
    await rm(mediaDirectory, { recursive: true });
  }

  const server = await startDevServer({
    databaseUrl,
    mediaDirectory,
    port: 0,
    now: clock.now,
    hasJobWorker: false,
    ...options,
  }).catch(async error => {
    await deleteStorage();
    throw error;
  });
  const { url, db, context } = server;

  return {
    ...server,
    databaseUrl,
    clock,
    anonymous: createApiClient(url),
    /** Creates an account with a complete profile. */
    signUp: (profile: Partial<Profile> = {}) =>
      signInAccount(url, randomUUID(), {
        displayName: 'Test Archer',
        ...profile,
      }),
    signIn: (identityToken: string) => signInAccount(url, identityToken),
    async grantPro(userId: string, proExpiresAt = '2100-01-01T00:00:00.000Z') {
      await db
        .updateTable('users')
        .set({ proExpiresAt })
        .where('id', '=', userId)
        .execute();
    },
    /** The queue deletes a finished job's row in the background, so this also waits for that. */
    async runQueuedJobs() {
      await server.runQueuedJobs();
      const lockedJobs = sql`select from graphile_worker.jobs where locked_at is not null`;
      while ((await lockedJobs.execute(db)).rows.length > 0) {
        await sleep(10);
      }
    },
    runCronJob: (name: string) =>
      listJobs(context)
        .find(job => job.name === name)!
        .run(context),
    runOperatorCommand: (...commandLine: string[]) =>
      runOperatorCommand(context, commandLine),
    /** Rejects with the handshake's error, whose `data` is an `ErrorDetail`. */
    connectSocket(token?: string, extraHeaders?: Record<string, string>) {
      const socket = io(url, {
        transports: ['websocket'],
        auth: { token },
        extraHeaders,
        reconnection: false,
        forceNew: true,
      });
      sockets.push(socket);
      return new Promise<Socket>((resolve, reject) => {
        socket.once('connect', () => resolve(socket));
        socket.once('connect_error', reject);
      });
    },
    async close() {
      sockets.forEach(socket => socket.close());
      await server.close();
      await deleteStorage();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** One server for a test file. The object is filled before the first test; its clock is reset before each. */
export function setUpTestServer(options?: Partial<DevServerOptions>) {
  const server = {} as TestServer;
  beforeAll(async () => Object.assign(server, await startTestServer(options)));
  beforeEach(() => server.clock.setTime(START_TIME));
  afterAll(() => server.close());
  return server;
}

export function waitForSocketEvent<Payload>(socket: Socket, name: string) {
  return new Promise<Payload>(resolve => socket.once(name, resolve));
}
