import {
  compareCategories,
  type EntryCategory,
  type ScoredEntry,
} from './entry';

const SLOT_LETTERS = 'ABCD';
export const SLOTS_PER_TARGET = SLOT_LETTERS.length;

/** Returns a uniform number in [0, 1). */
export type RandomSource = () => number;

export interface TargetProgress<Entry> {
  targetNumber: number;
  entries: Entry[];
  /** The ends that all of the target's active archers have scored; null if it has none. */
  endCount: number | null;
  /** How many ends the target trails the median target by. */
  endsBehind: number;
}

export function getTargetNumber(slotIndex: number): number {
  return Math.floor(slotIndex / SLOTS_PER_TARGET) + 1;
}

/** For example "12D". */
export function formatSlot(slotIndex: number): string {
  return `${getTargetNumber(slotIndex)}${SLOT_LETTERS[slotIndex % SLOTS_PER_TARGET]}`;
}

export function sortBySlot<Entry extends { slotIndex: number }>(
  entries: readonly Entry[],
): Entry[] {
  return [...entries].sort(
    (first, second) => first.slotIndex - second.slotIndex,
  );
}

export function shuffleItems<Item>(
  items: readonly Item[],
  random: RandomSource,
): Item[] {
  return items
    .map(item => ({ item, sortKey: random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}

/** Orders `entries` by their new slot index: a category stands together, in random order. */
export function drawSlots<Entry extends EntryCategory>(
  entries: readonly Entry[],
  random: RandomSource,
): Entry[] {
  return shuffleItems(entries, random).sort(compareCategories);
}

/** The lowest `count` slot indexes that no entry holds. */
export function listFreeSlots(
  entries: readonly { slotIndex: number }[],
  count: number,
): number[] {
  const takenIndexes = new Set(entries.map(entry => entry.slotIndex));
  return Array.from({ length: entries.length + count }, (_, index) => index)
    .filter(index => !takenIndexes.has(index))
    .slice(0, count);
}

function countCompletedEnds(entries: ScoredEntry[]): number | null {
  const endCounts = entries
    .filter(entry => entry.status === 'active')
    .map(entry => entry.result.endCount);
  return endCounts.length > 0 ? Math.min(...endCounts) : null;
}

/** The median is the reference, so that one quick target does not put all others behind. */
export function computeTargetProgress<Entry extends ScoredEntry>(
  entries: readonly Entry[],
): TargetProgress<Entry>[] {
  const entriesByTarget = new Map<number, Entry[]>();
  for (const entry of sortBySlot(entries)) {
    const targetNumber = getTargetNumber(entry.slotIndex);
    entriesByTarget.set(targetNumber, [
      ...(entriesByTarget.get(targetNumber) ?? []),
      entry,
    ]);
  }
  const targets = [...entriesByTarget].map(([targetNumber, targetEntries]) => ({
    targetNumber,
    entries: targetEntries,
    endCount: countCompletedEnds(targetEntries),
  }));
  const endCounts = targets
    .flatMap(target => target.endCount ?? [])
    .sort((first, second) => first - second);
  const medianEndCount = endCounts[Math.floor(endCounts.length / 2)] ?? 0;
  return targets.map(target => ({
    ...target,
    endsBehind: Math.max(
      medianEndCount - (target.endCount ?? medianEndCount),
      0,
    ),
  }));
}
