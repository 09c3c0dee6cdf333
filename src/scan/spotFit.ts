// Converts between photo pixels (y down) and one spot's face units (y up).
import type { Point } from '../archery/session';
import {
  invertHomography,
  transformPoint,
  type Homography,
} from './homography';

/** How far outward one printed ring lies from its flat position, at evenly spaced angles. */
export interface RingSag {
  radius: number;
  offsets: number[];
}

export interface SpotFit {
  /** Index into `Face.spots`. */
  spotIndex: number;
  toPhoto: Homography;
  toFace: Homography;
  /** In order of radius; empty when the paper is taken to be flat. */
  sag: RingSag[];
}

export function createFlatFit(spotIndex: number, toPhoto: Homography): SpotFit {
  return { spotIndex, toPhoto, toFace: invertHomography(toPhoto), sag: [] };
}

function interpolateOffset({ offsets }: RingSag, point: Point): number {
  const position =
    (Math.atan2(point.y, point.x) / (2 * Math.PI) + 1) * offsets.length;
  const index = Math.floor(position);
  const before = offsets[index % offsets.length] ?? 0;
  const after = offsets[(index + 1) % offsets.length] ?? 0;
  return before + (after - before) * (position - index);
}

function getSagOffset(sag: RingSag[], point: Point): number {
  const radius = Math.hypot(point.x, point.y);
  let inner: RingSag = { radius: 0, offsets: [0] };
  for (const outer of sag) {
    if (outer.radius >= radius) {
      const fraction = (radius - inner.radius) / (outer.radius - inner.radius);
      return (
        interpolateOffset(inner, point) * (1 - fraction) +
        interpolateOffset(outer, point) * fraction
      );
    }
    inner = outer;
  }
  return interpolateOffset(inner, point);
}

function moveOutward(point: Point, distance: number): Point {
  if (distance === 0) return point;
  const scale = 1 + distance / Math.hypot(point.x, point.y);
  return { x: point.x * scale, y: point.y * scale };
}

export function convertToFacePoint(fit: SpotFit, pixel: Point): Point {
  const point = transformPoint(fit.toFace, pixel);
  return moveOutward(point, -getSagOffset(fit.sag, point));
}

export function convertToPhotoPixel(fit: SpotFit, point: Point): Point {
  return transformPoint(
    fit.toPhoto,
    moveOutward(point, getSagOffset(fit.sag, point)),
  );
}
