import type {
  Notifier,
  NotifierSchedule,
  NotifierSignal,
} from '../src/services/notifier';

/**
 * A Notifier that logs its calls, and the clock that drives it. Like the native
 * ones, it plays its schedule as time passes without calling back into the app.
 */
export function createLoggingNotifier(initialUptimeMs = 0) {
  let uptimeMs = initialUptimeMs;
  let pendingSignals: NotifierSignal[] = [];
  const calls: (NotifierSchedule | 'cancel')[] = [];
  const playedSignals: NotifierSignal[] = [];

  function playDueSignals() {
    playedSignals.push(
      ...pendingSignals.filter(signal => signal.atMs <= uptimeMs),
    );
    pendingSignals = pendingSignals.filter(signal => signal.atMs > uptimeMs);
  }

  const notifier: Notifier = {
    async schedule(schedule) {
      calls.push(schedule);
      pendingSignals = schedule.signals;
      playDueSignals();
    },
    async cancel() {
      calls.push('cancel');
      pendingSignals = [];
    },
    registerToken: async () => null,
  };

  return {
    notifier,
    clock: { getUptimeMs: () => uptimeMs },
    calls,
    playedSignals,
    getPendingSignals: () => pendingSignals,
    advanceTime(durationMs: number) {
      uptimeMs += durationMs;
      playDueSignals();
    },
  };
}
