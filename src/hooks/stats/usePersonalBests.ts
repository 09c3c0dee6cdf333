import { useMemo } from 'react';
import type { RoundStatistics } from '../../archery/periodStatistics';
import type { SessionRepository } from '../../sync/sessionRepository';
import { useSessionQuery } from '../useSessionQuery';

async function readPersonalBests({
  index,
}: SessionRepository): Promise<RoundStatistics[]> {
  const { rounds } = await index.statistics.readAllTime();
  return Object.values(rounds).sort(
    (first, second) => second.sessionCount - first.sessionCount,
  );
}

/** One for each round and bow, most often shot first; undefined while loading. */
export function usePersonalBests(): RoundStatistics[] | undefined {
  return useSessionQuery(readPersonalBests);
}

/** The ids of the sessions that hold a personal best. */
export function usePersonalBestIds(): Set<string> {
  const bests = usePersonalBests();
  return useMemo(() => new Set(bests?.map(({ best }) => best.id)), [bests]);
}
