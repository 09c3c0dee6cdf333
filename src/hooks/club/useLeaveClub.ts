import { useTranslation } from 'react-i18next';
import { leaveClub } from '../../contract/clubJoining';
import { deleteClub, type Club } from '../../contract/clubs';
import { useUser } from '../useAccount';
import { useToast } from '../useToast';
import { useConfirmedMutation } from '../useConfirmedMutation';

export function useLeaveClub(club: Club): {
  confirmLeaving(): void;
  confirmDeletion(): void;
} {
  const { t } = useTranslation();
  const { showToast } = useToast();
  // Both can clear the user's verified badge.
  const { refreshUser } = useUser();
  const requestLeaving = useConfirmedMutation(leaveClub, refreshUser);
  const requestDeletion = useConfirmedMutation(deleteClub, refreshUser);
  const params = { clubId: club.id };

  return {
    confirmLeaving: () =>
      club.isOwner
        ? showToast(t('club.errors.ownerMustStay'))
        : requestLeaving(
            { params },
            {
              title: t('club.home.leaveTitle', { club: club.name }),
              message: t('club.home.leaveMessage'),
              confirmLabel: t('club.home.leave'),
            },
          ),
    confirmDeletion: () =>
      requestDeletion(
        { params },
        {
          title: t('club.deleteTitle', { name: club.name }),
          message: t('club.home.deleteMessage'),
          confirmLabel: t('common.delete'),
        },
      ),
  };
}
