import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  computeDistribution,
  getMaxSubtotal,
} from '../../../../archery/scoreBreakdown';
import { buildScoreSheet, type SheetRow } from '../../../../archery/scoreSheet';
import type { Session } from '../../../../archery/session';
import { AppText } from '../../../../components/AppText';
import { BarChart } from '../../../../components/charts/BarChart';
import { getTargetLabel, translateLabel } from '../../../../i18n/archeryLabels';
import { PAINTS } from '../../../../theme';

const MAX_END_CHART_COUNT = 4;
const CHART_HEIGHT = 116;

function EndChart({
  rows,
  height,
}: {
  rows: SheetRow[];
  height?: number;
}): ReactElement {
  const { t } = useTranslation();
  const scoringRows = rows.filter(row => row.endNumber !== null);
  const scores = scoringRows.map(row => row.subtotal).join(', ');
  return (
    <BarChart
      accessibilityLabel={t('analysis.ends.chart', { scores })}
      bars={scoringRows.map(row => ({
        value: row.subtotal,
        label: String(row.endNumber),
      }))}
      maxValue={Math.max(...scoringRows.map(getMaxSubtotal))}
      height={height}
    />
  );
}

/** A chart for each distance of a target round; otherwise one for the session. */
export function EndCharts({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const sections = buildScoreSheet(session).filter(
    section => section.totals.arrowCount > 0,
  );
  if (sections.length === 1 || sections.length > MAX_END_CHART_COUNT) {
    return (
      <EndChart
        rows={sections.flatMap(section => section.rows)}
        height={CHART_HEIGHT}
      />
    );
  }
  return (
    <>
      {sections.map(({ stage, rows }, index) => (
        <View key={index}>
          <AppText variant="caption">
            {stage && getTargetLabel(t, stage)}
          </AppText>
          <EndChart rows={rows} />
        </View>
      ))}
    </>
  );
}

export function DistributionChart({
  session,
}: {
  session: Session;
}): ReactElement {
  const { t } = useTranslation();
  const bars = computeDistribution(session).map(({ key, count }) => ({
    value: count,
    label: translateLabel(t, key),
    color: PAINTS[key.color].fill,
  }));
  const counts = bars.map(bar => `${bar.label}: ${bar.value}`).join(', ');
  return (
    <BarChart
      accessibilityLabel={t('analysis.distribution.chart', { counts })}
      bars={bars}
      height={CHART_HEIGHT}
    />
  );
}
