import { useNavigation } from '@react-navigation/native';
import {
  ArrowDownUp,
  BowArrow,
  LogOut,
  RefreshCw,
  ShieldCheck,
  Trash2,
  UserPen,
} from '../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../components/ChipGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { useUser } from '../../hooks/useAccount';
import { usePreference } from '../../hooks/useAppStores';
import { useSignOut } from '../../hooks/account/useSignOut';
import { useSyncCounts } from '../../hooks/account/useSyncCounts';
import { APPEARANCES } from '../../stores/preferencesStore';
import { CategoryRow, ProRow } from '../stats/SettingsRows';
import { LanguageField } from './LanguageField';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useUser();
  const [appearance, setAppearance] = usePreference('appearance');
  const { unsyncedCount } = useSyncCounts();
  const requestSignOut = useSignOut();

  return (
    <Screen title={t('account.settings')}>
      <ListRow
        icon={UserPen}
        title={t('account.editProfile')}
        subtitle={user.displayName}
        onPress={() => navigation.navigate('EditProfile')}
      />
      <ListRow
        icon={BowArrow}
        title={t('equipment.title')}
        onPress={() => navigation.navigate('BowSetups')}
      />
      <CategoryRow />
      <ProRow />
      <ChipGroup
        label={t('account.appearance')}
        layout="equal"
        options={APPEARANCES}
        getOptionLabel={option => t(`account.appearances.${option}`)}
        value={appearance}
        onChange={setAppearance}
      />
      <LanguageField />
      <SectionTitle title={t('account.dataSection')} />
      <ListRow
        icon={RefreshCw}
        title={t('sync.title')}
        subtitle={
          unsyncedCount > 0
            ? t('sync.waiting', { count: unsyncedCount })
            : t('sync.upToDate')
        }
        onPress={() => navigation.navigate('Sync')}
      />
      <ListRow
        icon={ArrowDownUp}
        title={t('transfer.title')}
        subtitle={t('transfer.hint')}
        onPress={() => navigation.navigate('Transfer')}
      />
      <SectionTitle title={t('account.accountSection')} />
      <ListRow
        icon={ShieldCheck}
        title={t('profile.privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <ListRow
        icon={LogOut}
        title={t('account.signOut')}
        trailing={null}
        onPress={requestSignOut}
      />
      <ListRow
        icon={Trash2}
        title={t('profile.deletion.title')}
        isDestructive
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Screen>
  );
}
