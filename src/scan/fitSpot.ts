import { sumBy } from '../archery/arithmetic';
import { findMedian } from '../archery/sampleStatistics';
import type { ScaledPhoto } from './bitmap';
import type { FacePattern } from './facePattern';
import {
  alignWithVertical,
  composeHomographies,
  createScaling,
  invertHomography,
} from './homography';
import { alignRings } from './ringAlignment';
import {
  measureBandEdge,
  measureLine,
  measureOuterEdge,
  RAY_COUNT,
  type FaceView,
  type RingMeasurement,
} from './ringEdges';
import { createFlatFit, type RingSag, type SpotFit } from './spotFit';

/** The search width for a new edge, as a share of the width of the band inside it. */
const COARSE_SEARCH = 0.36;
/** As a share of a line's radius: small rings sag little, and holes crowd them. */
const MAX_LINE_SEARCH = 0.08;
/** The following are in radii of the center disk. */
const INITIAL_SEARCH = 0.55;
const MEDIUM_SEARCH = 0.25;
const FINE_SEARCH = 0.15;
const INLIER_TOLERANCE = 0.1;
const SAG_TOLERANCE = 0.025;

const MIN_INLIER_SHARE = 0.6;
const MIN_EDGE_INLIER_SHARE = 0.45;
const MIN_INLIER_COUNT = 20;
const SAG_WINDOW = [-2, -1, 0, 1, 2];
const MIN_SAG_SAMPLES = 3;

function measureEdge(
  view: FaceView,
  { bands }: FacePattern,
  index: number,
  searchWidth: number,
): RingMeasurement[] {
  const inner = bands[index];
  const outer = bands[index + 1];
  if (inner && outer) return [measureBandEdge(view, inner, outer, searchWidth)];
  return inner?.color === 'white' ? [] : [measureOuterEdge(view, searchWidth)];
}

function measureEdges(
  view: FaceView,
  pattern: FacePattern,
  searchDisks: number,
  edgeCount = pattern.bands.length,
): RingMeasurement[] {
  return pattern.bands
    .slice(0, edgeCount)
    .flatMap((_, index) =>
      measureEdge(view, pattern, index, searchDisks * pattern.diskRadius),
    );
}

function measureLines(
  view: FaceView,
  { bands, diskRadius }: FacePattern,
): RingMeasurement[] {
  return bands.flatMap(band =>
    band.lineRadii.map(radius =>
      measureLine(
        view,
        band,
        radius,
        Math.min(FINE_SEARCH * diskRadius, MAX_LINE_SEARCH * radius),
      ),
    ),
  );
}

function alignView(view: FaceView, measurements: RingMeasurement[]): FaceView {
  const toBitmap = composeHomographies(
    view.toBitmap,
    invertHomography(alignRings(measurements)),
  );
  return { ...view, toBitmap: alignWithVertical(toBitmap) };
}

/** Fits the center disk, then adds one edge at a time, each predicted by those inside it. */
function growFit(initialView: FaceView, pattern: FacePattern): FaceView {
  let view = alignView(
    initialView,
    measureEdges(initialView, pattern, INITIAL_SEARCH, 1),
  );
  pattern.bands.forEach((band, index) => {
    const searchWidth = COARSE_SEARCH * (band.outerRadius - band.innerRadius);
    view = alignView(view, [
      ...measureEdges(view, pattern, MEDIUM_SEARCH, index),
      ...measureEdge(view, pattern, index, searchWidth),
    ]);
  });
  return alignView(view, measureEdges(view, pattern, MEDIUM_SEARCH));
}

function isFitSupported(edges: RingMeasurement[], tolerance: number): boolean {
  const countInliers = ({ radius, measuredRadii }: RingMeasurement): number =>
    measuredRadii.filter(
      measured => measured !== null && Math.abs(measured - radius) <= tolerance,
    ).length;
  // A group can hide the first edge, but a face that lacks any other is a different face.
  const hasEveryEdge = edges
    .slice(1)
    .every(
      edge =>
        edge.visibleCount < RAY_COUNT / 2 ||
        countInliers(edge) >= MIN_EDGE_INLIER_SHARE * edge.visibleCount,
    );
  const visibleCount = sumBy(edges, edge => edge.visibleCount);
  const minInlierCount = Math.max(
    MIN_INLIER_COUNT,
    MIN_INLIER_SHARE * visibleCount,
  );
  return hasEveryEdge && sumBy(edges, countInliers) >= minInlierCount;
}

/** A running median ignores shafts and holes. Where a ring is hidden, the ring inside it stands in. */
function estimateSag(
  measurements: RingMeasurement[],
  tolerance: number,
): RingSag[] {
  const sag: RingSag[] = [];
  const sorted = [...measurements].sort(
    (first, second) => first.radius - second.radius,
  );
  for (const { radius, measuredRadii } of sorted) {
    const innerOffsets = sag.at(-1)?.offsets;
    const offsets = measuredRadii.map((_, rayIndex) => {
      const samples = SAG_WINDOW.map(
        step =>
          measuredRadii[(rayIndex + step + RAY_COUNT) % RAY_COUNT] ?? null,
      ).filter(sample => sample !== null);
      const median = findMedian(samples);
      const agreeing = samples.filter(
        sample => Math.abs(sample - median) <= tolerance,
      );
      return agreeing.length >= MIN_SAG_SAMPLES
        ? median - radius
        : (innerOffsets?.[rayIndex] ?? 0);
    });
    sag.push({ radius, offsets });
  }
  return sag;
}

/** Moves `estimate` onto the printed rings. Returns null when the photo shows no such rings there. */
export function fitSpot(
  photo: ScaledPhoto,
  pattern: FacePattern,
  estimate: SpotFit,
): SpotFit | null {
  const { bitmap } = photo;
  const photoToBitmap = createScaling(
    bitmap.width / photo.width,
    bitmap.height / photo.height,
  );
  const view = growFit(
    { bitmap, toBitmap: composeHomographies(photoToBitmap, estimate.toPhoto) },
    pattern,
  );
  const edges = measureEdges(view, pattern, FINE_SEARCH);
  const { diskRadius } = pattern;
  if (!isFitSupported(edges, INLIER_TOLERANCE * diskRadius)) return null;
  const toPhoto = composeHomographies(
    invertHomography(photoToBitmap),
    view.toBitmap,
  );
  return {
    ...createFlatFit(estimate.spotIndex, toPhoto),
    sag: estimateSag(
      [...edges, ...measureLines(view, pattern)],
      SAG_TOLERANCE * diskRadius,
    ),
  };
}
