import { sql } from 'kysely';
import type { ReportReason, ReportTarget } from '../../src/contract/moderation';
import type { Database } from '../database/tables';
import {
  createInvalidRequestError,
  createNotFoundError,
} from '../http/apiError';
import type { ReportRow } from './tables';

type Evidence = Pick<ReportRow, 'reportedUserId' | 'reportedText' | 'mediaId'>;

export function findEvidence(
  db: Database,
  { kind, id }: ReportTarget,
): Promise<Evidence | undefined> {
  switch (kind) {
    case 'post':
      return db
        .selectFrom('posts')
        .select([
          'userId as reportedUserId',
          'caption as reportedText',
          'mediaId',
        ])
        .where('id', '=', id)
        .executeTakeFirst();
    case 'story':
      return db
        .selectFrom('stories')
        .select([
          'userId as reportedUserId',
          sql.lit('').as('reportedText'),
          'mediaId',
        ])
        .where('id', '=', id)
        .executeTakeFirst();
    case 'comment':
      return db
        .selectFrom('comments')
        .select([
          'userId as reportedUserId',
          'text as reportedText',
          sql.lit(null).as('mediaId'),
        ])
        .where('id', '=', id)
        .executeTakeFirst();
    case 'person':
      return db
        .selectFrom('users')
        .leftJoin('profilePhotos', 'profilePhotos.userId', 'users.id')
        .select([
          'id as reportedUserId',
          'displayName as reportedText',
          'mediaId',
        ])
        .where('id', '=', id)
        .executeTakeFirst();
  }
}

/**
 * A second report of one target by one reporter reopens the first. Visibility is not
 * checked, so that an abuser cannot escape a report by blocking the reporter.
 */
export async function insertReport(
  db: Database,
  reporterId: string,
  { target, reason }: { target: ReportTarget; reason: ReportReason },
  now: Date,
): Promise<void> {
  const evidence = await findEvidence(db, target);
  if (!evidence) {
    throw createNotFoundError('Report target');
  }
  if (evidence.reportedUserId === reporterId) {
    throw createInvalidRequestError(
      'body.target.id',
      'must not belong to the caller',
    );
  }
  const details = {
    ...evidence,
    reason,
    createdAt: now.toISOString(),
    resolvedAt: null,
  };
  await db
    .insertInto('reports')
    .values({
      ...details,
      reporterId,
      targetKind: target.kind,
      targetId: target.id,
    })
    .onConflict(conflict =>
      conflict
        .columns(['reporterId', 'targetKind', 'targetId'])
        .doUpdateSet(details),
    )
    .execute();
}
