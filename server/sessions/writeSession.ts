import { isDeepStrictEqual } from 'node:util';
import { LruMap } from 'toad-cache';
import type { Session } from '../../src/archery/session';
import type { WriteMetadata, WriteResult } from '../../src/contract/sessions';
import { enforceOfficialCard } from '../competitions/officialSession';
import type { ServerContext } from '../context';
import type { Database } from '../database/tables';
import { getRemoteSession } from './changes';
import { createSessionConflictError, createSessionOwnerError } from './errors';
import {
  deriveSessionColumns,
  getSessionResult,
  type SessionResultChange,
} from './sessionResult';
import {
  findStoredSession,
  saveSessionVersion,
  type StoredSession,
} from './sessionRows';
import { decideWrite } from './writeDecision';

export interface SessionWrite extends WriteMetadata {
  userId: string;
  sessionId: string;
  /** Null deletes the session. */
  session: Session | null;
}

const MAX_CACHED_VERSION_COUNT = 5000;

/**
 * What this process last wrote of each unfinished session, which phones push many times. An
 * entry can be out of date, so it serves only as the expected side of a compare-and-swap.
 */
const cachedVersions = new LruMap<StoredSession>(MAX_CACHED_VERSION_COUNT);

/** Runs `save`; if it changes the result, in one transaction with the modules' hooks. */
function saveWithResultHooks(
  context: ServerContext,
  change: SessionResultChange,
  save: (db: Database) => Promise<number | undefined>,
): Promise<number | undefined> {
  if (isDeepStrictEqual(change.previous, change.current)) {
    return save(context.db);
  }
  return context.db.transaction().execute(async transaction => {
    const changeNumber = await save(transaction);
    if (changeNumber === undefined) {
      return undefined;
    }
    for (const serverModule of context.modules) {
      await serverModule.onSessionResultChange?.(transaction, change, context);
    }
    return changeNumber;
  });
}

/** Resolves to null if `stored` turns out not to be the stored version. */
async function attemptWrite(
  context: ServerContext,
  { userId, sessionId, session, ...metadata }: SessionWrite,
  stored: StoredSession | undefined,
): Promise<WriteResult | null> {
  if (stored && stored.userId !== userId) {
    throw createSessionOwnerError();
  }
  const decision = decideWrite(
    stored,
    { ...metadata, isDeletion: !session },
    context.now(),
  );
  if (decision.outcome === 'conflict') {
    throw createSessionConflictError(
      await getRemoteSession(context.db, sessionId),
    );
  }
  if (decision.outcome === 'repeat') {
    return {
      updatedAt: decision.updatedAt,
      newerVersion: decision.isSuperseded
        ? await getRemoteSession(context.db, sessionId)
        : null,
    };
  }

  const origins = [session?.origin, stored?.columns?.origin];
  const document =
    session && origins.includes('competition')
      ? await enforceOfficialCard(context.db, userId, session)
      : session;
  const content = document && {
    session: document,
    columns: deriveSessionColumns(document),
  };
  const previous = getSessionResult(stored?.columns ?? null);
  const current = getSessionResult(content?.columns ?? null);
  const changeNumber = await saveWithResultHooks(
    context,
    { userId, sessionId, previous, current },
    db =>
      saveSessionVersion(db, {
        id: sessionId,
        userId,
        expectedChangeNumber: stored?.changeNumber ?? null,
        updatedAt: decision.updatedAt,
        deviceName: metadata.device.name,
        deviceWrites: decision.deviceWrites,
        content,
      }),
  );
  if (changeNumber === undefined) {
    return null;
  }
  if (content && !current) {
    cachedVersions.set(sessionId, {
      userId,
      changeNumber,
      isTombstone: false,
      deviceWrites: decision.deviceWrites,
      columns: content.columns,
    });
  } else {
    cachedVersions.delete(sessionId);
  }
  return { updatedAt: decision.updatedAt, newerVersion: null };
}

/** Only an acceptance may rest on an unread version, because only the save verifies it. */
function canSkipRead(
  write: SessionWrite,
  cached: StoredSession | undefined,
  now: Date,
): boolean {
  if (!cached) {
    // A session that has never synced usually has no row.
    return write.baseUpdatedAt === null;
  }
  const { outcome } = decideWrite(
    cached,
    { ...write, isDeletion: !write.session },
    now,
  );
  return cached.userId === write.userId && outcome === 'accept';
}

/** Stores or deletes a validated session. A write that loses a race is decided again. */
export async function writeSession(
  context: ServerContext,
  write: SessionWrite,
): Promise<WriteResult> {
  const cached = cachedVersions.get(write.sessionId);
  let result = canSkipRead(write, cached, context.now())
    ? await attemptWrite(context, write, cached)
    : null;
  while (!result) {
    const stored = await findStoredSession(context.db, write.sessionId);
    result = await attemptWrite(context, write, stored);
  }
  return result;
}
