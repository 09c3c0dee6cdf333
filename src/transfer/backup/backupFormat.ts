// A backup is JSON Lines: a header, then one record a line, so that a long file is read in slices.
import { z } from 'zod';
import type { BowSetup } from '../../archery/equipment';
import type { Session } from '../../archery/session';
import { idSchema, timestampSchema } from '../../contract/common';
import { counterDaySchema, type CounterDay } from '../../contract/counter';
import { bowSetupSchema } from '../../contract/equipment';
import { sessionSchema } from '../../contract/sessionSchema';

export const BACKUP_FORMAT = 'linecutter-backup';
export const BACKUP_VERSION = 1;

export const backupHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.literal(BACKUP_VERSION),
  userId: idSchema,
  exportedAt: timestampSchema,
  /** Reveals a cut-off file. */
  recordCount: z.int().min(0),
});
export type BackupHeader = z.infer<typeof backupHeaderSchema>;

export const backupRecordSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('bowSetup'), data: bowSetupSchema }),
  z.object({ type: z.literal('counterDay'), data: counterDaySchema }),
  z.object({ type: z.literal('session'), data: sessionSchema }),
]);
export type BackupRecord = z.infer<typeof backupRecordSchema>;

export interface TrainingData {
  sessions: Session[];
  counterDays: CounterDay[];
  bowSetups: BowSetup[];
}

export type Backup = TrainingData & Pick<BackupHeader, 'userId' | 'exportedAt'>;
