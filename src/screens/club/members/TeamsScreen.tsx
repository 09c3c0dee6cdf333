import { useNavigation } from '@react-navigation/native';
import { Shield } from '../../../icons';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { List } from '../../../components/List';
import { ListRow } from '../../../components/ListRow';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { listTeams } from '../../../contract/clubs';
import { useApiQuery } from '../../../hooks/useApiQuery';
import type { ClubScreenProps } from '../withClub';
import { TeamNameSheet } from './TeamNameSheet';

export function TeamsScreen({ club, params }: ClubScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useApiQuery(listTeams, { params });
  const [isCreating, setIsCreating] = useState(false);

  return (
    <Screen
      title={t('club.teams.title')}
      subtitle={club.name}
      isScrollable={false}
      footer={
        club.role === 'admin' && (
          <Button
            label={t('club.teams.new')}
            onPress={() => setIsCreating(true)}
          />
        )
      }
    >
      <QueryView query={query}>
        {({ teams }) => (
          <List
            data={teams}
            keyExtractor={team => team.id}
            emptyState={
              <EmptyState
                icon={Shield}
                title={t('club.teams.emptyTitle')}
                message={t('club.teams.emptyMessage')}
              />
            }
            renderItem={({ item: team }) => (
              <ListRow
                icon={Shield}
                title={team.name}
                subtitle={t('club.memberCount', { count: team.memberCount })}
                onPress={() =>
                  navigation.navigate('ClubTeam', {
                    ...params,
                    teamId: team.id,
                  })
                }
              />
            )}
          />
        )}
      </QueryView>
      {isCreating && (
        <TeamNameSheet clubId={club.id} onClose={() => setIsCreating(false)} />
      )}
    </Screen>
  );
}
