import { NIL } from 'uuid';
import { toCalendarDate } from '../i18n/formatters';
import type { ImportChoices, ImportTarget } from './import/importChoices';
import { planImport, type ImportPreview } from './import/planImport';
import { readScoreFile } from './import/readScoreFile';
import { runTask } from './task';

/**
 * What the import screen shows for a score file, by default for an empty account. The screen
 * runs the same two tasks in slices. Throws FileFormatError for a foreign or cut-off file.
 */
export function previewImport(
  text: string,
  choices: ImportChoices = {},
  target: Partial<ImportTarget> = {},
): ImportPreview {
  const file = runTask(readScoreFile(text));
  return runTask(
    planImport(file, choices, {
      userId: NIL,
      bowType: 'recurve',
      today: toCalendarDate(new Date()),
      hasSession: () => false,
      ...target,
    }),
  );
}
