import type { ReactElement } from 'react';
import { Circle, G } from 'react-native-svg';
import type { Point } from '../../archery/session';
import { MARK_COLORS, PAINTS } from '../../theme';
import type { FaceProjection } from './faceProjection';

const MIN_VISIBLE_RADIUS = 2;
const POINT_MARKER_RADIUS = 5;
const SELECTION_GAP = 6;
const EDGE_WIDTH = 1;

export interface ArrowMark extends Point {
  isSelected?: boolean;
}

interface Props {
  marks: ArrowMark[];
  projection: FaceProjection;
  /** In face units; 0 when marks are scored as points. */
  shaftRadius: number;
}

/**
 * Arrows, for use inside an Svg. A shaft is drawn at true size, so that it touches a line exactly
 * when it scores it. One too thin to see gets a marker whose center dot is the scored position.
 */
export function ArrowMarks({
  marks,
  projection,
  shaftRadius,
}: Props): ReactElement {
  const trueRadius = shaftRadius * projection.scale;
  const isTrueSize = trueRadius >= MIN_VISIBLE_RADIUS;
  const radius = isTrueSize ? trueRadius : POINT_MARKER_RADIUS;
  return (
    <>
      {marks.map((mark, markIndex) => {
        const { x, y } = projection.toViewPoint(mark);
        return (
          <G key={markIndex}>
            {mark.isSelected && (
              <Circle
                cx={x}
                cy={y}
                r={radius + SELECTION_GAP}
                fill="none"
                stroke={MARK_COLORS.groupCenter}
                strokeWidth={3}
              />
            )}
            <Circle
              cx={x}
              cy={y}
              r={radius - EDGE_WIDTH / 2}
              fill={MARK_COLORS.arrowMark}
              stroke={MARK_COLORS.arrowMarkEdge}
              strokeWidth={EDGE_WIDTH}
            />
            {!isTrueSize && (
              <Circle
                cx={x}
                cy={y}
                r={Math.max(trueRadius, 1)}
                fill={PAINTS.black.fill}
              />
            )}
          </G>
        );
      })}
    </>
  );
}
