import type { Stage } from '../../archery/session';
import { SESSION_LIMITS } from '../../contract/sessionSchema';
import { parseCsvLine, type CsvRow, type CsvTable } from '../csvReader';
import { readLines } from '../textLines';
import { parseDecimal, parseWholeNumber } from './numbers';
import type { FileArrow } from './scoreFile';

const QUOTED_DELIMITER = '";"';
const COLUMN_COUNTS = [13, 14, 15];
/** A miss can lie beyond 1, but not this far. */
const MAX_COORDINATE = 10;
/** The highest value of any MyTargets scoring style is below this. */
const MAX_POINTS = 50;

type Distance = Pick<Stage, 'distance' | 'unit'>;

const UNIT_CONVERSIONS: Record<
  string,
  { unit: Stage['unit']; divisor: number }
> = {
  m: { unit: 'm', divisor: 1 },
  cm: { unit: 'm', divisor: 100 },
  mm: { unit: 'm', divisor: 1000 },
  yd: { unit: 'yd', divisor: 1 },
  ft: { unit: 'yd', divisor: 3 },
  in: { unit: 'yd', divisor: 36 },
};

export interface MyTargetsLayout {
  /** Not 0 where a spreadsheet has empty columns on the left. */
  firstColumnIndex: number;
  /** Up to and including y. */
  columnCount: number;
  headerLength: number;
}

type ColumnName =
  | 'title'
  | 'date'
  | 'roundName'
  | 'setting'
  | 'bowName'
  | 'arrowSetName'
  | 'stageNumber'
  | 'distance'
  | 'targetName'
  | 'endNumber'
  | 'timestamp'
  | 'points'
  | 'x'
  | 'y';
export type MyTargetsFields = Record<ColumnName, string>;

/** Headers are translated, except the last two. An archer's own columns may follow them. */
export function parseMyTargetsHeader(cells: string[]): MyTargetsLayout | null {
  const names = cells.map(cell => cell.toLowerCase());
  const firstColumnIndex = names.findIndex(name => name !== '');
  const yIndex = names.indexOf('y');
  const columnCount = yIndex + 1 - firstColumnIndex;
  return names[yIndex - 1] === 'x' && COLUMN_COUNTS.includes(columnCount)
    ? { firstColumnIndex, columnCount, headerLength: cells.length }
    : null;
}

/** MyTargets quotes every field but does not escape quotes inside one, which no CSV parser accepts. */
function* readUnescapedRows(
  text: string,
  { header, headerRow, delimiter, newline }: CsvTable<MyTargetsLayout>,
): Generator<CsvRow> {
  for (const { lineNumber, line, endOffset } of readLines(text, newline)) {
    if (lineNumber <= headerRow.lineNumber) continue;
    const isQuoted = line.startsWith('"') && line.endsWith('"');
    const fields = isQuoted ? line.slice(1, -1).split(QUOTED_DELIMITER) : [];
    // A spreadsheet that saves the file again can keep the quotes, and then doubles inner ones.
    const cells =
      fields.length >= header.columnCount
        ? fields.map(field => field.replaceAll('""', '"').trim())
        : parseCsvLine(line, delimiter);
    const isBlank = cells.length > 0 && cells.every(cell => cell === '');
    if (!isBlank) yield { lineNumber, cells, endOffset };
  }
}

export function selectMyTargetsRows(
  text: string,
  table: CsvTable<MyTargetsLayout>,
): Iterable<CsvRow> {
  const headerText = text.slice(0, table.headerRow.endOffset);
  return headerText.includes(QUOTED_DELIMITER)
    ? readUnescapedRows(text, table)
    : table.rows;
}

/** Null if the row does not have the layout's columns. */
export function mapFields(
  rowCells: string[],
  { firstColumnIndex, columnCount, headerLength }: MyTargetsLayout,
): MyTargetsFields | null {
  const cells = rowCells.slice(firstColumnIndex);
  if (cells.length < columnCount || rowCells[headerLength]) return null;
  const getCell = (index: number): string => cells[index] ?? '';
  const hasTimestamp = columnCount >= 14;
  return {
    title: getCell(0),
    date: getCell(1),
    roundName: getCell(2),
    setting: getCell(3),
    bowName: getCell(4),
    arrowSetName: getCell(5),
    stageNumber: getCell(6),
    distance: getCell(7),
    targetName: getCell(8),
    endNumber: getCell(9),
    timestamp: hasTimestamp ? getCell(10) : '',
    points: getCell(hasTimestamp ? 11 : 10),
    x: getCell(columnCount - 2),
    y: getCell(columnCount - 1),
  };
}

export function parsePoints(text: string): FileArrow['points'] | null {
  const label = text.toUpperCase();
  if (label === 'X') return 'X';
  const value = label === 'M' ? 0 : parseWholeNumber(label);
  return value !== null && value <= MAX_POINTS ? value : null;
}

/** A keypad arrow is written at exactly 0, 0 and has no position. */
export function parsePosition(
  fields: MyTargetsFields,
): FileArrow['position'] | 'invalid' {
  const x = parseDecimal(fields.x);
  const y = parseDecimal(fields.y);
  const isValid =
    Math.abs(x) <= MAX_COORDINATE && Math.abs(y) <= MAX_COORDINATE;
  if (!isValid || (fields.x === '') !== (fields.y === '')) return 'invalid';
  return x === 0 && y === 0 ? null : { x, y };
}

/** The translated word for "Unknown" gives a null distance. */
export function parseDistance(text: string): Distance {
  const [, value, unitName = ''] =
    /^(\d+)\s*([a-z]{1,2})$/.exec(text.toLowerCase()) ?? [];
  const conversion = UNIT_CONVERSIONS[unitName];
  if (!conversion) return { distance: null, unit: 'm' };
  const distance = Number((Number(value) / conversion.divisor).toFixed(3));
  const isValid = distance > 0 && distance <= SESSION_LIMITS.maxDistance;
  return { distance: isValid ? distance : null, unit: conversion.unit };
}
