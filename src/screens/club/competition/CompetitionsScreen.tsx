import { useNavigation } from '@react-navigation/native';
import { Trophy } from '../../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { roundByCode } from '../../../archery/rounds';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { listCompetitions } from '../../../contract/competitions';
import { usePagedQuery } from '../../../hooks/useApiQuery';
import { useFormat } from '../../../hooks/useFormat';
import { joinDetails } from '../../../i18n/archeryLabels';
import { withClub, type ClubScreenProps } from '../withClub';
import { StatusBadge } from './StatusBadge';

function Competitions({ club }: ClubScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const params = { clubId: club.id };
  const query = usePagedQuery(listCompetitions, { params, query: {} });
  const isOrganizer = club.role === 'admin';

  return (
    <Screen
      title={t('competition.list.title')}
      subtitle={club.name}
      isScrollable={false}
      footer={
        isOrganizer && (
          <Button
            label={t('competition.form.newTitle')}
            onPress={() => navigation.navigate('NewCompetition', params)}
          />
        )
      }
    >
      <PagedList
        query={query}
        keyExtractor={competition => competition.id}
        emptyState={
          <EmptyState
            icon={Trophy}
            title={t('competition.list.emptyTitle')}
            message={t(
              isOrganizer
                ? 'competition.list.emptyForOrganizer'
                : 'competition.list.emptyForMember',
            )}
          />
        }
        renderItem={({ item: competition }) => (
          <ListRow
            icon={Trophy}
            title={competition.name}
            subtitle={joinDetails(
              formatDate(competition.date),
              roundByCode(competition.roundCode).name,
            )}
            trailing={<StatusBadge status={competition.status} />}
            onPress={() =>
              navigation.navigate('Competition', {
                competitionId: competition.id,
              })
            }
          />
        )}
      />
    </Screen>
  );
}

export const CompetitionsScreen = withClub(Competitions);
