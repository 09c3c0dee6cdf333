import type { Face } from '../archery/face';
import type { ModelRunner, PixelSource } from '../services/scan';
import { readScaledPhoto } from './detectorView';
import { detectTips, type Tip } from './detectTips';
import { getFacePattern } from './facePattern';
import { findFace, type FoundFace } from './findFace';
import { fitSpot } from './fitSpot';
import { readMark, type MarkReading } from './marks';
import { selectArrows } from './selectArrows';
import type { SpotFit } from './spotFit';

export interface ScanRequest {
  face: Face;
  shaftMm: number;
  /** The number of arrows that the end expects, when it is known. */
  expectedCount?: number;
}

export type ScannedArrow = Tip & MarkReading;

export interface ScanResult {
  /** One fit for each spot in view; empty when no face was found. */
  fits: SpotFit[];
  /** Scoring arrows, most confident first. */
  arrows: ScannedArrow[];
}

async function readArrows(
  { fits, scaledPhoto }: FoundFace,
  { face, shaftMm, expectedCount }: ScanRequest,
  runModel: ModelRunner,
): Promise<ScanResult> {
  const candidates: ScannedArrow[] = [];
  for (const fit of fits) {
    for (const tip of await detectTips(scaledPhoto, face, fit, runModel)) {
      const reading = readMark(face, fits, tip.pixel, shaftMm);
      // The views of neighboring spots overlap, so each keeps only its own tips.
      const isOnThisSpot = (reading.spot ?? 0) === fit.spotIndex;
      if (isOnThisSpot && reading.value > 0)
        candidates.push({ ...tip, ...reading });
    }
  }
  return { fits, arrows: selectArrows(candidates, expectedCount) };
}

/** Finds the face in `photo` and reads its arrows. */
export async function scanPhoto(
  photo: PixelSource,
  request: ScanRequest,
  runModel: ModelRunner,
): Promise<ScanResult> {
  const foundFace = await findFace(photo, request.face, runModel);
  return foundFace
    ? readArrows(foundFace, request, runModel)
    : { fits: [], arrows: [] };
}

/** Reads the arrows inside the archer's outline, which snaps to the printed rings where it can. */
export async function scanOutline(
  photo: PixelSource,
  outline: SpotFit[],
  request: ScanRequest,
  runModel: ModelRunner,
): Promise<ScanResult> {
  const [firstSpot] = outline;
  if (!firstSpot) throw new RangeError('outline must have at least one spot');
  const scaledPhoto = await readScaledPhoto(
    photo,
    request.face,
    firstSpot.toPhoto,
  );
  const pattern = getFacePattern(request.face);
  const fits = outline.map(
    fit => (pattern && fitSpot(scaledPhoto, pattern, fit)) ?? fit,
  );
  return readArrows({ fits, scaledPhoto }, request, runModel);
}
