import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
  type SkData,
  type SkImage,
} from '@shopify/react-native-skia';
import type { Bitmap, PixelSource, Size } from '../services/scan';
import {
  getLongerSide,
  MAX_PHOTO_PIXEL_COUNT,
  MAX_PHOTO_SIDE,
  scaleSize,
} from './bitmap';

const PIXEL_FORMAT = {
  colorType: ColorType.RGBA_8888,
  alphaType: AlphaType.Premul,
};
const BYTES_PER_PIXEL = 4;

function getImageSize(image: SkImage): Size {
  return { width: image.width(), height: image.height() };
}

/** Draws on the CPU, so the pixels need no readback from the GPU. */
function drawBitmap(image: SkImage, size: Size): Bitmap {
  const surface = Skia.Surface.Make(size.width, size.height);
  if (!surface)
    throw new Error(`Cannot allocate a ${size.width} x ${size.height} surface`);
  const canvas = surface.getCanvas();
  // drawImageRectOptions ignores mipmaps, so a thumbnail would skip most pixels.
  canvas.scale(size.width / image.width(), size.height / image.height());
  canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Nearest);
  const snapshot = surface.makeImageSnapshot();
  const data = snapshot.readPixels(0, 0, { ...size, ...PIXEL_FORMAT });
  snapshot.dispose();
  surface.dispose();
  if (!(data instanceof Uint8Array))
    throw new Error('readPixels returned no RGBA bytes');
  return { ...size, data };
}

/** Frees the native memory of `image` and `data` at once, without waiting for garbage collection. */
function consumeImage<Result>(
  data: SkData,
  image: SkImage | null,
  readImage: (image: SkImage) => Result,
): Result {
  try {
    if (!image) throw new Error('The data is not a supported image');
    return readImage(image);
  } finally {
    image?.dispose();
    data.dispose();
  }
}

function resizeBitmap(
  { width, height, data: bytes }: Bitmap,
  size: Size,
): Bitmap {
  const data = Skia.Data.fromBytes(bytes);
  const image = Skia.Image.MakeImage(
    { width, height, ...PIXEL_FORMAT },
    data,
    width * BYTES_PER_PIXEL,
  );
  return consumeImage(data, image, source => drawBitmap(source, size));
}

/** Skia applies the EXIF orientation while it decodes. */
export async function decodePhotoWithSkia(uri: string): Promise<PixelSource> {
  const data = await Skia.Data.fromURI(uri);
  return consumeImage(data, Skia.Image.MakeImageFromEncoded(data), image => {
    const photoSize = getImageSize(image);
    if (photoSize.width * photoSize.height > MAX_PHOTO_PIXEL_COUNT) {
      throw new RangeError(
        `The photo has more than ${MAX_PHOTO_PIXEL_COUNT} pixels`,
      );
    }
    const scale = Math.min(1, MAX_PHOTO_SIDE / getLongerSide(photoSize));
    const bitmap = drawBitmap(image, scaleSize(photoSize, scale));
    return {
      ...photoSize,
      readBitmap: async size => resizeBitmap(bitmap, size),
    };
  });
}
