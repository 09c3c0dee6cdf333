import {
  randomLcg,
  randomNormal,
  randomPoisson,
  randomUniform,
} from 'd3-random';
import { sumBy } from '../../src/archery/arithmetic';
import {
  HISTORY_SESSION_COUNT,
  VOLUME_WEEK_COUNT,
} from '../../src/archery/coach/historyFindings';
import type { ArcherHistory } from '../../src/archery/coach/review';
import { faceByCode } from '../../src/archery/faces';
import {
  createPositionedArrow,
  createUnpositionedArrow,
  scoreMark,
} from '../../src/archery/scoring';
import type { Point, Session } from '../../src/archery/session';
import { summarizeSession } from '../../src/archery/sessionSummary';
import { buildPracticeSession, buildStage } from '../../test/sessionFactory';

export const DISTANCE_METERS = 70;
export const FACE = faceByCode('wa122');

const ARROW_COUNT = 72;
/** Standard deviations in face units: from about 680 to about 480 of 720. */
const SPREAD_RANGE = [0.08, 0.3] as const;
const STRAY_SPREAD_FACTOR = 4;
const MEAN_SESSIONS_PER_WEEK = 3;

/** Lengths and factors are relative to the archer's own standard deviation. */
export interface Traits {
  /** In a random direction. */
  offset?: number;
  /** From the first arrow to the last, in a random direction. */
  drift?: number;
  xFactor?: number;
  yFactor?: number;
  firstSixthFactor?: number;
  lastThirdFactor?: number;
  strayShare?: number;
  isKeypad?: boolean;
  arrowsPerEnd?: number;
}

export interface SimulatedArcher {
  /** The group's true center. */
  center: Point;
  session: Session;
  history: ArcherHistory;
}

function buildSession(
  marks: Point[],
  { isKeypad, arrowsPerEnd = 6 }: Traits,
): Session {
  const arrows = marks.map(mark =>
    isKeypad
      ? createUnpositionedArrow(scoreMark(FACE, mark), 'keypad')
      : createPositionedArrow(FACE, { ...mark, spot: null }, 'tap'),
  );
  const plannedEnds = ARROW_COUNT / arrowsPerEnd;
  return buildPracticeSession(
    [
      buildStage({
        faceCode: FACE.code,
        distance: DISTANCE_METERS,
        arrowsPerEnd,
        plannedEnds,
      }),
    ],
    {
      ends: Array.from({ length: plannedEnds }, (_, index) => ({
        stageIndex: 0,
        isSighter: false,
        confirmed: true,
        arrows: arrows.slice(index * arrowsPerEnd, (index + 1) * arrowsPerEnd),
      })),
    },
  );
}

function simulateArcher(traits: Traits, random: () => number): SimulatedArcher {
  const {
    offset = 0,
    drift = 0,
    xFactor = 1,
    yFactor = 1,
    strayShare = 0,
  } = traits;
  const { firstSixthFactor = 1, lastThirdFactor = 1 } = traits;
  const sampleNormal = randomNormal.source(random)();
  const spread = randomUniform.source(random)(...SPREAD_RANGE)();
  const angle = 2 * Math.PI * random();
  const direction = {
    x: spread * Math.cos(angle),
    y: spread * Math.sin(angle),
  };

  function shootRound(): Point[] {
    return Array.from({ length: ARROW_COUNT }, (_, index) => {
      const progress = index / ARROW_COUNT;
      const shift = offset + drift * (progress - 0.5);
      const deviation =
        spread *
        (progress < 1 / 6 ? firstSixthFactor : 1) *
        (progress >= 2 / 3 ? lastThirdFactor : 1) *
        (random() < strayShare ? STRAY_SPREAD_FACTOR : 1);
      return {
        x: direction.x * shift + deviation * xFactor * sampleNormal(),
        y: direction.y * shift + deviation * yFactor * sampleNormal(),
      };
    });
  }

  const session = buildSession(shootRound(), traits);
  const summary = summarizeSession(session);
  const sampleOtherSessionCount = randomPoisson.source(random)(
    MEAN_SESSIONS_PER_WEEK - 1,
  );
  return {
    center: { x: direction.x * offset, y: direction.y * offset },
    session,
    // The same ability and habits throughout, so that any trend or jump in volume is chance.
    history: {
      earlierSessions: Array.from({ length: HISTORY_SESSION_COUNT }, () => ({
        ...summary,
        total: sumBy(shootRound(), mark => scoreMark(FACE, mark).value),
      })),
      weeklyArrowCounts: Array.from(
        { length: VOLUME_WEEK_COUNT },
        () => ARROW_COUNT * (1 + sampleOtherSessionCount()),
      ),
    },
  };
}

/** Archers of mixed ability who share `traits`, each with 72 arrows at 70 m. */
export function simulateArchers(
  traits: Traits,
  archerCount: number,
  seed: number,
): SimulatedArcher[] {
  const random = randomLcg(seed);
  return Array.from({ length: archerCount }, () =>
    simulateArcher(traits, random),
  );
}
