/** A period is a prefix of a calendar date: a year (YYYY), a month (YYYY-MM) or a day (YYYY-MM-DD). */
export const PERIOD_LENGTHS = { year: 4, month: 7, day: 10 } as const;
export type Resolution = keyof typeof PERIOD_LENGTHS;

/** The period that holds every date. */
export const ALL_TIME = '';

/** Calendar dates (YYYY-MM-DD); both are included. */
export interface DateRange {
  firstDate: string;
  lastDate: string;
}

export function getPeriod(date: string, resolution: Resolution): string {
  return date.slice(0, PERIOD_LENGTHS[resolution]);
}

export function containsRangeEnd(period: string, range: DateRange): boolean {
  return (
    range.firstDate.startsWith(period) || range.lastDate.startsWith(period)
  );
}

export function overlapsRange(period: string, range: DateRange): boolean {
  return (
    period >= range.firstDate.slice(0, period.length) &&
    period <= range.lastDate
  );
}
