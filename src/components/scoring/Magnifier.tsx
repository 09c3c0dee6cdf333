import type { ReactElement } from 'react';
import Svg from 'react-native-svg';
import type { Face, ScoreKey } from '../../archery/face';
import type { Point } from '../../archery/session';
import { ArrowMarks } from './ArrowMarks';
import {
  createFaceProjection,
  createSquareBounds,
  type FaceProjection,
} from './faceProjection';
import { FaceSvg } from './FaceSvg';
import { Lens, LENS_DIAMETER, LENS_ZOOM } from './Lens';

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
  const visibleBounds = createSquareBounds(
    sheetPoint,
    LENS_DIAMETER / 2 / (projection.scale * LENS_ZOOM),
  );
  const zoomedProjection = createFaceProjection(
    visibleBounds,
    { width: LENS_DIAMETER, height: LENS_DIAMETER },
    0,
  );

  return (
    <Lens
      touchPoint={projection.toViewPoint(sheetPoint)}
      viewWidth={viewWidth}
      scoreKey={scoreKey}
    >
      <Svg width={LENS_DIAMETER} height={LENS_DIAMETER}>
        <FaceSvg face={face} projection={zoomedProjection} lineWidth={1} />
        <ArrowMarks
          marks={[sheetPoint]}
          projection={zoomedProjection}
          shaftRadius={shaftRadius}
        />
      </Svg>
    </Lens>
  );
}
