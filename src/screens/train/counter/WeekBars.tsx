import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sumBy } from '../../../archery/arithmetic';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { BarChart } from '../../../components/charts/BarChart';
import { Row } from '../../../components/Row';
import type { CounterDay } from '../../../contract/counter';
import { useFormat } from '../../../hooks/useFormat';
import { joinDetails } from '../../../i18n/archeryLabels';

const CHART_HEIGHT = 132;

export const WeekBars = memo(function WeekBars({
  week,
}: {
  week: CounterDay[];
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatRelativeDay } = useFormat();

  function describeDay({ date, arrowCount }: CounterDay): string {
    return joinDetails(
      formatRelativeDay(date),
      t('archery.arrowCount', { count: arrowCount }),
    );
  }

  return (
    <Card>
      <Row>
        <AppText role="heading" variant="label" style={styles.title}>
          {t('counter.week')}
        </AppText>
        <AppText tone="muted">
          {t('archery.arrowCount', {
            count: sumBy(week, day => day.arrowCount),
          })}
        </AppText>
      </Row>
      <BarChart
        height={CHART_HEIGHT}
        accessibilityLabel={week.map(describeDay).join(', ')}
        bars={week.map(({ date, arrowCount }) => ({
          value: arrowCount,
          label: formatDate(date, { weekday: 'short' }),
        }))}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  title: { flex: 1 },
});
