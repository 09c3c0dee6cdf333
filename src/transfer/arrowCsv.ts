import type { TFunction } from 'i18next';
import { faceByCode } from '../archery/faces';
import { buildSheetRows, type SheetRow } from '../archery/scoreSheet';
import { getScoreKey } from '../archery/scoring';
import type { Session } from '../archery/session';
import {
  getFaceName,
  getSessionTitle,
  translateLabel,
} from '../i18n/archeryLabels';
import { formatCsvRows, type CsvCell } from './csvWriter';
import type { Task } from './task';

/** Not translated, so that formulas and scripts work on every archer's file. */
const COLUMNS = [
  'Session',
  'Date',
  'Round',
  'Friend',
  'Bow',
  'Distance',
  'Unit',
  'Face',
  'End',
  'Arrow',
  'Value',
  'Score',
  'x',
  'y',
  'Spot',
  'Notes',
] as const;
const SIGHTER_END = 'S';

type ArrowRow = Partial<Record<(typeof COLUMNS)[number], CsvCell>>;

export function isArrowCsvHeader(cells: string[]): boolean {
  const names = new Set(cells.map(cell => cell.toLowerCase()));
  return COLUMNS.every(column => names.has(column.toLowerCase()));
}

/** Value is where the arrow landed. Score is what it counts, so that the column sums to the app's totals. */
function createEndRows(
  t: TFunction,
  { end, endNumber, stage, scores }: SheetRow,
  faceName?: string,
): ArrowRow[] {
  const face = faceByCode(stage.faceCode);
  return end.arrows.map((arrow, arrowIndex) => ({
    Distance: stage.walkUpDistances?.[arrowIndex] ?? stage.distance,
    Unit: stage.unit,
    Face: faceName,
    End: endNumber ?? SIGHTER_END,
    Arrow: arrowIndex + 1,
    Value: translateLabel(t, getScoreKey(face, arrow)),
    Score: end.isSighter ? null : scores[arrowIndex]?.value,
    x: arrow.x,
    y: arrow.y,
    Spot: arrow.spot === null ? null : arrow.spot + 1,
  }));
}

function formatSession(
  t: TFunction,
  session: Session,
  sessionNumber: number,
): string {
  const faceNames = session.stages.map(({ faceCode }) =>
    getFaceName(t, faceByCode(faceCode)),
  );
  const rows: ArrowRow[] = session.declaredScore
    ? [{ Score: session.declaredScore.total }]
    : buildSheetRows(session).flatMap(row =>
        createEndRows(t, row, faceNames[row.end.stageIndex]),
      );
  if (rows[0]) rows[0].Notes = session.notes;
  const sessionCells: ArrowRow = {
    Session: sessionNumber,
    Date: session.shotDate,
    Round: getSessionTitle(t, session),
    Friend: session.guest?.name,
    Bow: t(`common.bows.${session.bowType}`),
  };
  return formatCsvRows(
    rows.map(row =>
      COLUMNS.map(column => row[column] ?? sessionCells[column] ?? null),
    ),
  );
}

/** One row for each arrow, and one for each session that has only a total. */
export function* writeArrowCsv(
  t: TFunction,
  sessions: Session[],
): Task<string> {
  const parts = [formatCsvRows([[...COLUMNS]])];
  for (const [index, session] of sessions.entries()) {
    yield index / sessions.length;
    parts.push(formatSession(t, session, index + 1));
  }
  return parts.join('');
}
