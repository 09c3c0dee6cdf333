import { getCardMarks } from '../../src/archery/cardMarks';
import type { Attachment, AttachmentInput } from '../../src/contract/feed';
import type { Media, MediaKind } from '../../src/contract/media';
import type { SessionCardData } from '../../src/contract/sharedSessions';
import type { ServerContext } from '../context';
import type { Database, DatabaseTransaction } from '../database/tables';
import { ApiError } from '../http/apiError';
import { attachMedia, convertMediaRow } from '../media/mediaRows';
import { isShareableSession } from '../profiles/sharedSessions';
import type { AttachmentColumns } from './tables';

/** Checks that the attachment is the user's to share, and returns the columns that refer to it. */
export async function claimAttachment(
  transaction: DatabaseTransaction,
  userId: string,
  attachment: AttachmentInput,
  allowedMediaKinds: MediaKind[],
): Promise<AttachmentColumns> {
  if (attachment.kind === 'media') {
    await attachMedia(
      transaction,
      userId,
      attachment.mediaId,
      allowedMediaKinds,
    );
    return { mediaId: attachment.mediaId, sessionId: null };
  }
  await transaction
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', attachment.sessionId)
    .where('userId', '=', userId)
    .where(isShareableSession())
    .executeTakeFirstOrThrow(
      () =>
        new ApiError(
          404,
          'feed.errors.sessionUnavailable',
          'Finished session of the caller not found',
        ),
    );
  return { mediaId: null, sessionId: attachment.sessionId };
}

async function loadMedia(
  context: ServerContext,
  viewerId: string,
  mediaIds: string[],
): Promise<Media[]> {
  if (mediaIds.length === 0) {
    return [];
  }
  const rows = await context.db
    .selectFrom('media')
    .selectAll()
    .where('id', 'in', mediaIds)
    .execute();
  return rows.map(row => convertMediaRow(context, viewerId, row));
}

/** Cards are derived at each read, so that a corrected score is corrected in its posts too. */
async function loadSessionCards(
  db: Database,
  sessionIds: string[],
): Promise<SessionCardData[]> {
  if (sessionIds.length === 0) {
    return [];
  }
  const rows = await db
    .selectFrom('sessions')
    .select(['summary', 'document'])
    .where('id', 'in', sessionIds)
    .execute();
  return rows.map(({ summary, document }) => ({
    ...summary,
    marks: getCardMarks(document),
  }));
}

/** Adds each row's `media` and `sessionCard`. */
export async function loadAttachments<Row extends AttachmentColumns>(
  context: ServerContext,
  viewerId: string,
  rows: Row[],
): Promise<(Row & Attachment)[]> {
  const [media, sessionCards] = await Promise.all([
    loadMedia(
      context,
      viewerId,
      rows.flatMap(row => row.mediaId ?? []),
    ),
    loadSessionCards(
      context.db,
      rows.flatMap(row => row.sessionId ?? []),
    ),
  ]);
  return rows.map(row => ({
    ...row,
    media: media.find(({ id }) => id === row.mediaId) ?? null,
    sessionCard: sessionCards.find(({ id }) => id === row.sessionId) ?? null,
  }));
}
