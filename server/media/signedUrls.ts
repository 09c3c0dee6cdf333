import { createHmac, timingSafeEqual } from 'node:crypto';
import type { ServerContext } from '../context';

/** URLs signed within one interval are equal, so that phones can cache the files. */
const SIGNING_INTERVAL_SEC = 15 * 60;

type SigningContext = Pick<ServerContext, 'now' | 'signingSecret'>;

function computeSignature(
  signingSecret: string,
  mediaId: string,
  expires: number,
): string {
  return createHmac('sha256', signingSecret)
    .update(`media:${mediaId}:${expires}`)
    .digest('base64url');
}

/** The URL is valid for 15 to 30 minutes. */
export function signMediaUrl(
  { now, signingSecret }: SigningContext,
  mediaId: string,
): string {
  const intervalIndex = Math.floor(
    now().getTime() / 1000 / SIGNING_INTERVAL_SEC,
  );
  const expires = (intervalIndex + 2) * SIGNING_INTERVAL_SEC;
  const signature = computeSignature(signingSecret, mediaId, expires);
  return `/media/${mediaId}?expires=${expires}&signature=${signature}`;
}

/** `expires` is a Unix time in seconds. */
export function isMediaUrlValid(
  { now, signingSecret }: SigningContext,
  mediaId: string,
  expires: number,
  signature: string,
): boolean {
  const expected = Buffer.from(
    computeSignature(signingSecret, mediaId, expires),
  );
  const actual = Buffer.from(signature);
  return (
    actual.length === expected.length &&
    timingSafeEqual(actual, expected) &&
    now().getTime() < expires * 1000
  );
}
