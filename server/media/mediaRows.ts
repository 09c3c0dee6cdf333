import { subDays } from 'date-fns/subDays';
import { sql, type Expression } from 'kysely';
import type { Media, MediaKind } from '../../src/contract/media';
import type { ServerContext } from '../context';
import type { DatabaseTransaction } from '../database/tables';
import { createNotFoundError } from '../http/apiError';
import { defineCronJob } from '../jobs/job';
import { deleteAbandonedUploads, deleteMediaFilesJob } from './mediaFiles';
import { signMediaUrl } from './signedUrls';
import type { MediaRow } from './tables';

export function convertMediaRow(
  context: ServerContext,
  viewerId: string,
  { id, kind, width, height, videoSec }: MediaRow,
): Media {
  return {
    id,
    kind,
    width,
    height,
    videoSec,
    url: signMediaUrl(context, viewerId, id),
  };
}

/** Reserves one of the user's uploads for a post, story or profile. */
export async function attachMedia(
  transaction: DatabaseTransaction,
  userId: string,
  mediaId: string,
  allowedKinds: MediaKind[],
): Promise<void> {
  await transaction
    .updateTable('media')
    .set({ isAttached: true })
    .where('id', '=', mediaId)
    .where('userId', '=', userId)
    .where('kind', 'in', allowedKinds)
    .where('isAttached', '=', false)
    .returning('id')
    .executeTakeFirstOrThrow(() =>
      createNotFoundError(`Unused ${allowedKinds.join(' or ')} upload`),
    );
}

/** Deletes the media that a subquery selects, with their files and, by cascade, whatever shows them. */
export async function deleteMedia(
  transaction: DatabaseTransaction,
  mediaIds: Expression<{ mediaId: string | null }>,
): Promise<void> {
  const files = await transaction
    .deleteFrom('media')
    .where(sql<boolean>`id in ${mediaIds}`)
    .returning(['userId', 'id'])
    .execute();
  if (files.length > 0) {
    await deleteMediaFilesJob.enqueue(transaction, { files });
  }
}

export const deleteUnusedMediaJob = defineCronJob(
  'deleteUnusedMedia',
  '40 3 * * *',
  async ({ db, now, mediaDirectory }) => {
    const cutoff = subDays(now(), 1);
    await db
      .transaction()
      .execute(transaction =>
        deleteMedia(
          transaction,
          transaction
            .selectFrom('media')
            .select('id as mediaId')
            .where('isAttached', '=', false)
            .where('createdAt', '<', cutoff.toISOString())
            .forUpdate(),
        ),
      );
    await deleteAbandonedUploads(mediaDirectory, cutoff);
  },
);
