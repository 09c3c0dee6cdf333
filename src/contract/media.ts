import { z } from 'zod';
import { idSchema } from './common';

export const MEDIA_KINDS = ['photo', 'video'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

export const MEDIA_LIMITS = {
  maxVideoSec: 60,
  maxVideoMegabytes: 200,
  maxPhotoMegabytes: 30,
} as const;

export const BYTES_PER_MEGABYTE = 1024 * 1024;

/** A camera that stops at 60 s writes a few frames more, so the length counts in whole seconds. */
export function isVideoTooLong(durationSec: number): boolean {
  return Math.round(durationSec) > MEDIA_LIMITS.maxVideoSec;
}

/** `POST` a multipart body with one file to this path; the response is a `Media`. */
export const MEDIA_UPLOAD_PATH = '/media';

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
