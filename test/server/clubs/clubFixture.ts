import { randomUUID } from 'node:crypto';
import { setUpClub } from '../../../dev/server/clubSetup';
import type { AttendanceStatus } from '../../../src/archery/club/attendance';
import type { DueChange } from '../../../src/archery/club/dues';
import {
  createEvent,
  getAttendance,
  markAttendance,
  type OccurrenceParams,
} from '../../../src/contract/clubCalendar';
import {
  billMembers,
  changeDue,
  getMemberDues,
  type Bill,
} from '../../../src/contract/clubDues';
import {
  importMembers,
  type ImportedMember,
} from '../../../src/contract/clubMembers';
import { buildEvent } from '../../clubFactory';
import type { TestServer } from '../harness';

/** The month of the test clock. */
export const PERIOD = '2027-01';

/** A club whose only member is its owner, Helen Marsh, who makes every call. */
export async function createClubFixture(server: TestServer) {
  const owner = await server.signUp({ displayName: 'Helen Marsh' });
  const club = await setUpClub(owner);
  const params = { clubId: club.clubId };

  return {
    ...club,
    owner,
    params,
    importMembers: (members: ImportedMember[], isPreview = false) =>
      owner.call(importMembers, { params, body: { members, isPreview } }),
    billMembers: (
      amount: number,
      period = PERIOD,
      teamAmounts: Bill['teamAmounts'] = [],
    ) =>
      owner.call(billMembers, {
        params: { ...params, period },
        body: { amount, teamAmounts },
      }),
    changeDue: (
      memberId: string,
      kind: DueChange['kind'],
      amount: number,
      id = randomUUID(),
    ) =>
      owner.call(changeDue, {
        params: { ...params, memberId, period: PERIOD },
        body: { id, kind, amount },
      }),
    getMemberDues: (memberId: string) =>
      owner.call(getMemberDues, { params: { ...params, memberId } }),
    /** Creates `buildEvent()` and resolves to its first date. */
    async addOccurrence(): Promise<OccurrenceParams> {
      const body = buildEvent();
      const { id } = await owner.call(createEvent, { params, body });
      return { ...params, eventId: id, date: body.firstDate };
    },
    markAttendance: (
      occurrence: OccurrenceParams,
      memberId: string,
      status: AttendanceStatus,
      previousStatus: AttendanceStatus = 'unmarked',
    ) =>
      owner.call(markAttendance, {
        params: occurrence,
        body: { changes: [{ memberId, previousStatus, status }] },
      }),
    getMarks: async (occurrence: OccurrenceParams) =>
      (await owner.call(getAttendance, { params: occurrence })).marks,
  };
}

export type ClubFixture = Awaited<ReturnType<typeof createClubFixture>>;
