import { sumBy } from './arithmetic';
import type { PeriodStatistics } from './periodStatistics';
import { BOW_TYPES, type BowType } from './session';

// Each figure is null for a period without data. Keys are those of `PeriodStatistics`.

function computeMean(sum = 0, count = 0): number | null {
  return count === 0 ? null : sum / count;
}

export function getArrowAverage(
  { targets }: PeriodStatistics,
  targetKey: string,
): number | null {
  const target = targets[targetKey];
  return computeMean(target?.total, target?.arrowCount);
}

export function getMeanRadiusCm(
  { targets }: PeriodStatistics,
  targetKey: string,
): number | null {
  const target = targets[targetKey];
  return computeMean(target?.radiusSumCm, target?.groupedArrowCount);
}

export function getMeanScore(
  { rounds }: PeriodStatistics,
  roundKey: string,
): number | null {
  const round = rounds[roundKey];
  return computeMean(round?.total, round?.sessionCount);
}

/** The only figure that spans faces and distances. */
export function getMeanHandicap(
  { rounds }: PeriodStatistics,
  bowType: BowType,
): number | null {
  const bowRounds = Object.values(rounds).filter(
    round => round.bowType === bowType,
  );
  return computeMean(
    sumBy(bowRounds, round => round.handicapSum),
    sumBy(bowRounds, round => round.handicapCount),
  );
}

/** The bows that have a trend. */
export function listBowTypes({ targets, rounds }: PeriodStatistics): BowType[] {
  const entries = [...Object.values(targets), ...Object.values(rounds)];
  return BOW_TYPES.filter(bowType =>
    entries.some(entry => entry.bowType === bowType),
  );
}
