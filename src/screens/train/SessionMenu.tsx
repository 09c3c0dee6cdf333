import { useNavigation } from '@react-navigation/native';
import { Printer, Share2, Trash2 } from '../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Session } from '../../archery/session';
import { ActionMenu } from '../../components/ActionMenu';
import { IconButton } from '../../components/IconButton';
import { useDeleteSession } from '../../hooks/train/useDeleteSession';
import { getSessionTitle } from '../../i18n/archeryLabels';

/** The header actions of a finished session. */
export function SessionMenu({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestDeletion = useDeleteSession(session.id);
  return (
    <>
      <IconButton
        icon={Share2}
        label={t('cards.title')}
        onPress={() =>
          navigation.navigate('ShareCard', { sessionId: session.id })
        }
      />
      <ActionMenu
        title={getSessionTitle(t, session)}
        actions={[
          session.declaredScore === null && {
            icon: Printer,
            label: t('transfer.sheet.title'),
            onPress: () =>
              navigation.navigate('ScoreSheet', { sessionId: session.id }),
          },
          {
            icon: Trash2,
            label: t('train.session.delete'),
            isDestructive: true,
            onPress: requestDeletion,
          },
        ]}
      />
    </>
  );
}
