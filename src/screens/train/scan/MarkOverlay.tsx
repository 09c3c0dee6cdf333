import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-svg';
import type { Point } from '../../../archery/session';
import { ScoreDisc } from '../../../components/scoring/ScoreDisc';
import type { ReviewMark } from '../../../scan/review';
import { convertToViewPoint, type Viewport } from '../../../scan/viewport';
import { MARK_COLORS } from '../../../theme';

const MARK_RADIUS = 7;
const SELECTED_RADIUS = 13;
const VALUE_SIZE = 20;

interface RingProps {
  center: Point;
  isSelected?: boolean;
  isFlagged?: boolean;
}

/** Hollow, so that the shaft stays visible. A flagged mark is dashed. */
export function MarkRing({
  center,
  isSelected,
  isFlagged,
}: RingProps): ReactElement {
  const circle = {
    cx: center.x,
    cy: center.y,
    r: isSelected ? SELECTED_RADIUS : MARK_RADIUS,
    fill: 'none',
    strokeDasharray: isFlagged ? [7, 4] : undefined,
  };
  return (
    <>
      <Circle
        {...circle}
        stroke={MARK_COLORS.arrowMarkEdge}
        strokeWidth={4.5}
      />
      <Circle {...circle} stroke={MARK_COLORS.arrowMark} strokeWidth={2.5} />
      <Circle
        cx={center.x}
        cy={center.y}
        r={1.5}
        fill={MARK_COLORS.arrowMarkEdge}
      />
    </>
  );
}

interface ValuesProps {
  marks: ReviewMark[];
  viewport: Viewport;
}

/** Each mark's score, above and to the right of it. */
export function MarkValues({ marks, viewport }: ValuesProps): ReactElement {
  return (
    <View style={StyleSheet.absoluteFill}>
      {marks.map(({ pixel, scoreKey }, index) => {
        const { x, y } = convertToViewPoint(viewport, pixel);
        const position = {
          left: x + MARK_RADIUS / 2,
          top: y - VALUE_SIZE - MARK_RADIUS,
        };
        return (
          <View key={index} style={[styles.value, position]}>
            <ScoreDisc scoreKey={scoreKey} size={VALUE_SIZE} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  value: {
    position: 'absolute',
    borderRadius: VALUE_SIZE,
    borderWidth: 1.5,
    borderColor: MARK_COLORS.arrowMarkEdge,
  },
});
