import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { BarChart } from '../../components/charts/BarChart';
import { Figure } from '../../components/Figure';
import { Row } from '../../components/Row';
import { TitleBlock } from '../../components/TitleBlock';
import type { Volume } from '../../hooks/stats/volume';
import { useFormat } from '../../hooks/useFormat';
import { useTheme } from '../../theme';
import { PERIOD_FORMATS } from './periodFormats';

function LegendItem({
  color,
  label,
}: {
  color: string;
  label: string;
}): ReactElement {
  return (
    <Row>
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <AppText variant="caption">{label}</AppText>
    </Row>
  );
}

export function VolumeCard({ volume }: { volume: Volume }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate, formatNumber } = useFormat();
  const hint = t(`stats.volume.${volume.binSize}`);
  const bars = volume.bins.map(({ firstDate, scoredCount, counterCount }) => ({
    label: formatDate(firstDate, PERIOD_FORMATS[volume.binSize]),
    value: scoredCount + counterCount,
    secondaryValue: counterCount,
  }));
  const barDescriptions = bars
    .filter(bar => bar.value > 0)
    .map(bar => `${bar.label}: ${bar.value}`);

  return (
    <Card>
      <Row>
        <TitleBlock isHeading title={t('stats.volume.title')} subtitle={hint} />
        <Figure
          label={t('stats.volume.highest')}
          value={formatNumber(Math.max(...bars.map(bar => bar.value)))}
          alignment="flex-end"
        />
      </Row>
      <BarChart
        bars={bars}
        height={130}
        accessibilityLabel={[hint, ...barDescriptions].join(', ')}
      />
      <Row style={styles.legend}>
        <LegendItem
          color={colors.action}
          label={t('stats.volume.scored', { total: volume.scoredCount })}
        />
        <LegendItem
          color={colors.muted}
          label={t('stats.volume.counted', { total: volume.counterCount })}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: { flexWrap: 'wrap', columnGap: 20 },
  swatch: { width: 10, height: 10, borderRadius: 2 },
});
