// Findings that need the arrows' positions.
import { ORIGIN } from '../geometry';
import {
  computeCovariance,
  computeExpectedScore,
  getMahalanobisDistance,
  type Covariance,
} from '../groupModel';
import { findGroupOffset } from '../groupOffset';
import {
  computeDotProduct,
  computeMean,
  computeSlope,
  subtractMean,
} from '../sampleStatistics';
import { SIGNIFICANCE, type TargetFinding } from './finding';
import { isSignificant, randomizeSigns } from './randomization';
import { selectTestedArrows, type TargetSample } from './targetSample';

const MIN_DRIFT_END_COUNT = 3;

/** The points that a centered group would gain with the covariance `improved`. */
function computeTighteningGain(
  { face, shaftMm, scores }: TargetSample,
  actual: Covariance,
  improved: Covariance,
): number {
  const getExpectedScore = (covariance: Covariance): number =>
    computeExpectedScore(face, { center: ORIGIN, covariance }, shaftMm);
  return (
    (getExpectedScore(improved) - getExpectedScore(actual)) * scores.length
  );
}

/** Uses the test of sight advice, so that sight advice never says to leave a group that this reports. */
export function findOffCenter({
  currentFit,
  face,
  shaftMm,
  significanceShare,
}: TargetSample): TargetFinding | null {
  if (!currentFit) return null;
  const significance = SIGNIFICANCE.offCenter * significanceShare;
  const offset = findGroupOffset(currentFit, face, shaftMm, significance);
  if (!offset) return null;
  return {
    kind: 'offCenter',
    offsetCm: offset.offsetCm,
    pointsLost: offset.pointsPerArrow * currentFit.residuals.length,
  };
}

export function findSpread(sample: TargetSample): TargetFinding | null {
  const positions = selectTestedArrows(sample, sample.positions);
  const residuals = positions.map(position => position.residual);
  // In a circular group an arrow's axes are exchangeable, and exchanging them negates this.
  const differences = residuals.map(({ x, y }) => y * y - x * x);
  const isElongated = isSignificant(
    Math.abs(computeMean(differences)),
    random => Math.abs(computeMean(randomizeSigns(differences, random))),
    SIGNIFICANCE.spread * sample.significanceShare,
  );
  if (!isElongated) return null;

  const covariance = computeCovariance(residuals);
  const { xx, yy } = covariance;
  const narrowVariance = Math.min(xx, yy);
  return {
    kind: yy > xx ? 'verticalSpread' : 'horizontalSpread',
    spreadRatio: Math.sqrt(Math.max(xx, yy) / narrowVariance),
    pointsLost: computeTighteningGain(sample, covariance, {
      xx: narrowVariance,
      yy: narrowVariance,
      xy: 0,
    }),
  };
}

/** A linear movement of the group's center from the first end to the last. */
export function findDrift(sample: TargetSample): TargetFinding | null {
  const positions = selectTestedArrows(sample, sample.positions);
  const endIndexes = positions.map(position => position.endIndex);
  if (new Set(endIndexes).size < MIN_DRIFT_END_COUNT) return null;
  const times = subtractMean(endIndexes);
  const residuals = positions.map(position => position.residual);
  const xValues = residuals.map(({ x }) => x);
  const yValues = residuals.map(({ y }) => y);
  const covariance = computeCovariance(residuals);
  const measureDrift = (weights: number[]): number =>
    getMahalanobisDistance(
      {
        x: computeDotProduct(weights, xValues),
        y: computeDotProduct(weights, yValues),
      },
      covariance,
    );
  // Unlike shuffling, flipping signs stays valid when the group's size changes over time.
  const isDrifting = isSignificant(
    measureDrift(times),
    random => measureDrift(randomizeSigns(times, random)),
    SIGNIFICANCE.drift * sample.significanceShare,
  );
  if (!isDrifting) return null;

  const slope = {
    x: computeSlope(times, xValues),
    y: computeSlope(times, yValues),
  };
  const detrended = residuals.map(({ x, y }, index) => {
    const time = times[index] ?? 0;
    return { x: x - slope.x * time, y: y - slope.y * time };
  });
  const scale =
    (Math.max(...endIndexes) - Math.min(...endIndexes)) * sample.face.radiusCm;
  return {
    kind: 'drift',
    driftCm: { x: slope.x * scale, y: slope.y * scale },
    pointsLost: computeTighteningGain(
      sample,
      covariance,
      computeCovariance(detrended),
    ),
  };
}
