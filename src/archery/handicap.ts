import { sumBy } from './arithmetic';
import { findFirstInteger } from './binarySearch';
import type { Face } from './face';
import { faceByCode } from './faces';
import type { Round } from './round';
import { getArrowTally, maxScore } from './rounds';
import { convertToMeters } from './stages';

// Archery GB's 2023 handicap scheme. Lengths are in meters.
const INDOOR_ARROW_RADIUS = 0.00465;
const OUTDOOR_ARROW_RADIUS = 0.00275;
/** Search bounds, outside the handicap of every score on every round. */
const MIN_HANDICAP = -100;
const MAX_HANDICAP = 300;

/** The radial standard deviation of an archer of `handicapValue` at `distance`. */
export function computeDeviation(
  handicapValue: number,
  distance: number,
): number {
  const angle =
    0.0005 * 1.035 ** (handicapValue + 6) * Math.exp(0.00365 * distance);
  return distance * angle;
}

function computeExpectedArrow(
  { rings, radiusCm, maxValue }: Face,
  deviation: number,
  arrowRadius: number,
): number {
  return rings.reduce((expectedValue, ring, index) => {
    const valueStep = ring.value - (rings[index + 1]?.value ?? 0);
    const scoringRadius = (ring.radius * radiusCm) / 100 + arrowRadius;
    const outsideProbability = Math.exp(-((scoringRadius / deviation) ** 2));
    return expectedValue - valueStep * outsideProbability;
  }, maxValue);
}

/** The score that the tables print for `handicapValue`: the expected total, rounded up. */
export function computeTableScore(round: Round, handicapValue: number): number {
  const arrowRadius =
    round.setting === 'indoor' ? INDOOR_ARROW_RADIUS : OUTDOOR_ARROW_RADIUS;
  const expectedTotal = sumBy(getArrowTally(round), tally => {
    if (tally.distance === null) {
      throw new RangeError(`Round "${round.code}" has no handicap distances`);
    }
    const distance = convertToMeters(tally.distance, tally.unit);
    const expectedArrow = computeExpectedArrow(
      faceByCode(tally.faceCode),
      computeDeviation(handicapValue, distance),
      arrowRadius,
    );
    return tally.arrowCount * expectedArrow;
  });
  return Math.ceil(expectedTotal);
}

/** The smallest whole handicap whose table score is below `score`. */
function findFirstHandicapBelow(round: Round, score: number): number {
  return findFirstInteger(
    MIN_HANDICAP,
    MAX_HANDICAP,
    handicapValue => computeTableScore(round, handicapValue) < score,
  );
}

export function assertRoundScore(round: Round, score: number): void {
  if (!Number.isInteger(score) || score < 0 || score > maxScore(round)) {
    throw new RangeError(
      `score ${score} is not an integer from 0 to ${maxScore(round)}, the range of round "${round.code}"`,
    );
  }
}

/** Lower is better. Null for a score of 0, and for a round without handicaps such as 3D. */
export function handicap(round: Round, score: number): number | null {
  assertRoundScore(round, score);
  if (!round.hasHandicap || score === 0) return null;
  // Table scores never fall below 1, so that score has a first row but no last one.
  if (score === 1) return findFirstHandicapBelow(round, 2);

  const firstBelow = findFirstHandicapBelow(round, score);
  const isInTable = computeTableScore(round, firstBelow - 1) === score;
  return isInTable ? firstBelow - 1 : firstBelow;
}
