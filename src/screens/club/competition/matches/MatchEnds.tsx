import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { isArcher } from '../../../../archery/competition/bracket';
import {
  getMatchStage,
  SIDES,
  sumScores,
  type Side,
} from '../../../../archery/competition/match';
import { faceByCode } from '../../../../archery/faces';
import { getScoreKey } from '../../../../archery/scoring';
import { AppText } from '../../../../components/AppText';
import { Card } from '../../../../components/Card';
import { ScoreDisc } from '../../../../components/scoring/ScoreDisc';
import { Touchable } from '../../../../components/Touchable';
import type { ArrowUnderReview } from '../../../../hooks/competition/refereeing';
import { translateLabel } from '../../../../i18n/archeryLabels';
import { getMatchEndLabel } from '../../../../i18n/competitionLabels';
import { MIN_TOUCH_SIZE } from '../../../../theme';
import { getArcherName, type MatchProps } from './MatchScore';

interface Props extends MatchProps {
  /** Set for a referee who may rule on the match. */
  onReview?(arrow: ArrowUnderReview): void;
}

function SideEnd({
  bracket,
  match,
  side,
  endIndex,
  onReview,
}: Props & { side: Side; endIndex: number }): ReactElement | null {
  const { t } = useTranslation();
  const competitor = match.competitors[side];
  const scores = match.record.ends[side][endIndex];
  if (!scores || !isArcher(competitor)) {
    return null;
  }
  const { entryId } = competitor;
  const archerLabel = getArcherName(t, bracket, entryId);
  const { faceCode } = getMatchStage(
    bracket.competition.roundCode,
    bracket.bowType,
    endIndex,
  );

  return (
    <View style={styles.side}>
      <AppText numberOfLines={1} style={styles.name}>
        {archerLabel}
      </AppText>
      {scores.map((score, arrowIndex) => {
        const scoreKey = getScoreKey(faceByCode(faceCode), score);
        const disc = (
          <View key={arrowIndex} style={styles.arrow}>
            <ScoreDisc scoreKey={scoreKey} size={34} />
          </View>
        );
        return onReview ? (
          <Touchable
            key={arrowIndex}
            aria-label={t('archery.arrowScore', {
              number: arrowIndex + 1,
              score: translateLabel(t, scoreKey),
            })}
            onPress={() =>
              onReview({
                entryId,
                archerLabel,
                endIndex,
                arrowIndex,
                faceCode,
                score,
              })
            }
          >
            {disc}
          </Touchable>
        ) : (
          disc
        );
      })}
      <AppText variant="heading" style={styles.subtotal}>
        {sumScores(scores)}
      </AppText>
    </View>
  );
}

/** The ends that count, scrolled to the latest. */
export function MatchEnds(props: Props): ReactElement {
  const { t } = useTranslation();
  const scrollView = useRef<ScrollView>(null);
  const { record, result } = props.match;
  const endCount =
    result?.state === 'decided'
      ? result.endIndex + 1
      : Math.max(...record.ends.map(ends => ends.length));
  return (
    <ScrollView
      ref={scrollView}
      tabIndex={0}
      style={styles.list}
      contentContainerStyle={styles.ends}
      onContentSizeChange={() =>
        scrollView.current?.scrollToEnd({ animated: false })
      }
    >
      {Array.from({ length: endCount }, (_, endIndex) => (
        <Card key={endIndex} testID={`end-${endIndex + 1}`} style={styles.end}>
          <AppText variant="caption" tone="muted">
            {getMatchEndLabel(t, endIndex)}
          </AppText>
          {SIDES.map(side => (
            <SideEnd key={side} {...props} side={side} endIndex={endIndex} />
          ))}
        </Card>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  ends: { gap: 8 },
  end: { gap: 0, paddingTop: 8, paddingBottom: 4 },
  side: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
  arrow: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  subtotal: { minWidth: 34, textAlign: 'right' },
});
