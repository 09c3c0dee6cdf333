import type { Round } from './round';
import { AUSTRALIAN_ROUNDS } from './roundCatalog/australianRounds';
import { BRITISH_ROUNDS } from './roundCatalog/britishRounds';
import { COURSE_ROUNDS } from './roundCatalog/courseRounds';
import { OTHER_ROUNDS } from './roundCatalog/otherRounds';
import { WORLD_ARCHERY_ROUNDS } from './roundCatalog/worldArcheryRounds';
import type { Stage } from './session';
import { countStageArrows, getPlannedMaxTotal } from './stages';

export interface ArrowTally extends Pick<
  Stage,
  'faceCode' | 'distance' | 'unit'
> {
  arrowCount: number;
}

export const ROUNDS: readonly Round[] = [
  ...WORLD_ARCHERY_ROUNDS,
  ...BRITISH_ROUNDS,
  ...COURSE_ROUNDS,
  ...AUSTRALIAN_ROUNDS,
  ...OTHER_ROUNDS,
];

const ROUNDS_BY_CODE = new Map(ROUNDS.map(round => [round.code, round]));

export function isRoundCode(code: string): boolean {
  return ROUNDS_BY_CODE.has(code);
}

export function roundByCode(code: string): Round {
  const round = ROUNDS_BY_CODE.get(code);
  if (!round) throw new RangeError(`Unknown round code "${code}"`);
  return round;
}

/** The codes of the rounds that are ranked together under `eventCode`. */
export function listEventRoundCodes(eventCode: string): string[] {
  return ROUNDS.filter(round => round.eventCode === eventCode).map(
    round => round.code,
  );
}

export function maxScore(round: Round): number {
  return getPlannedMaxTotal(round.stages);
}

/** The stages that a session of `round` stores. */
export function getRoundStages(round: Round): Stage[] {
  return round.stages.map(
    ({ standInDistance, alternativeArrowsPerEnd, ...stage }) => stage,
  );
}

/**
 * Arrows by face and distance, for handicaps. A walk-up gives a row for each
 * arrow, an unmarked target its stand-in distance, and a 3D target null.
 */
export function getArrowTally(round: Round): ArrowTally[] {
  return round.stages.flatMap((stage): ArrowTally[] => {
    const { faceCode, unit, walkUpDistances, plannedEnds } = stage;
    if (walkUpDistances) {
      return walkUpDistances.map(distance => ({
        faceCode,
        distance,
        unit,
        arrowCount: plannedEnds,
      }));
    }
    const distance = stage.standInDistance ?? stage.distance;
    return [{ faceCode, distance, unit, arrowCount: countStageArrows(stage) }];
  });
}
