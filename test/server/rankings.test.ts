import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { sql } from 'kysely';
import type { AccountClient } from '../../dev/server/apiClient';
import { setUpClub } from '../../dev/server/clubSetup';
import { deleteUser } from '../../server/users/deleteUser';
import type { Session } from '../../src/archery/session';
import {
  getOwnRank,
  listRanking,
  type RankingFilter,
} from '../../src/contract/rankings';
import { updateProfile, type Profile } from '../../src/contract/users';
import { buildPortsmouth } from '../portsmouth';
import {
  buildDeclaredSession,
  buildFinishedSession,
  repeatLabel,
} from '../sessionFactory';
import { setUpTestServer, START_TIME } from './harness';

const server = setUpTestServer();
const params = { roundCode: 'portsmouth' };

afterEach(() => sql`delete from ranking_entries`.execute(server.db));

async function signUpWithScore(
  displayName: string,
  total: number,
  profile: Partial<Profile> = {},
) {
  const archer = await server.signUp({ displayName, ...profile });
  await archer.saveSession(buildPortsmouth(total));
  return archer;
}

/** Each row as "rank name score". */
async function listRows(
  viewer: AccountClient,
  query: Partial<RankingFilter> = {},
) {
  const { items } = await viewer.call(listRanking, { params, query });
  return items.map(
    ({ rank, person, bestScore }) =>
      `${rank} ${person.displayName} ${bestScore}`,
  );
}

async function getOwnEntry(
  viewer: AccountClient,
  query: Partial<RankingFilter> = {},
) {
  return (await viewer.call(getOwnRank, { params, query })).entry;
}

function addFollow(
  follower: AccountClient,
  followee: AccountClient,
  isApproved: boolean,
) {
  return server.db
    .insertInto('follows')
    .values({
      followerId: follower.userId,
      followeeId: followee.userId,
      isApproved,
      createdAt: START_TIME,
    })
    .execute();
}

describe('ranks', () => {
  test("the percentage is of the round's maximum", async () => {
    const ana = await signUpWithScore('Ana', 570);

    expect(await getOwnEntry(ana)).toMatchObject({
      bestScore: 570,
      percentage: 95,
    });
  });

  test('equal scores share a rank and the next rank is skipped', async () => {
    const ana = await signUpWithScore('Ana', 580);
    await signUpWithScore('Tied', 550);
    await signUpWithScore('Tied', 550);
    await signUpWithScore('Dan', 500);

    expect(await listRows(ana)).toEqual([
      '1 Ana 580',
      '2 Tied 550',
      '2 Tied 550',
      '4 Dan 500',
    ]);
  });

  test('a tie keeps its rank across pages, and no archer repeats', async () => {
    const ana = await signUpWithScore('Ana', 400);
    await Promise.all(
      Array.from({ length: 32 }, () => signUpWithScore('Tied', 550)),
    );

    const first = await ana.call(listRanking, { params, query: {} });
    const second = await ana.call(listRanking, {
      params,
      query: { cursor: first.nextCursor! },
    });

    const personIds = [...first.items, ...second.items].map(
      ({ person }) => person.id,
    );
    expect(second.items.map(({ rank }) => rank)).toEqual([1, 1, 33]);
    expect(new Set(personIds).size).toBe(33);
  });

  test('an archer without a score has no entry', async () => {
    expect(await getOwnEntry(await server.signUp())).toBeNull();
  });

  test('the six-ring face ranks with its event', async () => {
    const ana = await server.signUp();
    await ana.saveSession(buildFinishedSession('wa720_50_c_6ring', '9'));

    const { items } = await ana.call(listRanking, {
      params: { roundCode: 'wa720_50_c' },
      query: {},
    });

    expect(items).toMatchObject([{ bestScore: 648 }]);
  });
});

describe('sessions', () => {
  test('extra sessions add nothing', async () => {
    const ana = await signUpWithScore('Ana', 540);
    await ana.saveSession(buildPortsmouth(540));
    await ana.saveSession(buildPortsmouth(530));
    await signUpWithScore('Ben', 541);

    expect(await listRows(ana)).toEqual(['1 Ben 541', '2 Ana 540']);
  });

  test('deleting the best falls back to the next best', async () => {
    const ana = await signUpWithScore('Ana', 500);
    const best = buildPortsmouth(590);
    await ana.saveSession(best);

    await ana.deleteSession(best.id);

    expect(await listRows(ana)).toEqual(['1 Ana 500']);
  });

  test('a corrected score replaces the higher one', async () => {
    const ana = await server.signUp({ displayName: 'Ana' });
    const session = buildPortsmouth(590);
    await ana.saveSession(session);

    await ana.saveSession(buildPortsmouth(560, { id: session.id }));

    expect(await listRows(ana)).toEqual(['1 Ana 560']);
  });

  test.each<[string, Session]>([
    ['a paper score', buildDeclaredSession('portsmouth', { total: 590 })],
    ['an import', buildPortsmouth(590, { origin: 'import' })],
    [
      "a guest's card",
      buildPortsmouth(590, {
        origin: 'guest',
        guest: { name: 'Sam', hostSessionId: randomUUID() },
      }),
    ],
    [
      'a round that is one end short',
      buildFinishedSession('portsmouth', repeatLabel('10', 57)),
    ],
  ])('%s is not ranked', async (_name, session) => {
    const ana = await server.signUp();
    await ana.saveSession(session);

    expect(await listRows(ana)).toEqual([]);
  });
});

describe('filters', () => {
  test("a bow filter ranks each archer's best with that bow", async () => {
    const ana = await signUpWithScore('Ana', 570);
    await ana.saveSession(buildPortsmouth(480, { bowType: 'barebow' }));
    await signUpWithScore('Ben', 580);

    expect(await listRows(ana, { bowType: 'barebow' })).toEqual(['1 Ana 480']);
    expect(await listRows(ana)).toEqual(['1 Ben 580', '2 Ana 570']);
  });

  test('following ranks the viewer among approved followees', async () => {
    const ana = await signUpWithScore('Ana', 500);
    await addFollow(
      ana,
      await signUpWithScore('Approved', 520, { isPrivate: true }),
      true,
    );
    await addFollow(
      ana,
      await signUpWithScore('Requested', 530, { isPrivate: true }),
      false,
    );
    await signUpWithScore('Stranger', 590);

    expect(await listRows(ana, { scope: 'following' })).toEqual([
      '1 Approved 520',
      '2 Ana 500',
    ]);
    expect(await getOwnEntry(ana, { scope: 'following' })).toMatchObject({
      rank: 2,
      archerCount: 2,
    });
  });

  test("a club's ranking shows a private member only to its staff", async () => {
    const admin = await signUpWithScore('Admin', 500);
    const member = await signUpWithScore('Member', 510);
    const { clubId, addAccount } = await setUpClub(admin);
    await addAccount(member);
    await addAccount(await signUpWithScore('Junior', 520, { isPrivate: true }));
    await signUpWithScore('Stranger', 590);

    expect(await listRows(member, { scope: clubId })).toEqual([
      '1 Member 510',
      '2 Admin 500',
    ]);
    expect(await listRows(admin, { scope: clubId })).toEqual([
      '1 Junior 520',
      '2 Member 510',
      '3 Admin 500',
    ]);
  });

  test("a club's ranking is refused to a non-member", async () => {
    const { clubId } = await setUpClub(await server.signUp());
    const stranger = await server.signUp();

    const { status } = await stranger.send(listRanking, {
      params,
      query: { scope: clubId },
    });

    expect(status).toBe(403);
  });
});

describe('visibility', () => {
  test.each<[string, (archer: AccountClient) => Promise<unknown>]>([
    [
      'turns private',
      archer => archer.call(updateProfile, { body: { isPrivate: true } }),
    ],
    [
      'is suspended',
      ({ userId }) =>
        server.db
          .updateTable('users')
          .set({ suspendedAt: START_TIME })
          .where('id', '=', userId)
          .execute(),
    ],
    ['is deleted', ({ userId }) => deleteUser(server.context, userId)],
  ])('an account that %s gives up its rank', async (_name, hideAccount) => {
    const ana = await signUpWithScore('Ana', 500);

    await hideAccount(await signUpWithScore('Ben', 590));

    expect(await listRows(ana)).toEqual(['1 Ana 500']);
  });

  test('a private archer sees the rank that they would have', async () => {
    const ana = await signUpWithScore('Ana', 550, { isPrivate: true });
    await signUpWithScore('Ben', 590);
    await signUpWithScore('Dan', 500);

    expect(await getOwnEntry(ana)).toMatchObject({ rank: 2, archerCount: 3 });
  });

  test('a block hides each archer from the other', async () => {
    const ana = await signUpWithScore('Ana', 500);
    const ben = await signUpWithScore('Ben', 590);

    await server.db
      .insertInto('blocks')
      .values({
        blockerId: ben.userId,
        blockedId: ana.userId,
        createdAt: START_TIME,
      })
      .execute();

    expect([await listRows(ana), await listRows(ben)]).toEqual([
      ['2 Ana 500'],
      ['1 Ben 590'],
    ]);
  });
});

test('ranks follow the final scores after concurrent corrections and merges', async () => {
  const scoreHistories = fc.sample(
    fc.array(fc.integer({ min: 545, max: 550 }), {
      minLength: 4,
      maxLength: 4,
    }),
    { seed: 600, numRuns: 10 },
  );
  const finalScores = scoreHistories.map(scores => scores[3]);

  const archers = await Promise.all(
    scoreHistories.map(async scores => {
      const archer = await server.signUp();
      const id = randomUUID();
      for (const score of scores) {
        await archer.saveSession(buildPortsmouth(score, { id }));
        await server.runCronJob('mergeRankingCounts');
      }
      return archer;
    }),
  );

  expect(
    await Promise.all(archers.map(archer => getOwnEntry(archer))),
  ).toMatchObject(
    finalScores.map(score => ({
      rank: 1 + finalScores.filter(other => other > score).length,
      archerCount: 10,
    })),
  );
});
