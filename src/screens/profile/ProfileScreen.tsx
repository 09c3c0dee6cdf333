import { useNavigation } from '@react-navigation/native';
import { Settings } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useUser } from '../../hooks/useAccount';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useUser();
  return (
    <Screen
      title={t('common.tabs.Profile')}
      actions={
        <IconButton
          icon={Settings}
          label={t('account.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <ListRow
        title={user.displayName}
        subtitle={t(`common.roles.${user.role}`)}
        leading={<Avatar name={user.displayName} />}
      />
    </Screen>
  );
}
