import type { KeyObject } from 'node:crypto';
import { decodeJwt, SignJWT } from 'jose';
import { z } from 'zod';
import {
  createProviderFailureError,
  createSignInRefusedError,
  type AppleGrant,
  type AppleIdentity,
  type AppleProvider,
} from './identityProviders';
import {
  verifyIdentityToken,
  type IdentityTokenOptions,
} from './identityToken';
import { hashSecret } from './secrets';

const APPLE_ORIGIN = 'https://appleid.apple.com';
export const APPLE_KEY_SET_URL = `${APPLE_ORIGIN}/auth/keys`;
const CLIENT_SECRET_LIFETIME_MS = 5 * 60_000;
const REQUEST_TIMEOUT_MS = 10_000;

interface AppleProviderOptions extends IdentityTokenOptions {
  teamId: string;
  keyId: string;
  /** The Sign in with Apple key (.p8) that signs client secrets. */
  privateKey: KeyObject;
  /** Android's web flow. Exchanging its codes requires the redirect URI that they were issued for. */
  webClient?: { servicesId: string; redirectUri: string };
  fetch: typeof fetch;
}

const tokenResponseSchema = z.object({
  refresh_token: z.string(),
  id_token: z.string(),
});

function createClientSecret(
  { teamId, keyId, privateKey, now }: AppleProviderOptions,
  clientId: string,
): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: keyId })
    .setIssuer(teamId)
    .setSubject(clientId)
    .setAudience(APPLE_ORIGIN)
    .setIssuedAt(now())
    .setExpirationTime(new Date(now().getTime() + CLIENT_SECRET_LIFETIME_MS))
    .sign(privateKey);
}

async function postForm(
  options: AppleProviderOptions,
  path: string,
  clientId: string,
  fields: Record<string, string>,
): Promise<Response> {
  const body = new URLSearchParams({
    ...fields,
    client_id: clientId,
    client_secret: await createClientSecret(options, clientId),
  });
  const response = await options
    .fetch(APPLE_ORIGIN + path, {
      method: 'POST',
      body,
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    })
    .catch(error => {
      throw createProviderFailureError(error);
    });
  if (response.ok) {
    return response;
  }
  const errorText = await response.text();
  throw errorText.includes('invalid_grant')
    ? createSignInRefusedError(`Apple's ${path} answered invalid_grant`)
    : createProviderFailureError(
        `${path} answered ${response.status}: ${errorText}`,
      );
}

export function createAppleProvider(
  options: AppleProviderOptions,
): AppleProvider {
  return {
    async verifyToken(identityToken, nonce): Promise<AppleIdentity> {
      const claims = await verifyIdentityToken(
        identityToken,
        [APPLE_ORIGIN],
        options,
      );
      if (claims.nonce !== hashSecret(nonce)) {
        throw createSignInRefusedError(
          'identityToken: the nonce claim is not the SHA-256 of nonce',
        );
      }
      return {
        provider: 'apple',
        subject: claims.sub,
        clientId: String(claims.aud),
      };
    },

    async exchangeCode(code, { clientId, subject }): Promise<AppleGrant> {
      const response = await postForm(options, '/auth/token', clientId, {
        grant_type: 'authorization_code',
        code,
        ...(options.webClient?.servicesId === clientId && {
          redirect_uri: options.webClient.redirectUri,
        }),
      });
      const tokens = tokenResponseSchema.parse(await response.json());
      if (decodeJwt(tokens.id_token).sub !== subject) {
        throw createSignInRefusedError(
          'authorizationCode and identityToken have different subjects',
        );
      }
      return { clientId, refreshToken: tokens.refresh_token };
    },

    async revokeGrant({ clientId, refreshToken }): Promise<void> {
      await postForm(options, '/auth/revoke', clientId, {
        token: refreshToken,
        token_type_hint: 'refresh_token',
      });
    },
  };
}
