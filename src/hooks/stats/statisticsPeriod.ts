import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import type { DateRange, Resolution } from '../../archery/periods';
import { toCalendarDate } from '../../i18n/formatters';

export const PERIOD_PRESETS = ['month', 'quarter', 'year', 'all'] as const;
export type PeriodPreset = (typeof PERIOD_PRESETS)[number];
export type StatisticsPeriod = PeriodPreset | DateRange;

const PRESET_DAY_COUNTS = { month: 30, quarter: 90, year: 365 };
const MAX_DAILY_DAY_COUNT = 184;
const MAX_MONTHLY_DAY_COUNT = 4 * 365;

/** `activeDates` includes the first and last date with any arrows. */
export function resolveDateRange(
  period: StatisticsPeriod,
  today: string,
  activeDates: string[],
): DateRange {
  if (typeof period === 'object') {
    return period;
  }
  if (period === 'all') {
    return {
      firstDate: activeDates.reduce(
        (first, date) => (date < first ? date : first),
        today,
      ),
      lastDate: activeDates.reduce(
        (last, date) => (date > last ? date : last),
        today,
      ),
    };
  }
  const firstDay = subDays(parseISO(today), PRESET_DAY_COUNTS[period] - 1);
  return { firstDate: toCalendarDate(firstDay), lastDate: today };
}

export function countDays({ firstDate, lastDate }: DateRange): number {
  return differenceInCalendarDays(parseISO(lastDate), parseISO(firstDate)) + 1;
}

/** The period of a trend's points, which keeps their number readable on a phone. */
export function selectResolution(range: DateRange): Resolution {
  const dayCount = countDays(range);
  if (dayCount <= MAX_DAILY_DAY_COUNT) {
    return 'day';
  }
  return dayCount <= MAX_MONTHLY_DAY_COUNT ? 'month' : 'year';
}
