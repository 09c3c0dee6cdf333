import { useCallback, useState } from 'react';
import type { SessionSummary } from '../../archery/sessionSummary';
import type { SessionRepository } from '../../sync/sessionRepository';
import { useSessionQuery } from '../useSessionQuery';

const PAGE_SIZE = 30;

interface SessionList {
  /** Newest first; undefined while loading. */
  summaries: SessionSummary[] | undefined;
  loadMore(): void;
}

export function useSessionList(): SessionList {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const summaries = useSessionQuery(
    useCallback(
      ({ index }: SessionRepository) =>
        index.readSummaries(index.listEntries().slice(0, limit)),
      [limit],
    ),
  );
  return {
    summaries,
    loadMore: () => setLimit((summaries?.length ?? 0) + PAGE_SIZE),
  };
}
