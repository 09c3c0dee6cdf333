import { QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'node:crypto';
import type { AccountClient } from '../../dev/server/apiClient';
import { createBowSetup, DEFAULT_SETUP } from '../../dev/server/bowSetups';
import { createApiClient } from '../../src/api/apiClient';
import { deleteBowSetup } from '../../src/contract/equipment';
import { openEquipmentStore } from '../../src/stores/equipmentStore';
import { LocalDatabase } from '../../src/sync/localDatabase';
import { Outbox } from '../../src/sync/outbox';
import { SyncScheduler } from '../../src/sync/syncLoop';
import { MemoryStorage } from '../memoryStorage';
import { setUpTestServer } from './harness';

const server = setUpTestServer();

/** The app's equipment store on the real server. It syncs only when a test says so. */
async function openDevice(
  { token }: AccountClient,
  storage = new MemoryStorage(),
) {
  const api = createApiClient({ baseUrl: server.url, token });
  const database = await LocalDatabase.open(storage);
  const outbox = await Outbox.open(database);
  const scheduler = new SyncScheduler();
  const { getState } = await openEquipmentStore({
    api,
    database,
    outbox,
    scheduler,
    queryClient: new QueryClient(),
  });
  return {
    database,
    getState,
    pushWrites: () => outbox.sendPendingWrites(api),
    async pullSetups() {
      scheduler.setEnabled(true);
      await scheduler.runAll();
      scheduler.setEnabled(false);
    },
  };
}

test('an unsent set-up survives a restart', async () => {
  const account = await server.signUp();
  const storage = new MemoryStorage();
  const device = await openDevice(account, storage);
  device.getState().saveSetup(randomUUID(), DEFAULT_SETUP);
  await device.database.flush();

  const restartedDevice = await openDevice(account, storage);

  expect(restartedDevice.getState().setups).toMatchObject([DEFAULT_SETUP]);
});

test('a pull keeps an unsent set-up', async () => {
  const device = await openDevice(await server.signUp());
  device.getState().saveSetup(randomUUID(), DEFAULT_SETUP);

  await device.pullSetups();

  expect(device.getState().setups).toMatchObject([DEFAULT_SETUP]);
});

test('a pull keeps a set-up saved while its request was in flight', async () => {
  const device = await openDevice(await server.signUp());
  const pull = device.pullSetups();
  await Promise.resolve();

  device.getState().saveSetup(randomUUID(), DEFAULT_SETUP);
  await pull;

  expect(device.getState().setups).toMatchObject([DEFAULT_SETUP]);
});

test("two offline devices keep each other's marks", async () => {
  const account = await server.signUp();
  const id = await createBowSetup(account);
  const phone = await openDevice(account);
  const tablet = await openDevice(account);
  await Promise.all([phone.pullSetups(), tablet.pullSetups()]);
  phone.getState().saveSightMark(id, { distance: 30, unit: 'm', reading: 3 });
  tablet.getState().saveSightMark(id, { distance: 50, unit: 'm', reading: 6 });

  await phone.pushWrites();
  await tablet.pushWrites();
  await phone.pullSetups();

  expect(phone.getState().setups).toMatchObject([
    { sightMarks: [{ distance: 30 }, { distance: 50 }] },
  ]);
});

test('a set-up deleted on another device is removed', async () => {
  const account = await server.signUp();
  const id = await createBowSetup(account);
  await createBowSetup(account, { name: 'Spare' });
  const device = await openDevice(account);
  await device.pullSetups();
  await account.call(deleteBowSetup, { params: { id } });

  await device.pullSetups();

  expect(device.getState().setups).toMatchObject([{ name: 'Spare' }]);
});
