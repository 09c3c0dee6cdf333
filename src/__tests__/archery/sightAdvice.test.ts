import {
  buildEnds,
  buildRingOfTaps,
  LEFT_TAPS,
} from '../../../test/groupFactory';
import {
  buildPracticeSession,
  buildStage,
  enterArrows,
  repeatLabel,
  type ArrowInput,
} from '../../../test/sessionFactory';
import { faceByCode } from '../../archery/faces';
import { ORIGIN } from '../../archery/geometry';
import { computeExpectedScore } from '../../archery/groupModel';
import type { Session, Stage } from '../../archery/session';
import { setSighter } from '../../archery/sessionEditing';
import {
  adviseSight,
  listSightAdvice,
  recordSightMove,
} from '../../archery/sightAdvice';

const HIGH_END = buildRingOfTaps({ x: 0, y: 0.3 });

function shootArrows(
  arrows: ArrowInput[],
  stage: Partial<Stage> = {},
  overrides: Partial<Session> = {},
) {
  return enterArrows(
    buildPracticeSession(
      [buildStage({ plannedEnds: 12, ...stage })],
      overrides,
    ),
    arrows,
  );
}

function getAdvice(session: Session, eyeToSightCm: number | null = 90) {
  return adviseSight(session, session.stages[0]!, eyeToSightCm);
}

test('10 cm left at 70 m with 90 cm from eye to sight moves the sight 1.29 mm left', () => {
  expect(getAdvice(shootArrows(LEFT_TAPS))).toMatchObject({
    verdict: 'moveSight',
    sightMove: {
      moveMm: { x: expect.closeTo(-1.29), y: 0 },
      isEyeToSightAssumed: false,
    },
  });
});

test('a distance in yards is converted: 10 cm at 100 yd is 0.98 mm', () => {
  expect(
    getAdvice(shootArrows(LEFT_TAPS, { distance: 100, unit: 'yd' })),
  ).toMatchObject({ sightMove: { moveMm: { x: expect.closeTo(-0.98) } } });
});

test('an unmeasured eye-to-sight distance is flagged as assumed', () => {
  expect(getAdvice(shootArrows(LEFT_TAPS), null)).toMatchObject({
    sightMove: { isEyeToSightAssumed: true },
  });
});

test('a tight group in the 8 ring gains two points on each of 72 planned arrows', () => {
  const taps = buildRingOfTaps({ x: 0.25, y: 0 }, 0.01);

  expect(getAdvice(shootArrows(taps))).toMatchObject({
    pointsToGain: expect.closeTo(144),
    plannedArrowCount: 72,
  });
});

test('the expected score of a centered group matches the Rayleigh formula', () => {
  const variance = 0.2 ** 2;
  const expected = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10].reduce(
    (sum, ring) => sum + 1 - Math.exp(-((ring / 10) ** 2) / (2 * variance)),
    0,
  );
  const model = {
    center: ORIGIN,
    covariance: { xx: variance, yy: variance, xy: 0 },
  };

  expect(computeExpectedScore(faceByCode('wa122'), model, null)).toBeCloseTo(
    expected,
  );
});

test('three strays on one side do not move the sight', () => {
  const taps = [
    ...buildEnds(5, () => buildRingOfTaps(ORIGIN)),
    ...Array(3).fill({ x: -0.95, y: 0 }),
  ];

  expect(getAdvice(shootArrows(taps)).verdict).toBe('leave');
});

test.each(['barebow', 'traditional'] as const)(
  'a %s archer gets aiming advice',
  bowType => {
    expect(getAdvice(shootArrows(LEFT_TAPS, {}, { bowType }))).toMatchObject({
      verdict: 'moveAim',
      sightMove: null,
    });
  },
);

test('an unmarked distance gives a direction without millimeters', () => {
  expect(getAdvice(shootArrows(LEFT_TAPS, { distance: null }))).toMatchObject({
    verdict: 'moveSight',
    sightMove: null,
  });
});

test('a 3D diagram gives no advice', () => {
  expect(getAdvice(shootArrows(HIGH_END, { faceCode: 'wa_3d' })).verdict).toBe(
    'unknownScale',
  );
});

test('keypad arrows do not count', () => {
  expect(getAdvice(shootArrows(repeatLabel('7', 12)))).toEqual({
    verdict: 'tooFewArrows',
    arrowCount: 0,
  });
});

test('one end of sighters can give advice', () => {
  expect(
    getAdvice(enterArrows(setSighter(shootArrows([]), true), HIGH_END)).verdict,
  ).toBe('moveSight');
});

test('sighters stop counting once scoring starts', () => {
  const session = enterArrows(setSighter(shootArrows([]), true), [
    ...HIGH_END,
    ...buildRingOfTaps(ORIGIN),
  ]);

  expect(getAdvice(session)).toEqual({ verdict: 'leave', arrowCount: 6 });
});

test('arrows before a recorded sight move do not count', () => {
  const before = shootArrows(buildEnds(6, () => HIGH_END));
  const after = enterArrows(
    recordSightMove(before, buildStage()),
    buildRingOfTaps(ORIGIN),
  );

  expect(getAdvice(after)).toEqual({ verdict: 'leave', arrowCount: 6 });
});

test('advice between ends is for the distance being shot', () => {
  const stages = [buildStage({ plannedEnds: 1 }), buildStage({ distance: 50 })];

  expect(
    listSightAdvice(enterArrows(buildPracticeSession(stages), HIGH_END), 90),
  ).toMatchObject([
    { target: { distance: 50 }, advice: { verdict: 'tooFewArrows' } },
  ]);
});
