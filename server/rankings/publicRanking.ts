import { sql } from 'kysely';
import { sumBy } from '../../src/archery/arithmetic';
import { definePreparedQuery } from '../database/preparedQuery';
import type { Database } from '../database/tables';
import { defineCronJob } from '../jobs/job';
import { isBlockedEitherWay } from '../profiles/visibility';
import {
  isAfterCursor,
  PAGE_SIZE,
  type RankedEntry,
  type Ranking,
} from './ranking';
import type { RankingKey, RankingsTables } from './tables';

/** Parameters: round code, bow filter, and the bounds to which scores are clamped before they are grouped. */
const selectScoreCounts = definePreparedQuery<{
  score: number;
  archerCount: number;
}>(`
  select greatest($3, least(best_score, $4)) as score, sum(archer_count) as archer_count
  from ranking_counts where round_code = $1 and bow_filter = $2
  group by score
`);

async function addRanks(
  db: Database,
  { roundCode, bowFilter }: RankingKey,
  entries: RankingsTables['rankingEntries'][],
): Promise<RankedEntry[]> {
  if (entries.length === 0) {
    return [];
  }
  const scores = entries.map(entry => entry.bestScore);
  const counts = await selectScoreCounts(db, [
    roundCode,
    bowFilter,
    Math.min(...scores),
    Math.max(...scores) + 1,
  ]);
  const listedCount = sumBy(counts, count => count.archerCount);
  return entries.map(entry => {
    const higherCounts = counts.filter(count => count.score > entry.bestScore);
    return {
      ...entry,
      rank: 1 + sumBy(higherCounts, count => count.archerCount),
      archerCount: entry.isListed ? listedCount : listedCount + 1,
    };
  });
}

/** Every open account. An archer who is hidden by a block keeps their rank, so ranks are the same for all viewers. */
export function openPublicRanking(
  db: Database,
  key: RankingKey,
  viewerId: string,
): Ranking {
  const entries = db
    .selectFrom('rankingEntries')
    .selectAll()
    .where('roundCode', '=', key.roundCode)
    .where('bowFilter', '=', key.bowFilter);
  return {
    async listEntries(cursor) {
      const page = await entries
        .where(
          sql<boolean>`is_listed and not ${isBlockedEitherWay(viewerId, 'userId')}`,
        )
        .where(isAfterCursor(cursor))
        .orderBy('bestScore', 'desc')
        .orderBy('userId', 'desc')
        .limit(PAGE_SIZE + 1)
        .execute();
      return addRanks(db, key, page);
    },
    async findViewerEntry() {
      const viewerEntries = await entries
        .where('userId', '=', viewerId)
        .execute();
      return (await addRanks(db, key, viewerEntries))[0];
    },
  };
}

export const mergeRankingCountsJob = defineCronJob(
  'mergeRankingCounts',
  '*/5 * * * *',
  async ({ db }) => {
    await sql`
    with removed as (
      delete from ranking_counts
      where (round_code, bow_filter, best_score) in (
        select round_code, bow_filter, best_score from ranking_counts
        group by round_code, bow_filter, best_score having count(*) > 1
      )
      returning *
    )
    insert into ranking_counts
    select round_code, bow_filter, best_score, sum(archer_count) from removed
    group by round_code, bow_filter, best_score having sum(archer_count) <> 0
  `.execute(db);
  },
);
