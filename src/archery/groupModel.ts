// A group as a bivariate normal distribution. Lengths are in face units.
import { sumBy } from './arithmetic';
import type { Face } from './face';
import { getDistance } from './geometry';
import { computeMean, findMedian } from './sampleStatistics';
import { scoreMark } from './scoring';
import type { Point } from './session';

export interface Covariance {
  xx: number;
  yy: number;
  xy: number;
}

export interface GroupModel {
  center: Point;
  covariance: Covariance;
}

export interface GroupFit extends GroupModel {
  /** Each point relative to `center`, winsorized so that a stray arrow has bounded influence. */
  residuals: Point[];
}

/** In median radii: 2.6 standard deviations of a circular group. */
const WINSORIZING_LIMIT = 2.2;
const CENTER_ITERATION_COUNT = 5;
/** The variance of a tap itself; it keeps the covariance of identical points invertible. */
const TAP_VARIANCE = 0.003 ** 2;

const QUADRATURE_POINT_COUNT = 1000;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
/** A Fibonacci lattice of equally probable points of the standard bivariate normal distribution. */
const QUADRATURE_POINTS = Array.from(
  { length: QUADRATURE_POINT_COUNT },
  (_, index): Point => {
    const radius = Math.sqrt(
      -2 * Math.log((index + 0.5) / QUADRATURE_POINT_COUNT),
    );
    const angle = index * GOLDEN_ANGLE;
    return { x: radius * Math.cos(angle), y: radius * Math.sin(angle) };
  },
);

function computeResiduals(points: readonly Point[], center: Point): Point[] {
  const limit =
    WINSORIZING_LIMIT *
    findMedian(points.map(point => getDistance(center, point)));
  return points.map(point => {
    const radius = getDistance(center, point);
    const scale = radius > limit ? limit / radius : 1;
    return { x: (point.x - center.x) * scale, y: (point.y - center.y) * scale };
  });
}

export function computeCovariance(residuals: readonly Point[]): Covariance {
  const degreesOfFreedom = Math.max(residuals.length - 1, 1);
  return {
    xx: sumBy(residuals, ({ x }) => x * x) / degreesOfFreedom + TAP_VARIANCE,
    yy: sumBy(residuals, ({ y }) => y * y) / degreesOfFreedom + TAP_VARIANCE,
    xy: sumBy(residuals, ({ x, y }) => x * y) / degreesOfFreedom,
  };
}

/** Huber's estimate of the center. `points` must not be empty. */
export function fitGroup(points: readonly Point[]): GroupFit {
  let center = {
    x: findMedian(points.map(point => point.x)),
    y: findMedian(points.map(point => point.y)),
  };
  let residuals = computeResiduals(points, center);
  for (let iteration = 0; iteration < CENTER_ITERATION_COUNT; iteration++) {
    center = {
      x: center.x + computeMean(residuals.map(residual => residual.x)),
      y: center.y + computeMean(residuals.map(residual => residual.y)),
    };
    residuals = computeResiduals(points, center);
  }
  return { center, residuals, covariance: computeCovariance(residuals) };
}

/** The length of a vector in standard deviations along its own direction. */
export function getMahalanobisDistance(
  { x, y }: Point,
  { xx, yy, xy }: Covariance,
): number {
  return Math.sqrt(
    (yy * x * x - 2 * xy * x * y + xx * y * y) / (xx * yy - xy * xy),
  );
}

/** The mean score of one arrow. */
export function computeExpectedScore(
  face: Face,
  { center, covariance: { xx, yy, xy } }: GroupModel,
  shaftMm: number | null,
): number {
  // The Cholesky factor of the covariance.
  const xScale = Math.sqrt(xx);
  const shear = xy / xScale;
  const yScale = Math.sqrt(yy - shear * shear);
  const total = sumBy(QUADRATURE_POINTS, ({ x, y }) => {
    const mark = {
      x: center.x + xScale * x,
      y: center.y + shear * x + yScale * y,
    };
    return scoreMark(face, mark, shaftMm ?? 0).value;
  });
  return total / QUADRATURE_POINT_COUNT;
}
