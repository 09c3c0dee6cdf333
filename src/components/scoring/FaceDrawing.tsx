import { Group, Path, Skia } from '@shopify/react-native-skia';
import { useMemo, type ReactElement } from 'react';
import type { Face } from '../../archery/face';
import type { Point } from '../../archery/session';
import { PAINTS } from '../../theme';
import type { FaceProjection } from './faceProjection';

const LINE_WIDTH = 0.75;

interface Props {
  face: Face;
  projection: FaceProjection;
  /** Spot centers to draw; all of the face's by default. */
  spots?: Point[];
}

/** A target face, for use inside a Skia Canvas. */
export function FaceDrawing({
  face,
  projection,
  spots = face.spots,
}: Props): ReactElement {
  const { scale, toViewPoint } = projection;
  const shapes = useMemo(
    () =>
      face.drawing.map(shape => ({
        ...shape,
        path:
          shape.kind === 'circle'
            ? Skia.Path.Circle(shape.center.x, shape.center.y, shape.radius)
            : Skia.Path.Polygon(shape.points, true),
      })),
    [face],
  );

  return (
    <Group>
      {spots.map(toViewPoint).map(({ x, y }, spotIndex) => (
        <Group
          key={spotIndex}
          transform={[
            { translateX: x },
            { translateY: y },
            { scaleX: scale },
            { scaleY: -scale },
          ]}
        >
          {shapes.map(({ path, fill, line }, shapeIndex) => (
            <Group key={shapeIndex}>
              <Path path={path} color={PAINTS[fill].fill} />
              {line && (
                <Path
                  path={path}
                  color={PAINTS[line].fill}
                  style="stroke"
                  strokeWidth={LINE_WIDTH / scale}
                />
              )}
            </Group>
          ))}
        </Group>
      ))}
    </Group>
  );
}
