// Randomization tests assume no distribution, so ring values and stray arrows
// do not distort their false-positive rate.
import { computeDotProduct } from '../sampleStatistics';

/** Returns a uniform number in [0, 1). */
export type Random = () => number;

/** The observation counts as one of them. */
const RESAMPLE_COUNT = 4000;
/** Sums of the same values in another order differ by rounding; they must count as ties. */
const TIE_TOLERANCE = 1e-9;

/** A 32-bit linear congruential generator. Its seed is fixed, so a session always gets the same review. */
function createRandom(): Random {
  let state = 123_456_789;
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) | 0;
    return (state >>> 0) / 2 ** 32;
  };
}

/** Whether chance reaches `observed` less often than `significance`. Stops once the answer is no. */
export function isSignificant(
  observed: number,
  sampleUnderNull: (random: Random) => number,
  significance: number,
): boolean {
  const random = createRandom();
  let exceedanceCount = 1;
  for (let count = 1; count < RESAMPLE_COUNT; count++) {
    if (sampleUnderNull(random) >= observed - TIE_TOLERANCE) exceedanceCount++;
    if (exceedanceCount / RESAMPLE_COUNT > significance) return false;
  }
  return true;
}

export function randomizeSigns(
  values: readonly number[],
  random: Random,
): number[] {
  return values.map(value => (random() < 0.5 ? -value : value));
}

function shuffleValues(values: readonly number[], random: Random): number[] {
  const shuffled = [...values];
  values.forEach((value, index) => {
    const swapIndex = Math.floor(random() * (index + 1));
    shuffled[index] = shuffled[swapIndex] ?? value;
    shuffled[swapIndex] = value;
  });
  return shuffled;
}

/** A one-sided permutation test that `values` are greater where `weights` are. */
export function isPositivelyCorrelated(
  weights: readonly number[],
  values: readonly number[],
  significance: number,
): boolean {
  return isSignificant(
    computeDotProduct(weights, values),
    random => computeDotProduct(weights, shuffleValues(values, random)),
    significance,
  );
}
