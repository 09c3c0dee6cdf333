import type { TFunction } from 'i18next';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  changeTimerSettings,
  getPendingTimeline,
  INITIAL_TIMER_STATE,
  readTimer,
  type TimerCommand,
  type TimerState,
} from '../archery/timer';
import {
  BLAST_COUNTS,
  type Timeline,
  type TimerSettings,
  type TimerSignal,
} from '../archery/timerPlan';
import { getTimerStepLabel, getTimerTitle } from '../i18n/timerLabels';
import type { NotifierSchedule } from '../services/notifier';
import type { Services } from '../services/services';

/** A timeout can fire slightly early by the uptime clock. */
const FINISH_MARGIN_MS = 100;

export interface TimerStoreState {
  timer: TimerState;
  /** False vibrates only. */
  isAudible: boolean;
  /** True when the Notifier refused the latest change. */
  hasNotifierError: boolean;
  runCommand(command: TimerCommand): void;
  changeSettings(changes: Partial<TimerSettings>): void;
  setAudible(isAudible: boolean): void;
}

function buildSchedule(
  t: TFunction,
  { timer, isAudible }: TimerStoreState,
  { signals, phases }: Timeline,
): NotifierSchedule {
  return {
    title: getTimerTitle(t, timer),
    signals: signals.map(signal => ({
      atMs: signal.atMs,
      blastCount: BLAST_COUNTS[signal.kind],
      isAudible,
      label: getTimerStepLabel(t, signal),
    })),
    phases: phases.map(phase => ({
      kind: phase.kind,
      startMs: phase.startMs,
      countdownEndMs: phase.countdownEndMs,
      label: getTimerStepLabel(t, phase),
    })),
  };
}

/** The device's one timer. It gives the Notifier every remaining signal at each change. */
export async function openTimerStore(
  {
    clock,
    notifier,
    openStorage,
  }: Pick<Services, 'clock' | 'notifier' | 'openStorage'>,
  t: TFunction,
): Promise<StoreApi<TimerStoreState>> {
  let finishTimeout: ReturnType<typeof setTimeout> | undefined;

  /** Uptime repeats after a device restart, so a run must not stay stored past its end. */
  function storeFinishedRun(): void {
    const { timer } = store.getState();
    if (readTimer(timer, clock.getUptimeMs()).status === 'finished') {
      store.setState({ timer: { ...timer, run: { status: 'finished' } } });
    }
  }

  async function updateNotifier(
    nowMs: number,
    dueSignal: TimerSignal | null,
  ): Promise<void> {
    const state = store.getState();
    const timeline = getPendingTimeline(state.timer, nowMs);
    const signals = dueSignal
      ? [dueSignal, ...timeline.signals]
      : timeline.signals;
    clearTimeout(finishTimeout);
    finishTimeout = setTimeout(
      storeFinishedRun,
      (signals.at(-1)?.atMs ?? nowMs) - nowMs + FINISH_MARGIN_MS,
    );
    try {
      await (signals.length > 0
        ? notifier.schedule(buildSchedule(t, state, { ...timeline, signals }))
        : notifier.cancel());
      store.setState({ hasNotifierError: false });
    } catch {
      store.setState({ hasNotifierError: true });
    }
  }

  const initialState: TimerStoreState = {
    timer: INITIAL_TIMER_STATE,
    isAudible: true,
    hasNotifierError: false,
    runCommand(command) {
      const nowMs = clock.getUptimeMs();
      const { timer } = store.getState();
      const { state, signal } = command(timer, nowMs);
      if (state !== timer || signal) {
        store.setState({ timer: state });
        void updateNotifier(nowMs, signal);
      }
    },
    changeSettings(changes) {
      store.setState(({ timer }) => ({
        timer: changeTimerSettings(
          timer,
          { ...timer.settings, ...changes },
          clock.getUptimeMs(),
        ),
      }));
    },
    setAudible(isAudible) {
      store.setState({ isAudible });
      void updateNotifier(clock.getUptimeMs(), null);
    },
  };

  const store = createStore<TimerStoreState>()(
    persist(() => initialState, {
      name: 'timer',
      storage: createJSONStorage(() => openStorage('device')),
      partialize: ({ timer, isAudible }) => ({ timer, isAudible }),
      skipHydration: true,
    }),
  );
  await store.persist.rehydrate();
  // Android's service ends with the process, so a restored run is scheduled again.
  if (store.getState().timer.run.status === 'running') {
    storeFinishedRun();
    void updateNotifier(clock.getUptimeMs(), null);
  }
  return store;
}
