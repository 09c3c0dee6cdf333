import type { ScoreKey } from './face';
import { faceByCode } from './faces';
import { computeMean } from './sampleStatistics';
import { buildSheetRows, type SheetRow } from './scoreSheet';
import { compareScores } from './scoring';
import type { Session } from './session';

export interface ScoreCount {
  key: ScoreKey;
  count: number;
}

export interface EndStatistics {
  best: number;
  lowest: number;
  mean: number;
}

function listScoringRows(session: Session): SheetRow[] {
  return buildSheetRows(session).filter(row => !row.end.isSighter);
}

/** A count for each score that the session's faces offer, highest first. An X is not counted as a 10 too. */
export function computeDistribution(session: Session): ScoreCount[] {
  const scores = listScoringRows(session).flatMap(row => row.scores);
  return session.stages
    .flatMap(stage => faceByCode(stage.faceCode).keys)
    .filter(
      (key, index, keys) =>
        keys.findIndex(other => compareScores(other, key) === 0) === index,
    )
    .sort(compareScores)
    .map(key => ({
      key,
      count: scores.filter(score => compareScores(score, key) === 0).length,
    }));
}

/** Of the subtotals of full ends. Null where ends differ in their highest possible subtotal. */
export function computeEndStatistics(session: Session): EndStatistics | null {
  const rows = listScoringRows(session).filter(
    ({ scores, stage }) => scores.length === stage.arrowsPerEnd,
  );
  const maxSubtotals = new Set(rows.map(getMaxSubtotal));
  if (maxSubtotals.size !== 1) return null;
  const subtotals = rows.map(row => row.subtotal);
  return {
    best: Math.max(...subtotals),
    lowest: Math.min(...subtotals),
    mean: computeMean(subtotals),
  };
}

export function getMaxSubtotal({ stage }: SheetRow): number {
  return stage.arrowsPerEnd * faceByCode(stage.faceCode).maxValue;
}
