import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { faceByCode } from '../../archery/faces';
import { buildScoreSheet, type SheetRow } from '../../archery/scoreSheet';
import { getScoreKey } from '../../archery/scoring';
import type { Session } from '../../archery/session';
import { getTargetLabel, translateLabel } from '../../i18n/archeryLabels';
import { createThemedStyles } from '../../theme';
import { AppText } from '../AppText';
import { ScoreDisc } from './ScoreDisc';

function areRowsEqual(previous: SheetRow, next: SheetRow): boolean {
  return (
    previous.end === next.end &&
    previous.stage === next.stage &&
    previous.runningTotal === next.runningTotal
  );
}

const EndRow = memo(function EndRow({
  endNumber,
  stage,
  sortedScores,
  subtotal,
  runningTotal,
}: SheetRow): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const scoreKeys = sortedScores.map(score =>
    getScoreKey(faceByCode(stage.faceCode), score),
  );
  const accessibilityLabel = t('archery.endSummary', {
    end:
      endNumber === null
        ? t('archery.sighters')
        : t('archery.end', { number: endNumber }),
    scores: scoreKeys.map(key => translateLabel(t, key)).join(', '),
    subtotal,
  });

  return (
    <View
      accessible
      role="group"
      aria-label={accessibilityLabel}
      style={styles.row}
    >
      <AppText variant="caption" tone="muted" style={styles.endNumber}>
        {endNumber ?? t('archery.sightersShort')}
      </AppText>
      <View style={styles.scores}>
        {scoreKeys.map((scoreKey, index) => (
          <View key={index} style={styles.score}>
            <ScoreDisc scoreKey={scoreKey} size={32} />
          </View>
        ))}
      </View>
      <AppText
        variant="label"
        tone={endNumber === null ? 'muted' : 'text'}
        style={styles.subtotal}
      >
        {subtotal}
      </AppText>
      <AppText variant="caption" tone="muted" style={styles.runningTotal}>
        {runningTotal}
      </AppText>
    </View>
  );
}, areRowsEqual);

/** Each end highest first, with subtotals, running totals and, for several distances, their totals. */
export function ScoreSheet({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View>
      {buildScoreSheet(session).map(({ stage, rows, totals }, sectionIndex) => (
        <View key={sectionIndex}>
          {rows.map(row => (
            <View key={row.endIndex}>
              {stage === null && (
                <AppText variant="caption" tone="muted">
                  {getTargetLabel(t, row.stage)}
                </AppText>
              )}
              <EndRow {...row} />
            </View>
          ))}
          {stage && session.stages.length > 1 && (
            <View
              testID="distance-total"
              style={[styles.row, styles.distanceTotal]}
            >
              <AppText
                variant="caption"
                tone="muted"
                style={styles.distanceLabel}
              >
                {getTargetLabel(t, stage)}
              </AppText>
              <AppText variant="heading">{totals.total}</AppText>
            </View>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 2 },
    endNumber: { minWidth: 20 },
    scores: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
    score: { width: '16.6%', paddingRight: 2, paddingVertical: 3 },
    subtotal: { minWidth: 28, textAlign: 'right' },
    runningTotal: { minWidth: 38, textAlign: 'right' },
    distanceTotal: {
      marginTop: 4,
      marginBottom: 8,
      paddingTop: 6,
      borderTopWidth: 1,
      borderColor: colors.border,
    },
    distanceLabel: { flex: 1 },
  }),
);
