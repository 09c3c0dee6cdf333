import { setUpClub } from '../../dev/server/clubSetup';
import type { SocialClient } from '../../dev/server/socialClient';
import {
  createAssignment,
  getAssignment,
  listSquad,
} from '../../src/contract/clubCoaching';
import {
  listJoinRequests,
  requestToJoin,
} from '../../src/contract/clubJoining';
import { listMyClubs } from '../../src/contract/clubs';
import { getProfile } from '../../src/contract/people';
import { buildAssignment } from '../clubFactory';
import { createPhoto } from '../socialFixtures';
import { fetchPost, setUpSocialServer } from './social/support';

const { server, signUp } = setUpSocialServer();
let offender: SocialClient;
let archer: SocialClient;

beforeEach(async () => {
  [offender, archer] = [await signUp(), await signUp()];
});

function runOnOffender(command: string) {
  return server.runOperatorCommand(command, offender.userId);
}

describe('follow counts', () => {
  async function fetchFollowCounts() {
    const { details } = await archer.call(getProfile, {
      params: { id: archer.userId },
    });
    return [details?.followerCount, details?.followingCount];
  }

  beforeEach(async () => {
    await offender.followAccount(archer);
    await archer.followAccount(offender);
    await runOnOffender('suspend-account');
  });

  test('leave out a suspended account', async () => {
    expect(await fetchFollowCounts()).toEqual([0, 0]);
  });

  test('include it again once it is restored', async () => {
    await runOnOffender('restore-account');

    expect(await fetchFollowCounts()).toEqual([1, 1]);
  });

  test('do not subtract it again when it is deleted', async () => {
    await runOnOffender('delete-account');

    expect(await fetchFollowCounts()).toEqual([0, 0]);
  });
});

test("deleting a suspended account does not subtract it from a post's counts again", async () => {
  const id = await archer.addPost(await createPhoto());
  await offender.addComment(id, 'Cheap arrows');
  await offender.setReaction({ kind: 'post', id }, '🎯');
  await runOnOffender('suspend-account');

  await runOnOffender('delete-account');

  expect(await fetchPost(archer, id)).toMatchObject({
    commentCount: 0,
    reactionCount: 0,
  });
});

test('delete-account refuses an account that is not suspended', async () => {
  await expect(runOnOffender('delete-account')).rejects.toThrow(
    'No suspended account',
  );
});

test("a suspended account's request to join is neither listed nor counted", async () => {
  const params = { clubId: (await setUpClub(archer)).clubId };
  await offender.call(requestToJoin, { params });

  await runOnOffender('suspend-account');

  expect(
    (await archer.call(listJoinRequests, { params, query: {} })).items,
  ).toEqual([]);
  expect((await archer.call(listMyClubs)).clubs).toMatchObject([
    { requestCount: 0 },
  ]);
});

test('a suspended athlete is left out of the squad', async () => {
  const { clubId, addAccount, addUnlinkedMember } = await setUpClub(archer);
  await addAccount(offender);
  await addUnlinkedMember('Ann');

  await runOnOffender('suspend-account');

  expect(
    (await archer.call(listSquad, { params: { clubId }, query: {} })).items,
  ).toMatchObject([{ name: 'Ann' }]);
});

test("a suspended athlete's assignment progress is hidden", async () => {
  const { clubId, addAccount } = await setUpClub(archer);
  const { id: assignmentId } = await archer.call(createAssignment, {
    params: { clubId },
    body: buildAssignment({ memberId: await addAccount(offender) }),
  });

  await runOnOffender('suspend-account');

  expect(
    (await archer.call(getAssignment, { params: { clubId, assignmentId } }))
      .assignees,
  ).toEqual([]);
});
