import type { UseQueryResult } from '@tanstack/react-query';
import { addWeeks } from 'date-fns/addWeeks';
import { getMonth, type DateRange } from '../../archery/club/calendar';
import { listEvents, type ClubEvent } from '../../contract/clubCalendar';
import { toCalendarDate } from '../../i18n/formatters';
import { useApiQuery } from '../useApiQuery';

const UPCOMING_WEEK_COUNT = 26;

export function getUpcomingRange(): DateRange {
  const today = new Date();
  return {
    from: toCalendarDate(today),
    to: toCalendarDate(addWeeks(today, UPCOMING_WEEK_COUNT)),
  };
}

/**
 * The events that `month` needs. This month and all later ones share one response, so any cached
 * copy opens a future date offline.
 */
export function useClubEvents(
  clubId: string,
  month?: string,
): UseQueryResult<{ events: ClubEvent[] }> {
  const isPast =
    month !== undefined && month < getMonth(toCalendarDate(new Date()));
  return useApiQuery(listEvents, {
    params: { clubId },
    query: isPast ? { month } : {},
  });
}
