import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import {
  dateSchema,
  idSchema,
  timestampSchema,
  type Page,
} from '../../src/contract/common';
import type { RouteResponse } from '../../src/contract/route';
import type {
  getSharedSession,
  SharedSummary,
} from '../../src/contract/sharedSessions';
import { isCoachOrAdminOf } from '../clubs/access';
import type { Database, Tables } from '../database/tables';
import { createNotFoundError } from '../http/apiError';
import { createPage, decodeCursor } from '../http/pagination';
import { canSeeAccount, canSeePerson } from './visibility';

const DEFAULT_PAGE_SIZE = 30;
const cursorSchema = z.tuple([dateSchema, timestampSchema, idSchema]);

/** A guest's card is another archer's score, so it is never shown as the account's. */
export function isShareableSession(): RawBuilder<boolean> {
  return sql<boolean>`(sessions.finished_at is not null and sessions.origin <> 'guest')`;
}

function selectVisibleSessions(
  db: Database,
  viewerId: string,
): SelectQueryBuilder<Tables, 'sessions' | 'users', object> {
  const isClubStaff = isCoachOrAdminOf(viewerId, sql.ref<string>('users.id'));
  return db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .where(isShareableSession())
    .where(canSeePerson(viewerId))
    .where(eb => eb.or([canSeeAccount(viewerId), isClubStaff]));
}

/** The page is empty if the viewer may not see the user's sessions. */
export async function loadSessionPage(
  db: Database,
  viewerId: string,
  userId: string,
  {
    cursor,
    pageSize = DEFAULT_PAGE_SIZE,
  }: { cursor?: string; pageSize?: number },
): Promise<Page<SharedSummary>> {
  const lastKey = decodeCursor(cursorSchema, cursor);
  const isAfterCursor = lastKey
    ? sql<boolean>`(shot_date, started_at, sessions.id) < (${sql.join(lastKey)})`
    : sql.lit(true);
  const rows = await selectVisibleSessions(db, viewerId)
    .select('summary')
    .where('userId', '=', userId)
    .where(isAfterCursor)
    .orderBy('shotDate', 'desc')
    .orderBy('startedAt', 'desc')
    .orderBy('sessions.id', 'desc')
    .limit(pageSize + 1)
    .execute();
  return createPage(
    rows.map(row => row.summary),
    pageSize,
    ({ shotDate, startedAt, id }) => [shotDate, startedAt, id],
  );
}

export async function loadSharedSession(
  db: Database,
  viewerId: string,
  sessionId: string,
): Promise<RouteResponse<typeof getSharedSession>> {
  const { document, roundCode, ...owner } = await selectVisibleSessions(
    db,
    viewerId,
  )
    .select(['document', 'roundCode', 'users.id', 'displayName'])
    .where('sessions.id', '=', sessionId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Session'));
  const { notes, bowSetupId, ...session } = document;
  return { owner, session: { ...session, roundCode } };
}
