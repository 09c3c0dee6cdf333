import { useNavigation } from '@react-navigation/native';
import { UserPlus } from '../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useSocialStatus } from '../../hooks/social/useSocialStatus';

export function FollowRequestBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { person, followRequestCount } = useSocialStatus();
  return followRequestCount === 0 ? null : (
    <Banner
      icon={UserPlus}
      message={t('profile.follow.requests', { count: followRequestCount })}
      action={{
        label: t('profile.follow.review'),
        onPress: () =>
          navigation.navigate('Follows', {
            userId: person.id,
            list: 'requests',
          }),
      }}
    />
  );
}
