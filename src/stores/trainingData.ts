import type { Session } from '../archery/session';
import type { TrainingData } from '../transfer/backup/backupFormat';
import type { RestoreTarget } from '../transfer/backup/planRestore';
import type { Task } from '../transfer/task';
import type { Account } from './account';

/** Each batch is parsed in one block, between two reads of the storage. */
const READ_BATCH_SIZE = 25;

type TrainingStores = Pick<
  Account,
  'userId' | 'sessions' | 'counter' | 'equipmentStore'
>;

/** Everything that the account has on this device, with sessions oldest first. */
export async function readTrainingData(
  account: TrainingStores,
  onProgress: (fraction: number) => void,
): Promise<TrainingData> {
  const { index, records } = account.sessions;
  const ids = index
    .listEntries()
    .map(entry => entry.id)
    .reverse();
  const sessions: Session[] = [];
  for (let offset = 0; offset < ids.length; offset += READ_BATCH_SIZE) {
    onProgress(offset / ids.length);
    const batch = await records.sessions.readMany(
      ids.slice(offset, offset + READ_BATCH_SIZE),
    );
    sessions.push(...batch.filter(session => session !== null));
  }
  return {
    sessions,
    bowSetups: account.equipmentStore.getState().setups,
    counterDays: Object.entries(account.counter.getState().totalsByDate)
      .map(([date, arrowCount]) => ({ date, arrowCount }))
      .filter(day => day.arrowCount > 0),
  };
}

export function createRestoreTarget(account: TrainingStores): RestoreTarget {
  const { setups } = account.equipmentStore.getState();
  const { totalsByDate } = account.counter.getState();
  return {
    userId: account.userId,
    hasSession: account.sessions.records.sessions.has,
    hasBowSetup: id => setups.some(setup => setup.id === id),
    getCounterTotal: date => totalsByDate[date] ?? 0,
  };
}

/** Skips what the account has, which a sync may have brought since the preview. */
export function* addTrainingData(
  account: TrainingStores,
  { sessions = [], counterDays = [], bowSetups = [] }: Partial<TrainingData>,
): Task<void> {
  const { hasBowSetup, hasSession } = createRestoreTarget(account);
  const { saveSetup, saveSightMark } = account.equipmentStore.getState();
  for (const { id, sightMarks, ...details } of bowSetups) {
    if (hasBowSetup(id)) continue;
    saveSetup(id, details);
    sightMarks.forEach(mark => saveSightMark(id, mark));
  }
  account.counter.getState().restoreDays(counterDays);
  for (const [index, session] of sessions.entries()) {
    if (!hasSession(session.id)) {
      account.sessions.saveSession(session);
    }
    yield index / sessions.length;
  }
}
