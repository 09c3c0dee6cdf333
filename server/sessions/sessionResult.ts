import { detectRounds } from '../../src/archery/roundDetection';
import type { Session, SessionOrigin } from '../../src/archery/session';
import { summarizeSession } from '../../src/archery/sessionSummary';
import type { SessionColumns } from './tables';

const RANKABLE_ORIGINS: readonly SessionOrigin[] = ['scored', 'competition'];

/** The derived columns of a finished session. */
export type SessionResult = SessionColumns & { finishedAt: string };

/** A side is null where the session is absent or unfinished. The two sides always differ. */
export interface SessionResultChange {
  userId: string;
  sessionId: string;
  previous: SessionResult | null;
  current: SessionResult | null;
}

/** Where several rounds match, only the archer can say which one was shot. */
function detectRoundCode(session: Session): string | null {
  const [round, ...otherRounds] = session.finishedAt
    ? detectRounds(session)
    : [];
  return round && otherRounds.length === 0 ? round.code : null;
}

export function createSessionColumns(
  summary: SessionColumns['summary'],
  isRankable: boolean,
): SessionColumns {
  return {
    origin: summary.origin,
    bowType: summary.bowType,
    roundCode: summary.roundCode,
    isRankable,
    shotDate: summary.shotDate,
    startedAt: summary.startedAt,
    finishedAt: summary.finishedAt,
    total: summary.total,
    xCount: summary.xCount,
    tenCount: summary.tenCount,
    nineCount: summary.nineCount,
    arrowCount: summary.arrowCount,
    average: summary.average,
    summary,
  };
}

export function deriveSessionColumns(session: Session): SessionColumns {
  const roundCode = session.roundCode ?? detectRoundCode(session);
  const summary = summarizeSession({ ...session, roundCode });
  const isRankable =
    summary.isCompleteRound &&
    session.finishedAt !== null &&
    session.declaredScore === null &&
    RANKABLE_ORIGINS.includes(session.origin);
  return createSessionColumns(summary, isRankable);
}

export function getSessionResult(
  columns: SessionColumns | null,
): SessionResult | null {
  return columns?.finishedAt
    ? { ...columns, finishedAt: columns.finishedAt }
    : null;
}
