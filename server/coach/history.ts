import { sql } from 'kysely';
import { sumBy } from '../../src/archery/arithmetic';
import { VOLUME_WEEK_COUNT } from '../../src/archery/coach/historyFindings';
import type { ArcherHistory } from '../../src/archery/coach/review';
import type { Session } from '../../src/archery/session';
import type { SessionSummary } from '../../src/archery/sessionSummary';
import type { Database } from '../database/tables';

const DAYS_PER_WEEK = 7;
/** These two bound the cost of a review, however long the history. */
const HISTORY_DAY_COUNT = 365;
const MAX_CANDIDATE_COUNT = 100;

async function listEarlierSessions(
  db: Database,
  userId: string,
  { id, bowType, shotDate, startedAt }: Session,
): Promise<SessionSummary[]> {
  const rows = await db
    .selectFrom('sessions')
    .select('summary')
    .where('userId', '=', userId)
    .where('bowType', '=', bowType)
    .where('origin', '!=', 'guest')
    .where('finishedAt', 'is not', null)
    .where(
      'shotDate',
      '>',
      sql<string>`${shotDate}::date - ${HISTORY_DAY_COUNT}::integer`,
    )
    .where(({ eb, refTuple, tuple }) =>
      eb(
        refTuple('shotDate', 'startedAt', 'id'),
        '<',
        tuple(shotDate, startedAt, id),
      ),
    )
    .orderBy('shotDate', 'desc')
    .orderBy('startedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(MAX_CANDIDATE_COUNT)
    .execute();
  return rows.map(row => row.summary);
}

/** Scored and counter arrows in each seven days up to `lastDate`, latest first. */
async function countWeeklyArrows(
  db: Database,
  userId: string,
  lastDate: string,
): Promise<number[]> {
  const { rows } = await sql<{ weekIndex: number; arrowCount: number }>`
    select (${lastDate}::date - date) / ${DAYS_PER_WEEK}::integer as week_index, arrow_count
    from (
      select shot_date as date, arrow_count::bigint from sessions where user_id = ${userId} and origin <> 'guest'
      union all
      select date, arrow_count from counter_days where user_id = ${userId}
    ) as volume
    where date <= ${lastDate} and date > ${lastDate}::date - ${VOLUME_WEEK_COUNT * DAYS_PER_WEEK}::integer
  `.execute(db);
  return Array.from({ length: VOLUME_WEEK_COUNT }, (_, weekIndex) =>
    sumBy(
      rows.filter(row => row.weekIndex === weekIndex),
      row => row.arrowCount,
    ),
  );
}

/** The archer's history as it stood on the day of `session`. A guest has none. */
export async function readHistory(
  db: Database,
  userId: string,
  session: Session,
): Promise<ArcherHistory> {
  if (session.origin === 'guest') {
    return { earlierSessions: [], weeklyArrowCounts: [] };
  }
  return {
    earlierSessions: await listEarlierSessions(db, userId, session),
    weeklyArrowCounts: await countWeeklyArrows(db, userId, session.shotDate),
  };
}
