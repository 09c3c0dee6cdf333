import { buildStage } from '../../../test/sessionFactory';
import type { SightMark } from '../../archery/equipment';
import {
  buildSightMarkTable,
  resolveSightMark,
  resolveStageSightMarks,
} from '../../archery/sightMarks';

const linearBow = (meters: number) => meters / 10;
const quadraticBow = (meters: number) =>
  1 + 0.1 * meters + 0.0005 * meters ** 2;
const parallaxBow = (meters: number) => quadraticBow(meters) + 9 / meters;

function buildMarks(
  getReading: (meters: number) => number,
  distances: number[],
): SightMark[] {
  return distances.map(distance => ({
    distance,
    unit: 'm',
    reading: getReading(distance),
  }));
}

function getReading(marks: SightMark[], distance: number) {
  return resolveSightMark(marks, { distance, unit: 'm' })?.reading;
}

test('a saved mark is not an estimate', () => {
  expect(
    resolveSightMark(buildMarks(linearBow, [30]), { distance: 30, unit: 'm' }),
  ).toMatchObject({ reading: 3, isEstimate: false });
});

test('50 yd is estimated at 45.72 m, not taken for the 50 m mark', () => {
  expect(
    resolveSightMark(buildMarks(linearBow, [30, 50]), {
      distance: 50,
      unit: 'yd',
    }),
  ).toMatchObject({ reading: expect.closeTo(4.572), isEstimate: true });
});

test('three marks give a parabola', () => {
  expect(getReading(buildMarks(quadraticBow, [18, 30, 50]), 70)).toBeCloseTo(
    quadraticBow(70),
  );
});

test.each([10, 40, 90])(
  'four marks give the parallax curve at %d m',
  meters => {
    expect(
      getReading(buildMarks(parallaxBow, [18, 30, 50, 70]), meters),
    ).toBeCloseTo(parallaxBow(meters));
  },
);

test('extra marks average out a reading error', () => {
  const marks = buildMarks(
    meters => parallaxBow(meters) + (meters === 40 ? 0.2 : 0),
    [18, 25, 30, 40, 50, 60, 70],
  );

  expect(Math.abs(getReading(marks, 41)! - parallaxBow(41))).toBeLessThan(0.1);
});

test('slightly inconsistent marks at 18 m and 20 yd do not bend the curve', () => {
  const marks: SightMark[] = [
    ...buildMarks(quadraticBow, [18, 30, 50]),
    { distance: 20, unit: 'yd', reading: quadraticBow(18.288) + 0.1 },
  ];

  expect(Math.abs(getReading(marks, 70)! - quadraticBow(70))).toBeLessThan(
    0.15,
  );
});

test.each([
  ['from one mark', [30], 40],
  ['beyond two marks', [30, 50], 60],
  ['below 18 m from three marks', [18, 30, 50], 15],
  ['far beyond the longest mark', [10, 18, 25, 30], 70],
])('there is no estimate %s', (_, distances, meters) => {
  expect(
    getReading(buildMarks(parallaxBow, distances), meters),
  ).toBeUndefined();
});

test('a walk-up has a mark for each peg', () => {
  const stage = buildStage({ distance: 50, walkUpDistances: [50, 40, 30, 30] });

  expect(
    resolveStageSightMarks(buildMarks(linearBow, [30, 50]), stage)?.map(
      mark => mark.reading,
    ),
  ).toEqual([5, 4, 3]);
});

test('an unmarked target has no mark', () => {
  expect(
    resolveStageSightMarks(
      buildMarks(linearBow, [30, 50]),
      buildStage({ distance: null }),
    ),
  ).toBeNull();
});

test('the table lists estimates between the saved marks', () => {
  const table = buildSightMarkTable(buildMarks(linearBow, [42, 30]));

  expect(table.map(mark => [mark.distance, mark.isEstimate])).toEqual([
    [30, false],
    [35, true],
    [40, true],
    [42, false],
  ]);
});
