import { joinDetails } from '../../i18n/archeryLabels';
import type { CsvTable } from '../csvReader';
import { FileFormatError } from '../fileFormatError';
import { createCellProblem, type RowProblem } from '../rowProblem';
import type { Task } from '../task';
import { isUnterminatedLine } from '../textLines';
import { readDate, type DateReading } from './dates';
import {
  mapFields,
  parseDistance,
  parsePoints,
  parsePosition,
  selectMyTargetsRows,
  type MyTargetsFields,
  type MyTargetsLayout,
} from './myTargetsRows';
import { parseWholeNumber } from './numbers';
import type { ArrowsEntry, FileArrow, FileStage, ScoreFile } from './scoreFile';

interface ArrowRow {
  lineNumber: number;
  fields: MyTargetsFields;
  date: DateReading;
  stageNumber: number;
  endNumber: number;
  arrow: FileArrow;
  hasInvalidPosition: boolean;
}

type RowGroup = [ArrowRow, ...ArrowRow[]];

const SESSION_COLUMNS = [
  'title',
  'roundName',
  'setting',
  'bowName',
  'arrowSetName',
] as const;

function parseRow(
  fields: MyTargetsFields | null,
  lineNumber: number,
  previous: ArrowRow | undefined,
): ArrowRow | RowProblem {
  if (!fields) return { lineNumber, reason: 'columnCount' };
  const date =
    fields.date === previous?.date.text ? previous.date : readDate(fields.date);
  if (!date) return createCellProblem(lineNumber, 'date', fields.date);
  const stageNumber = parseWholeNumber(fields.stageNumber);
  const endNumber = parseWholeNumber(fields.endNumber);
  if (stageNumber === null || endNumber === null) {
    return { lineNumber, reason: 'endNumber' };
  }
  const points = parsePoints(fields.points);
  if (points === null)
    return createCellProblem(lineNumber, 'score', fields.points);
  const position = parsePosition(fields);
  const hasInvalidPosition = position === 'invalid';
  const arrow = { points, position: hasInvalidPosition ? null : position };
  return {
    lineNumber,
    fields,
    date,
    stageNumber,
    endNumber,
    arrow,
    hasInvalidPosition,
  };
}

/** The file has no session id, and two sessions on one day can differ only in that their numbering restarts. */
function isSameSession(previous: ArrowRow, row: ArrowRow): boolean {
  const hasRestarted =
    row.stageNumber === previous.stageNumber
      ? row.endNumber === 1 && previous.endNumber > 1
      : row.stageNumber < previous.stageNumber;
  return (
    !hasRestarted &&
    row.date.dayFirst === previous.date.dayFirst &&
    SESSION_COLUMNS.every(name => row.fields[name] === previous.fields[name])
  );
}

function isSameStage(first: ArrowRow, row: ArrowRow): boolean {
  return (
    row.stageNumber === first.stageNumber &&
    row.fields.distance === first.fields.distance &&
    row.fields.targetName === first.fields.targetName
  );
}

/** End numbers can repeat, so the time at which the end was saved counts too. */
function isSameEnd(first: ArrowRow, row: ArrowRow): boolean {
  return (
    row.endNumber === first.endNumber &&
    row.fields.timestamp === first.fields.timestamp
  );
}

function groupAdjacentRows(
  rows: ArrowRow[],
  isSameGroup: (first: ArrowRow, row: ArrowRow) => boolean,
): RowGroup[] {
  const groups: RowGroup[] = [];
  for (const row of rows) {
    const group = groups[groups.length - 1];
    if (group && isSameGroup(group[0], row)) {
      group.push(row);
    } else {
      groups.push([row]);
    }
  }
  return groups;
}

/** Of equally common lengths, the one that occurs first. */
function findUsualLength(ends: FileArrow[][]): number {
  const countsByLength = new Map<number, number>();
  for (const { length } of ends) {
    countsByLength.set(length, (countsByLength.get(length) ?? 0) + 1);
  }
  const [usualLength] = [...countsByLength].reduce((best, next) =>
    next[1] > best[1] ? next : best,
  );
  return usualLength;
}

/** Without timestamps, ends that share a number read as one end of a multiple of the usual length. */
function splitMergedEnds(ends: FileArrow[][]): FileArrow[][] {
  const usualLength = findUsualLength(ends);
  return ends.flatMap(end =>
    end.length % usualLength === 0
      ? Array.from({ length: end.length / usualLength }, (_, index) =>
          end.slice(index * usualLength, (index + 1) * usualLength),
        )
      : [end],
  );
}

function createStage(rows: RowGroup): FileStage {
  const { distance, targetName } = rows[0].fields;
  const ends = groupAdjacentRows(rows, isSameEnd).map(endRows =>
    endRows.map(row => row.arrow),
  );
  return {
    ...parseDistance(distance),
    targetName,
    ends: splitMergedEnds(ends),
  };
}

function createEntry(rows: RowGroup): ArrowsEntry {
  const { lineNumber, date, fields } = rows[0];
  return {
    lineNumber,
    date,
    roundName: fields.roundName,
    bowName: fields.bowName,
    archerName: '',
    notes: joinDetails(fields.title, fields.bowName, fields.arrowSetName),
    stages: groupAdjacentRows(rows, isSameStage).map(createStage),
  };
}

/** Reads MyTargets' export, which has one row for each arrow. */
export function* readMyTargets(
  text: string,
  table: CsvTable<MyTargetsLayout>,
): Task<ScoreFile> {
  const entries: ArrowsEntry[] = [];
  const problems: RowProblem[] = [];
  let sessionRows: RowGroup | undefined;
  let previous: ArrowRow | undefined;

  for (const { cells, lineNumber, endOffset } of selectMyTargetsRows(
    text,
    table,
  )) {
    yield endOffset / text.length;
    const fields = mapFields(cells, table.header);
    if (!fields?.y && isUnterminatedLine(text, endOffset)) {
      throw new FileFormatError('cutOff', { lineNumber });
    }
    const row = parseRow(fields, lineNumber, previous);
    if ('reason' in row) {
      problems.push(row);
      continue;
    }
    if (row.hasInvalidPosition)
      problems.push({ lineNumber, reason: 'position' });
    if (sessionRows && previous && isSameSession(previous, row)) {
      sessionRows.push(row);
    } else {
      if (sessionRows) entries.push(createEntry(sessionRows));
      sessionRows = [row];
    }
    previous = row;
  }
  if (sessionRows) entries.push(createEntry(sessionRows));
  return { entries, problems };
}
