import {
  buildEnds,
  buildRingOfTaps,
  FADING_SCORES,
  LEFT_TAPS,
} from '../../../test/groupFactory';
import {
  buildFinishedSession,
  buildPracticeSession,
  buildRoundSession,
  buildStage,
  enterArrows,
  repeatLabel,
  type ArrowInput,
} from '../../../test/sessionFactory';
import { findTrend, findVolumeJump } from '../../archery/coach/historyFindings';
import { reviewSession, type ArcherHistory } from '../../archery/coach/review';
import { FACES } from '../../archery/faces';
import { ORIGIN } from '../../archery/geometry';
import { summarizeSession } from '../../archery/sessionSummary';
import { recordSightMove } from '../../archery/sightAdvice';

const NO_HISTORY: ArcherHistory = {
  earlierSessions: [],
  weeklyArrowCounts: [],
};
const STEADY_END = '10 9 9 9 9 8'.split(' ');

function reviewArrows(arrows: string | ArrowInput[], roundCode = 'wa720_70') {
  return reviewSession(buildFinishedSession(roundCode, arrows), NO_HISTORY);
}

describe('from positions', () => {
  test('a steady centered group has no finding', () => {
    expect(
      reviewArrows(buildEnds(12, () => buildRingOfTaps(ORIGIN, 0.15))),
    ).toEqual({ basis: 'positions', findings: [], comparison: null });
  });

  test('an off-center group is reported in cm', () => {
    expect(reviewArrows(LEFT_TAPS).findings).toMatchObject([
      { kind: 'offCenter', offsetCm: { x: expect.closeTo(-10), y: 0 } },
    ]);
  });

  test('a group twice as tall as wide is vertical spread', () => {
    const taps = buildEnds(12, () =>
      buildRingOfTaps(ORIGIN).map(({ x, y }) => ({ x, y: 2 * y })),
    );

    expect(reviewArrows(taps).findings).toMatchObject([
      { kind: 'verticalSpread', spreadRatio: expect.closeTo(2) },
    ]);
  });

  test('a group that moves 2 cm right each end drifts 22 cm over 12 ends', () => {
    const taps = buildEnds(12, index =>
      buildRingOfTaps({ x: (2 * (index - 5.5)) / 61, y: 0 }, 0.25),
    );

    expect(reviewArrows(taps).findings).toMatchObject([
      {
        kind: 'drift',
        driftCm: { x: expect.closeTo(22), y: expect.closeTo(0) },
      },
    ]);
  });

  test('an offset that the archer corrected is neither off-center nor drift', () => {
    const firstHalf = enterArrows(
      buildRoundSession('wa720_70'),
      LEFT_TAPS.slice(0, 36),
    );
    const session = enterArrows(
      recordSightMove(firstHalf, buildStage()),
      buildEnds(6, () => buildRingOfTaps(ORIGIN)),
    );

    expect(reviewSession(session, NO_HISTORY).findings).toEqual([]);
  });

  test('an offset inside the 10 ring costs nothing and is not reported', () => {
    expect(
      reviewArrows(
        buildEnds(12, () => buildRingOfTaps({ x: 0.03, y: 0 }, 0.01)),
      ).findings,
    ).toEqual([]);
  });

  test('an offset at every distance is given once, where it cost most', () => {
    const taps = [0.2, 0.5, 0.3, 0.4].flatMap(x =>
      buildEnds(6, () => buildRingOfTaps({ x, y: 0 })),
    );

    expect(reviewArrows(taps, 'wa1440_90').findings).toMatchObject([
      { kind: 'offCenter', target: { distance: 70 } },
    ]);
  });

  test('of four faults, the three that cost most are given, in that order', () => {
    const arrows = [
      ...[...repeatLabel('7', 6), ...repeatLabel('9', 30)],
      ...[...repeatLabel('9', 24), ...repeatLabel('6', 12)],
      ...buildEnds(6, () => buildRingOfTaps({ x: 0.5, y: 0 })),
      ...Object.assign(repeatLabel('9', 36), { 10: 'M', 20: 'M' }),
    ];

    const { findings } = reviewArrows(arrows, 'wa1440_90');

    expect(findings.map(({ kind }) => kind)).toEqual([
      'offCenter',
      'fade',
      'strays',
    ]);
  });
});

describe('from values alone', () => {
  test('averaging 7 instead of 9 over the last 24 arrows costs 48 points', () => {
    expect(reviewArrows(FADING_SCORES)).toMatchObject({
      basis: 'values',
      findings: [
        {
          kind: 'fade',
          endCount: 4,
          phaseAverage: 7,
          otherAverage: 9,
          pointsLost: 48,
        },
      ],
    });
  });

  test('averaging 6 instead of 9 over the first 12 arrows costs 36 points', () => {
    const scores = [
      ...repeatLabel('6', 12),
      ...buildEnds(10, () => STEADY_END),
    ];

    expect(reviewArrows(scores).findings).toMatchObject([
      { kind: 'slowStart', endCount: 2, pointsLost: 36 },
    ]);
  });

  test('a miss and a 2 among arrows that average 9 cost 16 points', () => {
    const scores = Object.assign(
      buildEnds(12, () => STEADY_END),
      { 20: 'M', 40: '2' },
    );

    expect(reviewArrows(scores).findings).toMatchObject([
      { kind: 'strays', strayCount: 2, pointsLost: 16 },
    ]);
  });

  test('one miss is not a pattern', () => {
    const scores = Object.assign(
      buildEnds(12, () => STEADY_END),
      { 70: 'M' },
    );

    expect(reviewArrows(scores).findings).toEqual([]);
  });

  test('two early nines among tens are not a slow start', () => {
    expect(reviewArrows(['9', '9', ...repeatLabel('10', 70)]).findings).toEqual(
      [],
    );
  });

  test('a longer first distance is not a slow start', () => {
    const scores = [
      ...repeatLabel('5', 72),
      ...repeatLabel('7', 48),
      ...repeatLabel('9', 24),
    ];

    expect(reviewArrows(scores, 'york').findings).toEqual([]);
  });

  test.each(FACES)(
    'only misses after only top scores is fading on face $code',
    ({ code, keys }) => {
      const session = enterArrows(
        buildPracticeSession([buildStage({ faceCode: code, plannedEnds: 3 })]),
        [
          ...repeatLabel(keys[0]!.label, 12),
          ...repeatLabel(keys.at(-1)!.label, 6),
        ],
      );

      expect(reviewSession(session, NO_HISTORY).findings).toMatchObject([
        { kind: 'fade', pointsLost: 6 * keys[0]!.value },
      ]);
    },
  );

  test('17 arrows are too few', () => {
    expect(reviewArrows(repeatLabel('9', 17)).basis).toBe('tooFewArrows');
  });

  test("a course's arrows are not tested", () => {
    const scores = [...repeatLabel('6', 66), ...repeatLabel('1', 6)];

    expect(reviewArrows(scores, 'wa_field_24_blue_unmarked')).toMatchObject({
      basis: 'course',
      findings: [],
    });
  });
});

describe('against the history', () => {
  test('the usual average leaves out other bows and distances', () => {
    const earlierSessions = [
      buildFinishedSession('wa720_70', '8'),
      buildFinishedSession('wa720_70', '10', { bowType: 'compound' }),
      buildFinishedSession('portsmouth', '10'),
      enterArrows(buildPracticeSession(), repeatLabel('7', 30)),
    ].map(summarizeSession);

    const review = reviewSession(buildFinishedSession('wa720_70', '9'), {
      ...NO_HISTORY,
      earlierSessions,
    });

    expect(review.comparison).toEqual({
      average: 9,
      usualAverage: 7.5,
      sessionCount: 2,
    });
  });

  test('a fall of 0.7 an arrow over eight sessions costs 50.4 points in 72 arrows', () => {
    expect(findTrend([9, 8.9, 8.8, 8.7, 8.6, 8.5, 8.4, 8.3], 72)).toMatchObject(
      {
        kind: 'declining',
        averageChange: expect.closeTo(0.7),
        pointsLost: expect.closeTo(50.4),
      },
    );
  });

  test('a rise costs nothing', () => {
    expect(findTrend([8.3, 8.4, 8.5, 8.6, 8.7, 8.8, 8.9, 9], 72)).toMatchObject(
      { kind: 'improving', pointsLost: 0 },
    );
  });

  test('four falling sessions could be chance', () => {
    expect(findTrend([9, 8.8, 8.6, 8.4], 72)).toBeNull();
  });

  test('twice the usual weekly volume is a jump', () => {
    expect(findVolumeJump([400, 190, 210, 0, 200, 180, 220])).toMatchObject({
      weekArrowCount: 400,
      usualArrowCount: 200,
    });
  });

  test.each([
    ['a new archer', [400, 72, 0, 0, 0]],
    ['an archer whose weeks vary widely', [500, 72, 430, 144, 360, 72]],
    ['a rise of under a half', [580, 400, 400, 400, 400]],
    ['a rise of under 100 arrows', [120, 60, 60, 60, 60]],
  ])('there is no jump in volume for %s', (_, weeklyArrowCounts) => {
    expect(findVolumeJump(weeklyArrowCounts)).toBeNull();
  });
});
