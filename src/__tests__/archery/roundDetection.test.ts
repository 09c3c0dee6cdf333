import {
  buildFinishedSession,
  buildPracticeSession,
  buildStage,
  enterArrows,
  repeatLabel,
} from '../../../test/sessionFactory';
import { detectRounds, isCompleteRound } from '../../archery/roundDetection';
import type { BowType, Session, Stage } from '../../archery/session';
import { assignRound, finishSession } from '../../archery/sessionEditing';
import { countPlannedArrows } from '../../archery/stages';

const FINISHED_AT = '2026-06-13T10:00:00.000Z';

function shootPractice(
  stageOverrides: Partial<Stage>[],
  bowType: BowType = 'recurve',
) {
  const stages = stageOverrides.map(overrides => buildStage(overrides));
  return enterArrows(
    buildPracticeSession(stages, { bowType }),
    repeatLabel('9', countPlannedArrows(stages)),
  );
}

function detectCodes(session: Session) {
  return detectRounds(session).map(round => round.code);
}

test('finishing 72 arrows at 70 m sets the WA 70m code', () => {
  const session = finishSession(
    shootPractice([{ plannedEnds: 12 }]),
    FINISHED_AT,
  );
  expect(session.roundCode).toBe('wa720_70');
});

test('two halves at 70 m are a complete WA 70m', () => {
  const session = finishSession(
    shootPractice([{ plannedEnds: 6 }, { plannedEnds: 6 }]),
    FINISHED_AT,
  );
  expect(session.roundCode).toBe('wa720_70');
  expect(isCompleteRound(session)).toBe(true);
});

test.each([
  [18, 'm', 'australian_indoor_1'],
  [20, 'yd', 'bray_i'],
] as const)(
  'thirty arrows at %d %s match only %s',
  (distance, unit, expected) => {
    const session = shootPractice([
      { faceCode: 'wa40', distance, unit, arrowsPerEnd: 3, plannedEnds: 10 },
    ]);
    expect(detectCodes(session)).toEqual([expected]);
  },
);

test('a Bray I may be shot in ends of six', () => {
  expect(
    detectCodes(
      shootPractice([{ faceCode: 'wa40', distance: 20, unit: 'yd' }]),
    ),
  ).toEqual(['bray_i']);
});

test('a WA 70m may not be shot in ends of three', () => {
  expect(
    detectCodes(shootPractice([{ arrowsPerEnd: 3, plannedEnds: 24 }])),
  ).toEqual([]);
});

test.each([
  ['barebow', ['wa720_50_b', 'metric_122_50', 'aa_50_720']],
  ['recurve', ['metric_122_50', 'aa_50_720']],
] as const)('72 %s arrows at 50 m match %j', (bowType, expected) => {
  expect(
    detectCodes(shootPractice([{ distance: 50, plannedEnds: 12 }], bowType)),
  ).toEqual(expected);
});

test('a compound that scored the outer ten has not shot a WA 18m', () => {
  const session = shootPractice(
    [{ faceCode: 'wa40', distance: 18, arrowsPerEnd: 3, plannedEnds: 20 }],
    'compound',
  );
  expect(detectCodes(session)).toEqual([]);
});

test('a short card matches no round', () => {
  const session = buildPracticeSession([buildStage({ plannedEnds: 12 })]);
  expect(detectCodes(enterArrows(session, repeatLabel('9', 66)))).toEqual([]);
});

test('a preset is not offered its identical rounds', () => {
  expect(detectCodes(buildFinishedSession('hereford', '7'))).toEqual([]);
});

describe('when several rounds match', () => {
  const session = finishSession(
    shootPractice([{ distance: 40, plannedEnds: 12 }]),
    FINISHED_AT,
  );

  test('finishing sets no code', () => {
    expect(session.roundCode).toBeNull();
  });

  test('assignRound accepts a candidate', () => {
    expect(assignRound(session, 'metric_122_40').roundCode).toBe(
      'metric_122_40',
    );
  });

  test('assignRound refuses any other round', () => {
    expect(assignRound(session, 'wa720_70')).toBe(session);
  });
});
