import { z } from 'zod';
import { idSchema } from './common';
import { defineRoute } from './route';

const MEDIA_KINDS = ['photo', 'video'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

export const MEDIA_LIMITS = {
  maxVideoSec: 60,
  maxVideoMegabytes: 200,
  maxPhotoMegabytes: 30,
  maxPhotoMegapixels: 64,
  maxDailyUploadCount: 100,
} as const;

export const BYTES_PER_MEGABYTE = 1024 * 1024;

/** A camera that stops at 60 s writes a few frames more, so the length counts in whole seconds. */
export function isVideoTooLong(durationSec: number): boolean {
  return Math.round(durationSec) > MEDIA_LIMITS.maxVideoSec;
}

export const mediaSchema = z.object({
  id: idSchema,
  kind: z.enum(MEDIA_KINDS),
  /** Signed, short-lived and relative to the server's address. */
  url: z.string(),
  /** Pixels, as displayed. */
  width: z.int(),
  height: z.int(),
  videoSec: z.int().nullable(),
});
export type Media = z.infer<typeof mediaSchema>;

export const uploadMedia = defineRoute({
  method: 'POST',
  path: '/media',
  summary: 'Upload one photo or video as multipart/form-data',
  response: mediaSchema,
});
