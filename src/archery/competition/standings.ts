import { getCardCounts, type CardCount } from '../cardCounts';
import { faceByCode } from '../faces';
import type { Round } from '../round';
import { getStage } from '../stages';
import {
  ENTRY_STATUSES,
  getRoundForBow,
  groupByCategory,
  type EntryCategory,
  type EntryResult,
  type ScoredEntry,
} from './entry';

export interface Standing<Entry> {
  entry: Entry;
  /** From 1. Null for an archer who is absent, disqualified or has not shot. */
  rank: number | null;
  isRankShared: boolean;
}

export interface CategoryStandings<Entry> {
  category: EntryCategory;
  tieBreaks: CardCount[];
  standings: Standing<Entry>[];
}

/** The counts that separate equal totals in `round`, in order of precedence. */
export function getTieBreaks(round: Round): CardCount[] {
  const { faceCode } = getStage(round, 0);
  const counts = getCardCounts(faceCode, round.code);
  if (counts[0]?.field !== 'xCount') return counts;
  const usesOnlyXs =
    round.body === 'NFAA' ||
    round.body === 'IFAA' ||
    faceByCode(faceCode).description.family === 'vegas';
  if (usesOnlyXs) return counts.slice(0, 1);
  const unusedField = round.setting === 'indoor' ? 'xCount' : 'nineCount';
  return counts.filter(({ field }) => field !== unusedField);
}

function compareResults(
  first: EntryResult,
  second: EntryResult,
  tieBreaks: CardCount[],
): number {
  return tieBreaks.reduce(
    (order, { field }) => order || second[field] - first[field],
    second.total - first.total,
  );
}

/** A retired archer keeps the rank that their arrows earned. */
function isRanked({ status, result }: ScoredEntry): boolean {
  return (status === 'active' || status === 'retired') && result.arrowCount > 0;
}

function rankEntries<Entry extends ScoredEntry>(
  entries: Entry[],
  tieBreaks: CardCount[],
): Standing<Entry>[] {
  const rankedEntries = entries
    .filter(isRanked)
    .sort(
      (first, second) =>
        compareResults(first.result, second.result, tieBreaks) ||
        first.slotIndex - second.slotIndex,
    );
  const unrankedEntries = entries
    .filter(entry => !isRanked(entry))
    .sort(
      (first, second) =>
        ENTRY_STATUSES.indexOf(first.status) -
          ENTRY_STATUSES.indexOf(second.status) ||
        first.slotIndex - second.slotIndex,
    );

  const standings: Standing<Entry>[] = [];
  rankedEntries.forEach((entry, index) => {
    const previous = standings[index - 1];
    if (
      previous &&
      compareResults(previous.entry.result, entry.result, tieBreaks) === 0
    ) {
      previous.isRankShared = true;
      standings.push({ entry, rank: previous.rank, isRankShared: true });
    } else {
      standings.push({ entry, rank: index + 1, isRankShared: false });
    }
  });
  return [
    ...standings,
    ...unrankedEntries.map(entry => ({
      entry,
      rank: null,
      isRankShared: false,
    })),
  ];
}

export function computeStandings<Entry extends ScoredEntry>(
  entries: readonly Entry[],
  roundCode: string,
): CategoryStandings<Entry>[] {
  return groupByCategory(entries).map(group => {
    const { category } = group;
    const tieBreaks = getTieBreaks(getRoundForBow(roundCode, category.bowType));
    return {
      category,
      tieBreaks,
      standings: rankEntries(group.entries, tieBreaks),
    };
  });
}
