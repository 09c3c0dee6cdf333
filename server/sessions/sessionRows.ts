import type { Session } from '../../src/archery/session';
import type { SessionSummary } from '../../src/archery/sessionSummary';
import { definePreparedQuery } from '../database/preparedQuery';
import type { Database } from '../database/tables';
import { createSessionColumns } from './sessionResult';
import type { SessionColumns } from './tables';
import type { DeviceWrite, StoredVersion } from './writeDecision';

export interface StoredSession extends StoredVersion {
  userId: string;
  changeNumber: number;
  columns: SessionColumns | null;
}

interface SessionVersion {
  id: string;
  userId: string;
  /** The stored change number that this version replaces; null if it expects no row. */
  expectedChangeNumber: number | null;
  updatedAt: string;
  deviceName: string;
  deviceWrites: DeviceWrite[];
  /** Null is a tombstone. */
  content: { session: Session; columns: SessionColumns } | null;
}

const selectStoredSession = definePreparedQuery<{
  userId: string;
  changeNumber: number;
  deviceWrites: DeviceWrite[];
  summary: SessionSummary | null;
  isRankable: boolean | null;
}>(`
  select session_versions.user_id, change_number, device_writes, summary, is_rankable
  from session_versions left join sessions using (id)
  where id = $1
`);

/**
 * The counter's row lock is held until commit, so one user's changes commit in the order of
 * their numbers and a cursor never passes an uncommitted one. A number is also at least the
 * epoch time in milliseconds, so cursors stay valid after a restore from a backup.
 */
const SAVE_VERSION_SQL = `
  with counter as (
    insert into session_change_counters as stored (user_id, change_number)
    values ($2, extract(epoch from now()) * 1000)
    on conflict (user_id) do update
    set change_number = greatest(stored.change_number + 1, excluded.change_number)
    returning change_number
  ), saved_version as (
    insert into session_versions as stored
      (id, user_id, change_number, updated_at, device_name, device_writes, document_length)
    select $1, $2, change_number, $4, $5, $6, $7 from counter
    on conflict (id) do update
    set change_number = excluded.change_number, updated_at = $4, device_name = $5,
      device_writes = $6, document_length = $7
    where stored.user_id = $2 and stored.change_number = $3
    returning id, change_number
  )
`;

const saveTombstone = definePreparedQuery<{ changeNumber: number }>(`
  ${SAVE_VERSION_SQL}, deletion as (
    delete from sessions where id = (select id from saved_version)
  )
  select change_number from saved_version
`);

const saveDocument = definePreparedQuery<{ changeNumber: number }>(`
  ${SAVE_VERSION_SQL}
  insert into sessions
    (id, user_id, document, summary, origin, bow_type, round_code, is_rankable, shot_date,
      started_at, finished_at, total, x_count, ten_count, nine_count, arrow_count, average)
  select id, $2, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19, $20, $21, $22
  from saved_version
  on conflict (id) do update
  set document = $8, summary = $9, origin = $10, bow_type = $11, round_code = $12,
    is_rankable = $13, shot_date = $14, started_at = $15, finished_at = $16, total = $17,
    x_count = $18, ten_count = $19, nine_count = $20, arrow_count = $21, average = $22
  returning (select change_number from saved_version)
`);

export async function findStoredSession(
  db: Database,
  sessionId: string,
): Promise<StoredSession | undefined> {
  const [row] = await selectStoredSession(db, [sessionId]);
  return (
    row && {
      userId: row.userId,
      changeNumber: row.changeNumber,
      deviceWrites: row.deviceWrites,
      isTombstone: row.summary === null,
      columns:
        row.summary &&
        createSessionColumns(row.summary, row.isRankable === true),
    }
  );
}

/** A compare-and-swap in one statement. Resolves to the new change number, or to undefined if the stored version is not the expected one. */
export async function saveSessionVersion(
  db: Database,
  { content, ...version }: SessionVersion,
): Promise<number | undefined> {
  const document = content ? JSON.stringify(content.session) : '';
  const versionValues = [
    version.id,
    version.userId,
    version.expectedChangeNumber,
    version.updatedAt,
    version.deviceName,
    JSON.stringify(version.deviceWrites),
    document.length,
  ];
  if (!content) {
    return (await saveTombstone(db, versionValues))[0]?.changeNumber;
  }
  const { columns } = content;
  const [savedRow] = await saveDocument(db, [
    ...versionValues,
    document,
    columns.summary,
    columns.origin,
    columns.bowType,
    columns.roundCode,
    columns.isRankable,
    columns.shotDate,
    columns.startedAt,
    columns.finishedAt,
    columns.total,
    columns.xCount,
    columns.tenCount,
    columns.nineCount,
    columns.arrowCount,
    columns.average,
  ]);
  return savedRow?.changeNumber;
}
