import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import type { Route, RouteInput } from '../contract/route';
import { selectInputs, type OutboxWrite } from '../sync/outbox';
import { useAccount } from './useAccount';

interface Acknowledgment {
  write: OutboxWrite;
  receivedAt: number;
}

/**
 * Outbox writes to `route` that a query's data does not include yet, oldest first.
 * Pass the query's `dataUpdatedAt`: an acknowledged write stays in the list until the refetch arrives.
 */
export function usePendingWrites<R extends Route>(
  route: R,
  dataUpdatedAt: number,
): RouteInput<R>[] {
  const { outbox } = useAccount();
  const writes = useStore(outbox.store, state => state.writes);
  const [acknowledgments, setAcknowledgments] = useState<Acknowledgment[]>([]);

  useEffect(
    () =>
      outbox.addAcknowledgmentListener(write => {
        const acknowledgment = { write, receivedAt: Date.now() };
        setAcknowledgments(previous => [...previous, acknowledgment]);
      }),
    [outbox],
  );

  return useMemo(() => {
    const unfetchedWrites = acknowledgments
      .filter(({ receivedAt }) => receivedAt >= dataUpdatedAt)
      .map(({ write }) => write);
    return selectInputs([...unfetchedWrites, ...writes], route);
  }, [acknowledgments, dataUpdatedAt, writes, route]);
}
