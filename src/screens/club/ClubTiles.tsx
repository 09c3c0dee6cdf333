import { useNavigation } from '@react-navigation/native';
import {
  CalendarDays,
  ChartLine,
  ClipboardCheck,
  Shield,
  Trophy,
  Users,
  Wallet,
} from '../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { Columns } from '../../components/Row';
import { isStaffRole, type Club } from '../../contract/clubs';
import { useClubOverview } from '../../hooks/club/useClubOverview';
import { useAmountFormat } from '../../hooks/club/useMoney';
import { Tile as Tile } from '../../components/Tile';

export function ClubTiles({ club }: { club: Club }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatAmount = useAmountFormat(club.currency);
  const { weekEventCount, owedAmount, openAssignmentCount } =
    useClubOverview(club);
  const params = { clubId: club.id };

  function openDues(): void {
    if (club.role === 'admin') {
      navigation.navigate('ClubDues', params);
    } else {
      navigation.navigate('MemberDues', { ...params, memberId: club.memberId });
    }
  }

  return (
    <View style={styles.tiles}>
      <Columns>
        <Tile
          icon={Users}
          title={t('club.members.title')}
          subtitle={t('club.memberCount', { count: club.memberCount })}
          onPress={() => navigation.navigate('ClubMembers', params)}
        />
        <Tile
          icon={Shield}
          title={t('club.teams.title')}
          subtitle={t('club.home.teamCount', { count: club.teams.length })}
          onPress={() => navigation.navigate('ClubTeams', params)}
        />
      </Columns>
      <Columns>
        <Tile
          icon={CalendarDays}
          title={t('club.calendar.title')}
          subtitle={
            weekEventCount === undefined
              ? ''
              : t('club.home.eventCount', { count: weekEventCount })
          }
          onPress={() => navigation.navigate('ClubCalendar', params)}
        />
        <Tile
          icon={Wallet}
          title={t('club.dues.title')}
          subtitle={
            owedAmount === undefined
              ? ''
              : t('club.dues.amountOwed', { amount: formatAmount(owedAmount) })
          }
          onPress={openDues}
        />
      </Columns>
      <Columns>
        <Tile
          icon={ClipboardCheck}
          title={t('club.assignments.title')}
          subtitle={
            openAssignmentCount === undefined
              ? ''
              : t('club.home.openCount', { count: openAssignmentCount })
          }
          onPress={() => navigation.navigate('ClubAssignments', params)}
        />
        <Tile
          icon={Trophy}
          title={t('competition.list.title')}
          subtitle={t('club.home.competitionsHint')}
          onPress={() => navigation.navigate('Competitions', params)}
        />
      </Columns>
      {isStaffRole(club.role) && (
        <ListRow
          icon={ChartLine}
          title={t('club.squad.title')}
          subtitle={t('club.home.squadHint')}
          onPress={() => navigation.navigate('ClubSquad', params)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: 8 },
});
