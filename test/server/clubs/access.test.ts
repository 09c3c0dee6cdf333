import fc from 'fast-check';
import type { AccountClient } from '../../../dev/server/apiClient';
import { setUpClub } from '../../../dev/server/clubSetup';
import { clubsModule } from '../../../server/clubs/module';
import * as calendar from '../../../src/contract/clubCalendar';
import * as coaching from '../../../src/contract/clubCoaching';
import * as dues from '../../../src/contract/clubDues';
import * as joining from '../../../src/contract/clubJoining';
import * as members from '../../../src/contract/clubMembers';
import { buildAssignment } from '../../clubFactory';
import { setUpTestServer } from '../harness';
import { createShapedArbitrary } from '../inputArbitraries';
import {
  ACTORS,
  BILL,
  CASES,
  EVENT,
  type Actor,
  type Fixture,
  type Statuses,
} from './accessCases';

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

test('no boundary value from an admin causes a server error', async () => {
  const { params } = await createFixture();
  const ids = [params.memberId, params.teamId];
  const failures = [];

  for (const [route] of CASES.filter(([{ body, query }]) => body ?? query)) {
    const inputs = fc.record({
      query: createShapedArbitrary(route.query, ids),
      body: createShapedArbitrary(route.body, ids),
    });
    for (const input of fc.sample(inputs, {
      seed: 120,
      numRuns: 10,
      unbiased: true,
    })) {
      const { status } = await accounts.admin.send(route, { ...input, params });
      if (status >= 500) {
        failures.push({ path: route.path, input });
      }
    }
  }

  expect(failures).toEqual([]);
});
