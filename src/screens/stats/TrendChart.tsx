import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PeriodStatistics } from '../../archery/periodStatistics';
import { AppText } from '../../components/AppText';
import { LineChart } from '../../components/charts/LineChart';
import { Figure } from '../../components/Figure';
import { Row } from '../../components/Row';
import { TitleBlock } from '../../components/TitleBlock';
import type { StatisticsReport } from '../../hooks/stats/statisticsReport';
import { useFormat } from '../../hooks/useFormat';
import { PERIOD_FORMATS } from './periodFormats';

interface Props {
  title: string;
  hint: string;
  report: StatisticsReport;
  getValue(statistics: PeriodStatistics): number | null;
  fractionDigits: number;
  isLowerBetter?: boolean;
}

/** One figure over the report's periods, with its mean. Empty if no period has the figure. */
export function TrendChart({
  title,
  hint,
  report,
  getValue,
  fractionDigits,
  isLowerBetter,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormat();
  const points = report.series.flatMap(statistics => {
    const { period } = statistics;
    const value = getValue(statistics);
    return value === null
      ? []
      : { period, x: parseISO(period).getTime(), y: value };
  });
  const first = points.at(0);
  const last = points.at(-1);
  const mean = getValue(report.totals);
  if (!first || !last || mean === null) {
    return null;
  }
  const firstDate = formatDate(first.period, PERIOD_FORMATS[report.resolution]);
  const lastDate = formatDate(last.period, PERIOD_FORMATS[report.resolution]);

  return (
    <>
      <Row>
        <TitleBlock isHeading title={title} subtitle={hint} />
        <Figure
          label={t('archery.average')}
          value={formatNumber(mean, fractionDigits)}
          alignment="flex-end"
        />
      </Row>
      {points.length === 1 ? (
        <AppText variant="caption" tone="muted">
          {t('stats.noTrend')}
        </AppText>
      ) : (
        <LineChart
          points={points}
          fractionDigits={fractionDigits}
          startLabel={firstDate}
          endLabel={lastDate}
          isInverted={isLowerBetter}
          accessibilityLabel={t('stats.trendSummary', {
            title,
            firstDate,
            firstValue: formatNumber(first.y, fractionDigits),
            lastDate,
            lastValue: formatNumber(last.y, fractionDigits),
          })}
        />
      )}
    </>
  );
}
