import type { Face } from '../archery/face';
import { getBounds, type Bounds } from '../archery/geometry';
import type { Point } from '../archery/session';
import type { PixelSource, Size } from '../services/scan';
import {
  getLongerSide,
  MAX_PHOTO_SIDE,
  scaleSize,
  type ScaledPhoto,
} from './bitmap';
import { getScale, transformPoint, type Homography } from './homography';

/** The perspective-corrected square that the detector sees. Lengths are in face units. */
interface DetectorView {
  center: Point;
  halfSide: number;
  sidePx: number;
}

const MM_PER_CM = 10;
const PREFERRED_HALF_SIDE_PX = 255;
/** The magnifications that the detector was trained for. */
const MIN_PX_PER_MM = 0.5;
const MAX_PX_PER_MM = 1.1;
/** Shows enough of a shaft whose tip is on the outer line. */
const MARGIN_PX = 24;
const SIDE_MULTIPLE = 16;
const MAX_SIDE_PX = 1024;
/** The model's bilinear warp skips pixels if it reduces the bitmap by much more than this. */
const MAX_WARP_REDUCTION = 1.4;
const VISIBILITY_STEP = 1 / 8;

/** The extent of the part of a spot that is inside `photo`. */
function getVisibleBounds(
  { spotBounds }: Face,
  photo: Size,
  toPhoto: Homography,
): Bounds {
  const { minX, maxX, minY, maxY } = spotBounds;
  const corners: Point[] = [];
  for (let y = minY; y <= maxY; y += VISIBILITY_STEP) {
    for (let x = minX; x <= maxX; x += VISIBILITY_STEP) {
      const pixel = transformPoint(toPhoto, { x, y });
      if (
        pixel.x < 0 ||
        pixel.x > photo.width ||
        pixel.y < 0 ||
        pixel.y > photo.height
      )
        continue;
      corners.push(
        {
          x: Math.max(minX, x - VISIBILITY_STEP),
          y: Math.max(minY, y - VISIBILITY_STEP),
        },
        {
          x: Math.min(maxX, x + VISIBILITY_STEP),
          y: Math.min(maxY, y + VISIBILITY_STEP),
        },
      );
    }
  }
  return corners.length > 0 ? getBounds(corners) : spotBounds;
}

/** Frames the visible part of a spot, so that a close-up is read in more detail. */
export function getDetectorView(
  face: Face,
  photo: Size,
  toPhoto: Homography,
): DetectorView {
  const { minX, maxX, minY, maxY } = getVisibleBounds(face, photo, toPhoto);
  const halfExtent = Math.max(maxX - minX, maxY - minY) / 2;
  const mmPerUnit = face.radiusCm * MM_PER_CM;
  const pxPerUnit = Math.min(
    Math.max(PREFERRED_HALF_SIDE_PX / halfExtent, mmPerUnit * MIN_PX_PER_MM),
    mmPerUnit * MAX_PX_PER_MM,
    (MAX_SIDE_PX / 2 - MARGIN_PX) / halfExtent,
  );
  const sidePx =
    Math.round((2 * (halfExtent * pxPerUnit + MARGIN_PX)) / SIDE_MULTIPLE) *
    SIDE_MULTIPLE;
  const center = { x: (minX + maxX) / 2, y: (minY + maxY) / 2 };
  return { center, halfSide: sidePx / 2 / pxPerUnit, sidePx };
}

/** Reads `photo` at the resolution that suits a face of the size that `toPhoto` gives. */
export async function readScaledPhoto(
  photo: PixelSource,
  face: Face,
  toPhoto: Homography,
): Promise<ScaledPhoto> {
  const { halfSide, sidePx } = getDetectorView(face, photo, toPhoto);
  const scale = Math.min(
    1,
    MAX_PHOTO_SIDE / getLongerSide(photo),
    (MAX_WARP_REDUCTION * sidePx) / (2 * halfSide * getScale(toPhoto)),
  );
  const bitmap = await photo.readBitmap(scaleSize(photo, scale));
  return { width: photo.width, height: photo.height, bitmap };
}
