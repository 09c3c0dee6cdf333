import type { Finding } from '../../src/archery/coach/finding';
import { reviewSession } from '../../src/archery/coach/review';
import type { Session } from '../../src/archery/session';
import { adviseSight, type SightMove } from '../../src/archery/sightAdvice';
import { getStage } from '../../src/archery/stages';
import {
  DISTANCE_METERS,
  FACE,
  simulateArchers,
  type SimulatedArcher,
  type Traits,
} from './simulatedArcher';

/** Null leaves the archer out of the rate. */
type Outcome = (archer: SimulatedArcher) => boolean | null;

export interface SimulationCase {
  name: string;
  traits: Traits;
  getOutcome: Outcome;
  target: { atMost: number } | { atLeast: number };
}

const EYE_TO_SIGHT_CM = 90;
const DETECTION_TARGET = { atLeast: 0.9 };
const FALSE_POSITIVE_TARGET = { atMost: 0.05 };

function listFindingKinds({
  session,
  history,
}: SimulatedArcher): Finding['kind'][] {
  return reviewSession(session, history).findings.map(({ kind }) => kind);
}

function findSightMove(
  session: Session,
  endCount = session.ends.length,
): SightMove | null {
  const ends = session.ends.slice(0, endCount);
  const advice = adviseSight(
    { ...session, ends },
    getStage(session, 0),
    EYE_TO_SIGHT_CM,
  );
  return advice.verdict === 'moveSight' ? advice.sightMove : null;
}

const hasAnyFinding: Outcome = archer => listFindingKinds(archer).length > 0;

const hasFindingBesideStrays: Outcome = archer =>
  listFindingKinds(archer).some(kind => kind !== 'strays');

const isEverToldToMove: Outcome = ({ session }) =>
  session.ends.some((_, index) => findSightMove(session, index + 1) !== null);

/** The expected score of a circular group rises exactly when its true center comes closer to the face's. */
const doesMoveRaiseScore: Outcome = ({ session, center }) => {
  const move = findSightMove(session);
  if (!move) return null;
  const faceUnitsPerMm =
    (10 * DISTANCE_METERS) / EYE_TO_SIGHT_CM / FACE.radiusCm;
  const remainingOffset = Math.hypot(
    center.x - move.moveMm.x * faceUnitsPerMm,
    center.y - move.moveMm.y * faceUnitsPerMm,
  );
  return remainingOffset < Math.hypot(center.x, center.y);
};

function createDetectionCase(
  fault: string,
  traits: Traits,
  kind: Finding['kind'],
): SimulationCase {
  return {
    name: `${fault}: named by the coach`,
    traits,
    getOutcome: archer => listFindingKinds(archer).includes(kind),
    target: DETECTION_TARGET,
  };
}

function createFalsePositiveCase(
  name: string,
  traits: Traits,
  getOutcome: Outcome,
): SimulationCase {
  return { name, traits, getOutcome, target: FALSE_POSITIVE_TARGET };
}

export const SIMULATION_CASES: SimulationCase[] = [
  createDetectionCase('Offset of 0.6 SD', { offset: 0.6 }, 'offCenter'),
  createDetectionCase(
    'Vertical spread x1.8',
    { yFactor: 1.8 },
    'verticalSpread',
  ),
  createDetectionCase(
    'Horizontal spread x1.8',
    { xFactor: 1.8 },
    'horizontalSpread',
  ),
  createDetectionCase(
    'Spread doubled in the last third',
    { lastThirdFactor: 2 },
    'fade',
  ),
  createDetectionCase(
    'Spread doubled in the last third, keypad',
    { lastThirdFactor: 2, isKeypad: true },
    'fade',
  ),
  createFalsePositiveCase('No fault: any finding', {}, hasAnyFinding),
  createFalsePositiveCase(
    'No fault, keypad: any finding',
    { isKeypad: true },
    hasAnyFinding,
  ),
  createFalsePositiveCase(
    '5% strays: any other finding',
    { strayShare: 0.05 },
    hasFindingBesideStrays,
  ),
  createFalsePositiveCase(
    '5% strays, keypad: any other finding',
    { strayShare: 0.05, isKeypad: true },
    hasFindingBesideStrays,
  ),
  {
    name: 'Offset of 0.6 SD: told to move the sight',
    traits: { offset: 0.6 },
    getOutcome: ({ session }) => findSightMove(session) !== null,
    target: DETECTION_TARGET,
  },
  {
    name: 'Offset of 0.6 SD: the move raises the expected score',
    traits: { offset: 0.6 },
    getOutcome: doesMoveRaiseScore,
    target: { atLeast: 0.95 },
  },
  createFalsePositiveCase(
    'Centered, asking after each of 12 ends: ever told to move',
    {},
    isEverToldToMove,
  ),
  createFalsePositiveCase(
    'Centered, asking after each of 24 ends: ever told to move',
    { arrowsPerEnd: 3 },
    isEverToldToMove,
  ),
];

export function runSimulation(
  { traits, getOutcome }: SimulationCase,
  archerCount: number,
  seed: number,
): { matchCount: number; totalCount: number } {
  const outcomes = simulateArchers(traits, archerCount, seed)
    .map(getOutcome)
    .filter(outcome => outcome !== null);
  return {
    matchCount: outcomes.filter(Boolean).length,
    totalCount: outcomes.length,
  };
}
