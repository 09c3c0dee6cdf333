import { sql } from 'kysely';
import type { ServerContext } from '../context';

/** A revocation is broadcast at once, but a process that is reconnecting to PostgreSQL misses it. */
export const REVOCATION_CHECK_INTERVAL_MS = 60_000;

/** Disconnects this process's sockets whose token is revoked or whose account is suspended. */
export async function disconnectRevokedSockets({
  db,
  io,
}: ServerContext): Promise<void> {
  const sockets = [...io.sockets.sockets.values()];
  if (sockets.length === 0) {
    return;
  }
  const tokenHashes = sockets.map(socket => socket.data.tokenHash);
  const validRows = await db
    .selectFrom('authTokens')
    .innerJoin('users', 'users.id', 'authTokens.userId')
    .select('tokenHash')
    .where('tokenHash', '=', sql<string>`any(${tokenHashes})`)
    .where('suspendedAt', 'is', null)
    .execute();
  const validHashes = new Set(validRows.map(row => row.tokenHash));
  for (const socket of sockets) {
    if (!validHashes.has(socket.data.tokenHash)) {
      socket.disconnect(true);
    }
  }
}
