import type {
  Identity,
  IdentityProviders,
} from '../../server/auth/identityProviders';

/** OpenID Connect's limit for a subject. */
const MAX_SUBJECT_LENGTH = 255;

/** The provider is fixed, so that both sign-in buttons reach the same account. */
function createDevIdentity(identityToken: string): Identity {
  return {
    provider: 'apple',
    subject: identityToken.slice(0, MAX_SUBJECT_LENGTH),
  };
}

/** Accepts any identity token, and takes the token as the subject. */
export const devIdentityProviders: Required<IdentityProviders> = {
  apple: {
    verifyToken: async identityToken => ({
      ...createDevIdentity(identityToken),
      clientId: 'app.linecutter',
    }),
    exchangeCode: async (code, { clientId }) => ({
      clientId,
      refreshToken: `refresh-${code}`,
    }),
    revokeGrant: async () => {},
  },
  google: {
    verifyToken: async identityToken => createDevIdentity(identityToken),
  },
};
