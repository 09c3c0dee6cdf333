import { Matrix, solve } from 'ml-matrix';
import { computeMean } from '../archery/sampleStatistics';
import type { Point } from '../archery/session';
import {
  composeHomographies,
  createScaling,
  transformPoint,
  type Homography,
} from './homography';
import { RAYS, type RingMeasurement } from './ringEdges';

/** A point that belongs on the circle of `radius`. */
interface RingPoint {
  point: Point;
  radius: number;
}

const ITERATION_COUNT = 3;
/** Outliers lie beyond this multiple of the mean residual. A median would reject a whole new ring. */
const OUTLIER_FACTOR = 3;
const MIN_OUTLIER_RESIDUAL = 0.008;
/** Damping holds still what the rings leave undetermined. These are for position, then shape. */
const AFFINE_DAMPING = [0.01, 0.01, 0.001, 0.001, 0.001];
const PERSPECTIVE_DAMPING = 0.01;
/** One ring is an ellipse in any perspective, so it must not change the perspective. */
const SINGLE_RING_PERSPECTIVE_DAMPING = 1000;
const MIN_POINT_COUNT = 8;

function listRingPoints(measurements: RingMeasurement[]): RingPoint[] {
  const ringPoints: RingPoint[] = [];
  for (const { radius, measuredRadii } of measurements) {
    RAYS.forEach((ray, index) => {
      const measured = measuredRadii[index];
      if (measured)
        ringPoints.push({
          radius,
          point: { x: ray.x * measured, y: ray.y * measured },
        });
    });
  }
  return ringPoints;
}

/** One Gauss-Newton step with Tukey weights. Circles leave rotation free, so it has 7 parameters. */
function solveStep(
  ringPoints: RingPoint[],
  current: Homography,
  damping: number[],
): Homography {
  const observations = ringPoints.map(({ point, radius }) => {
    const { x, y } = transformPoint(current, point);
    const length = Math.hypot(x, y);
    return { x, y, length, residual: radius - length };
  });
  const meanResidual = computeMean(
    observations.map(({ residual }) => Math.abs(residual)),
  );
  const cutoff = Math.max(MIN_OUTLIER_RESIDUAL, OUTLIER_FACTOR * meanResidual);

  const rows: number[][] = [];
  const residuals: number[] = [];
  for (const { x, y, length, residual } of observations) {
    const weight = 1 - (residual / cutoff) ** 2;
    if (weight <= 0) continue;
    const alongX = (weight * x) / length;
    const alongY = (weight * y) / length;
    const depth = -(length ** 2);
    rows.push([
      alongX,
      alongY,
      alongX * x,
      2 * alongX * y,
      alongY * y,
      alongX * depth,
      alongY * depth,
    ]);
    residuals.push(weight * residual);
  }
  const jacobian = new Matrix(rows);
  const transposed = jacobian.transpose();
  const [x = 0, y = 0, xx = 0, xy = 0, yy = 0, tiltX = 0, tiltY = 0] = solve(
    transposed.mmul(jacobian).add(Matrix.diag(damping)),
    transposed.mmul(Matrix.columnVector(residuals)),
  ).to1DArray();
  return [1 + xx, xy, x, xy, 1 + yy, y, tiltX, tiltY, 1];
}

/** The transform that moves the measured rings onto circles of their true radii. */
export function alignRings(measurements: RingMeasurement[]): Homography {
  const ringPoints = listRingPoints(measurements);
  let alignment = createScaling(1, 1);
  if (ringPoints.length < MIN_POINT_COUNT) return alignment;
  const perspectiveDamping =
    measurements.length > 1
      ? PERSPECTIVE_DAMPING
      : SINGLE_RING_PERSPECTIVE_DAMPING;
  const damping = [...AFFINE_DAMPING, perspectiveDamping, perspectiveDamping];
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    alignment = composeHomographies(
      solveStep(ringPoints, alignment, damping),
      alignment,
    );
  }
  return alignment;
}
