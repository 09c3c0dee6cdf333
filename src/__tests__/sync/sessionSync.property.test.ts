import fc from 'fast-check';
import { createInMemoryServer } from '../../../test/inMemoryServer';
import { MemoryStorage } from '../../../test/memoryStorage';
import { buildRoundSession, enterArrows } from '../../../test/sessionFactory';
import type { Session } from '../../archery/session';
import {
  NETWORK_FAULTS,
  openSimulatedDevice,
  type SimulatedDevice,
} from './simulatedDevice';

const SUBJECTS = ['first user', 'second user'];
const DEVICE_CLOCKS = [new Date('2001-01-01'), new Date('2090-01-01')];
const ARROW_ID_SCALE = 10_000;
const PARAMETERS = { seed: 20_270_108, numRuns: 50 };

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    'create',
    'shoot',
    'shoot',
    'shoot',
    'sync',
    'sync',
    'sync',
    'shootDuringSync',
    'replay',
    'delete',
    'resolve',
    'restart',
    'switchAccount',
  ),
  deviceIndex: fc.nat(1),
  choice: fc.nat(100),
  faults: fc.array(fc.constantFrom(...NETWORK_FAULTS), { maxLength: 3 }),
});
const stepsArbitrary = fc.array(stepArbitrary, {
  minLength: 20,
  maxLength: 60,
});
type Step =
  typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** An arrow's x coordinate encodes its id. */
function listArrowIds(session: Session) {
  return session.ends.flatMap(end =>
    end.arrows.map(arrow => Math.round(arrow.x! * ARROW_ID_SCALE)),
  );
}

/** Runs `steps`, then syncs both accounts on both devices without faults. */
async function runScenario(steps: Step[]) {
  const server = createInMemoryServer({
    now: () => new Date('2027-01-08'),
    pageSize: 2,
  });
  const storages = DEVICE_CLOCKS.map(() =>
    SUBJECTS.map(() => new MemoryStorage()),
  );
  const accountIndexes = [0, 0];
  const openDevice = (deviceIndex: number, accountIndex: number) =>
    openSimulatedDevice(
      server,
      SUBJECTS[accountIndex],
      storages[deviceIndex][accountIndex],
    );
  const devices = [await openDevice(0, 0), await openDevice(1, 0)];
  const ownerIdsByArrow = new Map<number, string>();
  const deletedArrowIds = new Set<number>();
  const copiedArrowIds = new Set<number>();
  let conflictCount = 0;

  async function chooseSession(device: SimulatedDevice, choice: number) {
    // Ordered by content, because random session ids would make the run depend on more than the seed.
    const sessions = (await device.listSessions()).sort((first, second) =>
      listArrowIds(first).join().localeCompare(listArrowIds(second).join()),
    );
    return sessions[choice % sessions.length];
  }

  function shootArrow(
    device: SimulatedDevice,
    session = buildRoundSession('york'),
  ) {
    const arrowId = ownerIdsByArrow.size + 1;
    ownerIdsByArrow.set(arrowId, device.userId);
    device.repository.saveSession(
      enterArrows(session, [{ x: arrowId / ARROW_ID_SCALE, y: 0 }]),
    );
  }

  /** Chooses "keep both", the one choice that discards nothing. */
  async function resolveConflicts({ repository }: SimulatedDevice) {
    for (const id of repository.records.conflicts.listIds()) {
      conflictCount += 1;
      const localSession = await repository.readSession(id);
      if (localSession) {
        listArrowIds(localSession).forEach(arrowId =>
          copiedArrowIds.add(arrowId),
        );
      }
      await repository.resolveConflict(id, 'both');
    }
  }

  for (const { action, deviceIndex, choice, faults } of steps) {
    jest.setSystemTime(DEVICE_CLOCKS[deviceIndex]);
    const device = devices[deviceIndex];
    const session = await chooseSession(device, choice);
    if (action === 'create') {
      shootArrow(device);
    } else if (action === 'shoot') {
      shootArrow(device, session);
    } else if (action === 'sync') {
      await device.runSync(faults);
    } else if (action === 'shootDuringSync') {
      await device.runSync(faults, async () =>
        shootArrow(device, await chooseSession(device, choice)),
      );
    } else if (action === 'replay' && device.sentRequests.length > 0) {
      await Promise.allSettled([
        server.adapter(
          device.sentRequests[choice % device.sentRequests.length],
        ),
      ]);
    } else if (action === 'delete' && session) {
      listArrowIds(session).forEach(arrowId => deletedArrowIds.add(arrowId));
      device.repository.deleteSession(session.id);
    } else if (action === 'resolve') {
      await resolveConflicts(device);
    } else if (action === 'restart') {
      devices[deviceIndex] = await device.restartApp();
    } else if (action === 'switchAccount') {
      await device.database.close();
      accountIndexes[deviceIndex] = 1 - accountIndexes[deviceIndex];
      devices[deviceIndex] = await openDevice(
        deviceIndex,
        accountIndexes[deviceIndex],
      );
    }
  }

  await Promise.all(devices.map(device => device.database.close()));
  const accounts = [];
  for (const accountIndex of SUBJECTS.keys()) {
    const [first, second] = [
      await openDevice(0, accountIndex),
      await openDevice(1, accountIndex),
    ];
    for (const device of [first, second, first]) {
      await device.runSync();
      await resolveConflicts(device);
      await device.runSync();
    }
    accounts.push({
      userId: first.userId,
      deviceSessions: [await first.listSessions(), await second.listSessions()],
      serverSessions: server
        .listSessions(first.userId)
        .flatMap(remote => remote.session ?? []),
    });
  }
  return {
    accounts,
    ownerIdsByArrow,
    deletedArrowIds,
    copiedArrowIds,
    conflictCount,
  };
}

function checkProperty(
  checkOutcome: (outcome: Awaited<ReturnType<typeof runScenario>>) => void,
  arbitrary = stepsArbitrary,
) {
  return fc.assert(
    fc.asyncProperty(arbitrary, async steps =>
      checkOutcome(await runScenario(steps)),
    ),
    PARAMETERS,
  );
}

beforeAll(() => jest.useFakeTimers());

describe('two devices with wrong clocks, network faults, restarts, deletions and account changes', () => {
  test('no arrow is lost', () =>
    checkProperty(({ accounts, ownerIdsByArrow, deletedArrowIds }) => {
      const storedIds = accounts.flatMap(account =>
        account.serverSessions.flatMap(listArrowIds),
      );
      const expectedIds = [...ownerIdsByArrow.keys()].filter(
        id => !deletedArrowIds.has(id),
      );
      expect(storedIds).toEqual(expect.arrayContaining(expectedIds));
    }));

  test('no arrow is doubled, except into the second session of a "keep both"', () =>
    checkProperty(({ accounts, copiedArrowIds }) => {
      const idsBySession = accounts.flatMap(account =>
        account.serverSessions.map(listArrowIds),
      );
      const uncopiedIds = idsBySession
        .flat()
        .filter(id => !copiedArrowIds.has(id));
      for (const ids of [...idsBySession, uncopiedIds]) {
        expect(ids).toEqual([...new Set(ids)]);
      }
    }));

  test('no arrow is given to another user', () =>
    checkProperty(({ accounts, ownerIdsByArrow }) => {
      for (const { userId, serverSessions } of accounts) {
        expect(
          serverSessions
            .flatMap(listArrowIds)
            .filter(id => ownerIdsByArrow.get(id) !== userId),
        ).toEqual([]);
      }
    }));

  test("both devices converge on the server's sessions", () =>
    checkProperty(({ accounts }) => {
      for (const { deviceSessions, serverSessions } of accounts) {
        expect(deviceSessions.map(sessions => new Set(sessions))).toEqual([
          new Set(serverSessions),
          new Set(serverSessions),
        ]);
      }
    }));
});

test('a single device never gets a conflict', () =>
  checkProperty(
    ({ conflictCount }) => expect(conflictCount).toBe(0),
    stepsArbitrary.map(steps =>
      steps.map(step => ({ ...step, deviceIndex: 0 })),
    ),
  ));
