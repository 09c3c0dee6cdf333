import { createStore } from 'zustand/vanilla';
import { ApiError } from '../api/apiError';
import type { ErrorDetail } from '../contract/common';
import { updateProfile } from '../contract/users';
import type { DraftFiles } from '../services/draftFiles';
import type { Collection } from '../sync/localDatabase';
import { findInput, type OutboxWrite } from '../sync/outbox';
import { publishDraft, type Draft } from '../sync/publishDraft';
import type { SessionRepository } from '../sync/sessionRepository';
import type { SyncLoop } from '../sync/syncLoop';
import type { AccountCore } from './accountCore';

const READINESS_CHECK_DELAY_MS = 500;

interface DraftsState {
  /** Oldest first. */
  drafts: Draft[];
  upload: { draftId: string; fraction: number } | null;
}

function getErrorDetail(error: unknown): ErrorDetail {
  return error instanceof ApiError
    ? error.detail
    : { key: 'errors.internal', message: String(error) };
}

/** A rejected change to a private account blocks too, because the post would be public. */
function blocksDrafts(write: OutboxWrite): boolean {
  return (
    write.rejection === null ||
    findInput(write, updateProfile)?.body.isPrivate === true
  );
}

/**
 * Stored posts and stories, sent one at a time while online. One that fails waits
 * for the user, because repeating a large upload on a weak signal is costly.
 */
export class DraftQueue {
  readonly store = createStore<DraftsState>(() => ({
    drafts: [],
    upload: null,
  }));
  private readonly core: AccountCore;
  private readonly sessions: SessionRepository;
  private readonly files: DraftFiles;
  private readonly records: Collection<Draft>;
  private readonly loop: SyncLoop;
  private uploadController = new AbortController();

  static async open(
    core: AccountCore,
    sessions: SessionRepository,
    files: DraftFiles,
  ): Promise<DraftQueue> {
    const queue = new DraftQueue(core, sessions, files);
    const drafts = (await queue.records.readAll()).sort(
      (first, second) => first.createdAtMs - second.createdAtMs,
    );
    queue.store.setState({ drafts });
    return queue;
  }

  private constructor(
    core: AccountCore,
    sessions: SessionRepository,
    files: DraftFiles,
  ) {
    this.core = core;
    this.sessions = sessions;
    this.files = files;
    this.records = core.database.getCollection('draft');
    this.loop = core.scheduler.addLoop(() => this.sendNextDraft());
  }

  /** Replaces a draft with the same id. The draft's file must be in `DraftFiles` already. */
  addDraft(draft: Draft): void {
    this.records.set(draft.id, draft);
    this.store.setState(({ drafts }) => ({
      drafts: [...drafts.filter(({ id }) => id !== draft.id), draft],
    }));
    this.loop.scheduleRun(0);
  }

  retryDraft(id: string): void {
    this.setError(id, null);
    this.loop.scheduleRun(0);
  }

  /** Aborts the upload in progress, if any. */
  cancelUpload(): void {
    this.uploadController.abort();
  }

  /** Also cancels the draft's upload. */
  async removeDraft({ id, attachment }: Draft): Promise<void> {
    if (this.store.getState().upload?.draftId === id) {
      this.cancelUpload();
    }
    this.records.remove(id);
    this.store.setState(({ drafts }) => ({
      drafts: drafts.filter(draft => draft.id !== id),
    }));
    if (attachment.kind !== 'session') {
      await this.files.deleteFile(attachment.fileName);
    }
  }

  async removeAllDrafts(): Promise<void> {
    await Promise.all(
      this.store.getState().drafts.map(draft => this.removeDraft(draft)),
    );
  }

  /** The server must first have the accepted terms, any change of privacy, and the draft's session. */
  private isReady({ attachment }: Draft): boolean {
    const { writes } = this.core.outbox.store.getState();
    const isSessionUnsent =
      attachment.kind === 'session' &&
      ['local', 'syncing'].includes(
        this.sessions.getSyncState(attachment.sessionId),
      );
    return !isSessionUnsent && !writes.some(blocksDrafts);
  }

  private async sendNextDraft(): Promise<void> {
    const queuedDrafts = this.store
      .getState()
      .drafts.filter(draft => draft.error === null);
    const readyDraft = queuedDrafts.find(draft => this.isReady(draft));
    if (readyDraft) {
      await this.sendDraft(readyDraft);
      this.loop.scheduleRun(0);
    } else if (queuedDrafts.length > 0) {
      this.loop.scheduleRun(READINESS_CHECK_DELAY_MS);
    }
  }

  private async sendDraft(draft: Draft): Promise<void> {
    const { api, queryClient } = this.core;
    const onProgress = (fraction: number): void =>
      this.store.setState({ upload: { draftId: draft.id, fraction } });
    this.uploadController = new AbortController();
    onProgress(0);
    try {
      await publishDraft(draft, {
        api,
        files: this.files,
        signal: this.uploadController.signal,
        onProgress,
      });
      // The draft stays on screen until its post replaces it.
      await queryClient.invalidateQueries();
      await this.removeDraft(draft);
    } catch (error) {
      this.setError(draft.id, getErrorDetail(error));
    } finally {
      this.store.setState({ upload: null });
    }
  }

  private setError(id: string, error: ErrorDetail | null): void {
    const { drafts } = this.store.getState();
    const draft = drafts.find(candidate => candidate.id === id);
    if (draft) {
      const updatedDraft = { ...draft, error };
      this.records.set(id, updatedDraft);
      this.store.setState({
        drafts: drafts.map(other => (other === draft ? updatedDraft : other)),
      });
    }
  }
}
