import { AppState, Platform } from 'react-native';
import type { LockScreenCounter } from '../services/lockScreenCounter';
import NativeCounter from './specs/NativeCounter';

// Closing Android's notification shade restores focus without a state change.
const RETURN_EVENT = Platform.OS === 'android' ? 'focus' : 'change';

export const lockScreenCounter: LockScreenCounter = {
  surface: Platform.OS === 'android' ? 'notification' : 'widget',
  showCounter: ({ accountId, date, total, label }) =>
    NativeCounter.showCounter(accountId, date, total, label),
  hideCounter: () => NativeCounter.hideCounter(),
  getTaps: () => NativeCounter.getTaps(),
  removeTaps: ids => NativeCounter.removeTaps(ids),
  subscribe(listener) {
    const subscription = AppState.addEventListener(RETURN_EVENT, listener);
    return () => subscription.remove();
  },
};
