import { sql, type Expression } from 'kysely';
import type {
  CounterDay,
  CounterTap,
  syncCounter,
} from '../../src/contract/counter';
import type { RouteResponse } from '../../src/contract/route';
import type { Database } from '../database/tables';

const PAGE_SIZE = 1000;

/** At least the epoch time in microseconds, so that cursors stay valid after a restore from a backup. */
async function getNextChangeNumber(
  db: Database,
  userId: string,
): Promise<number> {
  const { changeNumber } = await db
    .selectFrom('counterDays')
    .select(
      sql<number>`greatest(max(change_number) + 1, (extract(epoch from now()) * 1e6)::bigint)`.as(
        'changeNumber',
      ),
    )
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return changeNumber;
}

/** `mergedCount` is the new total of a day that already has a row. */
async function upsertDays(
  db: Database,
  userId: string,
  countsByDate: Map<string, number>,
  mergedCount: Expression<number>,
): Promise<void> {
  if (countsByDate.size === 0) {
    return;
  }
  const firstChangeNumber = await getNextChangeNumber(db, userId);
  await db
    .insertInto('counterDays')
    .values(
      [...countsByDate].map(([date, arrowCount], index) => ({
        userId,
        date,
        arrowCount,
        changeNumber: firstChangeNumber + index,
      })),
    )
    .onConflict(conflict =>
      conflict.columns(['userId', 'date']).doUpdateSet({
        arrowCount: mergedCount,
        changeNumber: sql`excluded.change_number`,
      }),
    )
    .execute();
}

export function restoreDays(
  db: Database,
  userId: string,
  days: CounterDay[],
): Promise<void> {
  return upsertDays(
    db,
    userId,
    new Map(days.map(day => [day.date, day.arrowCount])),
    sql`greatest(counter_days.arrow_count, excluded.arrow_count)`,
  );
}

export async function addTaps(
  db: Database,
  userId: string,
  taps: CounterTap[],
): Promise<void> {
  if (taps.length === 0) {
    return;
  }
  const insertedRows = await db
    .insertInto('counterTaps')
    .values(taps.map(({ id }) => ({ userId, id })))
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .execute();
  const uncountedIds = new Set(insertedRows.map(row => row.id));
  const countsByDate = new Map<string, number>();
  for (const { id, date, arrowCount } of taps) {
    if (uncountedIds.delete(id)) {
      countsByDate.set(date, (countsByDate.get(date) ?? 0) + arrowCount);
    }
  }
  await upsertDays(
    db,
    userId,
    countsByDate,
    sql`counter_days.arrow_count + excluded.arrow_count`,
  );
}

/** One page of the days changed after `cursor`, and the days of `requiredDates`. */
export async function listChangedDays(
  db: Database,
  userId: string,
  cursor: number,
  requiredDates: string[],
): Promise<RouteResponse<typeof syncCounter>> {
  const userDays = db
    .selectFrom('counterDays')
    .select(['date', 'arrowCount', 'changeNumber'])
    .where('userId', '=', userId);
  const page = await userDays
    .where('changeNumber', '>', cursor)
    .orderBy('changeNumber')
    .limit(PAGE_SIZE)
    .execute();
  const pageDates = new Set(page.map(day => day.date));
  const otherDates = requiredDates.filter(date => !pageDates.has(date));
  const otherDays =
    otherDates.length > 0
      ? await userDays.where('date', 'in', otherDates).execute()
      : [];
  return {
    days: [...page, ...otherDays],
    cursor: page.at(-1)?.changeNumber ?? cursor,
    hasMore: page.length === PAGE_SIZE,
  };
}
