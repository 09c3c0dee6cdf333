import type { Page } from '../../src/contract/common';
import type { Comment } from '../../src/contract/feed';
import type { ServerContext } from '../context';
import { executeWithIndexScans } from '../database/indexScans';
import type { Database } from '../database/tables';
import { createForbiddenError } from '../http/apiError';
import { createPage } from '../http/pagination';
import { attachPeople } from '../profiles/people';
import { decodeSerialCursor } from './serialCursor';
import { requireVisiblePost, selectVisibleComments } from './visibleContent';

const PAGE_SIZE = 30;

export async function loadCommentPage(
  context: ServerContext,
  viewerId: string,
  postId: string,
  cursor: string | undefined,
): Promise<Page<Comment>> {
  const serialBound = decodeSerialCursor(cursor);
  await requireVisiblePost(context.db, viewerId, postId);
  const query = selectVisibleComments(context.db, viewerId)
    .selectAll('comments')
    .where('postId', '=', postId)
    .where('serialNumber', '<', serialBound)
    .orderBy('serialNumber', 'desc')
    .limit(PAGE_SIZE + 1);
  const rows = await executeWithIndexScans(context.db, query);
  const page = createPage(rows, PAGE_SIZE, row => row.serialNumber);
  const comments = await attachPeople(context, viewerId, page.items);
  return {
    ...page,
    items: comments.map(comment => ({ ...comment, author: comment.person })),
  };
}

/** A comment may be deleted by its author and by the author of its post. One that no longer exists passes. */
export async function requireCommentControl(
  db: Database,
  userId: string,
  commentId: string,
): Promise<void> {
  const comment = await db
    .selectFrom('comments')
    .innerJoin('posts', 'posts.id', 'comments.postId')
    .select(['comments.userId as authorId', 'posts.userId as postAuthorId'])
    .where('comments.id', '=', commentId)
    .executeTakeFirst();
  if (
    comment &&
    comment.authorId !== userId &&
    comment.postAuthorId !== userId
  ) {
    throw createForbiddenError(
      'Neither the comment nor its post belongs to the caller',
    );
  }
}
