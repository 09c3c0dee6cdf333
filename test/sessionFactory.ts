import { randomUUID } from 'node:crypto';
import { faceByCode } from '../src/archery/faces';
import { roundByCode } from '../src/archery/rounds';
import {
  createPositionedArrow,
  createUnpositionedArrow,
} from '../src/archery/scoring';
import type {
  Arrow,
  DeclaredScore,
  Point,
  Session,
  Stage,
} from '../src/archery/session';
import {
  addArrows,
  confirmEnd,
  createSession,
  finishSession,
} from '../src/archery/sessionEditing';
import { getOpenEnd } from '../src/archery/sessionProgress';
import { countPlannedArrows } from '../src/archery/stages';

/** A keypad label such as 'X', '9' or 'M', or a tap in face coordinates. */
export type ArrowInput = string | (Point & { spot?: number });

const FINISHED_AT = '2026-06-13T11:00:00.000Z';

function buildDefaults() {
  return {
    id: randomUUID(),
    bowType: 'recurve',
    shotDate: '2026-06-13',
    startedAt: '2026-06-13T09:00:00.000Z',
  } as const;
}

export function repeatLabel(label: string, count: number): string[] {
  return Array.from({ length: count }, () => label);
}

export function buildArrow(input: ArrowInput, faceCode = 'wa122'): Arrow {
  const face = faceByCode(faceCode);
  if (typeof input !== 'string') {
    return createPositionedArrow(face, { spot: null, ...input }, 'tap');
  }
  const key = face.keys.find(({ label }) => label === input);
  if (!key) throw new Error(`Face "${faceCode}" has no key "${input}"`);
  return createUnpositionedArrow(key, 'keypad');
}

/** By default, five ends of six at 70 m on the 122 cm face, which matches no round. */
export function buildStage(overrides: Partial<Stage> = {}): Stage {
  return {
    faceCode: 'wa122',
    distance: 70,
    unit: 'm',
    arrowsPerEnd: 6,
    plannedEnds: 5,
    ...overrides,
  };
}

/** A free practice with no arrows. */
export function buildPracticeSession(
  stages = [buildStage()],
  overrides: Partial<Session> = {},
): Session {
  return { ...createSession({ ...buildDefaults(), stages }), ...overrides };
}

/** A preset with no arrows. */
export function buildRoundSession(
  roundCode = 'wa720_70',
  overrides: Partial<Session> = {},
): Session {
  return { ...createSession({ ...buildDefaults(), roundCode }), ...overrides };
}

/** Enters `inputs` in order, and confirms each end that they fill. */
export function enterArrows(session: Session, inputs: ArrowInput[]): Session {
  return inputs.reduce((current, input, index) => {
    const openEnd = getOpenEnd(current);
    if (!openEnd) throw new Error(`No open end for inputs[${index}]`);
    const updated = addArrows(current, [buildArrow(input, openEnd.face.code)]);
    return openEnd.remainingArrowCount === 1 ? confirmEnd(updated) : updated;
  }, session);
}

/** `arrows` is a list, which may be short of the round, or one label for every arrow. */
export function buildFinishedSession(
  roundCode: string,
  arrows: string | ArrowInput[],
  overrides: Partial<Session> = {},
): Session {
  const inputs =
    typeof arrows === 'string'
      ? repeatLabel(arrows, countPlannedArrows(roundByCode(roundCode).stages))
      : arrows;
  const session = enterArrows(buildRoundSession(roundCode), inputs);
  return { ...finishSession(session, FINISHED_AT), ...overrides };
}

/** A paper score: a total without arrows. */
export function buildDeclaredSession(
  roundCode: string,
  score: Pick<DeclaredScore, 'total'> & Partial<DeclaredScore>,
  overrides: Partial<Session> = {},
): Session {
  return buildRoundSession(roundCode, {
    origin: 'paper',
    ends: [],
    declaredScore: { hitCount: null, goldCount: null, xCount: null, ...score },
    finishedAt: FINISHED_AT,
    ...overrides,
  });
}
