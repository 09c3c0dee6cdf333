import { BadgeCheck } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../theme';

export function VerifiedTick(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={t('club.verified')}>
      <BadgeCheck size={18} color={colors.link} />
    </View>
  );
}
