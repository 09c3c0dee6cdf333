import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScoreKey } from '../../archery/face';
import type { Point } from '../../archery/session';
import { createThemedStyles } from '../../theme';
import { ScoreDisc } from './ScoreDisc';

export const LENS_DIAMETER = 132;
export const LENS_ZOOM = 3;
const THUMB_CLEARANCE = 48;

interface Props {
  touchPoint: Point;
  /** The width of the view that was touched. */
  viewWidth: number;
  /** How far the lens may extend above that view. */
  maxOverflow?: number;
  scoreKey?: ScoreKey;
  /** The magnified content, a square of LENS_DIAMETER. */
  children: ReactNode;
}

/** Above the thumb, or beside it where there is no room above. */
function getPosition({
  touchPoint,
  viewWidth,
  maxOverflow = Infinity,
}: Props): { left: number; top: number } {
  const top = touchPoint.y - THUMB_CLEARANCE - LENS_DIAMETER;
  const maxLeft = viewWidth - LENS_DIAMETER;
  if (top < -maxOverflow) {
    return {
      left: touchPoint.x < viewWidth / 2 ? maxLeft : 0,
      top: -maxOverflow,
    };
  }
  return {
    left: Math.min(Math.max(touchPoint.x - LENS_DIAMETER / 2, 0), maxLeft),
    top,
  };
}

/** The round frame of a magnifier. */
export function Lens(props: Props): ReactElement {
  const { scoreKey, children } = props;
  const styles = useStyles();
  return (
    <View testID="magnifier" style={[styles.magnifier, getPosition(props)]}>
      <View style={styles.lens}>{children}</View>
      <View style={styles.outline} />
      {scoreKey && (
        <View style={styles.score}>
          <ScoreDisc scoreKey={scoreKey} size={40} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    magnifier: { position: 'absolute', pointerEvents: 'none' },
    lens: {
      borderRadius: LENS_DIAMETER / 2,
      overflow: 'hidden',
      backgroundColor: colors.surface,
    },
    outline: {
      position: 'absolute',
      width: LENS_DIAMETER,
      height: LENS_DIAMETER,
      borderRadius: LENS_DIAMETER / 2,
      borderWidth: 3,
      borderColor: colors.action,
    },
    score: { position: 'absolute', top: -6, right: -6 },
  }),
);
