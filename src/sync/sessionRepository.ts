import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import type { Session } from '../archery/session';
import type { RemoteSession } from '../contract/sessions';
import type { LocalDatabase } from './localDatabase';
import { recoverSession } from './recoverSession';
import { SessionIndex } from './sessionIndex';
import {
  getSessionRecords,
  PULL_CURSOR_ID,
  type SessionRecords,
} from './sessionRecords';

export type SyncState =
  'local' | 'syncing' | 'synced' | 'conflict' | 'rejected';
export type ConflictChoice = 'local' | 'remote' | 'both';

interface SessionsState {
  /** Increases when any session or its sync state changes. */
  revision: number;
  /** Sessions that screens have opened: undefined while loading, null if deleted or corrupt. */
  loadedSessions: Record<string, Session | null | undefined>;
  /** The session whose push is in flight. */
  pushingId: string | null;
}

/** The account's sessions on this device. Edits are synchronous and independent of history size. */
export class SessionRepository {
  readonly store = createStore<SessionsState>(() => ({
    revision: 0,
    loadedSessions: {},
    pushingId: null,
  }));
  readonly records: SessionRecords;
  readonly index: SessionIndex;
  private readonly onLocalEdit: (session: Session | null) => void;

  constructor(
    database: LocalDatabase,
    onLocalEdit: (session: Session | null) => void,
  ) {
    this.records = getSessionRecords(database);
    this.index = new SessionIndex(database, this.records.sessions);
    this.onLocalEdit = onLocalEdit;
  }

  /** Puts the session in `loadedSessions`, where it then follows every change. */
  async loadSession(id: string): Promise<Session | null> {
    if (this.getLoadedSession(id) === undefined) {
      this.setLoadedSession(id, undefined);
      const session = await this.readSession(id);
      // A write during the read is newer than the read's result.
      if (this.getLoadedSession(id) === undefined) {
        this.setLoadedSession(id, session);
      }
    }
    return this.getLoadedSession(id) ?? null;
  }

  getLoadedSession(id: string): Session | null | undefined {
    return this.store.getState().loadedSessions[id];
  }

  /** Also starts the repair of a corrupt record. */
  async readSession(id: string): Promise<Session | null> {
    const session = await this.records.sessions.read(id);
    return this.records.sessions.isCorrupt(id)
      ? this.repairSession(id)
      : session;
  }

  saveSession(session: Session): void {
    this.writeLocalVersion(session.id, session);
  }

  /** Applies `edit` to the newest version of a loaded session, so that rapid taps never overwrite each other. */
  editSession(id: string, edit: (session: Session) => Session): void {
    const session = this.getLoadedSession(id);
    if (!session) {
      return;
    }
    const editedSession = edit(session);
    if (editedSession !== session) {
      this.saveSession(editedSession);
    }
  }

  deleteSession(id: string): void {
    this.writeLocalVersion(id, null);
  }

  getSyncState(id: string): SyncState {
    if (!this.records.pendingWrites.has(id)) {
      return 'synced';
    }
    if (this.records.conflicts.has(id)) {
      return 'conflict';
    }
    if (this.records.rejections.has(id)) {
      return 'rejected';
    }
    return this.store.getState().pushingId === id ? 'syncing' : 'local';
  }

  async resolveConflict(id: string, choice: ConflictChoice): Promise<void> {
    const guestCards = await this.loadGuestCards(id);
    const remote = await this.records.conflicts.read(id);
    const localSession = await this.loadSession(id);
    if (!remote || !this.records.conflicts.has(id)) {
      return;
    }
    if (choice === 'local') {
      this.records.conflicts.remove(id);
      this.records.bases.set(id, {
        updatedAt: remote.updatedAt,
        unacknowledgedWriteIds: [],
      });
      this.writeLocalVersion(id, localSession);
      return;
    }
    this.applyRemoteVersion(remote);
    if (choice === 'both' && localSession) {
      const copyId = createUuid();
      this.saveSession({ ...localSession, id: copyId });
      // The guests stay with the card that was scored on this device.
      for (const { id: guestCardId } of guestCards) {
        this.editSession(guestCardId, card => ({
          ...card,
          guest: card.guest && { ...card.guest, hostSessionId: copyId },
        }));
      }
    }
  }

  /** Replaces the local version, including its unsent edits. */
  applyRemoteVersion({ id, session, updatedAt }: RemoteSession): void {
    this.records.pendingWrites.remove(id);
    this.records.conflicts.remove(id);
    this.records.rejections.remove(id);
    this.records.bases.set(id, { updatedAt, unacknowledgedWriteIds: [] });
    this.storeVersion(id, session);
  }

  /** Queues the stored version for a push, also after a rejection. */
  enqueuePush(id: string): void {
    this.records.rejections.remove(id);
    this.records.pendingWrites.set(id, {
      writeId: createUuid(),
      editedAt: new Date().toISOString(),
    });
  }

  notifyChange(): void {
    this.store.setState(({ revision }) => ({ revision: revision + 1 }));
  }

  private async loadGuestCards(hostId: string): Promise<Session[]> {
    const host = await this.loadSession(hostId);
    const ids = host ? this.index.listIdsStartedAt(host.startedAt) : [];
    const cards = await Promise.all(ids.map(id => this.loadSession(id)));
    return cards.flatMap(card =>
      card?.guest?.hostSessionId === hostId ? card : [],
    );
  }

  /** The next pull restores a session that the server has. Any other is reduced to the total in its summary. */
  private async repairSession(id: string): Promise<Session | null> {
    const { bases, pendingWrites, rejections, sessions, syncMetadata } =
      this.records;
    const base = await bases.read(id);
    const summary = await this.index.readSummary(id);
    if (!sessions.isCorrupt(id)) {
      // The record was replaced during the reads.
      return sessions.read(id);
    }
    // A guest's total must not become the archer's own.
    if (!base?.updatedAt && summary && summary.origin !== 'guest') {
      const session = recoverSession(summary);
      this.saveSession(session);
      return session;
    }
    pendingWrites.remove(id);
    rejections.remove(id);
    syncMetadata.remove(PULL_CURSOR_ID);
    return null;
  }

  private writeLocalVersion(id: string, session: Session | null): void {
    this.enqueuePush(id);
    this.storeVersion(id, session);
    this.onLocalEdit(session);
  }

  private storeVersion(id: string, session: Session | null): void {
    if (session) {
      this.records.sessions.set(id, session);
    } else {
      this.records.sessions.remove(id);
    }
    this.index.updateEntry(id, session);
    if (id in this.store.getState().loadedSessions) {
      this.setLoadedSession(id, session);
    }
    this.notifyChange();
  }

  private setLoadedSession(
    id: string,
    session: Session | null | undefined,
  ): void {
    this.store.setState(({ loadedSessions }) => ({
      loadedSessions: { ...loadedSessions, [id]: session },
    }));
  }
}
