import { readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

/** The videos are ffmpeg's `color` and `testsrc` patterns in H.264; each name states the real length. */
export function getVideoPath(fileName: string) {
  return path.join(__dirname, 'fixtures/video', fileName);
}

export function readVideo(fileName: string) {
  return readFileSync(getVideoPath(fileName));
}

export function createImage(width = 400, height = 300) {
  return sharp({
    create: { width, height, channels: 3, background: '#3B8F4A' },
  });
}

export function createPhoto() {
  return createImage().jpeg().toBuffer();
}
