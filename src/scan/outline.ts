// The outline that the archer drags onto a face: four handles in photo pixels.
import type { Face } from '../archery/face';
import { getEdges } from '../archery/geometry';
import type { Point } from '../archery/session';
import { convertToSheetPoint, getSheetBounds } from '../archery/spots';
import type { Size } from '../services/scan';
import {
  composeHomographies,
  createScaling,
  createTranslation,
  solveHomography,
  transformPoint,
} from './homography';
import { createFlatFit, type SpotFit } from './spotFit';

/** The share of the photo that a new outline spans. */
const INITIAL_COVERAGE = 0.7;
/** In square pixels: twice the least area of the triangle between any three handles. */
const MIN_CORNER_AREA = 100;

/** The sheet points that the handles stand for: top, right, bottom and left. */
function listAnchors(face: Face): Point[] {
  const { minX, maxX, minY, maxY } = getSheetBounds(face);
  const x = (minX + maxX) / 2;
  const y = (minY + maxY) / 2;
  return [
    { x, y: maxY },
    { x: maxX, y },
    { x, y: minY },
    { x: minX, y },
  ];
}

/** Handles around the middle of `photo`. */
export function createCenteredHandles(face: Face, photo: Size): Point[] {
  const { minX, maxX, minY, maxY } = getSheetBounds(face);
  const scale =
    INITIAL_COVERAGE *
    Math.min(photo.width / (maxX - minX), photo.height / (maxY - minY));
  const translation = createTranslation({
    x: (photo.width - scale * (minX + maxX)) / 2,
    y: (photo.height + scale * (minY + maxY)) / 2,
  });
  const toPhoto = composeHomographies(
    translation,
    createScaling(scale, -scale),
  );
  return listAnchors(face).map(anchor => transformPoint(toPhoto, anchor));
}

/** The handles that reproduce `fit`. */
export function createFittedHandles(face: Face, fit: SpotFit): Point[] {
  const center = convertToSheetPoint(face, { x: 0, y: 0, spot: fit.spotIndex });
  return listAnchors(face).map(({ x, y }) =>
    transformPoint(fit.toPhoto, { x: x - center.x, y: y - center.y }),
  );
}

function isConvexClockwise(handles: Point[]): boolean {
  const sides = getEdges(handles).map(([from, to]) => ({
    x: to.x - from.x,
    y: to.y - from.y,
  }));
  return getEdges(sides).every(
    ([first, second]) =>
      first.x * second.y - first.y * second.x >= MIN_CORNER_AREA,
  );
}

/** One fit for each spot, or none when no view of a flat sheet puts the handles there. */
export function convertHandlesToFits(face: Face, handles: Point[]): SpotFit[] {
  if (!isConvexClockwise(handles)) return [];
  const sheetToPhoto = solveHomography(
    listAnchors(face).map((anchor, index) => [
      anchor,
      handles[index] ?? anchor,
    ]),
  );
  const { minX, maxX, minY, maxY } = getSheetBounds(face);
  const corners = [
    { x: minX, y: maxY },
    { x: maxX, y: maxY },
    { x: maxX, y: minY },
    { x: minX, y: minY },
  ];
  if (
    !isConvexClockwise(
      corners.map(corner => transformPoint(sheetToPhoto, corner)),
    )
  )
    return [];
  return face.spots.map((center, spotIndex) =>
    createFlatFit(
      spotIndex,
      composeHomographies(sheetToPhoto, createTranslation(center)),
    ),
  );
}
