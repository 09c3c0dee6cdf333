import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { scoreEnd } from '../../archery/endScore';
import { faceByCode } from '../../archery/faces';
import { getScoreKey } from '../../archery/scoring';
import type { End, Stage } from '../../archery/session';
import { translateLabel } from '../../i18n/archeryLabels';
import { createThemedStyles, MIN_TOUCH_SIZE } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Touchable } from '../Touchable';
import { useScreenSize } from '../useScreenSize';
import { ScoreDisc } from './ScoreDisc';

const DISC_SIZE = 42;

interface Props {
  end: Pick<End, 'arrows' | 'isSighter'>;
  stage: Stage;
  /** The arrow that the next entry replaces. */
  selectedIndex: number | null;
  onSelect(arrowIndex: number | null): void;
}

/** The unconfirmed end in entry order. Tapping an arrow selects it for replacement. */
export function OpenEndRow({
  end,
  stage,
  selectedIndex,
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isNarrow } = useScreenSize();
  const face = faceByCode(stage.faceCode);
  const { scores, subtotal } = scoreEnd(end, stage);

  return (
    <Card style={[styles.card, isNarrow && styles.narrowCard]}>
      <View style={styles.row}>
        <View style={styles.slots}>
          {scores.map((score, index) => {
            const scoreKey = getScoreKey(face, score);
            const isSelected = index === selectedIndex;
            return (
              <Touchable
                key={index}
                aria-label={t('archery.arrowScore', {
                  number: index + 1,
                  score: translateLabel(t, scoreKey),
                })}
                onPress={() => onSelect(isSelected ? null : index)}
                style={[styles.slot, isSelected && styles.selectedSlot]}
              >
                <ScoreDisc scoreKey={scoreKey} size={DISC_SIZE} />
              </Touchable>
            );
          })}
          {Array.from(
            { length: stage.arrowsPerEnd - scores.length },
            (_, index) => (
              <View key={index} style={styles.slot}>
                <ScoreDisc scoreKey={null} size={DISC_SIZE} />
              </View>
            ),
          )}
        </View>
        <AppText
          testID="end-subtotal"
          variant={isNarrow ? 'figure' : 'title'}
          tone={end.isSighter ? 'muted' : 'text'}
          maxFontSizeMultiplier={1.3}
          style={[styles.subtotal, isNarrow && styles.narrowSubtotal]}
        >
          {subtotal}
        </AppText>
      </View>
      {scores.some(score => score.isForfeited) && (
        <AppText
          role="alert"
          variant="caption"
          tone="warning"
          style={styles.notice}
        >
          {t('archery.sharedSpot')}
        </AppText>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    card: { gap: 0, paddingVertical: 8, paddingLeft: 8 },
    // Six full-size touch targets and the subtotal need the card's whole width.
    narrowCard: {
      marginLeft: -3,
      paddingVertical: 0,
      paddingLeft: 0,
      paddingRight: 0,
      backgroundColor: colors.background,
    },
    row: { flexDirection: 'row', alignItems: 'center' },
    slots: {
      flex: 1,
      minWidth: 6 * MIN_TOUCH_SIZE,
      flexDirection: 'row',
      flexWrap: 'wrap',
    },
    slot: {
      width: '16.6%',
      minWidth: MIN_TOUCH_SIZE,
      minHeight: MIN_TOUCH_SIZE,
      padding: 3,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 12,
    },
    selectedSlot: { backgroundColor: colors.link },
    subtotal: { minWidth: 42, textAlign: 'right' },
    narrowSubtotal: { minWidth: 27 },
    notice: { paddingHorizontal: 6 },
  }),
);
