import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getCardCounts } from '../../archery/cardCounts';
import type { Session } from '../../archery/session';
import { computeTotals } from '../../archery/totals';
import { useFormat } from '../../hooks/useFormat';
import { getCountLabel } from '../../i18n/archeryLabels';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { UNKNOWN_VALUE } from '../Figure';
import { useScreenSize } from '../useScreenSize';

const MAX_FONT_SCALE = 1.2;

function Statistic({
  testID,
  label,
  value,
}: {
  testID: string;
  label: string;
  value: string | number | null;
}): ReactElement {
  return (
    <View accessible style={styles.statistic}>
      <AppText
        testID={testID}
        variant="figure"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {value ?? UNKNOWN_VALUE}
      </AppText>
      <AppText
        variant="caption"
        tone="muted"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {label}
      </AppText>
    </View>
  );
}

/** The total, the counts that the round's card shows, and the arrow average. */
export function TotalsBar({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { isShort } = useScreenSize();
  const totals = computeTotals(session);
  const [firstStage] = session.stages;
  const counts = firstStage
    ? getCardCounts(firstStage.faceCode, session.roundCode)
    : [];

  return (
    <Card style={[styles.bar, isShort && styles.shortBar]}>
      <View
        accessible
        role="group"
        aria-label={t('archery.totalOutOf', {
          total: totals.total,
          maximum: totals.maxTotal,
        })}
        style={styles.total}
      >
        <AppText
          testID="total"
          variant="display"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {totals.total}
        </AppText>
        {totals.maxTotal > 0 && (
          <AppText
            variant="caption"
            tone="muted"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            / {totals.maxTotal}
          </AppText>
        )}
      </View>
      <View style={styles.statistics}>
        {counts.map(count => (
          <Statistic
            key={count.field}
            testID={count.field}
            label={getCountLabel(t, count, counts)}
            value={totals[count.field]}
          />
        ))}
        <Statistic
          testID="average"
          label={t('archery.average')}
          value={
            totals.average === null ? null : formatNumber(totals.average, 2)
          }
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 10,
  },
  shortBar: { paddingVertical: 3 },
  total: {
    flex: 2,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 4,
  },
  statistics: {
    minWidth: '56%',
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: 8,
  },
  statistic: { alignItems: 'center' },
});
