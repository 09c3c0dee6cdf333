import { useNavigation } from '@react-navigation/native';
import { Award, Crown } from '../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FREE_SESSIONS_PER_MONTH } from '../../archery/freeTier';
import { ListRow } from '../../components/ListRow';
import { useUser } from '../../hooks/useAccount';
import { useFreeSessionsLeft } from '../../hooks/pro/useFreeSessionsLeft';
import { joinDetails } from '../../i18n/archeryLabels';

export function ProRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sessionsLeft = useFreeSessionsLeft();

  function getSubtitle(): string | undefined {
    if (sessionsLeft === undefined) {
      return undefined;
    }
    return sessionsLeft === 'unlimited'
      ? t('pro.active')
      : t('pro.allowance', {
          remaining: sessionsLeft,
          limit: FREE_SESSIONS_PER_MONTH,
        });
  }

  return (
    <ListRow
      icon={Crown}
      title={t('pro.title')}
      subtitle={getSubtitle()}
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}

export function CategoryRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { category } = useUser().user;
  return (
    <ListRow
      icon={Award}
      title={t('stats.category.title')}
      subtitle={
        category
          ? joinDetails(
              t(`stats.category.genders.${category.gender}`),
              t(`stats.category.ageGroups.${category.ageGroup}`),
            )
          : t('stats.category.notSet')
      }
      onPress={() => navigation.navigate('Category')}
    />
  );
}
