import { useNavigation } from '@react-navigation/native';
import { Plus, Tally5, Timer } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FREE_SESSIONS_PER_MONTH } from '../../archery/freeTier';
import { useTodayArrowCount } from '../../hooks/useCounter';
import { useFreeSessionsLeft } from '../../hooks/useFreeSessionsLeft';
import { useShootSec } from '../../hooks/useTimer';
import { TrainTile } from './TrainTile';

export function TrainTiles(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shootSec = useShootSec();
  const todayArrowCount = useTodayArrowCount();
  const sessionsLeft = useFreeSessionsLeft();
  return (
    <View style={styles.tiles}>
      <TrainTile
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
      <TrainTile
        icon={Timer}
        title={t('train.timer')}
        subtitle={t('timer.seconds', { value: shootSec })}
        onPress={() => navigation.navigate('Timer')}
      />
      <TrainTile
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
