import type { Tip } from './detectTips';

/** A tip this confident is an arrow, even beyond the expected count. */
const CERTAIN_CONFIDENCE = 0.6;
/** The least confidence of an arrow when no count is expected. */
const LIKELY_CONFIDENCE = 0.5;
/** The least confidence of an arrow that makes up the expected count. */
const POSSIBLE_CONFIDENCE = 0.15;

export function isDoubtful(confidence: number): boolean {
  return confidence < LIKELY_CONFIDENCE;
}

/**
 * Keeps the tips that are arrows, most confident first. An expected count admits
 * doubtful tips only beside a likely one, so it puts no arrow on an empty face.
 */
export function selectArrows<T extends Tip>(
  tips: T[],
  expectedCount?: number,
): T[] {
  const sorted = [...tips].sort(
    (first, second) => second.confidence - first.confidence,
  );
  const likelyTips = sorted.filter(tip => !isDoubtful(tip.confidence));
  if (expectedCount === undefined || likelyTips.length === 0) return likelyTips;
  return sorted.filter(
    (tip, index) =>
      tip.confidence >=
      (index < expectedCount ? POSSIBLE_CONFIDENCE : CERTAIN_CONFIDENCE),
  );
}
