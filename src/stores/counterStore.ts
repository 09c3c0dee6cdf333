import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CounterDay, CounterTap } from '../contract/counter';
import { toCalendarDate } from '../i18n/formatters';
import type { LockScreenCounter } from '../services/lockScreenCounter';
import {
  CounterRepository,
  type CounterTotals,
} from '../sync/counterRepository';
import type { AccountCore } from './accountCore';

const POLL_INTERVAL_MS = 30_000;
const MAX_UNDO_DEPTH = 50;
const HISTORY_RECORD_ID = 'current';

const historySchema = z.object({
  /** This device's latest taps, oldest first. */
  undoableTaps: z.array(z.object({ date: z.string(), arrowCount: z.number() })),
  /** Lock-screen taps that are counted, but that native code may still hold. */
  importedTapIds: z.array(z.string()),
});
type CounterHistory = z.infer<typeof historySchema>;

export interface CounterState extends CounterTotals {
  lastTap: CounterDay | null;
  addArrows(arrowCount: number): void;
  undoLastTap(): void;
  /** Raises each day's total to at least its `arrowCount`, so restoring twice adds nothing. */
  restoreDays(days: CounterDay[]): void;
  /** Counts the account's lock-screen taps once, then removes them from native storage. */
  importTaps(lockScreen: LockScreenCounter): Promise<void>;
  refreshTotals(): Promise<void>;
}

export async function openCounterStore(
  {
    api,
    database,
    scheduler,
  }: Pick<AccountCore, 'api' | 'database' | 'scheduler'>,
  userId: string,
): Promise<StoreApi<CounterState>> {
  const repository = await CounterRepository.open(database);
  const historyRecords = database.getCollection(
    'counterHistory',
    historySchema,
  );
  let history: CounterHistory = (await historyRecords.read(
    HISTORY_RECORD_ID,
  )) ?? {
    undoableTaps: [],
    importedTapIds: [],
  };

  function getLastTap(): CounterDay | null {
    return history.undoableTaps.at(-1) ?? null;
  }

  return createStore<CounterState>(setState => {
    const loop = scheduler.addLoop(
      () => repository.syncTotals(api, setState),
      POLL_INTERVAL_MS,
    );

    function commitChange(historyChanges: Partial<CounterHistory>): void {
      history = { ...history, ...historyChanges };
      historyRecords.set(HISTORY_RECORD_ID, history);
      setState({ ...repository.getTotals(), lastTap: getLastTap() });
      loop.scheduleRun(0);
    }

    function addUndoableTaps(taps: CounterTap[]): CounterDay[] {
      taps.forEach(tap => repository.addTap(tap));
      return [...history.undoableTaps, ...taps].slice(-MAX_UNDO_DEPTH);
    }

    async function importTaps(lockScreen: LockScreenCounter): Promise<void> {
      const taps = (await lockScreen.getTaps()).filter(
        tap => tap.accountId === userId,
      );
      if (taps.length === 0) {
        return;
      }
      const newTaps = taps
        .filter(tap => !history.importedTapIds.includes(tap.id))
        .map(({ accountId, ...tap }) => tap);
      const importedTapIds = taps.map(tap => tap.id);
      commitChange({ undoableTaps: addUndoableTaps(newTaps), importedTapIds });
      await database.flush();
      // A database that closed during the import stored nothing, so native code must keep the taps.
      const storedHistory = await historyRecords.read(HISTORY_RECORD_ID);
      await lockScreen.removeTaps(storedHistory?.importedTapIds ?? []);
    }

    let lastImport = Promise.resolve();

    return {
      ...repository.getTotals(),
      lastTap: getLastTap(),
      addArrows(arrowCount) {
        const tap = {
          id: createUuid(),
          date: toCalendarDate(new Date()),
          arrowCount,
        };
        commitChange({ undoableTaps: addUndoableTaps([tap]) });
      },
      undoLastTap() {
        const tap = getLastTap();
        if (tap) {
          repository.addTap({
            id: createUuid(),
            date: tap.date,
            arrowCount: -tap.arrowCount,
          });
          commitChange({ undoableTaps: history.undoableTaps.slice(0, -1) });
        }
      },
      restoreDays(days) {
        days.forEach(day => repository.restoreDay(day));
        commitChange({});
      },
      importTaps(lockScreen) {
        // Imports run one at a time; overlapping ones could each count the same tap.
        const runImport = (): Promise<void> => importTaps(lockScreen);
        lastImport = lastImport.then(runImport, runImport);
        return lastImport;
      },
      refreshTotals: () => loop.runNow(),
    };
  });
}
