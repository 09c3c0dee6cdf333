import type { AccountClient } from '../../../dev/server/apiClient';
import { setUpClub, type ClubSetup } from '../../../dev/server/clubSetup';
import { createEvent } from '../../../src/contract/clubCalendar';
import {
  acceptInvitation,
  answerJoinRequest,
  leaveClub,
  renewInvitationCode,
  requestToJoin,
} from '../../../src/contract/clubJoining';
import {
  getMember,
  importMembers,
  listMembers,
  removeMember,
  updateMember,
} from '../../../src/contract/clubMembers';
import {
  createTeam,
  deleteClub,
  deleteTeam,
  listMyClubs,
  transferClub,
} from '../../../src/contract/clubs';
import { buildEvent, buildNumberedMembers } from '../../clubFactory';
import { setUpTestServer } from '../harness';

const server = setUpTestServer();
let owner: AccountClient;
let archer: AccountClient;
let club: ClubSetup;
let params: { clubId: string };

beforeEach(async () => {
  owner = await server.signUp({ displayName: 'Helen Marsh' });
  archer = await server.signUp({ displayName: 'Lucía Ferrer' });
  club = await setUpClub(owner);
  params = { clubId: club.clubId };
});

async function getOwnClub(account: AccountClient) {
  return (await account.call(listMyClubs)).clubs[0];
}

describe('joining', () => {
  test('a code typed in lower case with spaces makes an athlete', async () => {
    const code = ` ${club.invitationCode.toLowerCase().replace('-', ' ')} `;

    await archer.call(acceptInvitation, { body: { code } });

    expect(await getOwnClub(archer)).toMatchObject({
      role: 'athlete',
      memberCount: 2,
    });
  });

  test('only an admin sees the code', async () => {
    await club.addAccount(archer, { role: 'coach' });

    expect((await getOwnClub(archer))?.invitationCode).toBeNull();
  });

  test('two simultaneous joins make one member', async () => {
    const memberIds = await Promise.all([
      club.addAccount(archer),
      club.addAccount(archer),
    ]);

    expect(new Set(memberIds).size).toBe(1);
  });

  test('a replaced code is refused', async () => {
    await owner.call(renewInvitationCode, { params });

    await expect(club.addAccount(archer)).rejects.toThrow(
      'club.errors.unknownCode',
    );
  });

  test.each([
    [true, 1],
    [false, 0],
  ])(
    'a request answered with isApproved %s leaves %i memberships',
    async (isApproved, clubCount) => {
      await archer.call(requestToJoin, { params });

      await owner.call(answerJoinRequest, {
        params: { ...params, userId: archer.userId },
        body: { isApproved },
      });

      const { clubs, requestedClubs } = await archer.call(listMyClubs);
      expect([clubs.length, requestedClubs.length]).toEqual([clubCount, 0]);
    },
  );

  test('an admin cannot admit someone who has not asked', async () => {
    const { status } = await owner.send(answerJoinRequest, {
      params: { ...params, userId: archer.userId },
      body: { isApproved: true },
    });

    expect(status).toBe(404);
    expect(await getOwnClub(archer)).toBeUndefined();
  });

  test('a former admin who rejoins gets the same row as an athlete', async () => {
    const memberId = await club.addAccount(archer, { role: 'admin' });
    await archer.call(leaveClub, { params });

    await club.addAccount(archer);

    expect(await getOwnClub(archer)).toMatchObject({
      memberId,
      role: 'athlete',
    });
  });
});

describe('ownership', () => {
  test.each([
    ['demote', updateMember, { role: 'athlete' }],
    ['remove', removeMember, undefined],
  ])('another admin cannot %s the owner', async (_action, route, body) => {
    await club.addAccount(archer, { role: 'admin' });

    const { error } = await archer.send(route, {
      params: { ...params, memberId: club.ownerMemberId },
      body,
    });

    expect(error?.key).toBe('club.errors.ownerMustStay');
  });

  test('another admin cannot take the club', async () => {
    const memberId = await club.addAccount(archer, { role: 'admin' });

    const { status } = await archer.send(transferClub, {
      params,
      body: { memberId },
    });

    expect(status).toBe(403);
  });

  test('the owner can leave after a handover', async () => {
    const memberId = await club.addAccount(archer);

    await owner.call(transferClub, { params, body: { memberId } });
    await owner.call(leaveClub, { params });

    expect(await getOwnClub(archer)).toMatchObject({
      role: 'admin',
      isOwner: true,
      memberCount: 1,
    });
  });

  test('a member without an account cannot become the owner', async () => {
    const memberId = await club.addUnlinkedMember('Junior');

    const { error } = await owner.send(transferClub, {
      params,
      body: { memberId },
    });

    expect(error?.key).toBe('club.errors.needsAccount');
  });

  test('the only account holder can delete the club', async () => {
    await club.addUnlinkedMember('Junior', {
      teamId: await club.addTeam('Juniors'),
    });

    await owner.call(deleteClub, { params });

    expect(await getOwnClub(owner)).toBeUndefined();
  });
});

describe('member list', () => {
  test('pages cover every member once, in name order', async () => {
    const members = buildNumberedMembers('Archer', 70);
    await owner.call(importMembers, {
      params,
      body: { members, isPreview: false },
    });
    const names = [];

    let cursor: string | undefined;
    do {
      const page = await owner.call(listMembers, { params, query: { cursor } });
      names.push(...page.items.map(member => member.name));
      cursor = page.nextCursor ?? undefined;
    } while (cursor);

    expect(names).toEqual([...members.map(({ name }) => name), 'Helen Marsh']);
  });

  test.each([
    ['FERRER lucia', ['Lucía Ferrer']],
    ['%', []],
  ])('a search for "%s" finds %j', async (search, expectedNames) => {
    await club.addAccount(archer);

    const { items } = await owner.call(listMembers, {
      params,
      query: { search },
    });

    expect(items.map(member => member.name)).toEqual(expectedNames);
  });

  test('contact details are hidden from other members', async () => {
    await club.addAccount(archer, { role: 'coach' });
    const memberId = await club.addUnlinkedMember('Junior', {
      email: 'parent@example.org',
    });
    const input = { params: { ...params, memberId } };

    expect((await owner.call(getMember, input)).contact?.email).toBe(
      'parent@example.org',
    );
    expect(JSON.stringify(await archer.call(getMember, input))).not.toContain(
      'parent@',
    );
  });
});

describe('teams', () => {
  test('a name that differs only in case is taken', async () => {
    await club.addTeam('Juniors');

    const { error } = await owner.send(createTeam, {
      params,
      body: { name: 'JUNIORS' },
    });

    expect(error?.key).toBe('club.errors.teamNameTaken');
  });

  test("a member cannot be put in another club's team", async () => {
    const teamId = await (await setUpClub(archer)).addTeam('Juniors');

    await expect(club.addUnlinkedMember('Junior', { teamId })).rejects.toThrow(
      '404',
    );
  });

  test('deleting a team keeps its members', async () => {
    const teamId = await club.addTeam('Juniors');
    await club.addAccount(archer, { teamId });

    await owner.call(deleteTeam, { params: { ...params, teamId } });

    expect(await getOwnClub(archer)).toMatchObject({ teamId: null, teams: [] });
  });

  test('a team with events cannot be deleted', async () => {
    const teamId = await club.addTeam('Juniors');
    await owner.call(createEvent, { params, body: buildEvent({ teamId }) });

    const { error } = await owner.send(deleteTeam, {
      params: { ...params, teamId },
    });

    expect(error?.key).toBe('club.errors.teamInUse');
  });
});
