import type { StaticScreenProps } from '@react-navigation/native';
import { Users } from '../../icons';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import type { Club } from '../../contract/clubs';
import { useMyClubs } from '../../hooks/club/useMyClubs';

export interface ClubScreenProps<Params = unknown> {
  club: Club;
  params: { clubId: string } & Params;
}

/** Wraps a screen so that it receives the club of `params.clubId`, while the user is a member of it. */
export function withClub<Params>(
  ClubContent: ComponentType<ClubScreenProps<Params>>,
): (props: StaticScreenProps<{ clubId: string } & Params>) => ReactElement {
  return function ClubLoader({ route: { params } }) {
    const { t } = useTranslation();
    const query = useMyClubs();
    const club = query.data?.clubs.find(({ id }) => id === params.clubId);
    return club ? (
      <ClubContent club={club} params={params} />
    ) : (
      <Screen title={t('common.tabs.Club')}>
        <QueryView query={query}>
          {() => <EmptyState icon={Users} title={t('club.errors.notMember')} />}
        </QueryView>
      </Screen>
    );
  };
}
