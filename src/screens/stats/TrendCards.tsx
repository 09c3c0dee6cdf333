import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { roundByCode } from '../../archery/rounds';
import type { BowType } from '../../archery/session';
import {
  getArrowAverage,
  getMeanHandicap,
  getMeanRadiusCm,
  getMeanScore,
} from '../../archery/trends';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SelectField } from '../../components/SelectField';
import type { StatisticsReport } from '../../hooks/stats/statisticsReport';
import { getTargetLabel } from '../../i18n/archeryLabels';
import { TrendChart } from './TrendChart';

interface Props {
  report: StatisticsReport;
  bowType: BowType;
}

export function HandicapCard({ report, bowType }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (getMeanHandicap(report.totals, bowType) === null) {
    return null;
  }
  return (
    <Card>
      <TrendChart
        title={t('stats.handicap')}
        hint={t('stats.handicapHint')}
        report={report}
        getValue={statistics => getMeanHandicap(statistics, bowType)}
        fractionDigits={0}
        isLowerBetter
      />
    </Card>
  );
}

export function ScoreCard({ report, bowType }: Props): ReactElement | null {
  const { t } = useTranslation();
  const [chosenKey, setChosenKey] = useState<string>();
  const rounds = Object.entries(report.totals.rounds)
    .map(([key, round]) => ({ key, ...round }))
    .filter(round => round.bowType === bowType)
    .sort((first, second) => second.sessionCount - first.sessionCount);
  const selected = rounds.find(({ key }) => key === chosenKey) ?? rounds[0];
  if (!selected) {
    return null;
  }
  return (
    <Card>
      <SelectField
        label={t('archery.round')}
        options={rounds.map(({ key, roundCode }) => ({
          value: key,
          label: roundByCode(roundCode).name,
        }))}
        value={selected.key}
        onChange={key => setChosenKey(key)}
      />
      <TrendChart
        title={t('stats.score')}
        hint={t('stats.scoreHint', { best: selected.best.total })}
        report={report}
        getValue={statistics => getMeanScore(statistics, selected.key)}
        fractionDigits={0}
      />
    </Card>
  );
}

export function TargetCard({ report, bowType }: Props): ReactElement | null {
  const { t } = useTranslation();
  const [chosenKey, setChosenKey] = useState<string>();
  const targets = Object.entries(report.totals.targets)
    .map(([key, target]) => ({ key, ...target }))
    .filter(target => target.bowType === bowType)
    .sort((first, second) => second.arrowCount - first.arrowCount);
  const selected = targets.find(({ key }) => key === chosenKey) ?? targets[0];
  if (!selected) {
    return null;
  }
  return (
    <Card>
      <SelectField
        label={t('stats.target')}
        options={targets.map(target => ({
          value: target.key,
          label: getTargetLabel(t, target),
          description: t('archery.arrowCount', { count: target.arrowCount }),
        }))}
        value={selected.key}
        onChange={key => setChosenKey(key)}
      />
      <TrendChart
        title={t('stats.arrowAverage')}
        hint={t('archery.arrowCount', { count: selected.arrowCount })}
        report={report}
        getValue={statistics => getArrowAverage(statistics, selected.key)}
        fractionDigits={2}
      />
      <TrendChart
        title={t('stats.groupSize')}
        hint={t('stats.groupSizeHint')}
        report={report}
        getValue={statistics => getMeanRadiusCm(statistics, selected.key)}
        fractionDigits={1}
        isLowerBetter
      />
      {selected.groupedArrowCount === 0 && (
        <AppText variant="caption" tone="muted">
          {t('stats.noGroups')}
        </AppText>
      )}
    </Card>
  );
}
