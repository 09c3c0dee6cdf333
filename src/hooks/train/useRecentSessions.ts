import type { SessionSummary } from '../../archery/sessionSummary';
import type { SessionRepository } from '../../sync/sessionRepository';
import { useSessionQuery } from '../useSessionQuery';

const RECENT_SESSION_COUNT = 30;

async function readRecentSessions({
  index,
}: SessionRepository): Promise<SessionSummary[]> {
  const summaries = await index.readSummaries(
    index.listEntries().slice(0, RECENT_SESSION_COUNT),
  );
  return summaries.filter(
    summary => summary.origin !== 'guest' && summary.origin !== 'competition',
  );
}

/** The latest sessions that the archer set up for themselves, newest first; undefined while loading. */
export function useRecentSessions(): SessionSummary[] | undefined {
  return useSessionQuery(readRecentSessions);
}
