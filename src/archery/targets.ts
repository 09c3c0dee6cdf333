import type { Face } from './face';
import type { Stage } from './session';

/** One face at one distance. */
export type Target = Pick<Stage, 'faceCode' | 'distance' | 'unit'>;

/** A walk-up has no single distance. */
export function getStageTarget({
  faceCode,
  distance,
  unit,
  walkUpDistances,
}: Stage): Target {
  return { faceCode, distance: walkUpDistances ? null : distance, unit };
}

export function isSameTarget(first: Target, second: Target): boolean {
  return (
    first.faceCode === second.faceCode &&
    first.distance === second.distance &&
    first.unit === second.unit
  );
}

/** False for a 3D animal, whose diagram stands for targets of any size. */
export function hasTrueScale(face: Face): boolean {
  return face.outline !== 'animal';
}
