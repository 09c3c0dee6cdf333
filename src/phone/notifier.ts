import type { Clock } from '../services/clock';
import type { Notifier } from '../services/notifier';
import NativeNotifier from './specs/NativeNotifier';

export const clock: Clock = {
  getUptimeMs: () => NativeNotifier.getUptimeMs(),
};

export const notifier: Notifier = {
  schedule: ({ title, signals, phases }) =>
    NativeNotifier.schedule(title, signals, phases),
  cancel: () => NativeNotifier.cancel(),
  registerToken: async () => null,
};
