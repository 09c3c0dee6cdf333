import type { Face } from '../archery/face';
import { getDistance, ORIGIN } from '../archery/geometry';
import type { Point } from '../archery/session';
import type { ModelRunner, PixelSource, Size } from '../services/scan';
import { getLongerSide, type ScaledPhoto } from './bitmap';
import { readScaledPhoto } from './detectorView';
import { getFacePattern, type FacePattern } from './facePattern';
import { fitSpot } from './fitSpot';
import {
  composeHomographies,
  createTranslation,
  getScale,
  transformPoint,
} from './homography';
import { locateSpots, type SpotCandidate } from './locateSpots';
import { createFlatFit, type SpotFit } from './spotFit';
import { matchLayout } from './spotLayout';

export interface FoundFace {
  /** One fit for each spot in view. */
  fits: SpotFit[];
  scaledPhoto: ScaledPhoto;
}

/** Tried in order: most photos, then extreme close-ups, then distant faces. */
const THUMBNAIL_SIDES = [256, 128, 640];
const MAX_ANCHOR_ATTEMPTS = 3;

function getCenter({ width, height }: Size): Point {
  return { x: width / 2, y: height / 2 };
}

/** Of several faces on a butt, the archer's own is large and near the middle of the photo. */
function getProminence(
  { toPhoto, confidence }: SpotCandidate,
  photo: Size,
): number {
  const offset =
    getDistance(transformPoint(toPhoto, ORIGIN), getCenter(photo)) /
    getLongerSide(photo);
  return Math.min(0.5, confidence) * getScale(toPhoto) * Math.exp(-4 * offset);
}

function fitSheet(
  photo: ScaledPhoto,
  face: Face,
  pattern: FacePattern,
  anchor: SpotFit,
  candidates: SpotCandidate[],
): SpotFit[] {
  const { anchorIndex, centerIndices, expectedCenters } = matchLayout(
    face,
    candidates.map(({ toPhoto }) =>
      transformPoint(anchor.toFace, transformPoint(toPhoto, ORIGIN)),
    ),
    transformPoint(anchor.toFace, getCenter(photo)),
  );
  return expectedCenters.flatMap((center, spotIndex) => {
    if (spotIndex === anchorIndex) return { ...anchor, spotIndex };
    // A spot that the locator missed, perhaps behind vanes, may still be where the layout puts it.
    const toPhoto =
      candidates[centerIndices[spotIndex] ?? -1]?.toPhoto ??
      composeHomographies(anchor.toPhoto, createTranslation(center));
    return fitSpot(photo, pattern, createFlatFit(spotIndex, toPhoto)) ?? [];
  });
}

/** Returns null when `photo` shows no such face, or `face` has no rings to find. */
export async function findFace(
  photo: PixelSource,
  face: Face,
  runModel: ModelRunner,
): Promise<FoundFace | null> {
  const pattern = getFacePattern(face);
  if (!pattern) return null;
  for (const thumbnailSide of THUMBNAIL_SIDES) {
    const candidates = await locateSpots(
      photo,
      pattern,
      thumbnailSide,
      runModel,
    );
    candidates.sort(
      (first, second) =>
        getProminence(second, photo) - getProminence(first, photo),
    );
    for (const { toPhoto } of candidates.slice(0, MAX_ANCHOR_ATTEMPTS)) {
      const scaledPhoto = await readScaledPhoto(photo, face, toPhoto);
      const anchor = fitSpot(scaledPhoto, pattern, createFlatFit(0, toPhoto));
      if (anchor) {
        return {
          scaledPhoto,
          fits: fitSheet(scaledPhoto, face, pattern, anchor, candidates),
        };
      }
    }
  }
  return null;
}
