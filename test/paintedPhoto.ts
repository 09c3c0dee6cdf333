import type { Face } from '../src/archery/face';
import { getSignedDistance } from '../src/archery/geometry';
import type { Point } from '../src/archery/session';
import type { Bitmap, PixelSource, Size } from '../src/services/scan';

const INKS: Record<string, number[]> = {
  gold: [240, 215, 30],
  red: [220, 45, 55],
  lightBlue: [10, 150, 210],
  darkBlue: [30, 35, 120],
  black: [35, 35, 35],
  white: [235, 235, 230],
};

/** Paints one spot of `face`, with `toFacePoint` giving the face point that each pixel shows. */
export function paintFace(
  face: Face,
  size: Size,
  toFacePoint: (pixel: Point) => Point,
): Bitmap {
  const data = new Uint8Array(size.width * size.height * 4);
  for (let row = 0; row < size.height; row++) {
    for (let column = 0; column < size.width; column++) {
      const point = toFacePoint({ x: column + 0.5, y: row + 0.5 });
      const shape = face.drawing.findLast(
        each => getSignedDistance(each, point) <= 0,
      );
      data.set(INKS[shape?.fill ?? 'white']!, (row * size.width + column) * 4);
    }
  }
  return { ...size, data };
}

export function createBlankPhoto(photoSize: Size): PixelSource {
  return {
    ...photoSize,
    readBitmap: async size => ({
      ...size,
      data: new Uint8Array(size.width * size.height * 4),
    }),
  };
}
