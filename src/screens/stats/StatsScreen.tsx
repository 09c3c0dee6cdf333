import { useNavigation } from '@react-navigation/native';
import { CalendarRange, ListOrdered, Share2, Trophy } from '../../icons';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Columns } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Tile } from '../../components/Tile';
import type { StatisticsPeriod } from '../../hooks/stats/statisticsPeriod';
import { useStatistics } from '../../hooks/stats/useStatistics';
import { PeriodPicker } from './PeriodPicker';
import { PeriodReport } from './PeriodReport';

export function StatsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [period, setPeriod] = useState<StatisticsPeriod>('quarter');
  const report = useStatistics(period);

  return (
    <Screen
      title={t('common.tabs.Stats')}
      actions={
        report && (
          <>
            <IconButton
              icon={Share2}
              label={t('cards.seasonCard')}
              onPress={() =>
                navigation.navigate('ShareCard', { range: report.range })
              }
            />
            <IconButton
              icon={CalendarRange}
              label={t('stats.chooseDates')}
              onPress={() => setPeriod(report.range)}
            />
          </>
        )
      }
    >
      <Columns>
        <Tile
          icon={Trophy}
          title={t('stats.bests.title')}
          onPress={() => navigation.navigate('PersonalBests')}
        />
        <Tile
          icon={ListOrdered}
          title={t('stats.rankings.title')}
          onPress={() => navigation.navigate('Rankings')}
        />
      </Columns>
      <PeriodPicker period={period} onChange={setPeriod} />
      {report ? <PeriodReport report={report} /> : <LoadingState />}
    </Screen>
  );
}
