// Sheet coordinates are face units, y up, with the origin that `Face.spots` uses.
import type { Face } from './face';
import { getBounds, getDistance, type Bounds } from './geometry';
import type { Point } from './session';

/** A position as an arrow stores it; `spot` is null on a single-spot face. */
export interface SpotPosition extends Point {
  spot: number | null;
}

function getSpotCenter(face: Face, spot: number): Point {
  const center = face.spots[spot];
  if (!center) throw new RangeError(`Face "${face.code}" has no spot ${spot}`);
  return center;
}

/** The extent of all spots in sheet coordinates, with no margin. */
export function getSheetBounds({ spots, spotBounds }: Face): Bounds {
  const centerBounds = getBounds(spots);
  return {
    minX: centerBounds.minX + spotBounds.minX,
    maxX: centerBounds.maxX + spotBounds.maxX,
    minY: centerBounds.minY + spotBounds.minY,
    maxY: centerBounds.maxY + spotBounds.maxY,
  };
}

/** Measures `sheetPoint` from the nearest spot's center. */
export function convertToSpotPosition(
  face: Face,
  sheetPoint: Point,
): SpotPosition {
  const distances = face.spots.map(center => getDistance(center, sheetPoint));
  const nearestSpot = distances.indexOf(Math.min(...distances));
  const center = getSpotCenter(face, nearestSpot);
  return {
    spot: face.spots.length > 1 ? nearestSpot : null,
    x: sheetPoint.x - center.x,
    y: sheetPoint.y - center.y,
  };
}

export function convertToSheetPoint(face: Face, position: SpotPosition): Point {
  const center = getSpotCenter(face, position.spot ?? 0);
  return { x: center.x + position.x, y: center.y + position.y };
}
