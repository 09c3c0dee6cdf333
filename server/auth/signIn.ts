import type { SignInResponse } from '../../src/contract/auth';
import { profileSchema } from '../../src/contract/users';
import type { ServerContext } from '../context';
import { ApiError } from '../http/apiError';
import { convertUserRow } from '../users/profile';
import type { Identity } from './identityProviders';
import { issueSessionToken } from './sessionTokens';

/** Finds or creates the account of a verified identity and issues a session token for it. */
export async function signInIdentity(
  context: ServerContext,
  { provider, subject, displayName }: Identity,
): Promise<SignInResponse> {
  const row = await context.db
    .insertInto('users')
    .values({
      authProvider: provider,
      authSubject: subject,
      // Profile setup asks for a name when the provider's is absent or invalid.
      displayName: profileSchema.shape.displayName.safeParse(displayName).data,
      createdAt: context.now().toISOString(),
    })
    // The update changes nothing; it makes RETURNING yield the existing row.
    .onConflict(conflict =>
      conflict
        .columns(['authProvider', 'authSubject'])
        .doUpdateSet(builder => ({
          createdAt: builder.ref('users.createdAt'),
        })),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  if (row.suspendedAt) {
    throw new ApiError(
      403,
      'errors.accountSuspended',
      'The account is suspended',
    );
  }
  return {
    token: await issueSessionToken(context, row.id),
    user: convertUserRow(row, context.now()),
  };
}
