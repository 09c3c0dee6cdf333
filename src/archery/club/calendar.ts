const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

/** An event occurs every 7 days from `firstDate` to `lastDate`. Dates (YYYY-MM-DD) and the time are local. */
export interface EventSchedule {
  /** HH:mm. */
  startTime: string;
  firstDate: string;
  /** Equal to `firstDate` for a single event; null repeats without an end. */
  lastDate: string | null;
}

/** Both dates are inclusive. */
export interface DateRange {
  from: string;
  to: string;
}

export interface Occurrence<Event> {
  event: Event;
  date: string;
  /** Local date and time (YYYY-MM-DDTHH:mm), without an offset. */
  startsAt: string;
  isCanceled: boolean;
}

/** Dates are parsed as UTC, in which every week has the same length. */
export function listEventDates(
  { firstDate, lastDate }: EventSchedule,
  { from, to }: DateRange,
): string[] {
  const firstMs = Date.parse(firstDate);
  const lastMs = Date.parse(lastDate !== null && lastDate < to ? lastDate : to);
  const skippedWeekCount = Math.max(
    Math.ceil((Date.parse(from) - firstMs) / WEEK_MS),
    0,
  );
  const dates = [];
  for (
    let dateMs = firstMs + skippedWeekCount * WEEK_MS;
    dateMs <= lastMs;
    dateMs += WEEK_MS
  ) {
    dates.push(new Date(dateMs).toISOString().slice(0, 10));
  }
  return dates;
}

export function isEventDate(schedule: EventSchedule, date: string): boolean {
  return listEventDates(schedule, { from: date, to: date }).length > 0;
}

/** In order of their start. */
export function listOccurrences<
  Event extends EventSchedule & { canceledDates: string[] },
>(events: Event[], range: DateRange): Occurrence<Event>[] {
  return events
    .flatMap(event =>
      listEventDates(event, range).map(date => ({
        event,
        date,
        startsAt: `${date}T${event.startTime}`,
        isCanceled: event.canceledDates.includes(date),
      })),
    )
    .sort(
      (first, second) =>
        Date.parse(`${first.startsAt}Z`) - Date.parse(`${second.startsAt}Z`),
    );
}

/** The month (YYYY-MM) of a date. */
export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function shiftMonth(month: string, monthCount: number): string {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return getMonth(date.toISOString());
}

export function getMonthRange(month: string): DateRange {
  const lastDay = new Date(`${shiftMonth(month, 1)}-01`);
  lastDay.setUTCDate(0);
  return { from: `${month}-01`, to: lastDay.toISOString().slice(0, 10) };
}
