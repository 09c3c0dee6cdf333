import type { BowType, Session } from '../../archery/session';
import type { DateOrder } from './dates';

/** The archer's answers to the preview's questions. Maps are keyed by the name in the file. */
export interface ImportChoices {
  dateOrder?: DateOrder;
  /** Whose rows to import from a file that names several archers; null imports all. */
  archerName?: string | null;
  /** A null code leaves the name unmatched. */
  roundCodes?: ReadonlyMap<string, string | null>;
  faceCodes?: ReadonlyMap<string, string | null>;
  bowTypes?: ReadonlyMap<string, BowType>;
}

/** A name in the file that only the archer can match. */
export interface NameQuestion {
  kind: 'round' | 'face';
  name: string;
  /** The round or face codes that fit; null if any round does. */
  candidateCodes: string[] | null;
}

/** What was shot in one of a file's sessions, under the archer's choices so far. */
export interface ResolvedCard {
  card: Pick<Session, 'roundCode' | 'stages' | 'ends' | 'declaredScore'>;
  total: number;
  /** Identifies the result within its day. No choice, language or spreadsheet changes it. */
  fingerprint: string;
  questions: NameQuestion[];
}

/** The account that a file is imported into. */
export interface ImportTarget {
  userId: string;
  /** For a bow whose type neither the file nor the archer states. */
  bowType: BowType;
  /** YYYY-MM-DD. */
  today: string;
  hasSession(id: string): boolean;
}
