import type { UseQueryResult } from '@tanstack/react-query';
import type { AttendanceStatus } from '../../archery/club/attendance';
import {
  getAttendance,
  markAttendance,
  type AttendanceMark,
  type OccurrenceParams,
} from '../../contract/clubCalendar';
import { getRoster } from '../../contract/clubMembers';
import { useAccount } from '../useAccount';
import { useApiQuery } from '../useApiQuery';
import { usePendingWrites } from '../usePendingWrites';

/** Brings in the marks of other coaches. */
const POLL_INTERVAL_MS = 15_000;

interface Attendance {
  rosterQuery: UseQueryResult<unknown>;
  marksQuery: UseQueryResult<unknown>;
  /** The team's members, and anyone else who has a mark. */
  marks: AttendanceMark[];
  setStatus(marks: AttendanceMark[], status: AttendanceStatus): void;
}

/** One date's checklist. It needs only the cached roster, so it works offline on a date never opened before. */
export function useAttendance(
  params: OccurrenceParams,
  teamId: string | null,
): Attendance {
  const { outbox } = useAccount();
  const rosterQuery = useApiQuery(getRoster, {
    params: { clubId: params.clubId },
  });
  const marksQuery = useApiQuery(
    getAttendance,
    { params },
    { refetchInterval: POLL_INTERVAL_MS },
  );
  const pendingChanges = usePendingWrites(
    markAttendance,
    marksQuery.dataUpdatedAt,
  )
    .filter(
      write =>
        write.params.eventId === params.eventId &&
        write.params.date === params.date,
    )
    .flatMap(write => write.body.changes);

  const storedMarks = marksQuery.data?.marks ?? [];
  const statuses = new Map(
    [...storedMarks, ...pendingChanges].map(({ memberId, status }) => [
      memberId,
      status,
    ]),
  );
  const teamMembers = (rosterQuery.data?.members ?? []).filter(
    member => teamId === null || member.teamId === teamId,
  );
  const names = new Map([
    ...teamMembers.map(({ id, name }) => [id, name] as const),
    ...storedMarks.map(({ memberId, name }) => [memberId, name] as const),
  ]);

  return {
    rosterQuery,
    marksQuery,
    marks: [...names].map(([memberId, name]) => ({
      memberId,
      name,
      status: statuses.get(memberId) ?? 'unmarked',
    })),
    setStatus(marks, status) {
      const changes = marks.map(mark => ({
        memberId: mark.memberId,
        previousStatus: mark.status,
        status,
      }));
      outbox.enqueueWrite(
        markAttendance,
        { params, body: { changes } },
        'club.attendance.write',
      );
    },
  };
}
