import { buildPortsmouth } from '../../../test/portsmouth';
import {
  buildDeclaredSession,
  buildFinishedSession,
  buildPracticeSession,
  buildRoundSession,
  buildStage,
  enterArrows,
  repeatLabel,
} from '../../../test/sessionFactory';
import {
  computeSessionStatistics,
  mergeStatistics,
} from '../../archery/periodStatistics';
import type { Session } from '../../archery/session';
import { summarizeSession } from '../../archery/sessionSummary';
import {
  getArrowAverage,
  getMeanHandicap,
  getMeanRadiusCm,
  getMeanScore,
} from '../../archery/trends';

const AT_70_M = 'recurve wa122 70 m';

function computeStatistics(...sessions: Session[]) {
  return mergeStatistics(
    sessions.flatMap(
      session => computeSessionStatistics(summarizeSession(session)) ?? [],
    ),
  );
}

/** Four arrows at `radius` around a point `x` to the right of the center. */
function buildGroup(x: number, radius: number) {
  return enterArrows(buildPracticeSession(), [
    { x: x - radius, y: 0 },
    { x: x + radius, y: 0 },
    { x, y: radius },
    { x, y: -radius },
  ]);
}

describe('personal bests', () => {
  test("490 barebow is a new best beside the compound's 570", () => {
    const { rounds } = computeStatistics(
      buildPortsmouth(570, { bowType: 'compound' }),
      buildPortsmouth(480, { bowType: 'barebow' }),
      buildPortsmouth(490, { bowType: 'barebow' }),
    );

    expect(Object.values(rounds)).toMatchObject([
      { bowType: 'compound', best: { total: 570 } },
      { bowType: 'barebow', best: { total: 490 } },
    ]);
  });

  test('an equal score does not replace the earlier best', () => {
    const { rounds } = computeStatistics(
      buildPortsmouth(500, { shotDate: '2026-06-02' }),
      buildPortsmouth(500, { shotDate: '2026-06-01' }),
    );

    expect(rounds['recurve portsmouth'].best.shotDate).toBe('2026-06-01');
  });

  test.each(['paper', 'import'] as const)(
    'a score of origin %s can be the best',
    origin => {
      const { rounds } = computeStatistics(
        buildPortsmouth(500),
        buildDeclaredSession('portsmouth', { total: 550 }, { origin }),
      );

      expect(rounds['recurve portsmouth'].best.total).toBe(550);
    },
  );

  test('a round that is one end short has no best and no handicap', () => {
    const statistics = computeStatistics(
      buildFinishedSession('portsmouth', repeatLabel('10', 57)),
    );

    expect(statistics.rounds).toEqual({});
  });
});

describe('trends', () => {
  test('the average weights each arrow, not each session', () => {
    const statistics = computeStatistics(
      enterArrows(buildPracticeSession(), ['10', '10', '10']),
      enterArrows(buildPracticeSession(), ['M']),
    );

    expect(getArrowAverage(statistics, AT_70_M)).toBe(7.5);
  });

  test.each<[string, Session]>([
    ['distance', buildPracticeSession([buildStage({ distance: 30 })])],
    ['unit', buildPracticeSession([buildStage({ unit: 'yd' })])],
    ['face', buildPracticeSession([buildStage({ faceCode: 'wa80' })])],
    ['bow', buildPracticeSession([buildStage()], { bowType: 'compound' })],
  ])('another %s is not averaged into the line', (_name, other) => {
    const statistics = computeStatistics(
      enterArrows(buildPracticeSession(), ['6']),
      enterArrows(other, ['10']),
    );

    expect(getArrowAverage(statistics, AT_70_M)).toBe(6);
  });

  test("the group size is measured from each session's own center", () => {
    const statistics = computeStatistics(
      buildGroup(-0.3, 0.1),
      buildGroup(0.3, 0.2),
    );

    expect(getMeanRadiusCm(statistics, AT_70_M)).toBeCloseTo(0.15 * 61);
  });

  test('keypad arrows have no group size', () => {
    expect(
      getMeanRadiusCm(
        computeStatistics(buildFinishedSession('wa720_70', '9')),
        AT_70_M,
      ),
    ).toBeNull();
  });

  test('WA 70 m scores of 500 and 600 average 550, and their handicaps of 44 and 30 average 37', () => {
    const statistics = computeStatistics(
      buildDeclaredSession('wa720_70', { total: 500 }),
      buildDeclaredSession('wa720_70', { total: 600 }),
    );

    expect(getMeanScore(statistics, 'recurve wa720_70')).toBe(550);
    expect(getMeanHandicap(statistics, 'recurve')).toBe(37);
  });
});

test.each<[string, Session]>([
  ["a guest's card", buildPortsmouth(590, { origin: 'guest' })],
  ['a session without arrows', buildRoundSession()],
])('%s adds nothing', (_name, session) => {
  expect(computeSessionStatistics(summarizeSession(session))).toBeNull();
});
