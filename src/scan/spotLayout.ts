// Decides which spot of a multi-spot sheet each located spot is.
import type { Face } from '../archery/face';
import { getDistance, ORIGIN } from '../archery/geometry';
import type { Point } from '../archery/session';
import { createRotation, transformPoint } from './homography';

export interface LayoutMatch {
  /** The spot index of the anchor, the spot that all positions are measured from. */
  anchorIndex: number;
  /** For each spot, its index in `centers`; -1 for the anchor and for a spot that is not in view. */
  centerIndices: number[];
  /** For each spot, where the layout puts it. */
  expectedCenters: Point[];
}

/** A spot may be this share of its distance from the anchor away from its printed position. */
const POSITION_TOLERANCE = 0.3;
/** In degrees; a phone is seldom level, and may be on its side. */
const ROLL_ANGLES = [0, 22, -22, 45, -45, 67, -67, 90];

/** A column of three is also printed as a triangle with the same spacing. */
function listLayouts({ spots }: Face): Point[][] {
  const [first, second] = spots;
  if (spots.length !== 3 || !first || first.x !== second?.x) return [spots];
  const side = getDistance(first, second);
  const apex = { x: side / 2, y: (side * Math.sqrt(3)) / 2 };
  return [spots, [ORIGIN, apex, { x: side, y: 0 }]];
}

function findCenterIndex(centers: Point[], expected: Point): number {
  const tolerance = POSITION_TOLERANCE * getDistance(ORIGIN, expected);
  return centers.findIndex(center => getDistance(center, expected) < tolerance);
}

/**
 * Finds the placement of the sheet that explains the most `centers`. Of equally
 * good ones it takes the most level, then the one nearest to `photoCenter`.
 * All points are in the anchor's face units.
 */
export function matchLayout(
  face: Face,
  centers: Point[],
  photoCenter: Point,
): LayoutMatch {
  const placements = listLayouts(face).flatMap(layout =>
    layout.flatMap((anchor, anchorIndex) =>
      ROLL_ANGLES.map(angle => {
        const rotation = createRotation((angle * Math.PI) / 180);
        const expectedCenters = layout.map(({ x, y }) =>
          transformPoint(rotation, { x: x - anchor.x, y: y - anchor.y }),
        );
        const centerIndices = expectedCenters.map(expected =>
          findCenterIndex(centers, expected),
        );
        return {
          anchorIndex,
          centerIndices,
          expectedCenters,
          matchCount: centerIndices.filter(index => index >= 0).length,
          roll: Math.abs(angle),
          distance: Math.hypot(
            ...expectedCenters.map(center => getDistance(center, photoCenter)),
          ),
          isAlternative: layout !== face.spots,
        };
      }),
    ),
  );
  return placements.reduce((best, next) => {
    const advantage =
      next.matchCount - best.matchCount ||
      best.roll - next.roll ||
      Number(best.isAlternative) - Number(next.isAlternative) ||
      best.distance - next.distance;
    return advantage > 0 ? next : best;
  });
}
