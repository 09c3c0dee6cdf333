import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { LocalDatabase } from '../sync/localDatabase';
import { SCREEN_PADDING } from '../theme';
import { Banner } from './Banner';

interface Props {
  database: LocalDatabase;
}

/** Shown while changes exist only in memory because the storage refused them. */
export function StorageBanner({ database }: Props): ReactElement | null {
  const { t } = useTranslation();
  const hasWriteError = useStore(database.status, state => state.hasWriteError);
  if (!hasWriteError) {
    return null;
  }
  return (
    <View style={styles.container}>
      <Banner
        tone="error"
        message={t('sync.storageFull')}
        action={{ label: t('common.retry'), onPress: () => database.flush() }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SCREEN_PADDING, paddingBottom: 10 },
});
