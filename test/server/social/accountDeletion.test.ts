import { sql } from 'kysely';
import { seedDemoData } from '../../../dev/demo/seedDemoData';
import { devIdentityProviders } from '../../../dev/server/identityProviders';
import { createSocialClient } from '../../../dev/server/socialClient';
import { TEST_LOGINS } from '../../../dev/testLogins';
import { deleteAccount } from '../../../src/contract/accountDeletion';
import { createNonce, signInWithApple } from '../../../src/contract/auth';
import { createReport } from '../../../src/contract/moderation';
import { blockPerson, getProfile } from '../../../src/contract/people';
import { createPhoto, readVideo } from '../../socialFixtures';
import { fetchPost, setUpSocialServer } from './support';

const SEED_TIMEOUT_MS = 180_000;
/** Tables whose rows outlive the people in them. */
const RETAINED_TABLE_PATTERN = /^(club_due|competition_(entries|ends|rulings))/;

const revokeGrant = jest.fn(async () => {});
const { server, signUp, listMediaPaths } = setUpSocialServer({
  now: () => new Date(),
  identityProviders: {
    ...devIdentityProviders,
    apple: { ...devIdentityProviders.apple, revokeGrant },
  },
});

/** Every row of every table, the job queue's included, as text. */
async function readAllTables() {
  const { rows: tables } = await sql<{ schema: string; name: string }>`
    select schemaname as schema, tablename as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema') order by name
  `.execute(server.db);
  return Promise.all(
    tables.map(async ({ schema, name }) => {
      const { rows } = await sql<{
        text: string;
      }>`select entry::text as text from ${sql.id(schema, name)} as entry`.execute(
        server.db,
      );
      return { name, rows: rows.map(row => row.text) };
    }),
  );
}

/** The names of the tables, and "media directory", that contain any of `traces`. */
async function findTraces(traces: string[]) {
  const stores = [
    ...(await readAllTables()),
    { name: 'media directory', rows: await listMediaPaths() },
  ];
  return stores
    .filter(({ rows }) =>
      rows.some(row => traces.some(trace => row.includes(trace))),
    )
    .map(store => store.name);
}

async function countRetainedRows() {
  const tables = (await readAllTables()).filter(({ name }) =>
    RETAINED_TABLE_PATTERN.test(name),
  );
  return Object.fromEntries(
    tables.map(({ name, rows }) => [name, rows.length]),
  );
}

/** Signs in to a demo account and adds what the demo data lacks. */
async function prepareAccount(login: string) {
  const account = await createSocialClient(
    server.url,
    await server.signIn(login),
  );
  const other = await signUp();
  await other.setReaction(
    { kind: 'story', id: await account.addStory(await createPhoto()) },
    '👏',
  );
  await other.addComment(await account.addPost(readVideo('60s.mp4')), 'Nice');
  await account.setReaction(
    { kind: 'post', id: await other.addPost(await createPhoto()) },
    '🔥',
  );
  await account.uploadFile(await createPhoto());
  for (const [actor, { userId: id }] of [
    [account, other],
    [other, account],
  ] as const) {
    await actor.call(createReport, {
      body: { target: { kind: 'person', id }, reason: 'spam' },
    });
    await actor.call(blockPerson, { params: { id } });
  }
  return account;
}

// The demo data has rows of every subject, so the walk also covers subjects that are added later.
describe('in the demo club', () => {
  beforeAll(() => seedDemoData(server), SEED_TIMEOUT_MS);

  test.each(Object.entries(TEST_LOGINS))(
    'deleting the %s leaves no id, name or file, and keeps ledgers, results and referee logs',
    async (login, { displayName }) => {
      const account = await prepareAccount(login);
      const media = await server.db
        .selectFrom('media')
        .select('id')
        .where('userId', '=', account.userId)
        .execute();
      const traces = [
        account.userId,
        displayName,
        ...media.map(({ id }) => id),
      ];
      const retainedCounts = await countRetainedRows();
      expect(Object.values(retainedCounts)).not.toContain(0);
      expect(await findTraces(traces)).toEqual(
        expect.arrayContaining([
          'auth_tokens',
          'club_members',
          'follows',
          'media directory',
          'posts',
          'reactions',
          'reports',
          'sessions',
          'stories',
        ]),
      );

      await account.call(deleteAccount);
      await server.runQueuedJobs();

      expect(await findTraces(traces)).toEqual([]);
      expect(await countRetainedRows()).toEqual(retainedCounts);
    },
  );
});

test("a deletion lowers other people's counts", async () => {
  const [author, fan] = [await signUp(), await signUp()];
  const postId = await author.addPost(await createPhoto());
  await fan.followAccount(author);
  await fan.addComment(postId, 'Nice');
  await fan.setReaction({ kind: 'post', id: postId }, '👏');

  await fan.call(deleteAccount);

  const { details } = await author.call(getProfile, {
    params: { id: author.userId },
  });
  expect(details?.followerCount).toBe(0);
  expect(await fetchPost(author, postId)).toMatchObject({
    commentCount: 0,
    reactionCount: 0,
  });
});

test('a deletion revokes the Apple grant', async () => {
  const account = await signUp();
  const { nonce } = await server.anonymous.call(createNonce);
  await server.anonymous.call(signInWithApple, {
    body: {
      identityToken: account.identityToken,
      authorizationCode: 'code',
      nonce,
    },
  });

  await account.call(deleteAccount);
  await server.runQueuedJobs();

  expect(revokeGrant.mock.calls).toEqual([
    [{ clientId: 'app.linecutter', refreshToken: 'refresh-code' }],
  ]);
});
