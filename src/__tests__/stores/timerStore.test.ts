import fc from 'fast-check';
import { createLoggingNotifier } from '../../../test/loggingNotifier';
import { MemoryStorage } from '../../../test/memoryStorage';
import {
  endShootingEarly,
  pauseTimer,
  readTimer,
  resetTimer,
  resumeTimer,
  startTimer,
  stopForEmergency,
} from '../../archery/timer';
import type { TimerSettings } from '../../archery/timerPlan';
import { createI18n } from '../../i18n/i18n';
import { openTimerStore } from '../../stores/timerStore';

const COMMANDS = {
  startTimer,
  pauseTimer,
  resumeTimer,
  resetTimer,
  endShootingEarly,
  stopForEmergency,
};
type CommandName = keyof typeof COMMANDS;

let i18n: Awaited<ReturnType<typeof createI18n>>;

beforeAll(async () => {
  i18n = await createI18n('en');
  jest.useFakeTimers();
});

async function openTimer(
  platform = createLoggingNotifier(),
  storage = new MemoryStorage(),
) {
  // A new process has none of the previous one's timeouts.
  jest.clearAllTimers();
  const store = await openTimerStore(
    { ...platform, openStorage: () => storage },
    i18n.t,
  );
  return { platform, storage, store, ...store.getState() };
}

test('Start hands every signal and phase to the Notifier at its exact time', async () => {
  const timer = await openTimer(createLoggingNotifier(5_000));
  timer.changeSettings({ shootSec: 120 });

  timer.runCommand(startTimer);

  expect(timer.platform.calls).toEqual([
    {
      title: 'End 1',
      signals: [
        { atMs: 5_000, blastCount: 2, isAudible: true, label: 'To the line' },
        { atMs: 15_000, blastCount: 1, isAudible: true, label: 'Shoot' },
        {
          atMs: 135_000,
          blastCount: 3,
          isAudible: true,
          label: 'Score and collect',
        },
      ],
      phases: [
        {
          kind: 'walkUp',
          startMs: 5_000,
          countdownEndMs: 15_000,
          label: 'To the line',
        },
        {
          kind: 'shoot',
          startMs: 15_000,
          countdownEndMs: 135_000,
          label: 'Shoot',
        },
        {
          kind: 'warning',
          startMs: 105_000,
          countdownEndMs: 135_000,
          label: 'Last 30 seconds',
        },
      ],
    },
  ]);
});

test('vibrate only silences the pending signals and keeps their times', async () => {
  const timer = await openTimer();
  timer.runCommand(startTimer);
  timer.platform.advanceTime(20_000);

  timer.setAudible(false);

  expect(timer.platform.getPendingSignals()).toMatchObject([
    { atMs: 250_000, isAudible: false },
  ]);
});

test('a device restart ends the run and cancels its signals', async () => {
  const timer = await openTimer(createLoggingNotifier(9_000_000));
  timer.runCommand(startTimer);

  const reopened = await openTimer(
    createLoggingNotifier(30_000),
    timer.storage,
  );

  expect(reopened.timer.run).toEqual({ status: 'finished' });
  expect(reopened.platform.calls).toEqual(['cancel']);
});

test('a finished end does not run again when a later boot reaches the same uptime', async () => {
  const timer = await openTimer();
  timer.runCommand(startTimer);
  timer.platform.advanceTime(251_000);
  jest.advanceTimersByTime(251_000);

  const reopened = await openTimer(
    createLoggingNotifier(60_000),
    timer.storage,
  );

  expect(reopened.platform.calls).toEqual([]);
});

test('a Notifier failure is reported', async () => {
  const timer = await openTimer();
  jest
    .spyOn(timer.platform.notifier, 'schedule')
    .mockRejectedValue(new Error('refused'));

  timer.runCommand(startTimer);
  await jest.advanceTimersByTimeAsync(0);

  expect(timer.store.getState().hasNotifierError).toBe(true);
});

/** The signalling rules as a queue of delays, written independently of the timer's plan. */
function createRulesModel({ shootSec, hasTwoDetails }: TimerSettings) {
  const played: [atMs: number, blastCount: number][] = [];
  let queue: { delayMs: number; blastCount: number }[] = [];
  let hold: 'pause' | 'emergency' | null = null;
  let nowMs = 0;

  function createDetail(lastBlastCount: number) {
    return [
      { delayMs: 10_000, blastCount: 1 },
      { delayMs: shootSec * 1000, blastCount: lastBlastCount },
    ];
  }

  function advanceTime(durationMs: number) {
    const targetMs = nowMs + durationMs;
    while (!hold && queue[0]) {
      const stepMs = Math.min(queue[0].delayMs, targetMs - nowMs);
      nowMs += stepMs;
      queue[0].delayMs -= stepMs;
      if (queue[0].delayMs > 0) {
        break;
      }
      played.push([nowMs, queue.shift()!.blastCount]);
    }
    nowMs = targetMs;
  }

  function runCommand(name: CommandName) {
    const next = queue[0];
    const isWalkUp = next?.blastCount === 1;
    if (name === 'startTimer' && !next) {
      played.push([nowMs, 2]);
      queue = hasTwoDetails
        ? [...createDetail(2), ...createDetail(3)]
        : createDetail(3);
      hold = null;
    } else if (name === 'resetTimer') {
      queue = [];
    } else if (name === 'pauseTimer') {
      hold ??= 'pause';
    } else if (name === 'stopForEmergency') {
      played.push([nowMs, 5]);
      hold = 'emergency';
    } else if (name === 'resumeTimer' && next) {
      if (hold === 'emergency') {
        played.push([nowMs, isWalkUp ? 2 : 1]);
        next.delayMs = isWalkUp ? 10_000 : next.delayMs;
      }
      hold = null;
    } else if (name === 'endShootingEarly' && next && !hold && !isWalkUp) {
      played.push([nowMs, queue.shift()!.blastCount]);
    }
  }

  return {
    played,
    advanceTime,
    runCommand,
    getRemainingMs: () => queue[0]?.delayMs ?? 0,
  };
}

// The constants land on phase boundaries and a millisecond to either side.
const durationArbitrary = fc.oneof(
  fc.constantFrom(0, 1, 9_999, 10_000, 90_000, 120_000),
  fc.nat(60_000),
);
const eventArbitrary = fc.oneof(
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constant('command'),
      name: fc.constantFrom<CommandName>('startTimer', 'resumeTimer'),
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant('command'),
      name: fc.constantFrom(...(Object.keys(COMMANDS) as CommandName[])),
    }),
  },
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constantFrom('foregroundTime', 'suspension'),
      durationMs: durationArbitrary,
    }),
  },
  fc.record({
    type: fc.constant('clockChange'),
    timeMs: fc.integer({ min: 0, max: 4e12 }),
  }),
  fc.record({ type: fc.constant('processRestart') }),
  fc.record({ type: fc.constant('audibleChange'), isAudible: fc.boolean() }),
);
const settingsArbitrary = fc.record({
  shootSec: fc.constantFrom(5, 20, 31, 90, 120, 240),
  hasTwoDetails: fc.boolean(),
});
type TimerEvent =
  typeof eventArbitrary extends fc.Arbitrary<infer Event> ? Event : never;

async function replayEvents(settings: TimerSettings, events: TimerEvent[]) {
  const model = createRulesModel(settings);
  let timer = await openTimer();
  timer.changeSettings(settings);
  for (const event of events) {
    if (event.type === 'command') {
      timer.runCommand(COMMANDS[event.name]);
      model.runCommand(event.name);
    } else if (event.type === 'clockChange') {
      jest.setSystemTime(event.timeMs);
    } else if (event.type === 'processRestart') {
      timer = await openTimer(timer.platform, timer.storage);
    } else if (event.type === 'audibleChange') {
      timer.setAudible(event.isAudible);
    } else {
      timer.platform.advanceTime(event.durationMs);
      model.advanceTime(event.durationMs);
      // No JavaScript runs during a suspension.
      if (event.type === 'foregroundTime') {
        jest.advanceTimersByTime(event.durationMs);
      }
    }
  }
  return {
    model,
    platform: timer.platform,
    state: timer.store.getState().timer,
  };
}

function checkEventSequences(
  assertOutcome: (outcome: Awaited<ReturnType<typeof replayEvents>>) => void,
) {
  return fc.assert(
    fc.asyncProperty(
      settingsArbitrary,
      fc.array(eventArbitrary, { maxLength: 60, size: 'max' }),
      async (settings, events) =>
        assertOutcome(await replayEvents(settings, events)),
    ),
    { seed: 4, numRuns: 150 },
  );
}

test('no signal is missed, doubled or left behind', () =>
  checkEventSequences(({ model, platform }) => {
    platform.advanceTime(3_600_000);
    model.advanceTime(3_600_000);
    expect(
      platform.playedSignals.map(signal => [signal.atMs, signal.blastCount]),
    ).toEqual(model.played);
  }));

test('during an end the digits count to the next signal', () =>
  checkEventSequences(({ model, platform, state }) => {
    fc.pre(model.getRemainingMs() > 0);
    expect(readTimer(state, platform.clock.getUptimeMs()).remainingMs).toBe(
      model.getRemainingMs(),
    );
  }));
