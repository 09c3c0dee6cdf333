import { faceByCode } from '../../archery/faces';
import { roundByCode } from '../../archery/rounds';
import { getScoreKey, getShaftRadius, scoreMark } from '../../archery/scoring';

test('the center of the 122 cm face is an X worth 10', () => {
  expect(scoreMark(faceByCode('wa122'), { x: 0, y: 0 })).toEqual({
    value: 10,
    isX: true,
  });
});

test('an X is worth 5 on the NFAA blue face', () => {
  expect(scoreMark(faceByCode('nfaa1'), { x: 0, y: 0 })).toEqual({
    value: 5,
    isX: true,
  });
});

test.each([
  ['vegas_300_triple', 10],
  ['wa18_compound_triple', 9],
  ['wa18_triple', 10],
])('in %s a 5.5 mm shaft 15 mm out scores %d, not X', (roundCode, value) => {
  const face = faceByCode(roundByCode(roundCode).stages[0]!.faceCode);
  expect(scoreMark(face, { x: 15 / 100, y: 0 }, 5.5)).toEqual({
    value,
    isX: false,
  });
});

test.each([
  [9.3, 10],
  [5.5, 9],
])(
  'a %d mm shaft 24 mm out on the 40 cm face scores %d',
  (shaftMm, expected) => {
    expect(
      scoreMark(faceByCode('wa40'), { x: 0, y: 24 / 200 }, shaftMm).value,
    ).toBe(expected);
  },
);

test('a shaft is drawn at the scale of its face', () => {
  expect(getShaftRadius(faceByCode('wa40'), 9.3)).toBeCloseTo(4.65 / 200, 9);
});

test.each([
  [60, 5],
  [100, 4],
  [410, 0],
])('%d mm out on the 80 cm WA field face scores %d', (distanceMm, expected) => {
  expect(
    scoreMark(faceByCode('wa_field80'), { x: distanceMm / 400, y: 0 }).value,
  ).toBe(expected);
});

test.each([
  ['the edge of the body', 45, 0, 1],
  ['the top of the head', 0, 75, 1],
  ['a point beside the body', 45.1, 0, 0],
  ['a point above the head', 0, 75.1, 0],
  ['a point beside the head', 21, 55, 0],
])('on the puta, %s (%d, %d cm) scores %d', (_, xCm, yCm, expected) => {
  expect(
    scoreMark(faceByCode('puta'), { x: xCm / 60, y: yCm / 60 }).value,
  ).toBe(expected);
});

test('a shaft that touches the puta is a hit', () => {
  expect(scoreMark(faceByCode('puta'), { x: 45.4 / 60, y: 0 }, 8).value).toBe(
    1,
  );
});

test.each([
  [100, 133.35, 1],
  [-100, -133.35, 1],
  [100.1, 0, 0],
  [0, -133.5, 0],
])(
  'an 8 mm shaft at (%d, %d) cm on the gukgung board scores %d',
  (xCm, yCm, expected) => {
    const mark = { x: xCm / 133.35, y: yCm / 133.35 };
    expect(scoreMark(faceByCode('gukgung'), mark, 8).value).toBe(expected);
  },
);

test.each([
  ['wa_3d', 'center', 11, 0, 0],
  ['wa_3d', '10 line', 10, 0.127, 0],
  ['wa_3d', 'vitals', 8, 0.128, 0],
  ['wa_3d', 'rump', 5, -0.8, 0.1],
  ['wa_3d', 'leg', 5, 0.14, -0.7],
  ['wa_3d', 'hoof', 0, 0.14, -0.97],
  ['wa_3d', 'antler', 0, 0.6, 0.88],
  ['wa_3d', 'gap between the legs', 0, -0.4, -0.6],
  ['ibo_3d', 'center', 11, 0, 0],
  ['asa_3d', 'center', 10, 0, 0],
  ['asa_3d', 'low ring', 12, 0.05, -0.08],
  ['asa_3d', 'high ring', 12, -0.05, 0.08],
])('on %s the %s scores %d', (code, _, expected, x, y) => {
  expect(scoreMark(faceByCode(code), { x, y }).value).toBe(expected);
});

test('a shaft that touches the outline of an animal scores the body', () => {
  const twoMmBelowLeg = { x: 0.135, y: -0.934 };
  const values = [3, 4].map(
    shaftMm => scoreMark(faceByCode('wa_3d'), twoMmBelowLeg, shaftMm).value,
  );
  expect(values).toEqual([0, 5]);
});

test('getScoreKey rejects a score that the face lacks', () => {
  expect(() =>
    getScoreKey(faceByCode('agb122_5zone'), { value: 8, isX: false }),
  ).toThrow('value=8');
});
