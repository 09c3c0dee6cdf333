import { sql, type RawBuilder } from 'kysely';

/** A subquery of the users whom the viewer has blocked or is blocked by. */
export function selectBlockedIds(viewerId: string): RawBuilder<string> {
  return sql<string>`(
    select blocked_id from blocks where blocker_id = ${viewerId}
    union all
    select blocker_id from blocks where blocked_id = ${viewerId}
  )`;
}

/** A subquery of the viewer and the users whom the viewer follows with approval, as `user_id`. */
export function selectFollowedIds(viewerId: string): RawBuilder<string> {
  return sql<string>`(
    select ${viewerId}::uuid as user_id
    union all
    select followee_id from follows where follower_id = ${viewerId} and is_approved
  )`;
}

/**
 * Whether the viewer has blocked the user in `userIdColumn` (such as `posts.userId`), or the
 * reverse. PostgreSQL hashes the uncorrelated subquery once. A null column gives false.
 */
export function isBlockedEitherWay(
  viewerId: string,
  userIdColumn: string,
): RawBuilder<boolean> {
  return sql<boolean>`coalesce(${sql.ref(userIdColumn)} in ${selectBlockedIds(viewerId)}, false)`;
}

/** Whether the viewer may see the name, comments and reactions of the joined `users` row. */
export function canSeePerson(viewerId: string): RawBuilder<boolean> {
  return sql<boolean>`(
    users.suspended_at is null and not ${isBlockedEitherWay(viewerId, 'users.id')}
  )`;
}

/** The negation of `canSeePerson`, for a query that does not join `users`. A null column gives false. */
export function isHiddenPerson(
  viewerId: string,
  userIdColumn: string,
): RawBuilder<boolean> {
  return sql<boolean>`coalesce(
    (select not ${canSeePerson(viewerId)} from users where users.id = ${sql.ref(userIdColumn)}),
    false
  )`;
}

/** Whether the viewer may see the profile, posts, stories, scores and ranking of the joined `users` row. */
export function canSeeAccount(viewerId: string): RawBuilder<boolean> {
  return sql<boolean>`(
    ${canSeePerson(viewerId)}
    and (not users.is_private or users.id in ${selectFollowedIds(viewerId)})
  )`;
}

/** Whether the joined `users` row appears in the viewer's search results. */
export function isListedAccount(viewerId: string): RawBuilder<boolean> {
  return sql<boolean>`(
    users.is_profile_complete and not users.is_private and ${canSeePerson(viewerId)}
  )`;
}
