import type { Bounds } from '../../archery/geometry';
import type { Point } from '../../archery/session';
import type { Size } from '../../hooks/useLayoutSize';

/** Maps face coordinates (y up) to view points (y down). */
export interface FaceProjection {
  /** View points in one face unit. */
  scale: number;
  toViewPoint(facePoint: Point): Point;
  toFacePoint(viewPoint: Point): Point;
}

/** Centers `bounds` in `size` at the largest scale that leaves `margin` points on each side. */
export function createFaceProjection(
  bounds: Bounds,
  { width, height }: Size,
  margin = 1,
): FaceProjection {
  const scale = Math.max(
    1,
    Math.min(
      (width - 2 * margin) / (bounds.maxX - bounds.minX),
      (height - 2 * margin) / (bounds.maxY - bounds.minY),
    ),
  );
  const originX = (width - (bounds.minX + bounds.maxX) * scale) / 2;
  const originY = (height + (bounds.minY + bounds.maxY) * scale) / 2;
  return {
    scale,
    toViewPoint: ({ x, y }) => ({
      x: originX + x * scale,
      y: originY - y * scale,
    }),
    toFacePoint: ({ x, y }) => ({
      x: (x - originX) / scale,
      y: (originY - y) / scale,
    }),
  };
}

export function createSquareBounds({ x, y }: Point, halfSide: number): Bounds {
  return {
    minX: x - halfSide,
    maxX: x + halfSide,
    minY: y - halfSide,
    maxY: y + halfSide,
  };
}
