import type { Bitmap, ModelInput, Size } from '../services/scan';

/** A bitmap of a whole photo, and the photo's own size. */
export interface ScaledPhoto extends Size {
  bitmap: Bitmap;
}

/** Photos are reduced to this many pixels on their longer side before they are read. */
export const MAX_PHOTO_SIDE = 2048;
/** A larger photo is refused before it is decoded. Phone cameras reach 200 million. */
export const MAX_PHOTO_PIXEL_COUNT = 210_000_000;

export function scaleSize({ width, height }: Size, scale: number): Size {
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

export function getLongerSide({ width, height }: Size): number {
  return Math.max(width, height);
}

export function createBitmapInput({ data, width, height }: Bitmap): ModelInput {
  return { data, dims: [height, width, 4] };
}
