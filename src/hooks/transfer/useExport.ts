import { useTranslation } from 'react-i18next';
import { toCalendarDate } from '../../i18n/formatters';
import type { ExportedFile } from '../../services/files';
import { useServices } from '../../services/services';
import { readTrainingData } from '../../stores/trainingData';
import { writeArrowCsv } from '../../transfer/arrowCsv';
import type { TrainingData } from '../../transfer/backup/backupFormat';
import { writeBackup } from '../../transfer/backup/writeBackup';
import { createCsvFile } from '../../transfer/csvWriter';
import { runTaskInSlices, type Task } from '../../transfer/task';
import { useAccount } from '../useAccount';
import { useTaskProgress } from './useTaskProgress';
import { useToast } from '../useToast';

interface ExportFlow {
  /** Set while a file is being prepared. */
  progress: number | null;
  exportArrows(): Promise<void>;
  exportBackup(): Promise<void>;
}

/** Exports from the device's own storage, so it needs no connection. */
export function useExport(): ExportFlow {
  const { t } = useTranslation();
  const { files } = useServices();
  const account = useAccount();
  const { showToast } = useToast();
  const { progress, reportProgress } = useTaskProgress();

  function* createArrowFile({ sessions }: TrainingData): Task<ExportedFile> {
    const name = `Linecutter-arrows-${toCalendarDate(new Date())}.csv`;
    return createCsvFile(name, yield* writeArrowCsv(t, sessions));
  }

  function* createBackupFile(data: TrainingData): Task<ExportedFile> {
    const now = new Date();
    return {
      name: `Linecutter-backup-${toCalendarDate(now)}.jsonl`,
      mimeType: 'application/jsonl',
      content: yield* writeBackup({
        ...data,
        userId: account.userId,
        exportedAt: now.toISOString(),
      }),
      encoding: 'utf8',
    };
  }

  async function exportFile(
    createFile: (data: TrainingData) => Task<ExportedFile>,
  ): Promise<void> {
    reportProgress(0);
    try {
      const data = await readTrainingData(account, fraction =>
        reportProgress(fraction / 2),
      );
      const file = await runTaskInSlices(createFile(data), fraction =>
        reportProgress((1 + fraction) / 2),
      );
      await files.shareFile(file);
    } catch {
      showToast(t('transfer.export.failed'));
    } finally {
      reportProgress(null);
    }
  }

  return {
    progress,
    exportArrows: () => exportFile(createArrowFile),
    exportBackup: () => exportFile(createBackupFile),
  };
}
