import { useEffect } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useStore } from 'zustand';
import type { Session } from '../archery/session';
import type { SyncState } from '../sync/sessionRepository';
import { useAccount } from './useAccount';

/** One of the user's sessions: undefined while loading, null if it does not exist. */
export function useSession(id: string): Session | null | undefined {
  const { sessions } = useAccount();
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    sessions.loadSession(id).catch(showBoundary);
  }, [sessions, id, showBoundary]);
  return useStore(sessions.store, state => state.loadedSessions[id]);
}

export function useSyncState(id: string): SyncState {
  const { sessions } = useAccount();
  return useStore(sessions.store, () => sessions.getSyncState(id));
}
