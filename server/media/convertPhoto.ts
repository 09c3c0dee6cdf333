import { createReadStream } from 'node:fs';
import { stat, writeFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { filetypemime } from 'magic-bytes.js';
import sharp from 'sharp';
import { BYTES_PER_MEGABYTE, MEDIA_LIMITS } from '../../src/contract/media';
import { createFileTooLargeError, createUnsupportedMediaError } from './errors';
import type { MediaProperties } from './tables';

const PHOTO_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
const SIGNATURE_BYTE_COUNT = 64;
const MAX_SIZE = { width: 1440, height: 1920 };

// The cache would keep deleted uploads open.
sharp.cache(false);

export async function isPhotoFile(filePath: string): Promise<boolean> {
  const signature = await buffer(
    createReadStream(filePath, { end: SIGNATURE_BYTE_COUNT }),
  );
  return filetypemime(signature).some(type => PHOTO_MIME_TYPES.includes(type));
}

/** Writes an upright JPEG of feed size. sharp copies no metadata. */
export async function convertPhoto(
  inputPath: string,
  outputPath: string,
): Promise<MediaProperties> {
  const { maxPhotoMegabytes, maxPhotoMegapixels } = MEDIA_LIMITS;
  if ((await stat(inputPath)).size > maxPhotoMegabytes * BYTES_PER_MEGABYTE) {
    throw createFileTooLargeError(maxPhotoMegabytes);
  }
  // Many phone cameras write JPEGs that decode with warnings.
  const { data, info } = await sharp(inputPath, {
    limitInputPixels: maxPhotoMegapixels * 1e6,
    failOn: 'truncated',
  })
    .autoOrient()
    .resize({ ...MAX_SIZE, fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    // Full chroma keeps the text of share cards sharp.
    .jpeg({ quality: 82, chromaSubsampling: '4:4:4' })
    .toBuffer({ resolveWithObject: true })
    .catch(() => {
      throw createUnsupportedMediaError(
        `is corrupt or exceeds ${maxPhotoMegapixels} megapixels`,
      );
    });
  await writeFile(outputPath, data);
  return {
    kind: 'photo',
    width: info.width,
    height: info.height,
    videoSec: null,
  };
}
