import type { LocalDatabase } from '../sync/localDatabase';

const COLLECTION_NAME = 'navigation';
const RECORD_ID = 'activeSessionId';

export function readActiveSessionId(
  database: LocalDatabase,
): Promise<string | null> {
  return database.getCollection<string>(COLLECTION_NAME).read(RECORD_ID);
}

/** Makes a killed app reopen on this session. Returns the function that clears the mark. */
export function markSessionActive(
  database: LocalDatabase,
  sessionId: string,
): () => void {
  const records = database.getCollection<string>(COLLECTION_NAME);
  records.set(RECORD_ID, sessionId);
  return () => records.remove(RECORD_ID);
}
