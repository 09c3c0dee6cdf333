import { focusManager } from '@tanstack/react-query';
import { useEffect, useReducer } from 'react';
import { useStore } from 'zustand';
import { readTimer, type TimerReading } from '../../archery/timer';
import { useServices } from '../../services/services';
import { useAppStores } from '../useAppStores';

/** Reads the timer from the clock, and renders again whenever its digits change. */
export function useTimerReading(): TimerReading {
  const { clock } = useServices();
  const timer = useStore(useAppStores().timer, state => state.timer);
  const [, forceRender] = useReducer(
    (renderCount: number) => renderCount + 1,
    0,
  );

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    function renderEachSecond(): void {
      forceRender();
      const { status, remainingMs } = readTimer(timer, clock.getUptimeMs());
      if (status === 'running') {
        timeout = setTimeout(renderEachSecond, remainingMs % 1000 || 1000);
      }
    }
    renderEachSecond();
    return () => clearTimeout(timeout);
  }, [clock, timer]);

  useEffect(() => focusManager.subscribe(() => forceRender()), []);

  return readTimer(timer, clock.getUptimeMs());
}
