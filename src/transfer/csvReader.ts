import Papa from 'papaparse';
import { FileFormatError } from './fileFormatError';

const DELIMITERS = [',', ';', '\t', '|'];
/** Titles, notes and a `sep=` line can stand above the header. */
const MAX_LINES_BEFORE_HEADER = 30;
/** Characters that are parsed at a time, so that a caller can pause in a long file. */
const CHUNK_LENGTH = 32_768;

export interface CsvRow {
  /** The line on which the row starts, from 1. */
  lineNumber: number;
  /** Trimmed. A row can have fewer or more cells than the header. */
  cells: string[];
  /** Index in the text of the first character after the row and its line break. */
  endOffset: number;
}

export interface CsvTable<Header> extends Dialect {
  header: Header;
  headerRow: CsvRow;
  /** The rows below the header that are not blank. Parsed lazily; iterate once. */
  rows: Iterable<CsvRow>;
}

interface Dialect {
  delimiter: string;
  /** The CR of a CRLF is trimmed with the last cell. */
  newline: '\n' | '\r';
}

interface ParsedRow {
  cells: string[];
  /** Relative to the chunk. */
  endOffset: number;
  hasUnclosedQuote: boolean;
}

function parseChunk(chunk: string, dialect: Dialect): ParsedRow[] {
  const rows: ParsedRow[] = [];
  Papa.parse<string[]>(chunk, {
    ...dialect,
    step: ({ data, meta, errors }) =>
      rows.push({
        cells: data.map(cell => cell.trim()),
        endOffset: meta.cursor,
        hasUnclosedQuote: errors.some(error => error.code === 'MissingQuotes'),
      }),
  });
  return rows;
}

/** The trimmed cells of one line; none if it leaves a quote unclosed. */
export function parseCsvLine(line: string, delimiter: string): string[] {
  const [row] = parseChunk(line.replace(/\r$/, ''), {
    delimiter,
    newline: '\n',
  });
  return row && !row.hasUnclosedQuote ? row.cells : [];
}

/** The complete rows that start at `offset`: at least one, and about a chunk of them. */
function parseRowsAt(
  text: string,
  offset: number,
  dialect: Dialect,
): ParsedRow[] {
  for (let length = CHUNK_LENGTH; ; length *= 2) {
    const rows = parseChunk(text.slice(offset, offset + length), dialect);
    if (offset + length >= text.length) return rows;
    if (rows.length > 1) return rows.slice(0, -1);
  }
}

function* readRows(
  text: string,
  headerRow: CsvRow,
  dialect: Dialect,
): Generator<CsvRow> {
  let rowOffset = headerRow.endOffset;
  let lineNumber = headerRow.lineNumber + 1;
  while (rowOffset < text.length) {
    const chunkOffset = rowOffset;
    for (const row of parseRowsAt(text, chunkOffset, dialect)) {
      if (row.hasUnclosedQuote) {
        throw new FileFormatError('unclosedQuote', { lineNumber });
      }
      const endOffset = chunkOffset + row.endOffset;
      if (row.cells.some(cell => cell !== '')) {
        yield { lineNumber, cells: row.cells, endOffset };
      }
      const rowText = text.slice(rowOffset, endOffset);
      lineNumber += rowText.split(dialect.newline).length - 1;
      rowOffset = endOffset;
    }
    // Papa Parse skips a byte-order mark, and reports no row after a final one.
    if (rowOffset === chunkOffset) return;
  }
}

/**
 * Finds the first line that `parseHeader` accepts, and with it the delimiter.
 * Null if there is none. Throws FileFormatError for text that was not UTF-8,
 * and during iteration for a quote that is never closed.
 */
export function readCsvTable<Header>(
  text: string,
  parseHeader: (cells: string[]) => Header | null,
): CsvTable<Header> | null {
  const opening = text.slice(0, CHUNK_LENGTH);
  const newline = /\r\n|\n|\r/.exec(opening)?.[0] === '\r' ? '\r' : '\n';
  const lines = opening.split(newline, MAX_LINES_BEFORE_HEADER + 1);
  let endOffset = 0;
  for (const [lineIndex, line] of lines.entries()) {
    endOffset += line.length + newline.length;
    const candidates = DELIMITERS.map(delimiter => ({
      delimiter,
      cells: parseCsvLine(line, delimiter),
    })).sort((first, second) => second.cells.length - first.cells.length);
    for (const { delimiter, cells } of candidates) {
      const header = parseHeader(cells);
      if (header !== null) {
        assertDecodedAsUtf8(text, newline);
        const headerRow = { lineNumber: lineIndex + 1, cells, endOffset };
        const rows = readRows(text, headerRow, { delimiter, newline });
        return { header, headerRow, delimiter, newline, rows };
      }
    }
  }
  return null;
}

/** Bytes that are not UTF-8 decode to U+FFFD, which would corrupt names silently. */
function assertDecodedAsUtf8(text: string, newline: string): void {
  const offset = text.indexOf('\uFFFD');
  if (offset >= 0) {
    const lineNumber = text.slice(0, offset).split(newline).length;
    const problem = offset === text.length - 1 ? 'cutOff' : 'notUtf8';
    throw new FileFormatError(problem, { lineNumber });
  }
}
