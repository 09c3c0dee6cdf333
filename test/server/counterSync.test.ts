// The app's counter store against the real server.
import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import type { AccountClient } from '../../dev/server/apiClient';
import type { ApiClient } from '../../src/api/apiClient';
import type {
  LockScreenCounter,
  LockScreenTap,
} from '../../src/services/lockScreenCounter';
import { openCounterStore } from '../../src/stores/counterStore';
import { LocalDatabase } from '../../src/sync/localDatabase';
import { SyncScheduler } from '../../src/sync/syncLoop';
import { MemoryStorage } from '../memoryStorage';
import { setUpTestServer } from './harness';

const TAP_DATE = '2027-01-02';
const server = setUpTestServer();

async function openDevice(account: AccountClient) {
  const storage = new MemoryStorage();
  let nativeTaps: LockScreenTap[] = [];
  let isResponseLost = false;
  const api = {
    async call(route: never, input: never) {
      const response = await account.call(route, input);
      if (isResponseLost) {
        throw new Error('The response was lost');
      }
      return response;
    },
  } as ApiClient;

  async function startProcess() {
    const core = {
      api,
      database: await LocalDatabase.open(storage),
      scheduler: new SyncScheduler(),
    };
    return { ...core, store: await openCounterStore(core, account.userId) };
  }
  let app = await startProcess();

  return {
    storage,
    getState: () => app.store.getState(),
    getNativeTaps: () => nativeTaps,
    closeDatabase: () => app.database.close(),
    tapLockScreen(arrowCount: number, accountId = account.userId) {
      nativeTaps.push({
        id: randomUUID(),
        accountId,
        date: TAP_DATE,
        arrowCount,
      });
    },
    importTaps({ isRemovalLost = false } = {}) {
      const lockScreen = {
        getTaps: async () => [...nativeTaps],
        async removeTaps(ids: string[]) {
          nativeTaps = nativeTaps.filter(
            tap => isRemovalLost || !ids.includes(tap.id),
          );
        },
      };
      return app.store.getState().importTaps(lockScreen as LockScreenCounter);
    },
    async syncOnce(options = { isResponseLost: false }) {
      isResponseLost = options.isResponseLost;
      app.scheduler.setEnabled(true);
      await app.scheduler.runAll();
      app.scheduler.setEnabled(false);
    },
    async restartProcess() {
      await app.database.close();
      app = await startProcess();
    },
  };
}

test('a lock-screen tap counts on the date that it was made', async () => {
  const device = await openDevice(await server.signUp());
  device.tapLockScreen(6);

  await device.importTaps();

  expect(device.getState().totalsByDate).toEqual({ [TAP_DATE]: 6 });
});

test('overlapping imports count a tap once', async () => {
  const device = await openDevice(await server.signUp());
  device.tapLockScreen(6);

  await Promise.all([device.importTaps(), device.importTaps()]);

  expect(device.getState().totalsByDate).toEqual({ [TAP_DATE]: 6 });
});

test("another account's lock-screen tap stays in native storage", async () => {
  const device = await openDevice(await server.signUp());
  device.tapLockScreen(6, randomUUID());

  await device.importTaps();

  expect(device.getState().totalsByDate).toEqual({});
  expect(device.getNativeTaps()).toHaveLength(1);
});

test('a lock-screen tap stays in native storage while app storage is full', async () => {
  const device = await openDevice(await server.signUp());
  device.tapLockScreen(6);
  device.storage.isFull = true;

  await expect(device.importTaps()).rejects.toThrow('disk is full');

  expect(device.getNativeTaps()).toHaveLength(1);
});

test('a lock-screen tap stays in native storage when sign-out interrupts the import', async () => {
  const device = await openDevice(await server.signUp());
  device.tapLockScreen(6);

  await Promise.all([device.importTaps(), device.closeDatabase()]);

  expect(device.getNativeTaps()).toHaveLength(1);
});

test('1,200 restored days reach a second device across batches and pages', async () => {
  const account = await server.signUp();
  const [first, second] = [
    await openDevice(account),
    await openDevice(account),
  ];
  const days = Array.from({ length: 1200 }, (_, index) => ({
    date: new Date(Date.UTC(2020, 0, 1 + index)).toISOString().slice(0, 10),
    arrowCount: index + 1,
  }));
  first.getState().restoreDays(days);

  await first.syncOnce();
  await second.syncOnce();

  expect(second.getState().totalsByDate).toEqual(
    Object.fromEntries(days.map(day => [day.date, day.arrowCount])),
  );
});

test('restoring a backup of unsent taps adds nothing', async () => {
  const device = await openDevice(await server.signUp());
  device.tapLockScreen(6);
  await device.importTaps();

  device.getState().restoreDays([{ date: TAP_DATE, arrowCount: 6 }]);
  await device.syncOnce();

  expect(device.getState().totalsByDate).toEqual({ [TAP_DATE]: 6 });
});

test('two devices count every tap exactly once through lost responses and restarts', async () => {
  const eventArbitrary = fc.record({
    type: fc.constantFrom(
      'tap',
      'lockScreenTap',
      'undo',
      'import',
      'sync',
      'restart',
    ),
    deviceIndex: fc.nat(1),
    arrowCount: fc.constantFrom(1, 3, 6),
    hasFault: fc.boolean(),
  });
  const property = fc.asyncProperty(
    fc.array(eventArbitrary, { maxLength: 50, size: 'max' }),
    async events => {
      const account = await server.signUp();
      const devices = [await openDevice(account), await openDevice(account)];
      const models = devices.map(() => ({
        counted: [] as number[],
        unimported: [] as number[],
      }));

      for (const { type, deviceIndex, arrowCount, hasFault } of events) {
        const [device, model] = [devices[deviceIndex]!, models[deviceIndex]!];
        if (type === 'tap') {
          device.getState().addArrows(arrowCount);
          model.counted.push(arrowCount);
        } else if (type === 'lockScreenTap') {
          device.tapLockScreen(arrowCount);
          model.unimported.push(arrowCount);
        } else if (type === 'undo') {
          device.getState().undoLastTap();
          model.counted.pop();
        } else if (type === 'import') {
          await device.importTaps({ isRemovalLost: hasFault });
          model.counted.push(...model.unimported.splice(0));
        } else if (type === 'sync') {
          await device.syncOnce({ isResponseLost: hasFault });
        } else {
          await device.restartProcess();
        }
      }
      for (const device of [...devices, ...devices]) {
        await device.importTaps();
        await device.syncOnce();
      }

      const sumCounts = (counts: number[]) =>
        counts.reduce((sum, count) => sum + count, 0);
      const expected = sumCounts(
        models.flatMap(model => [...model.counted, ...model.unimported]),
      );
      expect(
        devices.map(device =>
          sumCounts(Object.values(device.getState().totalsByDate)),
        ),
      ).toEqual([expected, expected]);
    },
  );
  await fc.assert(property, { seed: 4, numRuns: 40 });
});
