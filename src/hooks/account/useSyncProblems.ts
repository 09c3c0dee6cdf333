import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Session } from '../../archery/session';
import type { ErrorDetail } from '../../contract/common';
import type { OutboxWrite } from '../../sync/outbox';
import type { SessionRepository } from '../../sync/sessionRepository';
import { useAccount } from '../useAccount';
import { useConfirmation } from '../useConfirmation';
import { useSessionQuery } from '../useSessionQuery';

interface SessionProblem {
  id: string;
  /** Either version; null if both are deleted. */
  session: Session | null;
  /** Null for a conflict. */
  rejection: ErrorDetail | null;
}

interface SyncProblems {
  sessionProblems: SessionProblem[];
  rejectedWrites: OutboxWrite[];
  retrySession(id: string): void;
  retryWrite(id: string): void;
  discardWrite(id: string): Promise<void>;
}

function readSessionProblems({
  records,
}: SessionRepository): Promise<SessionProblem[]> {
  const ids = [...records.conflicts.listIds(), ...records.rejections.listIds()];
  return Promise.all(
    ids.map(async id => ({
      id,
      session:
        (await records.sessions.read(id)) ??
        (await records.conflicts.read(id))?.session ??
        null,
      rejection: await records.rejections.read(id),
    })),
  );
}

export function useSyncProblems(): SyncProblems {
  const { t } = useTranslation();
  const { sessions, outbox, scheduler } = useAccount();
  const requestConfirmation = useConfirmation();
  const writes = useStore(outbox.store, state => state.writes);

  return {
    sessionProblems: useSessionQuery(readSessionProblems) ?? [],
    rejectedWrites: writes.filter(write => write.rejection),
    retrySession(id) {
      sessions.enqueuePush(id);
      sessions.notifyChange();
      void scheduler.runAll();
    },
    retryWrite: id => outbox.retryWrite(id),
    async discardWrite(id) {
      const isConfirmed = await requestConfirmation({
        title: t('sync.discardTitle'),
        message: t('sync.discardMessage'),
        confirmLabel: t('common.discard'),
      });
      if (isConfirmed) {
        outbox.removeWrite(id);
      }
    },
  };
}
