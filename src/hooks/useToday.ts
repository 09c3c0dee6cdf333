import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { toCalendarDate } from '../i18n/formatters';

const CHECK_INTERVAL_MS = 60_000;

function subscribeToDate(listener: () => void): () => void {
  const interval = setInterval(listener, CHECK_INTERVAL_MS);
  const unsubscribe = focusManager.subscribe(listener);
  return () => {
    clearInterval(interval);
    unsubscribe();
  };
}

/** The local date (YYYY-MM-DD), kept current past midnight. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToDate, () =>
    toCalendarDate(new Date()),
  );
}
