import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import type { Arrow, Session } from '../../archery/session';
import {
  addArrows,
  chooseTarget,
  confirmEnd,
  replaceArrow,
  undoArrow,
} from '../../archery/sessionEditing';
import { computeTotals } from '../../archery/totals';
import { useAccount } from '../useAccount';
import { useToast } from '../useToast';

export interface ArrowEntry {
  /** The open end's arrow that the next entry replaces. */
  selectedIndex: number | null;
  selectArrow(arrowIndex: number | null): void;
  enterArrow(arrow: Arrow): void;
  /** Enters all of `arrows` or none. Only a single arrow replaces the selected one. */
  enterArrows(arrows: Arrow[]): boolean;
  undoLastArrow(): void;
  confirmOpenEnd(): void;
  /** Moves the open end to another target of a course. */
  chooseStage(stageIndex: number): void;
}

/** Where a card is kept. `getSession` returns the newest version, so that rapid taps never overwrite each other. */
export interface CardStorage {
  getSession(): Session | null | undefined;
  saveSession(session: Session): void;
}

/** `storage` must be stable between arrows. */
export function useCardEntry(storage: CardStorage): ArrowEntry {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const [selectedIndex, selectArrow] = useState<number | null>(null);

  const enterArrows = useCallback(
    (arrows: Arrow[]) => {
      const session = storage.getSession();
      if (!session) {
        return false;
      }
      const [firstArrow] = arrows;
      const edited =
        selectedIndex !== null && firstArrow && arrows.length === 1
          ? replaceArrow(session, selectedIndex, firstArrow)
          : addArrows(session, arrows);
      selectArrow(null);
      if (edited === session) {
        return false;
      }
      storage.saveSession(edited);
      const { total, maxTotal } = computeTotals(edited);
      AccessibilityInfo.announceForAccessibility(
        t('archery.totalOutOf', { total, maximum: maxTotal }),
      );
      return true;
    },
    [storage, selectedIndex, t],
  );

  // Stable between arrows, so that the memoized Keypad does not render again.
  const enterArrow = useCallback(
    (arrow: Arrow) => {
      if (!enterArrows([arrow])) {
        showToast(t('train.scoring.endFull'));
      }
    },
    [enterArrows, showToast, t],
  );

  function editSession(edit: (session: Session) => Session): void {
    selectArrow(null);
    const session = storage.getSession();
    const edited = session && edit(session);
    if (edited && edited !== session) {
      storage.saveSession(edited);
    }
  }

  return {
    selectedIndex,
    selectArrow,
    enterArrow,
    enterArrows,
    undoLastArrow: () => editSession(undoArrow),
    confirmOpenEnd: () => editSession(confirmEnd),
    chooseStage: stageIndex =>
      editSession(session => chooseTarget(session, stageIndex)),
  };
}

export function useArrowEntry(
  sessionId: string,
  onEndConfirmed?: () => void,
): ArrowEntry {
  const { sessions } = useAccount();
  const storage = useMemo<CardStorage>(
    () => ({
      getSession: () => sessions.getLoadedSession(sessionId),
      saveSession: session => sessions.saveSession(session),
    }),
    [sessions, sessionId],
  );
  const entry = useCardEntry(storage);
  return {
    ...entry,
    confirmOpenEnd() {
      entry.confirmOpenEnd();
      onEndConfirmed?.();
    },
  };
}
