// Every edit keeps the identity of the ends that it leaves untouched. An edit
// that the rules refuse returns the same session, so a repeated tap is harmless.
import { getRoundStages, roundByCode } from './rounds';
import { detectRounds } from './roundDetection';
import { findScoreKey } from './scoring';
import type { Arrow, End, Session, Stage } from './session';
import {
  canAddEnd,
  getOpenEnd,
  getRemainingStages,
  hasEndCapacity,
  isCourseSession,
  type OpenEnd,
} from './sessionProgress';

type RequiredField = 'id' | 'bowType' | 'shotDate' | 'startedAt';
type OptionalField =
  'origin' | 'bowSetupId' | 'shaftMm' | 'title' | 'guest' | 'notes';
type SessionPlan =
  { roundCode: string } | { roundCode?: null; stages: Stage[] };

/** A preset takes `roundCode`; free practice takes `stages`. */
export type NewSession = Pick<Session, RequiredField> &
  Partial<Pick<Session, OptionalField>> &
  SessionPlan;

/** Opens an end on the first stage that has one left, unless an end is open. */
function openNextEnd(session: Session): Session {
  const [nextStage] = getRemainingStages(session);
  if (!nextStage || getOpenEnd(session)) return session;
  const end: End = {
    stageIndex: nextStage.stageIndex,
    isSighter: false,
    confirmed: false,
    arrows: [],
  };
  return { ...session, ends: [...session.ends, end] };
}

function updateOpenEnd(
  session: Session,
  openEnd: OpenEnd,
  changes: Partial<End>,
): Session {
  const earlierEnds = session.ends.slice(0, openEnd.endIndex);
  return { ...session, ends: [...earlierEnds, { ...openEnd.end, ...changes }] };
}

/** A session with its first end open. */
export function createSession(options: NewSession): Session {
  return openNextEnd({
    id: options.id,
    origin: options.origin ?? 'scored',
    bowType: options.bowType,
    bowSetupId: options.bowSetupId ?? null,
    shaftMm: options.shaftMm ?? null,
    roundCode: options.roundCode ?? null,
    title: options.title ?? null,
    stages:
      typeof options.roundCode === 'string'
        ? getRoundStages(roundByCode(options.roundCode))
        : options.stages,
    ends: [],
    declaredScore: null,
    guest: options.guest ?? null,
    notes: options.notes ?? '',
    shotDate: options.shotDate,
    startedAt: options.startedAt,
    finishedAt: null,
  });
}

/** Adds all of `arrows` to the open end, or none if one does not fit or is no score of its face. */
export function addArrows(session: Session, arrows: readonly Arrow[]): Session {
  const openEnd = getOpenEnd(session);
  if (!openEnd || arrows.length === 0) return session;
  if (arrows.length > openEnd.remainingArrowCount) return session;
  if (!arrows.every(arrow => findScoreKey(openEnd.face, arrow))) return session;
  return updateOpenEnd(session, openEnd, {
    arrows: [...openEnd.end.arrows, ...arrows],
  });
}

/** `arrowIndex` is in the open end's entry order. */
export function replaceArrow(
  session: Session,
  arrowIndex: number,
  replacement: Arrow,
): Session {
  const openEnd = getOpenEnd(session);
  if (!openEnd?.end.arrows[arrowIndex]) return session;
  if (!findScoreKey(openEnd.face, replacement)) return session;
  const arrows = openEnd.end.arrows.map((arrow, index) =>
    index === arrowIndex ? replacement : arrow,
  );
  return updateOpenEnd(session, openEnd, { arrows });
}

export function undoArrow(session: Session): Session {
  const openEnd = getOpenEnd(session);
  if (!openEnd || openEnd.end.arrows.length === 0) return session;
  return updateOpenEnd(session, openEnd, {
    arrows: openEnd.end.arrows.slice(0, -1),
  });
}

/** Locks the open end and opens the next planned one. */
export function confirmEnd(session: Session): Session {
  const openEnd = getOpenEnd(session);
  if (!openEnd?.canConfirm) return session;
  return openNextEnd(updateOpenEnd(session, openEnd, { confirmed: true }));
}

export function setSighter(session: Session, isSighter: boolean): Session {
  const openEnd = getOpenEnd(session);
  if (!openEnd || openEnd.end.isSighter === isSighter) return session;
  if (isSighter && !hasEndCapacity(session)) return session;
  return updateOpenEnd(session, openEnd, { isSighter });
}

/**
 * Moves the open end of a course to a remaining target. Its arrows keep their
 * scores, which are valid because the faces of a course differ only in size.
 */
export function chooseTarget(session: Session, stageIndex: number): Session {
  const openEnd = getOpenEnd(session);
  const target = getRemainingStages(session).find(
    remaining => remaining.stageIndex === stageIndex,
  );
  if (!openEnd || !target || !isCourseSession(session)) return session;
  const arrows =
    target.stage.faceCode === openEnd.stage.faceCode
      ? openEnd.end.arrows
      : openEnd.end.arrows.map(arrow => ({ ...arrow, spot: null }));
  return updateOpenEnd(session, openEnd, { stageIndex, arrows });
}

/** Plans one more end at the last stage of a free practice. */
export function addEnd(session: Session): Session {
  if (!canAddEnd(session)) return session;
  const lastIndex = session.stages.length - 1;
  const stages = session.stages.map((stage, index) =>
    index === lastIndex
      ? { ...stage, plannedEnds: stage.plannedEnds + 1 }
      : stage,
  );
  return openNextEnd({ ...session, stages });
}

/** Names the round of a free practice; `roundCode` must be among `detectRounds(session)`. */
export function assignRound(session: Session, roundCode: string): Session {
  const isCandidate = detectRounds(session).some(
    round => round.code === roundCode,
  );
  return isCandidate ? { ...session, roundCode } : session;
}

/**
 * Locks a partly filled end with its arrows and removes an empty one. A free
 * practice that matches exactly one round takes its code; where several match,
 * the archer chooses one for `assignRound`.
 */
export function finishSession(session: Session, finishedAt: string): Session {
  if (session.finishedAt !== null) return session;
  const ends = session.ends
    .filter(end => end.arrows.length > 0)
    .map(end => (end.confirmed ? end : { ...end, confirmed: true }));
  const finished = { ...session, ends, finishedAt };
  const [round, ...otherRounds] = detectRounds(finished);
  return round && otherRounds.length === 0
    ? { ...finished, roundCode: round.code }
    : finished;
}
