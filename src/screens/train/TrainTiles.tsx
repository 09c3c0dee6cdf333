import { useNavigation } from '@react-navigation/native';
import { Plus, Tally5, Timer } from '../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FREE_SESSIONS_PER_MONTH } from '../../archery/freeTier';
import { useTodayArrowCount } from '../../hooks/train/useCounter';
import { useFreeSessionsLeft } from '../../hooks/pro/useFreeSessionsLeft';
import { useShootSec } from '../../hooks/train/useTimer';
import { Tile } from '../../components/Tile';

export function TrainTiles(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shootSec = useShootSec();
  const todayArrowCount = useTodayArrowCount();
  const sessionsLeft = useFreeSessionsLeft();
  return (
    <View style={styles.tiles}>
      <Tile
        icon={Plus}
        title={t('train.newSession')}
        subtitle={
          typeof sessionsLeft === 'number'
            ? t('pro.sessionsLeft', {
                remaining: sessionsLeft,
                limit: FREE_SESSIONS_PER_MONTH,
              })
            : sessionsLeft && t('pro.unlimited')
        }
        onPress={() => navigation.navigate('NewSession')}
      />
      <Tile
        icon={Timer}
        title={t('train.timer')}
        subtitle={t('timer.seconds', { value: shootSec })}
        onPress={() => navigation.navigate('Timer')}
      />
      <Tile
        icon={Tally5}
        title={t('train.counter')}
        subtitle={t('counter.todayShort', { total: todayArrowCount })}
        onPress={() => navigation.navigate('Counter')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: 8 },
});
