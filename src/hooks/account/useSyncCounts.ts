import { useStore } from 'zustand';
import { useAccount } from '../useAccount';

interface SyncCounts {
  /** Changes that the server does not have, including the problems. The arrow counter's taps count as one. */
  unsyncedCount: number;
  /** Conflicts and rejected writes, which need the user's decision. */
  problemCount: number;
}

export function useSyncCounts(): SyncCounts {
  const { sessions, outbox, counter, drafts } = useAccount();
  const { pendingWrites, conflicts, rejections } = sessions.records;
  const writes = useStore(outbox.store, state => state.writes);
  const hasUnsyncedTaps = useStore(counter, state => state.unsyncedCount > 0);
  const draftCount = useStore(drafts.store, state => state.drafts.length);
  const unsyncedSessionCount = useStore(sessions.store, () =>
    pendingWrites.getCount(),
  );
  const sessionProblemCount = useStore(
    sessions.store,
    () => conflicts.getCount() + rejections.getCount(),
  );
  return {
    unsyncedCount:
      unsyncedSessionCount +
      writes.length +
      draftCount +
      Number(hasUnsyncedTaps),
    problemCount:
      sessionProblemCount + writes.filter(write => write.rejection).length,
  };
}
