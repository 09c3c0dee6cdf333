import type { Face } from '../archery/face';
import { getDistance, ORIGIN } from '../archery/geometry';
import { compareScores, getShaftRadius, scoreMark } from '../archery/scoring';
import type { ArrowScore, Point } from '../archery/session';
import type { SpotPosition } from '../archery/spots';
import { convertToFacePoint, type SpotFit } from './spotFit';

export const DEFAULT_SHAFT_MM = 5.5;
/** A mark whose score changes within this distance is a close line call. */
const LINE_CALL_MM = 1.5;

export interface MarkReading extends SpotPosition, ArrowScore {
  isLineCall: boolean;
}

/** Scores a shaft at `pixel` on the nearest of `fits`, which must not be empty. */
export function readMark(
  face: Face,
  fits: SpotFit[],
  pixel: Point,
  shaftMm: number,
): MarkReading {
  const { point, spotIndex } = fits
    .map(fit => ({
      point: convertToFacePoint(fit, pixel),
      spotIndex: fit.spotIndex,
    }))
    .reduce((nearest, next) =>
      getDistance(ORIGIN, next.point) < getDistance(ORIGIN, nearest.point)
        ? next
        : nearest,
    );
  const score = scoreMark(face, point, shaftMm);
  return {
    ...point,
    ...score,
    spot: face.spots.length > 1 ? spotIndex : null,
    isLineCall: listNearbyPoints(face, point).some(
      nearby => compareScores(scoreMark(face, nearby, shaftMm), score) !== 0,
    ),
  };
}

function listNearbyPoints(face: Face, { x, y }: Point): Point[] {
  const distance = getShaftRadius(face, 2 * LINE_CALL_MM);
  return Array.from({ length: 8 }, (_, index) => ({
    x: x + distance * Math.cos((index * Math.PI) / 4),
    y: y + distance * Math.sin((index * Math.PI) / 4),
  }));
}
