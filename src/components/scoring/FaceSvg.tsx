import { memo, type ReactElement } from 'react';
import Svg, { Circle, G, Polygon } from 'react-native-svg';
import type { Face } from '../../archery/face';
import { faceByCode } from '../../archery/faces';
import type { Point } from '../../archery/session';
import { getSheetBounds } from '../../archery/spots';
import { PAINTS } from '../../theme';
import { createFaceProjection, type FaceProjection } from './faceProjection';

interface Props {
  face: Face;
  projection: FaceProjection;
  /** Spot centers to draw; all of the face's by default. */
  spots?: Point[];
  lineWidth?: number;
}

/** A target face, for use inside an Svg. Unlike a Skia Canvas, it needs no GPU surface. */
export function FaceSvg({
  face,
  projection,
  spots = face.spots,
  lineWidth = 0.75,
}: Props): ReactElement {
  const { scale, toViewPoint } = projection;
  return (
    <>
      {spots.map((spot, spotIndex) => (
        <G key={spotIndex} strokeWidth={lineWidth}>
          {face.drawing.map((shape, shapeIndex) => {
            const paint = {
              fill: PAINTS[shape.fill].fill,
              stroke: shape.line ? PAINTS[shape.line].fill : 'none',
            };
            const projectPoint = (point: Point): Point =>
              toViewPoint({ x: spot.x + point.x, y: spot.y + point.y });
            if (shape.kind === 'polygon') {
              const points = shape.points
                .map(projectPoint)
                .map(({ x, y }) => `${x},${y}`);
              return (
                <Polygon
                  key={shapeIndex}
                  points={points.join(' ')}
                  {...paint}
                />
              );
            }
            const center = projectPoint(shape.center);
            return (
              <Circle
                key={shapeIndex}
                cx={center.x}
                cy={center.y}
                r={shape.radius * scale}
                {...paint}
              />
            );
          })}
        </G>
      ))}
    </>
  );
}

export const FaceIcon = memo(function FaceIcon({
  faceCode,
  size = 40,
}: {
  faceCode: string;
  size?: number;
}): ReactElement {
  const face = faceByCode(faceCode);
  const projection = createFaceProjection(getSheetBounds(face), {
    width: size,
    height: size,
  });
  return (
    <Svg width={size} height={size}>
      <FaceSvg face={face} projection={projection} lineWidth={0.2} />
    </Svg>
  );
});
