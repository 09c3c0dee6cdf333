import { useLayoutEffect, useMemo, useRef } from 'react';
import { useStore } from 'zustand';
import { appendOpenEnd } from '../../archery/competition/card';
import type { Session } from '../../archery/session';
import type { IndexedEnd } from '../../contract/competitionCards';
import { useAccount } from '../useAccount';
import {
  useCardEntry,
  type ArrowEntry,
  type CardStorage,
} from '../train/useArrowEntry';

interface DraftOptions {
  /** The confirmed ends. Its id is the draft's key, and it must be stable between arrows. */
  confirmedSession: Session;
  endIndex: number;
  /** Runs in the storage batch that removes the draft. */
  onConfirm(end: IndexedEnd): void;
}

export interface EndDraft {
  /** `confirmedSession` with the open end. */
  session: Session;
  entry: ArrowEntry;
}

/** A draft of another index was overtaken by another scorer's end, and must not count again. */
function appendDraft(
  session: Session,
  endIndex: number,
  draft: IndexedEnd | undefined,
): Session {
  return appendOpenEnd(
    session,
    draft?.endIndex === endIndex ? draft : undefined,
  );
}

/** Entry of the next end of a card or match. Every arrow is stored at once, so a restart keeps half an end. */
export function useEndDraft({
  confirmedSession,
  endIndex,
  onConfirm,
}: DraftOptions): EndDraft {
  const { competitionCards } = useAccount();
  const draft = useStore(
    competitionCards,
    state => state.drafts[confirmedSession.id],
  );
  const confirmHandler = useRef(onConfirm);
  useLayoutEffect(() => {
    confirmHandler.current = onConfirm;
  });

  const storage = useMemo<CardStorage>(
    () => ({
      getSession: () =>
        appendDraft(
          confirmedSession,
          endIndex,
          competitionCards.getState().drafts[confirmedSession.id],
        ),
      saveSession({ id, ends }) {
        const end = ends[confirmedSession.ends.length];
        if (!end) {
          return;
        }
        const indexedEnd = {
          endIndex,
          stageIndex: end.stageIndex,
          arrows: end.arrows,
        };
        competitionCards
          .getState()
          .saveDraft(id, end.confirmed ? null : indexedEnd);
        if (end.confirmed) {
          confirmHandler.current(indexedEnd);
        }
      },
    }),
    [competitionCards, confirmedSession, endIndex],
  );
  return {
    session: appendDraft(confirmedSession, endIndex, draft),
    entry: useCardEntry(storage),
  };
}
