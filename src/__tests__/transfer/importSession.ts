import {
  buildMyTargetsFile,
  type MyTargetsRow,
} from '../../../test/myTargetsFile';
import { findSessionViolation } from '../../archery/sessionViolation';
import { sessionSchema } from '../../contract/sessionSchema';
import type { ImportChoices } from '../../transfer/import/importChoices';
import { previewImport } from '../../transfer/previewImport';

export function importSession(rows: MyTargetsRow[], choices?: ImportChoices) {
  const session = previewImport(buildMyTargetsFile(rows), choices)
    .newSessions[0]!;
  expect(findSessionViolation(sessionSchema.parse(session))).toBeNull();
  return session;
}

export function importArrow(row: MyTargetsRow) {
  return importSession([row]).ends[0]!.arrows[0]!;
}
