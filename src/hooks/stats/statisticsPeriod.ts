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

function getFirstDate(dayCount: number, lastDate: string): string {
  return toCalendarDate(subDays(parseISO(lastDate), dayCount - 1));
}

/** `activeDates` includes the first and last date with any arrows. A preset omits the empty months before them. */
export function resolveDateRange(
  period: StatisticsPeriod,
  today: string,
  activeDates: string[],
): DateRange {
  if (typeof period === 'object') {
    return period;
  }
  const historyStart = activeDates.reduce(
    (first, date) => (date < first ? date : first),
    getFirstDate(PRESET_DAY_COUNTS.month, today),
  );
  if (period === 'all') {
    const lastDate = activeDates.reduce(
      (last, date) => (date > last ? date : last),
      today,
    );
    return { firstDate: historyStart, lastDate };
  }
  const presetStart = getFirstDate(PRESET_DAY_COUNTS[period], today);
  return {
    firstDate: presetStart > historyStart ? presetStart : historyStart,
    lastDate: today,
  };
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
