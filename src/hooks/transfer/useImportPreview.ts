import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { toCalendarDate } from '../../i18n/formatters';
import type { ImportChoices } from '../../transfer/import/importChoices';
import {
  planImport,
  type ImportPreview,
} from '../../transfer/import/planImport';
import type { ScoreFile } from '../../transfer/import/scoreFile';
import { runTaskInSlices } from '../../transfer/task';
import { useAccount, useUser } from '../useAccount';
import { useTaskProgress } from './useTaskProgress';

interface ImportPreviewFlow {
  /** Null until the first one is computed. */
  preview: ImportPreview | null;
  /** Of the computation that is running, if any. */
  progress: number;
  /** False while `preview` does not reflect the latest choices yet. */
  isCurrent: boolean;
  choices: ImportChoices;
  changeChoices(changes: ImportChoices): void;
}

/** Recomputes what an import would add whenever the archer answers a question. */
export function useImportPreview(file: ScoreFile): ImportPreviewFlow {
  const { userId, sessions } = useAccount();
  const { bowType } = useUser().user;
  const { showBoundary } = useErrorBoundary();
  const { progress, reportProgress } = useTaskProgress();
  const [choices, setChoices] = useState<ImportChoices>({});
  const [result, setResult] = useState<{
    preview: ImportPreview;
    choices: ImportChoices;
  }>();

  useEffect(() => {
    const controller = new AbortController();
    const task = planImport(file, choices, {
      userId,
      bowType,
      today: toCalendarDate(new Date()),
      hasSession: sessions.records.sessions.has,
    });
    runTaskInSlices(task, reportProgress, controller.signal).then(
      preview => setResult({ preview, choices }),
      error => controller.signal.aborted || showBoundary(error),
    );
    return () => controller.abort();
  }, [file, choices, userId, bowType, sessions, reportProgress, showBoundary]);

  return {
    preview: result?.preview ?? null,
    progress: progress ?? 0,
    isCurrent: result?.choices === choices,
    choices,
    changeChoices: changes => setChoices({ ...choices, ...changes }),
  };
}
