import {
  changeTimerSettings,
  endShootingEarly,
  pauseTimer,
  readTimer,
  resetTimer,
  resumeTimer,
  startTimer,
  stopForEmergency,
  type TimerState,
} from '../../archery/timer';
import { BLAST_COUNTS, buildTimerPlan } from '../../archery/timerPlan';

function startEnd({
  shootSec = 120,
  hasTwoDetails = false,
  endNumber = 1,
  nowMs = 0,
} = {}) {
  const state: TimerState = {
    settings: { shootSec, hasTwoDetails },
    endNumber,
    run: { status: 'idle' },
  };
  return startTimer(state, nowMs).state;
}

function listBlasts(shootSec: number, hasTwoDetails: boolean) {
  return buildTimerPlan({ shootSec, hasTwoDetails }, 1).signals.map(
    ({ kind, atMs }) => `${BLAST_COUNTS[kind]} at ${atMs / 1000} s`,
  );
}

test('a 240 s end has two, one and three blasts', () => {
  expect(listBlasts(240, false)).toEqual([
    '2 at 0 s',
    '1 at 10 s',
    '3 at 250 s',
  ]);
});

test('two blasts separate the details, and three follow only the last', () => {
  expect(listBlasts(90, true)).toEqual([
    '2 at 0 s',
    '1 at 10 s',
    '2 at 100 s',
    '1 at 110 s',
    '3 at 200 s',
  ]);
});

test.each([
  [0, 'walkUp', 10_000],
  [9_999, 'walkUp', 1],
  [10_000, 'shoot', 120_000],
  [99_999, 'shoot', 30_001],
  [100_000, 'warning', 30_000],
  [129_999, 'warning', 1],
])(
  'at %i ms a 120 s end is in %s with %i ms left',
  (nowMs, kind, remainingMs) => {
    expect(readTimer(startEnd(), nowMs)).toMatchObject({
      phase: { kind },
      remainingMs,
    });
  },
);

test('a 120 s end finishes at 130 s', () => {
  expect(readTimer(startEnd(), 130_000).status).toBe('finished');
});

test('a 20 s alternating shot has no yellow', () => {
  expect(readTimer(startEnd({ shootSec: 20 }), 29_000).phase?.kind).toBe(
    'shoot',
  );
});

test.each([
  [1, ['AB', 'CD']],
  [2, ['CD', 'AB']],
  [3, ['AB', 'CD']],
])('the details of end %i are %j', (endNumber, expected) => {
  const state = startEnd({ hasTwoDetails: true, endNumber });
  expect(
    [0, 130_000].map(nowMs => readTimer(state, nowMs).phase?.detail),
  ).toEqual(expected);
});

test('starting after a finished end starts the next end', () => {
  expect(startTimer(startEnd(), 200_000).state.endNumber).toBe(2);
});

test('paused time does not count', () => {
  const paused = pauseTimer(startEnd(), 50_000).state;
  const resumed = resumeTimer(paused, 500_000).state;
  expect(readTimer(resumed, 501_000).remainingMs).toBe(79_000);
});

test('ending the first detail early calls the second to the line', () => {
  const { signal } = endShootingEarly(
    startEnd({ hasTwoDetails: true }),
    40_000,
  );
  expect(signal).toEqual({ kind: 'walkUp', detail: 'CD', atMs: 40_000 });
});

test('an emergency stop holds the remaining time', () => {
  const { state } = stopForEmergency(startEnd(), 40_000);
  expect(readTimer(state, 900_000)).toMatchObject({
    status: 'emergency',
    remainingMs: 90_000,
  });
});

test('reset during an end keeps its number', () => {
  expect(resetTimer(startEnd({ endNumber: 4 }), 5_000).state.endNumber).toBe(4);
});

test('reset between ends returns to end 1', () => {
  expect(resetTimer(startEnd({ endNumber: 4 }), 130_000).state.endNumber).toBe(
    1,
  );
});

test('settings cannot change during an end', () => {
  const state = startEnd();
  expect(
    changeTimerSettings(state, { shootSec: 90, hasTwoDetails: true }, 5_000),
  ).toBe(state);
});
