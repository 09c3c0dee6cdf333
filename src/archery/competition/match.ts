import { sumBy } from '../arithmetic';
import type { ArrowScore, BowType, Stage } from '../session';
import { getStage } from '../stages';
import { getRoundForBow } from './entry';

const REGULAR_END_COUNT = 5;
const ARROWS_PER_REGULAR_END = 3;
const WINNING_SET_POINTS = 6;

export const SIDES = [0, 1] as const;
export type Side = (typeof SIDES)[number];
export type Pair<Value> = [Value, Value];

export type MatchFormat = 'sets' | 'total';

/** A referee's measurement of a shoot-off with equal scores. */
export interface CenterCall {
  endIndex: number;
  /** Null if the arrows cannot be separated. */
  nearestSide: Side | null;
}

export interface MatchRecord {
  /** Each side's ends, with arrows in shooting order. An end after the fifth is a shoot-off. */
  ends: Pair<ArrowScore[][]>;
  calls: CenterCall[];
}

export type MatchProgress =
  | { state: 'shooting' | 'measuring'; endIndex: number }
  | { state: 'decided'; endIndex: number; winnerSide: Side };

/** `endIndex` is the end that is being shot or measured, or the one that decided the match. */
export type MatchResult = MatchProgress & {
  /** Set points, or totals without shoot-offs. */
  points: Pair<number>;
};

export const EMPTY_MATCH_RECORD: MatchRecord = { ends: [[], []], calls: [] };

export function getOpposingSide(side: Side): Side {
  return side === 0 ? 1 : 0;
}

export function getMatchFormat(bowType: BowType): MatchFormat {
  return bowType === 'compound' ? 'total' : 'sets';
}

export function isShootOff(endIndex: number): boolean {
  return endIndex >= REGULAR_END_COUNT;
}

/** One end of a match, on the face and at the distance that the round starts with. */
export function getMatchStage(
  roundCode: string,
  bowType: BowType,
  endIndex: number,
): Stage {
  const { faceCode, distance, unit } = getStage(
    getRoundForBow(roundCode, bowType),
    0,
  );
  return {
    faceCode,
    distance,
    unit,
    arrowsPerEnd: isShootOff(endIndex) ? 1 : ARROWS_PER_REGULAR_END,
    plannedEnds: 1,
  };
}

export function sumScores(scores: readonly ArrowScore[]): number {
  return sumBy(scores, score => score.value);
}

/** Adds or replaces one side's end. */
export function setMatchEnd<Match extends MatchRecord>(
  match: Match,
  side: Side,
  endIndex: number,
  scores: ArrowScore[],
): Match {
  const ends: MatchRecord['ends'] = [[...match.ends[0]], [...match.ends[1]]];
  ends[side][endIndex] = scores;
  return { ...match, ends };
}

/** Null until both sides have scored the end. */
function getEndSubtotals(
  { ends }: MatchRecord,
  endIndex: number,
): Pair<number> | null {
  const [first, second] = ends.map(sideEnds => sideEnds[endIndex]);
  return first && second ? [sumScores(first), sumScores(second)] : null;
}

function findLeadingSide([first, second]: Pair<number>): Side | null {
  if (first === second) return null;
  return first > second ? 0 : 1;
}

function computeSetPoints(subtotals: Pair<number>): Pair<number> {
  const leadingSide = findLeadingSide(subtotals);
  if (leadingSide === null) return [1, 1];
  return leadingSide === 0 ? [2, 0] : [0, 2];
}

/** The higher score wins, then the arrow nearest the center. Two misses or inseparable arrows are shot again. */
function evaluateShootOff(
  record: MatchRecord,
  endIndex: number,
): MatchProgress {
  const subtotals = getEndSubtotals(record, endIndex);
  if (!subtotals) return { state: 'shooting', endIndex };
  let winnerSide = findLeadingSide(subtotals);
  if (winnerSide === null && subtotals[0] > 0) {
    const call = record.calls.find(
      candidate => candidate.endIndex === endIndex,
    );
    if (!call) return { state: 'measuring', endIndex };
    winnerSide = call.nearestSide;
  }
  return winnerSide === null
    ? evaluateShootOff(record, endIndex + 1)
    : { state: 'decided', endIndex, winnerSide };
}

export function evaluateMatch(
  record: MatchRecord,
  format: MatchFormat,
): MatchResult {
  const points: Pair<number> = [0, 0];
  for (let endIndex = 0; endIndex < REGULAR_END_COUNT; endIndex++) {
    const subtotals = getEndSubtotals(record, endIndex);
    if (!subtotals) return { state: 'shooting', endIndex, points };
    const endPoints =
      format === 'sets' ? computeSetPoints(subtotals) : subtotals;
    points[0] += endPoints[0];
    points[1] += endPoints[1];
    const leadingSide = findLeadingSide(points);
    const isOver =
      format === 'sets'
        ? Math.max(...points) >= WINNING_SET_POINTS
        : endIndex === REGULAR_END_COUNT - 1;
    if (isOver && leadingSide !== null)
      return { state: 'decided', endIndex, winnerSide: leadingSide, points };
  }
  const progress = evaluateShootOff(record, REGULAR_END_COUNT);
  if (progress.state === 'decided' && format === 'sets')
    points[progress.winnerSide] += 1;
  return { ...progress, points };
}

/** An archer may be ahead of an opponent whose ends are still queued, but a shoot-off needs the tie to be known. */
export function canScoreEnd(result: MatchResult, endIndex: number): boolean {
  return (
    result.state === 'shooting' &&
    (!isShootOff(endIndex) || endIndex === result.endIndex)
  );
}
