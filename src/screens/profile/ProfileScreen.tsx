import { useNavigation } from '@react-navigation/native';
import { Settings } from '../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { OwnProfile } from './OwnProfile';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      title={t('common.tabs.Profile')}
      isScrollable={false}
      actions={
        <IconButton
          icon={Settings}
          label={t('account.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <OwnProfile />
    </Screen>
  );
}
