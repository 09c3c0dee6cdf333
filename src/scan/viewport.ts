// Places a photo in a view. Photo pixels and view points both have y down.
import { getBounds, getDistance } from '../archery/geometry';
import type { Point } from '../archery/session';
import type { Size } from '../services/scan';

export interface Viewport extends Size {
  /** The photo pixel at the middle of the view. */
  center: Point;
  /** Points per photo pixel. */
  scale: number;
}

/** The closest view of all `pixels`, with `margin` photo pixels around them. */
export function fitViewport(
  size: Size,
  pixels: Point[],
  margin: number,
): Viewport {
  const { minX, maxX, minY, maxY } = getBounds(pixels);
  return {
    ...size,
    center: { x: (minX + maxX) / 2, y: (minY + maxY) / 2 },
    scale: Math.min(
      size.width / (maxX - minX + 2 * margin),
      size.height / (maxY - minY + 2 * margin),
    ),
  };
}

export function convertToViewPoint(
  { width, height, center, scale }: Viewport,
  pixel: Point,
): Point {
  return {
    x: (pixel.x - center.x) * scale + width / 2,
    y: (pixel.y - center.y) * scale + height / 2,
  };
}

export function convertFromViewPoint(
  { width, height, center, scale }: Viewport,
  point: Point,
): Point {
  return {
    x: (point.x - width / 2) / scale + center.x,
    y: (point.y - height / 2) / scale + center.y,
  };
}

export function clampPoint({ x, y }: Point, { width, height }: Size): Point {
  return {
    x: Math.min(Math.max(x, 0), width),
    y: Math.min(Math.max(y, 0), height),
  };
}

/** Returns null when none of `points` is within `maxDistance` of `target`. */
export function findNearestIndex(
  points: Point[],
  target: Point,
  maxDistance: number,
): number | null {
  const distances = points.map(point => getDistance(point, target));
  const minDistance = Math.min(...distances);
  return minDistance <= maxDistance ? distances.indexOf(minDistance) : null;
}
