import type { SelectQueryBuilder } from 'kysely';
import {
  getMonth,
  getMonthRange,
  isEventDate,
  shiftMonth,
} from '../../../src/archery/club/calendar';
import type {
  ClubEvent,
  OccurrenceParams,
} from '../../../src/contract/clubCalendar';
import type { Tables } from '../../database/tables';
import { createNotFoundError } from '../../http/apiError';
import type { ClubScope } from '../bindClubRoute';
import { getLocalDate } from '../localDate';

function selectEvents({
  db,
  club,
}: ClubScope): SelectQueryBuilder<Tables, 'clubEvents', ClubEvent> {
  return db.selectFrom('clubEvents').selectAll().where('clubId', '=', club.id);
}

/** The events that run in `month`; without it, all that run last month or later. */
export function readEvents(
  scope: ClubScope,
  month?: string,
): Promise<ClubEvent[]> {
  const currentMonth = getMonth(getLocalDate(scope.now, scope.club.timeZone));
  const { from, to } = getMonthRange(month ?? shiftMonth(currentMonth, -1));
  return selectEvents(scope)
    .where(row => row('lastDate', 'is', null).or('lastDate', '>=', from))
    .$if(month !== undefined, events => events.where('firstDate', '<=', to))
    .orderBy('title')
    .orderBy('id')
    .execute();
}

export function requireEvent(
  scope: ClubScope,
  eventId: string,
): Promise<ClubEvent> {
  return selectEvents(scope)
    .where('id', '=', eventId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Event'));
}

export async function requireOccurrence(
  scope: ClubScope,
  { eventId, date }: OccurrenceParams,
): Promise<ClubEvent> {
  const event = await requireEvent(scope, eventId);
  if (!isEventDate(event, date)) {
    throw createNotFoundError('Event date');
  }
  return event;
}
