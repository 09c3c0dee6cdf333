import type { AuthProvider } from '../../src/contract/users';
import { ApiError } from '../http/apiError';

/** `provider` and `subject` together identify an account. */
export interface Identity {
  provider: AuthProvider;
  subject: string;
  displayName?: string;
}

export interface AppleIdentity extends Identity {
  /** The token's audience: the bundle id on iOS, the Services ID on Android. */
  clientId: string;
}

export interface AppleGrant {
  clientId: string;
  refreshToken: string;
}

export interface AppleProvider {
  /** `nonce` is the raw nonce; the token must carry its SHA-256. */
  verifyToken(identityToken: string, nonce: string): Promise<AppleIdentity>;
  exchangeCode(
    authorizationCode: string,
    identity: AppleIdentity,
  ): Promise<AppleGrant>;
  revokeGrant(grant: AppleGrant): Promise<void>;
}

export interface GoogleProvider {
  verifyToken(identityToken: string): Promise<Identity>;
}

/** Sign-in with an absent provider is refused. */
export interface IdentityProviders {
  apple?: AppleProvider;
  google?: GoogleProvider;
}

export function requireProvider<Name extends AuthProvider>(
  providers: IdentityProviders,
  name: Name,
): NonNullable<IdentityProviders[Name]> {
  const provider = providers[name];
  if (!provider) {
    throw new ApiError(
      403,
      'errors.providerUnavailable',
      `Identity provider ${name} is not configured`,
    );
  }
  return provider;
}

export function createSignInRefusedError(reason: string): ApiError {
  return new ApiError(401, 'errors.signInRefused', reason);
}

export function createProviderFailureError(cause: unknown): ApiError {
  return new ApiError(
    503,
    'errors.providerUnavailable',
    'The request to the identity provider failed',
    { cause },
  );
}
