import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import { idSchema } from '../../src/contract/common';
import type { RankingsTables } from './tables';

export const PAGE_SIZE = 30;

export type RankedEntry = RankingsTables['rankingEntries'] & {
  rank: number;
  archerCount: number;
};

/** The score and user id of the last entry that the client has. */
export const cursorSchema = z.tuple([z.int32(), idSchema]);
type Cursor = z.infer<typeof cursorSchema> | null;

/** One ranking as one viewer sees it. */
export interface Ranking {
  /** Up to `PAGE_SIZE + 1` entries, by descending score and user id. */
  listEntries(cursor: Cursor): Promise<RankedEntry[]>;
  findViewerEntry(): Promise<RankedEntry | undefined>;
}

export function isAfterCursor(cursor: Cursor): RawBuilder<boolean> {
  return cursor
    ? sql`(best_score, user_id) < (${cursor[0]}, ${cursor[1]})`
    : sql`true`;
}
