import { parseISO } from 'date-fns/parseISO';
import { useCallback } from 'react';
import {
  countFreeSessionsLeft,
  selectMeteredSessions,
} from '../../archery/freeTier';
import type { SessionRepository } from '../../sync/sessionRepository';
import { useIsPro } from './useIsPro';
import { useSessionQuery } from '../useSessionQuery';
import { useToday } from '../useToday';

/** The sessions that the user may still start this month, from this device's data; undefined while loading. */
export function useFreeSessionsLeft(): number | 'unlimited' | undefined {
  const isPro = useIsPro();
  const today = useToday();
  const sessionsLeft = useSessionQuery(
    useCallback(
      async ({ index }: SessionRepository) => {
        if (isPro) {
          return undefined;
        }
        const entries = selectMeteredSessions(
          index.listEntries(),
          parseISO(today),
        );
        return countFreeSessionsLeft(await index.readSummaries(entries));
      },
      [isPro, today],
    ),
  );
  return isPro ? 'unlimited' : sessionsLeft;
}
