import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  linkMember,
  removeMember,
  setMemberVerification,
  type Member,
} from '../../contract/clubMembers';
import { transferClub, type Club } from '../../contract/clubs';
import { useApiMutation } from '../useApiMutation';
import { useConfirmedMutation } from '../useConfirmedMutation';

interface MemberActions {
  setVerification(isVerified: boolean): void;
  confirmMerge(accountMember: Member): void;
  confirmTransfer(): void;
  confirmRemoval(): void;
}

/** What an admin can do to one member. */
export function useMemberActions(
  club: Club,
  { id, name }: Member,
): MemberActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const verification = useApiMutation(setMemberVerification);
  const requestMerge = useConfirmedMutation(linkMember, () =>
    navigation.goBack(),
  );
  const requestRemoval = useConfirmedMutation(removeMember, () =>
    navigation.goBack(),
  );
  const requestTransfer = useConfirmedMutation(transferClub);
  const params = { clubId: club.id, memberId: id };

  return {
    setVerification: isVerified =>
      verification.mutate({ params, body: { isVerified } }),
    confirmMerge: accountMember =>
      requestMerge(
        { params, body: { accountMemberId: accountMember.id } },
        {
          title: t('club.member.mergeTitle', {
            name,
            accountName: accountMember.name,
          }),
          message: t('club.member.mergeMessage'),
          confirmLabel: t('club.member.mergeConfirm'),
        },
      ),
    confirmTransfer: () =>
      requestTransfer(
        { params, body: { memberId: id } },
        {
          title: t('club.member.transferTitle', { name }),
          message: t('club.member.transferMessage'),
          confirmLabel: t('club.member.transferConfirm'),
        },
      ),
    confirmRemoval: () =>
      requestRemoval(
        { params },
        {
          title: t('club.member.removeTitle', { name }),
          message: t('club.member.removeMessage'),
          confirmLabel: t('club.member.removeConfirm'),
        },
      ),
  };
}
