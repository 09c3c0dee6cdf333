import Papa from 'papaparse';
import type { ExportedFile } from '../services/files';

/** Pass numbers as numbers: the text "-1" is escaped like a formula. */
export type CsvCell = string | number | null;

/** Spreadsheets evaluate a cell that starts with one of these; Papa Parse prefixes it with an apostrophe. */
const FORMULA_START = /^[=+\-@\t\r]/;
/** Without it Excel reads UTF-8 as a legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const NEWLINE = '\r\n';

/** Every row ends with a line break, so results can be concatenated. */
export function formatCsvRows(rows: CsvCell[][]): string {
  if (rows.length === 0) return '';
  const options = { escapeFormulae: FORMULA_START, newline: NEWLINE };
  return Papa.unparse(rows, options) + NEWLINE;
}

/** `csvText` comes from `formatCsvRows`. */
export function createCsvFile(name: string, csvText: string): ExportedFile {
  return {
    name,
    mimeType: 'text/csv',
    content: BYTE_ORDER_MARK + csvText,
    encoding: 'utf8',
  };
}
