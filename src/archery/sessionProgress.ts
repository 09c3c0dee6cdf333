import type { Face } from './face';
import { faceByCode } from './faces';
import { roundByCode } from './rounds';
import { MAX_END_COUNT, type End, type Session, type Stage } from './session';
import { countPlannedEnds, getStage } from './stages';

export interface OpenEnd {
  end: End;
  /** Index in `Session.ends`. */
  endIndex: number;
  /** From 1, among scoring ends. A sighter end has the number of the scoring end after it. */
  endNumber: number;
  stage: Stage;
  face: Face;
  remainingArrowCount: number;
  /** A scoring end must be full; sighters need one arrow. */
  canConfirm: boolean;
}

export interface RemainingStage {
  stageIndex: number;
  stage: Stage;
  remainingEndCount: number;
}

/** The end that accepts arrows; null when the card is full or the session is finished. */
export function getOpenEnd(session: Session): OpenEnd | null {
  const endIndex = session.ends.length - 1;
  const end = session.ends[endIndex];
  if (!end || end.confirmed || session.finishedAt !== null) return null;
  const stage = getStage(session, end.stageIndex);
  const remainingArrowCount = stage.arrowsPerEnd - end.arrows.length;
  return {
    end,
    endIndex,
    endNumber: getConfirmedEnds(session).length + 1,
    stage,
    face: faceByCode(stage.faceCode),
    remainingArrowCount,
    canConfirm: end.isSighter
      ? end.arrows.length > 0
      : remainingArrowCount === 0,
  };
}

/** Confirmed scoring ends; sighters are excluded. */
export function getConfirmedEnds(session: Session): End[] {
  return session.ends.filter(end => end.confirmed && !end.isSighter);
}

/** Stages with ends still to confirm. On a course, these are the targets to choose from. */
export function getRemainingStages(session: Session): RemainingStage[] {
  const confirmedEnds = getConfirmedEnds(session);
  return session.stages
    .map((stage, stageIndex) => {
      const stageEnds = confirmedEnds.filter(
        end => end.stageIndex === stageIndex,
      );
      return {
        stageIndex,
        stage,
        remainingEndCount: stage.plannedEnds - stageEnds.length,
      };
    })
    .filter(({ remainingEndCount }) => remainingEndCount > 0);
}

/** Whether every planned end is full and confirmed. A declared score is complete. */
export function isCardComplete(session: Session): boolean {
  if (session.declaredScore) return true;
  return (
    getRemainingStages(session).length === 0 &&
    getConfirmedEnds(session).every(
      end =>
        end.arrows.length === getStage(session, end.stageIndex).arrowsPerEnd,
    )
  );
}

export function isCourseSession({
  roundCode,
}: Pick<Session, 'roundCode'>): boolean {
  return roundCode !== null && roundByCode(roundCode).isCourse;
}

/** Whether one more end, planned or sighter, stays within `MAX_END_COUNT`. */
export function hasEndCapacity(session: Session): boolean {
  const sighterCount = session.ends.filter(end => end.isSighter).length;
  return countPlannedEnds(session.stages) + sighterCount < MAX_END_COUNT;
}

export function canAddEnd(session: Session): boolean {
  return (
    session.roundCode === null &&
    session.finishedAt === null &&
    session.declaredScore === null &&
    hasEndCapacity(session)
  );
}
