import { useNavigation } from '@react-navigation/native';
import {
  ArrowLeftRight,
  LogIn,
  LogOut,
  Pencil,
  Plus,
  Trash2,
  UserPlus,
} from '../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '../../components/ActionMenu';
import { IconButton } from '../../components/IconButton';
import type { Club } from '../../contract/clubs';
import { useLeaveClub } from '../../hooks/club/useLeaveClub';
import { usePreference } from '../../hooks/useAppStores';

interface Props {
  club: Club;
  otherClubs: Club[];
}

export function ClubMenu({ club, otherClubs }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [, selectClub] = usePreference('selectedClubId');
  const { confirmLeaving, confirmDeletion } = useLeaveClub(club);
  const params = { clubId: club.id };
  const isAdmin = club.role === 'admin';

  return (
    <>
      {isAdmin && (
        <IconButton
          icon={UserPlus}
          label={t('club.invite.title')}
          onPress={() => navigation.navigate('ClubInvitation', params)}
        />
      )}
      <ActionMenu
        title={club.name}
        actions={[
          ...otherClubs.map(({ id, name }) => ({
            icon: ArrowLeftRight,
            label: t('club.home.switchTo', { club: name }),
            onPress: () => selectClub(id),
          })),
          isAdmin && {
            icon: Pencil,
            label: t('club.form.editTitle'),
            onPress: () => navigation.navigate('EditClub', params),
          },
          {
            icon: LogIn,
            label: t('club.home.joinAnother'),
            onPress: () => navigation.navigate('JoinClub'),
          },
          {
            icon: Plus,
            label: t('club.form.createTitle'),
            onPress: () => navigation.navigate('NewClub'),
          },
          {
            icon: LogOut,
            label: t('club.home.leave'),
            isDestructive: true,
            onPress: confirmLeaving,
          },
          club.isOwner && {
            icon: Trash2,
            label: t('club.home.delete'),
            isDestructive: true,
            onPress: confirmDeletion,
          },
        ]}
      />
    </>
  );
}
