import { mergeAttendance } from '../../../src/archery/club/attendance';
import {
  getAttendance,
  markAttendance,
  type AttendanceMark,
  type MarkChange,
  type OccurrenceParams,
} from '../../../src/contract/clubCalendar';
import {
  CLUB_ROLES,
  isStaffRole,
  STAFF_ROLES,
} from '../../../src/contract/clubs';
import type { Database } from '../../database/tables';
import {
  bindClubRoute,
  bindQueuedClubRoute,
  type ClubScope,
} from '../bindClubRoute';
import { redirectMergedMembers } from '../members/memberRows';
import { requireOccurrence } from './events';

/** Without `memberIds`, reads everyone's marks. */
async function readMarks(
  db: Database,
  { eventId, date }: OccurrenceParams,
  memberIds?: string[],
): Promise<AttendanceMark[]> {
  const marks = db
    .selectFrom('clubAttendance')
    .innerJoin('clubMembers', 'clubMembers.id', 'memberId')
    .select(['memberId', 'name', 'isPresent'])
    .where('eventId', '=', eventId)
    .where('date', '=', date)
    .orderBy('searchName');
  const rows = await (
    memberIds ? marks.where('memberId', 'in', memberIds) : marks
  ).execute();
  return rows.map(({ isPresent, ...member }) => ({
    ...member,
    status: isPresent ? 'present' : 'absent',
  }));
}

async function mergeMarks(
  scope: ClubScope,
  occurrence: OccurrenceParams,
  changes: MarkChange[],
): Promise<void> {
  const memberIds = changes.map(change => change.memberId);
  const storedMarks = await readMarks(scope.db, occurrence, memberIds);
  const statuses = new Map(
    storedMarks.map(mark => [mark.memberId, mark.status]),
  );
  for (const { memberId, ...change } of changes) {
    const storedStatus = statuses.get(memberId) ?? 'unmarked';
    statuses.set(memberId, mergeAttendance(storedStatus, change));
  }

  const { eventId, date } = occurrence;
  await scope.db
    .deleteFrom('clubAttendance')
    .where('eventId', '=', eventId)
    .where('date', '=', date)
    .where('memberId', 'in', memberIds)
    .execute();
  const rows = [...statuses]
    .filter(([, status]) => status !== 'unmarked')
    .map(([memberId, status]) => ({
      eventId,
      date,
      memberId,
      isPresent: status === 'present',
    }));
  if (rows.length > 0) {
    await scope.db.insertInto('clubAttendance').values(rows).execute();
  }
}

export const attendanceRoutes = [
  bindClubRoute(getAttendance, CLUB_ROLES, async (scope, { params }) => {
    await requireOccurrence(scope, params);
    const visibleIds = isStaffRole(scope.role) ? undefined : [scope.memberId];
    return { marks: await readMarks(scope.db, params, visibleIds) };
  }),

  bindQueuedClubRoute(
    markAttendance,
    STAFF_ROLES,
    async (scope, { params, body }) => {
      await requireOccurrence(scope, params);
      await mergeMarks(
        scope,
        params,
        await redirectMergedMembers(scope, body.changes),
      );
    },
  ),
];
