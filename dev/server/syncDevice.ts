import { randomUUID } from 'node:crypto';
import type { Session } from '../../src/archery/session';
import {
  deleteSession,
  putSession,
  type WriteMetadata,
  type WriteResult,
} from '../../src/contract/sessions';
import type { ApiClient } from './apiClient';

/** Writes sessions as one phone does: each write is based on this device's previous one. */
export interface SyncDevice {
  saveSession(session: Session): Promise<WriteResult>;
  deleteSession(sessionId: string): Promise<WriteResult>;
}

export function createWriteMetadata(
  overrides: Partial<WriteMetadata> = {},
): WriteMetadata {
  return {
    writeId: randomUUID(),
    baseUpdatedAt: null,
    unacknowledgedWriteIds: [],
    device: { id: randomUUID(), name: 'iPhone' },
    ...overrides,
  };
}

export function createSyncDevice(client: ApiClient): SyncDevice {
  const { device } = createWriteMetadata();
  const updatedAtById = new Map<string, string>();

  async function writeSession(
    id: string,
    session: Session | null,
  ): Promise<WriteResult> {
    const params = { id };
    const metadata = createWriteMetadata({
      device,
      baseUpdatedAt: updatedAtById.get(id) ?? null,
    });
    const result = session
      ? await client.call(putSession, {
          params,
          body: { ...metadata, session },
        })
      : await client.call(deleteSession, { params, body: metadata });
    updatedAtById.set(id, result.updatedAt);
    return result;
  }

  return {
    saveSession: session => writeSession(session.id, session),
    deleteSession: sessionId => writeSession(sessionId, null),
  };
}
