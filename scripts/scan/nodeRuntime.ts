import path from 'node:path';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import sharp from 'sharp';
import { MAX_PHOTO_PIXEL_COUNT, MAX_PHOTO_SIDE } from '../../src/scan/bitmap';
import { createModelRunner } from '../../src/scan/modelRunner';
import {
  MODEL_FILE_NAMES,
  type PixelSource,
  type ScanRuntime,
} from '../../src/services/scan';

const MODEL_DIRECTORY = path.join(__dirname, '../../assets/models');

async function decodePhoto(filePath: string): Promise<PixelSource> {
  const image = sharp(filePath, {
    autoOrient: true,
    failOn: 'error',
    limitInputPixels: MAX_PHOTO_PIXEL_COUNT,
  });
  const { width, height } = (await image.metadata()).autoOrient;
  const { data, info } = await image
    .resize(MAX_PHOTO_SIDE, MAX_PHOTO_SIDE, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const raw = {
    width: info.width,
    height: info.height,
    channels: info.channels,
  };
  return {
    width,
    height,
    readBitmap: async size => ({
      ...size,
      data: new Uint8Array(
        await sharp(data, { raw })
          .resize({ ...size, fit: 'fill', kernel: 'cubic' })
          .ensureAlpha()
          .raw()
          .toBuffer(),
      ),
    }),
  };
}

/** Takes file paths as URIs, and runs the models on one thread. */
export const nodeScanRuntime: ScanRuntime = {
  decodePhoto,
  runModel: createModelRunner(async name => ({
    Tensor,
    session: await InferenceSession.create(
      path.join(MODEL_DIRECTORY, MODEL_FILE_NAMES[name]),
      { intraOpNumThreads: 1 },
    ),
  })),
};
