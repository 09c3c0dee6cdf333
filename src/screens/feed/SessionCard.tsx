import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { getCardCounts } from '../../archery/cardCounts';
import { faceByCode } from '../../archery/faces';
import type { Point } from '../../archery/session';
import { AppText } from '../../components/AppText';
import { UNKNOWN_VALUE } from '../../components/Figure';
import { FigureRow } from '../../components/FigureRow';
import { createFaceProjection } from '../../components/scoring/faceProjection';
import { FaceSvg } from '../../components/scoring/FaceSvg';
import type { SessionCardData } from '../../contract/sharedSessions';
import { useFormat } from '../../hooks/useFormat';
import { getCountLabel, getSessionTitle } from '../../i18n/archeryLabels';
import { createThemedStyles, MARK_COLORS, RADII } from '../../theme';

/** The side of the drawing in SVG units. */
const VIEW_BOX_SIZE = 200;
const SINGLE_SPOT = [{ x: 0, y: 0 }];

const MarkedFace = memo(function MarkedFace({
  faceCode,
  marks,
}: {
  faceCode: string;
  marks: Point[];
}): ReactElement {
  const face = faceByCode(faceCode);
  const projection = createFaceProjection(face.spotBounds, {
    width: VIEW_BOX_SIZE,
    height: VIEW_BOX_SIZE,
  });
  // One path of round-capped dots needs two native views, where circles would need one for each arrow.
  const dots = marks
    .map(projection.toViewPoint)
    .map(({ x, y }) => `M${x.toFixed(1)} ${y.toFixed(1)}h0.01`)
    .join('');
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}
    >
      <FaceSvg
        face={face}
        projection={projection}
        spots={SINGLE_SPOT}
        lineWidth={0.5}
      />
      <Path
        d={dots}
        stroke={MARK_COLORS.arrowMarkEdge}
        strokeWidth={4.4}
        strokeLinecap="round"
      />
      <Path
        d={dots}
        stroke={MARK_COLORS.arrowMark}
        strokeWidth={3.2}
        strokeLinecap="round"
      />
    </Svg>
  );
});

interface Props {
  card: SessionCardData;
  /** Puts a full-width face above the score, for a story. */
  isTall?: boolean;
}

export function SessionCard({ card, isTall }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormat();
  const styles = useStyles();
  const counts = card.faceCode
    ? getCardCounts(card.faceCode, card.roundCode)
    : [];

  return (
    <View style={styles.card}>
      <View style={isTall ? styles.column : styles.row}>
        {card.faceCode !== null && (
          <View style={isTall ? styles.tallFace : styles.face}>
            <MarkedFace faceCode={card.faceCode} marks={card.marks} />
          </View>
        )}
        <View style={isTall ? styles.centered : styles.fill}>
          <AppText variant="heading" numberOfLines={2}>
            {getSessionTitle(t, card)}
          </AppText>
          <View style={styles.score}>
            <AppText variant="display" maxFontSizeMultiplier={1.2}>
              {card.total}
            </AppText>
            {card.maxTotal > 0 && (
              <AppText tone="muted">/ {card.maxTotal}</AppText>
            )}
          </View>
          <AppText variant="caption" tone="muted">
            {t(`common.bows.${card.bowType}`)}
          </AppText>
          <AppText variant="caption" tone="muted">
            {formatDate(card.shotDate)}
          </AppText>
        </View>
      </View>
      {card.average !== null && (
        <View style={styles.statistics}>
          <FigureRow
            figures={[
              ...counts.map(count => ({
                label: getCountLabel(t, count, counts),
                value: String(card[count.field] ?? UNKNOWN_VALUE),
              })),
              {
                label: t('archery.average'),
                value: formatNumber(card.average, 2),
              },
            ]}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    card: {
      gap: 12,
      padding: 14,
      borderRadius: RADII.control,
      backgroundColor: colors.background,
    },
    row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
    column: { alignItems: 'center', gap: 16 },
    face: { width: '44%', aspectRatio: 1 },
    tallFace: { width: '88%', maxWidth: 400, aspectRatio: 1 },
    fill: { flex: 1 },
    centered: { alignItems: 'center' },
    score: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      columnGap: 4,
    },
    statistics: {
      paddingTop: 10,
      borderTopWidth: 1,
      borderColor: colors.divider,
    },
  }),
);
