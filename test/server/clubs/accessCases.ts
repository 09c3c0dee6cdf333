import { randomUUID } from 'node:crypto';
import type { RawInput } from '../../../dev/server/apiClient';
import * as calendar from '../../../src/contract/clubCalendar';
import * as coaching from '../../../src/contract/clubCoaching';
import * as dues from '../../../src/contract/clubDues';
import * as joining from '../../../src/contract/clubJoining';
import * as members from '../../../src/contract/clubMembers';
import * as clubs from '../../../src/contract/clubs';
import type { Route } from '../../../src/contract/route';
import { buildAssignment, buildEvent } from '../../clubFactory';

export const ACTORS = [
  'admin',
  'coach',
  'athlete',
  'referee',
  'exMember',
  'otherAdmin',
  'stranger',
] as const;
export type Actor = (typeof ACTORS)[number];
export type Statuses = Record<Actor, number>;

export interface Fixture {
  code: string;
  /** Fits every route's path. `memberId` is the athlete's. */
  params: Record<string, string>;
  /** Names a member without an account. */
  unlinkedParams: Record<string, string>;
}

const NOBODY = Object.fromEntries(
  ACTORS.map(actor => [actor, 403]),
) as Statuses;
const ADMIN = { ...NOBODY, admin: 200 };
const STAFF = { ...ADMIN, coach: 200 };
const MEMBERS = { ...STAFF, athlete: 200, referee: 200 };
const ANYONE = { ...MEMBERS, exMember: 200, otherAdmin: 200, stranger: 200 };

const CLUB_DETAILS = {
  name: 'Ashdown Bowmen',
  currency: 'GBP',
  timeZone: 'Europe/London',
};
export const EVENT = buildEvent();
export const BILL = { amount: 9500, teamAmounts: [] };

/** Each route, the status that each actor gets, and its input besides the fixture's `params`. */
export const CASES: [Route, Statuses, ((fixture: Fixture) => RawInput)?][] = [
  [clubs.listMyClubs, ANYONE],
  [clubs.searchClubs, ANYONE],
  [clubs.createClub, ANYONE, () => ({ body: CLUB_DETAILS })],
  [clubs.updateClub, ADMIN, () => ({ body: CLUB_DETAILS })],
  // The owner may ask, and is refused because others have accounts.
  [clubs.deleteClub, { ...NOBODY, admin: 409 }],
  [
    clubs.transferClub,
    ADMIN,
    ({ params }) => ({ body: { memberId: params.memberId } }),
  ],
  [clubs.listTeams, MEMBERS],
  [clubs.createTeam, ADMIN, () => ({ body: { name: 'Seniors' } })],
  [clubs.renameTeam, ADMIN, () => ({ body: { name: 'Cadets' } })],
  [clubs.deleteTeam, ADMIN],

  [joining.previewInvitation, ANYONE, ({ code }) => ({ body: { code } })],
  [
    joining.acceptInvitation,
    { ...ANYONE, exMember: 409 },
    ({ code }) => ({ body: { code } }),
  ],
  [joining.renewInvitationCode, ADMIN],
  [
    joining.requestToJoin,
    { ...ANYONE, admin: 409, coach: 409, athlete: 409, referee: 409 },
  ],
  [joining.withdrawJoinRequest, ANYONE],
  [joining.listJoinRequests, ADMIN],
  [joining.answerJoinRequest, ADMIN, () => ({ body: { isApproved: true } })],
  [joining.leaveClub, { ...MEMBERS, admin: 409 }],

  [members.listMembers, MEMBERS],
  [members.getRoster, STAFF],
  [members.getMember, MEMBERS],
  [
    members.addMember,
    ADMIN,
    () => ({ body: { ...members.EMPTY_MEMBER_DETAILS, name: 'Ada' } }),
  ],
  [members.updateMember, ADMIN, () => ({ body: { role: 'admin' } })],
  [members.removeMember, ADMIN],
  [
    members.inviteMember,
    ADMIN,
    ({ unlinkedParams }) => ({ params: unlinkedParams }),
  ],
  [
    members.linkMember,
    ADMIN,
    ({ unlinkedParams, params }) => ({
      params: unlinkedParams,
      body: { accountMemberId: params.memberId },
    }),
  ],
  [
    members.setMemberVerification,
    ADMIN,
    () => ({ body: { isVerified: true } }),
  ],
  [
    members.importMembers,
    ADMIN,
    () => ({ body: { members: [], isPreview: true } }),
  ],

  [calendar.listEvents, MEMBERS],
  [calendar.createEvent, STAFF, () => ({ body: EVENT })],
  [calendar.updateEvent, STAFF, () => ({ body: EVENT })],
  [calendar.deleteEvent, STAFF],
  [
    calendar.setOccurrenceCancellation,
    STAFF,
    () => ({ body: { isCanceled: true } }),
  ],
  [calendar.getAttendance, MEMBERS],
  [
    calendar.markAttendance,
    STAFF,
    ({ params: { memberId } }) => ({
      body: {
        changes: [{ memberId, previousStatus: 'unmarked', status: 'present' }],
      },
    }),
  ],

  [dues.getDuesSummary, ADMIN],
  [dues.billMembers, ADMIN, () => ({ body: BILL })],
  [dues.cancelUnpaidBills, ADMIN],
  [dues.listDues, ADMIN, () => ({ query: { from: '2027-01', to: '2027-01' } })],
  [dues.getMemberDues, { ...ADMIN, athlete: 200 }],
  [
    dues.changeDue,
    ADMIN,
    () => ({ body: { id: randomUUID(), kind: 'markPaid', amount: 9500 } }),
  ],
  [dues.listDueLog, ADMIN],
  [
    dues.listDueLog,
    { ...ADMIN, athlete: 200 },
    ({ params }) => ({ query: { memberId: params.memberId } }),
  ],
  [dues.exportDues, ADMIN],

  [coaching.listAssignments, MEMBERS],
  [coaching.getAssignment, { ...MEMBERS, referee: 404 }],
  [
    coaching.createAssignment,
    STAFF,
    ({ params }) => ({ body: buildAssignment({ teamId: params.teamId }) }),
  ],
  [coaching.deleteAssignment, STAFF],
  [coaching.listSquad, STAFF],
];
