import type { RoundStage } from '../round';
import type { DistanceUnit } from '../session';

/** One distance, or a distance for each arrow of a walk-up. */
type Target = number | number[];

/** The targets of one unit of a course, keyed by face size in centimeters. */
export type CourseUnit = Record<number, Target[]>;

/** One single-end stage for each target. The face code is `facePrefix` plus the size. */
export function createCourseStages(
  facePrefix: string,
  unit: DistanceUnit,
  arrowsPerEnd: number,
  courseUnit: CourseUnit,
): RoundStage[] {
  return Object.entries(courseUnit).flatMap(([sizeCm, targets]) =>
    targets.map(target => ({
      faceCode: facePrefix + sizeCm,
      unit,
      arrowsPerEnd,
      plannedEnds: 1,
      ...(Array.isArray(target)
        ? { distance: Math.max(...target), walkUpDistances: target }
        : { distance: target }),
    })),
  );
}

export function doubleCourse(stages: RoundStage[]): RoundStage[] {
  return stages.map(stage => ({
    ...stage,
    plannedEnds: stage.plannedEnds * 2,
  }));
}
