import { z } from 'zod';
import { findSessionViolation } from '../../archery/sessionViolation';
import { FileFormatError } from '../fileFormatError';
import type { RowProblem } from '../rowProblem';
import type { Task } from '../task';
import { isUnterminatedLine, readLines } from '../textLines';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  backupHeaderSchema,
  backupRecordSchema,
  type Backup,
  type BackupHeader,
  type BackupRecord,
} from './backupFormat';

const MAX_SIGNATURE_LENGTH = 40;

const newerHeaderSchema = z.object({ version: z.int().gt(BACKUP_VERSION) });

export interface BackupFile extends Backup {
  /** Damaged records. They do not keep the others from being restored. */
  problems: RowProblem[];
}

export function isBackupText(text: string): boolean {
  return text.slice(0, MAX_SIGNATURE_LENGTH).includes(`"${BACKUP_FORMAT}"`);
}

function parseJson(line: string): unknown {
  try {
    return JSON.parse(line);
  } catch {
    return null;
  }
}

function readHeader(text: string): BackupHeader {
  const [firstLine] = readLines(text);
  const value = parseJson(firstLine?.line ?? '');
  if (newerHeaderSchema.safeParse(value).success) {
    throw new FileFormatError('newerBackup');
  }
  const header = backupHeaderSchema.safeParse(value).data;
  if (!header) throw new FileFormatError('cutOff', { lineNumber: 1 });
  return header;
}

function parseRecord(line: string): BackupRecord | null {
  const record = backupRecordSchema.safeParse(parseJson(line)).data ?? null;
  return record?.type === 'session' && findSessionViolation(record.data)
    ? null
    : record;
}

/** Throws FileFormatError for a cut-off file or one from a newer release. */
export function* readBackup(text: string): Task<BackupFile> {
  const { userId, exportedAt, recordCount } = readHeader(text);
  const records: BackupRecord[] = [];
  const problems: RowProblem[] = [];

  const lines = readLines(text);
  lines.next();
  for (const { line, lineNumber, endOffset } of lines) {
    yield endOffset / text.length;
    const record = parseRecord(line);
    if (record) {
      records.push(record);
    } else if (!isUnterminatedLine(text, endOffset)) {
      problems.push({ lineNumber, reason: 'damagedRecord' });
    }
  }
  const completeLineCount = records.length + problems.length;
  if (completeLineCount < recordCount) {
    throw new FileFormatError('cutOff', { lineNumber: completeLineCount + 2 });
  }
  return {
    userId,
    exportedAt,
    problems,
    sessions: records.flatMap(({ type, data }) =>
      type === 'session' ? data : [],
    ),
    counterDays: records.flatMap(({ type, data }) =>
      type === 'counterDay' ? data : [],
    ),
    bowSetups: records.flatMap(({ type, data }) =>
      type === 'bowSetup' ? data : [],
    ),
  };
}
