import { createResponseError } from '../../../test/errorResponse';
import {
  createInMemoryServer,
  type InMemoryServer,
} from '../../../test/inMemoryServer';
import {
  buildArrow,
  buildFinishedSession,
  buildRoundSession,
  enterArrows,
  repeatLabel,
} from '../../../test/sessionFactory';
import { createApiClient } from '../../api/apiClient';
import { sumBy } from '../../archery/arithmetic';
import { addArrows, undoArrow } from '../../archery/sessionEditing';
import { computeTotals } from '../../archery/totals';
import { syncSessions } from '../../sync/sessionSync';
import { openSimulatedDevice, type SimulatedDevice } from './simulatedDevice';

let server: InMemoryServer;
let device: SimulatedDevice;

beforeEach(async () => {
  server = createInMemoryServer();
  device = await openSimulatedDevice(server);
});

function listServerTotals() {
  return server
    .listSessions(device.userId)
    .map(({ session }) => session && computeTotals(session).total);
}

test('72 nines, three undone and entered again, with the upload sent twice, are 72 arrows and 648', async () => {
  const { repository } = device;
  const beforeUndo = addArrows(
    enterArrows(buildRoundSession(), repeatLabel('9', 71)),
    [buildArrow('9')],
  );
  repository.saveSession(beforeUndo);
  await device.runSync();

  repository.saveSession(
    enterArrows(undoArrow(undoArrow(undoArrow(beforeUndo))), ['9', '9', '9']),
  );
  await device.runSync(['repeatRequest']);

  expect(
    server
      .listSessions(device.userId)
      .map(({ session }) => computeTotals(session!)),
  ).toMatchObject([{ arrowCount: 72, total: 648 }]);
});

test('40,000 arrows sync to a new phone, which restarts offline with the same totals and saves another end', async () => {
  // 556 rounds of 72 nines are 40,032 arrows.
  for (let roundIndex = 0; roundIndex < 556; roundIndex++) {
    device.repository.saveSession(buildFinishedSession('wa720_70', '9'));
  }
  await device.runSync();
  const newPhone = await openSimulatedDevice(server);
  await newPhone.runSync();

  const restartedPhone = await newPhone.restartApp();
  restartedPhone.repository.saveSession(
    enterArrows(buildRoundSession(), repeatLabel('10', 6)),
  );
  const { index } = (await restartedPhone.restartApp()).repository;

  expect(
    sumBy(
      await index.readSummaries(index.listEntries()),
      summary => summary.total,
    ),
  ).toBe(40_032 * 9 + 60);
});

test('a session that the server rejects is marked and does not block the next one', async () => {
  const invalidSession = buildRoundSession('portsmouth', {
    notes: 'x'.repeat(6000),
  });
  device.repository.saveSession(invalidSession);
  device.repository.saveSession(buildFinishedSession('portsmouth', '9'));

  await device.runSync();

  expect(device.repository.getSyncState(invalidSession.id)).toBe('rejected');
  expect(listServerTotals()).toEqual([540]);
});

test('a session that always gets a 500 stays pending, and blocks neither the next push nor the pull', async () => {
  const otherDevice = await openSimulatedDevice(server);
  otherDevice.repository.saveSession(buildFinishedSession('portsmouth', '7'));
  await otherDevice.runSync();
  const failingSession = buildFinishedSession('portsmouth', '8');
  device.repository.saveSession(failingSession);
  device.repository.saveSession(buildFinishedSession('portsmouth', '9'));
  const api = createApiClient({
    baseUrl: '',
    token: server.signIn('archer').token,
    adapter: request =>
      request.url!.includes(failingSession.id)
        ? Promise.reject(createResponseError(request, 500))
        : server.adapter(request),
  });

  await expect(
    syncSessions(device.repository, api, 'Test phone'),
  ).rejects.toMatchObject({ status: 500 });

  expect(device.repository.getSyncState(failingSession.id)).toBe('local');
  expect(listServerTotals()).toEqual([420, 540]);
  expect(await device.listSessions()).toHaveLength(3);
});

test('an edit made while an invalid version is being refused is still pushed', async () => {
  const session = buildFinishedSession('portsmouth', '9');
  device.repository.saveSession({ ...session, notes: 'x'.repeat(6000) });
  const editOnce = jest
    .fn()
    .mockImplementationOnce(() => device.repository.saveSession(session));
  await device.runSync([], editOnce);

  await device.runSync();

  expect(listServerTotals()).toEqual([540]);
});

test("a captive portal's 200 page does not acknowledge a write", async () => {
  const session = buildFinishedSession('portsmouth', '9');
  device.repository.saveSession(session);
  const api = createApiClient({
    baseUrl: '',
    adapter: async config => ({
      status: 200,
      statusText: 'OK',
      headers: {},
      config,
      data: '<html>Log in</html>',
    }),
  });

  await expect(
    syncSessions(device.repository, api, 'Test phone'),
  ).rejects.toMatchObject({ status: null });

  expect(device.repository.getSyncState(session.id)).toBe('local');
});

test.each([
  ['local', [8]],
  ['remote', [10]],
  ['both', [10, 8]],
] as const)(
  'choosing %s in a conflict between a local 8 and a remote 10 leaves totals %j',
  async (choice, expectedTotals) => {
    const session = buildRoundSession();
    const otherDevice = await openSimulatedDevice(server);
    otherDevice.repository.saveSession(enterArrows(session, ['10']));
    await otherDevice.runSync();
    device.repository.saveSession(enterArrows(session, ['8']));
    await device.runSync();

    await device.repository.resolveConflict(session.id, choice);
    await device.runSync();

    expect(listServerTotals()).toEqual(expectedTotals);
  },
);

test("keeping both versions of a host's card leaves the guests with this device's version", async () => {
  const host = buildRoundSession();
  const guestCard = buildRoundSession('wa720_70', {
    origin: 'guest',
    guest: { name: 'Dave', hostSessionId: host.id },
    startedAt: host.startedAt,
  });
  const otherDevice = await openSimulatedDevice(server);
  otherDevice.repository.saveSession(enterArrows(host, ['10']));
  await otherDevice.runSync();
  const { repository } = device;
  repository.saveSession(enterArrows(host, ['8']));
  repository.saveSession(guestCard);
  await device.runSync();

  await repository.resolveConflict(host.id, 'both');

  const { guest } = (await repository.readSession(guestCard.id))!;
  const newHost = await repository.readSession(guest!.hostSessionId);
  expect(computeTotals(newHost!).total).toBe(8);
});

test('arrows reach the server while the storage is full', async () => {
  device.storage.isFull = true;
  device.repository.saveSession(buildFinishedSession('portsmouth', '9'));

  await device.runSync();

  expect(listServerTotals()).toEqual([540]);
});

describe('a corrupt record', () => {
  const session = buildFinishedSession('portsmouth', '9');

  async function corruptRecords(collectionName: string) {
    await device.database.flush();
    for (const key of device.storage.values.keys()) {
      if (key.startsWith(`${collectionName}:`)) {
        device.storage.values.set(key, '{"truncated');
      }
    }
    device = await device.restartApp();
  }

  beforeEach(() => device.repository.saveSession(session));

  test("of a session is replaced by the server's version, and is never pushed as a deletion", async () => {
    await device.runSync();
    device.repository.saveSession({ ...session, notes: 'unsent' });
    await corruptRecords('session');

    await device.runSync();

    expect(await device.listSessions()).toEqual([session]);
  });

  test('of a session that was never sent keeps its total, which then syncs', async () => {
    await corruptRecords('session');

    await device.runSync();
    await device.runSync();

    expect(listServerTotals()).toEqual([540]);
    expect(device.repository.getSyncState(session.id)).toBe('synced');
  });

  test('of an unsent, incomplete round keeps its total without the round', async () => {
    device.repository.saveSession(
      enterArrows(buildRoundSession('portsmouth', { id: session.id }), [
        '9',
        '8',
      ]),
    );
    await corruptRecords('session');

    await device.runSync();

    expect(server.listSessions(device.userId)).toMatchObject([
      { session: { roundCode: null, declaredScore: { total: 17 } } },
    ]);
  });

  test('of a summary is computed again', async () => {
    await corruptRecords('summary');
    const { index } = device.repository;

    expect(await index.readSummaries(index.listEntries())).toMatchObject([
      { total: 540 },
    ]);
  });

  test('of an outbox entry still pushes its session', async () => {
    await corruptRecords('pending');

    await device.runSync();

    expect(listServerTotals()).toEqual([540]);
  });
});
