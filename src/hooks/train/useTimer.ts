import { useStore } from 'zustand';
import { startTimer } from '../../archery/timer';
import type { TimerStoreState } from '../../stores/timerStore';
import { useAppStores } from '../useAppStores';
import { usePermission } from '../usePermission';

export interface TimerFlow extends TimerStoreState {
  isNotificationDenied: boolean;
  startEnd(): Promise<void>;
}

export function useShootSec(): number {
  return useStore(useAppStores().timer, state => state.timer.settings.shootSec);
}

export function useTimer(): TimerFlow {
  const state = useStore(useAppStores().timer);
  const { isDenied, ensureGranted } = usePermission('notifications');
  return {
    ...state,
    isNotificationDenied: isDenied,
    async startEnd() {
      // After a refusal the signals still play while the app is open.
      await ensureGranted();
      state.runCommand(startTimer);
    },
  };
}
