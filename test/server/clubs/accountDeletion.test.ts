import { sql } from 'kysely';
import { deleteUser } from '../../../server/users/deleteUser';
import { createAssignment } from '../../../src/contract/clubCoaching';
import { leaveClub } from '../../../src/contract/clubJoining';
import { listMyClubs, type ClubRole } from '../../../src/contract/clubs';
import { buildAssignment } from '../../clubFactory';
import { setUpTestServer } from '../harness';
import { createClubFixture, type ClubFixture } from './clubFixture';

const server = setUpTestServer();
let club: ClubFixture;

beforeEach(async () => {
  club = await createClubFixture(server);
});

async function addAccount(role: ClubRole, isMinor = false) {
  const account = await server.signUp({ isMinor });
  server.clock.advanceTime(1000);
  await club.addAccount(account, { role });
  return account;
}

async function dumpClubTables() {
  const { rows } = await sql`
    select table_to_xml(tablename::regclass, true, true, '') from pg_tables where tablename like 'club%'
  `.execute(server.db);
  return JSON.stringify(rows);
}

test.each<[string, [ClubRole, boolean], [ClubRole, boolean]]>([
  ['an admin before a coach', ['coach', false], ['admin', false]],
  ['a coach before an athlete', ['athlete', false], ['coach', false]],
  ['an adult before a minor', ['athlete', true], ['athlete', false]],
])(
  "a deleted owner's club passes to %s",
  async (_description, earlierMember, laterMember) => {
    await addAccount(...earlierMember);
    const successor = await addAccount(...laterMember);

    await deleteUser(server.context, club.owner.userId);

    expect((await successor.call(listMyClubs)).clubs).toMatchObject([
      { role: 'admin', isOwner: true },
    ]);
  },
);

test('the club keeps an admin when the owner and the successor are deleted together', async () => {
  const admin = await addAccount('admin');
  const athlete = await addAccount('athlete');

  await Promise.all(
    [club.owner, admin].map(({ userId }) => deleteUser(server.context, userId)),
  );

  expect((await athlete.call(listMyClubs)).clubs).toMatchObject([
    { role: 'admin', isOwner: true },
  ]);
});

test('a club with no other account is deleted with its owner', async () => {
  await club.addUnlinkedMember('Junior');
  await club.billMembers(4500);

  await deleteUser(server.context, club.owner.userId);

  expect(await dumpClubTables()).not.toContain(club.clubId);
});

describe.each([
  ['a member', false],
  ['a former member', true],
])('when %s deletes their account', (_description, hasLeft) => {
  let userId: string;
  let memberId: string;

  beforeEach(async () => {
    const account = await server.signUp({ displayName: 'Zofia Nowak' });
    userId = account.userId;
    memberId = await club.addAccount(account, {
      role: 'coach',
      email: 'zofia@example.org',
    });
    await account.call(createAssignment, {
      params: club.params,
      body: buildAssignment({ memberId, note: 'For Zofia' }),
    });
    await club.billMembers(9500);
    await club.changeDue(memberId, 'addPayment', 4000);
    if (hasLeft) {
      await account.call(leaveClub, { params: club.params });
    }
    await deleteUser(server.context, userId);
  });

  test('the ledger keeps their amounts', async () => {
    expect(await club.getMemberDues(memberId)).toMatchObject({
      name: null,
      dues: [{ amount: 9500, paidAmount: 4000 }],
    });
  });

  test('no club table holds their id, name or address', async () => {
    const dump = await dumpClubTables();

    expect(dump).toContain(memberId);
    expect(dump).not.toMatch(new RegExp(`zofia|${userId}`, 'i'));
  });
});
