import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { createApiClient } from '../../dev/server/apiClient';
import {
  createTemporaryDatabase,
  runMaintenanceStatement,
  type TemporaryDatabase,
} from '../../dev/server/database';
import { readSettings } from '../../server/settings';
import { signInWithGoogle } from '../../src/contract/auth';
import { getHealth } from '../../src/contract/health';
import { startTestServer } from './harness';

describe('settings', () => {
  const DATABASE_URL = 'postgresql://localhost/linecutter';

  test.each([
    ['DATABASE_URL: is required', {}],
    ['PORT', { DATABASE_URL, PORT: 'eighty' }],
    ['SIGNING_SECRET', { DATABASE_URL, SIGNING_SECRET: 'short' }],
    [
      'APPLE_TEAM_ID: is required',
      { DATABASE_URL, APPLE_CLIENT_ID: 'app.linecutter' },
    ],
  ])('the error says "%s"', (expected, environment) => {
    expect(() => readSettings(environment)).toThrow(expected);
  });
});

test('servers that start together on an empty database share one signing secret', async () => {
  const database = await createTemporaryDatabase();
  try {
    const servers = await Promise.all(
      [1, 2, 3].map(() => startTestServer({ databaseUrl: database.url })),
    );
    await Promise.all(servers.map(server => server.close()));

    expect(
      new Set(servers.map(({ context }) => context.signingSecret)).size,
    ).toBe(1);
  } finally {
    await database.drop();
  }
});

/** Starts server/main.ts with no provider settings. */
async function startServerProcess(databaseUrl: string) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
    cwd: path.join(__dirname, '../..'),
    env: {
      PGPASSWORD: process.env.PGPASSWORD,
      PGUSER: process.env.PGUSER,
      USER: process.env.USER,
      DATABASE_URL: databaseUrl,
      HOST: '127.0.0.1',
      PORT: '0',
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const logLines = createInterface({ input: child.stdout });

  function waitForLogMessage(prefix: string) {
    return new Promise<string>(resolve =>
      logLines.on('line', line => {
        const { msg } = JSON.parse(line);
        if (msg.startsWith(prefix)) {
          resolve(msg.slice(prefix.length));
        }
      }),
    );
  }

  const url = await waitForLogMessage('Server listening at ');
  return { child, url, client: createApiClient(url), waitForLogMessage };
}

describe('the server process', () => {
  let database: TemporaryDatabase;
  let server: Awaited<ReturnType<typeof startServerProcess>>;

  beforeAll(async () => {
    database = await createTemporaryDatabase();
  });
  beforeEach(async () => {
    server = await startServerProcess(database.url);
  });
  afterEach(() => server.child.kill('SIGKILL'));
  afterAll(() => database.drop());

  test('refuses a provider that is not configured', async () => {
    expect(
      await server.client.send(signInWithGoogle, {
        body: { identityToken: 'any' },
      }),
    ).toMatchObject({
      status: 403,
      error: { key: 'errors.providerUnavailable' },
    });
  });

  test('answers 503 during a database outage and 200 after it', async () => {
    await runMaintenanceStatement(
      `alter database ${database.name} allow_connections false`,
    );
    await runMaintenanceStatement(
      `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${database.name}'`,
    );
    const duringOutage = await server.client.send(getHealth);

    await runMaintenanceStatement(
      `alter database ${database.name} allow_connections true`,
    );
    const afterOutage = await server.client.send(getHealth);

    expect([duringOutage.status, afterOutage.status]).toEqual([503, 200]);
  });

  test('finishes a request in progress on SIGTERM, then exits with 0', async () => {
    const exit = once(server.child, 'exit');
    const pendingRequest = request(`${server.url}/auth/nonce`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', expect: '100-continue' },
    });
    await once(pendingRequest, 'continue');

    server.child.kill('SIGTERM');
    await server.waitForLogMessage('Shutting down');
    const [response] = await once(pendingRequest.end('{}'), 'response');

    expect([response.statusCode, await exit]).toEqual([200, [0, null]]);
  });
});
