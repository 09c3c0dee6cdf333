import { readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import type { AccountClient } from '../dev/server/apiClient';
import { buildFinishedSession } from './sessionFactory';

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

/** Saves a WA 70 m round of 72 nines, which totals 648. */
export async function saveRound(
  account: AccountClient,
  overrides?: Parameters<typeof buildFinishedSession>[2],
) {
  const session = buildFinishedSession('wa720_70', '9', overrides);
  await account.saveSession(session);
  return { sessionId: session.id };
}
