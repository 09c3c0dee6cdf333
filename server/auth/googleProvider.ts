import type { GoogleProvider, Identity } from './identityProviders';
import {
  verifyIdentityToken,
  type IdentityTokenOptions,
} from './identityToken';

export const GOOGLE_KEY_SET_URL = 'https://www.googleapis.com/oauth2/v3/certs';
const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

export function createGoogleProvider(
  options: IdentityTokenOptions,
): GoogleProvider {
  return {
    async verifyToken(identityToken): Promise<Identity> {
      const { sub, name } = await verifyIdentityToken(
        identityToken,
        GOOGLE_ISSUERS,
        options,
      );
      return {
        provider: 'google',
        subject: sub,
        displayName: typeof name === 'string' ? name : undefined,
      };
    },
  };
}
