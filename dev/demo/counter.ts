import { subDays } from 'date-fns/subDays';
import { syncCounter } from '../../src/contract/counter';
import { toCalendarDate } from '../../src/i18n/formatters';
import type { Demo } from './demoAccounts';

const DAY_COUNT = 56;
/** Blank-boss arrows on each day of a training week, from today backwards. */
const WEEKLY_ARROW_COUNTS = [48, 96, 0, 72, 120, 0, 60];

export async function seedCounter({ logins }: Demo): Promise<void> {
  const restoredDays = Array.from({ length: DAY_COUNT }, (_, daysAgo) => ({
    date: toCalendarDate(subDays(new Date(), daysAgo)),
    // The volume has grown by three arrows a day each week.
    arrowCount:
      (WEEKLY_ARROW_COUNTS[daysAgo % 7] ?? 0) - 3 * Math.floor(daysAgo / 7),
  })).filter(day => day.arrowCount > 0);
  await logins.athlete.call(syncCounter, { body: { restoredDays } });
}
