import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount } from './useAccount';
import { useIsOnline } from './useIsOnline';

/** Syncs while online, and at once on reconnect or on return to the foreground. */
export function useBackgroundSync(): void {
  const { scheduler, database } = useAccount();
  const isOnline = useIsOnline();

  useEffect(() => {
    scheduler.setEnabled(isOnline);
    return () => scheduler.setEnabled(false);
  }, [scheduler, isOnline]);

  useEffect(
    () =>
      focusManager.subscribe(() => {
        // The user may have left to free storage space.
        void database.flush();
        void scheduler.runAll();
      }),
    [scheduler, database],
  );
}
