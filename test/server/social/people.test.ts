import { sql } from 'kysely';
import type { SocialClient } from '../../../dev/server/socialClient';
import {
  approveFollower,
  blockPerson,
  followPerson,
  getProfile,
  listFollows,
  removeFollower,
  searchPeople,
  unblockPerson,
  type FollowList,
} from '../../../src/contract/people';
import {
  getSharedSession,
  listSharedSessions,
} from '../../../src/contract/sharedSessions';
import { updateProfile } from '../../../src/contract/users';
import { createPhoto, saveRound } from '../../socialFixtures';
import { readAllPages, setUpSocialServer } from './support';

const { server, signUp, listMediaPaths } = setUpSocialServer();

function fetchProfile(viewer: SocialClient, owner: SocialClient) {
  return viewer.call(getProfile, { params: { id: owner.userId } });
}

async function listFollowIds(
  viewer: SocialClient,
  owner: SocialClient,
  list: FollowList,
) {
  const people = await readAllPages(cursor =>
    viewer.call(listFollows, {
      params: { id: owner.userId, list },
      query: { cursor },
    }),
  );
  return people.map(person => person.id);
}

test('following an open account needs no approval, and counts once', async () => {
  const [owner, follower] = [await signUp(), await signUp()];

  await follower.call(followPerson, { params: { id: owner.userId } });
  await follower.call(followPerson, { params: { id: owner.userId } });

  expect(await fetchProfile(follower, owner)).toMatchObject({
    relationship: 'following',
    details: { followerCount: 1 },
  });
});

describe("a junior's account", () => {
  let junior: SocialClient;
  let requester: SocialClient;

  beforeEach(async () => {
    [junior, requester] = [await signUp({ isMinor: true }), await signUp()];
    await requester.call(followPerson, { params: { id: junior.userId } });
  });

  test('is private by default, so following it is a request', async () => {
    expect(await fetchProfile(requester, junior)).toMatchObject({
      isPrivate: true,
      relationship: 'requested',
      details: null,
    });
    expect(await listFollowIds(junior, junior, 'requests')).toEqual([
      requester.userId,
    ]);
  });

  test('cannot be opened by the requester approving', async () => {
    await requester.send(approveFollower, { params: { id: junior.userId } });

    expect((await fetchProfile(requester, junior)).details).toBeNull();
  });

  test('is closed again to a follower whom it removes', async () => {
    await junior.call(approveFollower, { params: { id: requester.userId } });

    await junior.call(removeFollower, { params: { id: requester.userId } });

    expect(await fetchProfile(requester, junior)).toMatchObject({
      relationship: 'none',
      details: null,
    });
  });

  test("is left out of other people's follower lists", async () => {
    const coach = await signUp();

    await junior.followAccount(coach);

    expect(await listFollowIds(requester, coach, 'followers')).toEqual([]);
    expect(await listFollowIds(coach, coach, 'followers')).toEqual([
      junior.userId,
    ]);
  });
});

test('a block ends following in both directions, also after unblocking', async () => {
  const [first, second] = [await signUp(), await signUp()];
  await first.followAccount(second);
  await second.followAccount(first);

  await first.call(blockPerson, { params: { id: second.userId } });
  await first.call(unblockPerson, { params: { id: second.userId } });

  expect(await fetchProfile(first, second)).toMatchObject({
    relationship: 'none',
    details: { followerCount: 0, followingCount: 0 },
  });
});

test('followers who followed at the same instant page without gaps', async () => {
  const owner = await signUp();
  const followers = await Promise.all(
    Array.from({ length: 52 }, () => server.signUp()),
  );
  await Promise.all(
    followers.map(follower =>
      follower.call(followPerson, { params: { id: owner.userId } }),
    ),
  );

  const listedIds = await listFollowIds(owner, owner, 'followers');

  expect(listedIds.toSorted()).toEqual(
    followers.map(follower => follower.userId).toSorted(),
  );
});

test('a new profile photo deletes the file of the previous one', async () => {
  const owner = await signUp();

  await owner.setPhoto(await createPhoto());
  await owner.setPhoto(await createPhoto());
  await server.runQueuedJobs();

  expect(
    (await listMediaPaths()).filter(path =>
      path.startsWith(`${owner.userId}/`),
    ),
  ).toHaveLength(1);
});

describe('shared sessions', () => {
  test('page latest first', async () => {
    const owner = await signUp();
    const shotDates = Array.from(
      { length: 31 },
      (_, index) => `2026-12-${String(index + 1).padStart(2, '0')}`,
    );
    for (const shotDate of shotDates) {
      await saveRound(owner, { shotDate });
    }

    const sessions = await readAllPages(cursor =>
      owner.call(listSharedSessions, {
        params: { id: owner.userId },
        query: { cursor },
      }),
    );

    expect(sessions.map(session => session.shotDate)).toEqual(
      shotDates.toReversed(),
    );
  });

  test("leave out a guest's card", async () => {
    const [owner, viewer] = [await signUp(), await signUp()];
    const { sessionId: hostSessionId } = await saveRound(owner);

    const { sessionId } = await saveRound(owner, {
      origin: 'guest',
      guest: { name: 'Ada', hostSessionId },
    });

    expect((await fetchProfile(viewer, owner)).recentSessions).toMatchObject([
      { id: hostSessionId },
    ]);
    expect(
      (await viewer.send(getSharedSession, { params: { id: sessionId } }))
        .status,
    ).toBe(404);
  });
});

describe('search', () => {
  let searcher: SocialClient;

  beforeAll(async () => {
    searcher = await signUp();
    for (const displayName of [
      'Lucía Ferrer',
      'Işıl Yılmaz',
      '한서연',
      'Seo-yeon Han',
      'Anna Annesley',
      'Ольга Петрова',
      "Niamh O'Neill",
    ]) {
      await signUp({ displayName });
    }
  });

  async function findNames(name: string) {
    const { people } = await searcher.call(searchPeople, { query: { name } });
    return people.map(person => person.displayName);
  }

  test.each([
    ['LUCIA', ['Lucía Ferrer']],
    ['ferr', ['Lucía Ferrer']],
    ['lucia  f', ['Lucía Ferrer']],
    ['isil', ['Işıl Yılmaz']],
    ['서연', ['한서연']],
    ['seo yeon', ['Seo-yeon Han']],
    ['ann', ['Anna Annesley']],
    ['Петр', ['Ольга Петрова']],
    ['o’neill', ["Niamh O'Neill"]],
    ['%', []],
    ['-', []],
  ])('for "%s" finds %j', async (name, expectedNames) => {
    expect(await findNames(name)).toEqual(expectedNames);
  });

  test('follows a change of name', async () => {
    const archer = await signUp({ displayName: 'Zofia Nowak' });

    await archer.call(updateProfile, {
      body: { displayName: 'Zofia Kowalska' },
    });

    expect([await findNames('nowak'), await findNames('kowal')]).toEqual([
      [],
      ['Zofia Kowalska'],
    ]);
  });
});

test('open requests count toward the limit of 2,000 follows', async () => {
  const [follower, followee] = [await signUp(), await signUp()];
  await sql`
    with accounts as (
      insert into users (auth_provider, auth_subject, is_private, created_at)
      select 'apple', gen_random_uuid(), true, now() from generate_series(1, 2000)
      returning id
    )
    insert into follows select ${follower.userId}, id, false, now() from accounts
  `.execute(server.db);

  const { error } = await follower.send(followPerson, {
    params: { id: followee.userId },
  });

  expect(error?.key).toBe('profile.errors.tooManyFollows');
});
