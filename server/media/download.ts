import send from '@fastify/send';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { idParamsSchema } from '../../src/contract/common';
import type { ServerContext } from '../context';
import {
  ApiError,
  createForbiddenError,
  createNotFoundError,
} from '../http/apiError';
import { parseInput } from '../http/parseInput';
import { canSeeAccount } from '../profiles/visibility';
import { verifyMediaUrl } from './signedUrls';
import type { MediaRow } from './tables';

const CONTENT_TYPES = { photo: 'image/jpeg', video: 'video/mp4' };
/** As long as the app keeps feed pages for offline reading. */
const CACHE_LIFETIME_SEC = 30 * 24 * 60 * 60;

/** Access is checked again at each request, so a block or an expiry also ends URLs that were already signed. */
function requireVisibleMedia(
  { db, now }: ServerContext,
  viewerId: string,
  mediaId: string,
): Promise<MediaRow & { expiresAt: string | null }> {
  return db
    .selectFrom('media')
    .innerJoin('users', 'users.id', 'media.userId')
    .leftJoin('stories', 'stories.mediaId', 'media.id')
    .selectAll('media')
    .select('stories.expiresAt')
    .where('media.id', '=', mediaId)
    .where(canSeeAccount(viewerId))
    .where(eb =>
      eb('stories.id', 'is', null).or(
        'stories.expiresAt',
        '>=',
        now().toISOString(),
      ),
    )
    .executeTakeFirstOrThrow(() => createNotFoundError('Media'));
}

export async function sendMediaFile(
  context: ServerContext,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const { id } = parseInput(idParamsSchema, request.params, 'params');
  const viewerId = verifyMediaUrl(context, id, request.query);
  if (!viewerId) {
    throw createForbiddenError('The URL is unsigned, altered or expired');
  }
  const { userId, kind, expiresAt } = await requireVisibleMedia(
    context,
    viewerId,
    id,
  );
  const file = await send(request.raw, `/${userId}/${id}`, {
    root: context.mediaDirectory,
    contentType: false,
    cacheControl: false,
  });
  if (file.statusCode === 416) {
    reply.header('content-range', file.headers['Content-Range']);
    throw new ApiError(
      416,
      'errors.invalidRequest',
      'headers.range: not satisfiable',
      { field: 'headers.range' },
    );
  }
  if (file.type !== 'file') {
    throw createNotFoundError('Media file');
  }
  const maxAgeSec = expiresAt
    ? differenceInSeconds(expiresAt, context.now())
    : CACHE_LIFETIME_SEC;
  return reply
    .status(file.statusCode)
    .headers(file.headers)
    .type(CONTENT_TYPES[kind])
    .header('cache-control', `private, max-age=${maxAgeSec}, immutable`)
    .header('x-content-type-options', 'nosniff')
    .send(file.stream);
}
