import { sumBy } from './arithmetic';
import { hasSight } from './equipment';
import { faceByCode } from './faces';
import { fitGroup } from './groupModel';
import { findGroupOffset } from './groupOffset';
import {
  groupEndsByTarget,
  hasPosition,
  MIN_GROUP_ARROW_COUNT,
} from './groups';
import type { BowType, End, Point, Session } from './session';
import { getOpenEnd } from './sessionProgress';
import { convertToMeters, countStageArrows, getStage } from './stages';
import {
  getStageTarget,
  hasTrueScale,
  isSameTarget,
  type Target,
} from './targets';

export interface SightMove {
  /** x to the right and y up. The sight follows the arrows. */
  moveMm: Point;
  eyeToSightCm: number;
  /** The set-up has no measurement, so `eyeToSightCm` is typical of the bow type. */
  isEyeToSightAssumed: boolean;
}

export interface SightCorrection {
  verdict: 'moveSight' | 'moveAim';
  arrowCount: number;
  /** The group's center; 0 on an axis where the offset could be chance. */
  offsetCm: Point;
  /** Null for a bow without a sight, and at a distance that is unknown or nearer than the sight. */
  sightMove: SightMove | null;
  /** Expected over `plannedArrowCount` arrows. */
  pointsToGain: number;
  plannedArrowCount: number;
}

export type SightAdvice =
  | { verdict: 'unknownScale' | 'tooFewArrows' | 'leave'; arrowCount: number }
  | SightCorrection;

export interface TargetAdvice {
  target: Target;
  advice: SightAdvice;
}

const TYPICAL_EYE_TO_SIGHT_CM = { recurve: 90, compound: 80 };
const MM_PER_CM = 10;
const CM_PER_METER = 100;

export function isCorrection(advice: SightAdvice): advice is SightCorrection {
  return advice.verdict === 'moveSight' || advice.verdict === 'moveAim';
}

/** The ends with an arrow at `target`, sighters included. */
function selectTargetEnds(session: Session, target: Target): End[] {
  return session.ends.filter(
    end =>
      end.arrows.length > 0 &&
      isSameTarget(getStageTarget(getStage(session, end.stageIndex)), target),
  );
}

/** Records that the archer moved the sight or the aim after the latest end at `target`. */
export function recordSightMove(session: Session, target: Target): Session {
  const latestEnd = selectTargetEnds(session, target).at(-1);
  const ends = session.ends.map(end =>
    end === latestEnd ? { ...end, isSightMovedAfter: true } : end,
  );
  return { ...session, ends };
}

/** Runs of ends shot with one sight setting. The last run is the current setting, and can be empty. */
export function splitAtSightMoves(ends: readonly End[]): End[][] {
  const runs: End[][] = [[]];
  for (const end of ends) {
    runs.at(-1)?.push(end);
    if (end.isSightMovedAfter) runs.push([]);
  }
  return runs;
}

/** Archers adjust between sighters, so only the latest end of them counts, and only until a scoring arrow. */
function selectCurrentPositions(session: Session, target: Target): Point[] {
  const targetEnds = selectTargetEnds(session, target);
  const currentEnds = splitAtSightMoves(targetEnds).at(-1) ?? [];
  const scoringEnds = currentEnds.filter(end => !end.isSighter);
  const countedEnds =
    scoringEnds.length > 0 ? scoringEnds : currentEnds.slice(-1);
  return countedEnds.flatMap(end => end.arrows.filter(hasPosition));
}

function computeSightMove(
  bowType: BowType,
  { distance, unit }: Target,
  offsetCm: Point,
  measuredEyeToSightCm: number | null,
): SightMove | null {
  if (!hasSight(bowType) || distance === null) return null;
  const eyeToSightCm = measuredEyeToSightCm ?? TYPICAL_EYE_TO_SIGHT_CM[bowType];
  const distanceCm = convertToMeters(distance, unit) * CM_PER_METER;
  if (distanceCm <= eyeToSightCm) return null;
  const scale = (MM_PER_CM * eyeToSightCm) / distanceCm;
  return {
    moveMm: { x: offsetCm.x * scale, y: offsetCm.y * scale },
    eyeToSightCm,
    isEyeToSightAssumed: measuredEyeToSightCm === null,
  };
}

/** Advice from the positioned arrows shot at `target` since the sight was last moved. */
export function adviseSight(
  session: Session,
  target: Target,
  eyeToSightCm: number | null,
): SightAdvice {
  const face = faceByCode(target.faceCode);
  const positions = selectCurrentPositions(session, target);
  const arrowCount = positions.length;
  if (!hasTrueScale(face)) return { verdict: 'unknownScale', arrowCount };
  if (arrowCount < MIN_GROUP_ARROW_COUNT) {
    return { verdict: 'tooFewArrows', arrowCount };
  }
  const offset = findGroupOffset(fitGroup(positions), face, session.shaftMm);
  if (!offset) return { verdict: 'leave', arrowCount };

  const plannedArrowCount = sumBy(
    session.stages.filter(stage => isSameTarget(getStageTarget(stage), target)),
    countStageArrows,
  );
  return {
    verdict: hasSight(session.bowType) ? 'moveSight' : 'moveAim',
    arrowCount,
    offsetCm: offset.offsetCm,
    sightMove: computeSightMove(
      session.bowType,
      target,
      offset.offsetCm,
      eyeToSightCm,
    ),
    pointsToGain: offset.pointsPerArrow * plannedArrowCount,
    plannedArrowCount,
  };
}

/** Advice for the target being shot, or, once no end is open, for each target of the session. */
export function listSightAdvice(
  session: Session,
  eyeToSightCm: number | null,
): TargetAdvice[] {
  const openEnd = getOpenEnd(session);
  const targets = openEnd
    ? [getStageTarget(openEnd.stage)]
    : groupEndsByTarget(session).map(({ ends, ...target }) => target);
  return targets.map(target => ({
    target,
    advice: adviseSight(session, target, eyeToSightCm),
  }));
}
