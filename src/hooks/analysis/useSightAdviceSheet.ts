import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasSight } from '../../archery/equipment';
import type { BowType } from '../../archery/session';
import { useIsPro } from '../pro/useIsPro';

export interface SightAdviceSheetState {
  title: string;
  isOpen: boolean;
  /** Opens the Paywall instead on the free tier. */
  openSheet(): void;
  closeSheet(): void;
}

export function useSightAdviceSheet(bowType: BowType): SightAdviceSheetState {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPro = useIsPro();
  const [isOpen, setIsOpen] = useState(false);
  return {
    title: t(hasSight(bowType) ? 'coach.sight.title' : 'coach.aim.title'),
    isOpen,
    openSheet: () => (isPro ? setIsOpen(true) : navigation.navigate('Paywall')),
    closeSheet: () => setIsOpen(false),
  };
}
