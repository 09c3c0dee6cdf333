import { Trophy } from '../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../theme';

export function PersonalBestIcon(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={t('stats.personalBest')}>
      <Trophy size={20} color={colors.warning} />
    </View>
  );
}
