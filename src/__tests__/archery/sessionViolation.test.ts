import {
  buildArrow,
  buildDeclaredSession,
  buildFinishedSession,
  buildPracticeSession,
  buildStage,
} from '../../../test/sessionFactory';
import type { Arrow, End, Session } from '../../archery/session';
import { findSessionViolation } from '../../archery/sessionViolation';

function buildEnd(overrides: Partial<End> = {}): End {
  return {
    stageIndex: 0,
    isSighter: false,
    confirmed: true,
    arrows: [buildArrow('9')],
    ...overrides,
  };
}

test.each([
  ['a new practice', buildPracticeSession()],
  ['a short card', buildFinishedSession('york', ['9', '7'])],
  [
    'a declared maximum',
    buildDeclaredSession('portsmouth', { total: 600, hitCount: 60 }),
  ],
  [
    'a declared score of an unknown round',
    buildDeclaredSession(
      'york',
      { total: 900 },
      { roundCode: null, stages: [] },
    ),
  ],
])('%s is valid', (_, session) => {
  expect(findSessionViolation(session)).toBeNull();
});

test.each<[string, string, Partial<Session>]>([
  ['an unknown round', 'roundCode', { roundCode: 'yorkshire' }],
  ['a card without stages', 'stages', { stages: [] }],
  ['a guest card without a guest', 'guest', { origin: 'guest' }],
  [
    'an unknown face',
    'stages.1.faceCode',
    { stages: [buildStage(), buildStage({ faceCode: 'wa123' })] },
  ],
  [
    'a walk-up with too few distances',
    'stages.0.walkUpDistances',
    { stages: [buildStage({ walkUpDistances: [70, 60] })] },
  ],
  [
    'more ends than planned',
    'stages.0.plannedEnds',
    { ends: Array(6).fill(buildEnd()) },
  ],
  [
    'a missing stage',
    'ends.0.stageIndex',
    { ends: [buildEnd({ stageIndex: 1 })] },
  ],
  [
    'a seventh arrow in an end of six',
    'ends.0.arrows',
    { ends: [buildEnd({ arrows: Array(7).fill(buildArrow('9')) })] },
  ],
])('%s is reported at %s', (_, field, overrides) => {
  expect(
    findSessionViolation({ ...buildPracticeSession(), ...overrides })?.field,
  ).toBe(field);
});

test.each<[Partial<Arrow>, string]>([
  [{ value: 11 }, 'value'],
  [{ value: 9, isX: true }, 'isX'],
  [{ x: 0.1 }, 'y'],
  [{ y: 0.1 }, 'x'],
  [{ spot: 0 }, 'spot'],
  [{ x: 0, y: 0, spot: 1 }, 'spot'],
])('an arrow with %j is reported at its %s', (overrides, field) => {
  const arrows = [buildArrow('9'), { ...buildArrow('9'), ...overrides }];
  const session = { ...buildPracticeSession(), ends: [buildEnd({ arrows })] };
  expect(findSessionViolation(session)?.field).toBe(`ends.0.arrows.1.${field}`);
});

test('a stored value is not scored again from its position', () => {
  const arrows = [{ ...buildArrow('9'), x: 0.9, y: 0 }];
  expect(
    findSessionViolation({
      ...buildPracticeSession(),
      ends: [buildEnd({ arrows })],
    }),
  ).toBeNull();
});

test.each([
  [{ total: 601 }, 'total', 'total 601 exceeds the maximum of 600'],
  [
    { total: 500, hitCount: 61 },
    'hitCount',
    'hitCount 61 exceeds the maximum of 60',
  ],
  [
    { total: 500, hitCount: 55, goldCount: 56 },
    'goldCount',
    'goldCount 56 exceeds the maximum of 55',
  ],
])(
  'a declared Portsmouth of %j is reported at its %s',
  (score, field, message) => {
    expect(
      findSessionViolation(buildDeclaredSession('portsmouth', score)),
    ).toEqual({ field: `declaredScore.${field}`, message });
  },
);

test('a declared score cannot have arrows', () => {
  const session = buildDeclaredSession(
    'portsmouth',
    { total: 500 },
    { ends: [buildEnd()] },
  );
  expect(findSessionViolation(session)?.field).toBe('declaredScore');
});
