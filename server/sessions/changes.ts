import { sql } from 'kysely';
import { z } from 'zod';
import type { RouteResponse } from '../../src/contract/route';
import type {
  listSessionChanges,
  RemoteSession,
} from '../../src/contract/sessions';
import type { Database } from '../database/tables';
import { decodeCursor, encodeCursor } from '../http/pagination';

const MAX_PAGE_SIZE = 100;
/** Characters of session JSON in a page, so that a slow connection can finish one. */
const MAX_PAGE_LENGTH = 1_000_000;

const changeNumberSchema = z.int().min(0);

export function getRemoteSession(
  db: Database,
  sessionId: string,
): Promise<RemoteSession> {
  return db
    .selectFrom('sessionVersions')
    .leftJoin('sessions', 'sessions.id', 'sessionVersions.id')
    .select([
      'sessionVersions.id',
      'document as session',
      'updatedAt',
      'deviceName',
    ])
    .where('sessionVersions.id', '=', sessionId)
    .executeTakeFirstOrThrow();
}

export async function listChanges(
  db: Database,
  userId: string,
  cursor: string | undefined,
): Promise<RouteResponse<typeof listSessionChanges>> {
  const lastChangeNumber = decodeCursor(changeNumberSchema, cursor) ?? 0;
  const rows = await db
    .with('candidates', query =>
      query
        .selectFrom('sessionVersions')
        .selectAll()
        .where('userId', '=', userId)
        .where('changeNumber', '>', lastChangeNumber)
        .orderBy('changeNumber')
        .limit(MAX_PAGE_SIZE + 1),
    )
    .with('page', query =>
      query
        .selectFrom('candidates')
        .selectAll()
        .select([
          sql<number>`count(*) over ()`.as('candidateCount'),
          sql<number>`sum(document_length) over (order by change_number) - document_length`.as(
            'precedingLength',
          ),
        ]),
    )
    .selectFrom('page')
    .select(builder => [
      'id',
      'updatedAt',
      'deviceName',
      'changeNumber',
      'candidateCount',
      builder
        .selectFrom('sessions')
        .select('document')
        .whereRef('sessions.id', '=', 'page.id')
        .as('session'),
    ])
    .where('precedingLength', '<', MAX_PAGE_LENGTH)
    .orderBy('changeNumber')
    .limit(MAX_PAGE_SIZE)
    .execute();
  const lastRow = rows.at(-1);
  return {
    changes: rows,
    cursor: encodeCursor(lastRow?.changeNumber ?? lastChangeNumber),
    hasMore: rows.length < (lastRow?.candidateCount ?? 0),
  };
}
