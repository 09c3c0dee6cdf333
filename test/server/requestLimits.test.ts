import axios from 'axios';
import {
  createApiClient,
  type AccountClient,
  type ApiClient,
} from '../../dev/server/apiClient';
import { getCurrentUser, updateProfile } from '../../src/contract/users';
import { setUpTestServer } from './harness';

describe('size and syntax', () => {
  const logLines: string[] = [];
  const server = setUpTestServer({
    log: { level: 'debug', stream: { write: line => logLines.push(line) } },
  });
  let archer: AccountClient;

  beforeAll(async () => {
    archer = await server.signUp();
  });

  async function sendPatch(path: string, body: string, headers = {}) {
    const response = await fetch(server.url + path, {
      method: 'PATCH',
      body,
      headers: {
        authorization: `Bearer ${archer.token}`,
        'content-type': 'application/json',
        ...headers,
      },
    });
    return { status: response.status, ...(await response.json()).error };
  }

  test.each([
    ['truncated JSON', 400, '{"displayName":'],
    ['an empty body', 400, ''],
    ['a __proto__ key', 400, '{"__proto__": {}}'],
    [
      '100,000 levels of nesting',
      400,
      `{"a":${'['.repeat(100_000)}${']'.repeat(100_000)}}`,
    ],
    ['60,000 array items', 413, JSON.stringify({ a: Array(60_000).fill(0) })],
  ])('%s gets %d', async (_name, status, body) => {
    expect(await sendPatch('/me', body)).toMatchObject({
      status,
      field: 'body',
    });
  });

  test('a body over 1 MiB gets 413', async () => {
    const response = await server.app.inject({
      method: 'PATCH',
      url: '/me',
      headers: { authorization: `Bearer ${archer.token}` },
      body: { displayName: 'x'.repeat(1024 * 1024) },
    });

    expect([response.statusCode, response.json().error]).toMatchObject([
      413,
      { key: 'errors.tooLarge', field: 'body' },
    ]);
  });

  test('an overlong field is named', async () => {
    expect(
      await archer.send(updateProfile, {
        body: { displayName: 'x'.repeat(61) },
      }),
    ).toMatchObject({
      status: 400,
      error: { field: 'body.displayName' },
    });
  });

  test('another content type gets 415', async () => {
    expect(
      await sendPatch('/me', '<a/>', { 'content-type': 'text/xml' }),
    ).toMatchObject({ status: 415, key: 'errors.invalidRequest' });
  });

  test('headers over 16 KiB get 431', async () => {
    expect(
      await sendPatch('/me', '{}', { padding: 'x'.repeat(17_000) }),
    ).toMatchObject({ status: 431, field: 'headers' });
  });

  test('a malformed URL gets 400', async () => {
    expect(await sendPatch('/sessions/%E0%A4%A', '{}')).toMatchObject({
      status: 400,
      field: 'url',
    });
  });

  test('an unknown route gets 404', async () => {
    expect(await sendPatch('/unknown', '{}')).toMatchObject({
      status: 404,
      key: 'errors.notFound',
    });
  });

  test("axios's POST without a body is accepted", async () => {
    const { status } = await axios.post(`${server.url}/auth/nonce`, undefined, {
      proxy: false,
    });

    expect(status).toBe(200);
  });

  test('the log holds the route, but no token or signature', async () => {
    await sendPatch('/me?signature=url-signature', '{}');
    await sendPatch('/unknown?signature=url-signature', '{}');

    const log = logLines.join('');
    expect(log).toContain('"route":"/me"');
    for (const secret of [
      archer.token,
      archer.identityToken,
      'url-signature',
    ]) {
      expect(log).not.toContain(secret);
    }
  });
});

describe('rate', () => {
  const server = setUpTestServer({
    rateLimits: { accountRequestsPerMinute: 3, addressRequestsPerMinute: 5 },
  });
  let busyArcher: ApiClient;
  let clubmate: ApiClient;

  beforeAll(async () => {
    busyArcher = await server.signIn('busy');
    clubmate = await server.signIn('clubmate');
  });

  async function sendRepeatedly(client: ApiClient, requestCount: number) {
    const responses = [];
    while (responses.length < requestCount) {
      responses.push(await client.send(getCurrentUser));
    }
    return responses;
  }

  test('an account past its limit gets 429 with Retry-After', async () => {
    const responses = await sendRepeatedly(busyArcher, 4);

    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 429]);
    expect(Number(responses[3].headers.get('retry-after'))).toBeGreaterThan(0);
  });

  test('refused tokens count against their address', async () => {
    const responses = await sendRepeatedly(
      createApiClient(server.url, 'unknown'),
      6,
    );

    expect(responses[5]).toMatchObject({
      status: 429,
      error: { key: 'errors.rateLimited' },
    });
  });

  test('another account at the same address is not limited', async () => {
    await sendRepeatedly(busyArcher, 4);
    await sendRepeatedly(server.anonymous, 6);

    expect((await clubmate.send(getCurrentUser)).status).toBe(200);
  });
});
