import { useNavigation } from '@react-navigation/native';
import { Hourglass, UserPlus } from '../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { withdrawJoinRequest } from '../../contract/clubJoining';
import type { Club, PublicClub } from '../../contract/clubs';
import { useApiMutation } from '../../hooks/useApiMutation';

export function SentRequestBanner({
  club,
}: {
  club: PublicClub;
}): ReactElement {
  const { t } = useTranslation();
  const withdrawal = useApiMutation(withdrawJoinRequest);
  return (
    <Banner
      icon={Hourglass}
      message={t('club.join.waiting', { club: club.name })}
      action={{
        label: t('club.join.withdraw'),
        onPress: () => withdrawal.mutate({ params: { clubId: club.id } }),
      }}
    />
  );
}

export function ReceivedRequestsBanner({
  club,
}: {
  club: Club;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (club.requestCount === 0) {
    return null;
  }
  return (
    <Banner
      icon={UserPlus}
      message={t('club.invite.requestCount', { count: club.requestCount })}
      action={{
        label: t('club.invite.review'),
        onPress: () =>
          navigation.navigate('ClubInvitation', { clubId: club.id }),
      }}
    />
  );
}
