// The file gives each arrow's points but not the scoring style, so the style is inferred from the points.
import type { Face } from '../../archery/face';
import { FACES } from '../../archery/faces';
import { createUnpositionedArrow, findScoreKey } from '../../archery/scoring';
import type { Arrow } from '../../archery/session';
import { identifyTarget, type TargetModel } from './myTargetsFaces';
import type { FileArrow, FileStage } from './scoreFile';

/** With fewer hits than these, ten-zone scoring can look like another style by chance. */
const MIN_FIVE_POINT_HITS = 6;
const MIN_FIVE_ZONE_HITS = 10;

export interface ScoredStage extends FileStage {
  target: TargetModel;
  xValue: number;
  /** Of every arrow, in order. */
  values: number[];
  /** The target's faces that have all of `values`, the likeliest first. */
  faces: Face[];
}

/** A ten-zone face can also be scored from 5 to 1, with an X worth 5. */
function inferXValue(arrows: FileArrow[]): number {
  const hits = arrows.filter(arrow => arrow.points !== 0);
  const isScoredFromFive =
    hits.length >= MIN_FIVE_POINT_HITS &&
    hits.some(({ points }) => points !== 'X') &&
    hits.every(({ points }) => points === 'X' || points <= 5);
  return isScoredFromFive ? 5 : 10;
}

/** The faces among `faces` that have a zone for each of `values`. */
export function filterFacesByValues(
  values: number[],
  faces: readonly Face[] = FACES,
): Face[] {
  const distinctValues = [...new Set(values)];
  return faces.filter(face =>
    distinctValues.every(value => findScoreKey(face, { value, isX: false })),
  );
}

export function scoreStage(stage: FileStage): ScoredStage {
  const arrows = stage.ends.flat();
  const target = identifyTarget(stage.targetName);
  const xValue = target.xValue ?? inferXValue(arrows);
  const values = arrows.map(({ points }) => (points === 'X' ? xValue : points));
  const hasX = arrows.some(arrow => arrow.points === 'X');
  const hitCount = values.filter(value => value > 0).length;

  // Without an 11 among the points, nothing suggests a face that scores 11.
  const faces = filterFacesByValues(values, target.faces).filter(
    (face, index) =>
      index === 0 || face.maxValue <= 10 || values.includes(face.maxValue),
  );
  const facesWithX = hasX
    ? faces.filter(face => face.xRingRadius !== null)
    : [];
  const fiveZoneFaces =
    hitCount >= MIN_FIVE_ZONE_HITS
      ? faces.filter(face => face.description.family === 'fiveZone')
      : [];
  return {
    ...stage,
    target,
    xValue,
    values,
    faces:
      facesWithX.length > 0
        ? facesWithX
        : [...new Set([...fiveZoneFaces, ...faces])],
  };
}

/** The factor from the file's coordinates to those of `face`. */
function getPositionScale({ drawnFraction }: TargetModel, face: Face): number {
  if (drawnFraction === null || face.nominalCm === null) return 1;
  return (drawnFraction * face.nominalCm) / 2 / face.radiusCm;
}

/** The arrows of each end on `face`. Values come from the file, never from positions. */
export function convertEnds(
  { ends, target, xValue }: ScoredStage,
  face: Face,
): Arrow[][] {
  const scale = getPositionScale(target, face);
  const xScore = {
    value: xValue,
    isX: findScoreKey(face, { value: xValue, isX: true }) !== null,
  };
  const spotCount = face.spots.length;

  function convertArrow({ points, position }: FileArrow, index: number): Arrow {
    const { value, isX } =
      points === 'X' ? xScore : { value: points, isX: false };
    // The two apps draw animals differently, so those positions do not carry over.
    if (!position || face.outline !== 'circle') {
      return createUnpositionedArrow({ value, isX }, 'keypad');
    }
    return {
      value,
      isX,
      x: position.x * scale,
      // Subtraction, because negation would turn 0 into -0.
      y: 0 - position.y * scale,
      spot: spotCount > 1 ? index % spotCount : null,
      source: 'tap',
    };
  }

  return ends.map(arrows => arrows.map(convertArrow));
}
