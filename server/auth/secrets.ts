import { createHash, randomBytes } from 'node:crypto';

/** 256 random bits, safe in a URL or a header. */
export function generateSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** SHA-256 in hexadecimal. */
export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('hex');
}
