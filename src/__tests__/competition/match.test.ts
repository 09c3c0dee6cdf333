import { buildScores } from '../../../test/competitionFactory';
import {
  evaluateMatch,
  getMatchFormat,
  type CenterCall,
  type MatchFormat,
} from '../../archery/competition/match';

const WIN = ['10 10 9', '9 9 9'];
const LOSS = ['9 9 8', '10 10 10'];
const DRAW = ['10 9 8', '9 9 9'];
const FIVE_DRAWS = Array(5).fill(DRAW);

/** Each end is the labels of side 0 and of side 1. */
function evaluateEnds(
  format: MatchFormat,
  ends: string[][],
  calls: CenterCall[] = [],
) {
  const listSideEnds = (side: number) =>
    ends.flatMap(end => (end[side] ? [buildScores(end[side])] : []));
  return evaluateMatch(
    { ends: [listSideEnds(0), listSideEnds(1)], calls },
    format,
  );
}

test('compound matches are decided on totals, and the others on sets', () => {
  expect(
    (['recurve', 'barebow', 'compound'] as const).map(getMatchFormat),
  ).toEqual(['sets', 'sets', 'total']);
});

describe('a set match', () => {
  test.each([
    [[6, 0], 0, [WIN, WIN, WIN]],
    [[7, 1], 0, [WIN, DRAW, WIN, WIN]],
    [[3, 7], 1, [LOSS, WIN, DRAW, LOSS, LOSS]],
    [[6, 4], 0, [WIN, DRAW, DRAW, DRAW, DRAW]],
  ])('ends %j', (points, winnerSide, ends) => {
    expect(evaluateEnds('sets', ends)).toMatchObject({
      state: 'decided',
      winnerSide,
      points,
    });
  });

  test('gives no points for an end that only one archer has scored', () => {
    expect(evaluateEnds('sets', [WIN, ['10 10 10']])).toEqual({
      state: 'shooting',
      endIndex: 1,
      points: [2, 0],
    });
  });

  test('goes to a shoot-off at 5–5', () => {
    expect(evaluateEnds('sets', [WIN, LOSS, WIN, LOSS, DRAW])).toEqual({
      state: 'shooting',
      endIndex: 5,
      points: [5, 5],
    });
  });
});

describe('a total match', () => {
  test('goes to the higher total, not to the most ends won', () => {
    expect(evaluateEnds('total', [WIN, WIN, WIN, LOSS, LOSS])).toMatchObject({
      winnerSide: 1,
      points: [139, 141],
    });
  });

  test('does not add the shoot-off to the totals', () => {
    expect(evaluateEnds('total', [...FIVE_DRAWS, ['10', '9']])).toMatchObject({
      winnerSide: 0,
      points: [135, 135],
    });
  });
});

describe('a shoot-off', () => {
  const levelEnds = [...FIVE_DRAWS, ['9', '9']];

  test('goes to the higher score, and reads 6–5', () => {
    expect(evaluateEnds('sets', [...FIVE_DRAWS, ['8', '9']])).toMatchObject({
      winnerSide: 1,
      points: [5, 6],
    });
  });

  test('with equal scores awaits a call', () => {
    expect(evaluateEnds('sets', levelEnds)).toMatchObject({
      state: 'measuring',
      endIndex: 5,
    });
  });

  test('with equal scores goes to the arrow nearest the center', () => {
    expect(
      evaluateEnds('sets', levelEnds, [{ endIndex: 5, nearestSide: 0 }]),
    ).toMatchObject({ winnerSide: 0, points: [6, 5] });
  });

  test('is repeated if the arrows cannot be separated', () => {
    expect(
      evaluateEnds('sets', levelEnds, [{ endIndex: 5, nearestSide: null }]),
    ).toMatchObject({ state: 'shooting', endIndex: 6 });
  });

  test('is repeated if both miss', () => {
    expect(evaluateEnds('sets', [...FIVE_DRAWS, ['M', 'M']])).toMatchObject({
      state: 'shooting',
      endIndex: 6,
    });
  });
});
