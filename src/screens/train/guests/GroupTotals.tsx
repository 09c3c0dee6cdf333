import type { ReactElement } from 'react';
import type { Session } from '../../../archery/session';
import { TotalsBar } from '../../../components/scoring/TotalsBar';
import { useScreenSize } from '../../../components/useScreenSize';
import { ArcherTabs } from './ArcherTabs';

interface Props {
  /** The card on show. */
  session: Session;
  cards: Session[];
  onSelect(sessionId: string): void;
}

/** The card's totals, below a tab for each archer where several are scored together. */
export function GroupTotals({ session, cards, onSelect }: Props): ReactElement {
  const { isShort } = useScreenSize();
  const hasTabs = cards.length > 1;
  return (
    <>
      {hasTabs && (
        <ArcherTabs cards={cards} selectedId={session.id} onSelect={onSelect} />
      )}
      {/* On a short screen, two rows of totals would push the keypad's last row out of view. */}
      {!(hasTabs && isShort) && <TotalsBar session={session} />}
    </>
  );
}
