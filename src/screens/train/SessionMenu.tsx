import { useNavigation } from '@react-navigation/native';
import { BowArrow, Printer, Share2, Trash2 } from '../../icons';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BOW_TYPES, type BowType, type Session } from '../../archery/session';
import { ActionMenu } from '../../components/ActionMenu';
import { IconButton } from '../../components/IconButton';
import { PickerSheet } from '../../components/PickerSheet';
import { useAccount } from '../../hooks/useAccount';
import { useDeleteSession } from '../../hooks/train/useDeleteSession';
import { getSessionTitle } from '../../i18n/archeryLabels';

/** The header actions of a finished session. */
export function SessionMenu({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestDeletion = useDeleteSession(session.id);
  const { sessions } = useAccount();
  const [isChoosingBow, setIsChoosingBow] = useState(false);

  function changeBow(bowType: BowType): void {
    // A set-up belongs to one bow type.
    sessions.editSession(session.id, current =>
      current.bowType === bowType
        ? current
        : { ...current, bowType, bowSetupId: null },
    );
  }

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
          session.origin !== 'competition' && {
            icon: BowArrow,
            label: t('train.session.changeBow'),
            onPress: () => setIsChoosingBow(true),
          },
          {
            icon: Trash2,
            label: t('train.session.delete'),
            isDestructive: true,
            onPress: requestDeletion,
          },
        ]}
      />
      {isChoosingBow && (
        <PickerSheet
          title={t('common.bow')}
          options={BOW_TYPES.map(value => ({
            value,
            label: t(`common.bows.${value}`),
          }))}
          value={session.bowType}
          onSelect={changeBow}
          onClose={() => setIsChoosingBow(false)}
        />
      )}
    </>
  );
}
