import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createCardSession } from '../../../../archery/competition/card';
import { formatSlot } from '../../../../archery/competition/draw';
import type { Session } from '../../../../archery/session';
import type { LocalTarget } from '../../../../hooks/competition/useTargetCards';
import { getPersonName } from '../../../../i18n/competitionLabels';
import { ArcherTabs } from '../../../train/guests/ArcherTabs';

interface Props {
  target: LocalTarget;
  /** The selected card, with its open end. */
  session: Session;
  onSelect(entryId: string): void;
}

/** The target's archers with their totals. */
export function TargetTabs({ target, session, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const confirmedCards = useMemo(
    () =>
      target.cards.map(card => ({
        ...createCardSession(target.competition, card),
        label: `${formatSlot(card.slotIndex)} ${getPersonName(t, card.name)}`,
      })),
    [target, t],
  );
  const cards = confirmedCards.map(card =>
    card.id === session.id ? { ...card, ends: session.ends } : card,
  );
  return (
    <ArcherTabs cards={cards} selectedId={session.id} onSelect={onSelect} />
  );
}
