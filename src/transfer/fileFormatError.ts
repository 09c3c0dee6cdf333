import type english from '../i18n/locales/en/transfer.json';

export type FileProblem = keyof typeof english.fileProblems;

/** A file that cannot be read at all. Show it with t(`transfer.fileProblems.${problem}`, values). */
export class FileFormatError extends Error {
  readonly problem: FileProblem;
  readonly values: Record<string, string | number>;

  constructor(
    problem: FileProblem,
    values: Record<string, string | number> = {},
  ) {
    super(`Unreadable file: ${problem} ${JSON.stringify(values)}`);
    this.problem = problem;
    this.values = values;
  }
}
