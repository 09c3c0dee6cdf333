import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createCardSession } from '../../../../archery/competition/card';
import { formatSlot } from '../../../../archery/competition/draw';
import type { LocalTarget } from '../../../../hooks/competition/useTargetCards';
import { getPersonName } from '../../../../i18n/competitionLabels';
import { ArcherTabs } from '../../../train/guests/ArcherTabs';

interface Props {
  target: LocalTarget;
  selectedId: string;
  onSelect(entryId: string): void;
}

/** The target's archers with their confirmed totals. */
export const TargetTabs = memo(function TargetTabs({
  target,
  ...tabProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const cards = target.cards.map(card => ({
    ...createCardSession(target.competition, card),
    label: `${formatSlot(card.slotIndex)} ${getPersonName(t, card.name)}`,
  }));
  return <ArcherTabs cards={cards} {...tabProps} />;
});
