import { BadgeCheck } from '../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../theme';

export function VerifiedTick({ size = 18 }: { size?: number }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={t('profile.verified')}>
      <BadgeCheck size={size} color={colors.link} />
    </View>
  );
}
