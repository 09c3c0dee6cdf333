import { handicap } from '../../archery/handicap';
import { maxScore, roundByCode, ROUNDS } from '../../archery/rounds';
import sample from './fixtures/handicaps.json';

const WA_70 = roundByCode('wa720_70');

test.each(sample.rows as [string, number, number][])(
  '%s: %i is handicap %i',
  (roundCode, score, expected) => {
    expect(handicap(roundByCode(roundCode), score)).toBe(expected);
  },
);

test('a higher score never has a worse handicap', () => {
  const handicaps = Array.from({ length: 720 }, (_, index) =>
    handicap(WA_70, index + 1)!,
  );

  expect(handicaps).toEqual(
    [...handicaps].sort((first, second) => second - first),
  );
});

test("no round's extreme scores reach the bounds of the search", () => {
  const extremes = ROUNDS.filter(round => round.hasHandicap).flatMap(round => [
    handicap(round, 1)!,
    handicap(round, maxScore(round))!,
  ]);

  expect(Math.min(...extremes)).toBeGreaterThan(-100);
  expect(Math.max(...extremes)).toBeLessThan(300);
});

test('a score of 0 has no handicap', () => {
  expect(handicap(WA_70, 0)).toBeNull();
});

test('a 3D round has no handicap', () => {
  expect(handicap(roundByCode('wa_3d_24_red'), 400)).toBeNull();
});

test.each([-1, 721, 500.5, NaN])('the score %d is rejected', score => {
  expect(() => handicap(WA_70, score)).toThrow(RangeError);
});
