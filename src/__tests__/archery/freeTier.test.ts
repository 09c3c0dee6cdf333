import {
  countFreeSessionsLeft,
  hasProAccess,
  selectMeteredSessions,
} from '../../archery/freeTier';
import { SESSION_ORIGINS } from '../../archery/session';

const MID_JANUARY = new Date(2027, 0, 15);

test("only sessions scored for the archer's own training are metered", () => {
  const entries = SESSION_ORIGINS.map(origin => ({
    origin,
    startedAt: MID_JANUARY.toISOString(),
  }));

  expect(selectMeteredSessions(entries, MID_JANUARY)).toMatchObject([
    { origin: 'scored' },
  ]);
});

test.each([
  ['2026-12-31T23:59:59.999', 0],
  ['2027-01-01T00:00:00.000', 1],
  ['2027-01-31T23:59:59.999', 1],
  ['2027-02-01T00:00:00.000', 0],
])(
  'a session created at %s local time counts %i in January',
  (localTime, count) => {
    const entry = {
      origin: 'scored',
      startedAt: new Date(localTime).toISOString(),
    } as const;

    expect(selectMeteredSessions([entry], MID_JANUARY)).toHaveLength(count);
  },
);

test('a session without arrows uses none of the allowance', () => {
  expect(countFreeSessionsLeft([{ arrowCount: 0 }, { arrowCount: 1 }])).toBe(9);
});

test('sessions past the limit from two offline phones leave none, not fewer', () => {
  expect(countFreeSessionsLeft(Array(12).fill({ arrowCount: 6 }))).toBe(0);
});

test.each([
  [true, '2027-01-17T23:59:59Z', true],
  [true, '2027-01-18T00:00:00Z', false],
  [false, '2027-01-16T00:00:00Z', false],
])(
  'with an expiry on 15 January and isPro %s, access at %s is %s',
  (isPro, now, expected) => {
    expect(
      hasProAccess(
        { isPro, proExpiresAt: '2027-01-15T00:00:00Z' },
        new Date(now),
      ),
    ).toBe(expected);
  },
);
