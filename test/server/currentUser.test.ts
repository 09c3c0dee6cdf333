import { randomUUID } from 'node:crypto';
import type { AccountClient } from '../../dev/server/apiClient';
import { revokeToken, signInWithGoogle } from '../../src/contract/auth';
import { getCurrentUser, updateProfile } from '../../src/contract/users';
import { setUpTestServer, START_TIME } from './harness';

const server = setUpTestServer();
let archer: AccountClient;

beforeEach(async () => {
  archer = await server.signIn(randomUUID());
});

describe('session tokens', () => {
  function suspendArcher() {
    return server.db
      .updateTable('users')
      .set({ suspendedAt: START_TIME })
      .where('id', '=', archer.userId)
      .execute();
  }

  test('the database does not hold the token', async () => {
    const rows = await server.db
      .selectFrom('authTokens')
      .selectAll()
      .where('userId', '=', archer.userId)
      .execute();

    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toContain(archer.token);
  });

  test('signing out revokes only that token', async () => {
    const secondDevice = await server.signIn(archer.identityToken);

    await archer.call(revokeToken);

    expect((await archer.send(getCurrentUser)).status).toBe(401);
    expect((await secondDevice.send(getCurrentUser)).status).toBe(200);
  });

  test("a suspended account's token is refused", async () => {
    await suspendArcher();

    expect(await archer.send(getCurrentUser)).toMatchObject({
      status: 401,
      error: { key: 'errors.accountSuspended' },
    });
  });

  test('a suspended account cannot sign in', async () => {
    await suspendArcher();

    expect(
      await server.anonymous.send(signInWithGoogle, {
        body: { identityToken: archer.identityToken },
      }),
    ).toMatchObject({
      status: 403,
      error: { key: 'errors.accountSuspended' },
    });
  });
});

describe('profile updates', () => {
  test('only a display name completes the profile', async () => {
    const withoutName = await archer.call(updateProfile, {
      body: { language: 'ko' },
    });
    const withName = await archer.call(updateProfile, {
      body: { displayName: 'Ana' },
    });

    expect([withoutName.isProfileComplete, withName.isProfileComplete]).toEqual(
      [false, true],
    );
  });

  test('a location is rounded to 0.01°', async () => {
    const user = await archer.call(updateProfile, {
      body: { locationGeo: { lat: 51.50735, lon: -0.12776 } },
    });

    expect(user.locationGeo).toEqual({ lat: 51.51, lon: -0.13 });
  });

  test('null removes the location', async () => {
    await archer.call(updateProfile, {
      body: { locationGeo: { lat: 1, lon: 2 } },
    });

    expect(
      await archer.call(updateProfile, { body: { locationGeo: null } }),
    ).toMatchObject({ locationGeo: null });
  });

  test("a minor's account is private by default", async () => {
    expect(
      await archer.call(updateProfile, { body: { isMinor: true } }),
    ).toMatchObject({ isPrivate: true });
  });

  test("a minor's choice of an open account is kept", async () => {
    await archer.call(updateProfile, {
      body: { isMinor: true, isPrivate: false },
    });

    expect(
      await archer.call(updateProfile, { body: { isMinor: true } }),
    ).toMatchObject({ isPrivate: false });
  });

  test('fields that the server owns are ignored', async () => {
    const { body } = await archer.send(updateProfile, {
      body: {
        id: randomUUID(),
        isPro: true,
        proExpiresAt: '2100-01-01T00:00:00.000Z',
        verified: true,
        verifiedByClubId: randomUUID(),
      },
    });

    expect(body).toMatchObject({
      id: archer.userId,
      isPro: false,
      verified: false,
    });
  });

  test.each([
    ['2027-01-31T23:59:59.999Z', true],
    ['2027-02-01T00:00:00.000Z', false],
  ])(
    'at %s, Pro that expires on 1 February gives isPro %s',
    async (time, isPro) => {
      await server.grantPro(archer.userId, '2027-02-01T00:00:00.000Z');
      server.clock.setTime(time);

      expect(await archer.call(getCurrentUser)).toMatchObject({ isPro });
    },
  );
});

describe('idempotency keys', () => {
  test("a repeat does not undo another device's later write", async () => {
    const input = {
      body: { displayName: 'First' },
      idempotencyKey: randomUUID(),
    };
    await archer.call(updateProfile, input);
    await archer.call(updateProfile, { body: { displayName: 'Second' } });

    expect(await archer.call(updateProfile, input)).toMatchObject({
      displayName: 'Second',
    });
  });

  test("another account's key does not suppress a write", async () => {
    const input = {
      body: { displayName: 'Ana' },
      idempotencyKey: randomUUID(),
    };
    await (await server.signUp()).call(updateProfile, input);

    expect(await archer.call(updateProfile, input)).toMatchObject({
      displayName: 'Ana',
    });
  });

  test('a malformed key is refused', async () => {
    expect(
      await archer.send(updateProfile, { body: {}, idempotencyKey: 'key' }),
    ).toMatchObject({
      status: 400,
      error: { field: 'headers.idempotency-key' },
    });
  });
});
