// Subqueries on a row of `posts`. None of them reads more rows for a more popular post.
import { sql, type RawBuilder } from 'kysely';
import type { ReactionEmoji } from '../../src/contract/feed';
import { canSeePerson, selectBlockedIds } from '../profiles/visibility';
import { selectReportedIds } from './visibleContent';

const RECENT_REACTION_COUNT = 10;

/** Sums `rowCount` over each `blocked_id` that the stored counts include, which a suspended user's is not. */
function sumOverBlockedUsers(
  viewerId: string,
  rowCount: RawBuilder<unknown>,
): RawBuilder<number> {
  return sql<number>`(
    select coalesce(sum((${rowCount})), 0) from unnest(array(
      select id from users where id in ${selectBlockedIds(viewerId)} and suspended_at is null
    )) as blocked_id
  )`;
}

export function selectReactionCount(viewerId: string): RawBuilder<number> {
  const blockedCount = sumOverBlockedUsers(
    viewerId,
    sql`select count(*) from reactions where user_id = blocked_id and target_id = posts.id`,
  );
  return sql<number>`posts.reaction_count - ${blockedCount}`;
}

export function selectCommentCount(viewerId: string): RawBuilder<number> {
  const blockedCount = sumOverBlockedUsers(
    viewerId,
    sql`select count(*) from comments where user_id = blocked_id and post_id = posts.id`,
  );
  const reportedCount = sql`(
    select count(*) from unnest(array(
      select post_id from comments join users on users.id = comments.user_id
      where comments.id in ${selectReportedIds(viewerId, 'comment')} and ${canSeePerson(viewerId)}
    )) as post_id
    where post_id = posts.id
  )`;
  return sql<number>`posts.comment_count - ${blockedCount} - ${reportedCount}`;
}

export function selectRecentEmojis(
  viewerId: string,
): RawBuilder<ReactionEmoji[]> {
  return sql<ReactionEmoji[]>`array(
    select distinct emoji from (
      select emoji from reactions join users on users.id = reactions.user_id
      where post_id = posts.id and users.id <> ${viewerId} and ${canSeePerson(viewerId)}
      order by serial_number desc limit ${RECENT_REACTION_COUNT}
    ) as recent_reactions
  )`;
}
