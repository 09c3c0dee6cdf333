import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import type { AccountClient } from '../../dev/server/apiClient';
import { SERVER_MODULES } from '../../server/modules';
import { listSessionChanges, putSession } from '../../src/contract/sessions';
import { buildFinishedSession, buildPracticeSession } from '../sessionFactory';
import { HOUR_MS, setUpTestServer } from './harness';
import { buildLargestSession, buildPutInput } from './sessionRequests';

const onSessionResultChange = jest.fn();
const server = setUpTestServer({
  modules: [...SERVER_MODULES, { onSessionResultChange }],
  log: { level: 'silent' },
});
let archer: AccountClient;

beforeEach(async () => {
  onSessionResultChange.mockReset();
  archer = await server.signUp();
});

function fetchPage(cursor?: string) {
  return archer.call(listSessionChanges, { query: { cursor } });
}

describe('the changes cursor', () => {
  test('101 sessions take two pages', async () => {
    const sessions = Array.from({ length: 101 }, () => buildPracticeSession());
    for (const session of sessions) {
      await archer.saveSession(session);
    }

    const first = await fetchPage();
    const second = await fetchPage(first.cursor);

    expect([first.hasMore, second.hasMore]).toEqual([true, false]);
    expect([...first.changes, ...second.changes].map(({ id }) => id)).toEqual(
      sessions.map(({ id }) => id),
    );
  });

  test('a page ends after the session that takes it past 1 MB', async () => {
    for (const session of [
      buildLargestSession(),
      buildLargestSession(),
      buildPracticeSession(),
    ]) {
      await archer.saveSession(session);
    }

    const { changes, hasMore } = await fetchPage();

    expect([changes.length, hasMore]).toEqual([2, true]);
  });

  test('a write under an earlier clock is not skipped', async () => {
    await archer.saveSession(buildPracticeSession());
    const { cursor } = await fetchPage();
    server.clock.advanceTime(-HOUR_MS);
    const session = buildPracticeSession();

    await archer.saveSession(session);

    expect((await fetchPage(cursor)).changes).toMatchObject([
      { id: session.id },
    ]);
  });

  test('a write that commits late is not skipped', async () => {
    const slowSession = buildFinishedSession('wa720_70', '9');
    const fastSession = buildPracticeSession();
    const writes = [];
    const commitSlowWrite = await new Promise<() => void>(resolve => {
      onSessionResultChange.mockImplementationOnce(
        () => new Promise<void>(resume => resolve(resume)),
      );
      writes.push(archer.saveSession(slowSession));
    });
    writes.push(archer.saveSession(fastSession));
    await sleep(200);

    const first = await fetchPage();
    commitSlowWrite();
    await Promise.all(writes);
    const second = await fetchPage(first.cursor);

    expect([...first.changes, ...second.changes].map(({ id }) => id)).toEqual([
      slowSession.id,
      fastSession.id,
    ]);
  });

  test('a malformed cursor is named', async () => {
    expect(
      await archer.send(listSessionChanges, { query: { cursor: 'page2' } }),
    ).toMatchObject({
      status: 400,
      error: { field: 'query.cursor' },
    });
  });
});

describe('the result hook', () => {
  function listTotalChanges() {
    return onSessionResultChange.mock.calls.map(([, { previous, current }]) => [
      previous?.total ?? null,
      current?.total ?? null,
    ]);
  }

  test('runs when a result is finished, corrected and deleted', async () => {
    const session = buildFinishedSession('wa720_70', '9');

    await archer.saveSession({ ...session, finishedAt: null });
    await archer.saveSession(session);
    await archer.saveSession(
      buildFinishedSession('wa720_70', '8', { id: session.id }),
    );
    await archer.deleteSession(session.id);

    expect(listTotalChanges()).toEqual([
      [null, 648],
      [648, 576],
      [576, null],
    ]);
  });

  test('does not run for an edit of the notes', async () => {
    const taps = [
      { x: 0.1, y: 0.2 },
      { x: -0.3, y: 0 },
      { x: 0.05, y: 0.7 },
    ];
    const session = buildFinishedSession('wa720_70', taps);

    await archer.saveSession(session);
    await archer.saveSession({ ...session, notes: 'Windy' });

    expect(onSessionResultChange).toHaveBeenCalledTimes(1);
  });
});

describe('a connection that drops in mid-write', () => {
  beforeEach(() => {
    onSessionResultChange.mockImplementationOnce(transaction =>
      sql`select pg_terminate_backend(pg_backend_pid())`.execute(transaction),
    );
  });

  test('gives 503 and stores nothing', async () => {
    const response = await archer.send(
      putSession,
      buildPutInput(buildFinishedSession('wa720_70', '9')),
    );

    expect(response).toMatchObject({
      status: 503,
      error: { key: 'errors.unavailable' },
    });
    expect((await fetchPage()).changes).toEqual([]);
  });

  test('lets the same write succeed afterwards', async () => {
    const input = buildPutInput(buildFinishedSession('wa720_70', '9'));
    await archer.send(putSession, input);

    await archer.call(putSession, input);

    expect((await fetchPage()).changes).toMatchObject([
      { session: input.body.session },
    ]);
  });
});
