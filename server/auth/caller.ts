import { ApiError } from '../http/apiError';

/** The account behind a valid session token. */
export interface Caller {
  userId: string;
  tokenHash: string;
  isPro: boolean;
}

export function isProActive(proExpiresAt: string | null, now: Date): boolean {
  return proExpiresAt !== null && new Date(proExpiresAt) > now;
}

export function requirePro(caller: Caller): void {
  if (!caller.isPro) {
    throw new ApiError(403, 'errors.proRequired', 'This route requires Pro');
  }
}
