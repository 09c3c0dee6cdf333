import { sql } from 'kysely';
import type { SessionSummary } from '../../src/archery/sessionSummary';
import type { RouteResponse } from '../../src/contract/route';
import type { getSharedSession } from '../../src/contract/sharedSessions';
import type { Database } from '../database/tables';
import { createNotFoundError } from '../http/apiError';
import { canSeeAccount } from './visibility';

const RECENT_SESSION_COUNT = 3;

/** A guest's card is another archer's score, so it is never shown as the account's. */
export const IS_SHAREABLE_SESSION = sql<boolean>`(sessions.finished_at is not null and sessions.origin <> 'guest')`;

export async function listRecentSessions(
  db: Database,
  userId: string,
): Promise<SessionSummary[]> {
  const rows = await db
    .selectFrom('sessions')
    .select('summary')
    .where('userId', '=', userId)
    .where(IS_SHAREABLE_SESSION)
    .orderBy('shotDate', 'desc')
    .orderBy('startedAt', 'desc')
    .limit(RECENT_SESSION_COUNT)
    .execute();
  return rows.map(row => row.summary);
}

export async function loadSharedSession(
  db: Database,
  viewerId: string,
  sessionId: string,
): Promise<RouteResponse<typeof getSharedSession>> {
  const { document, roundCode, ...owner } = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['document', 'roundCode', 'users.id', 'displayName'])
    .where('sessions.id', '=', sessionId)
    .where(IS_SHAREABLE_SESSION)
    .where(canSeeAccount(viewerId))
    .executeTakeFirstOrThrow(() => createNotFoundError('Session'));
  const { notes, bowSetupId, ...session } = document;
  return { owner, session: { ...session, roundCode } };
}
