import {
  BadgeCheck,
  BadgeMinus,
  Crown,
  Merge,
  Send,
  UserMinus,
} from '../../../icons';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { PickerSheet } from '../../../components/PickerSheet';
import { SectionTitle } from '../../../components/SectionTitle';
import { Sheet } from '../../../components/Sheet';
import {
  getRoster,
  inviteMember,
  VERIFIABLE_ROLES,
  type MemberRecord,
} from '../../../contract/clubMembers';
import type { Club } from '../../../contract/clubs';
import { useMemberActions } from '../../../hooks/club/useMemberActions';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { InvitationCard } from './InvitationCard';

interface Props {
  club: Club;
  member: MemberRecord;
}

/** The two ways in which a member without an account gets one. */
function AccountLinkRows({ club, member }: Props): ReactElement {
  const { t } = useTranslation();
  const { confirmMerge } = useMemberActions(club, member);
  const invitation = useApiMutation(inviteMember);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const roster = useApiQuery(
    getRoster,
    { params: { clubId: club.id } },
    { enabled: isPickerOpen },
  ).data;
  const accountMembers =
    roster?.members.filter(({ userId }) => userId !== null) ?? [];

  function selectAccountMember(memberId: string): void {
    const accountMember = accountMembers.find(({ id }) => id === memberId);
    if (accountMember) {
      confirmMerge(accountMember);
    }
  }

  return (
    <>
      <ListRow
        icon={Send}
        title={t('club.member.invite')}
        subtitle={t('club.member.inviteHint')}
        onPress={() =>
          invitation.mutate({
            params: { clubId: club.id, memberId: member.id },
          })
        }
      />
      <ListRow
        icon={Merge}
        title={t('club.member.merge')}
        subtitle={t('club.member.mergeHint')}
        onPress={() => setIsPickerOpen(true)}
      />
      {invitation.data && (
        <Sheet title={t('club.member.invite')} onClose={invitation.reset}>
          <InvitationCard
            clubName={club.name}
            code={invitation.data.code}
            description={t('club.member.codeHint', { name: member.name })}
          />
        </Sheet>
      )}
      {isPickerOpen && (
        <PickerSheet
          title={t('club.member.merge')}
          options={accountMembers.map(({ id, name, role }) => ({
            value: id,
            label: name,
            description: t(`club.roles.${role}`),
          }))}
          onSelect={selectAccountMember}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

export function MemberAdministration({
  club,
  member,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const { setVerification, confirmTransfer, confirmRemoval } = useMemberActions(
    club,
    member,
  );
  const hasAccount = member.userId !== null;
  const isVerifiable =
    club.verified && hasAccount && VERIFIABLE_ROLES.includes(member.role);
  if (member.isOwner || member.id === club.memberId) {
    return null;
  }

  return (
    <>
      <SectionTitle title={t('club.member.manage')} />
      {!hasAccount && <AccountLinkRows club={club} member={member} />}
      {isVerifiable && !member.isVerified && (
        <ListRow
          icon={BadgeCheck}
          title={t('club.member.verify')}
          subtitle={t('club.member.verifyHint')}
          trailing={null}
          onPress={() => setVerification(true)}
        />
      )}
      {member.isVerified && (
        <ListRow
          icon={BadgeMinus}
          title={t('club.member.unverify')}
          trailing={null}
          onPress={() => setVerification(false)}
        />
      )}
      {club.isOwner && hasAccount && (
        <ListRow
          icon={Crown}
          title={t('club.member.transfer')}
          trailing={null}
          onPress={confirmTransfer}
        />
      )}
      <ListRow
        icon={UserMinus}
        title={t('club.member.remove')}
        isDestructive
        trailing={null}
        onPress={confirmRemoval}
      />
    </>
  );
}
