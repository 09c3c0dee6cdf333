import type { Face } from './face';
import {
  computeExpectedScore,
  getMahalanobisDistance,
  type Covariance,
  type GroupFit,
} from './groupModel';
import { MIN_GROUP_ARROW_COUNT } from './groups';
import type { Point } from './session';

export interface GroupOffset {
  /** The group's center; 0 on an axis where the offset could be chance. */
  offsetCm: Point;
  /** The expected gain for each arrow from removing `offsetCm`. */
  pointsPerArrow: number;
}

/** The false-positive rate of one test. It is low because archers ask after every end. */
export const OFFSET_SIGNIFICANCE = 0.005;

/** A group is presumed circular with the weight of this many arrows, so that one end can show an offset. */
const CIRCULAR_PRIOR_WEIGHT = 6;
const MIN_AXIS_STANDARD_ERRORS = 2;

/** The covariance of the estimated center. */
function getCenterCovariance({ covariance, residuals }: GroupFit): Covariance {
  const { xx, yy, xy } = covariance;
  const count = residuals.length;
  const priorShare = CIRCULAR_PRIOR_WEIGHT / (CIRCULAR_PRIOR_WEIGHT + count);
  const circularPart = (priorShare * (xx + yy)) / 2;
  return {
    xx: ((1 - priorShare) * xx + circularPart) / count,
    yy: ((1 - priorShare) * yy + circularPart) / count,
    xy: ((1 - priorShare) * xy) / count,
  };
}

/** Hotelling's test that the group's true center is the face's. */
function computePValue(fit: GroupFit): number {
  const tSquared =
    getMahalanobisDistance(fit.center, getCenterCovariance(fit)) ** 2;
  const degreesOfFreedom = fit.residuals.length - 1;
  return (1 + tSquared / degreesOfFreedom) ** (-degreesOfFreedom / 2);
}

function discardChanceOffset(offset: number, variance: number): number {
  return Math.abs(offset) >= MIN_AXIS_STANDARD_ERRORS * Math.sqrt(variance)
    ? offset
    : 0;
}

/** The part of a group's offset that chance does not explain; null if there is none. */
export function findGroupOffset(
  fit: GroupFit,
  face: Face,
  shaftMm: number | null,
  significance = OFFSET_SIGNIFICANCE,
): GroupOffset | null {
  if (
    fit.residuals.length < MIN_GROUP_ARROW_COUNT ||
    computePValue(fit) >= significance
  ) {
    return null;
  }
  const { center } = fit;
  const { xx, yy } = getCenterCovariance(fit);
  const x = discardChanceOffset(center.x, xx);
  const y = discardChanceOffset(center.y, yy);
  if (x === 0 && y === 0) return null;

  const corrected = { ...fit, center: { x: center.x - x, y: center.y - y } };
  const gain =
    computeExpectedScore(face, corrected, shaftMm) -
    computeExpectedScore(face, fit, shaftMm);
  return {
    offsetCm: { x: x * face.radiusCm, y: y * face.radiusCm },
    pointsPerArrow: Math.max(gain, 0),
  };
}
