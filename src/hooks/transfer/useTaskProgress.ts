import { useCallback, useState } from 'react';

interface TaskProgress {
  /** From 0 to 1; null while nothing runs. */
  progress: number | null;
  reportProgress(progress: number | null): void;
}

/** Rounds to whole percents, so that a long task renders at most 100 times. */
export function useTaskProgress(): TaskProgress {
  const [progress, setProgress] = useState<number | null>(null);
  const reportProgress = useCallback(
    (fraction: number | null) =>
      setProgress(fraction && Math.floor(fraction * 100) / 100),
    [],
  );
  return { progress, reportProgress };
}
