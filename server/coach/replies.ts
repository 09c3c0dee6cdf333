import { reviewSession } from '../../src/archery/coach/review';
import type { Session } from '../../src/archery/session';
import { listSightAdvice } from '../../src/archery/sightAdvice';
import type { CoachReply } from '../../src/contract/coach';
import type { Database, DatabaseTransaction } from '../database/tables';
import { ApiError } from '../http/apiError';
import { readHistory } from './history';

/** The lock holds off a deletion until the replies are stored. */
async function lockFinishedSession(
  transaction: DatabaseTransaction,
  userId: string,
  sessionId: string,
): Promise<Session> {
  const { document, roundCode } = await transaction
    .selectFrom('sessions')
    .select(['document', 'roundCode'])
    .where('id', '=', sessionId)
    .where('userId', '=', userId)
    .where('finishedAt', 'is not', null)
    .forKeyShare()
    .executeTakeFirstOrThrow(
      () =>
        new ApiError(
          404,
          'coach.errors.notSynced',
          'The caller has no finished session with params.id',
        ),
    );
  return { ...document, roundCode };
}

export async function storeReplies(
  transaction: DatabaseTransaction,
  userId: string,
  sessionId: string,
  now: Date,
): Promise<void> {
  const session = await lockFinishedSession(transaction, userId, sessionId);
  const history = await readHistory(transaction, userId, session);
  const setup = await transaction
    .selectFrom('bowSetups')
    .select('eyeToSightCm')
    .where('userId', '=', userId)
    .where('id', '=', session.bowSetupId)
    .executeTakeFirst();
  const review = reviewSession(session, history);
  const sightAdvice = listSightAdvice(session, setup?.eyeToSightCm ?? null);

  const createdAt = now.toISOString();
  await transaction
    .insertInto('coachReplies')
    .values([
      { sessionId, createdAt, kind: 'coach', content: JSON.stringify(review) },
      {
        sessionId,
        createdAt,
        kind: 'sight',
        content: JSON.stringify(sightAdvice),
      },
    ])
    .onConflict(conflict =>
      conflict.columns(['sessionId', 'kind']).doUpdateSet(({ ref }) => ({
        createdAt,
        content: ref('excluded.content'),
      })),
    )
    .execute();
}

export function listReplies(
  db: Database,
  userId: string,
  sessionId: string,
): Promise<CoachReply[]> {
  return db
    .selectFrom('coachReplies')
    .innerJoin('sessions', 'sessions.id', 'coachReplies.sessionId')
    .selectAll('coachReplies')
    .where('sessions.id', '=', sessionId)
    .where('sessions.userId', '=', userId)
    .orderBy('kind')
    .$castTo<CoachReply>()
    .execute();
}
