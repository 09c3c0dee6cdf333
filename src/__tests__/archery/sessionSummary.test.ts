import {
  buildDeclaredSession,
  buildFinishedSession,
  buildRoundSession,
  enterArrows,
  repeatLabel,
} from '../../../test/sessionFactory';
import { setSighter } from '../../archery/sessionEditing';
import { summarizeSession } from '../../archery/sessionSummary';

const SQUARE_GROUP = [
  { x: 0.35, y: 0 },
  { x: 0.15, y: 0 },
  { x: 0.25, y: 0.1 },
  { x: 0.25, y: -0.1 },
];

test('a Portsmouth finished one end short keeps its code but is incomplete', () => {
  const session = buildFinishedSession('portsmouth', repeatLabel('9', 57));
  expect(summarizeSession(session)).toMatchObject({
    roundCode: 'portsmouth',
    isCompleteRound: false,
    confirmedEndCount: 19,
    plannedEndCount: 20,
    total: 513,
  });
});

test('a card shot at 40 m is not a complete WA 70m', () => {
  const session = buildFinishedSession('wa720_40', '9', {
    roundCode: 'wa720_70',
  });
  expect(summarizeSession(session).isCompleteRound).toBe(false);
});

test('a card entered the next day keeps the date on which it was shot', () => {
  const session = buildFinishedSession('wa18', '9', {
    shotDate: '2026-01-31',
    startedAt: '2026-02-01T09:00:00.000Z',
  });
  expect(summarizeSession(session).shotDate).toBe('2026-01-31');
});

test('the group center ignores keypad arrows', () => {
  const session = buildFinishedSession('wa720_70', [...SQUARE_GROUP, 'X']);
  expect(summarizeSession(session).groupCenter).toEqual({
    x: expect.closeTo(0.25),
    y: expect.closeTo(0),
  });
});

test('two positioned arrows have no group center', () => {
  const session = buildFinishedSession('wa720_70', [
    ...SQUARE_GROUP.slice(2),
    'X',
  ]);
  expect(summarizeSession(session).groupCenter).toBeNull();
});

test('sighters form no group', () => {
  const session = setSighter(
    enterArrows(buildRoundSession(), SQUARE_GROUP),
    true,
  );
  expect(summarizeSession(session)).toMatchObject({
    groupCenter: null,
    targets: [],
  });
});

test('each face and distance is summarized separately', () => {
  const session = buildFinishedSession('long_metric_90', [
    ...repeatLabel('5', 36),
    ...SQUARE_GROUP,
  ]);
  expect(summarizeSession(session).targets).toMatchObject([
    {
      distance: 90,
      arrowCount: 36,
      total: 180,
      positionedCount: 0,
      meanRadius: null,
    },
    {
      distance: 70,
      arrowCount: 4,
      total: 7 + 9 + 8 + 8,
      positionedCount: 4,
      meanRadius: expect.closeTo(0.1),
    },
  ]);
});

test('a walk-up is not summarized under a single distance', () => {
  const session = buildFinishedSession('ifaa_field', repeatLabel('5', 4));
  expect(summarizeSession(session).targets).toMatchObject([
    { faceCode: 'ifaa_field20', distance: null },
  ]);
});

test('a declared score of an unknown round has only its total', () => {
  const session = buildDeclaredSession(
    'york',
    { total: 900 },
    { roundCode: null, title: 'Club shoot', stages: [] },
  );
  expect(summarizeSession(session)).toMatchObject({
    total: 900,
    average: null,
    faceCode: null,
    isCompleteRound: false,
  });
});
