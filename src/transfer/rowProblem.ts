import type english from '../i18n/locales/en/transfer.json';

/** A line that cannot be read in a file that otherwise can. */
export interface RowProblem {
  lineNumber: number;
  reason: keyof typeof english.rowProblems;
  /** The offending cell, where the message quotes it. */
  value?: string;
}

export function createCellProblem(
  lineNumber: number,
  column: 'date' | 'score',
  value: string,
): RowProblem {
  return value === ''
    ? { lineNumber, reason: `${column}Missing` }
    : { lineNumber, reason: `${column}Invalid`, value };
}
