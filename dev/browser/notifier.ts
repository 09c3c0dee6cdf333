import type { Clock } from '../../src/services/clock';
import type { Notifier, NotifierSignal } from '../../src/services/notifier';

const BLAST_PATTERN_MS = [500, 250];

/** A browser has no uptime; only its wall clock continues through sleep and reloads. */
export const clock: Clock = {
  getUptimeMs: () => Date.now(),
};

let timeouts: number[] = [];

function playSignal(signal: NotifierSignal): void {
  // Browser tests listen for this event.
  window.dispatchEvent(new CustomEvent('timersignal', { detail: signal }));
  // Safari and Firefox have no vibrate.
  navigator.vibrate?.(
    Array.from({ length: signal.blastCount }, () => BLAST_PATTERN_MS).flat(),
  );
  if (signal.isAudible) {
    const soundUrl = new URL(
      `../../assets/sounds/whistle-${signal.blastCount}.wav`,
      import.meta.url,
    );
    // After a reload, the browser refuses to play until the page is clicked.
    new Audio(soundUrl.href).play().catch(console.warn);
  }
}

function clearTimeouts(): void {
  timeouts.forEach(timeout => window.clearTimeout(timeout));
  timeouts = [];
}

/** Sounds the app's whistles for as long as the page is open. */
export const notifier: Notifier = {
  async schedule({ signals }) {
    clearTimeouts();
    for (const signal of signals) {
      const delayMs = signal.atMs - clock.getUptimeMs();
      if (delayMs > 0) {
        timeouts.push(window.setTimeout(() => playSignal(signal), delayMs));
      } else {
        playSignal(signal);
      }
    }
  },
  cancel: async () => clearTimeouts(),
  registerToken: async () => null,
};
