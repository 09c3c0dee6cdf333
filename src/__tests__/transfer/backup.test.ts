import fc from 'fast-check';
import {
  createInMemoryServer,
  type InMemoryServer,
} from '../../../test/inMemoryServer';
import { buildFinishedSession } from '../../../test/sessionFactory';
import { createApiClient } from '../../api/apiClient';
import { openCounterStore } from '../../stores/counterStore';
import { openEquipmentStore } from '../../stores/equipmentStore';
import {
  addTrainingData,
  createRestoreTarget,
  readTrainingData,
} from '../../stores/trainingData';
import { Outbox } from '../../sync/outbox';
import { SyncScheduler } from '../../sync/syncLoop';
import type { TrainingData } from '../../transfer/backup/backupFormat';
import { planRestore } from '../../transfer/backup/planRestore';
import { readBackup } from '../../transfer/backup/readBackup';
import { writeBackup } from '../../transfer/backup/writeBackup';
import { createGuestCard } from '../../transfer/guestCards';
import { runTask } from '../../transfer/task';
import { openSimulatedDevice } from '../sync/simulatedDevice';
import { trainingDataArbitrary } from './trainingDataArbitrary';
import { QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'node:crypto';

const SESSION = buildFinishedSession('portsmouth', '9');
const SETUP = {
  id: randomUUID(),
  name: 'Indoor',
  bowType: 'recurve' as const,
  shaftMm: 9.3,
  eyeToSightCm: null,
  sightMarks: [],
};

let server: InMemoryServer;

beforeEach(() => {
  server = createInMemoryServer();
});

/** A clean install that holds only `data`. */
async function openInstall(
  data: Partial<TrainingData> = {},
  subject = 'archer',
) {
  const { userId, database, repository, runSync } = await openSimulatedDevice(
    server,
    subject,
  );
  const core = {
    database,
    api: createApiClient({ baseUrl: '', adapter: server.adapter }),
    outbox: await Outbox.open(database),
    scheduler: new SyncScheduler(),
    queryClient: new QueryClient(),
  };
  const account = {
    userId,
    sessions: repository,
    counter: await openCounterStore(core, userId),
    equipmentStore: await openEquipmentStore(core),
  };
  const readData = () => readTrainingData(account, () => {});
  runTask(addTrainingData(account, data));
  return {
    repository,
    runSync,
    readData,
    async exportBackup() {
      return runTask(
        writeBackup({
          ...(await readData()),
          userId,
          exportedAt: '2026-06-14T09:00:00.000Z',
        }),
      );
    },
    restoreBackup(text: string) {
      const additions = planRestore(
        runTask(readBackup(text)),
        createRestoreTarget(account),
      );
      runTask(addTrainingData(account, additions));
    },
  };
}

async function createBackupText(data: Partial<TrainingData>) {
  return (await openInstall(data)).exportBackup();
}

test('export then restore on a clean install gives back the same data', async () => {
  await fc.assert(
    fc.asyncProperty(trainingDataArbitrary, async data => {
      const install = await openInstall();
      install.restoreBackup(await createBackupText(data));
      const restored = await install.readData();
      expect(new Set(restored.sessions)).toEqual(new Set(data.sessions));
      expect(new Set(restored.counterDays)).toEqual(new Set(data.counterDays));
      expect(new Set(restored.bowSetups)).toEqual(new Set(data.bowSetups));
    }),
    { seed: 9, numRuns: 40 },
  );
});

test('restoring keeps newer work', async () => {
  const text = await createBackupText({
    sessions: [SESSION],
    bowSetups: [SETUP],
    counterDays: [{ date: '2026-06-13', arrowCount: 60 }],
  });
  const newerData = {
    sessions: [{ ...SESSION, notes: 'Added later' }],
    bowSetups: [{ ...SETUP, name: 'Renamed' }],
    counterDays: [{ date: '2026-06-13', arrowCount: 96 }],
  };
  const install = await openInstall(newerData);
  install.restoreBackup(text);
  expect(await install.readData()).toEqual(newerData);
});

test('restoring before the first pull raises no conflict', async () => {
  const oldInstall = await openInstall({ sessions: [SESSION] });
  await oldInstall.runSync();
  const install = await openInstall();
  install.restoreBackup(await oldInstall.exportBackup());
  await install.runSync();
  expect(install.repository.getSyncState(SESSION.id)).toBe('synced');
});

describe('a backup restored into another account', () => {
  const guestCard = createGuestCard(
    SESSION,
    { name: 'Bo', bowType: 'barebow', faceCode: null },
    randomUUID(),
  );

  async function restoreIntoOtherAccount() {
    const source = await openInstall({ sessions: [SESSION, guestCard] });
    const target = await openInstall({}, 'other');
    target.restoreBackup(await source.exportBackup());
    const { sessions } = await target.readData();
    return {
      source,
      target,
      host: sessions.find(session => !session.guest)!,
      guest: sessions.find(session => session.guest)!,
    };
  }

  test('has new ids, and its scored cards become imports', async () => {
    const { host } = await restoreIntoOtherAccount();
    expect(host).toEqual({
      ...SESSION,
      id: expect.not.stringMatching(SESSION.id),
      origin: 'import',
    });
  });

  test("keeps a guest's card with its host", async () => {
    const { host, guest } = await restoreIntoOtherAccount();
    expect(guest).toMatchObject({
      origin: 'guest',
      guest: { hostSessionId: host.id },
    });
  });

  test('adds nothing when it returns to the first account', async () => {
    const { source, target } = await restoreIntoOtherAccount();
    source.restoreBackup(await target.exportBackup());
    expect((await source.readData()).sessions).toHaveLength(2);
  });
});

describe('readBackup', () => {
  test('refuses a file that is cut anywhere', async () => {
    const text = (
      await createBackupText({
        bowSetups: [SETUP],
        counterDays: [{ date: '2026-06-13', arrowCount: 60 }],
      })
    ).trimEnd();
    for (let length = 0; length < text.length; length++) {
      expect(() => runTask(readBackup(text.slice(0, length)))).toThrow(
        expect.objectContaining({ problem: 'cutOff' }),
      );
    }
  });

  test('refuses a newer version', async () => {
    const text = (await createBackupText({})).replace(
      '"version":1',
      '"version":2',
    );
    expect(() => runTask(readBackup(text))).toThrow(
      expect.objectContaining({ problem: 'newerBackup' }),
    );
  });

  test('lists a session with an impossible score and reads the rest', async () => {
    const text = await createBackupText({
      sessions: [SESSION],
      bowSetups: [SETUP],
    });
    expect(
      runTask(readBackup(text.replace('"value":9', '"value":11'))),
    ).toMatchObject({
      bowSetups: [SETUP],
      sessions: [],
      problems: [{ lineNumber: 3, reason: 'damagedRecord' }],
    });
  });
});
