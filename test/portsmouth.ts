import type { Session } from '../src/archery/session';
import { buildFinishedSession } from './sessionFactory';

const ARROW_COUNT = 60;

/** A finished Portsmouth whose arrows add up to `total`, which is from 60 to 600. */
export function buildPortsmouth(
  total: number,
  overrides: Partial<Session> = {},
): Session {
  const baseValue = Math.floor(total / ARROW_COUNT);
  const labels = Array.from({ length: ARROW_COUNT }, (_, index) =>
    String(index < total % ARROW_COUNT ? baseValue + 1 : baseValue),
  );
  return buildFinishedSession('portsmouth', labels, overrides);
}
