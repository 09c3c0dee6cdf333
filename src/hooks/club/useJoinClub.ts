import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  acceptInvitation,
  invitationSchema,
  previewInvitation,
  requestToJoin,
} from '../../contract/clubJoining';
import type { PublicClub } from '../../contract/clubs';
import { useAccount } from '../useAccount';
import { useErrorText } from '../useErrorText';
import { useSchemaForm } from '../useSchemaForm';
import { useConfirmedMutation } from '../useConfirmedMutation';
import { useOpenClub } from './useOpenClub';

interface JoinFlow {
  form: UseFormReturn<{ code: string }>;
  submitCode(): void;
  sendRequest(club: PublicClub): void;
}

/** Both ways of joining first say what the club will see. */
export function useJoinClub(): JoinFlow {
  const { t } = useTranslation();
  const { api } = useAccount();
  const getErrorText = useErrorText();
  const openClub = useOpenClub();
  const form = useSchemaForm(invitationSchema, { code: '' });
  const confirmJoining = useConfirmedMutation(acceptInvitation, ({ clubId }) =>
    openClub(clubId),
  );
  const confirmRequest = useConfirmedMutation(requestToJoin);

  const submitCode = form.handleSubmit(async body => {
    try {
      const { club, memberName } = await api.call(previewInvitation, { body });
      await confirmJoining(
        { body },
        {
          title:
            memberName === null
              ? t('club.join.confirmTitle', { club: club.name })
              : t('club.join.confirmLinkTitle', {
                  club: club.name,
                  name: memberName,
                }),
          message: t('club.join.consent'),
          confirmLabel: t('club.join.join'),
          isDestructive: false,
        },
      );
    } catch (error) {
      form.setError('code', { message: getErrorText(error) });
    }
  });

  return {
    form,
    submitCode,
    sendRequest: club =>
      confirmRequest(
        { params: { clubId: club.id } },
        {
          title: t('club.join.requestTitle', { club: club.name }),
          message: t('club.join.consent'),
          confirmLabel: t('club.join.request'),
          isDestructive: false,
        },
      ),
  };
}
