import { sumBy } from './arithmetic';
import { getDistance } from './geometry';
import type { Arrow, End, Point, Session, Stage } from './session';
import { getStage } from './stages';
import { getStageTarget } from './targets';

export const MIN_GROUP_ARROW_COUNT = 3;

export type PositionedArrow = Arrow & Point;

/** The scoring ends shot at one face and distance. A walk-up has no single distance, so null. */
export interface TargetGroup extends Pick<
  Stage,
  'faceCode' | 'distance' | 'unit'
> {
  ends: End[];
}

export function hasPosition(arrow: Arrow): arrow is PositionedArrow {
  return arrow.x !== null && arrow.y !== null;
}

/** Sighters are excluded. */
export function getPositionedArrows(ends: readonly End[]): PositionedArrow[] {
  return ends
    .filter(end => !end.isSighter)
    .flatMap(end => end.arrows.filter(hasPosition));
}

/** Null for fewer than `MIN_GROUP_ARROW_COUNT` points. */
export function computeGroupCenter(points: readonly Point[]): Point | null {
  if (points.length < MIN_GROUP_ARROW_COUNT) return null;
  return {
    x: sumBy(points, point => point.x) / points.length,
    y: sumBy(points, point => point.y) / points.length,
  };
}

/** Mean distance from the group's own center; null where that center is. */
export function computeMeanRadius(points: readonly Point[]): number | null {
  const center = computeGroupCenter(points);
  if (!center) return null;
  return sumBy(points, point => getDistance(center, point)) / points.length;
}

/** Groups in the order first shot. Sighters and empty ends are excluded. */
export function groupEndsByTarget(session: Session): TargetGroup[] {
  const groups = new Map<string, TargetGroup>();
  for (const end of session.ends) {
    if (end.isSighter || end.arrows.length === 0) continue;
    const { faceCode, distance, unit } = getStageTarget(
      getStage(session, end.stageIndex),
    );
    const key = `${faceCode} ${distance} ${unit}`;
    const group = groups.get(key) ?? { faceCode, distance, unit, ends: [] };
    group.ends.push(end);
    groups.set(key, group);
  }
  return Array.from(groups.values());
}
