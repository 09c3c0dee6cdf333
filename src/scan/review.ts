import { getEffectiveScores } from '../archery/endScore';
import type { ScoreKey } from '../archery/face';
import { getScoreKey } from '../archery/scoring';
import type { Arrow } from '../archery/session';
import type { OpenEnd } from '../archery/sessionProgress';
import type { Tip } from './detectTips';
import { readMark } from './marks';
import { isDoubtful } from './selectArrows';
import type { SpotFit } from './spotFit';

export type MarkFlag = 'doubtful' | 'lineCall' | 'forfeited';

export interface ReviewMark extends Tip {
  /** What confirming stores. */
  arrow: Arrow;
  /** What the arrow will count for in the end. */
  scoreKey: ScoreKey;
  flag: MarkFlag | null;
}

function getFlag(
  confidence: number,
  isForfeited: boolean,
  isLineCall: boolean,
): MarkFlag | null {
  if (isDoubtful(confidence)) return 'doubtful';
  if (isForfeited) return 'forfeited';
  return isLineCall ? 'lineCall' : null;
}

/** Scores `tips` as if they were added to `openEnd`, and flags those that need a second look. */
export function createReviewMarks(
  tips: Tip[],
  fits: SpotFit[],
  { face, end, stage }: OpenEnd,
  shaftMm: number,
): ReviewMark[] {
  const marks = tips.map(({ pixel, confidence }) => {
    const { isLineCall, ...reading } = readMark(face, fits, pixel, shaftMm);
    const arrow: Arrow = { ...reading, source: 'scan' };
    return { pixel, confidence, arrow, isLineCall };
  });
  const arrows = [...end.arrows, ...marks.map(mark => mark.arrow)];
  const scores = getEffectiveScores({ ...end, arrows }, stage).slice(
    end.arrows.length,
  );
  return marks.map(({ isLineCall, ...mark }, index) => {
    const score = scores[index] ?? { ...mark.arrow, isForfeited: false };
    return {
      ...mark,
      scoreKey: getScoreKey(face, score),
      flag: getFlag(mark.confidence, score.isForfeited, isLineCall),
    };
  });
}
