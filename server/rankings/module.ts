import { maxScore, roundByCode } from '../../src/archery/rounds';
import {
  getOwnRank,
  listRanking,
  type RankingEntry,
  type RankingFilter,
} from '../../src/contract/rankings';
import type { ServerContext } from '../context';
import type { Database } from '../database/tables';
import { bindRoute } from '../http/bindRoute';
import { createPage, decodeCursor } from '../http/pagination';
import { attachPeople } from '../profiles/people';
import type { ServerModule } from '../serverModule';
import { openClubRanking, openFollowingRanking } from './groupRanking';
import { mergeRankingCountsJob, openPublicRanking } from './publicRanking';
import {
  cursorSchema,
  PAGE_SIZE,
  type RankedEntry,
  type Ranking,
} from './ranking';
import type { RankingKey } from './tables';
import { updateRankingEntries } from './updateEntries';

async function openRanking(
  db: Database,
  viewerId: string,
  roundCode: string,
  { bowType, scope }: RankingFilter,
): Promise<Ranking> {
  const key: RankingKey = {
    roundCode: roundByCode(roundCode).eventCode,
    bowFilter: bowType ?? 'all',
  };
  switch (scope) {
    case 'everyone':
      return openPublicRanking(db, key, viewerId);
    case 'following':
      return openFollowingRanking(db, key, viewerId);
    default:
      return openClubRanking(db, key, viewerId, scope);
  }
}

function describeEntries(
  context: ServerContext,
  viewerId: string,
  entries: RankedEntry[],
): Promise<(RankedEntry & RankingEntry)[]> {
  return attachPeople(
    context,
    viewerId,
    entries.map(entry => ({
      ...entry,
      percentage:
        (100 * entry.bestScore) / maxScore(roundByCode(entry.roundCode)),
    })),
  );
}

export const rankingsModule: ServerModule = {
  routes: [
    bindRoute(listRanking, async ({ params, query, caller }, context) => {
      const cursor = decodeCursor(cursorSchema, query.cursor);
      const ranking = await openRanking(
        context.db,
        caller.userId,
        params.roundCode,
        query,
      );
      const { items, nextCursor } = createPage(
        await ranking.listEntries(cursor),
        PAGE_SIZE,
        entry => [entry.bestScore, entry.userId],
      );
      return {
        items: await describeEntries(context, caller.userId, items),
        nextCursor,
      };
    }),

    bindRoute(getOwnRank, async ({ params, query, caller }, context) => {
      const ranking = await openRanking(
        context.db,
        caller.userId,
        params.roundCode,
        query,
      );
      const viewerEntry = await ranking.findViewerEntry();
      const [entry = null] = viewerEntry
        ? await describeEntries(context, caller.userId, [viewerEntry])
        : [];
      return { entry };
    }),
  ],
  jobs: [mergeRankingCountsJob],
  onSessionResultChange: updateRankingEntries,
};
