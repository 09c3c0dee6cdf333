import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Columns } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { getTeamName, TeamFilter } from '../TeamPickers';
import type { ClubScreenProps } from '../withClub';
import { MemberList } from './MemberList';

export function MembersScreen({ club, params }: ClubScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [teamId, setTeamId] = useState<string | null>(null);

  return (
    <Screen
      title={t('club.members.title')}
      subtitle={
        getTeamName(club, teamId) ??
        t('club.memberCount', { count: club.memberCount })
      }
      actions={<TeamFilter club={club} value={teamId} onChange={setTeamId} />}
      isScrollable={false}
      footer={
        club.role === 'admin' && (
          <Columns>
            <Button
              variant="secondary"
              label={t('club.members.import')}
              onPress={() => navigation.navigate('MemberImport', params)}
            />
            <Button
              label={t('club.members.add')}
              onPress={() => navigation.navigate('MemberForm', params)}
            />
          </Columns>
        )
      }
    >
      <MemberList club={club} teamId={teamId} />
    </Screen>
  );
}
