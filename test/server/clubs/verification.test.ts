import type { AccountClient } from '../../../dev/server/apiClient';
import { leaveClub } from '../../../src/contract/clubJoining';
import {
  removeMember,
  setMemberVerification,
} from '../../../src/contract/clubMembers';
import { updateClub } from '../../../src/contract/clubs';
import { getCurrentUser } from '../../../src/contract/users';
import { setUpTestServer } from '../harness';
import { createClubFixture, type ClubFixture } from './clubFixture';

const server = setUpTestServer();
let club: ClubFixture;
let athlete: AccountClient;

beforeEach(async () => {
  club = await createClubFixture(server);
  athlete = await server.signUp();
});

function verifyMember({ owner, params }: ClubFixture, memberId: string) {
  return owner.call(setMemberVerification, {
    params: { ...params, memberId },
    body: { isVerified: true },
  });
}

async function joinAsVerified(fixture: ClubFixture) {
  await server.runOperatorCommand('verify-club', fixture.clubId);
  const memberId = await fixture.addAccount(athlete);
  await verifyMember(fixture, memberId);
  return memberId;
}

test("a verified club's admin gives an athlete the badge", async () => {
  await joinAsVerified(club);

  expect(await athlete.call(getCurrentUser)).toMatchObject({
    verified: true,
    verifiedByClubId: club.clubId,
  });
});

test('an unverified club cannot verify', async () => {
  await expect(
    verifyMember(club, await club.addAccount(athlete)),
  ).rejects.toThrow('club.errors.clubNotVerified');
});

test('a referee cannot be verified', async () => {
  await server.runOperatorCommand('verify-club', club.clubId);
  const memberId = await club.addAccount(athlete, { role: 'referee' });

  await expect(verifyMember(club, memberId)).rejects.toThrow(
    'club.errors.roleNotVerifiable',
  );
});

test.each<[string, (memberId: string) => Promise<unknown>]>([
  ['leaving', () => athlete.call(leaveClub, { params: club.params })],
  [
    'removal',
    memberId =>
      club.owner.call(removeMember, { params: { ...club.params, memberId } }),
  ],
  [
    'the club losing its status',
    () => server.runOperatorCommand('unverify-club', club.clubId),
  ],
])('%s clears the badge', async (_description, endVerification) => {
  await endVerification(await joinAsVerified(club));

  expect((await athlete.call(getCurrentUser)).verified).toBe(false);
});

test('the badge stays while another club verifies the member', async () => {
  const otherClub = await createClubFixture(server);
  await joinAsVerified(club);
  await joinAsVerified(otherClub);

  await athlete.call(leaveClub, { params: club.params });

  expect((await athlete.call(getCurrentUser)).verifiedByClubId).toBe(
    otherClub.clubId,
  );
});

test('a verified club cannot take another name', async () => {
  await server.runOperatorCommand('verify-club', club.clubId);
  const body = {
    name: 'World Archery',
    currency: 'GBP',
    timeZone: 'Europe/London',
  };

  const { error } = await club.owner.send(updateClub, {
    params: club.params,
    body,
  });

  expect(error?.key).toBe('club.errors.nameLocked');
});

test('list-clubs prints the id that verify-club takes', async () => {
  expect(await server.runOperatorCommand('list-clubs', 'ashdown')).toContain(
    club.clubId,
  );
});
