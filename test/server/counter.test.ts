import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { syncCounter } from '../../src/contract/counter';
import { setUpTestServer } from './harness';

const DATE = '2027-01-15';
const server = setUpTestServer();

function createTap(arrowCount: number, date = DATE) {
  return { id: randomUUID() as string, date, arrowCount };
}

test('concurrent taps of one account add up', async () => {
  const account = await server.signUp();
  await Promise.all(
    Array.from({ length: 20 }, () =>
      account.call(syncCounter, { body: { taps: [createTap(3)] } }),
    ),
  );

  const { days } = await account.call(syncCounter, { body: {} });

  expect(days).toEqual([{ date: DATE, arrowCount: 60 }]);
});

test('a repeated tap counts once, in any letter case', async () => {
  const account = await server.signUp();
  const tap = createTap(6);
  await account.call(syncCounter, {
    body: { taps: [{ ...tap, id: tap.id.toUpperCase() }, tap] },
  });

  const { days } = await account.call(syncCounter, { body: { taps: [tap] } });

  expect(days).toEqual([{ date: DATE, arrowCount: 6 }]);
});

test("another account's tap id neither blocks nor reveals anything", async () => {
  const [owner, other] = [await server.signUp(), await server.signUp()];
  const tap = createTap(6);
  await owner.call(syncCounter, {
    body: { taps: [tap, createTap(3, '2027-01-14')] },
  });

  const { days } = await other.call(syncCounter, {
    body: { taps: [{ ...tap, arrowCount: 1 }] },
  });

  expect(days).toEqual([{ date: DATE, arrowCount: 1 }]);
});

test('a cursor lists only the days that changed after it', async () => {
  const account = await server.signUp();
  const { cursor } = await account.call(syncCounter, {
    body: { taps: [createTap(6, '2027-01-14'), createTap(6)] },
  });
  await account.call(syncCounter, { body: { taps: [createTap(-6)] } });

  const { days } = await account.call(syncCounter, { body: { cursor } });

  expect(days).toEqual([{ date: DATE, arrowCount: 0 }]);
});

test('restoring a day twice adds nothing', async () => {
  const account = await server.signUp();
  const restoredDays = [{ date: DATE, arrowCount: 100 }];
  await account.call(syncCounter, {
    body: { restoredDays, taps: [createTap(6)] },
  });

  const { days } = await account.call(syncCounter, { body: { restoredDays } });

  expect(days).toEqual([{ date: DATE, arrowCount: 106 }]);
});

test.each([
  [[createTap(7)], 'body.taps.0.arrowCount'],
  [[createTap(1.5)], 'body.taps.0.arrowCount'],
  [[createTap(1, '2027-02-30')], 'body.taps.0.date'],
  [Array.from({ length: 501 }, () => createTap(1)), 'body.taps'],
])('invalid request %# is refused and its field named', async (taps, field) => {
  const account = await server.signUp();

  const response = await account.send(syncCounter, { body: { taps } });

  expect(response).toMatchObject({ status: 400, error: { field } });
});

test('a cursor from before a database restore still lists later changes', async () => {
  const account = await server.signUp();
  const { cursor } = await account.call(syncCounter, {
    body: { taps: [createTap(6)] },
  });
  await sql`truncate counter_days restart identity`.execute(server.db);
  await account.call(syncCounter, { body: { taps: [createTap(3)] } });

  const { days } = await account.call(syncCounter, { body: { cursor } });

  expect(days).toEqual([{ date: DATE, arrowCount: 3 }]);
});
