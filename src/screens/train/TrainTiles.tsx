import { useNavigation } from '@react-navigation/native';
import { Plus, Tally5, Timer } from '../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FREE_SESSIONS_PER_MONTH } from '../../archery/freeTier';
import { Columns } from '../../components/Row';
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

  function getAllowanceLabel(): string {
    if (sessionsLeft === undefined) {
      return '';
    }
    return sessionsLeft === 'unlimited'
      ? t('pro.unlimited')
      : t('pro.sessionsLeft', {
          remaining: sessionsLeft,
          limit: FREE_SESSIONS_PER_MONTH,
        });
  }

  return (
    <Columns>
      <Tile
        icon={Plus}
        title={t('train.newSession')}
        subtitle={getAllowanceLabel()}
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
    </Columns>
  );
}
