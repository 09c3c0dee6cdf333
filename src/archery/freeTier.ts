import type { SessionOrigin } from './session';

export const FREE_SESSIONS_PER_MONTH = 10;

/** The store renews a subscription at its expiry, and an offline phone cannot learn that it did. */
const OFFLINE_RENEWAL_GRACE_MS = 3 * 24 * 60 * 60 * 1000;

/** Whether the server's last answer still grants Pro at `now`. */
export function hasProAccess(
  { isPro, proExpiresAt }: { isPro: boolean; proExpiresAt: string | null },
  now: Date,
): boolean {
  return (
    isPro &&
    proExpiresAt !== null &&
    now.getTime() < Date.parse(proExpiresAt) + OFFLINE_RENEWAL_GRACE_MS
  );
}

/**
 * The sessions that use the allowance once they have an arrow: those scored for the archer
 * and created in the calendar month of `now`, in the device's time zone.
 */
export function selectMeteredSessions<
  Entry extends { origin: SessionOrigin; startedAt: string },
>(entries: readonly Entry[], now: Date): Entry[] {
  const monthStart = new Date(now.getFullYear(), now.getMonth()).toISOString();
  const monthEnd = new Date(
    now.getFullYear(),
    now.getMonth() + 1,
  ).toISOString();
  return entries.filter(
    ({ origin, startedAt }) =>
      origin === 'scored' && startedAt >= monthStart && startedAt < monthEnd,
  );
}

export function countFreeSessionsLeft(
  meteredSessions: readonly { arrowCount: number }[],
): number {
  const usedCount = meteredSessions.filter(
    session => session.arrowCount > 0,
  ).length;
  return Math.max(FREE_SESSIONS_PER_MONTH - usedCount, 0);
}
