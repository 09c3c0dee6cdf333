import {
  isEventDate,
  type EventSchedule,
} from '../../../src/archery/club/calendar';
import {
  createEvent,
  deleteEvent,
  listEvents,
  setOccurrenceCancellation,
  updateEvent,
} from '../../../src/contract/clubCalendar';
import {
  CLUB_LIMITS,
  CLUB_ROLES,
  STAFF_ROLES,
} from '../../../src/contract/clubs';
import type { Database } from '../../database/tables';
import { bindClubCreation, bindClubRoute } from '../bindClubRoute';
import { createClubError, requireWithinLimit } from '../errors';
import { requireTeam } from '../teams';
import { readEvents, requireEvent, requireOccurrence } from './events';

/** Refuses a schedule that drops a date on which attendance was taken. */
async function requireMarkedDates(
  db: Database,
  eventId: string,
  schedule: EventSchedule,
): Promise<void> {
  const markedDates = await db
    .selectFrom('clubAttendance')
    .select('date')
    .distinct()
    .where('eventId', '=', eventId)
    .execute();
  const dropped = markedDates.find(({ date }) => !isEventDate(schedule, date));
  if (dropped) {
    throw createClubError(
      'scheduleDropsAttendance',
      `The schedule excludes ${dropped.date}, which has attendance`,
    );
  }
}

export const eventRoutes = [
  bindClubRoute(listEvents, CLUB_ROLES, async (scope, { query }) => ({
    events: await readEvents(scope, query.month),
  })),

  bindClubCreation(createEvent, STAFF_ROLES, async (scope, { body }, id) => {
    await requireTeam(scope, body.teamId);
    requireWithinLimit(
      'tooManyEvents',
      (await readEvents(scope)).length + 1,
      CLUB_LIMITS.maxCurrentEvents,
    );
    await scope.db
      .insertInto('clubEvents')
      .values({ ...body, id, clubId: scope.club.id })
      .execute();
  }),

  bindClubRoute(updateEvent, STAFF_ROLES, async (scope, { params, body }) => {
    const { id, canceledDates } = await requireEvent(scope, params.eventId);
    await requireTeam(scope, body.teamId);
    await requireMarkedDates(scope.db, id, body);
    await scope.db
      .updateTable('clubEvents')
      .set({
        ...body,
        canceledDates: canceledDates.filter(date => isEventDate(body, date)),
      })
      .where('id', '=', id)
      .execute();
    return {};
  }),

  bindClubRoute(deleteEvent, STAFF_ROLES, async (scope, { params }) => {
    const { id } = await requireEvent(scope, params.eventId);
    await scope.db.deleteFrom('clubEvents').where('id', '=', id).execute();
    return {};
  }),

  bindClubRoute(
    setOccurrenceCancellation,
    STAFF_ROLES,
    async (scope, { params, body }) => {
      const { id, canceledDates } = await requireOccurrence(scope, params);
      const otherDates = canceledDates.filter(date => date !== params.date);
      await scope.db
        .updateTable('clubEvents')
        .set({
          canceledDates: body.isCanceled
            ? [...otherDates, params.date]
            : otherDates,
        })
        .where('id', '=', id)
        .execute();
      return {};
    },
  ),
];
