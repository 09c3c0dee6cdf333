import { useNavigation } from '@react-navigation/native';
import { Pencil, Trash2 } from '../../../icons';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '../../../components/ActionMenu';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { deleteTeam } from '../../../contract/clubs';
import { useConfirmedMutation } from '../../../hooks/useConfirmedMutation';
import { getTeamName } from '../TeamPickers';
import type { ClubScreenProps } from '../withClub';
import { MemberList } from './MemberList';
import { TeamMembersSheet } from './TeamMembersSheet';
import { TeamNameSheet } from './TeamNameSheet';

export function TeamScreen({
  club,
  params,
}: ClubScreenProps<{ teamId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'name' | 'members' | null>(null);
  const requestDeletion = useConfirmedMutation(deleteTeam, () =>
    navigation.goBack(),
  );
  const { teamId } = params;
  const name = getTeamName(club, teamId) ?? t('club.fields.teamName');
  const isAdmin = club.role === 'admin';

  function confirmDeletion(): Promise<void> {
    return requestDeletion(
      { params },
      {
        title: t('club.deleteTitle', { name }),
        message: t('club.teams.deleteMessage'),
        confirmLabel: t('common.delete'),
      },
    );
  }

  return (
    <Screen
      title={name}
      subtitle={club.name}
      isScrollable={false}
      actions={
        isAdmin && (
          <ActionMenu
            title={name}
            actions={[
              {
                icon: Pencil,
                label: t('club.teams.rename'),
                onPress: () => setOpenSheet('name'),
              },
              {
                icon: Trash2,
                label: t('club.teams.delete'),
                isDestructive: true,
                onPress: confirmDeletion,
              },
            ]}
          />
        )
      }
      footer={
        isAdmin && (
          <Button
            label={t('club.teams.chooseMembers')}
            onPress={() => setOpenSheet('members')}
          />
        )
      }
    >
      <MemberList club={club} teamId={teamId} />
      {openSheet === 'name' && (
        <TeamNameSheet
          clubId={club.id}
          team={{ id: teamId, name }}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'members' && (
        <TeamMembersSheet
          club={club}
          teamId={teamId}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Screen>
  );
}
