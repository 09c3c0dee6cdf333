import { randomUUID } from 'node:crypto';
import { createBowSetup, DEFAULT_SETUP } from '../../dev/server/bowSetups';
import {
  deleteBowSetup,
  deleteSightMark,
  listBowSetups,
  putBowSetup,
  putSightMark,
} from '../../src/contract/equipment';
import { setUpTestServer } from './harness';

const server = setUpTestServer();
const MARK_30_M = { distance: 30, unit: 'm', reading: 3 } as const;

async function createOwner() {
  const owner = await server.signUp();
  const id = await createBowSetup(owner, {}, { 30: 3 });
  const listSetups = async () => (await owner.call(listBowSetups)).setups;
  return { owner, params: { id }, listSetups };
}

test('renaming a set-up keeps its marks', async () => {
  const { owner, params, listSetups } = await createOwner();

  await owner.call(putBowSetup, {
    params,
    body: { ...DEFAULT_SETUP, name: 'Spare' },
  });

  expect(await listSetups()).toEqual([
    { ...DEFAULT_SETUP, ...params, name: 'Spare', sightMarks: [MARK_30_M] },
  ]);
});

test('a second mark for a distance replaces the first', async () => {
  const { owner, params, listSetups } = await createOwner();

  await owner.call(putSightMark, {
    params,
    body: { ...MARK_30_M, reading: 3.2 },
  });

  expect(await listSetups()).toMatchObject([
    { sightMarks: [{ reading: 3.2 }] },
  ]);
});

test('deleting the mark for 30 m keeps the one for 30 yd', async () => {
  const { owner, params, listSetups } = await createOwner();
  await owner.call(putSightMark, {
    params,
    body: { ...MARK_30_M, unit: 'yd' },
  });

  await owner.call(deleteSightMark, { params, body: MARK_30_M });

  expect(await listSetups()).toMatchObject([{ sightMarks: [{ unit: 'yd' }] }]);
});

test('a repeated write does not undo a later deletion', async () => {
  const { owner, params, listSetups } = await createOwner();
  const write = { params, body: DEFAULT_SETUP, idempotencyKey: randomUUID() };
  await owner.call(putBowSetup, write);
  await owner.call(deleteBowSetup, { params });

  await owner.call(putBowSetup, write);

  expect(await listSetups()).toEqual([]);
});

test("another account does not see the owner's set-ups", async () => {
  await createOwner();
  const stranger = await server.signUp();

  expect(await stranger.call(listBowSetups)).toEqual({ setups: [] });
});

test("another account's writes with the same id leave the owner's set-up unchanged", async () => {
  const { params, listSetups } = await createOwner();
  const stranger = await server.signUp();

  await stranger.call(putBowSetup, {
    params,
    body: { ...DEFAULT_SETUP, name: 'Mine' },
  });
  await stranger.call(putSightMark, {
    params,
    body: { ...MARK_30_M, reading: 9 },
  });
  await stranger.call(deleteSightMark, { params, body: MARK_30_M });
  await stranger.call(deleteBowSetup, { params });

  expect(await listSetups()).toEqual([
    { ...DEFAULT_SETUP, ...params, sightMarks: [MARK_30_M] },
  ]);
});

test('a mark for an unknown set-up is refused', async () => {
  const account = await server.signUp();

  const response = await account.send(putSightMark, {
    params: { id: randomUUID() },
    body: MARK_30_M,
  });

  expect(response.status).toBe(404);
});

test('of 31 set-ups sent at once, one is refused', async () => {
  const account = await server.signUp();

  const responses = await Promise.all(
    Array.from({ length: 31 }, () =>
      account.send(putBowSetup, {
        params: { id: randomUUID() },
        body: DEFAULT_SETUP,
      }),
    ),
  );

  expect(responses.flatMap(response => response.error?.key ?? [])).toEqual([
    'equipment.errors.tooManySetups',
  ]);
});

test('the 61st mark is refused', async () => {
  const account = await server.signUp();
  const readings = Object.fromEntries(
    Array.from({ length: 60 }, (_, index) => [index + 1, index]),
  );
  const id = await createBowSetup(account, {}, readings);

  const response = await account.send(putSightMark, {
    params: { id },
    body: { ...MARK_30_M, distance: 70 },
  });

  expect(response.error?.key).toBe('equipment.errors.tooManyMarks');
});
