import type { Face } from '../archery/face';
import type { Point } from '../archery/session';
import type { ModelRunner } from '../services/scan';
import { createBitmapInput, type ScaledPhoto } from './bitmap';
import { getDetectorView } from './detectorView';
import {
  composeHomographies,
  createScaling,
  createTranslation,
  transformPoint,
} from './homography';
import { findPeaks } from './peaks';
import type { SpotFit } from './spotFit';

/** The point where a shaft enters the paper. */
export interface Tip {
  pixel: Point;
  /** From 0 to 1. */
  confidence: number;
}

const OUTPUT_STRIDE = 2;
const PEAK_RADIUS_CELLS = 2.3;
const MIN_MASS = 0.1;

/** Returns every possible tip on and around one spot, including very doubtful ones. */
export async function detectTips(
  photo: ScaledPhoto,
  face: Face,
  fit: SpotFit,
  runModel: ModelRunner,
): Promise<Tip[]> {
  const { center, halfSide, sidePx } = getDetectorView(
    face,
    photo,
    fit.toPhoto,
  );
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
  return findPeaks(map, PEAK_RADIUS_CELLS, MIN_MASS).map(({ x, y, mass }) => ({
    pixel: transformPoint(viewToPhoto, {
      x: (2 * x) / cellCount - 1,
      y: (2 * y) / cellCount - 1,
    }),
    // Unlike a cap at 1, this keeps the order of strong peaks.
    confidence: Math.tanh(mass),
  }));
}
