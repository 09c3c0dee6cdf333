import { inverse, Matrix, solve } from 'ml-matrix';
import { ORIGIN } from '../archery/geometry';
import type { Point } from '../archery/session';

type Row = readonly [number, number, number];
/** A projective transform of the plane: a 3 × 3 matrix in row-major order. */
export type Homography = readonly [...Row, ...Row, ...Row];

const DERIVATIVE_STEP = 1e-3;

function convertToMatrix(homography: Homography): Matrix {
  return Matrix.from1DArray(3, 3, homography);
}

function convertToHomography(values: readonly number[]): Homography {
  return values as Homography;
}

export function transformPoint(matrix: Homography, { x, y }: Point): Point {
  const weight = matrix[6] * x + matrix[7] * y + matrix[8];
  return {
    x: (matrix[0] * x + matrix[1] * y + matrix[2]) / weight,
    y: (matrix[3] * x + matrix[4] * y + matrix[5]) / weight,
  };
}

/** The transform that applies `inner`, then `outer`. */
export function composeHomographies(
  outer: Homography,
  inner: Homography,
): Homography {
  return convertToHomography(
    convertToMatrix(outer).mmul(convertToMatrix(inner)).to1DArray(),
  );
}

export function invertHomography(homography: Homography): Homography {
  return convertToHomography(inverse(convertToMatrix(homography)).to1DArray());
}

/** The transform through four [source, destination] pairs, no three of them collinear. */
export function solveHomography(pairs: [Point, Point][]): Homography {
  const coefficients = pairs.flatMap(([{ x, y }, to]) => [
    [x, y, 1, 0, 0, 0, -x * to.x, -y * to.x],
    [0, 0, 0, x, y, 1, -x * to.y, -y * to.y],
  ]);
  const constants = Matrix.columnVector(
    pairs.flatMap(([, to]) => [to.x, to.y]),
  );
  return convertToHomography([
    ...solve(coefficients, constants).to1DArray(),
    1,
  ]);
}

/** The images of the unit x and y vectors at the origin. */
function getAxes(homography: Homography): [Point, Point] {
  const center = transformPoint(homography, ORIGIN);
  const getAxis = (step: Point): Point => {
    const { x, y } = transformPoint(homography, step);
    return {
      x: (x - center.x) / DERIVATIVE_STEP,
      y: (y - center.y) / DERIVATIVE_STEP,
    };
  };
  return [
    getAxis({ x: DERIVATIVE_STEP, y: 0 }),
    getAxis({ x: 0, y: DERIVATIVE_STEP }),
  ];
}

/** The mean magnification at the origin. */
export function getScale(homography: Homography): number {
  const [xAxis, yAxis] = getAxes(homography);
  return Math.sqrt(Math.abs(xAxis.x * yAxis.y - xAxis.y * yAxis.x));
}

export function createRotation(angle: number): Homography {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return [cosine, -sine, 0, sine, cosine, 0, 0, 0, 1];
}

/** Rings do not show which way is up, so the top of the photo is taken as the top of the face. */
export function alignWithVertical(toPhoto: Homography): Homography {
  const [xAxis, yAxis] = getAxes(toPhoto);
  return composeHomographies(
    toPhoto,
    createRotation(Math.atan2(yAxis.x, xAxis.x)),
  );
}

export function createScaling(scaleX: number, scaleY: number): Homography {
  return [scaleX, 0, 0, 0, scaleY, 0, 0, 0, 1];
}

export function createTranslation({ x, y }: Point): Homography {
  return [1, 0, x, 0, 1, y, 0, 0, 1];
}
