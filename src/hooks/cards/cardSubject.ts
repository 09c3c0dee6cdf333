import type { DateRange } from '../../archery/periods';
import type {
  PeriodStatistics,
  RoundStatistics,
} from '../../archery/periodStatistics';
import type { Session } from '../../archery/session';
import type { SessionRepository } from '../../sync/sessionRepository';
import { readStatisticsReport } from '../stats/statisticsReport';

export type ShareCardParams = { sessionId: string } | { range: DateRange };

export interface SessionSubject {
  session: Session;
  isPersonalBest: boolean;
}

export interface SeasonSubject {
  range: DateRange;
  statistics: PeriodStatistics;
  /** Scored and counted arrows, as on Stats. */
  arrowCount: number;
  /** Most often shot first. */
  rounds: RoundStatistics[];
  /** The best card of the most often shot round. */
  bestSession: Session | null;
}

export type CardSubject = SessionSubject | SeasonSubject;

async function readSessionSubject(
  sessions: SessionRepository,
  sessionId: string,
): Promise<SessionSubject | null> {
  const session = await sessions.readSession(sessionId);
  const { rounds } = await sessions.index.statistics.readAllTime();
  return (
    session && {
      session,
      isPersonalBest: Object.values(rounds).some(
        ({ best }) => best.id === sessionId,
      ),
    }
  );
}

async function readSeasonSubject(
  sessions: SessionRepository,
  counterTotalsByDate: Record<string, number>,
  range: DateRange,
): Promise<SeasonSubject | null> {
  const { totals: statistics, volume } = await readStatisticsReport(
    sessions.index,
    counterTotalsByDate,
    range,
    range.lastDate,
  );
  const arrowCount = volume.scoredCount + volume.counterCount;
  const rounds = Object.values(statistics.rounds).sort(
    (first, second) => second.sessionCount - first.sessionCount,
  );
  const bestSession = rounds[0]
    ? await sessions.readSession(rounds[0].best.id)
    : null;
  return statistics.sessionCount > 0
    ? { range, statistics, arrowCount, rounds, bestSession }
    : null;
}

/** Null for a missing session or a date range without scores. */
export function readCardSubject(
  sessions: SessionRepository,
  counterTotalsByDate: Record<string, number>,
  params: ShareCardParams,
): Promise<CardSubject | null> {
  return 'sessionId' in params
    ? readSessionSubject(sessions, params.sessionId)
    : readSeasonSubject(sessions, counterTotalsByDate, params.range);
}
