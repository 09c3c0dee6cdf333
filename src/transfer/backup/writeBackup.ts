import type { Task } from '../task';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  type Backup,
  type BackupHeader,
  type BackupRecord,
} from './backupFormat';

export function* writeBackup(backup: Backup): Task<string> {
  const records: BackupRecord[] = [
    ...backup.bowSetups.map(data => ({ type: 'bowSetup' as const, data })),
    ...backup.counterDays.map(data => ({ type: 'counterDay' as const, data })),
    ...backup.sessions.map(data => ({ type: 'session' as const, data })),
  ];
  const header: BackupHeader = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    userId: backup.userId,
    exportedAt: backup.exportedAt,
    recordCount: records.length,
  };
  const lines = [JSON.stringify(header)];
  for (const [index, record] of records.entries()) {
    yield index / records.length;
    lines.push(JSON.stringify(record));
  }
  return [...lines, ''].join('\n');
}
