import type { Face } from '../archery/face';
import type { Point } from '../archery/session';
import type { ModelRunner, PixelSource } from '../services/scan';
import {
  createBitmapInput,
  getLongerSide,
  MAX_PHOTO_SIDE,
  scaleSize,
  type ScaledPhoto,
} from './bitmap';
import {
  composeHomographies,
  createScaling,
  createTranslation,
  getScale,
  transformPoint,
  type Homography,
} from './homography';
import { findPeaks } from './peaks';
import type { SpotFit } from './spotFit';

/** The point where a shaft enters the paper. */
export interface Tip {
  pixel: Point;
  /** From 0 to 1. */
  confidence: number;
}

/** The perspective-corrected square that the detector sees. Lengths are in face units. */
interface DetectorView {
  center: Point;
  halfSide: number;
  sidePx: number;
}

const MM_PER_CM = 10;
/** The detector was trained on faces at about this radius, within these magnifications. */
const PREFERRED_RADIUS_PX = 255;
const MIN_PX_PER_MM = 0.6;
const MAX_PX_PER_MM = 1.1;
/** Shows enough of a shaft whose tip is on the outer line. */
const MARGIN_PX = 24;
const SIDE_MULTIPLE = 16;
const MAX_SIDE_PX = 1024;
const OUTPUT_STRIDE = 2;
/** The model's bilinear warp skips pixels if it reduces the bitmap by much more than this. */
const MAX_WARP_REDUCTION = 1.4;
const PEAK_RADIUS_CELLS = 2.3;
const MIN_CONFIDENCE = 0.05;

function getDetectorView({ radiusCm, spotBounds }: Face): DetectorView {
  const { minX, maxX, minY, maxY } = spotBounds;
  const radiusMm = radiusCm * MM_PER_CM;
  const radiusPx = Math.min(
    Math.max(PREFERRED_RADIUS_PX, radiusMm * MIN_PX_PER_MM),
    radiusMm * MAX_PX_PER_MM,
    MAX_SIDE_PX / 2 - MARGIN_PX,
  );
  const sidePx =
    Math.round((2 * (radiusPx + MARGIN_PX)) / SIDE_MULTIPLE) * SIDE_MULTIPLE;
  const center = { x: (minX + maxX) / 2, y: (minY + maxY) / 2 };
  return { center, halfSide: sidePx / 2 / radiusPx, sidePx };
}

/** Reads `photo` at the resolution that suits a face of the size that `toPhoto` gives. */
export async function readScaledPhoto(
  photo: PixelSource,
  face: Face,
  toPhoto: Homography,
): Promise<ScaledPhoto> {
  const { halfSide, sidePx } = getDetectorView(face);
  const scale = Math.min(
    1,
    MAX_PHOTO_SIDE / getLongerSide(photo),
    (MAX_WARP_REDUCTION * sidePx) / (2 * halfSide * getScale(toPhoto)),
  );
  const bitmap = await photo.readBitmap(scaleSize(photo, scale));
  return { width: photo.width, height: photo.height, bitmap };
}

/** Returns every possible tip on and around one spot, including very doubtful ones. */
export async function detectTips(
  photo: ScaledPhoto,
  face: Face,
  fit: SpotFit,
  runModel: ModelRunner,
): Promise<Tip[]> {
  const { center, halfSide, sidePx } = getDetectorView(face);
  // Both the view and the model's sampling grid run from -1 to 1, y down.
  const viewToFace = composeHomographies(
    createTranslation(center),
    createScaling(halfSide, -halfSide),
  );
  const viewToPhoto = composeHomographies(fit.toPhoto, viewToFace);
  const photoToGrid = composeHomographies(
    createTranslation({ x: -1, y: -1 }),
    createScaling(2 / photo.width, 2 / photo.height),
  );
  const axis = Float32Array.from(
    { length: sidePx },
    (_, index) => (2 * index + 1) / sidePx - 1,
  );
  const values = await runModel('detector', {
    bitmap: createBitmapInput(photo.bitmap),
    homography: {
      data: Float32Array.from(composeHomographies(photoToGrid, viewToPhoto)),
      dims: [3, 3],
    },
    axis: { data: axis, dims: [sidePx] },
  });

  const cellCount = sidePx / OUTPUT_STRIDE;
  const map = { values, width: cellCount, height: cellCount };
  return findPeaks(map, PEAK_RADIUS_CELLS, MIN_CONFIDENCE).map(
    ({ x, y, mass }) => ({
      pixel: transformPoint(viewToPhoto, {
        x: (2 * x) / cellCount - 1,
        y: (2 * y) / cellCount - 1,
      }),
      // Unlike a cap at 1, this keeps the order of strong peaks.
 confidence: Math.tanh(mass),
    }),
  );
}
