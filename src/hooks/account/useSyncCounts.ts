import { useStore } from 'zustand';
import { useAccount } from '../useAccount';

interface SyncCounts {
  /** Sessions and other writes that the server does not have, including the problems. */
  unsyncedCount: number;
  /** Conflicts and rejected writes, which need the user's decision. */
  problemCount: number;
}

export function useSyncCounts(): SyncCounts {
  const { sessions, outbox } = useAccount();
  const { pendingWrites, conflicts, rejections } = sessions.records;
  const writes = useStore(outbox.store, state => state.writes);
  const unsyncedSessionCount = useStore(sessions.store, () =>
    pendingWrites.getCount(),
  );
  const sessionProblemCount = useStore(
    sessions.store,
    () => conflicts.getCount() + rejections.getCount(),
  );
  return {
    unsyncedCount: unsyncedSessionCount + writes.length,
    problemCount:
      sessionProblemCount + writes.filter(write => write.rejection).length,
  };
}
