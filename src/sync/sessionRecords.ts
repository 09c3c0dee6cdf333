import { z } from 'zod';
import type { Session } from '../archery/session';
import type { ErrorDetail } from '../contract/common';
import type { RemoteSession } from '../contract/sessions';
import type { Collection, LocalDatabase } from './localDatabase';

/** A session's outbox entry. Each local edit replaces it. */
interface PendingSessionWrite {
  writeId: string;
  /** By this device's clock; shown in the conflict view and never compared. */
  editedAt: string;
}

interface SyncBase {
  /** The server's timestamp of the version that local edits start from. */
  updatedAt: string | null;
  unacknowledgedWriteIds: string[];
}

/** Each collection is keyed by session id, except `syncMetadata`. */
export interface SessionRecords {
  sessions: Collection<Session>;
  pendingWrites: Collection<PendingSessionWrite>;
  bases: Collection<SyncBase>;
  conflicts: Collection<RemoteSession>;
  rejections: Collection<ErrorDetail>;
  syncMetadata: Collection<string>;
}

const sessionStructureSchema = z.object({
  stages: z.array(z.object({ faceCode: z.string() })),
  ends: z.array(z.object({ arrows: z.array(z.unknown()) })),
});

/** Checks structure only: a session beyond the server's limits must still open on this device. */
const storedSessionSchema = z.custom<Session>(
  value => sessionStructureSchema.safeParse(value).success,
);

export const PULL_CURSOR_ID = 'cursor';

export function getSessionRecords(database: LocalDatabase): SessionRecords {
  return {
    sessions: database.getCollection('session', storedSessionSchema),
    pendingWrites: database.getCollection('pending'),
    bases: database.getCollection('base'),
    conflicts: database.getCollection('conflict'),
    rejections: database.getCollection('rejection'),
    syncMetadata: database.getCollection('sync'),
  };
}
