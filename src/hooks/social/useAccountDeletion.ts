import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { deleteAccount } from '../../contract/accountDeletion';
import { useAccount } from '../useAccount';
import { useAppStores } from '../useAppStores';
import { useConfirmation } from '../useConfirmation';
import { useToast } from '../useToast';

interface AccountDeletion {
  isDeleting: boolean;
  requestDeletion(): Promise<void>;
}

export function useAccountDeletion(): AccountDeletion {
  const { t } = useTranslation();
  const { auth } = useAppStores();
  const { api, drafts } = useAccount();
  const requestConfirmation = useConfirmation();
  const { showError } = useToast();

  const deletion = useMutation({
    async mutationFn() {
      await api.call(deleteAccount, {});
      await Promise.all([
        auth.getState().eraseLocalAccount(),
        drafts.removeAllDrafts(),
      ]);
    },
    onError: error => showError(error),
  });

  return {
    isDeleting: deletion.isPending,
    async requestDeletion() {
      const isConfirmed = await requestConfirmation({
        title: t('profile.deletion.confirmTitle'),
        message: t('profile.deletion.confirmMessage'),
        confirmLabel: t('common.delete'),
      });
      if (isConfirmed) {
        deletion.mutate();
      }
    },
  };
}
