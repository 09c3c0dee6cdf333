import { errors, jwtVerify, type JWTPayload, type JWTVerifyGetKey } from 'jose';
import {
  createProviderFailureError,
  createSignInRefusedError,
} from './identityProviders';

const CLOCK_TOLERANCE_SECONDS = 60;

export interface IdentityTokenOptions {
  /** The provider's public keys. */
  keySet: JWTVerifyGetKey;
  /** The accepted audiences. */
  clientIds: string[];
  now(): Date;
}

/** Distinguishes a key set that cannot be fetched from a token that names no key in it. */
function wrapKeySet(keySet: JWTVerifyGetKey): JWTVerifyGetKey {
  return async (header, token) => {
    try {
      return await keySet(header, token);
    } catch (error) {
      const isUnknownKey =
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys;
      throw isUnknownKey ? error : createProviderFailureError(error);
    }
  };
}

/** Verifies signature, issuer, audience and expiry, and returns the claims. */
export async function verifyIdentityToken(
  identityToken: string,
  issuers: string[],
  { keySet, clientIds, now }: IdentityTokenOptions,
): Promise<JWTPayload & { sub: string }> {
  try {
    const { payload } = await jwtVerify<{ sub: string }>(
      identityToken,
      wrapKeySet(keySet),
      {
        algorithms: ['RS256'],
        issuer: issuers,
        audience: clientIds,
        requiredClaims: ['sub', 'exp'],
        currentDate: now(),
        clockTolerance: CLOCK_TOLERANCE_SECONDS,
      },
    );
    return payload;
  } catch (error) {
    throw error instanceof errors.JOSEError
      ? createSignInRefusedError(`identityToken: ${error.message}`)
      : error;
  }
}
