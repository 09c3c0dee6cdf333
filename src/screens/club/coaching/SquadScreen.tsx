import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { listSquad, SQUAD_WINDOW_WEEKS } from '../../../contract/clubCoaching';
import { useSearch } from '../../../hooks/club/useSearch';
import { usePagedQuery } from '../../../hooks/useApiQuery';
import { NoMembers } from '../NoMembers';
import { getTeamName, TeamFilter } from '../TeamPickers';
import type { ClubScreenProps } from '../withClub';
import { AthleteCard } from './AthleteCard';

export function SquadScreen({ club, params }: ClubScreenProps): ReactElement {
  const { t } = useTranslation();
  const { searchField, search } = useSearch();
  const [teamId, setTeamId] = useState(
    club.role === 'coach' ? club.teamId : null,
  );
  const query = usePagedQuery(listSquad, {
    params,
    query: { search, teamId: teamId ?? undefined },
  });

  return (
    <Screen
      title={t('club.squad.title')}
      subtitle={getTeamName(club, teamId) ?? t('club.teams.wholeClub')}
      actions={<TeamFilter club={club} value={teamId} onChange={setTeamId} />}
      isScrollable={false}
    >
      <SearchField {...searchField} />
      <PagedList
        query={query}
        keyExtractor={athlete => athlete.id}
        header={
          <AppText variant="caption" tone="muted">
            {t('club.squad.legend', SQUAD_WINDOW_WEEKS)}
          </AppText>
        }
        emptyState={<NoMembers isSearch={search !== undefined} />}
        renderItem={({ item }) => (
          <AthleteCard clubId={club.id} athlete={item} />
        )}
      />
    </Screen>
  );
}
