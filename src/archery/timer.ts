// Every `nowMs` comes from a clock that goes back only when the device restarts.
import {
  buildTimerPlan,
  type Timeline,
  type TimerPhase,
  type TimerSettings,
  type TimerSignal,
} from './timerPlan';

export type TimerRun =
  | { status: 'idle' | 'finished' }
  /** `originMs` is when the end would have started had it never been paused. */
  | { status: 'running'; originMs: number }
  | { status: 'paused' | 'emergency'; elapsedMs: number };

export interface TimerState {
  settings: TimerSettings;
  endNumber: number;
  run: TimerRun;
}

export interface TimerTransition {
  state: TimerState;
  /** A signal to give at once, before those of `getPendingTimeline`. */
  signal: TimerSignal | null;
}

export type TimerCommand = (
  state: TimerState,
  nowMs: number,
) => TimerTransition;

export interface TimerReading {
  status: TimerRun['status'];
  /** Null when the timer is idle or finished. */
  phase: TimerPhase | null;
  elapsedMs: number;
  remainingMs: number;
}

export const INITIAL_TIMER_STATE: TimerState = {
  settings: { shootSec: 240, hasTwoDetails: false },
  endNumber: 1,
  run: { status: 'idle' },
};

function getElapsedMs(run: TimerRun, nowMs: number): number | null {
  if (run.status === 'running') {
    return nowMs - run.originMs;
  }
  return 'elapsedMs' in run ? run.elapsedMs : null;
}

/** A run that a device restart interrupted reads as finished. */
export function readTimer(state: TimerState, nowMs: number): TimerReading {
  const { settings, endNumber, run } = state;
  if (run.status === 'idle') {
    const remainingMs = settings.shootSec * 1000;
    return { status: 'idle', phase: null, elapsedMs: 0, remainingMs };
  }
  const plan = buildTimerPlan(settings, endNumber);
  const elapsedMs = getElapsedMs(run, nowMs) ?? plan.durationMs;
  const phase = plan.phases.find(
    ({ startMs, endMs }) => startMs <= elapsedMs && elapsedMs < endMs,
  );
  if (!phase) {
    return {
      status: 'finished',
      phase: null,
      elapsedMs: plan.durationMs,
      remainingMs: 0,
    };
  }
  const remainingMs = phase.countdownEndMs - elapsedMs;
  return { status: run.status, phase, elapsedMs, remainingMs };
}

/** The signals after `nowMs` and the phases that have not ended, in clock times. */
export function getPendingTimeline(state: TimerState, nowMs: number): Timeline {
  const { phase, elapsedMs } = readTimer(state, nowMs);
  if (state.run.status !== 'running' || !phase) {
    return { signals: [], phases: [] };
  }
  const { originMs } = state.run;
  const plan = buildTimerPlan(state.settings, state.endNumber);
  return {
    signals: plan.signals
      .filter(signal => signal.atMs > elapsedMs)
      .map(signal => ({ ...signal, atMs: originMs + signal.atMs })),
    phases: plan.phases
      .filter(({ endMs }) => endMs > elapsedMs)
      .map(pendingPhase => ({
        ...pendingPhase,
        startMs: originMs + pendingPhase.startMs,
        endMs: originMs + pendingPhase.endMs,
        countdownEndMs: originMs + pendingPhase.countdownEndMs,
      })),
  };
}

function runFrom(
  state: TimerState,
  elapsedMs: number,
  nowMs: number,
): TimerState {
  return { ...state, run: { status: 'running', originMs: nowMs - elapsedMs } };
}

/** After a finished end, starts the next one. */
export const startTimer: TimerCommand = (state, nowMs) => {
  const { status, phase } = readTimer(state, nowMs);
  if (phase) {
    return { state, signal: null };
  }
  const endNumber = state.endNumber + (status === 'finished' ? 1 : 0);
  return jumpToSignal({ ...state, endNumber }, 0, nowMs);
};

/** Continues the end from its signal at `elapsedMs`, and gives that signal now. */
function jumpToSignal(
  state: TimerState,
  elapsedMs: number,
  nowMs: number,
): TimerTransition {
  const { signals } = buildTimerPlan(state.settings, state.endNumber);
  const signal = signals.find(({ atMs }) => atMs === elapsedMs);
  if (!signal) {
    throw new RangeError(`The plan has no signal at elapsedMs ${elapsedMs}`);
  }
  return {
    state: runFrom(state, elapsedMs, nowMs),
    signal: { ...signal, atMs: nowMs },
  };
}

export const pauseTimer: TimerCommand = (state, nowMs) => {
  const { status, elapsedMs } = readTimer(state, nowMs);
  if (status !== 'running') {
    return { state, signal: null };
  }
  return {
    state: { ...state, run: { status: 'paused', elapsedMs } },
    signal: null,
  };
};

/** After an emergency stop, one blast resumes shooting and a walk-up starts again. */
export const resumeTimer: TimerCommand = (state, nowMs) => {
  const { status, phase, elapsedMs } = readTimer(state, nowMs);
  if (status === 'paused') {
    return { state: runFrom(state, elapsedMs, nowMs), signal: null };
  }
  if (status !== 'emergency' || !phase) {
    return { state, signal: null };
  }
  if (phase.kind === 'walkUp') {
    return jumpToSignal(state, phase.startMs, nowMs);
  }
  return {
    state: runFrom(state, elapsedMs, nowMs),
    signal: { kind: 'shoot', detail: phase.detail, atMs: nowMs },
  };
};

/** Ends the current detail's shooting time, once all of its archers have shot. */
export const endShootingEarly: TimerCommand = (state, nowMs) => {
  const { status, phase } = readTimer(state, nowMs);
  if (status !== 'running' || !phase || phase.kind === 'walkUp') {
    return { state, signal: null };
  }
  return jumpToSignal(state, phase.countdownEndMs, nowMs);
};

/** Gives five blasts in any state, and holds the remaining time of an end in progress. */
export const stopForEmergency: TimerCommand = (state, nowMs) => {
  const { phase, elapsedMs } = readTimer(state, nowMs);
  return {
    state: phase
      ? { ...state, run: { status: 'emergency', elapsedMs } }
      : state,
    signal: { kind: 'emergency', detail: null, atMs: nowMs },
  };
};

/** Abandons an end in progress, so that it can be started again. Between ends, returns to end 1. */
export const resetTimer: TimerCommand = (state, nowMs) => {
  const endNumber = readTimer(state, nowMs).phase ? state.endNumber : 1;
  return {
    state: { ...state, endNumber, run: { status: 'idle' } },
    signal: null,
  };
};

/** Has no effect during an end. After a finished end, the timer waits at the next one. */
export function changeTimerSettings(
  state: TimerState,
  settings: TimerSettings,
  nowMs: number,
): TimerState {
  const { status, phase } = readTimer(state, nowMs);
  if (phase) {
    return state;
  }
  const endNumber = state.endNumber + (status === 'finished' ? 1 : 0);
  return { settings, endNumber, run: { status: 'idle' } };
}
