import { sql } from 'kysely';
import type { Session } from '../../src/archery/session';
import type { DatabaseTransaction } from '../database/tables';
import { createSessionOwnerError } from './errors';
import { createSessionColumns } from './sessionResult';
import type { SessionColumns } from './tables';
import type { DeviceWrite, StoredVersion } from './writeDecision';

interface StoredSession extends StoredVersion {
  userId: string;
  columns: SessionColumns | null;
}

interface SessionVersion {
  id: string;
  userId: string;
  changeNumber: number;
  updatedAt: string;
  deviceName: string;
  deviceWrites: DeviceWrite[];
}

/**
 * The counter's row lock is held until commit, so one user's changes commit in the order of
 * their numbers and a cursor never passes an uncommitted one. A number is also at least the
 * epoch time in milliseconds, so cursors stay valid after a restore from a backup.
 */
export async function allocateChangeNumber(
  transaction: DatabaseTransaction,
  userId: string,
): Promise<number> {
  const { changeNumber } = await transaction
    .insertInto('sessionChangeCounters')
    .values({ userId, changeNumber: sql`extract(epoch from now()) * 1000` })
    .onConflict(conflict =>
      conflict.column('userId').doUpdateSet({
        changeNumber: sql`greatest(session_change_counters.change_number + 1, excluded.change_number)`,
      }),
    )
    .returning('changeNumber')
    .executeTakeFirstOrThrow();
  return changeNumber;
}

export async function findStoredSession(
  transaction: DatabaseTransaction,
  sessionId: string,
): Promise<StoredSession | undefined> {
  const row = await transaction
    .selectFrom('sessionVersions')
    .leftJoin('sessions', 'sessions.id', 'sessionVersions.id')
    .select(['sessionVersions.userId', 'deviceWrites', 'summary', 'isRankable'])
    .where('sessionVersions.id', '=', sessionId)
    .executeTakeFirst();
  return (
    row && {
      userId: row.userId,
      deviceWrites: row.deviceWrites,
      isTombstone: row.summary === null,
      columns:
        row.summary &&
        createSessionColumns(row.summary, row.isRankable === true),
    }
  );
}

async function saveVersion(
  transaction: DatabaseTransaction,
  { id, userId, ...version }: SessionVersion,
  documentLength: number,
): Promise<void> {
  const columns = {
    ...version,
    documentLength,
    deviceWrites: JSON.stringify(version.deviceWrites),
  };
  // The condition covers two users who create the same id concurrently.
  await transaction
    .insertInto('sessionVersions')
    .values({ id, userId, ...columns })
    .onConflict(conflict =>
      conflict
        .column('id')
        .doUpdateSet(columns)
        .where('sessionVersions.userId', '=', userId),
    )
    .returning('id')
    .executeTakeFirstOrThrow(() => createSessionOwnerError());
}

export async function saveSession(
  transaction: DatabaseTransaction,
  version: SessionVersion,
  session: Session,
  columns: SessionColumns,
): Promise<void> {
  const document = JSON.stringify(session);
  await saveVersion(transaction, version, document.length);
  await transaction
    .insertInto('sessions')
    .values({ id: version.id, userId: version.userId, document, ...columns })
    .onConflict(conflict =>
      conflict
        .column('id')
        .doUpdateSet(builder => ({
          document: builder.ref('excluded.document'),
          ...columns,
        })),
    )
    .execute();
}

export async function saveTombstone(
  transaction: DatabaseTransaction,
  version: SessionVersion,
): Promise<void> {
  await saveVersion(transaction, version, 0);
  await transaction
    .deleteFrom('sessions')
    .where('id', '=', version.id)
    .execute();
}
