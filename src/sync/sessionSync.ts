import { v4 as createUuid } from 'uuid';
import type { ApiClient } from '../api/apiClient';
import {
  isInternalError,
  isPermanentError,
  type ApiError,
} from '../api/apiError';
import type { Session } from '../archery/session';
import {
  conflictResponseSchema,
  deleteSession,
  listSessionChanges,
  MAX_UNACKNOWLEDGED_WRITES,
  putSession,
  type WriteMetadata,
  type WriteResult,
} from '../contract/sessions';
import { sessionSchema } from '../contract/sessionSchema';
import { PULL_CURSOR_ID } from './sessionRecords';
import type { SessionRepository } from './sessionRepository';

const DEVICE_RECORD_ID = 'deviceId';

type DeviceIdentity = WriteMetadata['device'];

async function loadDeviceId({ records }: SessionRepository): Promise<string> {
  const storedId = await records.syncMetadata.read(DEVICE_RECORD_ID);
  if (storedId) {
    return storedId;
  }
  const id = createUuid();
  records.syncMetadata.set(DEVICE_RECORD_ID, id);
  return id;
}

/** Stores the write id before sending, so that an edit after a lost response can name it. */
async function prepareWrite(
  { records }: SessionRepository,
  id: string,
  writeId: string,
  device: DeviceIdentity,
): Promise<WriteMetadata> {
  const base = await records.bases.read(id);
  const baseUpdatedAt = base?.updatedAt ?? null;
  const unacknowledgedWriteIds = (base?.unacknowledgedWriteIds ?? [])
    .filter(earlierId => earlierId !== writeId)
    .slice(-MAX_UNACKNOWLEDGED_WRITES);
  records.bases.set(id, {
    updatedAt: baseUpdatedAt,
    unacknowledgedWriteIds: [...unacknowledgedWriteIds, writeId],
  });
  return { writeId, baseUpdatedAt, unacknowledgedWriteIds, device };
}

async function recordAcknowledgment(
  repository: SessionRepository,
  id: string,
  writeId: string,
  { updatedAt, newerVersion }: WriteResult,
): Promise<void> {
  const { bases, pendingWrites } = repository.records;
  const latestWrite = await pendingWrites.read(id);
  bases.set(id, { updatedAt, unacknowledgedWriteIds: [] });
  if (latestWrite?.writeId !== writeId) {
    // The session was edited during the request and stays pending.
    return;
  }
  pendingWrites.remove(id);
  if (newerVersion) {
    repository.applyRemoteVersion(newerVersion);
  }
}

/** Parsing puts both sessions' keys in the schema's order. */
function isSameSession(first: Session | null, second: Session | null): boolean {
  const [firstJson, secondJson] = [first, second].map(session =>
    JSON.stringify(sessionSchema.nullable().safeParse(session).data),
  );
  return firstJson === secondJson;
}

async function recordRefusal(
  repository: SessionRepository,
  {
    id,
    writeId,
    session,
  }: { id: string; writeId: string; session: Session | null },
  error: ApiError,
): Promise<void> {
  const remote = conflictResponseSchema.safeParse(error.responseBody).data
    ?.current;
  if (!remote) {
    // An edit made during the request may be valid, so it gets its own attempt.
    const latestWrite = await repository.records.pendingWrites.read(id);
    if (latestWrite?.writeId === writeId) {
      repository.records.rejections.set(id, error.detail);
    }
  } else if (isSameSession(remote.session, session)) {
    // A restore before the first pull, or one file imported on two devices, leaves nothing to choose.
    await recordAcknowledgment(repository, id, writeId, {
      updatedAt: remote.updatedAt,
      newerVersion: null,
    });
  } else {
    repository.records.conflicts.set(id, remote);
  }
}

async function pushSession(
  repository: SessionRepository,
  api: ApiClient,
  id: string,
  device: DeviceIdentity,
): Promise<void> {
  const { records } = repository;
  if (
    (await records.conflicts.read(id)) ||
    (await records.rejections.read(id))
  ) {
    return;
  }
  // The write id is read before the session: an edit between the reads then stays pending.
  const write = await records.pendingWrites.read(id);
  const session = await repository.readSession(id);
  if (!records.pendingWrites.has(id)) {
    return;
  }
  if (!write) {
    // Replaces a corrupt outbox entry.
    repository.enqueuePush(id);
    return pushSession(repository, api, id, device);
  }

  const metadata = await prepareWrite(repository, id, write.writeId, device);
  repository.store.setState({ pushingId: id });
  try {
    const result = session
      ? await api.call(putSession, {
          params: { id },
          body: { ...metadata, session },
        })
      : await api.call(deleteSession, { params: { id }, body: metadata });
    await recordAcknowledgment(repository, id, write.writeId, result);
  } catch (error) {
    if (!isPermanentError(error)) {
      throw error;
    }
    await recordRefusal(
      repository,
      { id, writeId: write.writeId, session },
      error,
    );
  } finally {
    repository.store.setState({ pushingId: null });
    repository.notifyChange();
  }
}

async function pullSessions(
  repository: SessionRepository,
  api: ApiClient,
): Promise<void> {
  const { conflicts, pendingWrites, syncMetadata } = repository.records;
  let hasMore = true;
  while (hasMore) {
    const cursor = (await syncMetadata.read(PULL_CURSOR_ID)) ?? undefined;
    const page = await api.call(listSessionChanges, { query: { cursor } });
    if (cursor !== undefined && !syncMetadata.has(PULL_CURSOR_ID)) {
      // A corrupt record reset the cursor during the request.
      continue;
    }
    // Any other pending session learns of the change from the response to its push.
    for (const remote of page.changes) {
      if (!pendingWrites.has(remote.id)) {
        repository.applyRemoteVersion(remote);
      } else if (conflicts.has(remote.id)) {
        conflicts.set(remote.id, remote);
        repository.notifyChange();
      }
    }
    if (page.cursor !== cursor) {
      syncMetadata.set(PULL_CURSOR_ID, page.cursor);
    }
    hasMore = page.hasMore;
  }
}

/** Pushes local edits, then pulls other devices' edits. Throws on a transient failure. Calls must not overlap. */
export async function syncSessions(
  repository: SessionRepository,
  api: ApiClient,
  deviceName: string,
): Promise<void> {
  const device = { id: await loadDeviceId(repository), name: deviceName };
  let internalError: ApiError | null = null;
  for (const id of repository.records.pendingWrites.listIds()) {
    try {
      await pushSession(repository, api, id, device);
    } catch (error) {
      if (!isInternalError(error)) {
        throw error;
      }
      // The session stays pending, and blocks neither the others nor the pull.
      internalError = error;
    }
  }
  await pullSessions(repository, api);
  if (internalError) {
    throw internalError;
  }
}
