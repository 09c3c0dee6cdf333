import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, rename } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { subDays } from 'date-fns/subDays';
import type { FastifyRequest } from 'fastify';
import { BYTES_PER_MEGABYTE, MEDIA_LIMITS } from '../../src/contract/media';
import type { ServerContext } from '../context';
import type { Database } from '../database/tables';
import { ApiError, createInvalidRequestError } from '../http/apiError';
import { lockUser } from '../users/lockUser';
import { convertPhoto, isPhotoFile } from './convertPhoto';
import { convertVideo } from './convertVideo';
import { createFileTooLargeError, isParserError } from './errors';
import {
  createUploadDirectory,
  deleteDirectory,
  getMediaPath,
} from './mediaFiles';
import type { MediaProperties, MediaRow } from './tables';

const { maxVideoMegabytes, maxDailyUploadCount } = MEDIA_LIMITS;

export const MULTIPART_LIMITS = {
  fileSize: maxVideoMegabytes * BYTES_PER_MEGABYTE,
  files: 1,
  parts: 8,
  fieldSize: 1024,
};
const MAX_BODY_BYTES = MULTIPART_LIMITS.fileSize + 64 * 1024;

async function requireUploadQuota(
  db: Database,
  userId: string,
  now: Date,
): Promise<void> {
  const { uploadCount } = await db
    .selectFrom('media')
    .select(({ fn }) => fn.countAll<number>().as('uploadCount'))
    .where('userId', '=', userId)
    .where('createdAt', '>', subDays(now, 1).toISOString())
    .executeTakeFirstOrThrow();
  if (uploadCount >= maxDailyUploadCount) {
    throw new ApiError(
      429,
      'feed.errors.tooManyUploads',
      `Exceeds ${maxDailyUploadCount} uploads in 24 hours`,
    );
  }
}

async function writeFilePart(
  request: FastifyRequest,
  filePath: string,
): Promise<void> {
  const part = await request.file();
  if (!part) {
    throw createInvalidRequestError('body.file', 'is missing');
  }
  // The parser would otherwise read and discard the rest of an oversized file.
  part.file.once('limit', () =>
    part.file.destroy(createFileTooLargeError(maxVideoMegabytes)),
  );
  await pipeline(part.file, createWriteStream(filePath));
}

async function receiveFile(
  request: FastifyRequest,
  filePath: string,
): Promise<void> {
  if (Number(request.headers['content-length']) > MAX_BODY_BYTES) {
    throw createFileTooLargeError(maxVideoMegabytes);
  }
  await writeFilePart(request, filePath).catch((error: Error) => {
    throw isParserError(error)
      ? createInvalidRequestError('body.file', error.message)
      : error;
  });
}

/** The lock keeps concurrent uploads within the quota, and an account deletion from missing the file. */
function storeMedia(
  { db, now, mediaDirectory }: ServerContext,
  userId: string,
  properties: MediaProperties,
  filePath: string,
): Promise<MediaRow> {
  return db.transaction().execute(async transaction => {
    await lockUser(transaction, userId);
    await requireUploadQuota(transaction, userId, now());
    const row = await transaction
      .insertInto('media')
      .values({
        ...properties,
        id: randomUUID(),
        userId,
        createdAt: now().toISOString(),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    const mediaPath = getMediaPath(mediaDirectory, row);
    await mkdir(path.dirname(mediaPath), { recursive: true });
    await rename(filePath, mediaPath);
    return row;
  });
}

/** The file's name, its declared type and all form fields are ignored. */
export async function receiveUpload(
  context: ServerContext,
  userId: string,
  request: FastifyRequest,
): Promise<MediaRow> {
  await requireUploadQuota(context.db, userId, context.now());
  const uploadDirectory = await createUploadDirectory(context.mediaDirectory);
  const originalPath = path.join(uploadDirectory, 'original');
  const convertedPath = path.join(uploadDirectory, 'converted');
  try {
    await receiveFile(request, originalPath);
    const convertFile = (await isPhotoFile(originalPath))
      ? convertPhoto
      : convertVideo;
    const properties = await convertFile(originalPath, convertedPath);
    return await storeMedia(context, userId, properties, convertedPath);
  } finally {
    await deleteDirectory(uploadDirectory);
  }
}
