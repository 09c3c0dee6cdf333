import { useNavigation } from '@react-navigation/native';
import { Ban, Compass, ScrollText, UserPlus } from '../../icons';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SwitchRow } from '../../components/SwitchRow';
import { useUser } from '../../hooks/useAccount';
import { useConfirmation } from '../../hooks/useConfirmation';
import { TermsSheet } from '../feed/TermsSheet';

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, editProfile } = useUser();
  const requestConfirmation = useConfirmation();
  const [areTermsOpen, setAreTermsOpen] = useState(false);

  async function changePrivacy(isPrivate: boolean): Promise<void> {
    const isConfirmed =
      isPrivate ||
      (await requestConfirmation({
        title: t('profile.privacy.openTitle'),
        message: t(
          user.isMinor
            ? 'profile.privacy.openMinorMessage'
            : 'profile.privacy.openMessage',
        ),
        confirmLabel: t('profile.privacy.openConfirm'),
      }));
    if (isConfirmed) {
      editProfile({ isPrivate });
    }
  }

  return (
    <Screen title={t('profile.privacy.title')}>
      <SwitchRow
        title={t('profile.privacy.privateAccount')}
        subtitle={t('profile.privacy.privateHint')}
        value={user.isPrivate}
        onChange={changePrivacy}
      />
      <ListRow
        icon={UserPlus}
        title={t('profile.lists.requests')}
        onPress={() =>
          navigation.navigate('Follows', { userId: user.id, list: 'requests' })
        }
      />
      {!user.isMinor && (
        <ListRow
          icon={Compass}
          title={t('profile.discover.title')}
          subtitle={t(
            user.locationGeo
              ? 'profile.discover.listed'
              : 'profile.discover.unlisted',
          )}
          onPress={() => navigation.navigate('Discover')}
        />
      )}
      <ListRow
        icon={Ban}
        title={t('profile.block.listTitle')}
        onPress={() => navigation.navigate('BlockedPeople')}
      />
      <ListRow
        icon={ScrollText}
        title={t('feed.terms.title')}
        onPress={() => setAreTermsOpen(true)}
      />
      {areTermsOpen && <TermsSheet onClose={() => setAreTermsOpen(false)} />}
    </Screen>
  );
}
