import { shuffleItems, type RandomSource } from './draw';
import { getCategoryKey, type EntryCategory, type ScoredEntry } from './entry';
import { computeStandings } from './standings';

export const MIN_BRACKET_SIZE = 2;
export const MAX_BRACKET_SIZE = 128;

export type Qualifier<Entry> = Entry & { rank: number };

export interface CutTie<Entry> {
  tiedEntries: Entry[];
  /** How many of them go through. */
  winnerCount: number;
}

/** The archers of `category` who can shoot matches, best first. */
export function listQualifiers<Entry extends ScoredEntry>(
  entries: readonly Entry[],
  roundCode: string,
  category: EntryCategory,
): Qualifier<Entry>[] {
  const activeEntries = entries.filter(
    entry =>
      entry.status === 'active' &&
      getCategoryKey(entry) === getCategoryKey(category),
  );
  return computeStandings(activeEntries, roundCode)
    .flatMap(group => group.standings)
    .flatMap(({ entry, rank }) => (rank === null ? [] : [{ ...entry, rank }]));
}

/** The numbers of archers that a bracket can take, largest first: everyone, or a power of two. */
export function listCutSizes(qualifierCount: number): number[] {
  const largestSize = Math.min(qualifierCount, MAX_BRACKET_SIZE);
  const sizes = [];
  for (let size = MIN_BRACKET_SIZE; size < largestSize; size *= 2)
    sizes.unshift(size);
  return [largestSize, ...sizes];
}

/** Equal totals across the cut require a shoot-off, whatever their counts. */
export function findCutTie<Entry extends ScoredEntry>(
  qualifiers: Entry[],
  cutSize: number,
): CutTie<Entry> | null {
  const cutTotal = qualifiers[cutSize]?.result.total;
  const isTied = (entry: Entry): boolean => entry.result.total === cutTotal;
  const winnerCount = qualifiers.slice(0, cutSize).filter(isTied).length;
  return winnerCount > 0
    ? { tiedEntries: qualifiers.filter(isTied), winnerCount }
    : null;
}

/**
 * Entry ids by seed; `random` is the coin toss for shared ranks. Returns null if the cut
 * is tied and `shootOffWinnerIds` does not settle it.
 */
export function seedBracket(
  qualifiers: Qualifier<ScoredEntry>[],
  cutSize: number,
  shootOffWinnerIds: string[],
  random: RandomSource,
): string[] | null {
  const { tiedEntries = [], winnerCount = 0 } =
    findCutTie(qualifiers, cutSize) ?? {};
  const losers = tiedEntries.filter(
    ({ id }) => !shootOffWinnerIds.includes(id),
  );
  if (tiedEntries.length - losers.length !== winnerCount) return null;
  const seededEntries = qualifiers
    .filter(entry => !losers.includes(entry))
    .slice(0, cutSize);
  return shuffleItems(seededEntries, random)
    .sort((first, second) => first.rank - second.rank)
    .map(entry => entry.id);
}
