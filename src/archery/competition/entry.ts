import { sumBy } from '../arithmetic';
import { AGE_GROUPS, GENDERS, type AgeGroup, type Gender } from '../category';
import type { Round } from '../round';
import { roundByCode, ROUNDS } from '../rounds';
import { BOW_TYPES, type BowType } from '../session';
import { countPlannedEnds } from '../stages';
import type { ScoreCounts } from '../totals';

export const ENTRY_STATUSES = [
  'active',
  'retired',
  'absent',
  'disqualified',
] as const;
export type EntryStatus = (typeof ENTRY_STATUSES)[number];

export interface EntryCategory {
  bowType: BowType;
  gender: Gender;
  ageGroup: AgeGroup;
}

/** The totals of a card, with every ruling applied. */
export interface EntryResult extends ScoreCounts {
  total: number;
  arrowCount: number;
  endCount: number;
  /** Arrows that await a ruling. */
  disputeCount: number;
}

export interface ScoredEntry extends EntryCategory {
  id: string;
  /** 0 is place 1A, 1 is 1B and 4 is 2A. */
  slotIndex: number;
  status: EntryStatus;
  result: EntryResult;
}

export interface CategoryGroup<Entry> {
  category: EntryCategory;
  entries: Entry[];
}

export interface ClosingWarnings {
  unfinishedCardCount: number;
  disputeCount: number;
}

export function getCategoryKey({
  bowType,
  gender,
  ageGroup,
}: EntryCategory): string {
  return `${bowType}:${gender}:${ageGroup}`;
}

export function compareCategories(
  first: EntryCategory,
  second: EntryCategory,
): number {
  return (
    BOW_TYPES.indexOf(first.bowType) - BOW_TYPES.indexOf(second.bowType) ||
    AGE_GROUPS.indexOf(first.ageGroup) - AGE_GROUPS.indexOf(second.ageGroup) ||
    GENDERS.indexOf(first.gender) - GENDERS.indexOf(second.gender)
  );
}

export function groupByCategory<Entry extends EntryCategory>(
  entries: readonly Entry[],
): CategoryGroup<Entry>[] {
  const groups = new Map<string, CategoryGroup<Entry>>();
  for (const entry of entries) {
    const { bowType, gender, ageGroup } = entry;
    const key = getCategoryKey(entry);
    const group = groups.get(key) ?? {
      category: { bowType, gender, ageGroup },
      entries: [],
    };
    group.entries.push(entry);
    groups.set(key, group);
  }
  return [...groups.values()].sort((first, second) =>
    compareCategories(first.category, second.category),
  );
}

function removeCompoundSuffix(roundCode: string): string {
  return roundCode.replace('_compound', '');
}

/** The variant of a round that `bowType` shoots: indoors, only the inner ring scores 10 for a compound. */
export function getRoundForBow(roundCode: string, bowType: BowType): Round {
  const round = roundByCode(roundCode);
  if (round.bowTypes.includes(bowType)) return round;
  const variant = ROUNDS.find(
    ({ code, bowTypes }) =>
      bowTypes.includes(bowType) &&
      removeCompoundSuffix(code) === removeCompoundSuffix(roundCode),
  );
  return variant ?? round;
}

export function countRoundEnds(roundCode: string): number {
  return countPlannedEnds(roundByCode(roundCode).stages);
}

export function countDisputes(entries: readonly ScoredEntry[]): number {
  return sumBy(entries, entry => entry.result.disputeCount);
}

export function getClosingWarnings(
  entries: readonly ScoredEntry[],
  roundCode: string,
): ClosingWarnings {
  const plannedEndCount = countRoundEnds(roundCode);
  const unfinishedEntries = entries.filter(
    ({ status, result }) =>
      status === 'active' && result.endCount < plannedEndCount,
  );
  return {
    unfinishedCardCount: unfinishedEntries.length,
    disputeCount: countDisputes(entries),
  };
}
