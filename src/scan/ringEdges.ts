// Measures where the printed rings cross rays from the center of a spot.
import { findMedian } from '../archery/sampleStatistics';
import type { Point } from '../archery/session';
import type { Bitmap } from '../services/scan';
import type { Band } from './facePattern';
import { getScale, transformPoint, type Homography } from './homography';

/** A bitmap, and the transform from face units to its pixels. */
export interface FaceView {
  bitmap: Bitmap;
  toBitmap: Homography;
}

export interface RingMeasurement {
  /** The ring's true radius. */
  radius: number;
  /** For each of RAYS, the radius at which the ring appears; null where it was not found. */
  measuredRadii: (number | null)[];
  /** The number of rays on which the ring is inside the photo. */
  visibleCount: number;
}

interface Color {
  red: number;
  green: number;
  blue: number;
}

export const RAY_COUNT = 48;
export const RAYS: Point[] = Array.from({ length: RAY_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * index) / RAY_COUNT;
  return { x: Math.cos(angle), y: Math.sin(angle) };
});

const MAX_STEPS_PER_SIDE = 10;
const MIN_STEP_PX = 0.8;
/** Samples on each side of an edge that must show the two bands' colors. */
const FLANK_LENGTH = 3;
/** The least distance in RGB levels between the colors of neighboring bands. */
const MIN_BAND_CONTRAST = 18;
/** The least share of that distance that an edge must show. */
const MIN_EDGE_STRENGTH = 0.3;
/** The least difference in gray levels between a line and both of its sides. */
const MIN_LINE_STRENGTH = 5;

/** The byte offset of the pixel at `radius` along `ray`, or -1 outside the bitmap. */
function getPixelOffset(
  { bitmap, toBitmap }: FaceView,
  ray: Point,
  radius: number,
): number {
  const { x, y } = transformPoint(toBitmap, {
    x: ray.x * radius,
    y: ray.y * radius,
  });
  const isInside = x >= 0 && x < bitmap.width && y >= 0 && y < bitmap.height;
  return isInside ? (Math.floor(y) * bitmap.width + Math.floor(x)) * 4 : -1;
}

function measureColor(view: FaceView, radius: number): Color {
  const offsets = RAYS.map(ray => getPixelOffset(view, ray, radius)).filter(
    offset => offset >= 0,
  );
  const measureChannel = (channel: number): number =>
    findMedian(offsets.map(offset => view.bitmap.data[offset + channel] ?? 0));
  return {
    red: measureChannel(0),
    green: measureChannel(1),
    blue: measureChannel(2),
  };
}

/** A weighted sum of one pixel's channels; NaN outside the bitmap. */
function readLevel(
  view: FaceView,
  ray: Point,
  radius: number,
  weights: Color,
): number {
  const offset = getPixelOffset(view, ray, radius);
  const { data } = view.bitmap;
  return (
    (data[offset] ?? NaN) * weights.red +
    (data[offset + 1] ?? NaN) * weights.green +
    (data[offset + 2] ?? NaN) * weights.blue
  );
}

interface RingFilter {
  weights: Color;
  minStrength: number;
  getStrength(levels: number[], index: number): number;
}

/** The fractional index of the largest of `strengths`, or null if it is below `minStrength`. */
function findMaximum(strengths: number[], minStrength: number): number | null {
  const maximum = Math.max(...strengths);
  if (maximum < minStrength) return null;
  const index = strengths.indexOf(maximum);
  const before = strengths[index - 1];
  const after = strengths[index + 1];
  if (before === undefined || after === undefined) return null;
  return index + (after - before) / (2 * (2 * maximum - before - after));
}

function measureRing(
  view: FaceView,
  radius: number,
  searchWidth: number,
  filter: RingFilter,
): RingMeasurement {
  const step = Math.max(
    searchWidth / MAX_STEPS_PER_SIDE,
    MIN_STEP_PX / getScale(view.toBitmap),
  );
  const stepsPerSide = Math.max(2, Math.round(searchWidth / step));
  const reach = stepsPerSide + FLANK_LENGTH;
  let visibleCount = 0;
  const measuredRadii = RAYS.map(ray => {
    if (getPixelOffset(view, ray, radius) < 0) return null;
    visibleCount += 1;
    const levels: number[] = [];
    for (let index = -reach; index <= reach; index++) {
      levels.push(readLevel(view, ray, radius + index * step, filter.weights));
    }
    const strengths: number[] = [];
    for (
      let index = FLANK_LENGTH;
      index < levels.length - FLANK_LENGTH;
      index++
    ) {
      strengths.push(filter.getStrength(levels, index) || 0);
    }
    const index = findMaximum(strengths, filter.minStrength);
    return index === null ? null : radius + (index - stepsPerSide) * step;
  });
  return { radius, measuredRadii, visibleCount };
}

function getEdgeStrength(levels: number[], index: number): number {
  let sum = 0;
  for (let distance = 1; distance <= FLANK_LENGTH; distance++) {
    sum +=
      (levels[index + distance] ?? NaN) - (levels[index - distance] ?? NaN);
  }
  return sum / FLANK_LENGTH;
}

function getLineStrength(levels: number[], index: number): number {
  const brighterSide = Math.max(
    levels[index - 2] ?? NaN,
    levels[index + 2] ?? NaN,
  );
  return (levels[index] ?? NaN) - brighterSide;
}

/** The colors are read from the photo itself, so the light and the inks do not matter. */
export function measureBandEdge(
  view: FaceView,
  inner: Band,
  outer: Band,
  searchWidth: number,
): RingMeasurement {
  const radius = inner.outerRadius;
  const getInset = (band: Band): number =>
    Math.min(radius, band.outerRadius - band.innerRadius) * 0.4;
  const innerColor = measureColor(view, radius - getInset(inner));
  const outerColor = measureColor(view, radius + getInset(outer));
  const red = outerColor.red - innerColor.red;
  const green = outerColor.green - innerColor.green;
  const blue = outerColor.blue - innerColor.blue;
  const contrast = Math.hypot(red, green, blue);
  const gain = contrast >= MIN_BAND_CONTRAST ? 1 / contrast ** 2 : 0;
  return measureRing(view, radius, searchWidth, {
    weights: { red: red * gain, green: green * gain, blue: blue * gain },
    minStrength: MIN_EDGE_STRENGTH,
    getStrength: getEdgeStrength,
  });
}

/** The paper's margin is too narrow to sample, but it is always redder than blue or black ink. */
export function measureOuterEdge(
  view: FaceView,
  searchWidth: number,
): RingMeasurement {
  return measureRing(view, 1, searchWidth, {
    weights: { red: 1, green: 0, blue: 0 },
    minStrength: MIN_BAND_CONTRAST,
    getStrength: getEdgeStrength,
  });
}

/** Lines are printed light on dark bands and dark on the others. */
export function measureLine(
  view: FaceView,
  band: Band,
  radius: number,
  searchWidth: number,
): RingMeasurement {
  const isDarkBand = band.color === 'black' || band.color === 'darkBlue';
  const weight = (isDarkBand ? 1 : -1) / 3;
  return measureRing(view, radius, searchWidth, {
    weights: { red: weight, green: weight, blue: weight },
    minStrength: MIN_LINE_STRENGTH,
    getStrength: getLineStrength,
  });
}
