import { ChartLine } from '../../icons';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { sumBy } from '../../archery/arithmetic';
import { listBowTypes } from '../../archery/trends';
import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/ChipGroup';
import { EmptyState } from '../../components/EmptyState';
import { FigureRow } from '../../components/FigureRow';
import type { StatisticsReport } from '../../hooks/stats/statisticsReport';
import { useUser } from '../../hooks/useAccount';
import { useFormat } from '../../hooks/useFormat';
import { HandicapCard, ScoreCard, TargetCard } from './TrendCards';
import { VolumeCard } from './VolumeCard';

interface Props {
  report: StatisticsReport;
}

function BowTrends({ report }: Props): ReactElement | null {
  const { t } = useTranslation();
  const [chosenBowType, setChosenBowType] = useState(useUser().user.bowType);
  const bowTypes = listBowTypes(report.totals);
  const bowType = bowTypes.includes(chosenBowType)
    ? chosenBowType
    : bowTypes[0];
  if (!bowType) {
    return null;
  }
  return (
    <>
      {bowTypes.length > 1 && (
        <ChipGroup
          label={t('common.bow')}
          isLabelHidden
          layout="grid"
          options={bowTypes}
          getOptionLabel={option => t(`common.bows.${option}`)}
          value={bowType}
          onChange={option => setChosenBowType(option)}
        />
      )}
      <HandicapCard report={report} bowType={bowType} />
      <ScoreCard report={report} bowType={bowType} />
      <TargetCard report={report} bowType={bowType} />
    </>
  );
}

/** Memoized, because each tap on the Counter screen renders the Stats tab beneath it again. */
export const PeriodReport = memo(function PeriodReport({
  report,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { totals, volume } = report;
  const arrowCount = volume.scoredCount + volume.counterCount;
  const roundCount = sumBy(
    Object.values(totals.rounds),
    round => round.sessionCount,
  );
  if (totals.sessionCount === 0 && arrowCount === 0) {
    return (
      <EmptyState
        icon={ChartLine}
        title={t('stats.emptyTitle')}
        message={t('stats.emptyMessage')}
      />
    );
  }
  return (
    <>
      <Card testID="period-totals">
        <FigureRow
          figures={[
            {
              label: t('stats.sessions'),
              value: formatNumber(totals.sessionCount),
            },
            { label: t('stats.arrows'), value: formatNumber(arrowCount) },
            {
              label: t('stats.completeRounds'),
              value: formatNumber(roundCount),
            },
          ]}
        />
      </Card>
      <BowTrends report={report} />
      <VolumeCard volume={volume} />
    </>
  );
});
