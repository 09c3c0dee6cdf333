import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { UnsecuredJWT, type JWTPayload } from 'jose';
import { createApiClient } from '../../dev/server/apiClient';
import { createGoogleProvider } from '../../server/auth/googleProvider';
import { deleteUser } from '../../server/users/deleteUser';
import {
  createNonce,
  signInWithApple,
  signInWithGoogle,
} from '../../src/contract/auth';
import { getCurrentUser } from '../../src/contract/users';
import { setUpTestServer } from './harness';
import {
  APPLE_CLAIMS,
  APPLE_WEB_CLIENT,
  createLocalIdentityService,
  GOOGLE_CLAIMS,
  hashNonce,
  NOW_SECONDS,
  signIdentityToken,
} from './localIdentityService';

const REFUSAL = { status: 401, error: { key: 'errors.signInRefused' } };
const INVALID_CLAIMS: [string, JWTPayload][] = [
  ['another issuer', { iss: 'https://example.com' }],
  ['another audience', { aud: 'another.app' }],
  ['a past expiry', { exp: NOW_SECONDS - 120 }],
  ['no expiry', { exp: undefined }],
  ['no subject', { sub: undefined }],
];

const { identityProviders, state } = createLocalIdentityService();
const server = setUpTestServer({ identityProviders, log: { level: 'silent' } });

beforeEach(() => Object.assign(state, { isAppleReachable: true, forms: [] }));

async function buildGoogleInput(claims: JWTPayload = {}) {
  return {
    body: {
      identityToken: await signIdentityToken({
        ...GOOGLE_CLAIMS,
        sub: randomUUID(),
        ...claims,
      }),
    },
  };
}

async function buildAppleCredential(claims: JWTPayload = {}) {
  const { nonce } = await server.anonymous.call(createNonce);
  const sub = claims.sub ?? randomUUID();
  const identityToken = await signIdentityToken({
    ...APPLE_CLAIMS,
    sub,
    nonce: hashNonce(nonce),
    ...claims,
  });
  return { identityToken, nonce, authorizationCode: sub };
}

function sendGoogleToken(identityToken: string) {
  return server.anonymous.send(signInWithGoogle, { body: { identityToken } });
}

function sendAppleCredential(body: unknown) {
  return server.anonymous.send(signInWithApple, { body });
}

describe('Google', () => {
  test('a valid token creates an account and a working session token', async () => {
    const { token } = await server.anonymous.call(
      signInWithGoogle,
      await buildGoogleInput({ name: 'Ana Ruiz' }),
    );

    expect(
      await createApiClient(server.url, token).call(getCurrentUser),
    ).toMatchObject({
      authProvider: 'google',
      displayName: 'Ana Ruiz',
      isProfileComplete: false,
    });
  });

  test('concurrent first sign-ins create one account', async () => {
    const input = await buildGoogleInput();

    const responses = await Promise.all(
      [1, 2, 3].map(() => server.anonymous.call(signInWithGoogle, input)),
    );

    expect(new Set(responses.map(({ user }) => user.id)).size).toBe(1);
  });

  test('the issuer without a scheme is accepted', async () => {
    const { status } = await server.anonymous.send(
      signInWithGoogle,
      await buildGoogleInput({ iss: 'accounts.google.com' }),
    );

    expect(status).toBe(200);
  });

  test.each(INVALID_CLAIMS)(
    'a token with %s is refused',
    async (_name, claims) => {
      expect(
        await server.anonymous.send(
          signInWithGoogle,
          await buildGoogleInput(claims),
        ),
      ).toMatchObject(REFUSAL);
    },
  );

  test.each(['current', 'unknown'])(
    'a foreign signature with key id "%s" is refused',
    async keyId => {
      const { privateKey } = generateKeyPairSync('rsa', {
        modulusLength: 2048,
      });

      expect(
        await sendGoogleToken(
          await signIdentityToken(GOOGLE_CLAIMS, privateKey, keyId),
        ),
      ).toMatchObject(REFUSAL);
    },
  );

  test('an unsigned token is refused', async () => {
    const token = new UnsecuredJWT({
      ...GOOGLE_CLAIMS,
      sub: 'subject',
      exp: NOW_SECONDS + 60,
    }).encode();

    expect(await sendGoogleToken(token)).toMatchObject(REFUSAL);
  });

  test.each(['text', 'a.b.c', '..', 'bnVsbA.bnVsbA.bnVsbA'])(
    'the non-token "%s" is refused',
    async token => {
      expect(await sendGoogleToken(token)).toMatchObject(REFUSAL);
    },
  );

  test('an unreachable key set is an outage, not a refusal', async () => {
    const provider = createGoogleProvider({
      keySet: () => Promise.reject(new TypeError('fetch failed')),
      clientIds: [GOOGLE_CLAIMS.aud],
      now: server.clock.now,
    });

    await expect(
      provider.verifyToken(await signIdentityToken(GOOGLE_CLAIMS)),
    ).rejects.toMatchObject({ status: 503 });
  });
});

describe('Apple', () => {
  test('the name of the first sign-in is kept', async () => {
    const sub = randomUUID();
    await sendAppleCredential({
      ...(await buildAppleCredential({ sub })),
      displayName: 'Mei Sato',
    });

    expect(
      (await sendAppleCredential(await buildAppleCredential({ sub }))).body,
    ).toMatchObject({
      user: { authProvider: 'apple', displayName: 'Mei Sato' },
    });
  });

  test('the same subject at Google is another account', async () => {
    const sub = randomUUID();

    const apple = await server.anonymous.call(signInWithApple, {
      body: await buildAppleCredential({ sub }),
    });
    const google = await server.anonymous.call(
      signInWithGoogle,
      await buildGoogleInput({ sub }),
    );

    expect(apple.user.id).not.toBe(google.user.id);
  });

  test.each<[string, JWTPayload]>([
    ...INVALID_CLAIMS,
    ['another nonce', { nonce: hashNonce('another') }],
    ['no nonce', { nonce: undefined }],
  ])('a token with %s is refused', async (_name, claims) => {
    expect(
      await sendAppleCredential(await buildAppleCredential(claims)),
    ).toMatchObject(REFUSAL);
  });

  test('a nonce works once', async () => {
    const credential = await buildAppleCredential();
    await server.anonymous.call(signInWithApple, { body: credential });

    expect(await sendAppleCredential(credential)).toMatchObject(REFUSAL);
  });

  test('a nonce expires after ten minutes', async () => {
    const credential = await buildAppleCredential();
    server.clock.advanceTime(10 * 60_000);

    expect(await sendAppleCredential(credential)).toMatchObject(REFUSAL);
  });

  test('the cleanup job deletes only expired nonces', async () => {
    await server.anonymous.call(createNonce);
    server.clock.advanceTime(10 * 60_000);
    const { nonce } = await server.anonymous.call(createNonce);

    await server.runCronJob('deleteExpiredNonces');

    expect(
      await server.db.selectFrom('authNonces').select('nonce').execute(),
    ).toEqual([{ nonce }]);
  });

  test("another subject's authorization code is refused", async () => {
    expect(
      await sendAppleCredential({
        ...(await buildAppleCredential()),
        authorizationCode: 'another',
      }),
    ).toMatchObject(REFUSAL);
  });

  test("Android's code is exchanged with the Services ID and its redirect URI", async () => {
    await sendAppleCredential(
      await buildAppleCredential({ aud: APPLE_WEB_CLIENT.servicesId }),
    );

    expect(state.forms).toMatchObject([
      {
        client_id: APPLE_WEB_CLIENT.servicesId,
        redirect_uri: APPLE_WEB_CLIENT.redirectUri,
      },
    ]);
  });

  test('an outage at Apple gives 503', async () => {
    state.isAppleReachable = false;

    expect(
      await sendAppleCredential(await buildAppleCredential()),
    ).toMatchObject({
      status: 503,
      error: { key: 'errors.providerUnavailable' },
    });
  });

  test('deleting the account revokes the refresh token', async () => {
    const { user } = await server.anonymous.call(signInWithApple, {
      body: await buildAppleCredential({ sub: 'leaver' }),
    });

    await deleteUser(server.context, user.id);
    await server.runQueuedJobs();

    expect(state.forms.at(-1)).toMatchObject({
      url: 'https://appleid.apple.com/auth/revoke',
      client_id: 'app.linecutter',
      token: 'refresh-leaver',
    });
  });
});
