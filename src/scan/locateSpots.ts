import type { ModelRunner, PixelSource, Size } from '../services/scan';
import { createBitmapInput, getLongerSide } from './bitmap';
import { FAMILY_COUNT, type FacePattern } from './facePattern';
import {
  composeHomographies,
  createScaling,
  type Homography,
} from './homography';
import { findPeaks } from './peaks';

export interface SpotCandidate {
  /** An affine estimate of the transform from face units to photo pixels. */
  toPhoto: Homography;
  confidence: number;
}

const SIDE_MULTIPLE = 32;
const OUTPUT_STRIDE = 8;
const PEAK_RADIUS_CELLS = 1.5;
const MIN_CONFIDENCE = 0.05;

function getThumbnailSize(photo: Size, longerSide: number): Size {
  const scale = longerSide / getLongerSide(photo);
  const roundSide = (side: number): number =>
    Math.max(1, Math.round((side * scale) / SIDE_MULTIPLE)) * SIDE_MULTIPLE;
  return { width: roundSide(photo.width), height: roundSide(photo.height) };
}

/** The exponential of [[logRadius + stretch, shear], [shear, logRadius - stretch]]. */
function decodeShape(
  logRadius: number,
  stretch: number,
  shear: number,
): { xx: number; xy: number; yy: number } {
  const magnitude = Math.hypot(stretch, shear) + Number.EPSILON;
  const even = Math.exp(logRadius) * Math.cosh(magnitude);
  const odd = (Math.exp(logRadius) * Math.sinh(magnitude)) / magnitude;
  return {
    xx: even + odd * stretch,
    xy: odd * shear,
    yy: even - odd * stretch,
  };
}

/** Runs the locator on a thumbnail and returns every spot that resembles `pattern`. */
export async function locateSpots(
  photo: PixelSource,
  pattern: FacePattern,
  thumbnailSide: number,
  runModel: ModelRunner,
): Promise<SpotCandidate[]> {
  const thumbnail = await photo.readBitmap(
    getThumbnailSize(photo, thumbnailSide),
  );
  const output = await runModel('locator', {
    bitmap: createBitmapInput(thumbnail),
  });
  const width = thumbnail.width / OUTPUT_STRIDE;
  const height = thumbnail.height / OUTPUT_STRIDE;
  const readChannel = (index: number): Float32Array =>
    output.subarray(index * width * height, (index + 1) * width * height);
  const thumbnailToPhoto = createScaling(
    photo.width / thumbnail.width,
    photo.height / thumbnail.height,
  );
  const faceToDisk = createScaling(
    1 / pattern.diskRadius,
    -1 / pattern.diskRadius,
  );

  const map = { width, height, values: readChannel(pattern.familyIndex) };
  return findPeaks(map, PEAK_RADIUS_CELLS, MIN_CONFIDENCE).map(peak => {
    const cellIndex = Math.floor(peak.y) * width + Math.floor(peak.x);
    const readShape = (index: number): number =>
      readChannel(FAMILY_COUNT + index)[cellIndex] ?? 0;
    const { xx, xy, yy } = decodeShape(
      readShape(0),
      readShape(1),
      readShape(2),
    );
    const x = peak.x * OUTPUT_STRIDE;
    const y = peak.y * OUTPUT_STRIDE;
    const diskToThumbnail: Homography = [xx, xy, x, xy, yy, y, 0, 0, 1];
    return {
      toPhoto: composeHomographies(
        thumbnailToPhoto,
        composeHomographies(diskToThumbnail, faceToDisk),
      ),
      confidence: Math.min(1, peak.mass),
    };
  });
}
