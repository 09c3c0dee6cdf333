import { isSameScore } from '../../src/archery/competition/card';
import { faceByCode } from '../../src/archery/faces';
import { findScoreKey } from '../../src/archery/scoring';
import type { ArrowScore } from '../../src/archery/session';
import type { RulingRequest } from '../../src/contract/competitionCards';
import { createInvalidRequestError } from '../http/apiError';
import { createStateError } from './errors';
import type { CompetitionScope } from './scope';

interface RuledArrow {
  entryId: string;
  matchNumber: number | null;
  faceCode: string;
  currentScore: ArrowScore;
}

export function requireFaceScore(
  faceCode: string,
  score: ArrowScore,
  field: string,
): void {
  if (!findScoreKey(faceByCode(faceCode), score)) {
    throw createInvalidRequestError(
      field,
      `Face "${faceCode}" has no score with value=${score.value}, isX=${score.isX}`,
    );
  }
}

export async function isRulingLogged(
  { db }: CompetitionScope,
  entryId: string,
  rulingId: string,
): Promise<boolean> {
  const row = await db
    .selectFrom('competitionRulings')
    .select('id')
    .where('entryId', '=', entryId)
    .where('id', '=', rulingId)
    .executeTakeFirst();
  return row !== undefined;
}

/** Appends a ruling to the log, unless the arrow's score differs from the one that the referee saw. */
export async function logRuling(
  { db, now, competition, memberId }: CompetitionScope,
  { currentScore, ...arrow }: RuledArrow,
  { id, endIndex, arrowIndex, oldScore, newScore, reason }: RulingRequest,
): Promise<void> {
  requireFaceScore(arrow.faceCode, newScore, 'body.newScore');
  if (!isSameScore(currentScore, oldScore)) {
    throw createStateError(
      'scoreChanged',
      "oldScore is not the arrow's current score",
    );
  }
  await db
    .insertInto('competitionRulings')
    .values({
      ...arrow,
      id,
      endIndex,
      arrowIndex,
      oldScore,
      newScore,
      reason,
      competitionId: competition.id,
      refereeMemberId: memberId,
      createdAt: now.toISOString(),
    })
    .execute();
}
