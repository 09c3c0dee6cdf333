import {
  computeGroupCenter,
  computeMeanRadius,
  getPositionedArrows,
  groupEndsByTarget,
  type TargetGroup,
} from './groups';
import { isCompleteRound } from './roundDetection';
import type { DistanceUnit, Point, Session } from './session';
import { getConfirmedEnds } from './sessionProgress';
import { countPlannedEnds } from './stages';
import { computeEndTotals, computeTotals, type SessionTotals } from './totals';

export interface TargetSummary extends Omit<TargetGroup, 'ends'> {
  arrowCount: number;
  total: number;
  positionedCount: number;
  /** Mean distance from the group's center in face units; multiply by `Face.radiusCm`. */
  meanRadius: number | null;
}

type CopiedField =
  | 'id'
  | 'origin'
  | 'bowType'
  | 'bowSetupId'
  | 'roundCode'
  | 'title'
  | 'shotDate'
  | 'startedAt'
  | 'finishedAt';

/** What lists, statistics and rankings need of a session, as plain JSON. */
export interface SessionSummary
  extends Pick<Session, CopiedField>, SessionTotals {
  guestName: string | null;
  /** These four describe the first stage, and are null without one. */
  faceCode: string | null;
  distance: number | null;
  unit: DistanceUnit | null;
  arrowsPerEnd: number | null;
  stageCount: number;
  confirmedEndCount: number;
  plannedEndCount: number;
  /** The card is complete and its stages are those of `roundCode`, whatever its origin. */
  isCompleteRound: boolean;
  groupCenter: Point | null;
  /** One for each face and distance. */
  targets: TargetSummary[];
}

function summarizeTargets(session: Session): TargetSummary[] {
  return groupEndsByTarget(session).map(({ ends, ...target }) => {
    const { arrowCount, total } = computeEndTotals(ends, session.stages);
    const positions = getPositionedArrows(ends);
    return {
      ...target,
      arrowCount,
      total,
      positionedCount: positions.length,
      meanRadius: computeMeanRadius(positions),
    };
  });
}

export function summarizeSession(session: Session): SessionSummary {
  const [firstStage] = session.stages;
  return {
    id: session.id,
    origin: session.origin,
    bowType: session.bowType,
    bowSetupId: session.bowSetupId,
    roundCode: session.roundCode,
    title: session.title,
    guestName: session.guest?.name ?? null,
    shotDate: session.shotDate,
    startedAt: session.startedAt,
    finishedAt: session.finishedAt,
    faceCode: firstStage?.faceCode ?? null,
    distance: firstStage?.distance ?? null,
    unit: firstStage?.unit ?? null,
    arrowsPerEnd: firstStage?.arrowsPerEnd ?? null,
    stageCount: session.stages.length,
    confirmedEndCount: getConfirmedEnds(session).length,
    plannedEndCount: countPlannedEnds(session.stages),
    isCompleteRound: isCompleteRound(session),
    groupCenter: computeGroupCenter(getPositionedArrows(session.ends)),
    targets: summarizeTargets(session),
    ...computeTotals(session),
  };
}
