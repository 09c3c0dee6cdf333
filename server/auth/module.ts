import {
  createNonce,
  revokeToken,
  signInWithApple,
  signInWithGoogle,
} from '../../src/contract/auth';
import { bindRoute } from '../http/bindRoute';
import type { ServerModule } from '../serverModule';
import {
  enqueueAppleRevocations,
  revokeAppleGrantJob,
  saveAppleGrant,
} from './appleGrants';
import { requireProvider } from './identityProviders';
import { consumeNonce, deleteExpiredNoncesJob, issueNonce } from './nonces';
import { revokeSessionToken } from './sessionTokens';
import { signInIdentity } from './signIn';

export const authModule: ServerModule = {
  routes: [
    bindRoute(createNonce, async (_request, context) => ({
      nonce: await issueNonce(context),
    })),

    bindRoute(signInWithApple, async ({ body }, context) => {
      const apple = requireProvider(context.identityProviders, 'apple');
      const identity = await apple.verifyToken(body.identityToken, body.nonce);
      await consumeNonce(context, body.nonce);
      const grant = await apple.exchangeCode(body.authorizationCode, identity);
      const response = await signInIdentity(context, {
        ...identity,
        displayName: body.displayName,
      });
      await saveAppleGrant(context.db, response.user.id, grant);
      return response;
    }),

    bindRoute(signInWithGoogle, async ({ body }, context) => {
      const google = requireProvider(context.identityProviders, 'google');
      return signInIdentity(
        context,
        await google.verifyToken(body.identityToken),
      );
    }),

    bindRoute(revokeToken, async ({ caller }, context) => {
      await revokeSessionToken(context, caller.tokenHash);
      return {};
    }),
  ],
  jobs: [deleteExpiredNoncesJob, revokeAppleGrantJob],
  onAccountDelete: enqueueAppleRevocations,
};
