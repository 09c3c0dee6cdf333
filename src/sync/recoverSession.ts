import type { Session } from '../archery/session';
import type { SessionSummary } from '../archery/sessionSummary';
import { getRoundStages, roundByCode } from '../archery/rounds';

/** A total-only card that keeps the score of a session whose arrows are unreadable. */
export function recoverSession(summary: SessionSummary): Session {
  const {
    id,
    bowType,
    bowSetupId,
    title,
    shotDate,
    startedAt,
    total,
    hitCount,
    goldCount,
    xCount,
  } = summary;
  // A total-only card with a round counts as that whole round.
  const roundCode = summary.isCompleteRound ? summary.roundCode : null;
  return {
    id,
    origin: 'import',
    bowType,
    bowSetupId,
    shaftMm: null,
    roundCode,
    title,
    guest: null,
    notes: '',
    shotDate,
    startedAt,
    finishedAt: summary.finishedAt ?? startedAt,
    stages: roundCode === null ? [] : getRoundStages(roundByCode(roundCode)),
    ends: [],
    declaredScore: { total, hitCount, goldCount, xCount },
  };
}
