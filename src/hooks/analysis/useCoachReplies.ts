import { useCallback, useEffect, useState } from 'react';
import {
  askCoach,
  coachReplySchema,
  listCoachReplies,
  type CoachReply,
} from '../../contract/coach';
import type { Collection, LocalDatabase } from '../../sync/localDatabase';
import { useAccount } from '../useAccount';
import { useIsOnline } from '../useIsOnline';
import { useIsPro } from '../pro/useIsPro';

interface CoachQuery {
  data: CoachReply[] | undefined;
  error: Error | null;
  refetch(): Promise<void>;
}

const storedRepliesSchema = coachReplySchema.array();

/** Keyed by session id. Unlike the query cache, these records do not expire. */
function getReplyRecords(database: LocalDatabase): Collection<CoachReply[]> {
  return database.getCollection('coachReplies', storedRepliesSchema);
}

/** Replies that were given stay readable after Pro has lapsed. */
export function useCanOpenCoach(sessionId: string): boolean {
  const { database } = useAccount();
  return useIsPro() || getReplyRecords(database).has(sessionId);
}

/** The replies stored on this device at once, then the server's current ones. */
export function useCoachReplies(sessionId: string): CoachQuery {
  const { api, database, scheduler, sessions } = useAccount();
  const route = useIsPro() ? askCoach : listCoachReplies;
  const isOnline = useIsOnline();
  const [data, setData] = useState<CoachReply[]>();
  const [error, setError] = useState<Error | null>(null);

  const refetch = useCallback(async () => {
    const records = getReplyRecords(database);
    setError(null);
    try {
      setData((await records.read(sessionId)) ?? undefined);
      if (sessions.getSyncState(sessionId) !== 'synced') {
        await scheduler.runAll();
      }
      const { replies } = await api.call(route, { params: { id: sessionId } });
      // The server has none for a session that was deleted elsewhere and then kept here.
      if (replies.length > 0) {
        records.set(sessionId, replies);
        setData(replies);
      }
    } catch (requestError) {
      setError(requestError as Error);
    }
  }, [api, database, route, scheduler, sessions, sessionId]);

  // `isOnline` repeats the request when the connection returns.
  useEffect(() => {
    void refetch();
  }, [refetch, isOnline]);

  return { data, error, refetch };
}
