import { randomLcg } from 'd3-random';
import fc from 'fast-check';
import { RECURVE_OPEN } from '../../../dev/server/competitionSetup';
import { buildEntry, buildScores } from '../../../test/competitionFactory';
import {
  isArcher,
  listSeedOrder,
  resolveBracket,
  type Bracket,
} from '../../archery/competition/bracket';
import {
  findCutTie,
  listCutSizes,
  listQualifiers,
  seedBracket,
} from '../../archery/competition/seeding';

const WINNING_ENDS = Array(3).fill(buildScores('10 10 10'));
const LOSING_ENDS = Array(3).fill(buildScores('9 9 9'));

function buildBracket(archerCount: number): Bracket {
  return {
    bowType: 'recurve',
    seedEntryIds: Array.from(
      { length: archerCount },
      (_, index) => `seed ${index + 1}`,
    ),
    matches: [],
  };
}

function listPairings(bracket: Bracket) {
  return resolveBracket(bracket).map(({ competitors }) =>
    competitors
      .map(competitor => (isArcher(competitor) ? competitor.seed : competitor))
      .join('–'),
  );
}

/** Shoots every match; the better seed always wins. */
function completeBracket(bracket: Bracket): Bracket {
  const openMatches = resolveBracket(bracket).filter(
    ({ result }) => result?.state === 'shooting',
  );
  const matches = openMatches.map(
    ({ matchNumber, competitors }): Bracket['matches'][number] => {
      const [first, second] = competitors.filter(isArcher);
      return {
        matchNumber,
        calls: [],
        ends:
          first!.seed < second!.seed
            ? [WINNING_ENDS, LOSING_ENDS]
            : [LOSING_ENDS, WINNING_ENDS],
      };
    },
  );
  return matches.length > 0
    ? completeBracket({ ...bracket, matches: [...bracket.matches, ...matches] })
    : bracket;
}

test("sixteen seeds stand in World Archery's order", () => {
  expect(listSeedOrder(16)).toEqual([
    1, 16, 9, 8, 5, 12, 13, 4, 3, 14, 11, 6, 7, 10, 15, 2,
  ]);
});

test('the top seeds get the byes and advance', () => {
  expect(listPairings(buildBracket(6))).toEqual([
    '1–bye',
    '5–4',
    '3–6',
    'bye–2',
    '1–pending',
    'pending–2',
    'pending–pending',
    'pending–pending',
  ]);
});

test('with three archers, the losing semi-finalist has a bye for bronze', () => {
  expect(listPairings(completeBracket(buildBracket(3)))).toEqual([
    '1–bye',
    '3–2',
    'bye–3',
    '1–2',
  ]);
});

test('when the better seed always wins, seeds 1 to 4 shoot the medal matches', () => {
  fc.assert(
    fc.property(fc.integer({ min: 4, max: 128 }), archerCount => {
      expect(
        listPairings(completeBracket(buildBracket(archerCount))).slice(-2),
      ).toEqual(['4–3', '1–2']);
    }),
    { seed: 16, numRuns: 30 },
  );
});

test.each([
  [2, [2]],
  [11, [11, 8, 4, 2]],
  [480, [128, 64, 32, 16, 8, 4, 2]],
])('%i qualifiers can be cut to %j', (qualifierCount, expectedSizes) => {
  expect(listCutSizes(qualifierCount)).toEqual(expectedSizes);
});

describe('seeding', () => {
  const qualifiers = listQualifiers(
    [
      buildEntry('A', { total: 580 }),
      buildEntry('Retired', { total: 575 }, { status: 'retired' }),
      buildEntry('B', { total: 570, tenCount: 35 }),
      buildEntry('C', { total: 570, tenCount: 30 }),
      buildEntry('D', { total: 560 }),
      buildEntry('E', { total: 560 }),
    ],
    'wa18',
    RECURVE_OPEN,
  );

  test('leaves out a retired archer', () => {
    expect(qualifiers.map(entry => entry.id)).toEqual([
      'A',
      'B',
      'C',
      'D',
      'E',
    ]);
  });

  test('ignores counts in a tie for the last place', () => {
    expect(findCutTie(qualifiers, 2)).toMatchObject({
      tiedEntries: [{ id: 'B' }, { id: 'C' }],
      winnerCount: 1,
    });
  });

  test.each([[[]], [['B', 'C']], [['D']]])(
    'refuses shoot-off winners %j for one place between B and C',
    winnerIds => {
      expect(seedBracket(qualifiers, 2, winnerIds, randomLcg(1))).toBeNull();
    },
  );

  test('gives the last place to the winner of the shoot-off', () => {
    expect(seedBracket(qualifiers, 2, ['C'], randomLcg(1))).toEqual(['A', 'C']);
  });

  test('tosses a coin only between shared ranks', () => {
    const random = randomLcg(1);
    const orders = Array.from({ length: 20 }, () =>
      seedBracket(qualifiers, 5, [], random)!.join(''),
    );

    expect(new Set(orders)).toEqual(new Set(['ABCDE', 'ABCED']));
  });
});
