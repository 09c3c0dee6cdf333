import { buildFinishedSession } from '../../../test/sessionFactory';
import { getCardCounts } from '../../archery/cardCounts';
import { faceByCode } from '../../archery/faces';
import {
  getArrowTally,
  getRoundStages,
  isRoundCode,
  maxScore,
  roundByCode,
  ROUNDS,
} from '../../archery/rounds';
import { summarizeSession } from '../../archery/sessionSummary';
import { findSessionViolation } from '../../archery/sessionViolation';
import {
  convertToMeters,
  countPlannedArrows,
  countPlannedEnds,
  getDisplayDistances,
} from '../../archery/stages';
import { sessionSchema } from '../../contract/sessionSchema';

test('there are 253 rounds, each with its own code', () => {
  expect(ROUNDS).toHaveLength(253);
  expect(new Set(ROUNDS.map(round => round.code)).size).toBe(253);
});

test('an unknown round code is rejected', () => {
  expect(isRoundCode('yorkshire')).toBe(false);
  expect(() => roundByCode('yorkshire')).toThrow('Unknown round code');
});

test.each([
  ['wa720_70', 720, 72, 12],
  ['wa1440_90', 1440, 144, 24],
  ['wa660_70', 660, 60, 10],
  ['york', 1296, 144, 24],
  ['st_nicholas', 756, 84, 14],
  ['portsmouth', 600, 60, 20],
  ['worcester', 300, 60, 12],
  ['wa_field_24_red_mixed', 432, 72, 24],
  ['ifaa_hunter', 560, 112, 28],
  ['wa_3d_24_red', 528, 48, 24],
  ['asa_3d_20', 240, 20, 20],
  ['kyudo_28m_20', 20, 20, 5],
  ['gukgung_15', 15, 15, 3],
])(
  '%s is out of %d, with %d arrows in %d ends',
  (code, maximum, arrowCount, endCount) => {
    const round = roundByCode(code);
    expect(maxScore(round)).toBe(maximum);
    expect(countPlannedArrows(round.stages)).toBe(arrowCount);
    expect(countPlannedEnds(round.stages)).toBe(endCount);
  },
);

test.each(ROUNDS)('a perfect $code is a valid, complete round', round => {
  const topLabel = faceByCode(round.stages[0]!.faceCode).keys[0]!.label;
  const session = sessionSchema.parse(
    buildFinishedSession(round.code, topLabel),
  );
  expect(findSessionViolation(session)).toBeNull();
  expect(summarizeSession(session)).toMatchObject({
    isCompleteRound: true,
    total: maxScore(round),
  });
});

test.each(ROUNDS.filter(round => round.isCourse))(
  'all targets of $code have the same keys and end length',
  round => {
    const formats = round.stages.map(({ faceCode, arrowsPerEnd }) =>
      JSON.stringify([faceByCode(faceCode).keys, arrowsPerEnd]),
    );
    expect(new Set(formats).size).toBe(1);
  },
);

test('a walk-up is one end with a distance for each arrow', () => {
  expect(getRoundStages(roundByCode('ifaa_field'))).toContainEqual({
    faceCode: 'ifaa_field65',
    distance: 80,
    unit: 'yd',
    arrowsPerEnd: 4,
    plannedEnds: 2,
    walkUpDistances: [80, 70, 60, 50],
  });
});

test('the tally counts each arrow of a walk-up at its own distance', () => {
  expect(getArrowTally(roundByCode('ifaa_field'))).toContainEqual({
    faceCode: 'ifaa_field65',
    distance: 70,
    unit: 'yd',
    arrowCount: 2,
  });
});

test('a session of an unmarked course stores no distance', () => {
  const [stage] = getRoundStages(roundByCode('wa_field_12_red_unmarked'));
  expect(stage).toEqual({
    faceCode: 'wa_field20',
    distance: null,
    unit: 'm',
    arrowsPerEnd: 3,
    plannedEnds: 3,
  });
});

test('the tally of an unmarked course uses stand-in distances', () => {
  const tally = getArrowTally(roundByCode('wa_field_12_red_unmarked'));
  expect(tally.map(row => row.distance)).toEqual([12.5, 20, 27.5, 45]);
});

test.each([
  ['ifaa_field', [35, 30, 25, 20], 'ft'],
  ['york', [100], 'yd'],
  ['wa_3d_24_red', [], 'm'],
])('the first stage of %s is shown as %j %s', (code, distances, unit) => {
  expect(getDisplayDistances(roundByCode(code).stages[0]!)).toEqual({
    distances,
    unit,
  });
});

test('20 yd is 18.288 m', () => {
  expect(convertToMeters(20, 'yd')).toBeCloseTo(18.288, 9);
});

test.each([
  ['wa720_70', 'X 10 9'],
  ['wa18_compound', '10 9'],
  ['york', 'Hits Golds'],
  ['portsmouth', 'Hits Golds'],
  ['vegas_300', 'X 10 9'],
  ['nfaa_300', 'X 5 4'],
  ['wa_field_24_red_marked', '6 5'],
  ['wa_3d_24_red', '11 10'],
  ['asa_3d_20', '12 10'],
  ['kyudo_28m_20', 'Hits'],
])('the card of %s counts %s', (code, expected) => {
  const counts = getCardCounts(roundByCode(code).stages[0]!.faceCode, code);
  expect(counts.map(count => count.label).join(' ')).toBe(expected);
});
