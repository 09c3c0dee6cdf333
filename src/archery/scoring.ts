import type { Face, ScoreKey } from './face';
import { getSignedDistance } from './geometry';
import type { Arrow, ArrowScore, ArrowSource, Point } from './session';
import type { SpotPosition } from './spots';

export const MISS: ArrowScore = { value: 0, isX: false };

/** In face units; absorbs floating-point error for a mark exactly on a line. */
const LINE_TOLERANCE = 1e-9;
const MM_PER_CM = 10;

/** The radius of a shaft in face units, for scoring and for drawing its mark. */
export function getShaftRadius(face: Face, shaftMm: number): number {
  return shaftMm / 2 / MM_PER_CM / face.radiusCm;
}

/** Scores a shaft of diameter `shaftMm` centered on `mark`, which is measured from its spot's center. */
export function scoreMark(face: Face, mark: Point, shaftMm = 0): ArrowScore {
  const shaftRadius =
    face.lineRule === 'center' ? 0 : getShaftRadius(face, shaftMm);
  const tolerance =
    face.lineRule === 'cutting' ? -LINE_TOLERANCE : LINE_TOLERANCE;
  const { value, isX } =
    face.zones.find(zone =>
      zone.shapes.some(
        shape => getSignedDistance(shape, mark) <= shaftRadius + tolerance,
      ),
    ) ?? MISS;
  return { value, isX };
}

/** Returns null when `face` has no such score. */
export function findScoreKey(face: Face, score: ArrowScore): ScoreKey | null {
  return (
    face.keys.find(key => key.value === score.value && key.isX === score.isX) ??
    null
  );
}

/** The label and color of `score` on `face`. */
export function getScoreKey(face: Face, score: ArrowScore): ScoreKey {
  const key = findScoreKey(face, score);
  if (!key) {
    throw new RangeError(
      `Face "${face.code}" has no score with value=${score.value}, isX=${score.isX}`,
    );
  }
  return key;
}

/** Sort comparator for score sheet order: X, 10, 9 … M. */
export function compareScores(first: ArrowScore, second: ArrowScore): number {
  return second.value - first.value || Number(second.isX) - Number(first.isX);
}

export function createUnpositionedArrow(
  { value, isX }: ArrowScore,
  source: ArrowSource,
): Arrow {
  return { value, isX, x: null, y: null, spot: null, source };
}

export function createPositionedArrow(
  face: Face,
  { x, y, spot }: SpotPosition,
  source: ArrowSource,
  shaftMm = 0,
): Arrow {
  return { ...scoreMark(face, { x, y }, shaftMm), x, y, spot, source };
}
