import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import type { Face, ScoreKey } from '../../archery/face';
import type { Point } from '../../archery/session';
import { createThemedStyles } from '../../theme';
import { ArrowMarks } from './ArrowMarks';
import {
  createFaceProjection,
  createSquareBounds,
  type FaceProjection,
} from './faceProjection';
import { FaceSvg } from './FaceSvg';
import { ScoreDisc } from './ScoreDisc';

const DIAMETER = 132;
const ZOOM = 3;
const THUMB_CLEARANCE = 48;

interface Props {
  face: Face;
  /** The touched point, in sheet coordinates. */
  sheetPoint: Point;
  scoreKey: ScoreKey;
  shaftRadius: number;
  /** The projection and width of the view that was touched. */
  projection: FaceProjection;
  viewWidth: number;
}

/** Shows the area under the thumb, enlarged and above it, with the score that a release would enter. */
export function Magnifier({
  face,
  sheetPoint,
  scoreKey,
  shaftRadius,
  projection,
  viewWidth,
}: Props): ReactElement {
  const styles = useStyles();
  const touchPoint = projection.toViewPoint(sheetPoint);
  const visibleBounds = createSquareBounds(
    sheetPoint,
    DIAMETER / 2 / (projection.scale * ZOOM),
  );
  const zoomedProjection = createFaceProjection(
    visibleBounds,
    { width: DIAMETER, height: DIAMETER },
    0,
  );
  const position = {
    left: Math.min(
      Math.max(touchPoint.x - DIAMETER / 2, 0),
      viewWidth - DIAMETER,
    ),
    top: touchPoint.y - THUMB_CLEARANCE - DIAMETER,
  };

  return (
    <View testID="magnifier" style={[styles.magnifier, position]}>
      <View style={styles.lens}>
        <Svg width={DIAMETER} height={DIAMETER}>
          <FaceSvg face={face} projection={zoomedProjection} lineWidth={1} />
          <ArrowMarks
            marks={[sheetPoint]}
            projection={zoomedProjection}
            shaftRadius={shaftRadius}
          />
        </Svg>
      </View>
      <View style={styles.outline} />
      <View style={styles.score}>
        <ScoreDisc scoreKey={scoreKey} size={40} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    magnifier: { position: 'absolute', pointerEvents: 'none' },
    lens: {
      borderRadius: DIAMETER / 2,
      overflow: 'hidden',
      backgroundColor: colors.surface,
    },
    outline: {
      position: 'absolute',
      width: DIAMETER,
      height: DIAMETER,
      borderRadius: DIAMETER / 2,
      borderWidth: 3,
      borderColor: colors.action,
    },
    score: { position: 'absolute', top: -6, right: -6 },
  }),
);
