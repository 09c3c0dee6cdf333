import { sumBy } from '../arithmetic';
import { computeMean, computeSlope } from '../sampleStatistics';
import type { SessionSummary } from '../sessionSummary';
import { isSameTarget, type Target } from '../targets';
import { SIGNIFICANCE, type Finding } from './finding';
import { isPositivelyCorrelated } from './randomization';

/** How many earlier sessions the comparison and the trend use. */
export const HISTORY_SESSION_COUNT = 11;
/** The week that ends on the session's date, and the eight before it. */
export const VOLUME_WEEK_COUNT = 9;
/** The fewest arrows at one target that the coach analyzes or compares. */
export const MIN_ARROW_COUNT = 18;

/** Student's t for a one-sided test at 0.5%, by the number of weeks in the sample. */
const CRITICAL_T_BY_WEEK_COUNT: Record<number, number> = {
  3: 9.92,
  4: 5.84,
  5: 4.6,
  6: 4.03,
  7: 3.71,
  8: 3.5,
};
const VOLUME_JUMP_RATIO = 1.5;
const MIN_VOLUME_JUMP_ARROW_COUNT = 100;

function getOnlyTarget({
  targets,
  arrowCount,
}: SessionSummary): Target | undefined {
  return targets.length === 1 && arrowCount >= MIN_ARROW_COUNT
    ? targets[0]
    : undefined;
}

/** Averages compare only for one bow type and either one complete round or one face and distance. */
export function isComparableSession(
  first: SessionSummary,
  second: SessionSummary,
): boolean {
  if (first.bowType !== second.bowType) return false;
  if (
    first.isCompleteRound &&
    second.isCompleteRound &&
    first.roundCode === second.roundCode
  ) {
    return true;
  }
  const firstTarget = getOnlyTarget(first);
  const secondTarget = getOnlyTarget(second);
  return Boolean(
    firstTarget && secondTarget && isSameTarget(firstTarget, secondTarget),
  );
}

/** `averages` are arrow averages, oldest first, ending with a session of `arrowCount` arrows. */
export function findTrend(
  averages: number[],
  arrowCount: number,
): Finding | null {
  if (averages.length < 2) return null;
  const indexes = averages.map((_, index) => index);
  const slope = computeSlope(indexes, averages);
  const isTrend = isPositivelyCorrelated(
    indexes.map(index => index * Math.sign(slope)),
    averages,
    // The direction was chosen from the data, which doubles the false-positive rate.
    SIGNIFICANCE.trend / 2,
  );
  if (!isTrend) return null;
  const averageChange = Math.abs(slope) * (averages.length - 1);
  return {
    kind: slope > 0 ? 'improving' : 'declining',
    sessionCount: averages.length,
    averageChange,
    pointsLost: slope > 0 ? 0 : averageChange * arrowCount,
    target: null,
  };
}

/** The most arrows that a week like those of `weeklyCounts` plausibly has; infinite for too few weeks. */
function computePredictionLimit(weeklyCounts: number[]): number {
  const weekCount = weeklyCounts.length;
  const criticalT = CRITICAL_T_BY_WEEK_COUNT[weekCount];
  if (criticalT === undefined) return Infinity;
  const mean = computeMean(weeklyCounts);
  const variance =
    sumBy(weeklyCounts, count => (count - mean) ** 2) / (weekCount - 1);
  return mean + criticalT * Math.sqrt(variance * (1 + 1 / weekCount));
}

/** `weeklyArrowCounts` starts with the latest week. Weeks off are not part of the usual volume. */
export function findVolumeJump(weeklyArrowCounts: number[]): Finding | null {
  const [weekArrowCount = 0, ...earlierCounts] = weeklyArrowCounts;
  const activeCounts = earlierCounts.filter(count => count > 0);
  const usualArrowCount = Math.round(computeMean(activeCounts));
  const isJump =
    weekArrowCount > computePredictionLimit(activeCounts) &&
    weekArrowCount >= usualArrowCount * VOLUME_JUMP_RATIO &&
    weekArrowCount >= usualArrowCount + MIN_VOLUME_JUMP_ARROW_COUNT;
  if (!isJump) return null;
  return {
    kind: 'volumeJump',
    weekArrowCount,
    usualArrowCount,
    pointsLost: 0,
    target: null,
  };
}
