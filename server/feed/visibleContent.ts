import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { ReportTarget } from '../../src/contract/moderation';
import type { Database, Tables } from '../database/tables';
import { createNotFoundError } from '../http/apiError';
import { canSeeAccount, canSeePerson } from '../profiles/visibility';

type AuthoredQuery<Table extends keyof Tables> = SelectQueryBuilder<
  Tables,
  Table | 'users',
  object
>;

/** A subquery of the content that the viewer has reported, which is hidden from them. */
export function selectReportedIds(
  viewerId: string,
  kind: ReportTarget['kind'],
): RawBuilder<string> {
  return sql<string>`(select target_id from reports where reporter_id = ${viewerId} and target_kind = ${kind})`;
}

export function selectVisiblePosts(
  db: Database,
  viewerId: string,
): AuthoredQuery<'posts'> {
  return db
    .selectFrom('posts')
    .innerJoin('users', 'users.id', 'posts.userId')
    .where(canSeeAccount(viewerId))
    .where('posts.id', 'not in', selectReportedIds(viewerId, 'post'));
}

export function selectVisibleStories(
  db: Database,
  viewerId: string,
  now: Date,
): AuthoredQuery<'stories'> {
  return db
    .selectFrom('stories')
    .innerJoin('users', 'users.id', 'stories.userId')
    .where('stories.expiresAt', '>=', now.toISOString())
    .where(canSeeAccount(viewerId))
    .where('stories.id', 'not in', selectReportedIds(viewerId, 'story'));
}

/** The caller checks that the comments' post is visible. */
export function selectVisibleComments(
  db: Database,
  viewerId: string,
): AuthoredQuery<'comments'> {
  return db
    .selectFrom('comments')
    .innerJoin('users', 'users.id', 'comments.userId')
    .where(canSeePerson(viewerId))
    .where('comments.id', 'not in', selectReportedIds(viewerId, 'comment'));
}

export function requireVisiblePost(
  db: Database,
  viewerId: string,
  postId: string,
): Promise<{ userId: string }> {
  return selectVisiblePosts(db, viewerId)
    .select('posts.userId')
    .where('posts.id', '=', postId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Post'));
}

export function requireVisibleStory(
  db: Database,
  viewerId: string,
  storyId: string,
  now: Date,
): Promise<{ userId: string }> {
  return selectVisibleStories(db, viewerId, now)
    .select('stories.userId')
    .where('stories.id', '=', storyId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Story'));
}
