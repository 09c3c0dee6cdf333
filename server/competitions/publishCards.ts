import { competitionParamsSchema } from '../../src/contract/competitions';
import { defineQueuedJob } from '../jobs/job';
import { writeSession } from '../sessions/writeSession';
import { findOfficialSession } from './officialSession';

/**
 * Copies each card of a closed competition to its archer's history. No ruling can follow
 * the close, so no copy on any device can be out of date. A retry skips the copies that exist.
 */
export const publishCardsJob = defineQueuedJob(
  'publishCompetitionCards',
  competitionParamsSchema,
  async ({ competitionId }, context) => {
    const archers = await context.db
      .selectFrom('competitionArchers as archer')
      .innerJoin('users', 'users.id', 'archer.userId')
      .leftJoin('sessionVersions', 'sessionVersions.id', 'sessionId')
      .select(['users.id as userId', 'sessionId'])
      .where('competitionId', '=', competitionId)
      .where('sessionVersions.id', 'is', null)
      .execute();
    for (const { userId, sessionId } of archers) {
      const session = await findOfficialSession(context.db, userId, sessionId);
      if (session) {
        await writeSession(context, {
          userId,
          sessionId,
          session,
          writeId: sessionId,
          baseUpdatedAt: null,
          unacknowledgedWriteIds: [],
          device: { id: competitionId, name: '' },
        });
      }
    }
  },
);
