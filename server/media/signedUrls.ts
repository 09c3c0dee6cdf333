import { createHmac, timingSafeEqual } from 'node:crypto';
import { z } from 'zod';
import { idSchema } from '../../src/contract/common';
import type { ServerContext } from '../context';

/** URLs signed within one interval are equal, so that phones can cache the files. */
const SIGNING_INTERVAL_SEC = 15 * 60;

const signedQuerySchema = z.object({
  viewer: idSchema,
  /** Unix time in seconds. */
  expires: z.coerce.number(),
  signature: z.hash('sha256'),
});

function computeSignature(
  signingSecret: string,
  viewerId: string,
  mediaId: string,
  expires: number,
): Buffer {
  return createHmac('sha256', signingSecret)
    .update(`media:${mediaId}:${viewerId}:${expires}`)
    .digest();
}

/** The URL is valid for 15 to 30 minutes. */
export function signMediaUrl(
  { now, signingSecret }: ServerContext,
  viewerId: string,
  mediaId: string,
): string {
  const intervalIndex = Math.floor(
    now().getTime() / 1000 / SIGNING_INTERVAL_SEC,
  );
  const expires = (intervalIndex + 2) * SIGNING_INTERVAL_SEC;
  const signature = computeSignature(signingSecret, viewerId, mediaId, expires);
  return `/media/${mediaId}?viewer=${viewerId}&expires=${expires}&signature=${signature.toString('hex')}`;
}

/** Returns the id of the viewer whom the URL was signed for, or null if it is unsigned, altered or expired. */
export function verifyMediaUrl(
  { now, signingSecret }: ServerContext,
  mediaId: string,
  query: unknown,
): string | null {
  const { data } = signedQuerySchema.safeParse(query);
  if (!data || now().getTime() >= data.expires * 1000) {
    return null;
  }
  const isAuthentic = timingSafeEqual(
    Buffer.from(data.signature, 'hex'),
    computeSignature(signingSecret, data.viewer, mediaId, data.expires),
  );
  return isAuthentic ? data.viewer : null;
}
