import { isArrowCsvHeader } from '../arrowCsv';
import { readCsvTable } from '../csvReader';
import { findColumnIndex } from '../nameMatching';
import { FileFormatError, type FileProblem } from '../fileFormatError';
import type { Task } from '../task';
import {
  listMissingColumns,
  locateHistoryColumns,
  parseHistoryHeader,
} from './historyColumns';
import { readHistory } from './historyReader';
import { readMyTargets } from './myTargetsReader';
import { parseMyTargetsHeader } from './myTargetsRows';
import type { ScoreFile } from './scoreFile';

/** With one of these columns a row is an arrow or an end, which must not become a round. */
const ARROW_LEVEL_COLUMNS = ['end', 'end number', 'arrow number', 'y'];
/** Excel, Numbers and OpenDocument workbooks and MyTargets' own backups are ZIP archives. */
const ZIP_SIGNATURE = 'PK\u0003\u0004';
const MISSING_COLUMN_PROBLEMS = {
  date: 'noDateColumn',
  round: 'noRoundColumn',
  score: 'noScoreColumn',
} as const;

function diagnoseForeignFile(text: string): FileProblem {
  if (!/\S/.test(text)) return 'empty';
  const incompleteTable = readCsvTable(text, cells => {
    const [column, otherColumn] = listMissingColumns(
      locateHistoryColumns(cells),
    );
    return column && !otherColumn ? MISSING_COLUMN_PROBLEMS[column] : null;
  });
  return incompleteTable?.header ?? 'unknownFormat';
}

function selectReader(text: string): Task<ScoreFile> {
  if (text.startsWith(ZIP_SIGNATURE)) throw new FileFormatError('archive');
  if (text.includes('\0')) throw new FileFormatError('notText');

  const myTargetsTable = readCsvTable(text, parseMyTargetsHeader);
  // The app's own arrow export has x and y in MyTargets' positions.
  if (myTargetsTable && !isArrowCsvHeader(myTargetsTable.headerRow.cells)) {
    return readMyTargets(text, myTargetsTable);
  }

  const historyTable = readCsvTable(text, parseHistoryHeader);
  if (!historyTable) throw new FileFormatError(diagnoseForeignFile(text));
  if (
    findColumnIndex(historyTable.headerRow.cells, ARROW_LEVEL_COLUMNS) !== null
  ) {
    throw new FileFormatError('unknownArrowFormat');
  }
  return readHistory(text, historyTable);
}

/** Throws FileFormatError for a foreign, empty or cut-off file. */
export function* readScoreFile(text: string): Task<ScoreFile> {
  const file = yield* selectReader(text);
  if (file.entries.length === 0 && file.problems.length === 0) {
    throw new FileFormatError('empty');
  }
  return file;
}
