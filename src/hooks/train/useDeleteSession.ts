import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../useAccount';
import { useConfirmation } from '../useConfirmation';

/** Returns the function that asks, deletes the session and leaves its screen. */
export function useDeleteSession(sessionId: string): () => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sessions } = useAccount();
  const requestConfirmation = useConfirmation();

  return async () => {
    const isConfirmed = await requestConfirmation({
      title: t('train.session.deleteTitle'),
      message: t('train.session.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) {
      navigation.goBack();
      sessions.deleteSession(sessionId);
    }
  };
}
