import type { TFunction } from 'i18next';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FileTooLargeError } from '../../services/files';
import { useServices } from '../../services/services';
import {
  isBackupText,
  readBackup,
  type BackupFile,
} from '../../transfer/backup/readBackup';
import { FileFormatError } from '../../transfer/fileFormatError';
import { readScoreFile } from '../../transfer/import/readScoreFile';
import type { ScoreFile } from '../../transfer/import/scoreFile';
import { runTaskInSlices } from '../../transfer/task';
import { useTaskProgress } from './useTaskProgress';

/** About 700,000 arrows from MyTargets. */
const MAX_FILE_MEGABYTES = 100;

interface ImportFile {
  name: string;
  content: ScoreFile | BackupFile;
}

interface ImportFileFlow {
  file: ImportFile | null;
  /** Set while a file is being read. */
  progress: number | null;
  errorText: string | null;
  chooseFile(): Promise<void>;
}

function describeError(t: TFunction, error: unknown): string {
  if (error instanceof FileFormatError) {
    return t(`transfer.fileProblems.${error.problem}`, error.values);
  }
  return error instanceof FileTooLargeError
    ? t('transfer.import.tooLarge', { megabytes: MAX_FILE_MEGABYTES })
    : t('transfer.import.openFailed');
}

/** Picks and reads a score file or a backup. Stores nothing. */
export function useImportFile(): ImportFileFlow {
  const { t } = useTranslation();
  const { files } = useServices();
  const { progress, reportProgress } = useTaskProgress();
  const [file, setFile] = useState<ImportFile | null>(null);
  const [errorText, setErrorText] = useState<string | null>(null);
  const reading = useRef<AbortController>(null);
  useEffect(() => () => reading.current?.abort(), []);

  async function chooseFile(): Promise<void> {
    reading.current = new AbortController();
    reportProgress(0);
    try {
      const picked = await files.pickTextFile(MAX_FILE_MEGABYTES * 1_000_000);
      if (!picked) return;
      const { name, text } = picked;
      const content = await runTaskInSlices<ImportFile['content']>(
        isBackupText(text) ? readBackup(text) : readScoreFile(text),
        reportProgress,
        reading.current.signal,
      );
      setFile({ name, content });
    } catch (error) {
      setFile(null);
      setErrorText(describeError(t, error));
    } finally {
      reportProgress(null);
    }
  }

  return { file, progress, errorText, chooseFile };
}
