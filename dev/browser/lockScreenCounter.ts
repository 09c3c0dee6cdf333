import type {
  LockScreenCounter,
  LockScreenTap,
} from '../../src/services/lockScreenCounter';

const DISPLAY_KEY = 'lockScreenDisplay';
const TAPS_KEY = 'lockScreenTaps';

function readTaps(): LockScreenTap[] {
  return JSON.parse(localStorage.getItem(TAPS_KEY) ?? '[]');
}

/** A browser has no lock screen. localStorage stands for the native store, and tests put taps in it. */
export const lockScreenCounter: LockScreenCounter = {
  surface: 'notification',
  showCounter: async display =>
    localStorage.setItem(DISPLAY_KEY, JSON.stringify(display)),
  hideCounter: async () => localStorage.removeItem(DISPLAY_KEY),
  getTaps: async () => readTaps(),
  async removeTaps(ids) {
    const remainingTaps = readTaps().filter(tap => !ids.includes(tap.id));
    localStorage.setItem(TAPS_KEY, JSON.stringify(remainingTaps));
  },
  subscribe(listener) {
    window.addEventListener('focus', listener);
    return () => window.removeEventListener('focus', listener);
  },
};
