import { useState } from 'react';
import type { BowSetup } from '../../archery/equipment';
import type { BowType } from '../../archery/session';
import type { SessionSummary } from '../../archery/sessionSummary';
import { useEquipment } from './useEquipment';

export interface BowSetupChoice {
  /** The set-ups of the bow type. */
  setups: BowSetup[];
  selectedSetup: BowSetup | undefined;
  /** Null chooses to score without a set-up. */
  selectSetup(id: string | null): void;
}

/** The set-up for a new session: the archer's choice, else the one last used with `bowType`, else the first. */
export function useBowSetupChoice(
  bowType: BowType,
  recentSessions: SessionSummary[],
): BowSetupChoice {
  const setups = useEquipment().setups.filter(
    setup => setup.bowType === bowType,
  );
  const [chosenId, selectSetup] = useState<string | null>();
  const preferredSetup = [
    chosenId,
    ...recentSessions.map(summary => summary.bowSetupId),
  ]
    .map(id => setups.find(setup => setup.id === id))
    .find(setup => setup !== undefined);
  const selectedSetup =
    chosenId === null ? undefined : (preferredSetup ?? setups[0]);
  return { setups, selectedSetup, selectSetup };
}
