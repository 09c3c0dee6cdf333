import { useTranslation } from 'react-i18next';
import { useAppStores } from '../useAppStores';
import { useConfirmation } from '../useConfirmation';
import { useSyncCounts } from './useSyncCounts';

/** Returns the function that asks and then signs out. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const { auth } = useAppStores();
  const { unsyncedCount } = useSyncCounts();
  const requestConfirmation = useConfirmation();

  return async () => {
    const isConfirmed = await requestConfirmation({
      title: t('account.signOutTitle'),
      message:
        unsyncedCount > 0
          ? t('account.signOutUnsynced', { count: unsyncedCount })
          : t('account.signOutSynced'),
      confirmLabel: t('account.signOut'),
    });
    if (isConfirmed) {
      await auth.getState().signOut();
    }
  };
}
