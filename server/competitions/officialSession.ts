import { createCardSession } from '../../src/archery/competition/card';
import type { Session } from '../../src/archery/session';
import type { Database } from '../database/tables';
import { getCard } from './cardRows';

/** The user's ruled card from a closed competition, if `sessionId` is the id of one. A disqualified card is void. */
export async function findOfficialSession(
  db: Database,
  userId: string,
  sessionId: string,
): Promise<Session | null> {
  const row = await db
    .selectFrom('competitionArchers as archer')
    .innerJoin('competitions', 'competitions.id', 'competitionId')
    .selectAll('competitions')
    .select('archer.id as entryId')
    .where('sessionId', '=', sessionId)
    .where('userId', '=', userId)
    .where('archer.status', '!=', 'disqualified')
    .executeTakeFirst();
  if (!row?.startedAt || !row.closedAt) {
    return null;
  }
  const card = await getCard({ db, competition: row }, row.entryId);
  if (card.ends.length === 0) {
    return null;
  }
  return {
    ...createCardSession(row, card),
    id: sessionId,
    notes: row.name,
    startedAt: row.startedAt,
    finishedAt: row.closedAt,
  };
}

/** The published copy outlives its competition, which is deleted with its club. */
async function findPublishedSession(
  db: Database,
  userId: string,
  sessionId: string,
): Promise<Session | undefined> {
  const row = await db
    .selectFrom('sessions')
    .select('document')
    .where('id', '=', sessionId)
    .where('userId', '=', userId)
    .where('origin', '=', 'competition')
    .executeTakeFirst();
  return row?.document;
}

/**
 * The session to store when a write has, or replaces, origin `competition`. The archer keeps
 * their notes and bow set-up, and the rest is the ruled card. A copy or an invented card
 * is stored as an import, which is not ranked.
 */
export async function enforceOfficialCard(
  db: Database,
  userId: string,
  session: Session,
): Promise<Session> {
  const officialSession =
    (await findOfficialSession(db, userId, session.id)) ??
    (await findPublishedSession(db, userId, session.id));
  return officialSession
    ? {
        ...officialSession,
        notes: session.notes,
        bowSetupId: session.bowSetupId,
      }
    : { ...session, origin: 'import', guest: null };
}
