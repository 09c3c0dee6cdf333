import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import type { SessionRepository } from '../sync/sessionRepository';
import { useAccount } from './useAccount';

const REFRESH_THROTTLE_MS = 100;

/**
 * Runs `readResult` when the screen gains focus and when sessions change while it has focus,
 * so screens under Scoring do no work for each arrow. `readResult` must be memoized.
 */
export function useSessionQuery<Result>(
  readResult: (sessions: SessionRepository) => Promise<Result>,
): Result | undefined {
  const { sessions } = useAccount();
  const { showBoundary } = useErrorBoundary();
  const [result, setResult] = useState<Result>();

  useFocusEffect(
    useCallback(() => {
      let latestReadId = 0;
      let timer: ReturnType<typeof setTimeout> | undefined;

      function refreshResult(): void {
        timer = undefined;
        latestReadId += 1;
        const readId = latestReadId;
        readResult(sessions).then(
          value => readId === latestReadId && setResult(value),
          showBoundary,
        );
      }

      refreshResult();
      const unsubscribe = sessions.store.subscribe(() => {
        timer ??= setTimeout(refreshResult, REFRESH_THROTTLE_MS);
      });
      return () => {
        latestReadId += 1;
        clearTimeout(timer);
        unsubscribe();
      };
    }, [sessions, readResult, showBoundary]),
  );

  return result;
}
