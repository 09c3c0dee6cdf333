import { getEffectiveScores } from '../endScore';
import type { Face } from '../face';
import { faceByCode } from '../faces';
import { fitGroup, type GroupFit } from '../groupModel';
import { getPositionedArrows, type TargetGroup } from '../groups';
import type { End, Point, Session } from '../session';
import { splitAtSightMoves } from '../sightAdvice';
import { getStage } from '../stages';
import type { Target } from '../targets';

export interface SampleScore {
  /** From 0, among the ends shot at this target. */
  endIndex: number;
  value: number;
}

export interface SamplePosition {
  endIndex: number;
  /** From the center of the arrows shot with the same sight setting. */
  deviation: Point;
  /** `deviation`, winsorized. */
  residual: Point;
}

/** The scoring arrows shot at one face and distance. */
export interface TargetSample {
  target: Target;
  face: Face;
  shaftMm: number | null;
  endCount: number;
  scores: SampleScore[];
  /** Parallel to `scores` when `isFullyPositioned`. */
  positions: SamplePosition[];
  isFullyPositioned: boolean;
  /** The group since the sight was last moved; null without a positioned arrow. */
  currentFit: GroupFit | null;
  /** This target's share of each test's significance level. */
  significanceShare: number;
}

/** Of a whole session. It bounds the cost of the randomization tests. */
const MAX_TESTED_ARROW_COUNT = 360;

/** All of `arrows`, or an evenly spaced selection where they exceed the sample's share of the limit. */
export function selectTestedArrows<Item>(
  { significanceShare }: TargetSample,
  arrows: Item[],
): Item[] {
  const stride = Math.ceil(
    arrows.length / (MAX_TESTED_ARROW_COUNT * significanceShare),
  );
  return arrows.filter((_, index) => index % stride === 0);
}

function listPositions(
  ends: End[],
  firstEndIndex: number,
  { center, residuals }: GroupFit,
): SamplePosition[] {
  return ends
    .flatMap((end, index) =>
      getPositionedArrows([end]).map(({ x, y }) => ({
        endIndex: firstEndIndex + index,
        deviation: { x: x - center.x, y: y - center.y },
      })),
    )
    .map((position, index) => ({
      ...position,
      residual: residuals[index] ?? position.deviation,
    }));
}

export function createTargetSample(
  session: Session,
  { ends, ...target }: TargetGroup,
  significanceShare: number,
): TargetSample {
  const scores = ends.flatMap((end, endIndex) =>
    getEffectiveScores(end, getStage(session, end.stageIndex)).map(
      ({ value }) => ({ endIndex, value }),
    ),
  );
  const positions: SamplePosition[] = [];
  let currentFit: GroupFit | null = null;
  let firstEndIndex = 0;
  for (const run of splitAtSightMoves(ends)) {
    const arrows = getPositionedArrows(run);
    currentFit = arrows.length > 0 ? fitGroup(arrows) : null;
    if (currentFit) {
      positions.push(...listPositions(run, firstEndIndex, currentFit));
    }
    firstEndIndex += run.length;
  }
  return {
    target,
    face: faceByCode(target.faceCode),
    shaftMm: session.shaftMm,
    endCount: ends.length,
    scores,
    positions,
    isFullyPositioned: positions.length === scores.length,
    currentFit,
    significanceShare,
  };
}
