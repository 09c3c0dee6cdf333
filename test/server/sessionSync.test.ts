import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { AccountClient } from '../../dev/server/apiClient';
import type { Session } from '../../src/archery/session';
import {
  deleteSession,
  getSession,
  listSessionChanges,
  putSession,
} from '../../src/contract/sessions';
import { buildFinishedSession, buildPracticeSession } from '../sessionFactory';
import { HOUR_MS, setUpTestServer, START_TIME } from './harness';
import { buildDeleteInput, buildPutInput } from './sessionRequests';

const server = setUpTestServer();
let archer: AccountClient;
let session: Session;

beforeEach(async () => {
  archer = await server.signUp();
  session = buildPracticeSession();
});

async function listChanges(client = archer) {
  return (await client.call(listSessionChanges, { query: {} })).changes;
}

describe('writing a session', () => {
  test('a second device receives it with the server timestamp', async () => {
    await archer.saveSession(session);

    expect(
      await listChanges(await server.signIn(archer.identityToken)),
    ).toEqual([
      { id: session.id, session, updatedAt: START_TIME, deviceName: 'iPhone' },
    ]);
  });

  test('the timestamp increases when the clock goes back', async () => {
    await archer.saveSession(session);
    server.clock.advanceTime(-HOUR_MS);

    const { updatedAt } = await archer.saveSession(session);

    expect(updatedAt).toBe('2027-01-15T12:00:00.001Z');
  });

  test('a stale base gets 409 with the current version', async () => {
    const { updatedAt } = await archer.saveSession(session);
    await archer.saveSession({ ...session, notes: 'newer' });

    const response = await archer.send(
      putSession,
      buildPutInput(
        { ...session, notes: 'stale' },
        { baseUpdatedAt: updatedAt },
      ),
    );

    expect(response).toMatchObject({
      status: 409,
      body: {
        error: { key: 'errors.conflict' },
        current: { deviceName: 'iPhone', session: { notes: 'newer' } },
      },
    });
  });

  test('one of several concurrent edits from the same base is accepted', async () => {
    const { updatedAt } = await archer.saveSession(session);

    const responses = await Promise.all(
      ['a', 'b', 'c', 'd'].map(notes =>
        archer.send(
          putSession,
          buildPutInput({ ...session, notes }, { baseUpdatedAt: updatedAt }),
        ),
      ),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([
      200, 409, 409, 409,
    ]);
  });

  test('an unknown id is accepted with any base', async () => {
    await archer.call(
      putSession,
      buildPutInput(session, { baseUpdatedAt: '2020-01-01T00:00:00.000Z' }),
    );

    expect(await listChanges()).toMatchObject([{ session }]);
  });
});

describe('a lost response', () => {
  test('a repeat returns the first timestamp and is no new change', async () => {
    const input = buildPutInput(session);
    await archer.call(putSession, input);
    const { cursor } = await archer.call(listSessionChanges, { query: {} });
    server.clock.advanceTime(HOUR_MS);

    expect(await archer.call(putSession, input)).toEqual({
      updatedAt: START_TIME,
      newerVersion: null,
    });
    expect(
      await archer.call(listSessionChanges, { query: { cursor } }),
    ).toEqual({ changes: [], cursor, hasMore: false });
  });

  test("a repeat after another device's edit returns that edit", async () => {
    const input = buildPutInput(session);
    await archer.call(putSession, input);
    await archer.call(
      putSession,
      buildPutInput(
        { ...session, notes: 'tablet' },
        { baseUpdatedAt: START_TIME },
      ),
    );

    expect(await archer.call(putSession, input)).toMatchObject({
      updatedAt: START_TIME,
      newerVersion: { session: { notes: 'tablet' } },
    });
  });

  test('the next edit raises no conflict', async () => {
    const lost = buildPutInput(session);
    await archer.call(putSession, lost);
    const { device, writeId } = lost.body;

    await archer.call(
      putSession,
      buildPutInput(
        { ...session, notes: 'next' },
        { device, unacknowledgedWriteIds: [writeId] },
      ),
    );

    expect(await listChanges()).toMatchObject([{ session: { notes: 'next' } }]);
  });

  test('the next edit conflicts if another device wrote in between', async () => {
    const lost = buildPutInput(session);
    await archer.call(putSession, lost);
    await archer.call(
      putSession,
      buildPutInput(session, { baseUpdatedAt: START_TIME }),
    );
    const { device, writeId } = lost.body;

    const { status } = await archer.send(
      putSession,
      buildPutInput(session, { device, unacknowledgedWriteIds: [writeId] }),
    );

    expect(status).toBe(409);
  });

  test('a delayed request does not overwrite its successor', async () => {
    const delayed = buildPutInput(session);
    const { device, writeId } = delayed.body;
    await archer.call(
      putSession,
      buildPutInput(
        { ...session, notes: 'next' },
        { device, unacknowledgedWriteIds: [writeId] },
      ),
    );

    await archer.send(putSession, delayed);

    expect(await listChanges()).toMatchObject([{ session: { notes: 'next' } }]);
  });
});

describe('deleting a session', () => {
  test('leaves a tombstone', async () => {
    await archer.saveSession(session);
    await archer.deleteSession(session.id);

    expect(await listChanges()).toMatchObject([
      { id: session.id, session: null },
    ]);
  });

  test('conflicts with a newer edit', async () => {
    await archer.saveSession(session);

    const { status } = await archer.send(
      deleteSession,
      buildDeleteInput(session.id),
    );

    expect(status).toBe(409);
  });

  test('succeeds on a tombstone from any base', async () => {
    await archer.saveSession(session);
    await archer.deleteSession(session.id);

    const { status } = await archer.send(
      deleteSession,
      buildDeleteInput(session.id),
    );

    expect(status).toBe(200);
  });

  test('an unknown id gets a tombstone that a delayed creation conflicts with', async () => {
    await archer.deleteSession(session.id);

    expect(await archer.send(putSession, buildPutInput(session))).toMatchObject(
      {
        status: 409,
        body: { current: { session: null } },
      },
    );
  });

  test('an edit based on the tombstone restores the session', async () => {
    await archer.deleteSession(session.id);
    await archer.saveSession(session);

    expect(await listChanges()).toMatchObject([{ session }]);
  });
});

describe("another user's session", () => {
  let stranger: AccountClient;
  const forbiddenBody = {
    error: { key: 'errors.forbidden', message: expect.any(String) },
  };

  beforeEach(async () => {
    stranger = await server.signUp();
    await archer.saveSession(session);
  });

  test('cannot be overwritten', async () => {
    const { body } = await stranger.send(
      putSession,
      buildPutInput(
        { ...session, notes: 'mine' },
        { baseUpdatedAt: START_TIME },
      ),
    );

    expect(body).toEqual(forbiddenBody);
    expect(await listChanges()).toMatchObject([{ session }]);
  });

  test('cannot be deleted', async () => {
    const { body } = await stranger.send(
      deleteSession,
      buildDeleteInput(session.id, { baseUpdatedAt: START_TIME }),
    );

    expect(body).toEqual(forbiddenBody);
    expect(await listChanges()).toMatchObject([{ session }]);
  });

  test('cannot be claimed by a concurrent creation', async () => {
    const input = buildPutInput(buildPracticeSession());

    const responses = await Promise.all(
      [archer, stranger].map(client => client.send(putSession, input)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 403]);
  });

  test('reads like an unknown id', async () => {
    const known = await stranger.send(getSession, {
      params: { id: session.id },
    });
    const unknown = await stranger.send(getSession, {
      params: { id: randomUUID() },
    });

    expect(known).toMatchObject({ status: 404, body: unknown.body });
  });

  test('is not listed', async () => {
    expect(await listChanges(stranger)).toEqual([]);
  });
});

test("an edit conflicts with another process's write that this process has not read", async () => {
  const account = await server.signUp();
  const unfinishedSession = buildFinishedSession('wa720_70', '9', {
    finishedAt: null,
  });
  await account.saveSession(unfinishedSession);
  const updatedAt = '2027-01-15T13:00:00.000Z';
  await server.db
    .updateTable('sessionVersions')
    .set({
      updatedAt,
      changeNumber: sql`change_number + 1`,
      deviceWrites: JSON.stringify([
        { deviceId: randomUUID(), writeId: randomUUID(), updatedAt },
      ]),
    })
    .where('id', '=', unfinishedSession.id)
    .execute();

  await expect(account.saveSession(unfinishedSession)).rejects.toThrow('409');
});
