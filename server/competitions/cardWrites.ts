// Each write is shared by its route and its socket event, and a repeat of it changes nothing.
import {
  createCardSession,
  formatEndScores,
  type ArrowAddress,
  type RefereeStatus,
} from '../../src/archery/competition/card';
import type { ArrowScore, Stage } from '../../src/archery/session';
import {
  getRemainingStages,
  isCourseSession,
} from '../../src/archery/sessionProgress';
import { findEndViolation } from '../../src/archery/sessionViolation';
import { getStage } from '../../src/archery/stages';
import type {
  IndexedEnd,
  RulingRequest,
} from '../../src/contract/competitionCards';
import { definePreparedQuery } from '../database/preparedQuery';
import {
  createInvalidRequestError,
  createNotFoundError,
} from '../http/apiError';
import {
  getCard,
  getTargetOfSlot,
  saveResult,
  type StoredCard,
} from './cardRows';
import { createEndError, createPermissionError } from './errors';
import { isRulingLogged, logRuling } from './rulings';
import {
  requireImpartialReferee,
  requireStatus,
  type CompetitionScope,
} from './scope';
import type { Change } from './transactions';

const insertEnd = definePreparedQuery(
  'insert into competition_ends (entry_id, end_index, stage_index, arrows) values ($1, $2, $3, $4)',
);

function validateArrows(end: IndexedEnd, stages: Stage[]): void {
  const violation = findEndViolation(end, stages);
  if (violation) {
    throw createInvalidRequestError(
      `body.${violation.field}`,
      violation.message,
    );
  }
  const { arrowsPerEnd } = getStage({ stages }, end.stageIndex);
  if (end.arrows.length < arrowsPerEnd) {
    throw createInvalidRequestError(
      'body.arrows',
      `must hold ${arrowsPerEnd} arrows`,
    );
  }
}

/** The targets of a course come in any order; distances come in the round's. */
function isNextEnd(
  { competition }: CompetitionScope,
  card: StoredCard,
  end: IndexedEnd,
): boolean {
  const remainingStages = getRemainingStages(
    createCardSession(competition, card),
  );
  const allowedStages = isCourseSession(competition)
    ? remainingStages
    : remainingStages.slice(0, 1);
  return (
    end.endIndex === card.ends.length &&
    allowedStages.some(({ stageIndex }) => stageIndex === end.stageIndex)
  );
}

function getArrow(
  card: StoredCard,
  { endIndex, arrowIndex }: ArrowAddress,
): { score: ArrowScore; faceCode: string; refereeStatus: RefereeStatus } {
  const end = card.ends[endIndex];
  const arrow = end?.arrows[arrowIndex];
  if (!end || !arrow) {
    throw createNotFoundError('Arrow');
  }
  return {
    score: { value: arrow.value, isX: arrow.isX },
    faceCode: getStage(card, end.stageIndex).faceCode,
    refereeStatus: arrow.refereeStatus,
  };
}

export async function recordEnd(
  scope: CompetitionScope,
  entryId: string,
  end: IndexedEnd,
): Promise<Change | null> {
  const card = await getCard(scope, entryId);
  if (card.userId !== scope.userId) {
    requireImpartialReferee(scope, [card]);
  }
  validateArrows(end, card.stages);
  const scores = formatEndScores(end, card.stages);
  const storedEnd = card.enteredEnds[end.endIndex];
  if (storedEnd) {
    if (formatEndScores(storedEnd, card.stages) !== scores) {
      throw createEndError('endAlreadyScored', end.endIndex, scores);
    }
    return null;
  }
  if (scope.competition.status === 'closed') {
    throw createEndError('endTooLate', end.endIndex, scores);
  }
  requireStatus(scope, ['live']);
  if (!isNextEnd(scope, card, end)) {
    throw createEndError('endOutOfOrder', end.endIndex, scores);
  }
  // The entry's status is not checked: ends that were queued offline before a retirement count.
  await insertEnd(scope.db, [
    entryId,
    end.endIndex,
    end.stageIndex,
    JSON.stringify(end.arrows),
  ]);
  const entry = await saveResult(scope, card, {
    enteredEnds: [...card.enteredEnds, end],
  });
  return { name: 'score:update', entries: [entry] };
}

export async function recordDispute(
  scope: CompetitionScope,
  entryId: string,
  { endIndex, arrowIndex }: ArrowAddress,
): Promise<Change | null> {
  const { db, now, competition, userId } = scope;
  const card = await getCard(scope, entryId);
  const target = await getTargetOfSlot(scope, card.slotIndex);
  if (
    !competition.isReferee &&
    !target.cards.some(other => other.userId === userId)
  ) {
    throw createPermissionError(
      'notOnTarget',
      "Requires a referee or an archer on the entry's target",
    );
  }
  const address = { endIndex, arrowIndex };
  const { refereeStatus, ...arrow } = getArrow(card, address);
  if (refereeStatus !== 'none') {
    return null;
  }
  requireStatus(scope, ['live']);
  await db
    .insertInto('competitionDisputes')
    .values({
      ...address,
      ...arrow,
      competitionId: competition.id,
      entryId,
      createdAt: now.toISOString(),
    })
    .execute();
  const entry = await saveResult(scope, card, {
    disputes: [...card.disputes, address],
  });
  return { name: 'arrow:dispute', entries: [entry] };
}

export async function recordRuling(
  scope: CompetitionScope,
  entryId: string,
  ruling: RulingRequest,
): Promise<Change | null> {
  const card = await getCard(scope, entryId);
  requireImpartialReferee(scope, [card]);
  if (await isRulingLogged(scope, entryId, ruling.id)) {
    return null;
  }
  requireStatus(scope, ['live']);
  const { score, faceCode } = getArrow(card, ruling);
  await logRuling(
    scope,
    { entryId, matchNumber: null, faceCode, currentScore: score },
    ruling,
  );
  await scope.db
    .deleteFrom('competitionDisputes')
    .where('entryId', '=', entryId)
    .where('endIndex', '=', ruling.endIndex)
    .where('arrowIndex', '=', ruling.arrowIndex)
    .execute();
  const entry = await saveResult(scope, card, {
    rulings: [...card.rulings, ruling],
  });
  return { name: 'arrow:resolve', entries: [entry] };
}
