import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { Route, RouteInput } from '../contract/route';
import { selectInputs } from '../sync/outbox';
import { useAccount } from './useAccount';

/**
 * Outbox writes to `route` that a query's data does not include yet, oldest first.
 * Pass the query's `dataUpdatedAt`: an acknowledged write stays in the list until the refetch arrives.
 */
export function usePendingWrites<R extends Route>(
  route: R,
  dataUpdatedAt: number,
): RouteInput<R>[] {
  const { writes, acknowledgments } = useStore(useAccount().outbox.store);

  return useMemo(() => {
    const unfetchedWrites = acknowledgments
      .filter(({ receivedAtMs }) => receivedAtMs >= dataUpdatedAt)
      .map(({ write }) => write);
    return selectInputs([...unfetchedWrites, ...writes], route);
  }, [acknowledgments, dataUpdatedAt, writes, route]);
}
