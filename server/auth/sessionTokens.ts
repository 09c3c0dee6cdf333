import type { ServerContext } from '../context';
import { definePreparedQuery } from '../database/preparedQuery';
import { ApiError, createUnauthorizedError } from '../http/apiError';
import { getTokenRoom } from '../realtime/rooms';
import type { UserRow } from '../users/tables';
import { isProActive, type Caller } from './caller';
import { generateSecret, hashSecret } from './secrets';

const selectTokenOwner = definePreparedQuery<
  Pick<UserRow, 'id' | 'proExpiresAt' | 'suspendedAt'>
>(`
  select users.id, pro_expires_at, suspended_at
  from auth_tokens join users on users.id = user_id
  where token_hash = $1
`);

export function parseBearerToken(
  header: string | undefined,
): string | undefined {
  return header?.match(/^Bearer (\S+)$/i)?.[1];
}

export async function issueSessionToken(
  { db, now }: ServerContext,
  userId: string,
): Promise<string> {
  const token = generateSecret();
  await db
    .insertInto('authTokens')
    .values({
      tokenHash: hashSecret(token),
      userId,
      createdAt: now().toISOString(),
    })
    .execute();
  return token;
}

/** A suspended account gets 401 too, so that its app signs out and keeps its unsynced work. */
export async function authenticateToken(
  { db, now }: ServerContext,
  token: string | undefined,
): Promise<Caller> {
  if (!token) {
    throw createUnauthorizedError();
  }
  const tokenHash = hashSecret(token);
  const [user] = await selectTokenOwner(db, [tokenHash]);
  if (!user) {
    throw createUnauthorizedError();
  }
  if (user.suspendedAt) {
    throw new ApiError(
      401,
      'errors.accountSuspended',
      'The account is suspended',
    );
  }
  return {
    userId: user.id,
    tokenHash,
    isPro: isProActive(user.proExpiresAt, now()),
  };
}

export async function revokeSessionToken(
  { db, io }: ServerContext,
  tokenHash: string,
): Promise<void> {
  await db
    .deleteFrom('authTokens')
    .where('tokenHash', '=', tokenHash)
    .execute();
  io.in(getTokenRoom(tokenHash)).disconnectSockets(true);
}
