import { sql, type RawBuilder } from 'kysely';

/**
 * Whether the viewer has blocked the user in `userIdColumn` (such as `posts.userId`), or the
 * reverse. PostgreSQL hashes the uncorrelated subquery once. A null column gives false.
 */
export function isBlockedEitherWay(
  viewerId: string,
  userIdColumn: string,
): RawBuilder<boolean> {
  return sql<boolean>`coalesce(${sql.ref(userIdColumn)} in (
    select blocked_id from blocks where blocker_id = ${viewerId}
    union all
    select blocker_id from blocks where blocked_id = ${viewerId}
  ), false)`;
}

/** Whether the viewer may see the name, comments and reactions of the joined `users` row. */
export function canSeePerson(
  viewerId: string,
  usersAlias = 'users',
): RawBuilder<boolean> {
  return sql<boolean>`(
    ${sql.ref(`${usersAlias}.suspendedAt`)} is null
    and not ${isBlockedEitherWay(viewerId, `${usersAlias}.id`)}
  )`;
}

/** Whether the viewer may see the profile, posts, stories, scores and ranking of the joined `users` row. */
export function canSeeAccount(
  viewerId: string,
  usersAlias = 'users',
): RawBuilder<boolean> {
  const userId = sql.ref(`${usersAlias}.id`);
  return sql<boolean>`(
    ${canSeePerson(viewerId, usersAlias)}
    and (
      not ${sql.ref(`${usersAlias}.isPrivate`)}
      or ${userId} = ${viewerId}
      or ${userId} in (
        select followee_id from follows where follower_id = ${viewerId} and is_approved
      )
    )
  )`;
}

/** Whether the joined `users` row appears in the viewer's search results and public rankings. */
export function isListedAccount(
  viewerId: string,
  usersAlias = 'users',
): RawBuilder<boolean> {
  return sql<boolean>`(
    ${sql.ref(`${usersAlias}.isProfileComplete`)}
    and not ${sql.ref(`${usersAlias}.isPrivate`)}
    and ${canSeePerson(viewerId, usersAlias)}
  )`;
}
