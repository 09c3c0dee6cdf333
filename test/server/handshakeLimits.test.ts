import { setUpTestServer } from './harness';

const RATE_LIMIT_REFUSAL = { data: { key: 'errors.rateLimited' } };

const server = setUpTestServer({
  rateLimits: { accountHandshakesPerMinute: 60, addressHandshakesPerMinute: 1 },
  trustedProxies: ['127.0.0.1'],
});

/** `address` is only the header that a proxy would add; the connection is to loopback. */
function connectThroughProxy(address: string, token = 'unknown') {
  return server.connectSocket(token, { 'x-forwarded-for': address });
}

test('an account past its handshake rate is refused', async () => {
  const { token } = await server.signUp();
  for (let count = 0; count < 60; count++) {
    (await server.connectSocket(token)).close();
  }

  await expect(server.connectSocket(token)).rejects.toMatchObject(
    RATE_LIMIT_REFUSAL,
  );
});

test("an account's 51st open socket is refused", async () => {
  const { token } = await server.signUp();
  await Promise.all(
    Array.from({ length: 50 }, () => server.connectSocket(token)),
  );

  await expect(server.connectSocket(token)).rejects.toMatchObject(
    RATE_LIMIT_REFUSAL,
  );
});

describe('once an address has reached its limit of refused tokens', () => {
  beforeAll(() => connectThroughProxy('127.0.0.2').catch(() => {}));

  test('its next invalid token is rate-limited', async () => {
    await expect(connectThroughProxy('127.0.0.2')).rejects.toMatchObject(
      RATE_LIMIT_REFUSAL,
    );
  });

  test('a valid token from it still connects', async () => {
    const { token } = await server.signUp();

    expect((await connectThroughProxy('127.0.0.2', token)).connected).toBe(
      true,
    );
  });

  test('another address behind the same proxy is not rate-limited', async () => {
    await expect(connectThroughProxy('127.0.0.3')).rejects.toMatchObject({
      data: { key: 'errors.unauthorized' },
    });
  });
});
