import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Page } from '../../src/contract/common';
import type { FeedScope, Post } from '../../src/contract/feed';
import type { ServerContext } from '../context';
import { executeWithIndexScans } from '../database/indexScans';
import { createNotFoundError } from '../http/apiError';
import { createPage } from '../http/pagination';
import { countFollowing } from '../profiles/follows';
import { attachPeople, requireVisibleAccount } from '../profiles/people';
import { canSeePerson, selectFollowedIds } from '../profiles/visibility';
import { loadAttachments } from './attachments';
import {
  selectCommentCount,
  selectReactionCount,
  selectRecentEmojis,
} from './postCounts';
import { selectOwnEmoji } from './reactions';
import { decodeSerialCursor } from './serialCursor';
import {
  selectReportedIds,
  selectVisibleComments,
  selectVisiblePosts,
} from './visibleContent';

const PAGE_SIZE = 15;

/** The first page of the visible posts that match `filter`. */
async function loadPostPage(
  context: ServerContext,
  viewerId: string,
  filter: Expression<SqlBool>,
): Promise<Page<Post>> {
  const { db } = context;
  const pageRows = selectVisiblePosts(db, viewerId)
    .selectAll('posts')
    .where(filter)
    .orderBy('posts.serialNumber', 'desc')
    .limit(PAGE_SIZE + 1);
  const latestComment = selectVisibleComments(db, viewerId)
    .select(['displayName as name', 'text'])
    .where(sql<boolean>`post_id = posts.id`)
    .orderBy('comments.serialNumber', 'desc')
    .limit(1);
  const query = db
    .selectFrom(pageRows.as('posts'))
    .selectAll()
    .select([
      selectReactionCount(viewerId).as('visibleReactionCount'),
      selectCommentCount(viewerId).as('visibleCommentCount'),
      selectRecentEmojis(viewerId).as('recentEmojis'),
      selectOwnEmoji(viewerId, 'posts.id').as('ownEmoji'),
      jsonObjectFrom(latestComment).as('latestComment'),
    ])
    .orderBy('serialNumber', 'desc');
  const rows = await executeWithIndexScans(db, query);
  const page = createPage(rows, PAGE_SIZE, row => row.serialNumber);
  const posts = await loadAttachments(
    context,
    viewerId,
    await attachPeople(context, viewerId, page.items),
  );
  return {
    ...page,
    items: posts.map(post => ({
      ...post,
      author: post.person,
      reactionCount: post.visibleReactionCount,
      commentCount: post.visibleCommentCount,
    })),
  };
}

/** Merges one page of each followed author's index, so that other people's posts are never scanned. */
function isInFollowedPage(
  viewerId: string,
  serialBound: number,
): RawBuilder<boolean> {
  return sql<boolean>`posts.serial_number = any(array(
    select latest.serial_number
    from users, lateral (
      select serial_number from posts
      where user_id = users.id and serial_number < ${serialBound}
        and id not in ${selectReportedIds(viewerId, 'post')}
      order by serial_number desc limit ${PAGE_SIZE + 1}
    ) as latest
    where users.id = any(array${selectFollowedIds(viewerId)}) and ${canSeePerson(viewerId)}
    order by latest.serial_number desc limit ${PAGE_SIZE + 1}
  ))`;
}

export async function loadFeedPage(
  context: ServerContext,
  viewerId: string,
  scope: FeedScope,
  cursor: string | undefined,
): Promise<Page<Post>> {
  const serialBound = decodeSerialCursor(cursor);
  const isFollowedOnly =
    scope === 'home' && (await countFollowing(context.db, viewerId)) > 0;
  return loadPostPage(
    context,
    viewerId,
    isFollowedOnly
      ? isInFollowedPage(viewerId, serialBound)
      : sql`posts.serial_number < ${serialBound}`,
  );
}

export async function loadAuthorPage(
  context: ServerContext,
  viewerId: string,
  authorId: string,
  cursor: string | undefined,
): Promise<Page<Post>> {
  const serialBound = decodeSerialCursor(cursor);
  await requireVisibleAccount(context.db, viewerId, authorId);
  return loadPostPage(
    context,
    viewerId,
    sql`posts.user_id = ${authorId} and posts.serial_number < ${serialBound}`,
  );
}

export async function loadPost(
  context: ServerContext,
  viewerId: string,
  postId: string,
): Promise<Post> {
  const { items } = await loadPostPage(
    context,
    viewerId,
    sql`posts.id = ${postId}`,
  );
  const [post] = items;
  if (!post) {
    throw createNotFoundError('Post');
  }
  return post;
}
