import type { JSONColumnType } from 'kysely';
import type {
  BowType,
  Session,
  SessionOrigin,
} from '../../src/archery/session';
import type { SessionSummary } from '../../src/archery/sessionSummary';
import type { DeviceWrite } from './writeDecision';

/** Computed by the server from a session's document. */
export interface SessionColumns {
  origin: SessionOrigin;
  bowType: BowType;
  /** The document's round, or else the detected one. */
  roundCode: string | null;
  /** Whether this is a complete round that counts for rankings. */
  isRankable: boolean;
  shotDate: string;
  startedAt: string;
  finishedAt: string | null;
  total: number;
  /** A count is null where a declared score does not state it. */
  xCount: number | null;
  tenCount: number | null;
  nineCount: number | null;
  arrowCount: number;
  average: number | null;
  summary: SessionSummary;
}

export interface SessionsTables {
  /** Holds no tombstones: a deletion removes the row, and cascades. */
  sessions: SessionColumns & {
    id: string;
    userId: string;
    document: JSONColumnType<Session>;
  };
  sessionVersions: {
    id: string;
    userId: string;
    changeNumber: number;
    updatedAt: string;
    deviceName: string;
    deviceWrites: JSONColumnType<DeviceWrite[]>;
    documentLength: number;
  };
  sessionChangeCounters: { userId: string; changeNumber: number };
}
