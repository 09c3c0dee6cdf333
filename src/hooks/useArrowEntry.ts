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
  undoLastArrow(): void;
  confirmOpenEnd(): void;
}

export function useArrowEntry(sessionId: string): ArrowEntry {
  const { t } = useTranslation();
  const { sessions } = useAccount();
  const { showToast } = useToast();
  const [selectedIndex, selectArrow] = useState<number | null>(null);

  // Stable between arrows, so that the memoized Keypad does not render again.
  const enterArrow = useCallback(
    (arrow: Arrow) => {
      const session = sessions.getLoadedSession(sessionId);
      if (!session) {
        return;
      }
      const edited =
        selectedIndex === null
          ? addArrows(session, [arrow])
          : replaceArrow(session, selectedIndex, arrow);
      selectArrow(null);
      if (edited === session) {
        showToast(t('train.scoring.endFull'));
        return;
      }
      sessions.saveSession(edited);
      const { total, maxTotal } = computeTotals(edited);
      AccessibilityInfo.announceForAccessibility(
        t('archery.totalOutOf', { total, maximum: maxTotal }),
      );
    },
    [sessions, sessionId, selectedIndex, showToast, t],
  );

  return {
    selectedIndex,
    selectArrow,
    enterArrow,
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
