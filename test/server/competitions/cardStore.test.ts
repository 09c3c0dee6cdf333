import type { EntryParams } from '../../../dev/server/competitionSetup';
import { createApiClient } from '../../../src/api/apiClient';
import {
  resolveArrow,
  submitEnd,
} from '../../../src/contract/competitionCards';
import { moveEntry } from '../../../src/contract/competitionEntries';
import {
  findStoredTarget,
  openCompetitionCardStore,
} from '../../../src/stores/competitionCardStore';
import { createLocalCard } from '../../../src/stores/localCard';
import { LocalDatabase } from '../../../src/sync/localDatabase';
import { Outbox } from '../../../src/sync/outbox';
import { SyncScheduler } from '../../../src/sync/syncLoop';
import { buildEnd, buildRuling } from '../../competitionFactory';
import { MemoryStorage } from '../../memoryStorage';
import { setUpCompetitionClub } from './fixture';

const { server, club } = setUpCompetitionClub();

/** Ana's phone. Opening the same `storage` again is a restart. */
async function openDevice(params: EntryParams, storage = new MemoryStorage()) {
  const api = createApiClient({ baseUrl: server.url, token: club.ana.token });
  const database = await LocalDatabase.open(storage);
  const outbox = await Outbox.open(database);
  const scheduler = new SyncScheduler();
  const store = await openCompetitionCardStore(
    { api, database, outbox, scheduler },
    club.ana.userId,
  );
  const getTarget = () => findStoredTarget(store.getState(), params.entryId);

  return {
    outbox,
    getTarget,
    async refreshTargets() {
      scheduler.setEnabled(true);
      await store.getState().refreshOwnTargets();
      scheduler.setEnabled(false);
    },
    async sendFirstEnd() {
      outbox.enqueueWrite(
        submitEnd,
        { params, body: buildEnd('10 9 8') },
        'competition.writes.end',
      );
      await outbox.sendPendingWrites(api);
    },
    countEnds() {
      const acknowledgedEnds =
        store.getState().acknowledgedEnds[params.entryId] ?? [];
      return createLocalCard(
        getTarget()!.cards[0]!,
        acknowledgedEnds,
        outbox.store.getState().writes,
      ).ends.length;
    },
    async restartApp() {
      await database.close();
      return openDevice(params, storage);
    },
  };
}

async function openSyncedDevice() {
  const competition = await club.createLiveCompetition();
  const device = await openDevice(competition.anaEntry);
  await device.refreshTargets();
  return { ...competition, device };
}

test('an acknowledged end stays on the card after a restart without a refetch', async () => {
  const { device } = await openSyncedDevice();

  await device.sendFirstEnd();

  expect((await device.restartApp()).countEnds()).toBe(1);
});

test('an acknowledged end is on the card once after the refetch', async () => {
  const { device } = await openSyncedDevice();

  await device.sendFirstEnd();
  await device.refreshTargets();

  expect(device.countEnds()).toBe(1);
});

test('the stored card follows a move to another target', async () => {
  const { device, anaEntry } = await openSyncedDevice();

  await club.organizer.call(moveEntry, {
    params: anaEntry,
    body: { slotIndex: 8 },
  });
  await device.refreshTargets();

  expect(device.getTarget()?.targetNumber).toBe(3);
});

test('the stored card is removed after the close', async () => {
  const { device, close } = await openSyncedDevice();

  await close();
  await device.refreshTargets();

  expect(device.getTarget()).toBeUndefined();
});

test('a refused end is listed until a ruling gives the card the same scores', async () => {
  const { device, anaEntry: params } = await openSyncedDevice();
  await club.referee.call(submitEnd, { params, body: buildEnd('9 9 8') });
  await device.sendFirstEnd();
  await device.refreshTargets();
  expect(device.outbox.store.getState().writes).toHaveLength(1);

  await club.referee.call(resolveArrow, {
    params,
    body: buildRuling('9', '10'),
  });
  await device.refreshTargets();

  expect(device.outbox.store.getState().writes).toEqual([]);
});
