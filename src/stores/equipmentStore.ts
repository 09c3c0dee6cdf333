import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  isSameDistance,
  sortByDistance,
  type BowSetup,
  type BowSetupDetails,
  type MarkedDistance,
  type SightMark,
} from '../archery/equipment';
import {
  bowSetupSchema,
  deleteBowSetup,
  deleteSightMark,
  listBowSetups,
  putBowSetup,
  putSightMark,
} from '../contract/equipment';
import type { AccountCore } from './accountCore';

const POLL_INTERVAL_MS = 60_000;
const WRITE_ROUTES = [
  putBowSetup,
  deleteBowSetup,
  putSightMark,
  deleteSightMark,
];

export interface EquipmentState {
  /** Sorted by name. */
  setups: BowSetup[];
  /** Creates the set-up or replaces its details. */
  saveSetup(id: string, details: BowSetupDetails): void;
  removeSetup(id: string): void;
  saveSightMark(setupId: string, mark: SightMark): void;
  removeSightMark(setupId: string, distance: MarkedDistance): void;
}

function sortByName(setups: BowSetup[]): BowSetup[] {
  return [...setups].sort((first, second) =>
    first.name.localeCompare(second.name),
  );
}

/** The account's set-ups. Edits apply on the device at once and reach the server through the outbox. */
export async function openEquipmentStore({
  api,
  database,
  outbox,
  scheduler,
}: AccountCore): Promise<StoreApi<EquipmentState>> {
  const records = database.getCollection<BowSetup>('bowSetup', bowSetupSchema);
  const storedSetups = await records.readAll();

  return createStore<EquipmentState>((setState, getState) => {
    function findSetup(id: string): BowSetup | undefined {
      return getState().setups.find(setup => setup.id === id);
    }

    function listOtherSetups(id: string): BowSetup[] {
      return getState().setups.filter(setup => setup.id !== id);
    }

    function storeSetups(setups: BowSetup[]): void {
      records.listIds().forEach(id => records.remove(id));
      setups.forEach(setup => records.set(setup.id, setup));
      setState({ setups: sortByName(setups) });
    }

    /** A null `reading` removes the mark. */
    function storeSightMark(
      setupId: string,
      distance: MarkedDistance,
      reading: number | null,
    ): void {
      const setup = findSetup(setupId);
      if (!setup) {
        return;
      }
      const otherMarks = setup.sightMarks.filter(
        mark => !isSameDistance(mark, distance),
      );
      const sightMarks =
        reading === null
          ? otherMarks
          : sortByDistance([...otherMarks, { ...distance, reading }]);
      storeSetups([...listOtherSetups(setupId), { ...setup, sightMarks }]);
    }

    async function pullSetups(): Promise<void> {
      if (
        WRITE_ROUTES.some(route => outbox.listPendingInputs(route).length > 0)
      ) {
        return;
      }
      const setupsBeforeRequest = getState().setups;
      const { setups } = await api.call(listBowSetups, {});
      // The response may predate an edit made during the request.
      if (getState().setups === setupsBeforeRequest) {
        storeSetups(setups);
      }
    }

    const loop = scheduler.addLoop(pullSetups, POLL_INTERVAL_MS);
    outbox.addAcknowledgmentListener(write => {
      if (WRITE_ROUTES.some(route => route.path === write.path)) {
        loop.scheduleRun(0);
      }
    });

    return {
      setups: sortByName(storedSetups),
      saveSetup(id, details) {
        outbox.enqueueWrite(
          putBowSetup,
          { params: { id }, body: details },
          'equipment.writes.setup',
        );
        const sightMarks = findSetup(id)?.sightMarks ?? [];
        storeSetups([...listOtherSetups(id), { ...details, id, sightMarks }]);
      },
      removeSetup(id) {
        outbox.enqueueWrite(
          deleteBowSetup,
          { params: { id } },
          'equipment.writes.setup',
        );
        storeSetups(listOtherSetups(id));
      },
      saveSightMark(id, mark) {
        outbox.enqueueWrite(
          putSightMark,
          { params: { id }, body: mark },
          'equipment.writes.sightMark',
        );
        storeSightMark(id, mark, mark.reading);
      },
      removeSightMark(id, distance) {
        outbox.enqueueWrite(
          deleteSightMark,
          { params: { id }, body: distance },
          'equipment.writes.sightMark',
        );
        storeSightMark(id, distance, null);
      },
    };
  });
}
