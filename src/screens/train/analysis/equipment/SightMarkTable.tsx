import { Ruler } from '../../../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SightMark } from '../../../../archery/equipment';
import {
  buildSightMarkTable,
  READING_DECIMALS,
  type ResolvedSightMark,
} from '../../../../archery/sightMarks';
import { AppText } from '../../../../components/AppText';
import { Badge } from '../../../../components/Badge';
import { Card } from '../../../../components/Card';
import { EmptyState } from '../../../../components/EmptyState';
import { SectionTitle } from '../../../../components/SectionTitle';
import { Touchable } from '../../../../components/Touchable';
import { useFormat } from '../../../../hooks/useFormat';
import { getDistanceLabel } from '../../../../i18n/archeryLabels';
import { createThemedStyles, MIN_TOUCH_SIZE } from '../../../../theme';

interface Props {
  savedMarks: SightMark[];
  onSelect(mark: ResolvedSightMark): void;
}

/** The saved marks among the estimates that they support. */
export function SightMarkTable({ savedMarks, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const styles = useStyles();
  const marks = buildSightMarkTable(savedMarks);
  if (marks.length === 0) {
    return (
      <EmptyState
        icon={Ruler}
        title={t('equipment.marks.emptyTitle')}
        message={t('equipment.marks.fewMarksHint')}
      />
    );
  }
  const hasEstimates = marks.some(mark => mark.isEstimate);

  return (
    <>
      <SectionTitle title={t('equipment.marks.title')} />
      <Card style={styles.table}>
        {marks.map((mark, index) => {
          const distance = getDistanceLabel(t, mark);
          const reading = formatNumber(mark.reading, READING_DECIMALS);
          const kind = mark.isEstimate ? 'estimated' : 'saved';
          const textProps = mark.isEstimate
            ? ({ variant: 'body', tone: 'muted' } as const)
            : ({ variant: 'heading' } as const);
          return (
            <Touchable
              key={`${mark.distance} ${mark.unit}`}
              aria-label={t(`equipment.marks.${kind}`, { distance, reading })}
              onPress={() => onSelect(mark)}
              style={[styles.row, index > 0 && styles.dividedRow]}
            >
              <AppText {...textProps} style={styles.distance}>
                {distance}
              </AppText>
              {mark.isEstimate && (
                <Badge label={t('equipment.marks.estimate')} />
              )}
              <AppText {...textProps} style={styles.reading}>
                {reading}
              </AppText>
            </Touchable>
          );
        })}
      </Card>
      <AppText variant="caption" tone="muted">
        {t(
          hasEstimates
            ? 'equipment.marks.estimateHint'
            : 'equipment.marks.fewMarksHint',
        )}
      </AppText>
    </>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    table: { gap: 0, paddingVertical: 2 },
    row: {
      minHeight: MIN_TOUCH_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
    },
    dividedRow: { borderTopWidth: 1, borderColor: colors.divider },
    distance: { flex: 1 },
    reading: { minWidth: 56, textAlign: 'right' },
  }),
);
