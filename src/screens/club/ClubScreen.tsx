import { useNavigation } from '@react-navigation/native';
import { Users } from '../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryView, StaleDataBanner } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useMyClubs } from '../../hooks/club/useMyClubs';
import { usePreference } from '../../hooks/useAppStores';
import { joinDetails } from '../../i18n/archeryLabels';
import { ClubMenu } from './ClubMenu';
import { ClubTiles } from './ClubTiles';
import { ReceivedRequestsBanner, SentRequestBanner } from './RequestBanners';
import { NextEventCard } from './calendar/NextEventCard';

export function ClubScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useMyClubs();
  const [selectedClubId] = usePreference('selectedClubId');
  const { clubs = [], requestedClubs = [] } = query.data ?? {};
  const club = clubs.find(({ id }) => id === selectedClubId) ?? clubs[0];
  const sentRequests = requestedClubs.map(requestedClub => (
    <SentRequestBanner key={requestedClub.id} club={requestedClub} />
  ));

  if (club) {
    return (
      <Screen
        title={club.name}
        subtitle={joinDetails(
          club.isOwner ? t('club.owner') : t(`club.roles.${club.role}`),
          club.verified && t('club.verifiedClub'),
        )}
        actions={
          <ClubMenu
            club={club}
            otherClubs={clubs.filter(other => other !== club)}
          />
        }
      >
        <StaleDataBanner query={query} />
        {sentRequests}
        <ReceivedRequestsBanner club={club} />
        <NextEventCard club={club} />
        <ClubTiles club={club} />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('common.tabs.Club')}
      footer={
        query.data && (
          <>
            <Button
              label={t('club.join.title')}
              onPress={() => navigation.navigate('JoinClub')}
            />
            <Button
              variant="secondary"
              label={t('club.form.createTitle')}
              onPress={() => navigation.navigate('NewClub')}
            />
          </>
        )
      }
    >
      {sentRequests}
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon={Users}
            title={t('club.home.emptyTitle')}
            message={t('club.home.emptyMessage')}
          />
        )}
      </QueryView>
    </Screen>
  );
}
