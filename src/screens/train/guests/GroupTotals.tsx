import type { ReactElement } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { Session } from '../../../archery/session';
import { TotalsBar } from '../../../components/scoring/TotalsBar';
import { ArcherTabs } from './ArcherTabs';

/** On a shorter screen, two rows of totals would push the keypad's last row out of view. */
const MIN_HEIGHT_FOR_TWO_ROWS = 700;

interface Props {
  /** The card on show. */
  session: Session;
  cards: Session[];
  onSelect(sessionId: string): void;
}

/** The card's totals, below a tab for each archer where several are scored together. */
export function GroupTotals({ session, cards, onSelect }: Props): ReactElement {
  const { height } = useSafeAreaFrame();
  const hasTabs = cards.length > 1;
  return (
    <>
      {hasTabs && (
        <ArcherTabs cards={cards} selectedId={session.id} onSelect={onSelect} />
      )}
      {(!hasTabs || height >= MIN_HEIGHT_FOR_TWO_ROWS) && (
        <TotalsBar session={session} />
      )}
    </>
  );
}
