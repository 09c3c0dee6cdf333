import { computeScoreChange } from '../../archery/club/scoreTrend';

test.each([
  [[500], null],
  [[500, 490], -10],
  [[500, 300, 520], 20],
  [[500, 510, 520, 530, 540, 550], 30],
])('scores %j have a change of %s', (scores, expectedChange) => {
  expect(computeScoreChange(scores)).toBe(expectedChange);
});
