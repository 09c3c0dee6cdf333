import { Inbox } from '../../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { PagedList } from '../../../components/PagedList';
import { RequestButtons } from '../../../components/RequestButtons';
import { Screen } from '../../../components/Screen';
import { SectionTitle } from '../../../components/SectionTitle';
import {
  answerJoinRequest,
  listJoinRequests,
  renewInvitationCode,
} from '../../../contract/clubJoining';
import { useConfirmedMutation } from '../../../hooks/useConfirmedMutation';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { usePagedQuery } from '../../../hooks/useApiQuery';
import { useFormat } from '../../../hooks/useFormat';
import type { ClubScreenProps } from '../withClub';
import { InvitationCard } from './InvitationCard';

export function InvitationScreen({
  club,
  params,
}: ClubScreenProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormat();
  const query = usePagedQuery(listJoinRequests, { params, query: {} });
  const answer = useApiMutation(answerJoinRequest);
  const requestRenewal = useConfirmedMutation(renewInvitationCode);

  function confirmRenewal(): Promise<void> {
    return requestRenewal(
      { params },
      {
        title: t('club.invite.renewTitle'),
        message: t('club.invite.renewMessage'),
        confirmLabel: t('club.invite.renew'),
      },
    );
  }

  function answerRequest(userId: string, isApproved: boolean): void {
    answer.mutate({ params: { ...params, userId }, body: { isApproved } });
  }

  return (
    <Screen
      title={t('club.invite.title')}
      subtitle={club.name}
      isScrollable={false}
    >
      <PagedList
        query={query}
        keyExtractor={request => request.userId}
        header={
          <>
            {club.invitationCode !== null && (
              <InvitationCard
                clubName={club.name}
                code={club.invitationCode}
                description={t('club.invite.codeHint')}
              >
                <Button
                  variant="plain"
                  label={t('club.invite.renew')}
                  onPress={confirmRenewal}
                />
              </InvitationCard>
            )}
            <SectionTitle title={t('club.invite.requests')} />
          </>
        }
        emptyState={
          <EmptyState icon={Inbox} title={t('club.invite.noRequests')} />
        }
        renderItem={({ item: { userId, name, createdAt } }) => (
          <ListRow
            title={name}
            subtitle={formatRelativeDay(createdAt)}
            leading={<Avatar name={name} />}
            trailing={
              <RequestButtons
                declineLabel={t('club.invite.decline', { name })}
                approveLabel={t('club.invite.approve', { name })}
                disabled={answer.isPending}
                onAnswer={isApproved => answerRequest(userId, isApproved)}
              />
            }
          />
        )}
      />
    </Screen>
  );
}
