import type { Page } from '../../src/contract/common';
import type { Person } from '../../src/contract/people';
import type { ServerContext } from '../context';
import type { Database } from '../database/tables';
import { createInvalidRequestError } from '../http/apiError';
import { deleteFollow } from './follows';
import { loadPersonPage } from './personPage';

export async function insertBlock(
  db: Database,
  blockerId: string,
  blockedId: string,
  now: Date,
): Promise<void> {
  if (blockerId === blockedId) {
    throw createInvalidRequestError('params.id', "must not be the caller's id");
  }
  await db
    .insertInto('blocks')
    .values({ blockerId, blockedId, createdAt: now.toISOString() })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  await deleteFollow(db, blockerId, blockedId);
  await deleteFollow(db, blockedId, blockerId);
}

export async function deleteBlock(
  db: Database,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await db
    .deleteFrom('blocks')
    .where('blockerId', '=', blockerId)
    .where('blockedId', '=', blockedId)
    .execute();
}

export function loadBlockPage(
  context: ServerContext,
  blockerId: string,
  cursor: string | undefined,
): Promise<Page<Person>> {
  const relations = context.db
    .selectFrom('blocks')
    .select(['createdAt', 'blockedId as userId'])
    .where('blockerId', '=', blockerId);
  return loadPersonPage(context, blockerId, relations, cursor);
}
