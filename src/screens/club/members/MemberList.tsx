import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { ListRow } from '../../../components/ListRow';
import { PagedList } from '../../../components/PagedList';
import { VerifiedTick } from '../../../components/people/VerifiedTick';
import { Row } from '../../../components/Row';
import { SearchField } from '../../../components/SearchField';
import { listMembers } from '../../../contract/clubMembers';
import type { Club } from '../../../contract/clubs';
import { useSearch } from '../../../hooks/club/useSearch';
import { usePagedQuery } from '../../../hooks/useApiQuery';
import { joinDetails } from '../../../i18n/archeryLabels';
import { NoMembers } from '../NoMembers';
import { getTeamName } from '../TeamPickers';

interface Props {
  club: Club;
  /** Null lists the whole club. */
  teamId: string | null;
}

export function MemberList({ club, teamId }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { searchField, search } = useSearch();
  const params = { clubId: club.id };
  const query = usePagedQuery(listMembers, {
    params,
    query: { search, teamId: teamId ?? undefined },
  });

  return (
    <>
      <SearchField {...searchField} />
      <PagedList
        query={query}
        keyExtractor={member => member.id}
        emptyState={<NoMembers isSearch={search !== undefined} />}
        renderItem={({ item: member }) => (
          <ListRow
            title={member.name}
            subtitle={
              joinDetails(
                getTeamName(club, member.teamId),
                member.userId === null && t('club.noAccount'),
              ) || undefined
            }
            leading={<Avatar name={member.name} />}
            trailing={
              <Row testID="member-status">
                {member.isVerified && <VerifiedTick />}
                <Badge
                  label={t(`club.roles.${member.role}`)}
                  tone={member.role === 'athlete' ? 'muted' : 'link'}
                />
              </Row>
            }
            onPress={() =>
              navigation.navigate('ClubMember', {
                ...params,
                memberId: member.id,
              })
            }
          />
        )}
      />
    </>
  );
}
