import { sumBy } from './arithmetic';
import { faceByCode } from './faces';
import type { DistanceUnit, Session, Stage } from './session';

const METERS_PER_YARD = 0.9144;
const FEET_PER_YARD = 3;
/** Thirds of a yard are stored to three decimal places. */
const FEET_TOLERANCE = 0.002;

export interface DisplayDistances {
  /** Empty when unmarked; several, longest first, on a walk-up. */
  distances: number[];
  unit: DistanceUnit | 'ft';
}

export function getStage(
  { stages }: Pick<Session, 'stages'>,
  stageIndex: number,
): Stage {
  const stage = stages[stageIndex];
  if (!stage) {
    throw new RangeError(
      `stageIndex ${stageIndex} is out of range for ${stages.length} stages`,
    );
  }
  return stage;
}

export function countPlannedEnds(stages: readonly Stage[]): number {
  return sumBy(stages, stage => stage.plannedEnds);
}

export function countStageArrows(stage: Stage): number {
  return stage.plannedEnds * stage.arrowsPerEnd;
}

export function countPlannedArrows(stages: readonly Stage[]): number {
  return sumBy(stages, countStageArrows);
}

export function getPlannedMaxTotal(stages: readonly Stage[]): number {
  return sumBy(
    stages,
    stage => countStageArrows(stage) * faceByCode(stage.faceCode).maxValue,
  );
}

export function convertToMeters(distance: number, unit: DistanceUnit): number {
  return unit === 'yd' ? distance * METERS_PER_YARD : distance;
}

function isMarkedInFeet(yards: number): boolean {
  const feet = yards * FEET_PER_YARD;
  return (
    !Number.isInteger(yards) &&
    Math.abs(feet - Math.round(feet)) < FEET_TOLERANCE
  );
}

/** A stage's distances as its pegs show them: the shortest field targets are in feet. */
export function getDisplayDistances(
  stage: Pick<Stage, 'distance' | 'unit' | 'walkUpDistances'>,
): DisplayDistances {
  const { distance, unit, walkUpDistances } = stage;
  if (distance === null) return { distances: [], unit };
  const distances = Array.from(new Set(walkUpDistances ?? [distance]));
  if (unit === 'yd' && distances.some(isMarkedInFeet)) {
    return {
      distances: distances.map(yards => Math.round(yards * FEET_PER_YARD)),
      unit: 'ft',
    };
  }
  return { distances, unit };
}
