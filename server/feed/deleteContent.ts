import type { DatabaseTransaction } from '../database/tables';
import { defineCronJob } from '../jobs/job';
import { deleteMedia } from '../media/mediaRows';
import { CONTENT_TABLES, findOwnContent, type ContentKind } from './ownContent';

/** Also deletes the content's media, comments and reactions. */
export async function deleteContent(
  transaction: DatabaseTransaction,
  kind: ContentKind,
  id: string,
): Promise<void> {
  const table = CONTENT_TABLES[kind];
  if (table !== 'comments') {
    await deleteMedia(
      transaction,
      transaction.selectFrom(table).select('mediaId').where('id', '=', id),
    );
  }
  await transaction.deleteFrom(table).where('id', '=', id).execute();
}

export async function deleteOwnContent(
  transaction: DatabaseTransaction,
  userId: string,
  kind: ContentKind,
  id: string,
): Promise<void> {
  if (await findOwnContent(transaction, userId, kind, id)) {
    await deleteContent(transaction, kind, id);
  }
}

export const deleteExpiredStoriesJob = defineCronJob(
  'deleteExpiredStories',
  '30 3 * * *',
  ({ db, now }) =>
    db.transaction().execute(async transaction => {
      const cutoff = now().toISOString();
      await deleteMedia(
        transaction,
        transaction
          .selectFrom('stories')
          .select('mediaId')
          .where('expiresAt', '<', cutoff),
      );
      await transaction
        .deleteFrom('stories')
        .where('expiresAt', '<', cutoff)
        .execute();
    }),
);
