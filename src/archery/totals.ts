import { getEffectiveScores } from './endScore';
import type { Face } from './face';
import { faceByCode } from './faces';
import type { End, Session, Stage } from './session';
import { countPlannedArrows, getPlannedMaxTotal, getStage } from './stages';

export interface ScoreCounts<Count = number> {
  xCount: Count;
  /** Includes Xs that are worth 10. */
  tenCount: Count;
  nineCount: Count;
  hitCount: Count;
  /** Arrows of the face's highest value: 9s on a five-zone face, 6s on a WA field face. */
  goldCount: Count;
  /** Hits of the face's second-highest value. */
  secondValueCount: Count;
}

export interface Totals<Count = number> extends ScoreCounts<Count> {
  total: number;
  /** The highest total possible with the arrows shot. */
  maxTotal: number;
  arrowCount: number;
  /** Unrounded, with a miss as 0; null without arrows. */
  average: number | null;
}

/** A count is null where a declared score does not state it. */
export type SessionTotals = Totals<number | null>;

/** Null on a hit-or-miss face. */
export function getSecondValue(face: Face): number | null {
  return face.zones.find(zone => zone.value < face.maxValue)?.value ?? null;
}

function computeAverage(total: number, arrowCount: number): number | null {
  return arrowCount === 0 ? null : total / arrowCount;
}

/** Totals of `ends`, confirmed or not. Sighters are excluded. */
export function computeEndTotals(
  ends: readonly End[],
  stages: Stage[],
): Totals {
  const sums = {
    total: 0,
    maxTotal: 0,
    arrowCount: 0,
    xCount: 0,
    tenCount: 0,
    nineCount: 0,
    hitCount: 0,
    goldCount: 0,
    secondValueCount: 0,
  };
  for (const end of ends) {
    if (end.isSighter) continue;
    const stage = getStage({ stages }, end.stageIndex);
    const face = faceByCode(stage.faceCode);
    const secondValue = getSecondValue(face);
    for (const { value, isX } of getEffectiveScores(end, stage)) {
      sums.total += value;
      sums.maxTotal += face.maxValue;
      sums.arrowCount++;
      if (isX) sums.xCount++;
      if (value === 10) sums.tenCount++;
      if (value === 9) sums.nineCount++;
      if (value > 0) sums.hitCount++;
      if (value === face.maxValue) sums.goldCount++;
      if (value === secondValue) sums.secondValueCount++;
    }
  }
  return { ...sums, average: computeAverage(sums.total, sums.arrowCount) };
}

/** A declared score stands for all the planned arrows of its stages. */
export function computeTotals({
  declaredScore,
  ends,
  stages,
}: Session): SessionTotals {
  if (!declaredScore) return computeEndTotals(ends, stages);
  const arrowCount = countPlannedArrows(stages);
  return {
    ...declaredScore,
    maxTotal: getPlannedMaxTotal(stages),
    arrowCount,
    tenCount: null,
    nineCount: null,
    secondValueCount: null,
    average: computeAverage(declaredScore.total, arrowCount),
  };
}
