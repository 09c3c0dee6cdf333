import type { Database } from '../database/tables';
import { createForbiddenError } from '../http/apiError';

export const CONTENT_TABLES = {
  post: 'posts',
  story: 'stories',
  comment: 'comments',
} as const;
export type ContentKind = keyof typeof CONTENT_TABLES;

/** Resolves to undefined if the id is unused, and throws 403 if it belongs to another user. */
export async function findOwnContent(
  db: Database,
  userId: string,
  kind: ContentKind,
  id: string,
): Promise<{ id: string } | undefined> {
  const row = await db
    .selectFrom(CONTENT_TABLES[kind])
    .select(['id', 'userId'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (row && row.userId !== userId) {
    throw createForbiddenError(`The ${kind} belongs to another account`);
  }
  return row;
}
