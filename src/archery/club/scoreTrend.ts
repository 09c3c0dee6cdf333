import { sumBy } from '../arithmetic';

/** The mean of the later half of `scores` (oldest first) less the mean of the earlier half. Null for fewer than two. */
export function computeScoreChange(scores: number[]): number | null {
  const halfCount = Math.floor(scores.length / 2);
  if (halfCount === 0) return null;
  const earlierSum = sumBy(scores.slice(0, halfCount), score => score);
  const laterSum = sumBy(scores.slice(-halfCount), score => score);
  return (laterSum - earlierSum) / halfCount;
}
