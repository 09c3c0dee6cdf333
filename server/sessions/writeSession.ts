import { isDeepStrictEqual } from 'node:util';
import type { Session } from '../../src/archery/session';
import type { WriteMetadata, WriteResult } from '../../src/contract/sessions';
import type { ServerContext } from '../context';
import type { DatabaseTransaction } from '../database/tables';
import { getRemoteSession } from './changes';
import { createSessionConflictError, createSessionOwnerError } from './errors';
import {
  deriveSessionColumns,
  getSessionResult,
  type SessionResultChange,
} from './sessionResult';
import {
  allocateChangeNumber,
  findStoredSession,
  saveSession,
  saveTombstone,
} from './sessionRows';
import { decideWrite } from './writeDecision';

export interface SessionWrite extends WriteMetadata {
  userId: string;
  sessionId: string;
  /** Null deletes the session. */
  session: Session | null;
}

async function runResultHooks(
  transaction: DatabaseTransaction,
  change: SessionResultChange,
  context: ServerContext,
): Promise<void> {
  if (isDeepStrictEqual(change.previous, change.current)) {
    return;
  }
  for (const serverModule of context.modules) {
    await serverModule.onSessionResultChange?.(transaction, change, context);
  }
}

/** Stores or deletes a validated session and runs the modules' result hooks, in one transaction. */
export function writeSession(
  context: ServerContext,
  { userId, sessionId, session, ...metadata }: SessionWrite,
): Promise<WriteResult> {
  const columns = session && deriveSessionColumns(session);
  return context.db.transaction().execute(async transaction => {
    const changeNumber = await allocateChangeNumber(transaction, userId);
    const stored = await findStoredSession(transaction, sessionId);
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
        await getRemoteSession(transaction, sessionId),
      );
    }
    if (decision.outcome === 'repeat') {
      return {
        updatedAt: decision.updatedAt,
        newerVersion: decision.isSuperseded
          ? await getRemoteSession(transaction, sessionId)
          : null,
      };
    }

    const { updatedAt, deviceWrites } = decision;
    const version = {
      id: sessionId,
      userId,
      changeNumber,
      updatedAt,
      deviceName: metadata.device.name,
      deviceWrites,
    };
    if (session && columns) {
      await saveSession(transaction, version, session, columns);
    } else {
      await saveTombstone(transaction, version);
    }
    const previous = getSessionResult(stored?.columns ?? null);
    const current = getSessionResult(columns);
    await runResultHooks(
      transaction,
      { userId, sessionId, previous, current },
      context,
    );
    return { updatedAt, newerVersion: null };
  });
}
