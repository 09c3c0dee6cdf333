import { sql, type RawBuilder } from 'kysely';
import { CLUB_ROLES, STAFF_ROLES } from '../../src/contract/clubs';
import { requireClubRole } from '../clubs/access';
import type { Database } from '../database/tables';
import { canSeeAccount, canSeePerson } from '../profiles/visibility';
import {
  isAfterCursor,
  PAGE_SIZE,
  type RankedEntry,
  type Ranking,
} from './ranking';
import type { RankingKey } from './tables';

interface Group {
  /** A query that selects the members' user ids. */
  memberIds: RawBuilder<unknown>;
  /** A predicate on a member's `users` row. */
  isVisible: RawBuilder<boolean>;
}

function openGroupRanking(
  db: Database,
  key: RankingKey,
  viewerId: string,
  group: Group,
): Ranking {
  // The array makes the members drive the plan, however many archers the round has.
  const rankedEntries = sql<RankedEntry>`(
    select ranking_entries.*,
      rank() over (order by best_score desc) as rank,
      count(*) over () as archer_count
    from ranking_entries join users on users.id = user_id
    where user_id = any(array(${group.memberIds}))
      and round_code = ${key.roundCode} and bow_filter = ${key.bowFilter}
      and ${group.isVisible}
  )`;
  const entries = db.selectFrom(rankedEntries.as('rankedEntries')).selectAll();
  return {
    listEntries: cursor =>
      entries
        .where(isAfterCursor(cursor))
        .orderBy('bestScore', 'desc')
        .orderBy('userId', 'desc')
        .limit(PAGE_SIZE + 1)
        .execute(),
    findViewerEntry: () =>
      entries.where('userId', '=', viewerId).executeTakeFirst(),
  };
}

export function openFollowingRanking(
  db: Database,
  key: RankingKey,
  viewerId: string,
): Ranking {
  return openGroupRanking(db, key, viewerId, {
    memberIds: sql`
      select followee_id from follows where follower_id = ${viewerId} and is_approved
      union all select ${viewerId}::uuid`,
    isVisible: canSeePerson(viewerId),
  });
}

/** Coaches and admins see their members' sessions, so their ranking includes private accounts. */
export async function openClubRanking(
  db: Database,
  key: RankingKey,
  viewerId: string,
  clubId: string,
): Promise<Ranking> {
  const { role } = await requireClubRole(db, clubId, viewerId, CLUB_ROLES);
  return openGroupRanking(db, key, viewerId, {
    memberIds: sql`select user_id from club_members where club_id = ${clubId}`,
    isVisible: STAFF_ROLES.includes(role)
      ? canSeePerson(viewerId)
      : canSeeAccount(viewerId),
  });
}
