import { sumBy } from './arithmetic';
import { faceByCode } from './faces';
import { compareScores, MISS } from './scoring';
import type { ArrowScore, End, Stage } from './session';

export interface EffectiveScore extends ArrowScore {
  /** Index in `End.arrows`. */
  arrowIndex: number;
  /** The arrow scores a miss because a lower one shares its spot. */
  isForfeited: boolean;
}

export interface EndScore {
  /** In entry order. */
  scores: EffectiveScore[];
  /** Highest first, as a score sheet lists them. */
  sortedScores: EffectiveScore[];
  subtotal: number;
}

type ScorableEnd = Pick<End, 'arrows' | 'isSighter'>;

function findForfeitedIndexes(end: ScorableEnd, stage: Stage): number[] {
  const face = faceByCode(stage.faceCode);
  if (!face.isOneArrowPerSpot || end.isSighter) return [];
  // An end of six on a three-spot face has two arrows for each spot.
  const spotCapacity = Math.ceil(stage.arrowsPerEnd / face.spots.length);
  // A miss stores its nearest spot but is not in it.
  const hits = end.arrows
    .map((arrow, arrowIndex) => ({ ...arrow, arrowIndex }))
    .filter(arrow => arrow.value > 0);
  return face.spots.flatMap((_, spot) =>
    hits
      .filter(hit => hit.spot === spot)
      .sort(compareScores)
      .slice(0, -spotCapacity)
      .map(hit => hit.arrowIndex),
  );
}

/** What the arrows of `end` count for, in entry order. Every total is built on this. */
export function getEffectiveScores(
  end: ScorableEnd,
  stage: Stage,
): EffectiveScore[] {
  const forfeitedIndexes = findForfeitedIndexes(end, stage);
  return end.arrows.map((arrow, arrowIndex) => {
    const isForfeited = forfeitedIndexes.includes(arrowIndex);
    const { value, isX } = isForfeited ? MISS : arrow;
    return { value, isX, arrowIndex, isForfeited };
  });
}

export function scoreEnd(end: ScorableEnd, stage: Stage): EndScore {
  const scores = getEffectiveScores(end, stage);
  return {
    scores,
    sortedScores: [...scores].sort(compareScores),
    subtotal: sumBy(scores, score => score.value),
  };
}
