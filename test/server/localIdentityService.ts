import { createHash, generateKeyPairSync } from 'node:crypto';
import { createLocalJWKSet, jwtVerify, SignJWT, type JWTPayload } from 'jose';
import { createAppleProvider } from '../../server/auth/appleProvider';
import { createGoogleProvider } from '../../server/auth/googleProvider';
import { START_TIME } from './harness';

export const NOW_SECONDS = Date.parse(START_TIME) / 1000;
export const APPLE_CLAIMS = {
  iss: 'https://appleid.apple.com',
  aud: 'app.linecutter',
};
export const GOOGLE_CLAIMS = {
  iss: 'https://accounts.google.com',
  aud: 'web-client',
};
export const APPLE_WEB_CLIENT = {
  servicesId: 'app.linecutter.web',
  redirectUri: 'https://example.com/apple',
};

const now = () => new Date(START_TIME);
const signingKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
const clientKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const keySet = createLocalJWKSet({
  keys: [
    { ...signingKeys.publicKey.export({ format: 'jwk' }), kid: 'current' },
  ],
});

export function hashNonce(nonce: string) {
  return createHash('sha256').update(nonce).digest('hex');
}

export function signIdentityToken(
  claims: JWTPayload,
  privateKey = signingKeys.privateKey,
  kid = 'current',
) {
  return new SignJWT({ sub: 'subject', exp: NOW_SECONDS + 3600, ...claims })
    .setProtectedHeader({ alg: 'RS256', kid })
    .sign(privateKey);
}

/** The real providers on a local key set, with a stand-in for Apple's token and revocation endpoints. */
export function createLocalIdentityService() {
  const state = {
    isAppleReachable: true,
    forms: [] as Record<string, string>[],
  };

  /** The authorization code is taken as its subject. */
  const fetchApple: typeof fetch = async (url, init) => {
    if (!state.isAppleReachable) {
      throw new TypeError('fetch failed');
    }
    const form = Object.fromEntries(init!.body as URLSearchParams);
    await jwtVerify(form.client_secret, clientKeys.publicKey, {
      issuer: 'TEAM',
      subject: form.client_id,
      audience: 'https://appleid.apple.com',
      currentDate: now(),
    });
    state.forms.push({ ...form, url: String(url) });
    return form.code
      ? Response.json({
          refresh_token: `refresh-${form.code}`,
          id_token: await signIdentityToken({ sub: form.code }),
        })
      : new Response();
  };

  const identityProviders = {
    google: createGoogleProvider({
      keySet,
      clientIds: [GOOGLE_CLAIMS.aud],
      now,
    }),
    apple: createAppleProvider({
      keySet,
      clientIds: [APPLE_CLAIMS.aud, APPLE_WEB_CLIENT.servicesId],
      webClient: APPLE_WEB_CLIENT,
      teamId: 'TEAM',
      keyId: 'KEY',
      privateKey: clientKeys.privateKey,
      fetch: fetchApple,
      now,
    }),
  };
  return { identityProviders, state };
}
