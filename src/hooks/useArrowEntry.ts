import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import type { Arrow } from '../archery/session';
import {
  addArrows,
  confirmEnd,
  replaceArrow,
  undoArrow,
} from '../archery/sessionEditing';
import { computeTotals } from '../archery/totals';
import { useAccount } from './useAccount';
import { useToast } from './useToast';

export interface ArrowEntry {
  /** The open end's arrow that the next entry replaces. */
  selectedIndex: number | null;
  selectArrow(arrowIndex: number | null): void;
  enterArrow(arrow: Arrow): void;
  /** Enters all of `arrows` or none. Only a single arrow replaces the selected one. */
  enterArrows(arrows: Arrow[]): boolean;
  undoLastArrow(): void;
  confirmOpenEnd(): void;
}

export function useArrowEntry(sessionId: string): ArrowEntry {
  const { t } = useTranslation();
  const { sessions } = useAccount();
  const { showToast } = useToast();
  const [selectedIndex, selectArrow] = useState<number | null>(null);

  const enterArrows = useCallback(
    (arrows: Arrow[]) => {
      const session = sessions.getLoadedSession(sessionId);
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
      sessions.saveSession(edited);
      const { total, maxTotal } = computeTotals(edited);
      AccessibilityInfo.announceForAccessibility(
        t('archery.totalOutOf', { total, maximum: maxTotal }),
      );
      return true;
    },
    [sessions, sessionId, selectedIndex, t],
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

  return {
    selectedIndex,
    selectArrow,
    enterArrow,
    enterArrows,
    undoLastArrow() {
      selectArrow(null);
      sessions.editSession(sessionId, undoArrow);
    },
    confirmOpenEnd() {
      selectArrow(null);
      sessions.editSession(sessionId, confirmEnd);
    },
  };
}
