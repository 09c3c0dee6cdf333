import { sumBy } from '../../archery/arithmetic';
import type { Session } from '../../archery/session';
import { findSessionViolation } from '../../archery/sessionViolation';
import { SESSION_LIMITS, sessionSchema } from '../../contract/sessionSchema';
import { deriveImportId } from '../accountIds';
import type { RowProblem } from '../rowProblem';
import type { Task } from '../task';
import { resolveArrowsCard } from './arrowsCard';
import { findBowType } from './bowNames';
import { DATE_ORDERS } from './dates';
import type {
  ImportChoices,
  ImportTarget,
  NameQuestion,
} from './importChoices';
import type { FileEntry } from './scoreFile';
import { resolveTotalCard } from './totalCard';

const MAX_TITLE_LENGTH = 120;

interface ConvertedEntry {
  entry: FileEntry;
  session: Session;
  total: number;
  arrowCount: number;
  questions: NameQuestion[];
}

/** Also removes unpaired surrogates, which the cut can leave and the server refuses. */
function truncateText(text: string, maxLength: number): string {
  return text
    .slice(0, maxLength)
    .replace(/\p{Surrogate}/gu, '')
    .trim();
}

/** Returns a function that says how often it has been given the same key before. */
function createOccurrenceCounter(): (key: string) => number {
  const counts = new Map<string, number>();
  return key => {
    const count = counts.get(key) ?? 0;
    counts.set(key, count + 1);
    return count;
  };
}

function findScoreProblem(
  session: Session,
  { lineNumber }: FileEntry,
): RowProblem | null {
  const { declaredScore } = session;
  if (!declaredScore) return null;
  const violation = findSessionViolation(session);
  if (violation && violation.field !== 'declaredScore.total') {
    return { lineNumber, reason: 'countTooHigh' };
  }
  return violation ||
    !sessionSchema.shape.declaredScore.safeParse(declaredScore).success
    ? { lineNumber, reason: 'scoreTooHigh', value: String(declaredScore.total) }
    : null;
}

/** Files give no time zone, so the timestamp only keeps a day's sessions in the file's order. */
function createTimestamp(shotDate: string, indexInDay: number): string {
  return new Date(
    Date.parse(`${shotDate}T12:00:00Z`) + indexInDay,
  ).toISOString();
}

/** Turns a file's entries into sessions that the server accepts. */
export function* convertEntries(
  entries: FileEntry[],
  choices: ImportChoices,
  target: ImportTarget,
): Task<{ converted: ConvertedEntry[]; problems: RowProblem[] }> {
  const converted: ConvertedEntry[] = [];
  const problems: RowProblem[] = [];
  const countOccurrences = createOccurrenceCounter();
  const dateOrders = choices.dateOrder ? [choices.dateOrder] : DATE_ORDERS;

  function convertEntry(entry: FileEntry): ConvertedEntry {
    const shotDate = entry.date[choices.dateOrder ?? 'dayFirst'];
    const bowType =
      findBowType(entry.bowName) ??
      choices.bowTypes?.get(entry.bowName) ??
      target.bowType;
    const { card, total, fingerprint, questions } =
      'score' in entry
        ? resolveTotalCard(entry, bowType, choices)
        : resolveArrowsCard(entry, bowType, choices);
    // Two equal results in a day are both real, so each gets its own id.
    const resultKey = `${shotDate} ${fingerprint}`;
    const timestamp = createTimestamp(shotDate, countOccurrences(shotDate));
    const title = truncateText(entry.roundName, MAX_TITLE_LENGTH);
    const session: Session = {
      ...card,
      id: deriveImportId(
        `${resultKey} ${countOccurrences(resultKey)}`,
        target.userId,
      ),
      origin: 'import',
      bowType,
      bowSetupId: null,
      shaftMm: null,
      title: card.roundCode === null && title !== '' ? title : null,
      guest: null,
      notes: truncateText(entry.notes, SESSION_LIMITS.maxNotesLength),
      shotDate,
      startedAt: timestamp,
      finishedAt: timestamp,
    };
    const arrowCount = sumBy(card.ends, end => end.arrows.length);
    return { entry, session, total, arrowCount, questions };
  }

  for (const [index, entry] of entries.entries()) {
    yield index / entries.length;
    const { lineNumber, date } = entry;
    if (dateOrders.every(order => date[order] > target.today)) {
      problems.push({ lineNumber, reason: 'futureDate', value: date.text });
      continue;
    }
    const result = convertEntry(entry);
    const problem = findScoreProblem(result.session, entry);
    if (problem) {
      problems.push(problem);
    } else {
      converted.push(result);
    }
  }
  return { converted, problems };
}
