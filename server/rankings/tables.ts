import type { BowType } from '../../src/archery/session';

export type BowFilter = BowType | 'all';

/** Identifies a ranking. */
export interface RankingKey {
  /** A round's `eventCode`. */
  roundCode: string;
  bowFilter: BowFilter;
}

export interface RankingsTables {
  rankingEntries: RankingKey & {
    userId: string;
    bowType: BowType;
    bestScore: number;
    shotDate: string;
    isListed: boolean;
  };
  rankingCounts: RankingKey & { bestScore: number; archerCount: number };
}
