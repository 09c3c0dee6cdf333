import { sumBy } from '../../archery/arithmetic';
import type { Session } from '../../archery/session';
import { normalizeName } from '../nameMatching';
import type { RowProblem } from '../rowProblem';
import type { Task } from '../task';
import { findBowType } from './bowNames';
import { convertEntries } from './convertEntries';
import { inferDateOrder, type DateReading } from './dates';
import type {
  ImportChoices,
  ImportTarget,
  NameQuestion,
} from './importChoices';
import type { FileEntry, ScoreFile } from './scoreFile';

export interface UnmatchedName extends NameQuestion {
  /** How often the name occurs among the sessions to add. */
  count: number;
}

export interface ImportPreview {
  /** These three cover every readable session, matched to a round or not, new or not. */
  sessionCount: number;
  total: number;
  /** Arrows that are imported one by one. */
  arrowCount: number;
  dateRange: { first: string; last: string } | null;
  /** The sessions that the account does not have yet. */
  newSessions: Session[];
  /** New sessions whose arrows cannot be stored, so that only their totals are. */
  totalOnlyCount: number;
  /** In line order. */
  problems: RowProblem[];
  /** A date that needs `ImportChoices.dateOrder`. Until that is given, days come first. */
  ambiguousDate: DateReading | null;
  /** Empty unless the file names several archers. */
  archerNames: string[];
  /** The date order or the archer is in question and not chosen yet. */
  needsAnswer: boolean;
  /** Still listed after the archer has matched them, the most frequent first. */
  unmatchedNames: UnmatchedName[];
  /** Bows whose names state no type; an empty name stands for sessions without a bow. */
  unknownBowNames: string[];
}

function listDistinct(values: string[]): string[] {
  return [...new Set(values)];
}

/** One spelling of each name. */
function listArcherNames(entries: FileEntry[]): string[] {
  const names = listDistinct(entries.map(entry => entry.archerName)).filter(
    name => name !== '',
  );
  return [...new Map(names.map(name => [normalizeName(name), name])).values()];
}

function filterByArcher(entries: FileEntry[], archerName: string): FileEntry[] {
  const key = normalizeName(archerName);
  return entries.filter(entry => normalizeName(entry.archerName) === key);
}

function mergeQuestions(questions: NameQuestion[]): UnmatchedName[] {
  const namesByKey = new Map<string, UnmatchedName>();
  for (const { kind, name, candidateCodes } of questions) {
    const key = `${kind}:${name}`;
    const known = namesByKey.get(key);
    namesByKey.set(key, {
      kind,
      name,
      candidateCodes:
        candidateCodes &&
        listDistinct([...(known?.candidateCodes ?? []), ...candidateCodes]),
      count: (known?.count ?? 0) + 1,
    });
  }
  return [...namesByKey.values()].sort(
    (first, second) => second.count - first.count,
  );
}

function findDateRange(dates: string[]): ImportPreview['dateRange'] {
  const [first, ...laterDates] = listDistinct(dates).sort();
  return first ? { first, last: laterDates.pop() ?? first } : null;
}

/** What importing `file` would add under `choices`, and what is left to ask. Changes nothing. */
export function* planImport(
  file: ScoreFile,
  choices: ImportChoices,
  target: ImportTarget,
): Task<ImportPreview> {
  const dates = file.entries.map(entry => entry.date);
  const provenOrder = inferDateOrder(dates);
  const ambiguousDate = provenOrder
    ? null
    : (dates.find(date => date.dayFirst !== date.monthFirst) ?? null);
  const archerNames = listArcherNames(file.entries);

  const { converted, problems } = yield* convertEntries(
    choices.archerName
      ? filterByArcher(file.entries, choices.archerName)
      : file.entries,
    { ...choices, dateOrder: provenOrder ?? choices.dateOrder },
    target,
  );
  const additions = converted.filter(
    ({ session }) => !target.hasSession(session.id),
  );

  return {
    sessionCount: converted.length,
    total: sumBy(converted, ({ total }) => total),
    arrowCount: sumBy(converted, ({ arrowCount }) => arrowCount),
    dateRange: findDateRange(converted.map(({ session }) => session.shotDate)),
    newSessions: additions.map(({ session }) => session),
    totalOnlyCount: additions.filter(
      ({ entry, session }) => 'stages' in entry && session.declaredScore,
    ).length,
    problems: [...file.problems, ...problems].sort(
      (first, second) => first.lineNumber - second.lineNumber,
    ),
    ambiguousDate,
    archerNames: archerNames.length > 1 ? archerNames : [],
    needsAnswer:
      (ambiguousDate !== null && !choices.dateOrder) ||
      (archerNames.length > 1 && choices.archerName === undefined),
    unmatchedNames: mergeQuestions(
      additions.flatMap(({ questions }) => questions),
    ),
    unknownBowNames: listDistinct(
      additions.map(({ entry }) => entry.bowName),
    ).filter(name => findBowType(name) === null),
  };
}
