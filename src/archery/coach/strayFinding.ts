import { computeCovariance, getMahalanobisDistance } from '../groupModel';
import { computeMean, findMedian } from '../sampleStatistics';
import { SIGNIFICANCE, type TargetFinding } from './finding';
import type { TargetSample } from './targetSample';

/** An arrow's distance from the center: exact for a position, and its ring's edges for a value. */
interface RadiusBounds {
  inner: number;
  outer: number;
}

/** One bad arrow is not a pattern. */
const MIN_STRAY_COUNT = 2;
/** The efficiency of the median radius as an estimate of a group's size. */
const MEDIAN_EFFICIENCY = 0.48;

function listRadiusBounds({
  face,
  scores,
  positions,
  isFullyPositioned,
}: TargetSample): RadiusBounds[] {
  if (isFullyPositioned) {
    const covariance = computeCovariance(
      positions.map(({ residual }) => residual),
    );
    return positions.map(({ deviation }) => {
      const radius = getMahalanobisDistance(deviation, covariance);
      return { inner: radius, outer: radius };
    });
  }
  return scores.map(({ value }) => ({
    inner: face.rings.filter(ring => ring.value > value).at(-1)?.radius ?? 0,
    outer:
      face.rings.filter(ring => ring.value === value).at(-1)?.radius ??
      Infinity,
  }));
}

/** For each arrow, how many arrows of a normal group of this size land at least that far out. */
function listExpectedCounts(bounds: RadiusBounds[]): number[] {
  const arrowCount = bounds.length;
  const medianRadius = findMedian(bounds.map(({ outer }) => outer));
  const innerCount = bounds.filter(({ outer }) => outer <= medianRadius).length;
  const meanSquaredRadius =
    medianRadius ** 2 / -Math.log(1 - innerCount / (arrowCount + 1));
  const effectiveCount = MEDIAN_EFFICIENCY * arrowCount;
  return bounds.map(({ inner }) => {
    // The Rayleigh tail, widened to an F tail because the group's size is estimated.
    const ratio = inner ** 2 / meanSquaredRadius;
    return arrowCount * (1 + ratio / effectiveCount) ** -effectiveCount;
  });
}

export function findStrays(sample: TargetSample): TargetFinding | null {
  // With an expected count of c, two or more arrows are that far out with a probability of about c².
  const maxExpectedCount = Math.sqrt(
    SIGNIFICANCE.strays * sample.significanceShare,
  );
  const isStray = listExpectedCounts(listRadiusBounds(sample)).map(
    count => count < maxExpectedCount,
  );
  const values = sample.scores.map(score => score.value);
  const strayValues = values.filter((_, index) => isStray[index]);
  if (strayValues.length < MIN_STRAY_COUNT) return null;

  const strayAverage = computeMean(strayValues);
  const otherAverage = computeMean(
    values.filter((_, index) => !isStray[index]),
  );
  return {
    kind: 'strays',
    strayCount: strayValues.length,
    strayAverage,
    otherAverage,
    pointsLost: (otherAverage - strayAverage) * strayValues.length,
  };
}
