import { useNavigation } from '@react-navigation/native';
import { Pencil, User, Wallet } from '../../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { PersonName } from '../../../components/people/PersonName';
import { getVisibleData, QueryView } from '../../../components/QueryView';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { getMember, type MemberRecord } from '../../../contract/clubMembers';
import type { Club } from '../../../contract/clubs';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { useFormat } from '../../../hooks/useFormat';
import { joinDetails } from '../../../i18n/archeryLabels';
import { getTeamName } from '../TeamPickers';
import type { ClubScreenProps } from '../withClub';
import { MemberAdministration } from './MemberAdministration';

const CONTACT_FIELDS = ['email', 'phone', 'membershipNumber'] as const;

function MemberCard({
  club,
  member,
}: {
  club: Club;
  member: MemberRecord;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { contact } = member;
  return (
    <Card>
      <Row style={styles.identity}>
        <Avatar name={member.name} size={56} />
        <View style={styles.shrinking}>
          <PersonName
            isLarge
            person={{ displayName: member.name, verified: member.isVerified }}
          />
          <AppText variant="caption" tone="muted">
            {joinDetails(
              member.isOwner ? t('club.owner') : t(`club.roles.${member.role}`),
              getTeamName(club, member.teamId),
              member.userId === null && t('club.noAccount'),
            )}
          </AppText>
          <AppText variant="caption" tone="muted">
            {t('club.member.added', { date: formatDate(member.joinedAt) })}
          </AppText>
        </View>
      </Row>
      {contact &&
        CONTACT_FIELDS.filter(field => contact[field] !== '').map(field => (
          <View key={field}>
            <AppText variant="caption" tone="muted">
              {t(`club.fields.${field}`)}
            </AppText>
            <AppText selectable>{contact[field]}</AppText>
          </View>
        ))}
    </Card>
  );
}

export function MemberScreen({
  club,
  params,
}: ClubScreenProps<{ memberId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useApiQuery(getMember, { params });
  const loadedMember = getVisibleData(query);
  const userId = loadedMember?.userId ?? null;
  const isAdmin = club.role === 'admin';

  return (
    <Screen
      title={t('club.member.title')}
      subtitle={club.name}
      actions={
        isAdmin &&
        loadedMember && (
          <IconButton
            icon={Pencil}
            label={t('common.edit')}
            onPress={() =>
              navigation.navigate('MemberForm', {
                clubId: club.id,
                member: loadedMember,
              })
            }
          />
        )
      }
    >
      <QueryView query={query}>
        {member => (
          <>
            <MemberCard club={club} member={member} />
            {userId !== null && (
              <ListRow
                icon={User}
                title={t('club.member.profile')}
                onPress={() => navigation.navigate('Person', { userId })}
              />
            )}
            {(isAdmin || member.id === club.memberId) && (
              <ListRow
                icon={Wallet}
                title={t('club.dues.title')}
                onPress={() => navigation.navigate('MemberDues', params)}
              />
            )}
            {isAdmin && <MemberAdministration club={club} member={member} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { gap: 12 },
  shrinking: { flexShrink: 1 },
});
