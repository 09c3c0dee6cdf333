import { decode } from 'html-entities';
import { joinDetails } from '../../i18n/archeryLabels';
import type { CsvRow, CsvTable } from '../csvReader';
import { FileFormatError } from '../fileFormatError';
import { createCellProblem, type RowProblem } from '../rowProblem';
import type { Task } from '../task';
import { isUnterminatedLine } from '../textLines';
import { readDate } from './dates';
import type { HistoryColumn, HistoryLayout } from './historyColumns';
import { parseWholeNumber } from './numbers';
import type { ScoreFile, TotalEntry } from './scoreFile';

function parseRow(
  { cells, lineNumber }: CsvRow,
  layout: HistoryLayout,
): TotalEntry | RowProblem {
  function getCell(column: HistoryColumn): string {
    const index = layout[column];
    // Archr writes "&" as "&amp;".
    return index === null ? '' : decode(cells[index], { scope: 'strict' });
  }

  // Chinese and Japanese keyboards type full-width digits.
  const getDigits = (column: HistoryColumn): string =>
    getCell(column).normalize('NFKC');

  const date = readDate(getDigits('date'));
  if (!date) return createCellProblem(lineNumber, 'date', getCell('date'));
  const total = parseWholeNumber(getDigits('score'));
  if (total === null)
    return createCellProblem(lineNumber, 'score', getCell('score'));
  return {
    lineNumber,
    date,
    roundName: getCell('round'),
    bowName: getCell('bow'),
    archerName: getCell('archer'),
    notes: joinDetails(getCell('event'), getCell('notes')),
    score: {
      total,
      hitCount: parseWholeNumber(getDigits('hits')),
      goldCount: parseWholeNumber(getDigits('golds')),
      xCount: parseWholeNumber(getDigits('xs')),
    },
  };
}

/** Archr quotes no field, so a comma in an event's name gives a row more cells than the header. */
function parseWideRow(
  row: CsvRow,
  { header: layout, headerRow }: CsvTable<HistoryLayout>,
): TotalEntry | RowProblem {
  const columnCount = headerRow.cells.length;
  const problem: RowProblem = {
    lineNumber: row.lineNumber,
    reason: 'columnCount',
  };
  const hasExtraText = row.cells.slice(columnCount).some(cell => cell !== '');
  const result = parseRow(row, layout);
  if ('reason' in result && layout.event !== null) {
    const cells = [...row.cells];
    const nameParts = cells.splice(
      layout.event,
      cells.length - columnCount + 1,
    );
    cells.splice(layout.event, 0, nameParts.join(', '));
    const repaired = parseRow({ ...row, cells }, layout);
    if (!('reason' in repaired)) return repaired;
  }
  return hasExtraText ? problem : result;
}

/** Reads a history with one row for each round, such as Archr's or an archer's own spreadsheet. */
export function* readHistory(
  text: string,
  table: CsvTable<HistoryLayout>,
): Task<ScoreFile> {
  const file: ScoreFile = { entries: [], problems: [] };
  const columnCount = table.headerRow.cells.length;
  let hasShortRows = false;

  for (const row of table.rows) {
    yield row.endOffset / text.length;
    if (row.cells.length < columnCount) {
      // A typed file can omit empty cells at the end of any row; a cut-off file only of its last.
      if (!hasShortRows && isUnterminatedLine(text, row.endOffset)) {
        throw new FileFormatError('cutOff', { lineNumber: row.lineNumber });
      }
      hasShortRows = true;
    }
    const result =
      row.cells.length > columnCount
        ? parseWideRow(row, table)
        : parseRow(row, table.header);
    if ('reason' in result) {
      file.problems.push(result);
    } else {
      file.entries.push(result);
    }
  }
  return file;
}
