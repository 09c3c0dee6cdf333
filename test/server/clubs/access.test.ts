import { randomUUID } from 'node:crypto';
import type { AccountClient, RawInput } from '../../../dev/server/apiClient';
import { setUpClub } from '../../../dev/server/clubSetup';
import { clubsModule } from '../../../server/clubs/module';
import * as calendar from '../../../src/contract/clubCalendar';
import * as coaching from '../../../src/contract/clubCoaching';
import * as dues from '../../../src/contract/clubDues';
import * as joining from '../../../src/contract/clubJoining';
import * as members from '../../../src/contract/clubMembers';
import * as clubs from '../../../src/contract/clubs';
import type { Route } from '../../../src/contract/route';
import { buildAssignment, buildEvent } from '../../clubFactory';
import { setUpTestServer } from '../harness';

const ACTORS = [
  'admin',
  'coach',
  'athlete',
  'referee',
  'exMember',
  'otherAdmin',
  'stranger',
] as const;
type Actor = (typeof ACTORS)[number];
type Statuses = Record<Actor, number>;
type Fixture = Awaited<ReturnType<typeof createFixture>>;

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
const EVENT = buildEvent();
const BILL = { amount: 9500, teamAmounts: [] };

/** Each route, the status that each actor gets, and its input besides the fixture's `params`. */
const CASES: [Route, Statuses, ((fixture: Fixture) => RawInput)?][] = [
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

const server = setUpTestServer();
const accounts = {} as Record<Actor | 'applicant', AccountClient>;
let otherClubId: string;

beforeAll(async () => {
  for (const actor of [...ACTORS, 'applicant'] as const) {
    accounts[actor] = await server.signUp({ displayName: actor });
  }
  otherClubId = (await setUpClub(accounts.otherAdmin)).clubId;
  await server.runOperatorCommand('verify-club', otherClubId);
});

/** Replaces the club under test. `params.memberId` is the athlete, and the ex-member was an admin. */
async function createFixture() {
  const { admin, coach, athlete, referee, exMember, applicant } = accounts;
  await server.db.deleteFrom('clubs').where('id', '<>', otherClubId).execute();
  const club = await setUpClub(admin);
  const { clubId } = club;
  const [memberId, exMemberId, unlinkedId, teamId, event] = await Promise.all([
    club.addAccount(athlete),
    club.addAccount(exMember, { role: 'admin' }),
    club.addUnlinkedMember('Junior'),
    club.addTeam('Juniors'),
    admin.call(calendar.createEvent, { params: { clubId }, body: EVENT }),
    club.addAccount(coach, { role: 'coach' }),
    club.addAccount(referee, { role: 'referee' }),
    applicant.call(joining.requestToJoin, { params: { clubId } }),
    server.runOperatorCommand('verify-club', clubId),
  ]);
  const [assignment] = await Promise.all([
    admin.call(coaching.createAssignment, {
      params: { clubId },
      body: buildAssignment({ memberId }),
    }),
    admin.call(members.removeMember, {
      params: { clubId, memberId: exMemberId },
    }),
    admin.call(dues.billMembers, {
      params: { clubId, period: '2027-01' },
      body: BILL,
    }),
  ]);
  return {
    code: club.invitationCode,
    unlinkedParams: { clubId, memberId: unlinkedId },
    params: {
      clubId,
      memberId,
      teamId,
      userId: applicant.userId,
      eventId: event.id,
      date: EVENT.firstDate,
      period: '2027-01',
      assignmentId: assignment.id,
    },
  };
}

let unchangedFixture: Fixture | undefined;

/** Sends one case's request to a club that no earlier request has changed. */
async function sendCase(
  actor: Actor,
  [route, , getInput]: (typeof CASES)[number],
  paramOverrides = {},
) {
  const fixture = (unchangedFixture ??= await createFixture());
  const input = { params: fixture.params, ...getInput?.(fixture) };
  const { status } = await accounts[actor].send(route, {
    ...input,
    params: { ...Object(input.params), ...paramOverrides },
  });
  if (route.method !== 'GET' && status === 200) {
    unchangedFixture = undefined;
  }
  return status;
}

test('the table covers every club route', () => {
  expect(new Set(CASES.map(([route]) => route))).toEqual(
    new Set(clubsModule.routes!.map(({ route }) => route)),
  );
});

for (const testCase of CASES) {
  const [{ method, path }, expectedStatuses] = testCase;

  test(`${method} ${path} answers each actor according to their role`, async () => {
    const statuses: Partial<Statuses> = {};
    for (const actor of ACTORS) {
      statuses[actor] = await sendCase(actor, testCase);
    }

    expect(statuses).toEqual(expectedStatuses);
  });

  if (/:clubId.*:\w+Id/.test(path)) {
    test(`${method} ${path} does not reach the record through another club`, async () => {
      expect(
        await sendCase('otherAdmin', testCase, { clubId: otherClubId }),
      ).toBe(404);
    });
  }
}
