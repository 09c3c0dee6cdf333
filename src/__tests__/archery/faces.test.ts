import { faceByCode, FACES, isFaceCode } from '../../archery/faces';
import { getSignedDistance } from '../../archery/geometry';
import { getScoreKey, scoreMark } from '../../archery/scoring';
import {
  convertToSheetPoint,
  convertToSpotPosition,
  getSheetBounds,
} from '../../archery/spots';

test('there are 66 distinct face codes', () => {
  expect(new Set(FACES.map(face => face.code)).size).toBe(66);
});

test('no two faces share a description', () => {
  const descriptions = FACES.map(face => JSON.stringify(face.description));
  expect(new Set(descriptions).size).toBe(FACES.length);
});

test.each(['wa123', 'constructor', ''])('"%s" is not a face code', code => {
  expect(isFaceCode(code)).toBe(false);
  expect(() => faceByCode(code)).toThrow(`Unknown face code "${code}"`);
});

test.each([
  ['wa122', 'X 10 9 8 7 6 5 4 3 2 1 M'],
  ['wa80_6ring', 'X 10 9 8 7 6 5 M'],
  ['wa40_triple_compound', '10 9 8 7 6 M'],
  ['agb122_5zone', '9 7 5 3 1 M'],
  ['nfaa5', 'X 5 4 M'],
  ['wa_field60', '6 5 4 3 2 1 M'],
  ['asa_3d', '12 10 8 5 M'],
  ['kyudo_hoshi36', '○ ×'],
  ['gukgung', 'Hit Miss'],
])('the keypad of %s is %s', (code, expected) => {
  const labels = faceByCode(code).keys.map(key => key.label);
  expect(labels.join(' ')).toBe(expected);
});

test('Hit and Miss carry translation keys', () => {
  expect(faceByCode('puta').keys.map(key => key.labelKey)).toEqual([
    'hit',
    'miss',
  ]);
});

test('keys take the colors of their rings', () => {
  expect(faceByCode('agb122_5zone').keys.map(key => key.color)).toEqual([
    'gold',
    'red',
    'lightBlue',
    'black',
    'white',
    'gray',
  ]);
});

test.each(FACES)('the longer side of a $code spot is two face units', face => {
  const { minX, maxX, minY, maxY } = face.spotBounds;
  expect(Math.max(maxX - minX, maxY - minY)).toBeCloseTo(2);
});

test.each(FACES.filter(face => face.maxValue > 1))(
  'the paint of $code under a mark is the color of its score',
  face => {
    // An irrational step keeps every mark off the lines.
    const coordinates = Array.from(
      { length: 24 },
      (_, index) => -1.1 + (index * Math.SQRT2) / 15,
    );
    const marks = coordinates.flatMap(x => coordinates.map(y => ({ x, y })));
    const paintColors = marks.map(
      mark =>
        face.drawing.findLast(shape => getSignedDistance(shape, mark) < 0)
          ?.fill ?? 'gray',
    );
    const scoreColors = marks.map(
      mark => getScoreKey(face, scoreMark(face, mark)).color,
    );
    expect(paintColors).toEqual(scoreColors);
  },
);

describe('the 40 cm triple face, with 10 cm to a face unit', () => {
  const face = faceByCode('wa40_triple');

  test('is 20 cm wide and 64 cm high', () => {
    expect(getSheetBounds(face)).toEqual({
      minX: -1,
      maxX: 1,
      minY: -3.2,
      maxY: 3.2,
    });
  });

  test('measures a sheet point from the nearest spot', () => {
    expect(convertToSpotPosition(face, { x: 0.3, y: -2 })).toEqual({
      spot: 2,
      x: 0.3,
      y: expect.closeTo(0.2),
    });
  });

  test('draws a stored position on its spot', () => {
    expect(convertToSheetPoint(face, { spot: 0, x: 0.3, y: -0.2 })).toEqual({
      x: 0.3,
      y: expect.closeTo(2),
    });
  });
});

test('a position on a single-spot face has no spot', () => {
  expect(convertToSpotPosition(faceByCode('wa122'), { x: 0.3, y: -2 })).toEqual(
    { spot: null, x: 0.3, y: -2 },
  );
});
